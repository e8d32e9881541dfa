import { subtractIntervals } from './subtract-intervals';

test('subtractIntervals merges unordered, overlapping exclusions', () => {
  const exclusions = [
    { min: 4, max: 6 },
    { min: 2, max: 5 },
  ];
  expect(subtractIntervals({ min: 0, max: 10 }, exclusions)).toEqual([
    { min: 0, max: 2 },
    { min: 6, max: 10 },
  ]);
});

test('subtractIntervals ignores exclusions outside the interval', () => {
  const exclusions = [
    { min: -4, max: -1 },
    { min: 12, max: 15 },
  ];
  expect(subtractIntervals({ min: 0, max: 10 }, exclusions)).toEqual([{ min: 0, max: 10 }]);
});
