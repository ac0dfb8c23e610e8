import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { newAccountSchema } from '@exam-results/core/contract';
import { normalEmail } from '@exam-results/core/text';
import { backUp } from '../backup/backup';
import { restore } from '../backup/restore';
import type { Settings } from '../config';
import type { Store } from '../context';
import { databaseFile } from '../db/sqlite/folder';
import { SetupError } from '../errors';
import { ensureAdmin } from '../features/accounts/service';
import { eraseByEmail } from '../features/erasure/service';
import { wipe } from '../features/erasure/wipe';
import { dropExpiredPreviews } from '../housekeeping';
import { SQLITE_WORKER } from './bundle';
import { withStore } from './withStore';

/** A mistyped DATA_DIR must not be backed up, compacted or searched as an empty institution. */
async function withExistingStore<T>(
  settings: Settings,
  work: (store: Store) => Promise<T>,
): Promise<T> {
  if (!settings.DATABASE_URL && !existsSync(databaseFile(settings.DATA_DIR))) {
    throw new SetupError(
      `There is no database in DATA_DIR, ${resolve(settings.DATA_DIR)}.`,
    );
  }
  return withStore(settings, work);
}

function requireSqlite(settings: Settings): void {
  if (settings.DATABASE_URL) {
    throw new SetupError(
      "DATABASE_URL is set, and this command is for SQLite. Use PostgreSQL's own tools.",
    );
  }
}

export async function createAdmin(
  settings: Settings,
  email: string,
  fullName: string,
): Promise<string> {
  const { data, error } = newAccountSchema.safeParse({
    role: 'admin',
    email,
    fullName,
  });
  if (error)
    throw new SetupError(
      error.issues
        .map(({ path, message }) => `${path.join()}: ${message}`)
        .join('\n'),
    );
  const outcome = await withStore(settings, store => ensureAdmin(store, data));
  return outcome === 'created'
    ? 'The administrator was created, and can sign in with that address.'
    : 'That administrator already exists. The account is active, and its sign-in limits were cleared.';
}

export function eraseAccount(
  settings: Settings,
  email: string,
): Promise<string> {
  return withExistingStore(settings, async store => {
    if (!(await eraseByEmail(store, normalEmail(email))))
      throw new SetupError('No account has that address.');
    if (store.db.engine === 'postgres') {
      return "The account was deleted. Run compact to remove it from PostgreSQL's files.";
    }
    await wipe(store.db, 'if asked');
    return "The account was deleted, and removed from the database's files.";
  });
}

export function compact(settings: Settings): Promise<string> {
  return withExistingStore(settings, async store => {
    await dropExpiredPreviews(store);
    await wipe(store.db, 'always');
    return "Deleted data was removed from the database's files.";
  });
}

export async function backUpTo(
  settings: Settings,
  file: string,
): Promise<string> {
  requireSqlite(settings);
  await withExistingStore(settings, ({ db }) =>
    backUp(db, resolve(file), SQLITE_WORKER),
  );
  return `The backup is ${resolve(file)}. It holds personal data: keep it for 30 days at most.`;
}

export async function restoreFrom(
  settings: Settings,
  file: string,
): Promise<string> {
  requireSqlite(settings);
  const { erasuresApplied, recordsLost } = await restore(
    settings.DATA_DIR,
    resolve(file),
    SQLITE_WORKER,
  );
  return recordsLost
    ? 'The backup was restored. WARNING: the database that it came from is not in DATA_DIR, so its deletion records are lost. ' +
        'Anyone who deleted their results or account after this backup is back, and must delete again. Everyone must sign in again.'
    : `The backup was restored. Deletions made since, and applied to it: ${erasuresApplied}.`;
}
