import { useState } from 'react';
import type { Table } from '../data/table';
import { useQuery, type QueryResult } from './useQuery';

export type RecordSource<Entity> = Pick<Table<Entity>, 'find'>;

/** The record as it was first read, so that saving or deleting it moves nothing. */
export function useStoredRecord<Entity>(
  source: RecordSource<Entity>,
  id: string,
): QueryResult<Entity | null> {
  const query = useQuery(source.find, id);
  const [first, setFirst] = useState<Entity | null>();
  if (first === undefined && query.data !== undefined) {
    setFirst(query.data);
  }
  return { ...query, data: first };
}
