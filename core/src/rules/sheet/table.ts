import { WORKBOOK_LIMITS } from '../../contract/limits';
import type { ExamDef } from '../exams';
import { columnLetters, numberIn, shown } from './cell';
import { fieldOf, isHeader } from './headers';
import { layoutOf } from './layout';
import { mergeIntoHeader, spreadMerges } from './merges';
import { noHeader, refusal, secondHeader, unnamedColumns } from './refusals';
import { sortRows } from './rows';
import type { Cells, Sheet, SheetOutcome } from './types';

export interface Table {
  sheet: Sheet;
  headerRow: number;
  header: Cells;
}

/** A student's row above the header, where sorting leaves them, must not pass for a title. */
function looksLikeData(
  cells: Cells,
  header: Cells,
  studentNoColumn: number,
): boolean {
  const numbers = [...header.keys()].filter(
    column => numberIn(cells.get(column)) !== null,
  );
  return numbers.includes(studentNoColumn) && numbers.length * 2 > header.size;
}

/** Values beside the table can mean that a row has slipped sideways. */
function columnsWithoutHeader(rows: readonly Cells[], header: Cells): number[] {
  const unnamed = new Set<number>();
  for (const cells of rows) {
    const outside: number[] = [];
    for (const column of cells.keys())
      if (!header.has(column)) outside.push(column);
    if (outside.length < cells.size)
      outside.forEach(column => unnamed.add(column));
  }
  return [...unnamed].sort((a, b) => a - b);
}

export function readTable(
  { sheet, headerRow, header }: Table,
  exam: ExamDef,
): SheetOutcome {
  mergeIntoHeader(sheet, headerRow);
  const layout = layoutOf(header, exam);
  if (!layout.ok) return layout;
  if (sheet.truncated) return refusal('too_many_rows');
  spreadMerges(sheet, layout);

  const rows: [number, Cells][] = [];
  for (const [row, cells] of sheet.rows) {
    if (row < headerRow) {
      if (looksLikeData(cells, header, layout.studentNo.index))
        return noHeader(exam);
    } else if (isHeader(cells)) {
      const moved = [...cells]
        .filter(([at, cell]) => fieldOf(cell) !== fieldOf(header.get(at)))
        .map(([, cell]) => shown(cell));
      if (moved.length > 0) return secondHeader(row, moved);
    } else if (cells.size > 0) {
      rows.push([row, cells]);
    }
  }
  if (rows.length === 0) return refusal('no_rows');
  if (rows.length > WORKBOOK_LIMITS.rows) return refusal('too_many_rows');

  const unnamed = columnsWithoutHeader(
    rows.map(([, cells]) => cells),
    header,
  );
  if (unnamed.length > 0) {
    return unnamedColumns(
      unnamed.map(column => columnLetters(column) + headerRow),
      exam,
    );
  }
  return { ok: true, rows: sortRows(rows, layout) };
}
