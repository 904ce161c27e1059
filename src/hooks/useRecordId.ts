import { useState } from 'react';
import { randomId } from '../platform/randomId';

/** One id for the life of a form, so that saving twice can't make two rows. */
export function useRecordId(stored?: { id: string }): string {
  const [id] = useState(() => stored?.id ?? randomId());
  return id;
}
