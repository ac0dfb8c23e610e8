/** A phone scales text itself. */
export const BROWSER_TEXT_SCALE: number = 1;
