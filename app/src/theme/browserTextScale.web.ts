const DEFAULT_FONT_SIZE = 16;

/** The browser's font size setting, which sizes given in points would otherwise ignore. */
export const BROWSER_TEXT_SCALE: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) /
  DEFAULT_FONT_SIZE;
