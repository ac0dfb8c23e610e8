import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { Kysely, sql } from 'kysely';
import type { Database } from '../database';
import { oneAtATime } from '../oneAtATime';
import type { Tables } from '../tables';
import { connect } from './connection';
import { ReusingDialect } from './dialect';
import type { Job } from './worker';

const LONG_LOG_PAGES = 1000;

export function openSqlite(file: string, workerFile: URL): Database {
  const direct = new Kysely<Tables>({
    dialect: new ReusingDialect(connect(file)),
  });
  const reading = direct.transaction().setAccessMode('read only');

  // Writes wait for a compaction here, and not inside SQLite, where the wait would block every read.
  const inTurn = oneAtATime();

  async function inThread(task: Job['task']): Promise<void> {
    const workerData: Job = { file, task };
    await once(new Worker(workerFile, { workerData }), 'exit');
  }

  return {
    engine: 'sqlite',
    direct,
    read: work => reading.execute(work),
    write: work => inTurn(() => direct.transaction().execute(work)),
    async checkpoint() {
      const { rows } = await sql<{
        log: number;
        checkpointed: number;
      }>`pragma wal_checkpoint(noop)`.execute(direct);
      if (rows.some(wal => wal.log - wal.checkpointed >= LONG_LOG_PAGES))
        await inThread('checkpoint');
    },
    compact: () => inTurn(() => inThread('compact')),
    close: () => inTurn(() => direct.destroy()),
  };
}
