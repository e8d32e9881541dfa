import type { Interval } from './clipping';

export function createCenteredInterval(center: number, length: number): Interval {
  return { min: center - length / 2, max: center + length / 2 };
}
