import type { Point } from './point';
import type { Segment } from './segment';

/** An axis-aligned bounding box. */
export type Bounds = { minX: number; minY: number; maxX: number; maxY: number };

export function getBounds(points: readonly Point[]): Bounds {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (const { x, y } of points) {
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
  }
  return { minX, minY, maxX, maxY };
}

/** Returns the bounds of a segment, extended by `margin` on every side. */
export function getSegmentBounds({ start, end }: Segment, margin = 0): Bounds {
  const { x: startX, y: startY } = start;
  const { x: endX, y: endY } = end;
  return {
    minX: (startX < endX ? startX : endX) - margin,
    minY: (startY < endY ? startY : endY) - margin,
    maxX: (startX > endX ? startX : endX) + margin,
    maxY: (startY > endY ? startY : endY) + margin,
  };
}

export function getBoundsCenter(bounds: Bounds): Point {
  return { x: (bounds.minX + bounds.maxX) / 2, y: (bounds.minY + bounds.maxY) / 2 };
}

/** Returns true when `a` and `b` overlap or are less than `margin` apart on both axes. */
export function doBoundsOverlap(a: Bounds, b: Bounds, margin = 0): boolean {
  return (
    a.minX < b.maxX + margin &&
    b.minX < a.maxX + margin &&
    a.minY < b.maxY + margin &&
    b.minY < a.maxY + margin
  );
}

/** Returns the `segments` whose bounding boxes overlap `bounds`. */
export function selectSegmentsInBounds(segments: readonly Segment[], bounds: Bounds): Segment[] {
  const { minX, minY, maxX, maxY } = bounds;
  return segments.filter(
    ({ start, end }) =>
      (start.y >= minY || end.y >= minY) &&
      (start.y <= maxY || end.y <= maxY) &&
      (start.x >= minX || end.x >= minX) &&
      (start.x <= maxX || end.x <= maxX),
  );
}
