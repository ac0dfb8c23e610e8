import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { onTestFinished } from 'vitest';

/** With this set to a superuser's address, the whole suite runs on PostgreSQL. */
const POSTGRES = process.env.TEST_DATABASE_URL;
export const onPostgres = Boolean(POSTGRES);

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'exam-results-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export async function askPostgres(statement: string, address = POSTGRES) {
  const client = new pg.Client(address);
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows;
}

/** The settings of an empty database that lasts for the test. */
export async function emptyStorage(
  engine = onPostgres ? 'postgres' : 'sqlite',
) {
  const DATA_DIR = join(scratchFolder(), 'data');
  if (engine === 'sqlite') return { DATA_DIR };
  const url = new URL(POSTGRES);
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await askPostgres(`create database ${name}`);
  onTestFinished(
    async () => void (await askPostgres(`drop database ${name} with (force)`)),
  );
  url.pathname = name;
  return { DATA_DIR, DATABASE_URL: url.href };
}

/** Every byte below a folder, one character each. */
export function bytesIn(folder: string) {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => readFileSync(join(entry.parentPath, entry.name), 'latin1'))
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
