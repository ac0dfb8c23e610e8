import type { ExamType } from '@exam-results/core/constants';
import { reachesSection, type MissedExam } from '@exam-results/core/rules';
import type { Expression, Selectable, SelectQueryBuilder } from 'kysely';
import type { Queries } from '../../db/database';
import { insertAll } from '../../db/insertAll';
import type { Tables, UploadTable } from '../../db/tables';

/** Decided once, at confirm, so that a later transfer cannot make a class miss an exam. */
export async function recordReachedSections(
  db: Queries,
  upload: Selectable<UploadTable>,
): Promise<void> {
  const sections = await db
    .selectFrom('results')
    .innerJoin(
      'memberships as member',
      'member.user_key',
      'results.student_key',
    )
    .select(eb => [
      'member.section_key',
      eb.fn.countAll<number>().as('withResult'),
      eb
        .selectFrom('memberships')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('memberships.section_key', '=', 'member.section_key')
        .where('memberships.ranked', '=', 1)
        .as('students'),
    ])
    .where('results.upload_key', '=', upload.key)
    .where('member.ranked', '=', 1)
    .groupBy('member.section_key')
    .execute();
  const { key, exam_type, exam_date } = upload;
  await insertAll(
    db,
    'reached_sections',
    sections
      .filter(({ withResult, students }) =>
        reachesSection(withResult, students ?? 0),
      )
      .map(({ section_key }) => ({
        section_key,
        exam_type,
        exam_date,
        upload_key: key,
      })),
  );
}

export interface Missed extends MissedExam {
  studentKey: number;
  sectionKey: number;
  examKey: number;
}

/**
 * A row for each membership of an active student who has no result in that section's latest exam
 * of the type, the latest exam first. The caller narrows `memberships`.
 */
export function missedExams(
  db: Queries,
  type: ExamType | Expression<ExamType>,
): SelectQueryBuilder<Tables, 'memberships' | 'uploads' | 'exams', Missed> {
  return db
    .selectFrom('memberships')
    .innerJoin('uploads', join =>
      join.on('uploads.key', '=', eb =>
        eb
          .selectFrom('reached_sections as reached')
          .innerJoin(
            'uploads as candidate',
            'candidate.key',
            'reached.upload_key',
          )
          .select('candidate.key')
          .whereRef('reached.section_key', '=', 'memberships.section_key')
          .where('reached.exam_type', '=', type)
          .where('candidate.state', '=', 'live')
          .orderBy('reached.exam_date', 'desc')
          .orderBy('candidate.exam_key', 'desc')
          .limit(1),
      ),
    )
    .innerJoin('exams', 'exams.key', 'uploads.exam_key')
    .select([
      'memberships.user_key as studentKey',
      'memberships.section_key as sectionKey',
      'exams.key as examKey',
      'exams.id as examId',
      'exams.name as examName',
      'exams.date',
    ])
    .where('memberships.ranked', '=', 1)
    .where(eb =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('results')
            .select('results.upload_key')
            .whereRef('results.upload_key', '=', 'uploads.key')
            .whereRef('results.student_key', '=', 'memberships.user_key'),
        ),
      ),
    )
    .orderBy('exams.date', 'desc')
    .orderBy('exams.key', 'desc');
}
