import { RECENT_EXAMS, type ExamType } from '@exam-results/core/constants';
import {
  sql,
  type AliasableExpression,
  type Expression,
  type RawBuilder,
} from 'kysely';
import type { Queries } from '../../db/database';

/**
 * Lookups by key stand in place of joins here. PostgreSQL's statistics never know a new upload, and
 * with a join it would scan every result or every upload.
 */
const LIVE_EXAM_KEY = sql`(select case when state = 'live' then exam_key end from uploads where key = r.upload_key)`;

/** Reads from the end of the primary key, so that a limit makes its cost independent of history. */
function latestFirst(studentKey: string, type: ExamType): RawBuilder<unknown> {
  return sql`
    from results r
    where r.student_key = ${sql.ref(studentKey)} and r.exam_type = ${type} and ${LIVE_EXAM_KEY} is not null
    order by r.exam_date desc, ${LIVE_EXAM_KEY} desc`;
}

/** Updates the standings of the students in an upload that is live no more, one that now is, or both. */
export async function recalculate(
  db: Queries,
  type: ExamType,
  { gone, live }: { gone?: number; live?: number },
): Promise<void> {
  if (gone) {
    await db
      .deleteFrom('standings')
      .where('exam_type', '=', type)
      .where('last_upload_key', '=', gone)
      .execute();
  }
  const uploads = sql.join([gone, live].filter(Boolean));
  await sql`
    with latest as materialized (
      select student_key, (select r.upload_key ${latestFirst('affected.student_key', type)} limit 1) as upload_key
      from (select distinct student_key from results where upload_key in (${uploads})) as affected
    )
    insert into standings (exam_type, student_key, last_upload_key, last_steps)
    select ${type}, student_key, upload_key, (
      select steps from results where upload_key = latest.upload_key and student_key = latest.student_key
    )
    from latest where upload_key is not null
    on conflict (exam_type, student_key)
    do update set last_upload_key = excluded.last_upload_key, last_steps = excluded.last_steps`.execute(
    db,
  );
}

/** The marks of the last three exams of the student in this column, oldest first. Null with none. */
export function recentMarks(
  studentKey: string,
  type: ExamType,
): RawBuilder<string | null> {
  return sql`(
    select string_agg(marks, '' order by exam_date, exam_key)
    from (select r.marks, r.exam_date, ${LIVE_EXAM_KEY} as exam_key ${latestFirst(studentKey, type)} limit ${sql.lit(RECENT_EXAMS)}) as recent
  )`;
}

/** One more than the classmates who have a higher last total. Null for a student who is not ranked. */
export function rankInFirstSection(
  db: Queries,
  studentKey: Expression<number>,
  type: Expression<ExamType>,
): AliasableExpression<number | null> {
  return db
    .selectFrom('memberships as own')
    .innerJoin('standings as mine', 'mine.student_key', 'own.user_key')
    .select(eb =>
      eb
        .selectFrom('memberships as mate')
        .select(sql<number>`count(*) + 1`.as('rank'))
        .whereRef('mate.section_key', '=', 'own.section_key')
        .where('mate.ranked', '=', 1)
        .where('mine.last_steps', '<', inner =>
          inner
            .selectFrom('standings')
            .select('standings.last_steps')
            .whereRef('standings.exam_type', '=', 'mine.exam_type')
            .whereRef('standings.student_key', '=', 'mate.user_key'),
        )
        .as('rank'),
    )
    .where('own.user_key', '=', studentKey)
    .where('own.position', '=', 0)
    .where('own.ranked', '=', 1)
    .where('mine.exam_type', '=', type)
    .$asScalar();
}
