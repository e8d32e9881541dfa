import { MathUtils } from 'three';

import type { Interval } from '../engine/geometry/clipping';

/** Returns the next value of a repeatable random sequence. An integer `seed` restarts it. */
export function sampleRange({ min, max }: Interval, seed?: number): number {
  return min + (max - min) * MathUtils.seededRandom(seed);
}
