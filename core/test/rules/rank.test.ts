import { describe, expect, test } from 'vitest';
import { byUrgency, ranked, reachesSection } from '../../src/rules';

describe('ranks and risk', () => {
  test('ties share a rank, and no result comes last, unranked', () => {
    const places = ranked(
      [null, 200, -4, 240, 240, null].map(lastSteps => ({ lastSteps })),
    );
    expect(
      places.map(({ student, rank }) => [student.lastSteps, rank]),
    ).toEqual([
      [240, 1],
      [240, 1],
      [200, 3],
      [-4, 4],
      [null, null],
      [null, null],
    ]);
  });

  test.each([
    [1, 25, false],
    [6, 25, false],
    [7, 25, true],
    [6, 24, true],
    [0, 0, false],
  ])('%i of %i students reaching a section is %s', (count, size, reaches) =>
    expect(reachesSection(count, size)).toBe(reaches),
  );

  test('most reasons come first, then the lowest net', () => {
    const student = (count, lastNet) => ({
      reasons: Array(count).fill({}),
      lastNet,
    });
    const ordered = [
      student(3, 90),
      student(1, -2),
      student(1, 40),
      student(1, null),
    ];
    expect([...ordered].reverse().sort(byUrgency)).toEqual(ordered);
  });
});
