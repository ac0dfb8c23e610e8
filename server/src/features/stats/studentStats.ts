import {
  EXAMS,
  RECENT_EXAMS,
  type ExamType,
} from '@exam-results/core/constants';
import type { Result, Stats } from '@exam-results/core/contract';
import {
  analyse,
  changeBetween,
  netOf,
  questionTotal,
  scoreOf,
  totalSteps,
  type Marks,
} from '@exam-results/core/rules';
import type { Queries } from '../../db/database';
import { Refusal } from '../../errors';
import type { ExamLabel } from './examLabels';
import { historyOf } from './history';

function toResult(
  examType: ExamType,
  { examId, examName, date }: Omit<ExamLabel, 'examKey'>,
  marks: Marks,
): Result {
  return {
    examId,
    examName,
    examType,
    date,
    ...scoreOf(EXAMS[examType], marks),
  };
}

export async function statsOf(
  db: Queries,
  studentKey: number,
  type: ExamType,
  withResults: boolean,
): Promise<Stats> {
  const exam = EXAMS[type];
  const { sittings, missed, rank } = await historyOf(db, studentKey, type);

  const recent = sittings.slice(-RECENT_EXAMS).map(sitting => sitting.marks);
  const { status, slope, subjects, reasons } = analyse(exam, recent, missed);
  const [before, last] = recent.slice(-2);
  let previous: number | null = null;
  const nets = sittings.map(({ exam: { examId, examName, date }, marks }) => {
    const steps = totalSteps(exam, marks);
    const change = previous === null ? null : netOf(exam, steps - previous);
    previous = steps;
    return { examId, examName, date, net: netOf(exam, steps), change };
  });

  return {
    examType: type,
    maxNet: questionTotal(exam),
    nets,
    status,
    slope,
    recentCount: recent.length,
    change: before && last ? changeBetween(exam, before, last) : null,
    subjects,
    subjectRates: Object.fromEntries(
      subjects.map(({ key, rate }) => [key, rate]),
    ),
    weakest: subjects
      .filter(subject => subject.weakest)
      .map(subject => subject.key),
    riskReasons: reasons.map(reason => reason.code),
    rankInSection: rank,
    results: withResults
      ? sittings.map(sitting => toResult(type, sitting.exam, sitting.marks))
      : undefined,
  };
}

export async function resultOf(
  db: Queries,
  studentKey: number,
  examId: string,
): Promise<Result> {
  const { type, marks, ...exam } = await db
    .selectFrom('results')
    .innerJoin('uploads', 'uploads.key', 'results.upload_key')
    .innerJoin('exams', 'exams.key', 'uploads.exam_key')
    .select([
      'exams.id as examId',
      'exams.name as examName',
      'exams.type',
      'exams.date',
      'results.marks',
    ])
    .where('uploads.state', '=', 'live')
    .where('results.student_key', '=', studentKey)
    .where('exams.id', '=', examId)
    .executeTakeFirstOrThrow(
      () => new Refusal('not_found', 'The student has no result in this exam.'),
    );
  return toResult(type, exam, marks);
}
