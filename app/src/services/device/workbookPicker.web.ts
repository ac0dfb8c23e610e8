import { WORKBOOK_LIMITS } from '@exam-results/core/constants';
import { watchForClearing } from './clearings';
import { safeFileName } from './fileNames';
import { hold, release } from './heldFiles.web';
import { XLSX_TYPE } from './transferSettings';
import type { PickedFile } from './types';

function choose(): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = `.xlsx,${XLSX_TYPE}`;
    input.hidden = true;
    const finish = (): void => {
      resolve(input.files?.[0] ?? null);
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });
}

export async function pickWorkbook(): Promise<PickedFile | null> {
  const wasCleared = watchForClearing('picked');
  const chosen = await choose();
  if (!chosen) {
    return null;
  }
  // A browser refuses to send a file that was saved again after it was picked, so it is copied now.
  // One byte over the limit is enough for the server to refuse a file that is too large.
  const bytes = await chosen.slice(0, WORKBOOK_LIMITS.bytes + 1).arrayBuffer();
  if (wasCleared()) {
    return null;
  }
  return {
    name: safeFileName(chosen.name),
    size: chosen.size,
    source: hold(new Blob([bytes], { type: XLSX_TYPE }), 'picked'),
  };
}

export function discardWorkbook({ source }: PickedFile): Promise<void> {
  release(source);
  return Promise.resolve();
}
