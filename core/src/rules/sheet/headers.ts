import { SUBJECT_KEYS, type SubjectKey } from '../exams';
import { foldLetters } from '../text';
import type { Cell, Cells } from './types';

/** Doğru (correct), Yanlış (wrong), Boş (blank). */
const PARTS = ['D', 'Y', 'B'] as const;

/** What a header stands for. */
export type Field = 'studentNo' | `${SubjectKey}_${(typeof PARTS)[number]}`;

/** Spares the folding of numbers and sentences, of which a sheet can hold a million. */
const COULD_BE_HEADER = /^\D.{0,39}$/s;

/** The one spelling of a header: plain small letters and digits, with nothing between its parts. */
function normalHeader(cell: Cell | undefined): string {
  return typeof cell === 'string' && COULD_BE_HEADER.test(cell)
    ? foldLetters(cell).replace(/[_.:\p{Pd}]/gu, '')
    : '';
}

/** A bare "No" is not among them: it is often the row's number. */
const STUDENT_NO_HEADERS = [
  'Öğrenci No',
  'Öğrenci Numarası',
  'Öğr.No',
  'Ö.No',
  'Okul No',
  'Numara',
  'Numarası',
  'student number',
  'studentNo',
];

export function countFields(key: SubjectKey): Field[] {
  return PARTS.map((part): Field => `${key}_${part}`);
}

const FIELDS = new Map<string, Field>([
  ...STUDENT_NO_HEADERS.map(name => [normalHeader(name), 'studentNo'] as const),
  ...SUBJECT_KEYS.flatMap(countFields).map(
    field => [normalHeader(field), field] as const,
  ),
]);

export function fieldOf(cell: Cell | undefined): Field | undefined {
  return typeof cell === 'string' ? FIELDS.get(normalHeader(cell)) : undefined;
}

/** How many different headers, of any exam type, a row holds. */
export function knownHeaders(cells: Cells): number {
  const known = new Set<Field>();
  for (const cell of cells.values()) {
    const field = fieldOf(cell);
    if (field) known.add(field);
  }
  return known.size;
}

/** One known word can stand in a title or a class list; two make a header. */
export function isHeader(cells: Cells): boolean {
  return knownHeaders(cells) >= 2;
}

/** Publishers put the subjects on one row, and a bare "D Y N" under each. */
export function isStackedHeader(cells: Cells): boolean {
  const names = [...cells.values()].map(normalHeader);
  return names.some((name, at) =>
    /^(d|dog|dogru)(y|yan|yanlis)(b|bos)?(n|net)?$/.test(
      name.startsWith('dy') ? name : name + (names[at + 1] ?? ''),
    ),
  );
}
