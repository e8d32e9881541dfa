import type { Interval } from './clipping';

/** Returns the ascending parts of `interval` outside every one of `holes`, which can overlap. */
export function subtractIntervals(interval: Interval, holes: readonly Interval[]): Interval[] {
  const remainders: Interval[] = [];
  let min = interval.min;
  for (const hole of [...holes].sort((a, b) => a.min - b.min)) {
    if (hole.min >= interval.max) break;
    if (hole.min > min) remainders.push({ min, max: hole.min });
    min = Math.max(min, hole.max);
  }
  if (min < interval.max) remainders.push({ min, max: interval.max });
  return remainders;
}
