import { doBoundsOverlap, getBounds } from './bounds';
import { clipPolygonToHalfPlane, type Interval } from './clipping';
import { getCyclicItem } from './cyclic-item';
import { getCrossProduct, getDistance, getDotProduct, subtractPoints, type Point } from './point';
import { getArea, getEdges } from './polygon';
import { TOLERANCE_MM } from '../units/units';

const SORT_PRECISION_MM = 1e-6;

/** Returns the range of `dot(point, axis)` over `points`. */
export function getExtent(points: readonly Point[], axis: Point): Interval {
  const { x, y } = axis;
  let min = Infinity;
  let max = -Infinity;
  points.forEach((point) => {
    const position = point.x * x + point.y * y;
    if (position < min) min = position;
    if (position > max) max = position;
  });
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

/** Removes each vertex that is within `minLengthMm` of the next vertex. */
export function removeShortEdges(convex: Point[], minLengthMm = TOLERANCE_MM): Point[] {
  return convex.filter(
    (vertex, index) => getDistance(vertex, getCyclicItem(convex, index + 1)) > minLengthMm,
  );
}

/** Returns one side of the hull of `sortedPoints`, without its last point. */
function buildHullChain(sortedPoints: Point[]): Point[] {
  const chain: Point[] = [];
  for (const point of sortedPoints) {
    while (chain.length >= 2) {
      const [origin, middle] = chain.slice(-2);
      const turn = getCrossProduct(subtractPoints(middle, origin), subtractPoints(point, origin));
      if (turn > TOLERANCE_MM ** 2) break;
      chain.pop();
    }
    chain.push(point);
  }
  return chain.slice(0, -1);
}

/** Returns the convex hull of `points`, without collinear vertices (monotone chain). */
export function getConvexHull(points: readonly Point[]): Point[] {
  // Rounding keeps points of one vertical line in order of y despite floating-point error in x.
  const sorted = [...points].sort(
    (a, b) => Math.round((a.x - b.x) / SORT_PRECISION_MM) || a.y - b.y,
  );
  return [...buildHullChain(sorted), ...buildHullChain([...sorted].reverse())];
}
