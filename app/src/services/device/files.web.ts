import { noteClearing } from './clearings';
import { removePrintFrame } from './documents.web';
import { releaseAll } from './heldFiles.web';
import type { FileKind } from './types';

/** What the browser has saved to the user's own folders is out of a page's reach. */
export function clearFiles(kind: FileKind): Promise<void> {
  noteClearing(kind);
  releaseAll(kind);
  if (kind === 'made') removePrintFrame();
  return Promise.resolve();
}
