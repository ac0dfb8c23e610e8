import type { Upload } from '@exam-results/core/contract';
import { groupBy } from '../../collections';
import type { Queries } from '../../db/database';
import type { UploadState } from '../../db/tables';
import type { Actor } from '../auth/caller';
import { fallbacks } from './undo';

/** Newest first: a teacher's own uploads, or all of them for an administrator. */
export async function listUploads(
  db: Queries,
  actor: Actor,
): Promise<Upload[]> {
  let visible = db
    .selectFrom('uploads')
    .innerJoin('exams', 'exams.key', 'uploads.exam_key');
  if (actor.role !== 'admin')
    visible = visible.where('uploads.uploader_key', '=', actor.key);
  const uploads = await visible
    .leftJoin('users', 'users.key', 'uploads.uploader_key')
    .select([
      'uploads.key',
      'uploads.state',
      'exams.key as examKey',
      'exams.removed_at as removedAt',
      'uploads.id',
      'exams.id as examId',
      'exams.name as examName',
      'exams.type as examType',
      'exams.date as examDate',
      'uploads.version',
      'users.id as uploaderId',
      'users.full_name as uploaderName',
      'uploads.file_name as fileName',
      'uploads.row_count as rowCount',
      'uploads.matched_count as matchedCount',
      'uploads.created_at as createdAt',
    ])
    .orderBy('uploads.created_at', 'desc')
    .orderBy('uploads.key', 'desc')
    .execute();
  const unmatched = await db
    .selectFrom('unmatched_rows')
    .select(['upload_key', 'student_no'])
    .where('upload_key', 'in', visible.select('uploads.key'))
    .orderBy('upload_key')
    .orderBy('sheet_row')
    .execute();
  const unmatchedIn = groupBy(unmatched, row => row.upload_key);
  const fallbackOf = await fallbacks(db);

  function undoEffect(state: UploadState, examKey: number): Upload['undo'] {
    if (state === 'undone' || actor.role !== 'admin') return null;
    if (state !== 'live') return { effect: 'mark' };
    const earlier = fallbackOf.get(examKey);
    return earlier
      ? {
          effect: 'restore',
          version: earlier.version,
          fileName: earlier.file_name,
        }
      : { effect: 'remove' };
  }

  return uploads.map(({ key, state, examKey, removedAt, ...upload }) => ({
    ...upload,
    examStatus: removedAt ? 'removed' : 'active',
    unmatched: unmatchedIn.get(key)?.map(row => row.student_no) ?? [],
    status: state === 'replaced' || state === 'undone' ? state : 'applied',
    undo: undoEffect(state, examKey),
  }));
}
