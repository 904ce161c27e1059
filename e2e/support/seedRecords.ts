import type { Page } from '@playwright/test';
import SqliteFile from 'better-sqlite3';
import { recordsMigrations } from '../../src/data/recordsSchema';
import { settingsUpdate } from '../../src/data/settings';
import type {
  GuideItem,
  IntakeEntry,
  Measurement,
  SavedFood,
  Settings,
} from '../../src/domain/entities';
import { seedDatabase } from './seedDatabase';

export interface RecordSet {
  settings?: Partial<Settings>;
  measurements?: Measurement[];
  intakeEntries?: IntakeEntry[];
  savedFoods?: SavedFood[];
  guideItems?: GuideItem[];
}

/** The bytes of an account's database that is past onboarding. */
function fileOf({ settings, ...tables }: RecordSet): Uint8Array {
  const file = new SqliteFile(':memory:');
  file.exec(recordsMigrations.flat().join(';'));
  file.pragma(`user_version = ${recordsMigrations.length}`);
  const { sql, params } = settingsUpdate({
    disclaimerAcceptedAt: Date.now(),
    onboardedAt: Date.now(),
    ...settings,
  });
  file.prepare(sql).run(params);
  for (const [table, rows] of Object.entries(tables)) {
    const columns = Object.keys(rows[0] ?? { id: null });
    const insert = file.prepare(
      `INSERT INTO ${table} (${columns}) VALUES (${columns.map(name => `@${name}`)})`,
    );
    for (const row of rows) {
      // SQLite has no booleans.
      const values = Object.entries(row).map(([name, value]) => [
        name,
        typeof value === 'boolean' ? Number(value) : value,
      ]);
      insert.run(Object.fromEntries(values));
    }
  }
  return file.serialize();
}

/** The name is random. Each of the pool's files begins with the one it holds. */
async function recordsDatabaseName(page: Page): Promise<string> {
  const name = await page.evaluate(async () => {
    const handles: FileSystemHandle[] = [
      await navigator.storage.getDirectory(),
    ];
    for (const handle of handles) {
      if (handle instanceof FileSystemDirectoryHandle) {
        for await (const child of handle.values()) {
          handles.push(child);
        }
      } else {
        const file = await (handle as FileSystemFileHandle).getFile();
        const found = /records-\w{32}/.exec(await file.slice(0, 512).text());
        if (found) {
          return found[0];
        }
      }
    }
    return null;
  });
  if (name === null) {
    throw new Error('Nobody has signed in on this page.');
  }
  return name;
}

/** Replaces the records of the page's one account, and opens the app on Home. */
export async function seedRecords(
  page: Page,
  records: RecordSet,
): Promise<void> {
  const { origin } = new URL(page.url());
  const name = await recordsDatabaseName(page);
  await seedDatabase(page, origin, name, fileOf(records));
  await page.goto(origin);
}
