import { getTurnSine } from './boundary';
import type { ZoneEdge } from './zone-edges';
import { getDotProduct, type Point } from '../geometry/point';
import { reverseVector } from '../geometry/vector';

/** A corner of the zone, seen from `edge`. `first` and `second` are its edges in boundary order. */
export type BeamCorner = { edge: ZoneEdge; neighbor: ZoneEdge; first: ZoneEdge; second: ZoneEdge };

/** A corner is acute below 80 degrees. */
const MIN_ACUTE_COSINE = Math.cos((80 * Math.PI) / 180);

/** Returns the direction from the corner along `edge`. */
export function getInwardDirection({ edge, second }: BeamCorner): Point {
  return edge === second ? edge.direction : reverseVector(edge.direction);
}

export function isAcuteCorner({ first, second }: BeamCorner): boolean {
  return (
    getTurnSine(first, second) > 0 &&
    getDotProduct(first.direction, second.direction) < -MIN_ACUTE_COSINE
  );
}
