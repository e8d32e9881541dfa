import { doBoundsOverlap, getBounds } from './bounds';
import { clipPolygonToHalfPlane, type Interval } from './clipping';
import { getDotProduct, type Point } from './point';
import { getArea, getEdges } from './polygon';
import { TOLERANCE_MM } from '../units/units';

/** Returns the range of `dot(point, axis)` over `points`. */
export function getExtent(points: readonly Point[], axis: Point): Interval {
  let min = Infinity;
  let max = -Infinity;
  for (const point of points) {
    const position = point.x * axis.x + point.y * axis.y;
    if (position < min) min = position;
    if (position > max) max = position;
  }
  return { min, max };
}

/** Returns the part of `subject` that is at least `insetMm` inside the polygon `convex`. */
export function clipPolygonToConvex(
  subject: readonly Point[],
  convex: readonly Point[],
  insetMm = 0,
): Point[] {
  return getEdges(convex).reduce(
    (clipped, { start, outwardNormal }) =>
      clipPolygonToHalfPlane(clipped, outwardNormal, getDotProduct(start, outwardNormal) - insetMm),
    [...subject],
  );
}

/** Returns true when any polygon `subject` reaches more than TOLERANCE_MM into `convex`. */
export function doesPolygonOverlapConvex(
  subject: readonly Point[],
  convex: readonly Point[],
): boolean {
  return (
    doBoundsOverlap(getBounds(subject), getBounds(convex), -TOLERANCE_MM) &&
    getArea(clipPolygonToConvex(subject, convex, TOLERANCE_MM)) > TOLERANCE_MM ** 2
  );
}
