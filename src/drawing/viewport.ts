import type { ViewPoint } from './drawing';
import { getBounds, getBoundsCenter, type Bounds } from '../engine/geometry/bounds';
import type { Point } from '../engine/geometry/point';

/** Maps plan mm to points. `scale` is in points per mm; the plan's origin is at the offset. */
export type Viewport = { scale: number; offsetX: number; offsetY: number };

export type ViewSize = { width: number; height: number };

/** A plan position, and the box in points around it that keeps its size at every scale. */
export type FitItem = { anchor: Point; extent: Bounds };

/** The viewport of geometry that is already in points. */
export const IDENTITY_VIEWPORT: Viewport = { scale: 1, offsetX: 0, offsetY: 0 };

export function convertToView({ x, y }: Point, { scale, offsetX, offsetY }: Viewport): ViewPoint {
  return { x: x * scale + offsetX, y: y * scale + offsetY };
}

export function convertToPlan({ x, y }: ViewPoint, { scale, offsetX, offsetY }: Viewport): Point {
  return { x: (x - offsetX) / scale, y: (y - offsetY) / scale };
}

/** Returns the viewport of `scale` that shows `planPoint` at `viewPoint`. */
export function alignViewport(planPoint: Point, viewPoint: ViewPoint, scale: number): Viewport {
  return {
    scale,
    offsetX: viewPoint.x - planPoint.x * scale,
    offsetY: viewPoint.y - planPoint.y * scale,
  };
}

/** Returns one item per point, each with `margin` points of space on every side. */
export function createFitItems(points: readonly Point[], margin = 0): FitItem[] {
  const extent = { minX: -margin, minY: -margin, maxX: margin, maxY: margin };
  return points.map((anchor) => ({ anchor, extent }));
}

/** Returns the box in points that `items` cover. */
export function getViewBounds(items: readonly FitItem[], viewport: Viewport): Bounds {
  return getBounds(
    items.flatMap(({ anchor, extent }) => {
      const { x, y } = convertToView(anchor, viewport);
      return [
        { x: x + extent.minX, y: y + extent.minY },
        { x: x + extent.maxX, y: y + extent.maxY },
      ];
    }),
  );
}

/** Returns the largest scale at which `items` fit in `frame`; at most 0 when no scale fits. */
export function getFitScale(items: readonly FitItem[], frame: Bounds): number {
  const width = frame.maxX - frame.minX;
  const height = frame.maxY - frame.minY;
  let scale = Infinity;
  for (const first of items) {
    for (const last of items) {
      const widthMm = last.anchor.x - first.anchor.x;
      const heightMm = last.anchor.y - first.anchor.y;
      const freeWidth = width - last.extent.maxX + first.extent.minX;
      const freeHeight = height - last.extent.maxY + first.extent.minY;
      if (widthMm > 0 && widthMm * scale > freeWidth) scale = freeWidth / widthMm;
      if (heightMm > 0 && heightMm * scale > freeHeight) scale = freeHeight / heightMm;
    }
  }
  return scale;
}

/** Returns the viewport of `scale` that centers `items` in `frame`. */
export function centerViewport(items: readonly FitItem[], frame: Bounds, scale: number): Viewport {
  const unshifted = { scale, offsetX: 0, offsetY: 0 };
  const planCenter = convertToPlan(getBoundsCenter(getViewBounds(items, unshifted)), unshifted);
  return alignViewport(planCenter, getBoundsCenter(frame), scale);
}
