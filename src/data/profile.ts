import type { Contact, Medication, Program, Surgery } from '../domain/entities';
import {
  profileSections,
  type ProfileRow,
  type ProfileSectionName,
} from '../domain/profile';
import type { Records } from './records';
import { defineTable, type Table } from './table';

export const programs = defineTable<Program>('programs', {
  id: 'value',
  name: 'value',
  role: 'value',
  startDate: 'value',
  surgeon: 'value',
});

export const contacts = defineTable<Contact>('contacts', {
  id: 'value',
  name: 'value',
  role: 'value',
  phone: 'value',
  email: 'value',
});

export const medications = defineTable<Medication>('medications', {
  id: 'value',
  name: 'value',
  dose: 'value',
  schedule: 'value',
  active: 'flag',
});

export const surgeries = defineTable<Surgery>('surgeries', {
  id: 'value',
  type: 'value',
  date: 'value',
  hospital: 'value',
  notes: 'value',
});

/** A section's table, as the shared list and form use it. */
export function profileTable(section: ProfileSectionName): Table<ProfileRow> {
  const tables = { programs, contacts, medications, surgeries };
  // Each section's fields are typed against its entity, so the rows do fit.
  return tables[section] as unknown as Table<ProfileRow>;
}

export function profileRows(
  records: Records,
  section: ProfileSectionName,
): Promise<ProfileRow[]> {
  const [{ name }] = profileSections[section].fields;
  return profileTable(section).select(
    records,
    `ORDER BY ${name} COLLATE NOCASE`,
  );
}
