import { endOf, startOf, type Day } from '../domain/days';
import type { IntakeEntry, IntakeTotals } from '../domain/entities';
import type { Records } from './records';
import { defineTable } from './table';

const intakeEntries = defineTable<IntakeEntry>('intakeEntries', {
  id: 'value',
  at: 'value',
  type: 'value',
  name: 'value',
  amountMl: 'value',
  servings: 'value',
  calories: 'value',
  proteinG: 'value',
  carbsG: 'value',
  savedFoodId: 'value',
});

const TOTALS = `total(amountMl) AS waterMl, total(calories) AS calories,
  total(proteinG) AS proteinG, total(carbsG) AS carbsG`;

export async function totalsOn(
  records: Records,
  day: Day,
): Promise<IntakeTotals> {
  const [totals] = await records.select<IntakeTotals>(
    `SELECT ${TOTALS} FROM intakeEntries WHERE at >= ? AND at < ?`,
    [startOf(day), endOf(day)],
  );
  return totals;
}

export const saveIntakeEntry = intakeEntries.save;
export const removeIntakeEntry = intakeEntries.remove;
