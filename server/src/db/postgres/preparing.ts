import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { statementName } from '../compiledOnce';

/** The same pool, whose connections plan each `compiledOnce` query once instead of at every use. */
export function preparing(pool: pg.Pool): PostgresPool {
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): Promise<unknown> =>
        client.query({ text, values, name: statementName(text) });
      return {
        // The other form of `query` takes a cursor, which nothing here uses.
        query: query as PostgresPoolClient['query'],
        release: client.release.bind(client),
      };
    },
  };
}
