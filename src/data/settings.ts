import type { HomeCard, Settings } from '../domain/entities';
import type { SqlConnection, SqlStatement } from '../platform/ports';

type SettingsRow = Omit<Settings, 'homeOrder'> & { homeOrder: string };

export async function readSettings(
  connection: SqlConnection,
): Promise<Settings> {
  const [row] = await connection.select<SettingsRow>('SELECT * FROM settings');
  return { ...row, homeOrder: row.homeOrder.split(',') as HomeCard[] };
}

export function settingsUpdate(changes: Partial<Settings>): SqlStatement {
  const entries = Object.entries(changes);
  const assignments = entries.map(([column]) => `${column} = ?`).join(', ');
  return {
    sql: `UPDATE settings SET ${assignments}`,
    params: entries.map(([, value]) =>
      Array.isArray(value) ? value.join(',') : value,
    ),
  };
}
