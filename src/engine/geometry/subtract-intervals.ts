import type { Interval } from './clipping';

/**
 * Returns the ascending parts of `interval` outside every one of `exclusions`, which can overlap.
 */
export function subtractIntervals(interval: Interval, exclusions: readonly Interval[]): Interval[] {
  const remainders: Interval[] = [];
  let min = interval.min;
  for (const exclusion of [...exclusions].sort((a, b) => a.min - b.min)) {
    if (exclusion.min >= interval.max) break;
    if (exclusion.min > min) remainders.push({ min, max: exclusion.min });
    min = Math.max(min, exclusion.max);
  }
  if (min < interval.max) remainders.push({ min, max: interval.max });
  return remainders;
}
