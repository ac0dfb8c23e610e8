import type { AccountList, AccountQuery } from '@exam-results/core/contract';
import { foldLetters, normalStudentNo } from '@exam-results/core/text';
import { sql, type SqlBool } from 'kysely';
import { groupBy } from '../../collections';
import type { Queries } from '../../db/database';
import { toUser } from './queries';

/** What a search looks in. It starts with the name, so it is also the order of the list. */
export function searchText(
  fullName: string,
  email: string,
  studentNo: string | null,
): string {
  return [fullName, email, studentNo ?? ''].map(foldLetters).join(' ');
}

export async function searchAccounts(
  db: Queries,
  { q = '', limit, offset }: AccountQuery,
): Promise<AccountList> {
  let matching = db.selectFrom('users');
  for (const word of q.split(/[\s\p{Cc}]+/u).filter(Boolean)) {
    const pattern = `%${foldLetters(word).replace(/[%_!]/g, '!$&')}%`;
    matching = matching.where(eb =>
      eb.or([
        sql<SqlBool>`search_text like ${pattern} escape '!'`,
        eb('student_no', '=', normalStudentNo(word)),
      ]),
    );
  }
  const { total } = await matching
    .select(({ fn }) => fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  const page = matching
    .orderBy('search_text')
    .limit(limit ?? total)
    .offset(offset ?? 0);
  const users = await page.selectAll().execute();
  const memberships = await db
    .selectFrom('memberships')
    .innerJoin('sections', 'sections.key', 'memberships.section_key')
    .select(['memberships.user_key', 'sections.id'])
    .where('memberships.user_key', 'in', page.select('users.key'))
    .orderBy('memberships.position')
    .execute();
  const byUser = groupBy(memberships, row => row.user_key);
  return {
    total,
    items: users.map(user =>
      toUser(user, byUser.get(user.key)?.map(({ id }) => id) ?? []),
    ),
  };
}
