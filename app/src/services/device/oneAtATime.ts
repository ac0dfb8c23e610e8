type Queue = <T>(job: () => Promise<T>) => Promise<T>;

/** Runs jobs in the order they were given. A failed job does not stop the next. */
export function oneAtATime(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return job => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}
