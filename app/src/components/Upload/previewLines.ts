import type { Preview } from '@exam-results/core/contract';
import type { TFunction } from 'i18next';

export interface PreviewLine {
  group: 'rejected' | 'unmatched' | 'absent' | 'matched';
  /** How many lines the group has. */
  groupSize: number;
  /** As the spreadsheet numbers it. */
  row: number;
  studentNo: string | null;
  /** Why the row was rejected, or whose it is. */
  note?: string;
}

type Row = Pick<PreviewLine, 'row' | 'studentNo' | 'note'>;

function linesOf(
  group: PreviewLine['group'],
  rows: readonly Row[],
): PreviewLine[] {
  return rows.map(({ row, studentNo, note }) => ({
    group,
    groupSize: rows.length,
    row,
    studentNo,
    note,
  }));
}

/** A preview's rows as one list, the skipped ones first so that a long match cannot bury them. */
export function previewLines(t: TFunction, preview: Preview): PreviewLine[] {
  const unnamed = t('upload.preview.otherSection');
  return [
    ...linesOf(
      'rejected',
      preview.rejected.map(line => ({
        ...line,
        note: t(`upload.preview.causes.${line.code}`, { column: line.column }),
      })),
    ),
    ...linesOf('unmatched', preview.unmatchedRows),
    ...linesOf('absent', preview.absent),
    ...linesOf(
      'matched',
      preview.matched.map(line => ({
        ...line,
        note: line.fullName ?? unnamed,
      })),
    ),
  ];
}
