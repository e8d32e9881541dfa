/** Vector math in design coordinates: mm, x right, y away from the house, z up. */
import type { Point, Point3 } from '../../engine/geometry/point';

export const UP: Point3 = { x: 0, y: 0, z: 1 };

export function subtractPoints3(a: Point3, b: Point3): Point3 {
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z };
}

/** Returns `point + direction * distance`. */
export function movePoint3(point: Point3, direction: Point3, distance: number): Point3 {
  return {
    x: point.x + direction.x * distance,
    y: point.y + direction.y * distance,
    z: point.z + direction.z * distance,
  };
}

export function scaleVector3({ x, y, z }: Point3, factor: number): Point3 {
  return { x: x * factor, y: y * factor, z: z * factor };
}

export function getDotProduct3(a: Point3, b: Point3): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function getCrossProduct3(a: Point3, b: Point3): Point3 {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

/** Returns the zero vector unchanged. */
export function normalizeVector3({ x, y, z }: Point3): Point3 {
  const length = Math.sqrt(x * x + y * y + z * z) || 1;
  return { x: x / length, y: y / length, z: z / length };
}

/** Azimuth 0 is +y, and it increases toward +x. */
export function getAzimuthRad(direction: Point): number {
  return Math.atan2(direction.x, direction.y);
}

/** Returns the unit vector at `azimuthRad` that rises by `elevationRad`. */
export function createDirection3(azimuthRad: number, elevationRad: number): Point3 {
  const planLength = Math.cos(elevationRad);
  return {
    x: Math.sin(azimuthRad) * planLength,
    y: Math.cos(azimuthRad) * planLength,
    z: Math.sin(elevationRad),
  };
}

/** Design coordinates are left-handed with z up, and three's are right-handed with y up. */
export function convertToWorld({ x, y, z }: Point3): Point3 {
  return { x, y: z, z: y };
}
