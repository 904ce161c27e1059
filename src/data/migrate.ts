import { bestEffort, ExplainedError } from '../domain/failures';
import type { DatabaseFiles, SqlConnection } from '../platform/ports';

/**
 * Migration N is entry N − 1. Add to the end and never edit a released one.
 * Android 7 has SQLite 3.9, so no UPSERT, RETURNING, window functions or JSON.
 */
export type Migrations = readonly (readonly string[])[];

export class NewerDatabaseError extends ExplainedError {
  constructor() {
    super(
      'Your records were saved by a newer version of this app. They are untouched. Update the app to open them.',
    );
  }
}

async function migrate(
  connection: SqlConnection,
  migrations: Migrations,
): Promise<void> {
  const [{ user_version: version }] = await connection.select<{
    user_version: number;
  }>('PRAGMA user_version');
  if (version > migrations.length) {
    throw new NewerDatabaseError();
  }
  const pending = migrations.slice(version).flat();
  if (pending.length > 0) {
    const stamp = `PRAGMA user_version = ${migrations.length}`;
    await connection.write([...pending, stamp].map(sql => ({ sql })));
  }
}

/** Opens, migrates and runs `prepare`. The file is closed if any step fails. */
export async function openMigrated<Opened>(
  files: DatabaseFiles,
  name: string,
  migrations: Migrations,
  prepare: (connection: SqlConnection) => Promise<Opened>,
): Promise<Opened> {
  const connection = await files.open(name);
  try {
    await migrate(connection, migrations);
    return await prepare(connection);
  } catch (error) {
    await bestEffort(() => connection.close());
    throw error;
  }
}
