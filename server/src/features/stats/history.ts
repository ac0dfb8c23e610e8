import { EXAMS, type ExamType } from '@exam-results/core/constants';
import { splitMarks, type Marks } from '@exam-results/core/rules';
import { sql } from 'kysely';
import { compiledOnce, type Argument } from '../../db/compiledOnce';
import type { Queries } from '../../db/database';
import { examLabels, type ExamLabel } from './examLabels';
import { missedExams } from './sectionExams';
import { rankInFirstSection } from './standings';

export interface Sitting {
  uploadKey: number;
  exam: ExamLabel;
  marks: Marks;
}

export interface History {
  /** The results that count, oldest first. */
  sittings: Sitting[];
  missed: ExamLabel | null;
  rank: number | null;
}

/** One statement, and so one snapshot. One row too, since building a row costs more than finding it. */
const packedHistory = compiledOnce(
  (db, arg: Argument<{ studentKey: number; type: ExamType }>) => {
    const [studentKey, type] = [arg('studentKey'), arg('type')];
    return db
      .selectFrom('results')
      .innerJoin('uploads', 'uploads.key', 'results.upload_key')
      .select([
        sql<string | null>`string_agg(cast(upload_key as text), ',')`.as(
          'uploadKeys',
        ),
        sql<string | null>`string_agg(marks, '')`.as('marks'),
        missedExams(db, type)
          .where('memberships.user_key', '=', studentKey)
          .clearSelect()
          .select('uploads.key')
          .limit(1)
          .as('missedKey'),
        rankInFirstSection(db, studentKey, type).as('rank'),
      ])
      .where('results.student_key', '=', studentKey)
      .where('results.exam_type', '=', type)
      .where('uploads.state', '=', 'live');
  },
);

/** By date, and on one date by which exam was first uploaded. */
function inExamOrder({ exam: a }: Sitting, { exam: b }: Sitting): number {
  if (a.date === b.date) return a.examKey - b.examKey;
  return a.date < b.date ? -1 : 1;
}

export async function historyOf(
  db: Queries,
  studentKey: number,
  type: ExamType,
): Promise<History> {
  const [row] = await packedHistory(db, { studentKey, type });
  const uploadKeys = JSON.parse(`[${row?.uploadKeys ?? ''}]`) as number[];
  const missedKey = row?.missedKey;
  const labelOf = await examLabels(
    db,
    missedKey ? [...uploadKeys, missedKey] : uploadKeys,
  );
  const marks = splitMarks(EXAMS[type], row?.marks ?? '');
  return {
    sittings: uploadKeys
      .map((uploadKey, at) => ({
        uploadKey,
        exam: labelOf(uploadKey),
        marks: marks[at] ?? '',
      }))
      .sort(inExamOrder),
    missed: missedKey ? labelOf(missedKey) : null,
    rank: row?.rank ?? null,
  };
}
