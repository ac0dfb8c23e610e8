import type { FileKind } from './types';

/** A page writes no files of its own: what it holds is in memory, under object URLs. */
const files = new Map<string, { blob: Blob; kind: FileKind }>();

export function hold(blob: Blob, kind: FileKind): string {
  const url = URL.createObjectURL(blob);
  files.set(url, { blob, kind });
  return url;
}

export function held(url: string): Blob {
  const file = files.get(url);
  if (!file) {
    throw new Error('The file was discarded.');
  }
  return file.blob;
}

export function release(url: string): void {
  URL.revokeObjectURL(url);
  files.delete(url);
}

export function releaseAll(kind: FileKind): void {
  for (const [url, file] of files) if (file.kind === kind) release(url);
}
