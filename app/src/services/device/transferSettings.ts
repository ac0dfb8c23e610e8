/** Long enough for the largest workbook on a slow mobile link. */
export const TRANSFER_TIMEOUT_MS = 120_000;

export const XLSX_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
