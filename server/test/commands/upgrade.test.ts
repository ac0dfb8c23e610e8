import { mkdirSync, writeFileSync } from 'node:fs';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { firstSchema } from '../../src/db/migrations/001-first-schema';
import { openPostgres } from '../../src/db/postgres/open';
import { databaseFile } from '../../src/db/sqlite/folder';
import { openSqlite } from '../../src/db/sqlite/open';
// The rows that release 0.1.0 stored for a fictional class, and what it answered about them.
import released from '../released/schema-1.json';
import { tytRow } from '../support/client';
import { DIST } from '../support/command';
import { openSchool } from '../support/school';
import { emptyStorage } from '../support/storage';

function openUnmigrated({ DATA_DIR, DATABASE_URL }) {
  if (DATABASE_URL) return openPostgres(DATABASE_URL);
  mkdirSync(DATA_DIR);
  writeFileSync(databaseFile(DATA_DIR), '');
  return openSqlite(databaseFile(DATA_DIR), new URL('sqlite-worker.mjs', DIST));
}

async function load(db, engine, table, rows) {
  const columns = sql.join(Object.keys(rows[0]).map(name => sql.id(name)));
  const ownKeys = engine === 'postgres' && 'key' in rows[0];
  for (const row of rows) {
    await sql`insert into ${sql.id(table)} (${columns})
      ${sql.raw(ownKeys ? 'overriding system value' : '')}
      values (${sql.join(Object.values(row))})`.execute(db);
  }
  if (ownKeys)
    await sql`select setval(pg_get_serial_sequence(${table}, 'key'), max(key)) from ${sql.id(table)}`.execute(
      db,
    );
}

async function releasedStorage() {
  const storage = await emptyStorage();
  const database = await openUnmigrated(storage);
  await database.write(async db => {
    await firstSchema(db, database.engine);
    await sql`create table schema_versions (version integer primary key)`.execute(
      db,
    );
    await sql`insert into schema_versions values (1)`.execute(db);
    await sql`delete from installation`.execute(db);
    for (const [table, rows] of Object.entries(released.tables))
      if (rows.length > 0) await load(db, database.engine, table, rows);
  });
  await database.close();
  return storage;
}

test('a database of schema 1 gives the same answers, and goes on working', async () => {
  const { admin, as } = await openSchool({ storage: await releasedStorage() });
  for (const { email, path, answer } of released.answers)
    expect(await (await as({ email })).get(path), path).toMatchObject(answer);

  const [first, cleared] = [
    await as({ email: 's1@school.test' }),
    await as({ email: 's3@school.test' }),
  ];
  const nets = async student =>
    (await student.get('/me/stats?type=TYT')).nets.map(point => point.net);
  const correction = (await admin.items('/uploads')).find(
    upload => upload.version === 2,
  );
  await admin.ok('POST', `/uploads/${correction.id}/undo`);
  await admin.upload([tytRow(1, 71), tytRow(3, 41)], {
    name: 'Güz 1',
    date: '2026-09-05',
  });
  expect([await nets(first), await nets(cleared)]).toEqual([
    [71, 10, 52],
    [44, 52],
  ]);
});
