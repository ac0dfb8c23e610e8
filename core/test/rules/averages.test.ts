import { describe, expect, test } from 'vitest';
import {
  analyse,
  EXAMS,
  rounded,
  scoreOf,
  subjectAverages,
} from '../../src/rules';
import { marksOf } from './marksOf';

const { TYT, AYT } = EXAMS;
const averages = (exam, ...exams) =>
  subjectAverages(
    exam,
    exams.map(answers => marksOf(exam, answers)),
  );
const weakest = (...given) =>
  averages(...given)
    .filter(s => s.weakest)
    .map(s => s.key);

describe('subject averages', () => {
  const turkce = (...exams) =>
    averages(TYT, ...exams.map(pair => [pair])).find(s => s.key === 'turkce');

  test('nets of 20.5, 10.25 and 5.25 out of 40 are exactly 30%, which is not low', () => {
    expect(turkce([21, 2], [11, 3], [6, 3])).toMatchObject({
      rate: 30,
      low: false,
      examCount: 3,
      netsToGain: 28,
    });
  });

  test('each rate is floored before averaging', () => {
    expect(turkce([0, 40], [20, 0]).rate).toBe(25);
  });

  test('no low average can round to 30', () => {
    for (const { subjects, penaltyDivisor } of Object.values(EXAMS)) {
      for (const possible of subjects.flatMap(s =>
        [1, 2, 3].map(n => n * s.questionCount * penaltyDivisor),
      )) {
        const highestLow = Math.ceil((possible * 3) / 10) - 1;
        expect(rounded(highestLow * 100, possible)).toBeLessThan(30);
      }
    }
  });

  test.each([
    [
      'the two lowest',
      [
        [36, 0],
        [10, 0],
        [24, 0],
        [16, 0],
      ],
      ['sosyal', 'matematik'],
    ],
    [
      'ties with the second',
      [
        [24, 0],
        [10, 0],
        [24, 0],
        [16, 0],
      ],
      ['sosyal', 'turkce', 'matematik'],
    ],
    [
      'every low one',
      [
        [8, 0],
        [1, 0],
        [4, 0],
        [16, 0],
      ],
      ['sosyal', 'matematik', 'turkce'],
    ],
    [
      'never one at 100%',
      [
        [40, 0],
        [20, 0],
        [40, 0],
        [19, 0],
      ],
      ['fen'],
    ],
    [
      'none with full marks',
      [
        [40, 0],
        [20, 0],
        [40, 0],
        [20, 0],
      ],
      [],
    ],
  ])('the weakest are %s', (_, answers, keys) =>
    expect(weakest(TYT, answers)).toEqual(keys),
  );
});

describe('AYT blocks', () => {
  const science = [
    [20, 0],
    [7, 0],
    [0, 0],
    [13, 0],
  ];
  const taken = answers =>
    scoreOf(AYT, marksOf(AYT, answers))
      .subjects.filter(s => s.taken)
      .map(s => s.key);

  test('an untouched block is not taken when the other has an answer', () => {
    expect(taken(science)).toEqual(['matematik', 'fizik', 'kimya', 'biyoloji']);
    expect(
      taken([
        [0, 0],
        [0, 0],
        [0, 0],
        [0, 0],
        [0, 1],
      ]),
    ).toEqual(['matematik', 'edebiyat', 'tarih1', 'cografya1']);
    expect(scoreOf(AYT, marksOf(AYT, science))).toMatchObject({
      totalNet: 40,
      correct: 40,
      blank: 40,
    });
  });

  test('with neither block touched, both count', () => {
    expect(taken([[20, 0]])).toHaveLength(7);
  });

  test('a block that was never taken has no average, and is neither weak nor a risk', () => {
    const { subjects, reasons } = analyse(AYT, [marksOf(AYT, science)], null);
    expect(subjects.map(s => s.key)).toEqual([
      'kimya',
      'matematik',
      'fizik',
      'biyoloji',
    ]);
    expect(reasons).toEqual([
      { code: 'low_subject', subjects: [{ key: 'kimya', rate: 0 }] },
    ]);
  });

  test('a block is averaged over the exams in which it was taken', () => {
    const both = [...science, [12, 0]];
    expect(
      averages(AYT, science, both, science).find(s => s.key === 'edebiyat'),
    ).toMatchObject({ rate: 50, examCount: 1 });
  });
});
