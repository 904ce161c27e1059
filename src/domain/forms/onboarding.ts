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

export function onboardingRule(
  units: UnitSystem,
): Rule<OnboardingAnswers, OnboardingInput> {
  return z
    .object({ height: heightRule(units), goals: goalsRule })
    .transform(({ height, goals }) => ({ units, heightCm: height, ...goals }));
}
