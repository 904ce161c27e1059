import type { Settings } from '../settings';
import type { Database } from './database';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';

/** Opens the database that the settings name, migrated to this release. */
export function openDatabase(settings: Settings): Promise<Database> {
  return settings.DATABASE_URL
    ? openPostgres(settings.DATABASE_URL)
    : openSqlite(settings.DATA_DIR);
}
