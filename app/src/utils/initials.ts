/** The first letters of the first and last names, in Turkish capitals: "ilke ışık" is İI. */
export function initialsOf(fullName: string): string {
  const letters = fullName
    .split(/\s+/)
    .flatMap(word => Array.from(word).slice(0, 1));
  return [...letters.slice(0, 1), ...letters.slice(1).slice(-1)]
    .join('')
    .replace(/i/g, 'İ')
    .toUpperCase();
}
