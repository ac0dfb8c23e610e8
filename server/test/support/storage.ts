import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { askPostgres, newDatabase } from './databases';

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'exam-results-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The settings of an empty database that lasts for the test. */
export async function emptyStorage(engine?: 'sqlite') {
  const { storage, drop } = await newDatabase(scratchFolder(), engine);
  onTestFinished(async () => void (await drop()));
  return storage;
}

/** A running database can remove a file that was listed a moment ago. */
function bytesOf(file: string) {
  try {
    return readFileSync(file, 'latin1');
  } catch (error) {
    if (error.code === 'ENOENT') return '';
    throw error;
  }
}

/** Every byte below a folder, one character each. */
export function bytesIn(folder: string) {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => bytesOf(join(entry.parentPath, entry.name)))
    .join('\n');
}

/** The database's files: the data folder, or PostgreSQL's folder for it and its write-ahead log. */
export async function storedBytes({ DATA_DIR, DATABASE_URL }) {
  if (!DATABASE_URL) return bytesIn(DATA_DIR);
  const [{ root, oid }] = await askPostgres(
    `select current_setting('data_directory') as root, oid from pg_database where datname = current_database()`,
    DATABASE_URL,
  );
  return (
    bytesIn(join(root, 'base', String(oid))) + bytesIn(join(root, 'pg_wal'))
  );
}

export const asBytes = (text: string) => Buffer.from(text).toString('latin1');
