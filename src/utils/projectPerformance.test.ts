import {
  getChartPageSize,
  listAxisTicks,
  listChartWeeks,
  roundUsagePercent,
} from './projectPerformance';

test.each([
  [42.4, 42],
  [85, 85],
  [79.75, 79.75],
  [100.25, 100.25],
  [106.5, 107],
])('usage of %d% is shown as %d%', (percent, expected) => {
  expect(roundUsagePercent(percent)).toBe(expected);
});

test.each([
  [0, [0, 1, 2, 3]],
  [146, [0, 50, 100, 150]],
  [150, [0, 50, 100, 150]],
  [150.25, [0, 60, 120, 180]],
  [26_000, [0, 10_000, 20_000, 30_000]],
])('the axis for %d hours has round ticks that reach it', (maximum, expected) => {
  expect(listAxisTicks(maximum)).toEqual(expected);
});

test('a week without hours keeps its column, across a new year', () => {
  const weeks = [
    { weekStart: '2026-12-21', usedHours: 40, pendingHours: 0 },
    { weekStart: '2027-01-04', usedHours: 8, pendingHours: 0 },
  ];

  expect(listChartWeeks(weeks, 0, 3)).toEqual([
    weeks[0],
    { weekStart: '2026-12-28', usedHours: 0, pendingHours: 0 },
    weeks[1],
  ]);
});

test.each([
  [320, 5],
  [390, 6],
  [430, 7],
])('a window of %d points fits %d columns of 44 points', (windowWidth, expected) => {
  expect(getChartPageSize(windowWidth)).toBe(expected);
});
