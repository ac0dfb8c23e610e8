import type { ExamDef, SubjectKey } from './exams';
import type { Marks } from './marks';
import { blockNotTaken, subjectSteps } from './net';
import { rounded } from './rounding';

/** A subject whose average rate is under this percentage is low. */
export const LOW_RATE = 30;

export interface SubjectAverage {
  key: SubjectKey;
  rate: number;
  examCount: number;
  netsToGain: number;
  low: boolean;
  weakest: boolean;
}

/** The average rate as the exact fraction won ÷ possible, both in steps. */
interface Share {
  key: SubjectKey;
  won: number;
  possible: number;
  examCount: number;
}

const byShare = (a: Share, b: Share): number =>
  a.won * b.possible - b.won * a.possible;

function sharesOf(exam: ExamDef, recent: readonly Marks[]): Share[] {
  const notTaken = recent.map(marks => blockNotTaken(exam, marks));
  return exam.subjects
    .map(({ key, questionCount, block }, index): Share => {
      const sat = recent.filter((_, at) => notTaken[at] !== block);
      return {
        key,
        won: sat.reduce(
          (sum, marks) => sum + Math.max(0, subjectSteps(exam, marks, index)),
          0,
        ),
        possible: sat.length * questionCount * exam.penaltyDivisor,
        examCount: sat.length,
      };
    })
    .filter(share => share.examCount > 0);
}

/**
 * Each subject's mean rate over the recent exams in which it was taken, lowest first. The weakest
 * are the two lowest, ties with the second, and every low subject, but never one at 100%.
 */
export function subjectAverages(
  exam: ExamDef,
  recent: readonly Marks[],
): SubjectAverage[] {
  const shares = sharesOf(exam, recent).sort(byShare);
  return shares.map(share => {
    const { key, won, possible, examCount } = share;
    const low = won * 100 < LOW_RATE * possible;
    const amongLowest = byShare(share, shares[1] ?? share) <= 0;
    return {
      key,
      rate: rounded(won * 100, possible),
      examCount,
      netsToGain: rounded(possible - won, examCount * exam.penaltyDivisor),
      low,
      weakest: low || (amongLowest && won < possible),
    };
  });
}
