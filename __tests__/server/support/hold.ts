import { Client } from 'pg';
import type { Storage } from './storage';
import { eventually } from './waiting';

/**
 * Stops PostgreSQL transactions just before they store a session, which is
 * after a sign-in's or sign-up's last check and before its commit.
 */
export async function holdNewSessions(storage: Storage) {
  const holder = new Client(storage.settings.DATABASE_URL);
  await holder.connect();
  await holder.query(`
    create or replace function hold() returns trigger language plpgsql
      as 'begin perform pg_advisory_xact_lock_shared(1); return new; end';
    create or replace trigger hold before insert on sessions
      for each row execute function hold();
    select pg_advisory_lock(1)`);

  async function countWaiting() {
    const { rowCount } = await holder.query(
      "select 1 from pg_stat_activity where wait_event_type = 'Lock' and datname = current_database()",
    );
    return rowCount;
  }

  return {
    untilReached: () => eventually(countWaiting),
    release: () => holder.end(),
    /** Lets go once a rival request has either finished or met a lock itself. */
    async releaseAfter(rival: Promise<unknown>) {
      let finished = false;
      rival.finally(() => (finished = true));
      await eventually(async () => finished || (await countWaiting()) === 2);
      await holder.end();
    },
  };
}
