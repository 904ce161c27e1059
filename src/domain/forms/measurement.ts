import { z } from 'zod';
import { dayOf, type Day } from '../days';
import type { Measurement, UnitSystem } from '../entities';
import { formatNumber, formatTenths } from '../numbers';
import { fromKg, toKg, weightUnit } from '../units';
import {
  NOTE_LIMIT,
  optionalNumber,
  optionalText,
  pastDay,
  required,
  type Rule,
} from './fields';
import { heightInputOf, heightRule, type HeightInput } from './height';

const [MIN_KG, MAX_KG] = [20, 400];

export interface MeasurementInput {
  date: Day;
  weight: string;
  height: HeightInput;
  note: string;
}

export function measurementInputOf(
  units: UnitSystem,
  stored?: Measurement,
): MeasurementInput {
  return {
    date: stored?.date ?? dayOf(Date.now()),
    weight: stored ? formatTenths(fromKg(stored.weightKg, units)) : '',
    height: heightInputOf(stored?.heightCm ?? null),
    note: stored?.note ?? '',
  };
}

function weightRule(units: UnitSystem, stored?: Measurement): Rule<number> {
  const shown = stored && Number(measurementInputOf(units, stored).weight);
  const kgOf = (weight: number): number =>
    stored && weight === shown ? stored.weightKg : toKg(weight, units);
  const [min, max] = [MIN_KG, MAX_KG].map(kg =>
    formatNumber(fromKg(kg, units)),
  );
  const typed = optionalNumber(weight =>
    kgOf(weight) >= MIN_KG && kgOf(weight) <= MAX_KG
      ? null
      : `Enter a weight from ${min} to ${max} ${weightUnit[units]}.`,
  );
  return required(typed, 'Enter your weight.').transform(kgOf);
}

/** What the user left as it was shown keeps its stored, unrounded value. */
export function measurementRule(
  units: UnitSystem,
  stored?: Measurement,
): Rule<Omit<Measurement, 'id'>, MeasurementInput> {
  return z
    .object({
      date: pastDay(stored?.date),
      weight: weightRule(units, stored),
      height: heightRule(units, stored?.heightCm),
      note: optionalText(NOTE_LIMIT),
    })
    .transform(({ date, weight, height, note }) => ({
      date,
      weightKg: weight,
      heightCm: height,
      note,
    }));
}
