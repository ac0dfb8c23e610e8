import { packMarks } from '../../src/rules';

/** From `[correct, wrong]` pairs; subjects left out are all blank. */
export function marksOf(exam, answers) {
  return packMarks(
    exam.subjects.map(({ questionCount }, at) => {
      const [correct, wrong] = answers[at] ?? [0, 0];
      return { correct, wrong, blank: questionCount - correct - wrong };
    }),
  );
}
