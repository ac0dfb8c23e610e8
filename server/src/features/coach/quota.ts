import { REPORTS_PER_DAY } from '@exam-results/core/constants';
import type { Queries } from '../../db/database';
import { Refusal } from '../../errors';
import { MINUTE, type Clock } from '../../time';

export async function remainingToday(
  db: Queries,
  studentKey: number,
  clock: Clock,
): Promise<number> {
  const counted = await db
    .selectFrom('ai_generations')
    .select('key')
    .where('student_key', '=', studentKey)
    .where('day', '=', clock.today())
    .where(eb =>
      eb.or([
        eb('held_until', 'is', null),
        eb('held_until', '>', clock.instant()),
      ]),
    )
    .execute();
  return Math.max(0, REPORTS_PER_DAY - counted.length);
}

/**
 * Takes one of today's generations before the model is called, so parallel requests get no more.
 * If the server dies during the call, the hold runs out and the generation is free again.
 */
export async function holdGeneration(
  db: Queries,
  studentKey: number,
  clock: Clock,
  callMs: number,
): Promise<number> {
  if ((await remainingToday(db, studentKey, clock)) === 0) {
    throw new Refusal(
      'daily_limit',
      `You can generate ${REPORTS_PER_DAY} reports a day. Try again tomorrow.`,
    );
  }
  const { key } = await db
    .insertInto('ai_generations')
    .values({
      student_key: studentKey,
      day: clock.today(),
      held_until: clock.instant(callMs + MINUTE),
    })
    .returning('key')
    .executeTakeFirstOrThrow();
  return key;
}

export async function spendGeneration(db: Queries, key: number): Promise<void> {
  await db
    .updateTable('ai_generations')
    .set({ held_until: null })
    .where('key', '=', key)
    .execute();
}

export async function releaseGeneration(
  db: Queries,
  key: number,
): Promise<void> {
  await db.deleteFrom('ai_generations').where('key', '=', key).execute();
}

export async function forgetOldGenerations(
  db: Queries,
  clock: Clock,
): Promise<void> {
  await db
    .deleteFrom('ai_generations')
    .where('day', '<', clock.today())
    .execute();
}
