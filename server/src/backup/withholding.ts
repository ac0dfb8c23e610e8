import { groupBy } from '../collections';
import type { Queries } from '../db/database';
import {
  insertExam,
  sameExam,
  type ExamRow,
} from '../features/uploads/queries';

/** The students who deleted their results, and the exams that must never reach one of them again. */
export interface Withholding {
  students: { id: string; withheld_through: number }[];
  /** In the order in which they were first uploaded. */
  exams: ExamRow[];
}

export async function withholdingOf(db: Queries): Promise<Withholding> {
  const students = await db
    .selectFrom('users')
    .select(['id', 'withheld_through'])
    .where('withheld_through', '>', 0)
    .orderBy('withheld_through', 'desc')
    .execute();
  const exams = await db
    .selectFrom('exams')
    .selectAll()
    .where('key', '<=', students[0]?.withheld_through ?? 0)
    .orderBy('key')
    .execute();
  return { students, exams };
}

/**
 * Teachers upload again the exams that a restore lost. The restored database has to know those
 * exams, or they would count as new and bring back results that were deleted.
 */
export async function keepWithheld(
  db: Queries,
  live: Withholding,
): Promise<void> {
  const byLastExam = groupBy(live.students, one => one.withheld_through);
  let through = 0;
  for (const exam of live.exams) {
    const identity = {
      exam_type: exam.type,
      exam_date: exam.date,
      exam_name: exam.name,
    };
    // An exam with no upload is in no list, and its first upload makes version 1.
    const restored =
      (await sameExam(db, identity)) ?? (await insertExam(db, identity, 0));
    through = Math.max(through, restored.key);
    for (const { id } of byLastExam.get(exam.key) ?? []) {
      await db
        .updateTable('users')
        .set({ withheld_through: through })
        .where('id', '=', id)
        .where('withheld_through', '<', through)
        .execute();
    }
  }
}
