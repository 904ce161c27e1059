import { z } from 'zod';
import type { Goals } from '../entities';
import { optionalNumber, type Rule } from './fields';

export type GoalsInput = Record<keyof Goals, string>;

function goal(limit: number, unit: string): Rule<number | null> {
  return optionalNumber(value =>
    Number.isInteger(value) && value >= 1 && value <= limit
      ? null
      : `Enter a whole number from 1 to ${limit} ${unit}, or leave it blank.`,
  );
}

export const goalsRule: Rule<Goals, GoalsInput> = z.object({
  // A day's water may well be more than one entry can hold.
  waterGoalMl: goal(10000, 'ml'),
  calorieGoal: goal(5000, 'kcal'),
  proteinGoalG: goal(5000, 'g'),
  carbGoalG: goal(5000, 'g'),
});

export const goalsFormRule = z.object({ goals: goalsRule });

export function goalsInputOf(goals: Goals): GoalsInput {
  return {
    waterGoalMl: String(goals.waterGoalMl ?? ''),
    calorieGoal: String(goals.calorieGoal ?? ''),
    proteinGoalG: String(goals.proteinGoalG ?? ''),
    carbGoalG: String(goals.carbGoalG ?? ''),
  };
}
