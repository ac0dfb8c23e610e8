import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { SetupError } from '../../errors';
import type { Database } from '../database';
import type { Tables } from '../tables';
import { oneAtATime } from '../oneAtATime';
import { compactPostgres } from './compact';
import { preparing } from './preparing';

/** Any number will do, as long as every process uses the same. */
const WRITE_LOCK = 4_207_311;

export async function openPostgres(
  connectionString: string,
): Promise<Database> {
  const types = new pg.TypeOverrides();
  // Counts and sums are 64-bit, which the driver would hand over as text.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 10_000,
  });
  // A lost connection fails the query that uses it, and the pool opens another.
  pool.on('error', () => undefined);
  pool.on('connect', client => client.on('error', () => undefined));

  const direct = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: preparing(pool) }),
  });
  try {
    await sql`select 1`.execute(direct);
  } catch (error) {
    await direct.destroy();
    throw new SetupError(
      `The database at DATABASE_URL cannot be reached. ${String(error)}`,
    );
  }
  const reading = direct
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only');
  // Waiting writes hold no connection, so they cannot starve the reads.
  const inTurn = oneAtATime();

  return {
    engine: 'postgres',
    direct,
    read: work => reading.execute(work),
    write: work =>
      inTurn(() =>
        direct
          .transaction()
          .setIsolationLevel('read committed')
          .execute(async db => {
            await sql`select pg_advisory_xact_lock(${sql.lit(WRITE_LOCK)})`.execute(
              db,
            );
            return work(db);
          }),
      ),
    // PostgreSQL does this in a process of its own.
    checkpoint: () => Promise.resolve(),
    compact: () => compactPostgres(direct),
    close: () => inTurn(() => direct.destroy()),
  };
}
