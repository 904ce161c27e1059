import type { Measurement } from './entities';
import { formatTenths, roundTo } from './numbers';

type Body = Pick<Measurement, 'weightKg' | 'heightCm'>;

export function bmiOf({ weightKg, heightCm }: Body): number | null {
  return heightCm === null
    ? null
    : roundTo(weightKg / (heightCm / 100) ** 2, 1);
}

export function formatBmi(body: Body): string {
  const bmi = bmiOf(body);
  return bmi === null ? '—' : formatTenths(bmi);
}
