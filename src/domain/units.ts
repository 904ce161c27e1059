import type { UnitSystem } from './entities';
import { formatNumber, formatTenths } from './numbers';

const KG_PER_LB = 0.45359237;
const CM_PER_INCH = 2.54;
export const INCHES_PER_FOOT = 12;

export const weightUnit = { metric: 'kg', imperial: 'lb' } as const;

export function toKg(weight: number, units: UnitSystem): number {
  return units === 'metric' ? weight : weight * KG_PER_LB;
}

export function fromKg(kg: number, units: UnitSystem): number {
  return units === 'metric' ? kg : kg / KG_PER_LB;
}

export function formatWeight(kg: number, units: UnitSystem): string {
  return `${formatTenths(fromKg(kg, units))} ${weightUnit[units]}`;
}

export function toCm(feet: number, inches: number): number {
  return (feet * INCHES_PER_FOOT + inches) * CM_PER_INCH;
}

/** Rounds before splitting, so that 182 cm is 6 ft 0 in and never 5 ft 12 in. */
export function toFeetAndInches(cm: number): { feet: number; inches: number } {
  const total = Math.round(cm / CM_PER_INCH);
  return {
    feet: Math.floor(total / INCHES_PER_FOOT),
    inches: total % INCHES_PER_FOOT,
  };
}

export function formatHeight(cm: number, units: UnitSystem): string {
  if (units === 'metric') {
    return `${formatNumber(cm)} cm`;
  }
  const { feet, inches } = toFeetAndInches(cm);
  return `${feet} ft ${inches} in`;
}

export const unitSystemNames: Record<UnitSystem, string> = {
  metric: 'Metric (kg, cm)',
  imperial: 'Imperial (lb, ft)',
};
