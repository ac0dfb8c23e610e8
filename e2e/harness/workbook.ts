import {
  EXAMS,
  sheetHeaders,
  type ExamType,
  type SubjectKey,
} from '@exam-results/core/constants';
import writeExcelFile from 'write-excel-file/node';

/** Correct and wrong answers by subject. A subject left out is all blank. */
export type Marks = Partial<
  Record<SubjectKey, [correct: number, wrong: number]>
>;
export type Row = [studentNo: string, marks: Marks];

export const XLSX_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Any cells as an .xlsx file. */
export function sheetOf(cells: (string | number | null)[][]): Promise<Buffer> {
  return writeExcelFile(cells).toBuffer();
}

/** A report in the expected format. */
export function workbookOf(type: ExamType, rows: Row[]): Promise<Buffer> {
  return sheetOf([
    sheetHeaders(EXAMS[type]),
    ...rows.map(([studentNo, marks]) => [
      studentNo,
      ...EXAMS[type].subjects.flatMap(({ key, questionCount }) => {
        const [correct, wrong] = marks[key] ?? [0, 0];
        return [correct, wrong, questionCount - correct - wrong];
      }),
    ]),
  ]);
}

/** Marks with a whole total net and no wrong answer, dealt over the subjects in turn. */
export function marksFor(net: number, type: ExamType = 'TYT'): Marks {
  const subjects = EXAMS[type].subjects.map(subject => ({
    ...subject,
    correct: 0,
  }));
  for (let dealt = 0; dealt < net; dealt++) {
    const emptiest = subjects.reduce((a, b) =>
      b.correct / b.questionCount < a.correct / a.questionCount ? b : a,
    );
    emptiest.correct++;
  }
  return Object.fromEntries(
    subjects.map(({ key, correct }) => [key, [correct, 0]]),
  );
}
