import { makeOutboxFolder, removePath } from './cacheFolder';

interface Handover {
  fileName: string;
  wasCleared: () => boolean;
  write: (path: string) => Promise<unknown>;
  open: (path: string) => Promise<unknown>;
}

/**
 * Writes a file and opens it, unless the files were cleared meanwhile. An opened file stays until
 * `clearFiles`: on Android the receiving app reads it after the share sheet has closed.
 */
export async function handOver({
  fileName,
  wasCleared,
  write,
  open,
}: Handover): Promise<void> {
  let folder: string | null = null;
  let opened = false;
  try {
    folder = await makeOutboxFolder();
    const path = `${folder}/${fileName}`;
    await write(path);
    if (!wasCleared()) {
      await open(path);
      opened = true;
    }
  } catch (error) {
    // Clearing takes the folder from under the writer; nobody waits for that file any more.
    if (!wasCleared()) {
      throw error;
    }
  } finally {
    if (folder !== null && !opened) {
      await removePath(folder);
    }
  }
}
