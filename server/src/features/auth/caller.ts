import type { Role } from '@exam-results/core/constants';
import type { Store } from '../../context';
import { compiledOnce, type Argument } from '../../db/compiledOnce';
import type { Queries } from '../../db/database';
import { Refusal } from '../../errors';
import { DAY, HOUR } from '../../time';
import { hashOf } from './secrets';

export const TOKEN_LIFE = 90 * DAY;
/** A token's last use is written down this seldom, so that reads stay reads. */
const USE_PRECISION = HOUR;

export interface Actor {
  key: number;
  id: string;
  role: Role;
}

export interface Caller extends Actor {
  tokenHash: string;
  erasureMark: string;
}

export const signedOut = (): Refusal =>
  new Refusal(
    'unauthenticated',
    'The token is missing, wrong or no longer valid. Sign in again.',
  );

const findByToken = compiledOnce((db, arg: Argument<{ tokenHash: string }>) =>
  db
    .selectFrom('tokens')
    .innerJoin('users', 'users.key', 'tokens.user_key')
    .select(eb => [
      'users.key',
      'users.id',
      'users.role',
      'tokens.last_used_at',
      // A student's devices cache only their own data, while staff may have cached anyone's.
      eb
        .case()
        .when('users.role', '=', 'student')
        .then(eb.ref('users.erasure_count'))
        .else(
          eb
            .selectFrom('erasures')
            .select(({ fn }) => fn.max('erasures.key').as('latest')),
        )
        .end()
        .as('erasures'),
    ])
    .where('tokens.token_hash', '=', arg('tokenHash'))
    .where('users.active', '=', 1),
);

/** Who holds the token. Their role and whether they are active are read anew each time. */
export async function callerOf(
  { db, clock }: Store,
  token: string | undefined,
): Promise<Caller> {
  if (!token) throw signedOut();
  const tokenHash = hashOf(token);
  const [found] = await findByToken(db.direct, { tokenHash });
  if (!found) throw signedOut();
  const unused = clock.since(found.last_used_at);
  if (unused > TOKEN_LIFE) throw signedOut();
  if (unused > USE_PRECISION) {
    await db.write(tx =>
      tx
        .updateTable('tokens')
        .set({ last_used_at: clock.instant() })
        .where('token_hash', '=', tokenHash)
        .execute(),
    );
  }
  const { key, id, role, erasures } = found;
  return { key, id, role, tokenHash, erasureMark: `${role}-${erasures ?? 0}` };
}

/** For a write that may have waited: the actor could have been deleted or demoted meanwhile. */
export async function requireStillSignedIn(
  db: Queries,
  { key, role }: Actor,
): Promise<void> {
  await db
    .selectFrom('users')
    .select('key')
    .where(eb => eb.and({ key, role, active: 1 }))
    .executeTakeFirstOrThrow(signedOut);
}
