import { z } from 'zod';
import type { Goals, Settings, UnitSystem } from '../entities';
import type { Rule } from './fields';
import { goalsRule, type GoalsInput } from './goals';
import { heightRule, type HeightInput } from './height';

export interface OnboardingInput {
  height: HeightInput;
  goals: GoalsInput;
}

export type OnboardingAnswers = Goals & Pick<Settings, 'units' | 'heightCm'>;

/** `carriedCm` was typed before the units were switched, and stays exact. */
export function onboardingRule(
  units: UnitSystem,
  carriedCm: number | null = null,
): Rule<OnboardingAnswers, OnboardingInput> {
  return z
    .object({ height: heightRule(units, carriedCm), goals: goalsRule })
    .transform(({ height, goals }) => ({ units, heightCm: height, ...goals }));
}
