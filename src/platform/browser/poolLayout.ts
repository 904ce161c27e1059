/** Where databases live in the browser. Changing a name strands stored data. */

export const POOL_OPTIONS = {
  name: 'bariatric-tracker',
  // By default SQLite deletes the whole pool when it fails to open it.
  preserveOnInitFailure: true,
};

/** Held by whichever worker has the pool's files open. */
export const POOL_LOCK = 'bariatric-tracker/pool';

export function databasePath(name: string): string {
  return `/${encodeURIComponent(name)}`;
}
