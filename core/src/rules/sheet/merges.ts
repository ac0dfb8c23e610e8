import { numberIn } from './cell';
import type { Layout } from './layout';
import { UNREADABLE, type Cell, type Range, type Sheet } from './types';

/** A merged range shows its first cell, whatever the others still hold. */
function shownBy(merge: Range, sheet: Sheet): Cell | undefined {
  return sheet.rows.get(merge.top)?.get(merge.left);
}

/** Under a row of subject names, "Öğrenci No" is often merged down from that row. */
export function mergeIntoHeader(sheet: Sheet, headerRow: number): void {
  for (const merge of sheet.merges) {
    const cell = shownBy(merge, sheet);
    if (
      merge.top < headerRow &&
      merge.bottom >= headerRow &&
      cell !== undefined
    )
      sheet.rows.get(headerRow)?.set(merge.left, cell);
  }
}

/**
 * Fills the merged cells of the table's columns, in the rows that hold something. One number across
 * several counts could belong to any of them, so it is unreadable.
 */
export function spreadMerges(sheet: Sheet, layout: Layout): void {
  const { studentNo, subjects } = layout;
  const columns = [studentNo, ...subjects.flatMap(entry => entry.columns)];
  const lastRow = Math.max(...sheet.rows.keys());
  for (const merge of sheet.merges) {
    const { top, left, bottom, right } = merge;
    const cell = shownBy(merge, sheet);
    const count = numberIn(cell) === null ? cell : UNREADABLE;
    const within = columns.filter(
      ({ index }) => index >= left && index <= right,
    );
    if (within.length === 0) continue;
    for (let row = top; row <= Math.min(bottom, lastRow); row++) {
      const cells = sheet.rows.get(row);
      if (!cells) continue;
      for (const { index } of within) {
        if (row === top && index === left) continue;
        const value = index === studentNo.index ? cell : count;
        if (value === undefined) cells.delete(index);
        else cells.set(index, value);
      }
    }
  }
}
