import type Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Driver,
  type SqliteDatabase,
  type SqliteStatement,
  type TransactionSettings,
} from 'kysely';

const KEPT_STATEMENTS = 300;
const BEGIN_READ = CompiledQuery.raw('begin');
const BEGIN_WRITE = CompiledQuery.raw('begin immediate');

/** Takes the write lock at the start, since a transaction that upgrades to it can fail half way. */
class LockingDriver extends SqliteDriver {
  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    await connection.executeQuery(
      settings?.accessMode === 'read only' ? BEGIN_READ : BEGIN_WRITE,
    );
  }
}

/** Kysely's SQLite dialect, preparing each statement once instead of at every use. */
export class ReusingDialect extends SqliteDialect {
  private readonly database: SqliteDatabase;

  constructor(connection: Sqlite.Database) {
    const statements = new Map<string, SqliteStatement>();
    const database: SqliteDatabase = {
      close: () => connection.close(),
      prepare(sql) {
        let statement = statements.get(sql);
        if (!statement) {
          if (statements.size >= KEPT_STATEMENTS) statements.clear();
          statement = connection.prepare(sql);
          statements.set(sql, statement);
        }
        return statement;
      },
    };
    super({ database });
    this.database = database;
  }

  override createDriver(): Driver {
    return new LockingDriver({ database: this.database });
  }
}
