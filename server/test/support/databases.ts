import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import pg from 'pg';

/** With this set to a superuser's address, the tests and the benchmark run on PostgreSQL. */
const POSTGRES = process.env.TEST_DATABASE_URL;
export const onPostgres = Boolean(POSTGRES);

export type Storage = { DATA_DIR: string; DATABASE_URL?: string };

export async function askPostgres(
  statement: string,
  address = POSTGRES,
): Promise<unknown[]> {
  const client = new pg.Client(address);
  await client.connect();
  const { rows } = await client.query(statement).finally(() => client.end());
  return rows;
}

/** The settings of an empty database, and how to drop it. SQLite's goes with the folder. */
export async function newDatabase(
  folder: string,
  engine?: 'sqlite',
): Promise<{ storage: Storage; drop: () => Promise<unknown> }> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const DATA_DIR = join(folder, name);
  if (!POSTGRES || engine === 'sqlite')
    return { storage: { DATA_DIR }, drop: () => Promise.resolve() };
  await askPostgres(`create database ${name}`);
  const url = new URL(POSTGRES);
  url.pathname = name;
  return {
    storage: { DATA_DIR, DATABASE_URL: url.href },
    drop: () => askPostgres(`drop database ${name} with (force)`),
  };
}
