import { axisTicks, layOut } from '../geometry';

const FRAME = {
  width: 298,
  height: 180,
  minGap: 44,
  labelRoom: 26,
  dateLabelWidth: 48,
};

const onDay = (day, net) => ({
  date: new Date(Date.UTC(2026, 0, 1 + day)).toISOString().slice(0, 10),
  net,
});
const weekly = nets => nets.map((net, week) => onDay(7 * week, net));
const pairs = list => list.slice(1).map((item, index) => [list[index], item]);
const gapsOf = ({ points }) => pairs(points).map(([a, b]) => b.x - a.x);

describe('the axis', () => {
  test.each([
    [
      [60, 66, 72],
      [60, 65, 70, 75],
    ],
    [[72], [68, 70, 72, 74, 76]],
    [
      [0, 0],
      [0, 2, 4, 6, 8],
    ],
    [[120], [112, 114, 116, 118, 120]],
    [
      [-3.5, 11],
      [-5, 0, 5, 10, 15],
    ],
    [
      [-30, 120],
      [-40, 0, 40, 80, 120],
    ],
  ])('for %j is %j', (nets, ticks) => {
    expect(axisTicks(nets, 120)).toEqual(ticks);
  });

  test('encloses any two nets in a few whole steps, and is negative only if one is', () => {
    const faults = [];
    for (let low = -30; low <= 120; low += 1.25)
      for (let high = low; high <= 120; high += 1.75) {
        const ticks = axisTicks([low, high], 120);
        const sound =
          ticks[0] <= low &&
          ticks.at(-1) >= high &&
          ticks.length >= 3 &&
          ticks.length <= 5 &&
          ticks.every(Number.isInteger) &&
          ticks[0] < 0 === low < 0;
        if (!sound) faults.push({ low, high, ticks });
      }
    expect(faults).toEqual([]);
  });
});

test('one exam stands in the middle, and the whole graph opens it', () => {
  const { points } = layOut(weekly([72]), 120, FRAME);
  expect(points).toMatchObject([
    { x: 149, y: 90, left: 0, right: 298, showsDate: true },
  ]);
});

test('distances follow the days between exams, and heights follow the nets', () => {
  const layout = layOut(
    [onDay(0, 60), onDay(10, 70), onDay(50, 65)],
    120,
    FRAME,
  );
  expect(gapsOf(layout)).toEqual([50, 200]);
  const tickY = value => layout.ticks.find(tick => tick.value === value).y;
  expect(layout.points.map(point => point.y)).toEqual([60, 70, 65].map(tickY));
  expect(tickY(70)).toBeLessThan(tickY(60));
});

test('two exams on one day stand a thumb apart under one date', () => {
  const layout = layOut([onDay(0, 60), onDay(0, 66)], 120, FRAME);
  expect(gapsOf(layout)).toEqual([44]);
  expect(layout.points.map(point => point.showsDate)).toEqual([false, true]);
});

test('sixty exams scroll, with a summer break cut short', () => {
  const exams = Array.from({ length: 60 }, (_, index) =>
    onDay(7 * index + (index < 30 ? 0 : 90), 40 + index),
  );
  expect(new Set(gapsOf(layOut(exams, 120, FRAME)))).toEqual(
    new Set([44, 132]),
  );
});

test('a label goes under a dip and over a peak or a level line', () => {
  const below = nets => layOut(weekly(nets), 120, FRAME).points[1].labelBelow;
  expect([
    below([70, 50, 70]),
    below([50, 70, 50]),
    below([60, 60, 60]),
  ]).toEqual([true, false, false]);
});

describe.each([228, 298, 548])('at a width of %d', width => {
  const INTERVALS = [7, 0, 1, 21, 0, 0, 120, 14, 3];

  test.each([2, 3, 5, 6, 7, 12, 60])(
    '%d uneven exams each get a target of their own, in sight and 44 wide',
    count => {
      let day = 0;
      const exams = Array.from({ length: count }, (_, index) =>
        onDay((day += INTERVALS[index % 9]), ((index * 37) % 90) - 10),
      );
      const layout = layOut(exams, 120, { ...FRAME, width });
      expect(layout.width > width).toBe((count - 1) * 44 + 48 > width);
      for (const { x, y, left, right } of layout.points) {
        expect(right - left).toBeGreaterThan(43.999);
        expect([left < x && x < right, y >= 26 && y <= 154]).toEqual([
          true,
          true,
        ]);
      }
      for (const [a, b] of pairs(layout.points))
        expect(b.left).toBeCloseTo(a.right);
      for (const [a, b] of pairs(
        layout.points.filter(point => point.showsDate),
      ))
        expect(b.x - a.x).toBeGreaterThanOrEqual(48);
    },
  );
});
