import { clockTimeOf } from './days';
import type { GuideItem, GuideKind } from './entities';

export type GuideStatus = 'upcoming' | 'done' | 'missed';

export const guideKindNames: Record<GuideKind, string> = {
  appointment: 'Appointment',
  test: 'Test',
};

export const leadNames = { 15: '15 min', 60: '1 h', 1440: '1 day' } as const;

const MINUTE_MS = 60_000;

export function statusOf(
  { done, at }: Pick<GuideItem, 'done' | 'at'>,
  now: number,
): GuideStatus {
  if (done) {
    return 'done';
  }
  return at > now ? 'upcoming' : 'missed';
}

export function reminderTimeOf({
  at,
  leadMinutes,
}: Pick<GuideItem, 'at' | 'leadMinutes'>): number {
  return at - leadMinutes * MINUTE_MS;
}

/** It shows on a locked screen, so it names no health detail. */
export function reminderTitleOf(item: GuideItem): string {
  const when = item.leadMinutes === 1440 ? 'tomorrow at' : 'at';
  return `${guideKindNames[item.kind]} ${when} ${clockTimeOf(item.at)}`;
}
