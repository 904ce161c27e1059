import { z } from 'zod';
import {
  clockTimeOf,
  dayOf,
  instantOf,
  type ClockTime,
  type Day,
} from '../days';
import { anyDay, clockTime, type Rule } from './fields';

export interface MomentInput {
  day: Day;
  time: ClockTime;
}

export function momentInputOf(instant: number): MomentInput {
  return { day: dayOf(instant), time: clockTimeOf(instant) };
}

/** Left as shown, it stays `shownAt`: a clock time can occur twice in a night. */
export function momentRule(shownAt: number): Rule<number, MomentInput> {
  const shown = momentInputOf(shownAt);
  return z
    .object({ day: anyDay, time: clockTime })
    .transform(({ day, time }) =>
      day === shown.day && time === shown.time ? shownAt : instantOf(day, time),
    );
}
