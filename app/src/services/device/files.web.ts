import { noteClearing } from './clearings';
import { removePrintFrame } from './documents.web';
import { releaseAll } from './heldFiles.web';

/** What the browser has saved to the user's own folders is out of a page's reach. */
export function clearFiles(): Promise<void> {
  noteClearing();
  releaseAll();
  removePrintFrame();
  return Promise.resolve();
}
