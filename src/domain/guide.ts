import { millisecondsInMinute } from 'date-fns/constants';
import { clockTimeOf, dayOf, formatDay } from './days';
import type { GuideItem, GuideKind } from './entities';

export type GuideStatus = 'upcoming' | 'done' | 'missed';

export const guideKindNames: Record<GuideKind, string> = {
  appointment: 'Appointment',
  test: 'Test',
};

/** By the number of minutes. */
export const leadNames: Record<string, string> = {
  15: '15 min',
  60: '1 h',
  1440: '1 day',
};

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
  return at - leadMinutes * millisecondsInMinute;
}

/** It shows on a locked screen, so it names no health detail. */
export function reminderTitleOf(item: GuideItem): string {
  const day = dayOf(item.at);
  const weekday =
    day === dayOf(reminderTimeOf(item))
      ? ''
      : ` on ${formatDay(day, 'weekday')}`;
  return `${guideKindNames[item.kind]}${weekday} at ${clockTimeOf(item.at)}`;
}
