import type { SqlStatement, SqlValue } from '../platform/ports';
import type { Records } from './records';

type Stored = SqlValue | boolean;
type Entity<Shape> = { id: string } & Record<keyof Shape, Stored>;

/** How each field is kept. SQLite has no booleans, so a flag is 0 or 1. */
type Columns<Shape> = {
  [Field in keyof Shape]: Shape[Field] extends boolean ? 'flag' : 'value';
};

export interface Table<Shape> {
  /** `clause` is what follows the table's name: WHERE, ORDER BY, LIMIT. */
  select(
    records: Records,
    clause: string,
    params?: readonly (string | number)[],
  ): Promise<Shape[]>;
  find(records: Records, id: string): Promise<Shape | null>;
  /**
   * Adds or overwrites a row, and replaces any other that shares a unique
   * value with it. `alongside` runs in the same transaction.
   */
  save(
    records: Records,
    entity: Shape,
    alongside?: readonly SqlStatement[],
  ): Promise<void>;
  remove(records: Records, id: string): Promise<void>;
}

export function defineTable<Shape extends Entity<Shape>>(
  name: string,
  columns: Columns<Shape>,
): Table<Shape> {
  const fields = Object.keys(columns) as (keyof Shape & string)[];
  const flags = fields.filter(field => columns[field] === 'flag');
  const list = fields.join(', ');
  const placeholders = fields.map(() => '?').join(', ');

  const table: Table<Shape> = {
    select: async (records, clause, params) => {
      const rows = await records.select<Record<string, Stored>>(
        `SELECT ${list} FROM ${name} ${clause}`,
        params,
      );
      for (const flag of flags) {
        rows.forEach(row => (row[flag] = row[flag] === 1));
      }
      return rows as Shape[];
    },
    find: async (records, id) =>
      (await table.select(records, 'WHERE id = ?', [id]))[0] ?? null,
    save: (records, entity, alongside = []) =>
      records.write([
        {
          sql: `INSERT OR REPLACE INTO ${name} (${list}) VALUES (${placeholders})`,
          params: fields.map(field => {
            const value: Stored = entity[field];
            return typeof value === 'boolean' ? Number(value) : value;
          }),
        },
        { sql: 'UPDATE saveCount SET total = total + 1' },
        ...alongside,
      ]),
    remove: (records, id) =>
      records.write([
        { sql: `DELETE FROM ${name} WHERE id = ?`, params: [id] },
      ]),
  };
  return table;
}

/** Grows with every record saved, so deletion can tell if any are newer. */
export async function countSaves(records: Records): Promise<number> {
  const [{ total }] = await records.select<{ total: number }>(
    'SELECT total FROM saveCount',
  );
  return total;
}
