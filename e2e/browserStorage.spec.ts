import type { Page } from '@playwright/test';
import SqliteFile from 'better-sqlite3';
import {
  POOL_OPTIONS,
  TOKEN_DATABASE,
  TOKEN_TABLE,
} from '../src/platform/browser/storageNames';
import {
  expect,
  findInBrowserStorage,
  isTokenStoreEmpty,
  seedDatabase,
} from './support';
import { test } from './support/adapters';

function saveNote(page: Page, name: string, note: string) {
  return page.evaluate(
    async ([database, text]) => {
      const connection = await window.databaseFiles.open(database);
      await connection.write([
        { sql: 'CREATE TABLE IF NOT EXISTS notes (text TEXT UNIQUE)' },
        { sql: 'INSERT INTO notes VALUES (?)', params: [text] },
      ]);
      await connection.close();
    },
    [name, note],
  );
}

function select(page: Page, name: string, sql: string) {
  return page.evaluate(
    async ([database, query]) => {
      const connection = await window.databaseFiles.open(database);
      return connection.select(query).finally(connection.close);
    },
    [name, sql],
  );
}

test.beforeEach(({ loadAdapters }) => loadAdapters());

test.describe("the browser's database", () => {
  test('keeps each of many accounts apart, across a reload', async ({
    page,
    loadAdapters,
  }) => {
    const names = Array.from({ length: 15 }, (_, index) => `account-${index}`);
    for (const name of names) {
      await saveNote(page, name, `é 🥛 ${name}`);
    }
    await loadAdapters();
    for (const name of names) {
      expect(await select(page, name, 'SELECT * FROM notes')).toEqual([
        { text: `é 🥛 ${name}` },
      ]);
    }
  });

  test('rolls a failed write back whole, with its version', async ({
    page,
  }) => {
    await saveNote(page, 'a', 'first');
    const rejectedWithError = await page.evaluate(async () => {
      const connection = await window.databaseFiles.open('a');
      return connection
        .write([
          { sql: 'PRAGMA user_version = 7' },
          { sql: "INSERT INTO notes VALUES ('second')" },
          { sql: "INSERT INTO notes VALUES ('first')" },
        ])
        .catch(error => error instanceof Error)
        .finally(connection.close);
    });
    expect(rejectedWithError).toBe(true);
    expect(await select(page, 'a', 'SELECT * FROM notes')).toEqual([
      { text: 'first' },
    ]);
    expect(await select(page, 'a', 'PRAGMA user_version')).toEqual([
      { user_version: 0 },
    ]);
  });

  test('refuses a closed connection, and an open name', async ({ page }) => {
    const outcomes = await page.evaluate(async () => {
      const stale = await window.databaseFiles.open('a');
      await stale.close();
      await window.databaseFiles.open('a');
      const calls = await Promise.allSettled([
        stale.select('SELECT 1'),
        stale.write([]),
        stale.close(),
        window.databaseFiles.open('a'),
        window.databaseFiles.remove('a'),
      ]);
      return calls.map(call => call.status);
    });
    expect(outcomes).toEqual(Array(5).fill('rejected'));
  });

  test('overwrites a deleted row, in the file and its journal', async ({
    page,
  }) => {
    await saveNote(page, 'a', 'a private note');
    await saveNote(page, 'a', 'a later note');
    expect(await findInBrowserStorage(page, 'a private note')).toHaveLength(1);
    await page.evaluate(async () => {
      const connection = await window.databaseFiles.open('a');
      await connection.write([
        { sql: "DELETE FROM notes WHERE text LIKE '%private%'" },
      ]);
    });
    expect(await findInBrowserStorage(page, 'a private note')).toEqual([]);
    expect(await findInBrowserStorage(page, 'a later note')).toHaveLength(1);
  });

  test("removes a database's name and bytes, and no other's", async ({
    page,
  }) => {
    await saveNote(page, 'leaving-account', 'note that goes');
    await saveNote(page, 'staying-account', 'note that stays');
    await page.evaluate(async () => {
      await window.databaseFiles.remove('leaving-account');
      await window.databaseFiles.remove('leaving-account');
    });
    expect(await findInBrowserStorage(page, 'note that goes')).toEqual([]);
    expect(await findInBrowserStorage(page, 'leaving-account')).toEqual([]);
    expect(await findInBrowserStorage(page, 'note that stays')).toHaveLength(1);
  });

  test('comes back whole after a reload in mid-write', async ({
    page,
    loadAdapters,
  }) => {
    await saveNote(page, 'a', 'saved');
    await page.evaluate(async () => {
      const connection = await window.databaseFiles.open('a');
      // It never ends, and soon spills from SQLite's cache into the file.
      connection.write([
        { sql: 'PRAGMA cache_size = 1' },
        { sql: "UPDATE notes SET text = 'unfinished'" },
        { sql: 'CREATE TABLE filler AS SELECT zeroblob(500000)' },
        {
          sql: 'WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i FROM n) SELECT count(*) FROM n',
        },
      ]);
    });
    await expect(async () => {
      expect(await findInBrowserStorage(page, 'a-journal')).toHaveLength(1);
    }).toPass();
    await loadAdapters();
    expect(await select(page, 'a', 'SELECT * FROM notes')).toEqual([
      { text: 'saved' },
    ]);
  });

  test('loses nothing when a file is busy, and opens on a retry', async ({
    page,
    loadAdapters,
  }) => {
    await saveNote(page, 'a', 'saved');
    await loadAdapters();
    const writer = await page.evaluateHandle(async poolName => {
      const root = await navigator.storage.getDirectory();
      const pool = await root.getDirectoryHandle(`.${poolName}`);
      const files = await pool.getDirectoryHandle('.opaque');
      const extra = await files.getFileHandle('busy', { create: true });
      return extra.createWritable();
    }, POOL_OPTIONS.name);
    await expect(select(page, 'a', 'SELECT 1')).rejects.toThrow();
    await writer.evaluate(stream => stream.abort());
    expect(await select(page, 'a', 'SELECT * FROM notes')).toEqual([
      { text: 'saved' },
    ]);
  });

  test("rejects when its worker can't load", async ({ page, loadAdapters }) => {
    await page.route('**/database.worker*', route => route.abort());
    await loadAdapters();
    await expect(saveNote(page, 'a', 'note')).rejects.toThrow(
      'could not be started',
    );
  });

  test('opens a file that was prepared elsewhere', async ({
    page,
    server,
    loadAdapters,
  }) => {
    await saveNote(page, 'a', 'replaced');
    const prepared = new SqliteFile(':memory:');
    prepared.exec(
      "CREATE TABLE notes (text); INSERT INTO notes VALUES ('seeded')",
    );
    await seedDatabase(page, server.url, 'a', prepared.serialize());
    await loadAdapters();
    expect(await select(page, 'a', 'SELECT * FROM notes')).toEqual([
      { text: 'seeded' },
    ]);
  });
});

test.describe("the browser's token store", () => {
  const signIn = { email: 'ann@example.org', token: 'a-secret-token' };

  test('keeps a sign-in across a reload, never in the clear', async ({
    page,
    loadAdapters,
  }) => {
    await page.evaluate(value => window.tokenStore.write(value), signIn);
    await loadAdapters();
    expect(await page.evaluate(() => window.tokenStore.read())).toEqual(signIn);
    expect(await isTokenStoreEmpty(page)).toBe(false);
    expect(await findInBrowserStorage(page, 'ciphertext')).toHaveLength(1);
    expect(await findInBrowserStorage(page, signIn.token)).toEqual([]);
    expect(await findInBrowserStorage(page, signIn.email)).toEqual([]);
  });

  test("stores a key that scripts can't export", async ({ page }) => {
    await page.evaluate(value => window.tokenStore.write(value), signIn);
    const extractable = await page.evaluate(
      ([name, table]) =>
        new Promise(resolve => {
          const opening = indexedDB.open(name);
          opening.onsuccess = () => {
            const all = opening.result
              .transaction(table)
              .objectStore(table)
              .getAll();
            all.onsuccess = () =>
              resolve(all.result.map(record => record.key.extractable));
          };
        }),
      [TOKEN_DATABASE, TOKEN_TABLE],
    );
    expect(extractable).toEqual([false]);
  });

  test('is empty after a clear, even with a write under way', async ({
    page,
  }) => {
    await page.evaluate(
      value =>
        Promise.all([
          window.tokenStore.write(value),
          window.tokenStore.clear(),
        ]),
      signIn,
    );
    expect(await page.evaluate(() => window.tokenStore.read())).toBeNull();
    expect(await isTokenStoreEmpty(page)).toBe(true);
  });
});
