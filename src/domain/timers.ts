export type TimerKind = 'meal' | 'chew';

export interface TimerSession {
  kind: TimerKind;
  durationS: number;
  /** For the chew timer, when the latest bite was taken. */
  startedAt: number;
  bites: number;
}

interface TimerScale {
  unit: string;
  secondsEach: number;
  min: number;
  max: number;
  usual: number;
}

/** The lengths on offer, each in its timer's own unit. */
export const timerScales: Record<TimerKind, TimerScale> = {
  meal: { unit: 'min', secondsEach: 60, min: 5, max: 120, usual: 30 },
  chew: { unit: 's', secondsEach: 1, min: 5, max: 60, usual: 20 },
};

export function endOfTimer({ startedAt, durationS }: TimerSession): number {
  return startedAt + durationS * 1000;
}

/** From the clock, not from counted ticks, which stop when the phone locks. */
export function secondsLeft(session: TimerSession, now: number): number {
  const left = Math.ceil((endOfTimer(session) - now) / 1000);
  return Math.min(Math.max(left, 0), session.durationS);
}

/** 18:00, or 1:30:00 from an hour up. */
export function formatCountdown(seconds: number): string {
  const [hours, minutes] = [
    Math.floor(seconds / 3600),
    Math.floor(seconds / 60) % 60,
  ];
  const rest = [minutes, seconds % 60].map(part =>
    String(part).padStart(2, '0'),
  );
  return (hours > 0 ? [hours, ...rest] : rest).join(':');
}
