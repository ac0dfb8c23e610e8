import { numberIn } from './cell';
import type { Layout } from './layout';
import { UNREADABLE, type Cell, type Range, type Sheet } from './types';

function isCovered(merge: Range, row: number, column: number): boolean {
  return (
    row >= merge.top &&
    row <= merge.bottom &&
    column >= merge.left &&
    column <= merge.right &&
    (row > merge.top || column > merge.left)
  );
}

/** Calls back for each of these columns that a merge covers, in the rows that hold something. */
function eachCovered(
  sheet: Sheet,
  columns: readonly number[],
  replace: (column: number, anchor: Cell | undefined) => Cell | undefined,
): void {
  const last = Math.max(...sheet.rows.keys());
  for (const merge of sheet.merges) {
    const anchor = sheet.rows.get(merge.top)?.get(merge.left);
    for (let row = merge.top; row <= Math.min(merge.bottom, last); row++) {
      const cells = sheet.rows.get(row);
      if (!cells) continue;
      for (const column of columns) {
        if (!isCovered(merge, row, column)) continue;
        const cell = replace(column, anchor);
        if (cell === undefined) cells.delete(column);
        else cells.set(column, cell);
      }
    }
  }
}

/**
 * A merged range shows its first cell, whatever the others still hold. One number across several
 * counts could belong to any of them, so it is unreadable.
 */
export function spreadMerges(sheet: Sheet, layout: Layout): void {
  const studentNo = layout.studentNo.index;
  const counts = layout.subjects.flatMap(({ columns }) =>
    columns.map(column => column.index),
  );
  eachCovered(sheet, [studentNo, ...counts], (column, anchor) =>
    column === studentNo || numberIn(anchor) === null ? anchor : UNREADABLE,
  );
}
