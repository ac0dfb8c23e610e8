import type { ErrorBody } from '../../contract/errors';
import type { RejectionCode } from '../../contract/vocabulary';
import type { Marks } from '../marks';

/** An error, a date, a percentage, true or false, or a formula that was never calculated. */
export const UNREADABLE = Symbol('unreadable');

export type Cell = number | string | typeof UNREADABLE;

/** The cells of a row that are not empty, by column. Column A is 1. */
export type Cells = Map<number, Cell>;

export interface Range {
  top: number;
  left: number;
  bottom: number;
  right: number;
}

export interface Sheet {
  name: string;
  /** The rows that are not empty, by the sheet's own row number, from the top down. */
  rows: Map<number, Cells>;
  merges: Range[];
  /** The sheet goes on below `rows`. */
  truncated: boolean;
}

export interface RejectedRow {
  row: number;
  code: RejectionCode;
  studentNo: string | null;
  /** The header at fault; the subject for `over_question_count`. */
  column: string | null;
}

export interface SheetRows {
  rowCount: number;
  scored: { row: number; studentNo: string; marks: Marks }[];
  absent: { row: number; studentNo: string }[];
  rejected: RejectedRow[];
  /** Scored rows in which a subject with only empty cells was read as all blank. */
  emptySubjectRows: number;
}

export interface Refusal {
  ok: false;
  error: ErrorBody;
}

export type SheetOutcome = { ok: true; rows: SheetRows } | Refusal;
