import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { SetupError } from '../../errors';
import type { Queries } from '../database';

const WAIT_MS = 30_000;

async function holds(db: Queries, condition: string): Promise<boolean> {
  const { rows } = await sql<{
    holds: boolean;
  }>`select ${sql.raw(condition)} as holds`.execute(db);
  return rows[0]?.holds === true;
}

const NEEDS = {
  'the setting wal_recycle = off': `current_setting('wal_recycle') = 'off'`,
  'the role pg_checkpoint': `pg_has_role('pg_checkpoint', 'usage')`,
  'the right to execute pg_switch_wal()': `has_function_privilege('pg_switch_wal()', 'execute')`,
  'ownership of the tables': `pg_has_role((select relowner from pg_class where oid = 'users'::regclass), 'usage')`,
};

/** VACUUM FULL copies every deleted row that an open transaction could still see. */
async function waitForOlderTransactions(db: Queries): Promise<void> {
  const { rows } = await sql<{
    now: string;
  }>`select pg_current_xact_id()::text as now`.execute(db);
  const now = `'${rows[0]?.now}'::xid8`;
  const allEnded = `pg_snapshot_xmin(pg_current_snapshot()) > ${now} and not exists (
    select 1 from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid() and age(backend_xmin) >= age(${now}::xid))`;
  const deadline = Date.now() + WAIT_MS;
  while (!(await holds(db, allEnded))) {
    if (Date.now() > deadline) {
      throw new SetupError(
        'A long transaction still sees the deleted rows. Run compact again when it has ended.',
      );
    }
    await sleep(100);
  }
}

/** Rewrites every table, then makes PostgreSQL remove the log files that hold the old rows. */
export async function compactPostgres(db: Queries): Promise<void> {
  const missing: string[] = [];
  for (const [need, condition] of Object.entries(NEEDS)) {
    if (!(await holds(db, condition))) missing.push(need);
  }
  if (missing.length > 0) {
    throw new SetupError(
      `To erase from PostgreSQL's files, compact needs ${missing.join(', and ')}.`,
    );
  }
  await waitForOlderTransactions(db);
  const { rows } = await sql<{ name: string }>`
    select tablename as name from pg_tables where schemaname = current_schema()`.execute(
    db,
  );
  for (const { name } of rows)
    await sql`vacuum full ${sql.id(name)}`.execute(db);
  await sql`select pg_switch_wal()`.execute(db);
  await sql`checkpoint`.execute(db);
}
