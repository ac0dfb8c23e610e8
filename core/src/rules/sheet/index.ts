export { textCell } from './cell';
export { refusal, type PlainCause } from './refusals';
export * from './types';
export { MOST_SHEET_ROWS, readSheets } from './workbook';
