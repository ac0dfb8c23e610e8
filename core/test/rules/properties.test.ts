import fc from 'fast-check';
import { expect, test } from 'vitest';
import { analyse, changeBetween, EXAMS, scoreOf } from '../../src/rules';
import { anyAnswers, anyType } from '../arbitraries';
import { assess, mark } from '../oracle';
import { marksOf } from './marksOf';

const histories = (minLength, maxLength) =>
  anyType.chain(type =>
    fc.tuple(
      fc.constant(type),
      fc.array(anyAnswers(type), { minLength, maxLength }),
    ),
  );
const holdsFor = (arbitrary, check) =>
  fc.assert(fc.property(arbitrary, check), { seed: 1017, numRuns: 1500 });
const inHundredths = figures =>
  figures.reduce((sum, figure) => sum + Math.round(figure * 100), 0);

test('a result equals the one worked out in fractions', () => {
  holdsFor(histories(1, 1), ([type, [answers]]) => {
    const expected = mark(type, answers);
    const score = scoreOf(EXAMS[type], marksOf(EXAMS[type], answers));
    expect(score.totalNet).toBe(expected.total.shown);
    expect(score.subjects).toMatchObject(
      expected.subjects.map(s => ({
        ...s,
        net: s.net.shown,
        rate: s.rate.shown,
      })),
    );
    expect(
      inHundredths([...score.subjects.map(s => s.net), score.rounding]),
    ).toBe(inHundredths([score.totalNet]));
  });
});

test('status, averages, weakest subjects and risks equal those worked out in fractions', () => {
  holdsFor(histories(0, 3), ([type, history]) => {
    const { status, slope, subjects, reasons } = analyse(
      EXAMS[type],
      history.map(a => marksOf(EXAMS[type], a)),
      null,
    );
    const expected = assess(type, history);
    expect({ status, slope }).toEqual({
      status: expected.status,
      slope: expected.slope,
    });
    expect(Object.fromEntries(subjects.map(s => [s.key, s.rate]))).toEqual(
      expected.subjectRates,
    );
    expect(subjects.filter(s => s.weakest).map(s => s.key)).toEqual(
      expected.weakest,
    );
    expect(reasons.map(reason => reason.code)).toEqual(expected.riskReasons);
  });
});

test('the parts of a change add up to it', () => {
  holdsFor(histories(2, 2), ([type, history]) => {
    const change = changeBetween(
      EXAMS[type],
      ...history.map(answers => marksOf(EXAMS[type], answers)),
    );
    expect(change.net).toBe(assess(type, history).change);
    expect(
      inHundredths([...change.subjects.map(s => s.net), change.rounding]),
    ).toBe(inHundredths([change.net]));
    expect(Math.abs(change.rounding)).toBeLessThanOrEqual(
      type === 'LGS' ? 0.02 : 0,
    );
  });
});
