import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date, as 2027-03-05. It names the same day in every time zone. */
export type Day = string;
/** A time on the local clock, as 14:00. */
export type ClockTime = string;

const DAY_MS = 86_400_000;

/** Both days are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export function dayOf(instant: number | Date): Day {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function clockTimeOf(instant: number | Date): ClockTime {
  return lightFormat(instant, 'HH:mm');
}

export function instantOf(day: Day, time: ClockTime): number {
  return parseISO(`${day}T${time}`).getTime();
}

/** This time of day, on the given day or else today. */
export function nowOn(day?: Day): number {
  const now = Date.now();
  return !day || day === dayOf(now) ? now : instantOf(day, clockTimeOf(now));
}

export function startOf(day: Day): number {
  return parseISO(day).getTime();
}

/** The first instant after the day, which may be 23 or 25 hours long. */
export function endOf(day: Day): number {
  return startOf(shiftDay(day, 1));
}

export function shiftDay(day: Day, days: number): Day {
  return dayOf(addDays(parseISO(day), days));
}

export function daysBetween(from: Day, to: Day): number {
  // A bare date is parsed as UTC, where every day is as long as the next.
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function clocksChangeOn(day: Day): boolean {
  return endOf(day) - startOf(day) !== DAY_MS;
}

export function eachDayOf({ from, to }: DayRange): Day[] {
  const length = daysBetween(from, to) + 1;
  return Array.from({ length }, (_, index) => shiftDay(from, index));
}

const dayPatterns = {
  medium: 'MMM d, yyyy',
  long: 'MMMM d, yyyy',
  withWeekday: 'EEE, MMM d, yyyy',
  weekday: 'EEEE',
} as const;

export function formatDay(
  day: Day,
  style: keyof typeof dayPatterns = 'medium',
): string {
  return format(parseISO(day), dayPatterns[style]);
}
