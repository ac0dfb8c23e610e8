import type { Work } from '../db/database';
import { migrate } from '../db/migrate';
import { createPrivateFile, removeDatabaseFile } from '../db/sqlite/folder';
import { openSqlite } from '../db/sqlite/open';
import { SetupError } from '../errors';
import { wipe } from '../features/erasure/wipe';

/** Gives the work an empty private file, and leaves none of it behind unless the work moves it. */
export async function inScratchFile<T>(
  file: string,
  work: (file: string) => Promise<T>,
): Promise<T> {
  try {
    removeDatabaseFile(file);
    createPrivateFile(file);
  } catch (error) {
    throw new SetupError(`${file} cannot be written. ${String(error)}`);
  }
  return work(file).finally(() => removeDatabaseFile(file));
}

/** Changes a copy of the database, and leaves it as one file that holds nothing deleted. */
export async function rework<T>(
  file: string,
  workerFile: URL,
  change: Work<T>,
): Promise<T> {
  const copy = openSqlite(file, workerFile);
  try {
    await migrate(copy);
    const outcome = await copy.write(change);
    await wipe(copy, 'always');
    return outcome;
  } finally {
    await copy.close();
  }
}
