import { SESSION_IDLE_LIMIT } from './accounts/sessions';
import type { Database, Queries } from './database/database';
import { MINUTE } from './durations';
import { logFailure } from './log';

const SWEEP_EVERY = 5 * MINUTE;

/** Gathers deletions into one pause, with time for retries inside the hour. */
const COMPACT_AFTER = 45 * MINUTE;

async function purgeExpired(queries: Queries): Promise<void> {
  const now = Date.now();
  await queries.deleteFrom('counters').where('expire', '<=', now).execute();
  await queries
    .deleteFrom('reset_links')
    .where('expires_at', '<=', now)
    .execute();
  await queries
    .deleteFrom('sessions')
    .where('last_used_at', '<=', now - SESSION_IDLE_LIMIT)
    .execute();
}

/** The note outlives a restart, and goes only once the work is done. */
async function compactAfterDeletions(database: Database): Promise<void> {
  const note = await database.queries
    .selectFrom('server_state')
    .select('value')
    .where('name', '=', 'first_deletion_at')
    .executeTakeFirst();
  if (!note || Date.now() - Number(note.value) < COMPACT_AFTER) {
    return;
  }
  await database.compact();
  await database.flushJournal();
  await database.queries
    .deleteFrom('server_state')
    .where('name', '=', 'first_deletion_at')
    .execute();
}

async function sweep(database: Database): Promise<void> {
  try {
    await purgeExpired(database.queries);
    await compactAfterDeletions(database);
  } catch (error) {
    logFailure('housekeeping', error);
  }
}

/** Sweeps now and then regularly. Gives the function that stops it. */
export async function startHousekeeping(
  database: Database,
): Promise<() => void> {
  await sweep(database);
  const timer = setInterval(() => sweep(database), SWEEP_EVERY);
  return () => clearInterval(timer);
}
