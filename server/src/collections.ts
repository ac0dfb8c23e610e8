export function groupBy<T, Key>(
  items: readonly T[],
  keyOf: (item: T) => Key,
): Map<Key, [T, ...T[]]> {
  const groups = new Map<Key, [T, ...T[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Turkish alphabetical order, with 9-A before 10-A. */
export const alphabetically: (a: string, b: string) => number =
  new Intl.Collator('tr', { numeric: true }).compare;
