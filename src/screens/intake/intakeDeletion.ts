import type { Deletion } from '../../components/useConfirmedDelete';
import { intakeEntries } from '../../data/intake';
import type { Records } from '../../data/records';
import { clockTimeOf } from '../../domain/days';
import type { IntakeEntry } from '../../domain/entities';

export function intakeDeletion(
  records: Records,
  { id, name, at }: IntakeEntry,
): Deletion {
  return {
    what: `${name} at ${clockTimeOf(at)}`,
    remove: () => intakeEntries.remove(records, id),
  };
}
