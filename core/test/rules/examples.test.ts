import { describe, expect, test } from 'vitest';
import {
  analyse,
  byUrgency,
  changeBetween,
  EXAMS,
  ranked,
  reachesSection,
  rounded,
  scoreOf,
  subjectAverages,
} from '../../src/rules';
import { marksOf } from './marksOf';

const { TYT, AYT, LGS } = EXAMS;
const score = (exam, answers) => scoreOf(exam, marksOf(exam, answers));
const averages = (exam, ...exams) =>
  subjectAverages(
    exam,
    exams.map(answers => marksOf(exam, answers)),
  );
const weakest = (...given) =>
  averages(...given)
    .filter(s => s.weakest)
    .map(s => s.key);

/** A TYT result with this total net. */
function totalling(net) {
  const correct = Math.max(0, Math.ceil(net));
  const inTurkce = Math.min(40, correct);
  return marksOf(TYT, [
    [inTurkce, 0],
    [0, 0],
    [correct - inTurkce, 0],
    [0, (correct - net) * 4],
  ]);
}
const afterNets = (...nets) => analyse(TYT, nets.map(totalling), null);
const dropAfter = (...nets) =>
  afterNets(...nets).reasons.find(reason => reason.code === 'net_drop');

describe('net and rate', () => {
  test('30 correct and 8 wrong of 40 is net 28 and 70%', () => {
    const result = score(TYT, [[30, 8]]);
    expect(result.subjects[0]).toMatchObject({ net: 28, rate: 70, blank: 2 });
    expect(result).toMatchObject({ totalNet: 28, maxNet: 120, lostToWrong: 2 });
  });

  test('the total is the exact sum, not the sum of the rounded subjects', () => {
    const result = score(LGS, [
      [15, 1],
      [15, 1],
      [15, 1],
      [8, 0],
      [8, 0],
      [8, 0],
    ]);
    expect(result.subjects.map(subject => subject.net)).toEqual([
      14.67, 14.67, 14.67, 8, 8, 8,
    ]);
    expect(result).toMatchObject({ totalNet: 68, rounding: -0.01 });
  });

  test('a negative net stays negative, and only its rate is floored', () => {
    const result = score(TYT, [
      [0, 0],
      [0, 0],
      [0, 0],
      [0, 6],
    ]);
    expect(result.subjects[3]).toMatchObject({ net: -1.5, rate: 0 });
    expect(result.totalNet).toBe(-1.5);
  });

  test.each([
    [1, 8, 0.13],
    [-1, 8, -0.13],
    [1005, 1000, 1.01],
    [-1, 1000, 0],
    [-2, 3, -0.67],
  ])('%i ÷ %i rounds to %d', (top, bottom, shown) =>
    expect(rounded(top, bottom)).toBe(shown),
  );

  test('the changes by subject, with the rounding, add up to the change of the total', () => {
    const before = marksOf(LGS, [
      [15, 1],
      [15, 1],
      [15, 1],
      [5, 0],
    ]);
    const after = marksOf(LGS, [
      [15, 0],
      [15, 0],
      [15, 0],
      [5, 0],
    ]);
    expect(changeBetween(LGS, before, after)).toEqual({
      net: 1,
      subjects: ['turkce', 'matematik', 'fen'].map(key => ({ key, net: 0.33 })),
      rounding: 0.01,
    });
  });
});

describe('status', () => {
  test.each([
    [[], 'insufficient', null],
    [[60], 'insufficient', null],
    [[60, 66, 72], 'rising', 6],
    [[60, 61, 64], 'stable', 2],
    [[60, 61, 64.25], 'rising', 2.13],
    [[64, 70, 60], 'stable', -2],
    [[64.25, 70, 60], 'falling', -2.13],
    [[60, 62], 'stable', 2],
    [[60, 57.75], 'falling', -2.25],
  ])('%j is %s', (nets, status, slope) => {
    expect(afterNets(...nets)).toMatchObject({ status, slope });
  });

  test('50, 70, 58 is rising and also a drop', () => {
    expect(afterNets(50, 70, 58).status).toBe('rising');
    expect(dropAfter(50, 70, 58)).toEqual({
      code: 'net_drop',
      percent: 17.14,
      from: 70,
      to: 58,
    });
  });

  test.each([
    [60, 54, 10],
    [60, 54.25, undefined],
    [-2, -1, undefined],
    [-1, -2, undefined],
    [0, -3, undefined],
    [2, -1, 150],
  ])('%d to %d is a drop of %s percent', (from, to, percent) =>
    expect(dropAfter(from, to)?.percent).toBe(percent),
  );
});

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
    score(AYT, answers)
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
    expect(score(AYT, science)).toMatchObject({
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
