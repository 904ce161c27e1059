import type { Kysely, Transaction } from 'kysely';
import type {
  IRateLimiterOptions,
  RateLimiterAbstract,
} from 'rate-limiter-flexible';

export interface AccountRow {
  id: string;
  email: string;
  password_hash: string;
  created_at: string;
  disclaimer_accepted_at: string | null;
}

/** Numeric times are milliseconds since 1970. */
export interface Tables {
  accounts: AccountRow;
  sessions: { token_hash: string; account_id: string; last_used_at: number };
  reset_links: { token_hash: string; account_id: string; expires_at: number };
  counters: { key: string; points: number; expire: number };
  server_state: { name: 'counter_key' | 'first_deletion_at'; value: string };
}

export type Queries = Kysely<Tables>;
export type AccountTransaction = Transaction<Tables>;

/** Everything that differs between SQLite and PostgreSQL. */
export interface Database {
  queries: Queries;
  createCounter(options: IRateLimiterOptions): RateLimiterAbstract;
  /** Makes other transactions that lock this name wait until this one ends. */
  lock(transaction: AccountTransaction, name: string): Promise<void>;
  /** Drops the copies of deleted rows that the journal holds, or throws. */
  flushJournal(): Promise<void>;
  /** Rebuilds the storage, so that no stray copy of a deleted row is left. */
  compact(): Promise<void>;
}

/** Migrations create the counters' table and housekeeping purges it. */
export const counterStorage = {
  tableName: 'counters',
  tableCreated: true,
  clearExpiredByTimeout: false,
};
