import type { Point3 } from './point';

/** Returns the normal of a planar polygon, with the polygon's area as its length (Newell's method). */
export function getAreaVector(points: readonly Point3[]): Point3 {
  let x = 0;
  let y = 0;
  let z = 0;
  let previous = points[points.length - 1];
  for (const point of points) {
    x += (previous.y - point.y) * (previous.z + point.z);
    y += (previous.z - point.z) * (previous.x + point.x);
    z += (previous.x - point.x) * (previous.y + point.y);
    previous = point;
  }
  return { x: x / 2, y: y / 2, z: z / 2 };
}
