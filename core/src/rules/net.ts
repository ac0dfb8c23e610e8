import {
  questionTotal,
  type Block,
  type ExamDef,
  type SubjectKey,
} from './exams';
import { countsAt, type Counts, type Marks } from './marks';
import { rounded, roundingGap } from './rounding';

/**
 * net = correct − wrong ÷ divisor. It is kept as a whole number of 1/divisor steps, so that sums,
 * ties and thresholds are exact.
 */
export function subjectSteps(
  exam: ExamDef,
  marks: Marks,
  subjectIndex: number,
): number {
  const { correct, wrong } = countsAt(marks, subjectIndex);
  return correct * exam.penaltyDivisor - wrong;
}

export function totalSteps(exam: ExamDef, marks: Marks): number {
  let steps = 0;
  for (let index = 0; index < exam.subjects.length; index++) {
    steps += subjectSteps(exam, marks, index);
  }
  return steps;
}

export function netOf(exam: ExamDef, steps: number): number {
  return rounded(steps, exam.penaltyDivisor);
}

/** The AYT block with no correct or wrong answer, when the other block has one. */
export function blockNotTaken(exam: ExamDef, marks: Marks): Block | null {
  const answers = { science: 0, literature: 0 };
  exam.subjects.forEach(({ block }, index) => {
    if (block) {
      const { correct, wrong } = countsAt(marks, index);
      answers[block] += correct + wrong;
    }
  });
  if (answers.science === 0 && answers.literature > 0) return 'science';
  if (answers.literature === 0 && answers.science > 0) return 'literature';
  return null;
}

export interface SubjectScore extends Counts {
  key: SubjectKey;
  questionCount: number;
  net: number;
  rate: number;
  taken: boolean;
}

export interface Score extends Counts {
  subjects: SubjectScore[];
  totalNet: number;
  maxNet: number;
  penaltyDivisor: number;
  lostToWrong: number;
  rounding: number;
}

/** rate = max(0, net) ÷ questions × 100. The total is the exact sum, rounded once. */
export function scoreOf(exam: ExamDef, marks: Marks): Score {
  const notTaken = blockNotTaken(exam, marks);
  const subjects = exam.subjects.map(
    ({ key, questionCount, block }, index): SubjectScore => {
      const steps = subjectSteps(exam, marks, index);
      return {
        key,
        questionCount,
        ...countsAt(marks, index),
        net: netOf(exam, steps),
        rate: rounded(
          Math.max(0, steps) * 100,
          questionCount * exam.penaltyDivisor,
        ),
        taken: block !== notTaken,
      };
    },
  );
  const sum = (count: keyof Counts): number =>
    subjects.reduce(
      (total, subject) => total + (subject.taken ? subject[count] : 0),
      0,
    );
  const totalNet = netOf(exam, totalSteps(exam, marks));
  return {
    subjects,
    correct: sum('correct'),
    wrong: sum('wrong'),
    blank: sum('blank'),
    totalNet,
    maxNet: questionTotal(exam),
    penaltyDivisor: exam.penaltyDivisor,
    lostToWrong: netOf(exam, sum('wrong')),
    rounding: roundingGap(
      totalNet,
      subjects.map(subject => subject.net),
    ),
  };
}

export interface Change {
  net: number;
  subjects: { key: SubjectKey; net: number }[];
  rounding: number;
}

/** The subjects that moved, the largest gain first. With `rounding` they add up to `net`. */
export function changeBetween(
  exam: ExamDef,
  before: Marks,
  after: Marks,
): Change {
  const subjects = exam.subjects
    .map(({ key }, index) => ({
      key,
      net: netOf(
        exam,
        subjectSteps(exam, after, index) - subjectSteps(exam, before, index),
      ),
    }))
    .filter(subject => subject.net !== 0)
    .sort((a, b) => b.net - a.net);
  const net = netOf(exam, totalSteps(exam, after) - totalSteps(exam, before));
  return {
    net,
    subjects,
    rounding: roundingGap(
      net,
      subjects.map(subject => subject.net),
    ),
  };
}
