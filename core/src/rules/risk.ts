import { subjectAverages, type SubjectAverage } from './averages';
import type { ExamDef, SubjectKey } from './exams';
import type { Marks } from './marks';
import { netOf, totalSteps } from './net';
import { rounded } from './rounding';
import { trendOf, type Trend } from './trend';

export const RISK_CODES = [
  'falling',
  'net_drop',
  'missed_exam',
  'low_subject',
] as const;

/** A last net this many percent or more under the one before is a drop. */
const DROP_PERCENT = 10;

export interface MissedExam {
  examId: string;
  examName: string;
  date: string;
}

export type RiskReason =
  | { code: 'falling'; slope: number; nets: number[] }
  | { code: 'net_drop'; percent: number; from: number; to: number }
  | ({ code: 'missed_exam' } & MissedExam)
  | { code: 'low_subject'; subjects: { key: SubjectKey; rate: number }[] };

export interface Analysis extends Trend {
  subjects: SubjectAverage[];
  reasons: RiskReason[];
}

/** drop = (previous − last) ÷ previous, which means something only for a previous net above zero. */
function netDrop(exam: ExamDef, totals: readonly number[]): RiskReason | null {
  const [previous, last] = totals.slice(-2);
  if (previous === undefined || last === undefined || previous <= 0)
    return null;
  if ((previous - last) * 100 < DROP_PERCENT * previous) return null;
  return {
    code: 'net_drop',
    percent: rounded((previous - last) * 100, previous),
    from: netOf(exam, previous),
    to: netOf(exam, last),
  };
}

/** Everything that follows from a student's recent exams of one type, given oldest first. */
export function analyse(
  exam: ExamDef,
  recent: readonly Marks[],
  missed: MissedExam | null,
): Analysis {
  const totals = recent.map(marks => totalSteps(exam, marks));
  const { status, slope } = trendOf(exam, recent);
  const subjects = subjectAverages(exam, recent);
  const low = subjects
    .filter(subject => subject.low)
    .map(({ key, rate }) => ({ key, rate }));
  const drop = netDrop(exam, totals);

  const reasons: RiskReason[] = [];
  if (status === 'falling' && slope !== null) {
    reasons.push({
      code: 'falling',
      slope,
      nets: totals.map(steps => netOf(exam, steps)),
    });
  }
  if (drop) reasons.push(drop);
  if (missed) {
    const { examId, examName, date } = missed;
    reasons.push({ code: 'missed_exam', examId, examName, date });
  }
  if (low.length > 0) reasons.push({ code: 'low_subject', subjects: low });
  return { status, slope, subjects, reasons };
}

interface AtRisk {
  reasons: readonly unknown[];
  lastNet: number | null;
}

/** Most reasons first, then the lowest last net; a student with no result follows those with one. */
export function byUrgency(a: AtRisk, b: AtRisk): number {
  const net = ({ lastNet }: AtRisk): number =>
    lastNet ?? Number.MAX_SAFE_INTEGER;
  return b.reasons.length - a.reasons.length || net(a) - net(b);
}
