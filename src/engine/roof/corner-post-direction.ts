import { getDotProduct, rotatePoint, type Point } from '../geometry/point';
import { getMiterNormal } from '../geometry/vector';

/** The cosine of 67.5 degrees: a corner within 22.5 degrees of square counts as square. */
const MAX_SQUARE_COSINE = 0.383;

/**
 * Returns the widthDirection of a corner post: square to a square corner, otherwise to its miter.
 */
export function getCornerPostDirection(incoming: Point, outgoing: Point): Point {
  const normal = getMiterNormal(incoming, outgoing);
  const isSquare = Math.abs(getDotProduct(incoming, outgoing)) < MAX_SQUARE_COSINE;
  return isSquare ? rotatePoint(normal, Math.PI / 4) : normal;
}
