const DAY_FIRST = /^(\d{1,2})[\s.,/-]+(\d{1,2})[\s.,/-]+(\d{4}|\d{2})$/;
const DIGITS_ONLY = /^(\d{2})(\d{2})(\d{4})$/;
const YEAR_FIRST = /^(\d{4})-(\d{2})-(\d{2})$/;

/** The calendar day 2026-10-17 as 17.10.2026. */
export function typedDay(day: string): string {
  return day.split('-').reverse().join('.');
}

/**
 * The calendar day in 17.10.2026, 17/10/26, 17102026 or 2026-10-17; null if there is no such day.
 * The comma is there for number pads that have no full stop. No time zone takes part.
 */
export function readTypedDay(typed: string): string | null {
  const text = typed.trim().replace(YEAR_FIRST, '$3.$2.$1');
  const match = DAY_FIRST.exec(text) ?? DIGITS_ONLY.exec(text);
  if (match === null) return null;
  const [, date = '', month = '', year = ''] = match;
  const fullYear = year.padStart(4, '20');
  const day = `${fullYear}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`;
  // A day that does not exist rolls over into another.
  const instant = new Date(
    Date.UTC(Number(fullYear), Number(month) - 1, Number(date)),
  );
  return instant.toISOString().startsWith(day) ? day : null;
}
