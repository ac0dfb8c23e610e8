import type { Settings } from '../config';
import type { Database } from './database';
import { migrate } from './migrate';
import { openDataFolder } from './sqlite/folder';

/** The database that the settings name, migrated. `sqliteWorker` is the bundle of sqlite/worker.ts. */
export async function openDatabase(
  settings: Pick<Settings, 'DATA_DIR' | 'DATABASE_URL'>,
  sqliteWorker: URL,
): Promise<Database> {
  const database = settings.DATABASE_URL
    ? await (
        await import('./postgres/open')
      ).openPostgres(settings.DATABASE_URL)
    : openDataFolder(settings.DATA_DIR, sqliteWorker);
  try {
    await migrate(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
