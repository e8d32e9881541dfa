import type { Point } from './point';

/** Returns evenly spaced points on a circle, the first of them in the +x direction from `center`. */
export function createCirclePoints(center: Point, radius: number, pointCount: number): Point[] {
  return Array.from({ length: pointCount }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / pointCount;
    return { x: center.x + radius * Math.cos(angleRad), y: center.y + radius * Math.sin(angleRad) };
  });
}
