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
} from '@exam-results/core/rules';
import { compiledOnce, type Argument } from '../../db/compiledOnce';
import type { Queries } from '../../db/database';
import { Refusal } from '../../errors';
import { historyOf, sittings, type Sitting } from './history';
import { missedExams } from './sectionExams';

type Whose = Argument<{ studentKey: number; type: ExamType }>;

const missedBy = compiledOnce((db, arg: Whose) =>
  missedExams(db, arg('type')).where(
    'memberships.user_key',
    '=',
    arg('studentKey'),
  ),
);

/** How many classmates in the student's first section have a higher last total. No row when unranked. */
const aheadOf = compiledOnce((db, arg: Whose) =>
  db
    .selectFrom('memberships as own')
    .innerJoin('standings as mine', 'mine.student_key', 'own.user_key')
    .select(eb =>
      eb
        .selectFrom('memberships as mate')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('mate.section_key', '=', 'own.section_key')
        .where('mate.ranked', '=', 1)
        .where('mine.last_steps', '<', inner =>
          inner
            .selectFrom('standings')
            .select('standings.last_steps')
            .whereRef('standings.exam_type', '=', 'mine.exam_type')
            .whereRef('standings.student_key', '=', 'mate.user_key'),
        )
        .as('count'),
    )
    .where('own.user_key', '=', arg('studentKey'))
    .where('own.position', '=', 0)
    .where('own.ranked', '=', 1)
    .where('mine.exam_type', '=', arg('type')),
);

function toResult(
  examType: ExamType,
  { examId, examName, date, marks }: Sitting,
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
  const history = await historyOf(db, { studentKey, type });
  const [missed] = await missedBy(db, { studentKey, type });
  const [ahead] = await aheadOf(db, { studentKey, type });

  const recent = history.slice(-RECENT_EXAMS).map(sitting => sitting.marks);
  const { status, slope, subjects, reasons } = analyse(
    exam,
    recent,
    missed ?? null,
  );
  const [before, last] = recent.slice(-2);
  let previous: number | null = null;
  const nets = history.map(({ examId, examName, date, marks }) => {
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
    rankInSection: ahead ? (ahead.count ?? 0) + 1 : null,
    results: withResults
      ? history.map(sitting => toResult(type, sitting))
      : undefined,
  };
}

export async function resultOf(
  db: Queries,
  studentKey: number,
  examId: string,
): Promise<Result> {
  const sitting = await sittings(db)
    .select('exams.type')
    .where('results.student_key', '=', studentKey)
    .where('exams.id', '=', examId)
    .executeTakeFirstOrThrow(
      () => new Refusal('not_found', 'The student has no result in this exam.'),
    );
  return toResult(sitting.type, sitting);
}
