import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { Kysely } from 'kysely';
import type { Database } from '../database';
import { oneAtATime } from '../oneAtATime';
import type { Tables } from '../tables';
import { connect } from './connection';
import { ReusingDialect } from './dialect';

export function openSqlite(file: string, workerFile: URL): Database {
  const direct = new Kysely<Tables>({
    dialect: new ReusingDialect(connect(file)),
  });
  const reading = direct.transaction().setAccessMode('read only');

  // Writes wait for a compaction here, and not inside SQLite, where the wait would block every read.
  const inTurn = oneAtATime();

  return {
    engine: 'sqlite',
    direct,
    read: work => reading.execute(work),
    write: work => inTurn(() => direct.transaction().execute(work)),
    compact: () =>
      inTurn(async () => {
        await once(new Worker(workerFile, { workerData: file }), 'exit');
      }),
    close: () => inTurn(() => direct.destroy()),
  };
}
