import type { Selectable } from 'kysely';
import type { Queries } from '../db/database';
import type { Tables } from '../db/tables';
import { findUser } from '../features/accounts/queries';
import { erase } from '../features/erasure/erase';
import { keepWithheld, withholdingOf, type Withholding } from './withholding';

type Erasure = Omit<Selectable<Tables['erasures']>, 'key'>;

/** What the live database knows that a backup must not take back. */
export interface Records {
  installationId: string;
  erasures: Erasure[];
  withholding: Withholding;
  tokenHashes: Set<string>;
}

export async function recordsOf(db: Queries): Promise<Records> {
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
    withholding: await withholdingOf(db),
    tokenHashes: new Set(tokens.map(token => token.token_hash)),
  };
}

export interface Restored {
  /** Deletions made since the backup, and made again in it. */
  erasuresApplied: number;
  /** The folder held no database that the backup came from, so later deletions are unknown. */
  recordsLost: boolean;
}

export async function applyRecords(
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
  const recordsLost = live?.installationId !== backup.installationId;
  if (live && !recordsLost) await keepWithheld(db, live.withholding);
  // A device that was signed out stays signed out.
  for (const tokenHash of backup.tokenHashes) {
    if (!live?.tokenHashes.has(tokenHash))
      await db
        .deleteFrom('tokens')
        .where('token_hash', '=', tokenHash)
        .execute();
  }
  return { erasuresApplied: later.length, recordsLost };
}
