import fc from 'fast-check';
import { PAPERS, type Answers, type Type } from './oracle';

export const anyType = fc.constantFrom<Type>('TYT', 'AYT', 'LGS');

/** Leans towards untouched AYT blocks, full marks and ties, which uniform counts seldom give. */
export function anyAnswers(type: Type): fc.Arbitrary<Answers> {
  const subjects = Object.values(PAPERS[type].questions).map(count =>
    fc.oneof(
      {
        weight: 4,
        arbitrary: fc
          .tuple(fc.nat(count), fc.nat(count))
          .map(([correct, wrong]) => [correct, wrong % (count - correct + 1)]),
      },
      {
        weight: 1,
        arbitrary: fc.constantFrom(
          [0, 0],
          [count, 0],
          [0, count],
          [Math.round(count * 0.3), 0],
        ),
      },
    ),
  );
  const untouched =
    type === 'AYT'
      ? fc.constantFrom([], [1, 2, 3], [4, 5, 6], [1, 2, 3, 4, 5, 6])
      : fc.constant([]);
  return fc
    .tuple(fc.tuple(...subjects), untouched)
    .map(([answers, skipped]) =>
      answers.map((pair, at) => (skipped.includes(at) ? [0, 0] : pair)),
    );
}
