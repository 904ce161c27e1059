import type { DayRange } from '../days';
import type {
  Contact,
  GuideItem,
  IntakeEntry,
  Measurement,
  Medication,
  Program,
  SavedFood,
  Surgery,
} from '../entities';
import { ExplainedError } from '../failures';

/** Each kind of record that a user keeps, by the name of its table. */
export interface RecordOf {
  measurements: Measurement;
  intakeEntries: IntakeEntry;
  guideItems: GuideItem;
  savedFoods: SavedFood;
  programs: Program;
  contacts: Contact;
  medications: Medication;
  surgeries: Surgery;
}

export type RecordKind = keyof RecordOf;
export type RecordCounts = Record<RecordKind, number>;

const datedKinds = ['measurements', 'intakeEntries', 'guideItems'] as const;

/** These go with every export, whatever its range. */
export const undatedKinds = [
  'programs',
  'surgeries',
  'medications',
  'contacts',
  'savedFoods',
] as const;
export type UndatedKind = (typeof undatedKinds)[number];

export const recordKinds = [...datedKinds, ...undatedKinds] as const;

export function requireRecords(
  counts: RecordCounts,
  range: DayRange | null,
): void {
  if (range && datedKinds.every(kind => counts[kind] === 0)) {
    throw new ExplainedError(
      'There are no weights, intake or guide items on those dates. Choose other dates, or All data.',
    );
  }
  if (recordKinds.every(kind => counts[kind] === 0)) {
    throw new ExplainedError('There are no records to export yet.');
  }
}
