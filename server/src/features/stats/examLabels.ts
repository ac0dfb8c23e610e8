import type { DialectAdapter } from 'kysely';
import type { Queries } from '../../db/database';

export interface ExamLabel {
  examKey: number;
  examId: string;
  examName: string;
  date: string;
}

const byDatabase = new WeakMap<DialectAdapter, Map<number, ExamLabel>>();

/**
 * The exam of each of these live uploads, read once for all students. What is kept cannot go stale:
 * an exam's name changes only when it is revived, and its earlier uploads are then never live again.
 */
export async function examLabels(
  db: Queries,
  uploadKeys: number[],
): Promise<(uploadKey: number) => ExamLabel> {
  const { adapter } = db.getExecutor();
  const known = byDatabase.get(adapter) ?? new Map<number, ExamLabel>();
  byDatabase.set(adapter, known);

  const unknown = uploadKeys.filter(key => !known.has(key));
  if (unknown.length > 0) {
    const rows = await db
      .selectFrom('uploads')
      .innerJoin('exams', 'exams.key', 'uploads.exam_key')
      .select([
        'uploads.key',
        'exams.key as examKey',
        'exams.id as examId',
        'exams.name as examName',
        'exams.date',
      ])
      .where('uploads.key', 'in', unknown)
      .execute();
    for (const { key, ...label } of rows) known.set(key, label);
  }
  return uploadKey => {
    const label = known.get(uploadKey);
    if (!label) throw new Error('A live upload has no exam.');
    return label;
  };
}
