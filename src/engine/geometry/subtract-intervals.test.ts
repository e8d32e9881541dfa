import { subtractIntervals } from './subtract-intervals';

test('subtractIntervals merges unordered, overlapping holes', () => {
  const holes = [
    { min: 4, max: 6 },
    { min: 2, max: 5 },
  ];
  expect(subtractIntervals({ min: 0, max: 10 }, holes)).toEqual([
    { min: 0, max: 2 },
    { min: 6, max: 10 },
  ]);
});

test('subtractIntervals ignores holes outside the interval', () => {
  const holes = [
    { min: -4, max: -1 },
    { min: 12, max: 15 },
  ];
  expect(subtractIntervals({ min: 0, max: 10 }, holes)).toEqual([{ min: 0, max: 10 }]);
});
