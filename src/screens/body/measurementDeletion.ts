import type { Deletion } from '../../components/useConfirmedDelete';
import { measurements } from '../../data/measurements';
import type { Records } from '../../data/records';
import { formatDay } from '../../domain/days';
import type { Measurement } from '../../domain/entities';

export function measurementDeletion(
  records: Records,
  { id, date }: Measurement,
): Deletion {
  return {
    what: `the weight of ${formatDay(date)}`,
    remove: () => measurements.remove(records, id),
  };
}
