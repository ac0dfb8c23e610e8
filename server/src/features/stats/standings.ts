import { RECENT_EXAMS, type ExamType } from '@exam-results/core/constants';
import {
  sql,
  type AliasableExpression,
  type Expression,
  type RawBuilder,
} from 'kysely';
import type { Queries } from '../../db/database';

/** Reads from the end of the primary key, so that a limit makes its cost independent of history. */
function latestFirst(studentKey: string, type: ExamType): RawBuilder<unknown> {
  return sql`
    from results r join uploads u on u.key = r.upload_key
    where r.student_key = ${sql.ref(studentKey)} and r.exam_type = ${type} and u.state = 'live'
    order by r.exam_date desc, u.exam_key desc`;
}

/** Brings up to date the standing of every student in these uploads, whose states have changed. */
export async function recalculate(
  db: Queries,
  type: ExamType,
  uploadKeys: number[],
): Promise<void> {
  const uploads = sql.join(uploadKeys);
  const affected = sql`select distinct student_key from results where upload_key in (${uploads})`;
  await sql`
    delete from standings
    where exam_type = ${type} and student_key in (${affected}) and last_upload_key in (${uploads})`.execute(
    db,
  );
  await sql`
    insert into standings (exam_type, student_key, last_upload_key, last_steps)
    select last.exam_type, last.student_key, last.upload_key, last.steps
    from (${affected}) as affected, results as last
    where last.student_key = affected.student_key
      and last.upload_key = (select r.upload_key ${latestFirst('affected.student_key', type)} limit 1)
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
    from (select r.marks, r.exam_date, u.exam_key ${latestFirst(studentKey, type)} limit ${sql.lit(RECENT_EXAMS)}) as recent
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
