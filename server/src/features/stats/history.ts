import type { ExamType } from '@exam-results/core/constants';
import type { Marks } from '@exam-results/core/rules';
import type { SelectQueryBuilder } from 'kysely';
import { compiledOnce, type Argument } from '../../db/compiledOnce';
import type { Queries } from '../../db/database';
import type { Tables } from '../../db/tables';

export interface Sitting {
  uploadKey: number;
  examId: string;
  examName: string;
  date: string;
  marks: Marks;
}

/** The results that count: those of live uploads. */
export function sittings(
  db: Queries,
): SelectQueryBuilder<Tables, 'results' | 'uploads' | 'exams', Sitting> {
  return db
    .selectFrom('results')
    .innerJoin('uploads', 'uploads.key', 'results.upload_key')
    .innerJoin('exams', 'exams.key', 'uploads.exam_key')
    .select([
      'results.upload_key as uploadKey',
      'exams.id as examId',
      'exams.name as examName',
      'results.exam_date as date',
      'results.marks',
    ])
    .where('uploads.state', '=', 'live');
}

/** Oldest first: by date, and on one date by which exam was first uploaded. */
export const historyOf = compiledOnce(
  (db, arg: Argument<{ studentKey: number; type: ExamType }>) =>
    sittings(db)
      .where('results.student_key', '=', arg('studentKey'))
      .where('results.exam_type', '=', arg('type'))
      .orderBy('results.exam_date')
      .orderBy('exams.key'),
);
