import { getCrossProduct, movePoint, type Point } from './point';

/** An infinite directed line. `direction` has unit length. */
export type Line = { origin: Point; direction: Point };

/** Returns the distance of `point` from line.origin, measured along the line. */
export function getStation({ origin, direction }: Line, point: Point): number {
  return (point.x - origin.x) * direction.x + (point.y - origin.y) * direction.y;
}

/** Returns the distance of `point` from the line; positive on the side of `getPerpendicular`. */
export function getOffset({ origin, direction }: Line, point: Point): number {
  return (point.y - origin.y) * direction.x - (point.x - origin.x) * direction.y;
}

/** The inverse of `getStation` and `getOffset`. */
export function getLinePoint({ origin, direction }: Line, station: number, offset = 0): Point {
  const { x, y } = direction;
  return { x: origin.x + x * station - y * offset, y: origin.y + y * station + x * offset };
}

export function offsetLine(line: Line, offset: number): Line {
  return { origin: getLinePoint(line, 0, offset), direction: line.direction };
}

export function projectPoint(line: Line, point: Point): Point {
  return getLinePoint(line, getStation(line, point));
}

/** Returns the station on `line` at which `other` crosses it; not finite for parallel lines. */
export function getCrossingStation(line: Line, other: Line): number {
  return getOffset(other, line.origin) / getCrossProduct(line.direction, other.direction);
}

/** `line` and `other` must not be parallel. */
export function intersectLines(line: Line, other: Line): Point {
  return movePoint(line.origin, line.direction, getCrossingStation(line, other));
}
