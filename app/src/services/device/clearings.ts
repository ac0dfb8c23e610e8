let clearings = 0;

export function noteClearing(): void {
  clearings += 1;
}

/** For work that makes a file: the returned function says whether `clearFiles` has run since. */
export function watchForClearing(): () => boolean {
  const atStart = clearings;
  return () => clearings !== atStart;
}
