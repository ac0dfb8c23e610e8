import { OUTBOX, sweep } from './cacheFolder';
import { noteClearing } from './clearings';

/** Found by name, not from memory, so that the files of an earlier run go too. */
const MADE_BY_THE_APP = [
  new RegExp(`^${OUTBOX}$`),
  // The PDF renderer's output before it is moved.
  /\.pdf$/,
  // The picker's copy, in a folder named by a UUID.
  /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i,
  // The copy that iOS makes for the picker.
  /-Inbox$/,
  // The body of an upload on Android.
  /^rnfb-form-tmp/,
];

/** Removes every PDF, picked workbook and download, and cancels those still being made. */
export function clearFiles(): Promise<void> {
  noteClearing();
  return sweep(MADE_BY_THE_APP);
}
