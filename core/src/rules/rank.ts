/** Highest total first, equal totals sharing a rank (1, 1, 3); no total comes last, unranked. */
export function ranked<T extends { lastSteps: number | null }>(
  students: readonly T[],
): { student: T; rank: number | null }[] {
  const steps = ({ lastSteps }: T): number =>
    lastSteps ?? Number.MIN_SAFE_INTEGER / 2;
  const sorted = [...students].sort((a, b) => steps(b) - steps(a));
  let rank = 0;
  return sorted.map((student, index) => {
    if (student.lastSteps !== sorted[index - 1]?.lastSteps) rank = index + 1;
    return { student, rank: student.lastSteps === null ? null : rank };
  });
}

/** An upload reaches a section when at least a quarter of its active students have a result in it. */
export function reachesSection(
  withResult: number,
  activeStudents: number,
): boolean {
  return withResult > 0 && withResult * 4 >= activeStudents;
}
