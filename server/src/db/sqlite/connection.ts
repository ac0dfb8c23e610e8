import Sqlite from 'better-sqlite3';

/** How long a write waits for another process's write or compaction. */
const BUSY_MS = 30_000;

/** The automatic checkpoint, at 64 MB, is only a backstop for `Database.checkpoint`. */
export function connect(file: string): Sqlite.Database {
  const connection = new Sqlite(file, {
    timeout: BUSY_MS,
    fileMustExist: true,
  });
  try {
    connection.exec(`
      pragma journal_mode = wal;
      pragma synchronous = full;
      pragma foreign_keys = on;
      pragma wal_autocheckpoint = 16000;
      pragma journal_size_limit = 67108864;
    `);
    return connection;
  } catch (error) {
    connection.close();
    throw error;
  }
}
