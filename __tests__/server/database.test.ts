import { sql } from 'kysely';
import type { Database } from '../../server/database/database';
import { openDatabase } from '../../server/database/open';
import { DAY, HOUR, MINUTE } from '../../server/durations';
import { startHousekeeping } from '../../server/housekeeping';
import { readSettings } from '../../server/settings';
import {
  createStorage,
  describeEngines,
  type Storage,
} from './support/storage';

// A native module's errors belong to another realm, and toThrow ignores those.
const saying = (text: RegExp) => ({ message: expect.stringMatching(text) });

describeEngines('the database', engine => {
  let storage: Storage;
  let database: Database;
  const open = () => openDatabase(readSettings(storage.settings));
  const count = async (table: string) =>
    (await storage.sql(`select * from ${table}`)).length;

  beforeEach(async () => {
    storage = await createStorage(engine);
    database = await open();
  });
  afterEach(async () => {
    jest.restoreAllMocks();
    await database.queries.destroy();
    await storage.remove();
  });

  test('commits wait for the disk', async () => {
    const { rows } = await sql
      .raw(
        engine === 'SQLite' ? 'pragma synchronous' : 'show synchronous_commit',
      )
      .execute(database.queries);
    expect(rows).toEqual([
      engine === 'SQLite' ? { synchronous: 2 } : { synchronous_commit: 'on' },
    ]);
  });

  test('from a newer release is refused', async () => {
    await storage.sql(
      "insert into kysely_migration values ('9999_later', '2999-01-01')",
    );
    await expect(open()).rejects.toThrow('9999_later');
  });

  test('a migration that fails leaves nothing half made', async () => {
    await storage.sql('delete from kysely_migration');
    for (const table of ['sessions', 'reset_links', 'accounts', 'counters']) {
      await storage.sql(`drop table ${table}`);
    }
    // The last table is still there, so the migration fails near its end.
    await expect(open()).rejects.toMatchObject(saying(/already exists/));
    await expect(count('accounts')).rejects.toMatchObject(
      saying(/no such table|does not exist/),
    );
  });

  test('expired counters, links and sessions are purged within the hour', async () => {
    const now = Date.now();
    await storage.sql(
      "insert into accounts values ('a', 'a@example.org', '', '', null)",
    );
    for (const [name, end] of Object.entries({
      soon: now + 10 * MINUTE,
      late: now + DAY,
    })) {
      await storage.sql(`insert into counters values ('${name}', 1, ${end})`);
      await storage.sql(
        `insert into reset_links values ('${name}', 'a', ${end})`,
      );
      await storage.sql(
        `insert into sessions values ('${name}', 'a', ${end - 180 * DAY})`,
      );
    }
    const counts = () =>
      Promise.all(['counters', 'reset_links', 'sessions'].map(count));
    const schedule = jest.spyOn(global, 'setInterval');
    const stop = await startHousekeeping(database);
    stop();
    expect(await counts()).toEqual([2, 2, 2]);

    const [[sweep, every]] = schedule.mock.calls;
    expect(every).toBeLessThan(HOUR / 4);
    jest.spyOn(Date, 'now').mockReturnValue(now + 11 * MINUTE);
    await sweep();
    expect(await counts()).toEqual([1, 1, 1]);
  });
});
