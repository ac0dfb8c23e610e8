import type { FileKind } from './types';

const clearings: Record<FileKind, number> = { made: 0, picked: 0 };

export function noteClearing(kind: FileKind): void {
  clearings[kind] += 1;
}

/** For work that ends in a file: the returned function says whether its kind was cleared since. */
export function watchForClearing(kind: FileKind): () => boolean {
  const atStart = clearings[kind];
  return () => clearings[kind] !== atStart;
}
