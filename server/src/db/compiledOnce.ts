import {
  sql,
  type Compilable,
  type CompiledQuery,
  type RawBuilder,
} from 'kysely';
import type { Queries } from './database';

class Slot {
  constructor(readonly name: string) {}
}

export interface Argument<Args> {
  <Name extends keyof Args & string>(name: Name): RawBuilder<Args[Name]>;
}

/**
 * For the queries of the busiest calls, where building the SQL costs more than running it.
 * `build` runs once for each kind of database, with `arg(name)` in place of each value.
 */
export function compiledOnce<Args extends Record<string, string | number>, Row>(
  build: (db: Queries, arg: Argument<Args>) => Compilable<Row>,
): (db: Queries, args: Args) => Promise<Row[]> {
  const byAdapter = new Map<unknown, CompiledQuery<Row>>();
  return async (db, args) => {
    const executor = db.getExecutor();
    let query = byAdapter.get(executor.adapter.constructor);
    if (!query) {
      query = build(db, name => sql`${new Slot(name)}`).compile();
      byAdapter.set(executor.adapter.constructor, query);
    }
    const parameters = query.parameters.map(value =>
      value instanceof Slot ? args[value.name] : value,
    );
    return (await executor.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
