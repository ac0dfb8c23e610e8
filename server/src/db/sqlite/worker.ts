import { setTimeout as sleep } from 'node:timers/promises';
import { workerData } from 'node:worker_threads';
import { connect } from './connection';

/** Work on a database file that is too long for the thread that serves requests. */
export interface Job {
  file: string;
  task: 'checkpoint' | 'compact';
}

const TRUNCATE_TRIES = 20;
const PAUSE_MS = 100;

const { file, task } = workerData as Job;
const connection = connect(file);

/** It can be held up by a reader, or by another process's checkpoint, for which SQLite does not wait. */
async function emptyLog(): Promise<void> {
  connection.pragma(`busy_timeout = ${PAUSE_MS}`);
  for (let tries = 0; tries < TRUNCATE_TRIES; tries++) {
    if (connection.pragma('wal_checkpoint(truncate)', { simple: true }) === 0)
      return;
    await sleep(PAUSE_MS);
  }
  throw Object.assign(
    new Error(
      'Another program is reading the database. Try again when it has finished.',
    ),
    { code: 'SQLITE_BUSY' },
  );
}

try {
  if (task === 'checkpoint') {
    connection.pragma('wal_checkpoint(passive)');
  } else {
    // `secure_delete` is not enough: rows that once moved between pages leave copies behind. VACUUM
    // writes every page anew, and the log that still holds the old ones is then emptied.
    connection.exec('vacuum');
    await emptyLog();
  }
} finally {
  connection.close();
}
