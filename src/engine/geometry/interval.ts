import type { Interval } from './clipping';

export function createInterval(min: number, length: number): Interval {
  return { min, max: min + length };
}

/** A negative `margin` shrinks the interval. */
export function expandInterval({ min, max }: Interval, margin: number): Interval {
  return { min: min - margin, max: max + margin };
}

export function getIntervalCenter({ min, max }: Interval): number {
  return (min + max) / 2;
}

/** Returns `partCount` ascending intervals of equal length. */
export function splitInterval({ min, max }: Interval, partCount: number): Interval[] {
  const partLength = (max - min) / partCount;
  return Array.from({ length: partCount }, (_, index) => ({
    min: min + index * partLength,
    max: min + (index + 1) * partLength,
  }));
}
