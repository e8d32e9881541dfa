import { clampValue } from './clamp-value';
import { getDistance, interpolatePoints, type Point } from './point';

export type Segment = { start: Point; end: Point };

export function getClosestPoint({ start, end }: Segment, point: Point): Point {
  const { x, y } = start;
  const deltaX = end.x - x;
  const deltaY = end.y - y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) return start;
  const fraction = ((point.x - x) * deltaX + (point.y - y) * deltaY) / squaredLength;
  return interpolatePoints(start, end, clampValue(fraction, 0, 1));
}

export function getDistanceToSegment(point: Point, segment: Segment): number {
  return getDistance(point, getClosestPoint(segment, point));
}

/** Returns a value whose sign identifies the side of the segment's line that `point` is on. */
function getOrientation({ start, end }: Segment, point: Point): number {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

/** Returns true when the interiors of `a` and `b` cross. Touching is not crossing. */
export function doSegmentsCross(a: Segment, b: Segment): boolean {
  return (
    getOrientation(a, b.start) * getOrientation(a, b.end) < 0 &&
    getOrientation(b, a.start) * getOrientation(b, a.end) < 0
  );
}

/** Returns the shortest distance between `a` and `b`; 0 when they cross, touch or overlap. */
export function getSegmentGap(a: Segment, b: Segment): number {
  if (doSegmentsCross(a, b)) return 0;
  return Math.min(
    getDistanceToSegment(a.start, b),
    getDistanceToSegment(a.end, b),
    getDistanceToSegment(b.start, a),
    getDistanceToSegment(b.end, a),
  );
}
