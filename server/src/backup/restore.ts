import { existsSync, renameSync } from 'node:fs';
import { copyFile, chmod } from 'node:fs/promises';
import Sqlite from 'better-sqlite3';
import type { Selectable } from 'kysely';
import type { Queries } from '../db/database';
import { migrate } from '../db/migrate';
import {
  databaseFile,
  lockDataFolder,
  removeSideFiles,
  scratchFile,
} from '../db/sqlite/folder';
import { openSqlite } from '../db/sqlite/open';
import type { Tables } from '../db/tables';
import { SetupError } from '../errors';
import { findUser } from '../features/accounts/queries';
import { erase } from '../features/erasure/erase';
import { inScratchFile, rework } from './scratch';

type Erasure = Omit<Selectable<Tables['erasures']>, 'key'>;

/** What the live database knows that a backup must not take back. */
interface Records {
  installationId: string;
  erasures: Erasure[];
  tokenHashes: Set<string>;
}

async function recordsOf(db: Queries): Promise<Records> {
  const { id } = await db
    .selectFrom('installation')
    .select('id')
    .executeTakeFirstOrThrow();
  const erasures = await db
    .selectFrom('erasures')
    .select(['user_id', 'kind', 'created_at'])
    .orderBy('key')
    .execute();
  const tokens = await db.selectFrom('tokens').select('token_hash').execute();
  return {
    installationId: id,
    erasures,
    tokenHashes: new Set(tokens.map(token => token.token_hash)),
  };
}

async function liveRecords(
  file: string,
  workerFile: URL,
): Promise<Records | null> {
  if (!existsSync(file)) return null;
  try {
    const live = openSqlite(file, workerFile);
    return await migrate(live)
      .then(() => live.read(recordsOf))
      .finally(() => live.close());
  } catch (error) {
    if (error instanceof SetupError) throw error;
    throw new SetupError(
      `The deletion records in ${file} cannot be read (${String(error)}). Nothing was changed. ` +
        'To restore without them, move that file out of the folder and run restore again.',
    );
  }
}

function isWholeBackup(file: string): boolean {
  const connection = new Sqlite(file);
  try {
    connection.prepare('select version from schema_versions').get();
    return connection.pragma('integrity_check', { simple: true }) === 'ok';
  } catch {
    return false;
  } finally {
    connection.close();
  }
}

export interface Restored {
  /** Deletions made since the backup, and made again in it. */
  erasuresApplied: number;
  /** The folder held no database that the backup came from, so later deletions are unknown. */
  recordsLost: boolean;
}

async function applyRecords(
  db: Queries,
  live: Records | null,
): Promise<Restored> {
  const backup = await recordsOf(db);
  const label = ({ user_id, kind, created_at }: Erasure): string =>
    `${user_id} ${kind} ${created_at}`;
  const known = new Set(backup.erasures.map(label));
  const later =
    live?.erasures.filter(erasure => !known.has(label(erasure))) ?? [];
  for (const erasure of later) {
    const user = await findUser(db, 'id', erasure.user_id);
    if (user) await erase(db, user, erasure.kind, erasure.created_at);
    // Kept even so, since a newer backup may hold that user.
    else await db.insertInto('erasures').values(erasure).execute();
  }
  // A device that was signed out stays signed out.
  for (const tokenHash of backup.tokenHashes) {
    if (!live?.tokenHashes.has(tokenHash))
      await db
        .deleteFrom('tokens')
        .where('token_hash', '=', tokenHash)
        .execute();
  }
  return {
    erasuresApplied: later.length,
    recordsLost: live?.installationId !== backup.installationId,
  };
}

/** Prepares a copy of the backup beside the live database, and swaps it in as the very last step. */
export async function restore(
  folder: string,
  file: string,
  workerFile: URL,
): Promise<Restored> {
  const unlock = lockDataFolder(folder, 'alone');
  const liveFile = databaseFile(folder);
  return inScratchFile(scratchFile(folder), async scratch => {
    await copyFile(file, scratch).catch((error: unknown) => {
      throw new SetupError(
        `${file} cannot be read. Nothing was changed. ${String(error)}`,
      );
    });
    await chmod(scratch, 0o600);
    if (!isWholeBackup(scratch)) {
      throw new SetupError(
        `${file} is not a backup made by exam-results, or is damaged. Nothing was changed.`,
      );
    }
    const live = await liveRecords(liveFile, workerFile);
    const restored = await rework(scratch, workerFile, db =>
      applyRecords(db, live),
    );
    removeSideFiles(liveFile);
    renameSync(scratch, liveFile);
    return restored;
  }).finally(unlock);
}
