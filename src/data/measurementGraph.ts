import { daysBetween, type Day, type DayRange } from '../domain/days';
import type { Measurement } from '../domain/entities';
import { measurements } from './measurements';
import type { Records } from './records';

/** The chart library makes several views for each point. */
export const MOST_GRAPH_POINTS = 120;
const BUCKETS = 40;

const IN_RANGE = 'date >= ?1 AND date <= ?2';
const BMI_ORDER = 'weightKg / (heightCm * heightCm)';

/** Beside min() or max(), SQLite gives the date of the row that holds it. */
function datesOf(extreme: string, grouping = ''): string {
  return `SELECT date FROM (SELECT date, ${extreme} FROM measurements WHERE ${IN_RANGE} ${grouping})`;
}

function thinning(first: Day, last: Day): string {
  const bucketDays = (daysBetween(first, last) + 1) / BUCKETS;
  const byBucket = `GROUP BY CAST((julianday(date) - julianday('${first}')) / ${bucketDays} AS INTEGER)`;
  const kept = [
    datesOf('min(weightKg)', byBucket),
    datesOf('max(weightKg)', byBucket),
    datesOf(`min(${BMI_ORDER})`),
    datesOf(`max(${BMI_ORDER})`),
    `VALUES ('${first}'), ('${last}')`,
  ];
  return `date IN (${kept.join(' UNION ALL ')})`;
}

/**
 * The measurements to draw, oldest first. When there are too many, it keeps
 * the first, the last, and the highest and lowest of each stretch of time.
 */
export async function graphMeasurements(
  records: Records,
  range: DayRange | null,
): Promise<Measurement[]> {
  const bounds = [range?.from ?? '0000', range?.to ?? '9999'];
  const [{ count, first, last }] = await records.select<{
    count: number;
    first: Day;
    last: Day;
  }>(
    `SELECT count(*) AS count, min(date) AS first, max(date) AS last
    FROM measurements WHERE ${IN_RANGE}`,
    bounds,
  );
  const wanted = count > MOST_GRAPH_POINTS ? thinning(first, last) : IN_RANGE;
  return measurements.select(records, `WHERE ${wanted} ORDER BY date`, bounds);
}
