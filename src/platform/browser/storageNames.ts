/** Where things live in the browser. Changing a name strands stored data. */

export const POOL_OPTIONS = {
  name: 'bariatric-tracker',
  // By default SQLite deletes the whole pool when it fails to open it.
  preserveOnInitFailure: true,
  // By default one failure is remembered, and the user's Retry could never work.
  forceReinitIfPreviouslyFailed: true,
};

/** Held by whichever worker has the pool's files open. */
export const POOL_LOCK = 'bariatric-tracker/pool';

export function databasePath(name: string): string {
  return `/${encodeURIComponent(name)}`;
}

/** The IndexedDB database, and its one store, that hold the sealed sign-in. */
export const TOKEN_DATABASE = 'token-store';
export const TOKEN_TABLE = 'sign-in';
