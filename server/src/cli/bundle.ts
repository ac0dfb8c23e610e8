import { fileURLToPath } from 'node:url';

/** The other parts of the build, which lie beside the bundled command. */
export const SQLITE_WORKER = new URL('./sqlite-worker.mjs', import.meta.url);
export const WORKBOOK_WORKER = new URL(
  './workbook-worker.mjs',
  import.meta.url,
);
export const WEB_FOLDER = fileURLToPath(new URL('./web', import.meta.url));
