import { CODE_MINUTES, type Language } from '@exam-results/core/constants';
import type { SignIn } from '@exam-results/core/contract';
import type { Selectable } from 'kysely';
import type { Context, Store } from '../../context';
import type { Queries } from '../../db/database';
import type { Tables } from '../../db/tables';
import { Refusal } from '../../errors';
import { MINUTE, type Clock } from '../../time';
import { profileOf } from '../accounts/profile';
import { TOKEN_LIFE, type Actor, type Caller } from './caller';
import { codeMail } from './codeMail';
import {
  countUnknownAddress,
  forgetOldAttempts,
  limitUnknownAddresses,
  limitUnusedCodes,
  limitWrongTries,
  TRIES_PER_CODE,
} from './limits';
import { hashOf, newCode, newToken } from './secrets';

function activeUser(db: Queries, email: string): Promise<Actor | undefined> {
  return db
    .selectFrom('users')
    .select(['key', 'id', 'role'])
    .where('email', '=', email)
    .where('active', '=', 1)
    .executeTakeFirst();
}

/** Newest first. Only the newest can be live, which is how a code cancels the one before. */
function codesOf(
  db: Queries,
  user: Actor,
): Promise<Selectable<Tables['sign_in_codes']>[]> {
  return db
    .selectFrom('sign_in_codes')
    .selectAll()
    .where('user_key', '=', user.key)
    .orderBy('key', 'desc')
    .execute();
}

const codeHash = (user: Actor, code: string): string =>
  hashOf(`${user.id}:${code}`);

export async function requestCode(
  { db, clock, mailer }: Context,
  { email, language, ip }: { email: string; language: Language; ip: string },
): Promise<void> {
  const code = newCode();
  const stored = await db.write(async tx => {
    await limitUnknownAddresses(tx, ip, clock);
    const user = await activeUser(tx, email);
    if (!user) {
      await countUnknownAddress(tx, ip, clock);
      return null;
    }
    const codes = await codesOf(tx, user);
    limitWrongTries(codes, clock);
    limitUnusedCodes(codes, clock);
    return tx
      .insertInto('sign_in_codes')
      .values({
        user_key: user.key,
        code_hash: codeHash(user, code),
        created_at: clock.instant(),
      })
      .returning('key')
      .executeTakeFirstOrThrow();
  });
  if (!stored)
    throw new Refusal(
      'no_account',
      'No account found; contact your institution.',
    );

  try {
    await mailer.send(codeMail(email, code, language));
  } catch (error) {
    // A code that was never sent neither counts nor cancels the last. One that was guessed at
    // meanwhile stays, or its wrong tries would be forgotten.
    await db.write(tx =>
      tx
        .deleteFrom('sign_in_codes')
        .where(eb => eb.and({ key: stored.key, wrong_tries: 0, used: 0 }))
        .execute(),
    );
    throw new Refusal(
      'mail_failed',
      'The mail relay did not accept the code. Try again shortly.',
      undefined,
      error,
    );
  }
}

export async function verifyCode(
  { db, clock }: Store,
  email: string,
  code: string,
): Promise<SignIn> {
  // A wrong try is counted by committing, so the refusal comes after the transaction.
  const signIn = await db.write(async tx => {
    const user = await activeUser(tx, email);
    if (!user) return null;
    const codes = await codesOf(tx, user);
    limitWrongTries(codes, clock);
    const [latest] = codes;
    if (!latest || latest.used || latest.wrong_tries >= TRIES_PER_CODE)
      return null;
    if (latest.created_at <= clock.instant(-CODE_MINUTES * MINUTE)) return null;

    const right = latest.code_hash === codeHash(user, code);
    await tx
      .updateTable('sign_in_codes')
      .set(right ? { used: 1 } : { wrong_tries: latest.wrong_tries + 1 })
      .where('key', '=', latest.key)
      .execute();
    if (!right) return null;

    const token = newToken();
    await tx
      .insertInto('tokens')
      .values({
        token_hash: hashOf(token),
        user_key: user.key,
        last_used_at: clock.instant(),
      })
      .execute();
    return { token, user: await profileOf(tx, user, clock) };
  });
  if (!signIn)
    throw new Refusal('wrong_code', 'The code is wrong, used or expired.');
  return signIn;
}

export async function signOut({ db }: Store, caller: Caller): Promise<void> {
  await db.write(tx =>
    tx
      .deleteFrom('tokens')
      .where('token_hash', '=', caller.tokenHash)
      .execute(),
  );
}

/** Cancels the user's codes, and with them their sign-in limits. */
export async function dropCodes(db: Queries, userKey: number): Promise<void> {
  await db
    .deleteFrom('sign_in_codes')
    .where('user_key', '=', userKey)
    .execute();
}

export async function forgetOldSignIns(
  db: Queries,
  clock: Clock,
): Promise<void> {
  await forgetOldAttempts(db, clock);
  await db
    .deleteFrom('tokens')
    .where('last_used_at', '<', clock.instant(-TOKEN_LIFE))
    .execute();
}
