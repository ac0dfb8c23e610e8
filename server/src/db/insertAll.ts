import type { Insertable } from 'kysely';
import type { Queries } from './database';
import type { Tables } from './tables';

/** Few statements, each far below either database's limit on parameters. */
const ROWS_PER_STATEMENT = 250;

export async function insertAll<Name extends keyof Tables>(
  db: Queries,
  table: Name,
  rows: Insertable<Tables[Name]>[],
): Promise<void> {
  for (let from = 0; from < rows.length; from += ROWS_PER_STATEMENT) {
    await db
      .insertInto(table)
      .values(rows.slice(from, from + ROWS_PER_STATEMENT))
      .execute();
  }
}
