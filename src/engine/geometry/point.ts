/** A plan position or vector in mm. x runs right and y away from the house. */
export type Point = { x: number; y: number };

/** A position in mm. z runs up from grade. */
export type Point3 = { x: number; y: number; z: number };

export function subtractPoints(a: Point, b: Point): Point {
  return { x: a.x - b.x, y: a.y - b.y };
}

/** Returns `point + direction * distance`. */
export function movePoint(point: Point, direction: Point, distance: number): Point {
  return { x: point.x + direction.x * distance, y: point.y + direction.y * distance };
}

/** Returns `start` for a `fraction` of 0 and `end` for 1. */
export function interpolatePoints(start: Point, end: Point, fraction: number): Point {
  const { x, y } = start;
  return { x: x + (end.x - x) * fraction, y: y + (end.y - y) * fraction };
}

export function getDotProduct(a: Point, b: Point): number {
  return a.x * b.x + a.y * b.y;
}

export function getCrossProduct(a: Point, b: Point): number {
  return a.x * b.y - a.y * b.x;
}

/** Returns the distance in plan; a z coordinate is ignored. */
export function getDistance(a: Point, b: Point): number {
  const deltaX = b.x - a.x;
  const deltaY = b.y - a.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

/** Returns the unit vector from `start` to `end`, which must differ. */
export function getDirection(start: Point, end: Point): Point {
  const distance = getDistance(start, end);
  return { x: (end.x - start.x) / distance, y: (end.y - start.y) / distance };
}

/** Rotates `vector` by 90 degrees, from the x axis toward the y axis. */
export function getPerpendicular(vector: Point): Point {
  return { x: -vector.y, y: vector.x };
}

/** Rotates `point` about the origin, from the x axis toward the y axis. */
export function rotatePoint(point: Point, angleRad: number): Point {
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  return { x: point.x * cosine - point.y * sine, y: point.x * sine + point.y * cosine };
}

export function createPoint3(point: Point, z: number): Point3 {
  return { x: point.x, y: point.y, z };
}
