/** One shared, repeatable sequence. Every generator seeds it first, so a scene is deterministic. */
import { MathUtils } from 'three';

import type { Interval } from '../engine/geometry/clipping';

/** `seed` is an integer. */
export function setRandomSeed(seed: number): void {
  MathUtils.seededRandom(seed);
}

/** Returns the next value of the sequence, from `min` to `max`. A `seed` restarts the sequence. */
export function sampleRange({ min, max }: Interval, seed?: number): number {
  return min + (max - min) * MathUtils.seededRandom(seed);
}
