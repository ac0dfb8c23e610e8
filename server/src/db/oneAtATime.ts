/** A queue: each job starts when the one before it has ended, well or badly. */
export function oneAtATime(): <T>(job: () => Promise<T>) => Promise<T> {
  let lastInLine: Promise<unknown> = Promise.resolve();
  return job => {
    const done = lastInLine.then(job);
    lastInLine = done.catch(() => undefined);
    return done;
  };
}
