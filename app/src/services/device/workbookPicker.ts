import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { removePath } from './cacheFolder';
import { watchForClearing } from './clearings';
import { safeFileName } from './fileNames';
import type { PickedFile } from './types';

const COPY_NAME = 'workbook.xlsx';

async function choose(): Promise<DocumentPickerResponse | null> {
  try {
    const [chosen] = await pick({ type: [types.xlsx], mode: 'import' });
    return chosen;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

/** Null when the user cancels, or when the session ended while the picker was open. */
export async function pickWorkbook(): Promise<PickedFile | null> {
  const wasCleared = watchForClearing('picked');
  const chosen = await choose();
  if (!chosen) {
    return null;
  }
  // Also after a clearing: on iOS this moves the system's own copy to where it is removed below.
  const [copy] = await keepLocalCopy({
    files: [{ uri: chosen.uri, fileName: COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    if (wasCleared()) {
      return null;
    }
    throw new Error(`The workbook could not be read: ${copy.copyError}`);
  }
  const file: PickedFile = {
    name: safeFileName(chosen.name ?? COPY_NAME),
    size: chosen.size,
    source: decodeURIComponent(copy.localUri.replace(/^file:\/\//, '')),
  };
  if (wasCleared()) {
    await discardWorkbook(file);
    return null;
  }
  return file;
}

/** Removes the app's copy with the folder that the picker made for it. The user's file stays. */
export function discardWorkbook({ source }: PickedFile): Promise<void> {
  return removePath(source.slice(0, source.lastIndexOf('/')));
}
