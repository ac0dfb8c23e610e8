import { workerData } from 'node:worker_threads';
import { connect } from './connection';

/**
 * Compacts the database file named by `workerData`, off the thread that serves requests.
 * `secure_delete` is not enough: rows that once moved between pages leave copies behind. VACUUM
 * writes every page anew, and the checkpoint then empties the log that still holds the old ones.
 */
const connection = connect(String(workerData));
try {
  connection.exec('vacuum');
  connection.pragma('busy_timeout = 3000');
  const busy: unknown = connection.pragma('wal_checkpoint(truncate)', {
    simple: true,
  });
  if (busy !== 0) {
    throw Object.assign(
      new Error(
        'Another program is reading the database. Try again when it has finished.',
      ),
      {
        code: 'SQLITE_BUSY',
      },
    );
  }
} finally {
  connection.close();
}
