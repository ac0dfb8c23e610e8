import type { ExamDef } from './exams';

/**
 * One student's answers in one exam: a character per count (correct, wrong, blank), subject by
 * subject. A count n is the character with code 48 + n, so "N82" is 30 correct, 8 wrong, 2 blank.
 * The same text is stored, and is scored without being parsed.
 */
export type Marks = string;

export interface Counts {
  correct: number;
  wrong: number;
  blank: number;
}

const ZERO = 48;
const MARKS_PER_SUBJECT = 3;

export function packMarks(subjects: readonly Counts[]): Marks {
  return subjects
    .map(({ correct, wrong, blank }) =>
      String.fromCharCode(ZERO + correct, ZERO + wrong, ZERO + blank),
    )
    .join('');
}

export function countsAt(marks: Marks, subjectIndex: number): Counts {
  const at = subjectIndex * MARKS_PER_SUBJECT;
  return {
    correct: marks.charCodeAt(at) - ZERO,
    wrong: marks.charCodeAt(at + 1) - ZERO,
    blank: marks.charCodeAt(at + 2) - ZERO,
  };
}

/** The marks of several exams of one type, written one after another. */
export function splitMarks(exam: ExamDef, joined: string): Marks[] {
  const size = exam.subjects.length * MARKS_PER_SUBJECT;
  const marks: Marks[] = [];
  for (let at = 0; at < joined.length; at += size)
    marks.push(joined.slice(at, at + size));
  return marks;
}
