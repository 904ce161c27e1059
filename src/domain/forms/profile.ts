import { z } from 'zod';
import type { ProfileFieldKind, ProfileRow, ProfileSection } from '../profile';
import {
  anyDay,
  NOTE_LIMIT,
  optionalText,
  required,
  type Rule,
} from './fields';

export type ProfileInput = Record<string, string | boolean>;
type Value = ProfileRow[string];

const rules: Record<ProfileFieldKind, Rule<Value, string | boolean>> = {
  text: optionalText(),
  phone: optionalText(),
  email: optionalText(),
  note: optionalText(NOTE_LIMIT),
  date: optionalText().pipe(anyDay.nullable()),
  flag: z.boolean(),
};

export function profileInputOf(
  { fields }: ProfileSection,
  stored?: ProfileRow,
): ProfileInput {
  return Object.fromEntries(
    fields.map(({ name, kind }) => [
      name,
      stored?.[name] ?? (kind === 'flag' ? true : ''),
    ]),
  );
}

export function profileRule({
  fields,
}: ProfileSection): Rule<Record<string, Value>, ProfileInput> {
  const [first, ...others] = fields;
  return z.object({
    [first.name]: required(
      optionalText(),
      `Enter the ${first.label.toLowerCase()}.`,
    ),
    ...Object.fromEntries(others.map(({ name, kind }) => [name, rules[kind]])),
  });
}
