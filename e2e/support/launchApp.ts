import type { Page } from '@playwright/test';

import { createSetupChanges, type SetupContent } from '../../dev/factories/graph';
import { createLoadedStore, openMemoryDatabase } from '../../dev/factories/store';
import { createSqlJsDriver } from '../../dev/services/createSqlJsDriver';
import { commitChanges } from '../../src/store/core/commitChanges';
import { updatePreferences } from '../../src/store/core/preferences';
import type { Preferences } from '../../src/types/preferences';
import type { RecordChange } from '../../src/types/records';

export interface Seed {
  content?: SetupContent;
  /** Further records, such as settings or a second setup. */
  changes?: RecordChange[];
  preferences?: Partial<Preferences>;
}

/** Builds a SQLite file through the app's own write path. */
async function createDatabaseFile({ content, changes = [], preferences }: Seed): Promise<Buffer> {
  const database = await openMemoryDatabase();
  const store = await createLoadedStore({
    sqlDriver: createSqlJsDriver({ openDatabase: async () => database }),
  });
  if (content) commitChanges(store, createSetupChanges(content));
  commitChanges(store, changes);
  if (preferences) updatePreferences(store, preferences);
  await store.database.flushWrites();
  return Buffer.from(database.export());
}

/** Opens the app on its first screen. `seed` is stored once, so later edits survive a reload. */
export async function launchApp(page: Page, seed?: Seed): Promise<void> {
  if (seed) {
    await page.goto('/seed.html');
    await page.locator('input').setInputFiles({
      name: 'seed.sqlite',
      mimeType: 'application/vnd.sqlite3',
      buffer: await createDatabaseFile(seed),
    });
    await page.getByText('Database replaced').waitFor();
  }
  await page.goto('/');
}

/** Reloads the app once the preview has stored its database. */
export async function restartApp(page: Page): Promise<void> {
  await page.waitForFunction(() => !window.isSavingDatabase);
  await page.reload();
}
