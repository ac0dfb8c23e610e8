/** A page writes no files of its own: what it holds is in memory, under object URLs. */
const blobs = new Map<string, Blob>();

export function hold(blob: Blob): string {
  const url = URL.createObjectURL(blob);
  blobs.set(url, blob);
  return url;
}

export function held(url: string): Blob {
  const blob = blobs.get(url);
  if (!blob) {
    throw new Error('The file was discarded.');
  }
  return blob;
}

export function release(url: string): void {
  URL.revokeObjectURL(url);
  blobs.delete(url);
}

export function releaseAll(): void {
  [...blobs.keys()].forEach(release);
}
