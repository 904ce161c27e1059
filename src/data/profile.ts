import type { Contact, Medication, Program, Surgery } from '../domain/entities';
import { defineTable } from './table';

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
