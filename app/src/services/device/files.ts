import { OUTBOX, sweep } from './cacheFolder';
import { noteClearing } from './clearings';
import type { FileKind } from './types';

/** Found by name, not from memory, so that the files of an earlier run go too. */
const NAMES: Record<FileKind, RegExp[]> = {
  made: [
    new RegExp(`^${OUTBOX}$`),
    // The PDF renderer's output before it is moved.
    /\.pdf$/,
  ],
  picked: [
    // The picker's copy, in a folder named by a UUID.
    /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i,
    // The copy that iOS makes for the picker.
    /-Inbox$/,
    // The body of an upload on Android.
    /^rnfb-form-tmp/,
  ],
};

/** Removes every file of a kind, and cancels those still on their way. */
export function clearFiles(kind: FileKind): Promise<void> {
  noteClearing(kind);
  return sweep(NAMES[kind]);
}
