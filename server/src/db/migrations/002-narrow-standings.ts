import type { Queries } from '../database';

/** `recent` was a copy of marks that `results` holds. */
export function narrowStandings(db: Queries): Promise<void> {
  return db.schema.alterTable('standings').dropColumn('recent').execute();
}
