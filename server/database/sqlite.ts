import { appendFileSync, chmodSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect, sql } from 'kysely';
import { RateLimiterSQLite } from 'rate-limiter-flexible';
import { counterStorage, type Database, type Tables } from './database';
import { migrate } from './migrations';

export const SQLITE_FILE = 'accounts.sqlite';

/** Waiting for a lock stops the event loop, so it is kept short. */
const BUSY_TIMEOUT_MS = 100;

/** SQLite can roll a migration back, but Kysely assumes that it can't. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class TransactionalDialect extends SqliteDialect {
  override createAdapter(): SqliteAdapter {
    return new TransactionalAdapter();
  }
}

/** Kysely and the counters prepare a statement anew each time that it runs. */
class CachingConnection extends Sqlite {
  private readonly statements = new Map<string, Sqlite.Statement>();

  override prepare = ((source: string) => {
    const statement = this.statements.get(source) ?? super.prepare(source);
    this.statements.set(source, statement);
    return statement;
  }) as Sqlite.Database['prepare'];
}

/** SQLite gives its journal files the main file's permissions. */
function createPrivateFile(folder: string): string {
  const file = join(folder, SQLITE_FILE);
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  appendFileSync(file, '', { mode: 0o600 });
  chmodSync(file, 0o600);
  return file;
}

export async function openSqlite(folder: string): Promise<Database> {
  const connection = new CachingConnection(createPrivateFile(folder), {
    timeout: BUSY_TIMEOUT_MS,
  });
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('secure_delete = ON');
  connection.pragma('foreign_keys = ON');

  const queries = new Kysely<Tables>({
    dialect: new TransactionalDialect({ database: connection }),
  });
  // Rows stored in their key's own tree halve the pages that a lookup reads.
  await migrate(queries, sql`without rowid`);

  return {
    queries,
    createCounter: options =>
      new RateLimiterSQLite({
        ...options,
        ...counterStorage,
        storeClient: connection,
        storeType: 'better-sqlite3',
      }),
    // There is one connection, and Kysely lends it to one transaction at a time.
    async lock() {},
    async flushJournal() {
      const { rows } = await sql<{
        busy: number;
      }>`pragma wal_checkpoint(truncate)`.execute(queries);
      if (rows[0].busy) {
        throw new Sqlite.SqliteError('A reader holds the log', 'SQLITE_BUSY');
      }
    },
    async compact() {
      await sql`vacuum`.execute(queries);
    },
  };
}
