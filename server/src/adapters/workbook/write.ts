import writeXlsxFile from 'write-excel-file/node';

export type WrittenRows = (string | number | null)[][];

/** In characters. */
const NARROWEST = 10;
const WIDEST = 40;
const PADDING = 3;

function widthOf(rows: WrittenRows, column: number): number {
  const longest = rows.reduce(
    (most, row) => Math.max(most, String(row[column] ?? '').length),
    0,
  );
  return Math.min(Math.max(longest + PADDING, NARROWEST), WIDEST);
}

/** One sheet, whose first row is a bold header that stays in view. */
export function writeWorkbook(rows: WrittenRows): Promise<Buffer> {
  const [header = [], ...body] = rows;
  const bold = header.map(value =>
    value === null ? null : { value, fontWeight: 'bold' as const },
  );
  return writeXlsxFile([bold, ...body], {
    stickyRowsCount: 1,
    columns: header.map((_, column) => ({ width: widthOf(rows, column) })),
  }).toBuffer();
}
