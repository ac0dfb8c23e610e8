import { existsSync, renameSync } from 'node:fs';
import { copyFile, chmod } from 'node:fs/promises';
import Sqlite from 'better-sqlite3';
import { migrate } from '../db/migrate';
import {
  databaseFile,
  lockDataFolder,
  removeSideFiles,
  scratchFile,
} from '../db/sqlite/folder';
import { openSqlite } from '../db/sqlite/open';
import { SetupError } from '../errors';
import {
  applyRecords,
  recordsOf,
  type Records,
  type Restored,
} from './records';
import { inScratchFile, rework } from './scratch';

async function liveRecords(
  file: string,
  workerFile: URL,
): Promise<Records | null> {
  if (!existsSync(file)) return null;
  try {
    const live = openSqlite(file, workerFile);
    return await migrate(live)
      .then(() => live.read(recordsOf))
      .finally(() => live.close());
  } catch (error) {
    if (error instanceof SetupError) throw error;
    throw new SetupError(
      `The deletion records in ${file} cannot be read (${String(error)}). Nothing was changed. ` +
        'To restore without them, move that file out of the folder and run restore again.',
    );
  }
}

function isWholeBackup(file: string): boolean {
  const connection = new Sqlite(file);
  try {
    connection.prepare('select version from schema_versions').get();
    return connection.pragma('integrity_check', { simple: true }) === 'ok';
  } catch {
    return false;
  } finally {
    connection.close();
  }
}

/** Prepares a copy of the backup beside the live database, and swaps it in as the very last step. */
export async function restore(
  folder: string,
  file: string,
  workerFile: URL,
): Promise<Restored> {
  const unlock = lockDataFolder(folder, 'alone');
  const liveFile = databaseFile(folder);
  return inScratchFile(scratchFile(folder), async scratch => {
    await copyFile(file, scratch).catch((error: unknown) => {
      throw new SetupError(
        `${file} cannot be read. Nothing was changed. ${String(error)}`,
      );
    });
    await chmod(scratch, 0o600);
    if (!isWholeBackup(scratch)) {
      throw new SetupError(
        `${file} is not a backup made by exam-results, or is damaged. Nothing was changed.`,
      );
    }
    const live = await liveRecords(liveFile, workerFile);
    const restored = await rework(scratch, workerFile, db =>
      applyRecords(db, live),
    );
    removeSideFiles(liveFile);
    renameSync(scratch, liveFile);
    return restored;
  }).finally(unlock);
}
