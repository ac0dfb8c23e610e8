import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

const { fs } = BlobUtil;

/** Holds what is handed to the share sheet or the printer. Android shares only from the cache. */
export const OUTBOX = 'outbox';

let made = 0;

/** A new empty folder, so that a file in it can have exactly the name the user will see. */
export async function makeOutboxFolder(): Promise<string> {
  made += 1;
  const folder = `${fs.dirs.CacheDir}/${OUTBOX}/${Date.now()}-${made}`;
  await fs.mkdir(folder);
  return folder;
}

/** Removes a file or a whole folder. Android fails on a path that is already gone, which is no failure. */
export async function removePath(path: string): Promise<void> {
  try {
    await fs.unlink(path);
  } catch (error) {
    if (await fs.exists(path)) {
      throw error;
    }
  }
}

/** Where the app and its libraries write: the cache, and on iOS the `tmp` folder beside `Documents`. */
function scratchFolders(): string[] {
  return Platform.OS === 'ios'
    ? [fs.dirs.CacheDir, fs.dirs.DocumentDir.replace(/Documents$/, 'tmp')]
    : [fs.dirs.CacheDir];
}

/** Removes the scratch folders' entries whose names match. One that fails does not spare the rest. */
export async function sweep(patterns: RegExp[]): Promise<void> {
  const listings = await Promise.all(
    scratchFolders().map(async folder =>
      (await fs.ls(folder))
        .filter(name => patterns.some(pattern => pattern.test(name)))
        .map(name => `${folder}/${name}`),
    ),
  );
  const removals = listings.flat().map(removePath);
  await Promise.allSettled(removals);
  await Promise.all(removals);
}
