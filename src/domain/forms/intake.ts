import { z } from 'zod';
import { dayOf } from '../days';
import type { IntakeEntry, IntakeType } from '../entities';
import {
  optionalNumber,
  optionalText,
  refuse,
  required,
  type Rule,
} from './fields';
import { momentInputOf, momentRule, type MomentInput } from './moment';
import {
  amountInputOf,
  BLANK_NUTRITION,
  limitedAmount,
  NUTRIENT_LIMIT,
  nutritionInputOf,
  nutritionRule,
  scaleNutrition,
  type NutritionInput,
} from './nutrition';

const MAX_SERVINGS = 100;

export const intakeTypeNames = { water: 'Water', food: 'Food' } as const;

/** Holds both types' fields, so that switching between them loses nothing. */
export interface IntakeInput {
  type: IntakeType;
  when: MomentInput;
  name: string;
  amountMl: string;
  servings: string;
  perServing: NutritionInput;
  savedFoodId: string | null;
}

export function blankIntakeInput(type: IntakeType, at: number): IntakeInput {
  return {
    type,
    when: momentInputOf(at),
    name: '',
    amountMl: '',
    servings: '1',
    perServing: BLANK_NUTRITION,
    savedFoodId: null,
  };
}

export function intakeInputOf(entry: IntakeEntry): IntakeInput {
  const { type, at, name, amountMl, servings, savedFoodId } = entry;
  return {
    ...blankIntakeInput(type, at),
    name: name === intakeTypeNames[type] ? '' : name,
    savedFoodId,
    ...(amountMl !== null && { amountMl: amountInputOf(amountMl) }),
    ...(servings !== null && {
      servings: amountInputOf(servings),
      perServing: nutritionInputOf(scaleNutrition(entry, 1 / servings)),
    }),
  };
}

function pastMoment(shownAt: number): Rule<number, MomentInput> {
  return momentRule(shownAt).transform((at, context) => {
    if (at === shownAt || at <= Date.now()) {
      return at;
    }
    return dayOf(at) > dayOf(Date.now())
      ? refuse(context, 'The date cannot be in the future.', 'day')
      : refuse(context, 'The time cannot be in the future.', 'time');
  });
}

const servingsRule = optionalNumber(value =>
  value >= 0.01 && value <= MAX_SERVINGS
    ? null
    : `Enter 0.01 to ${MAX_SERVINGS} servings.`,
).transform(value => value ?? 1);

type NewEntry = Omit<IntakeEntry, 'id'>;

export function intakeRule(shownAt: number): Rule<NewEntry, IntakeInput> {
  const shared = { when: pastMoment(shownAt), name: optionalText() };
  const water = z.object({
    ...shared,
    type: z.literal('water'),
    amountMl: required(limitedAmount('ml'), 'Enter the amount in ml.'),
  });
  const food = z.object({
    ...shared,
    type: z.literal('food'),
    servings: servingsRule,
    perServing: nutritionRule,
    savedFoodId: z.string().nullable(),
  });

  return z
    .transform(
      (typed: IntakeInput): z.input<typeof water | typeof food> => typed,
    )
    .pipe(z.discriminatedUnion('type', [water, food]))
    .transform((form, context): NewEntry => {
      const { type, when: at } = form;
      const entry = { type, at, name: form.name ?? intakeTypeNames[type] };
      if (form.type === 'water') {
        const noFood = { servings: null, savedFoodId: null };
        const noNutrition = { calories: 0, proteinG: 0, carbsG: 0 };
        return { ...entry, ...noFood, ...noNutrition, amountMl: form.amountMl };
      }
      const { servings, savedFoodId } = form;
      const totals = scaleNutrition(form.perServing, servings);
      if (Math.max(...Object.values(totals)) > NUTRIENT_LIMIT) {
        const limit = `That many servings make more than ${NUTRIENT_LIMIT} of a nutrient.`;
        return refuse(context, limit, 'servings');
      }
      return { ...entry, ...totals, amountMl: null, servings, savedFoodId };
    });
}
