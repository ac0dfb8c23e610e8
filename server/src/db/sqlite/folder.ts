import {
  chmodSync,
  existsSync,
  mkdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { SetupError } from '../../errors';
import type { Database } from '../database';
import { openSqlite } from './open';

export const databaseFile = (folder: string): string =>
  join(folder, 'exam-results.db');

/** Where `restore` prepares its copy. */
export const scratchFile = (folder: string): string =>
  join(folder, 'restoring.db');

export function removeSideFiles(file: string): void {
  for (const ending of ['-wal', '-shm', '-journal'])
    rmSync(file + ending, { force: true });
}

export function removeDatabaseFile(file: string): void {
  rmSync(file, { force: true });
  removeSideFiles(file);
}

/** Makes an empty file that only its owner can read. SQLite gives its side files the same mode. */
export function createPrivateFile(file: string): void {
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 });
}

/**
 * Every process shares the data folder except `restore`, which needs it alone. The lock is SQLite's
 * on an empty file, so the system lets go of it when a process dies.
 */
export function lockDataFolder(
  folder: string,
  use: 'shared' | 'alone',
): () => void {
  const file = join(folder, 'in-use.lock');
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    chmodSync(folder, 0o700);
    createPrivateFile(file);
  } catch (error) {
    throw new SetupError(
      `DATA_DIR must be a folder that this user owns. ${String(error)}`,
    );
  }
  const lock = new Sqlite(file, { timeout: 0 });
  try {
    lock.exec(
      use === 'alone'
        ? 'begin exclusive'
        : 'begin; select 1 from sqlite_schema',
    );
  } catch {
    lock.close();
    throw new SetupError(
      use === 'alone'
        ? `A server or another command is running on ${folder}. Stop it first. Nothing was changed.`
        : `A restore is running on ${folder}. Wait for it to finish.`,
    );
  }
  return () => lock.close();
}

export function openDataFolder(folder: string, workerFile: URL): Database {
  const unlock = lockDataFolder(folder, 'shared');
  const file = databaseFile(folder);
  try {
    // A restore that crashed leaves its copy, which later deletions would not reach.
    removeDatabaseFile(scratchFile(folder));
    createPrivateFile(file);
    const database = openSqlite(file, workerFile);
    return { ...database, close: () => database.close().finally(unlock) };
  } catch (error) {
    unlock();
    throw new SetupError(
      `The database in DATA_DIR, ${file}, cannot be opened. ${String(error)}`,
    );
  }
}
