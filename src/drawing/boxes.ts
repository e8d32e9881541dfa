import type { Bounds } from '../engine/geometry/bounds';
import type { Interval } from '../engine/geometry/clipping';
import type { Point } from '../engine/geometry/point';

export function createBox(x: Interval, y: Interval): Bounds {
  return { minX: x.min, minY: y.min, maxX: x.max, maxY: y.max };
}

/** A negative `margin` shrinks the box. */
export function expandBox({ minX, minY, maxX, maxY }: Bounds, margin: number): Bounds {
  return { minX: minX - margin, minY: minY - margin, maxX: maxX + margin, maxY: maxY + margin };
}

export function getBoxCorners({ minX, minY, maxX, maxY }: Bounds): Point[] {
  return [
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
  ];
}

export function getWidth({ minX, maxX }: Bounds): number {
  return maxX - minX;
}

export function getHeight({ minY, maxY }: Bounds): number {
  return maxY - minY;
}
