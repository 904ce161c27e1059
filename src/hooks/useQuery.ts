import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Records } from '../data/records';
import { explain } from '../domain/failures';
import { useRecords } from './useSession';

export interface QueryResult<Data> {
  /** Undefined until the first answer; the last answer while a newer loads. */
  data: Data | undefined;
  failure: string | null;
  retry(): void;
}

/**
 * Reads from the records while the screen is in front, and again after each
 * write. Screens behind it catch up when they return, so a save costs the same
 * however many are open. `query` must be stable and `args` plain JSON.
 */
export function useQuery<Data, Args extends unknown[]>(
  query: (records: Records, ...args: Args) => Promise<Data>,
  ...args: Args
): QueryResult<Data> {
  const records = useRecords();
  const inFront = useIsFocused();
  const [answer, setAnswer] = useState<{ data?: Data; failure?: string }>({});
  const [retries, setRetries] = useState(0);
  const argsJson = JSON.stringify(args);

  useEffect(() => {
    if (!inFront) {
      return undefined;
    }
    let newest: Promise<unknown> | null = null;
    const read = async (): Promise<void> => {
      const reading = query(records, ...(JSON.parse(argsJson) as Args)).then(
        data => ({ data }),
        error => ({ failure: explain(error, "Your records couldn't be read") }),
      );
      newest = reading;
      const next = await reading;
      if (newest === reading) {
        setAnswer(next);
      }
    };
    read();
    const unsubscribe = records.subscribe(read);
    return () => {
      newest = null;
      unsubscribe();
    };
  }, [records, query, argsJson, inFront, retries]);

  return {
    data: answer.data,
    failure: answer.failure ?? null,
    retry: () => setRetries(retries + 1),
  };
}
