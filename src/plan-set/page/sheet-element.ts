/** Every position and size of a sheet is in points, from its top left corner. */
import { getBoxCorners } from '../../drawing/boxes';
import type { DrawingPath, Paint, ViewPoint } from '../../drawing/drawing';
import { drawCircles, drawPolygons, drawSegments } from '../../drawing/paths';
import { IDENTITY_VIEWPORT } from '../../drawing/viewport';
import type { Bounds } from '../../engine/geometry/bounds';

export type TextStyle = { fontSize: number; color: string; isBold?: boolean };
export type TextAnchor = 'start' | 'middle' | 'end';

/** One line of text. `position` is at half its height. Vertical text reads upward. */
export type SheetText = {
  text: string;
  position: ViewPoint;
  anchor: TextAnchor;
  style: TextStyle;
  isVertical?: boolean;
};

export type SheetImage = { dataUri: string; bounds: Bounds };

/** Images are painted first, then paths in their order, then texts. */
export type SheetElement = DrawingPath | SheetText | SheetImage;

export function createFrame({ x, y }: ViewPoint, width: number, height: number): Bounds {
  return { minX: x, minY: y, maxX: x + width, maxY: y + height };
}

export function drawText(
  text: string,
  position: ViewPoint,
  style: TextStyle,
  anchor: TextAnchor = 'start',
): SheetText {
  return { text, position, anchor, style };
}

export function drawBoxes(boxes: readonly Bounds[], paint: Paint): DrawingPath {
  return drawPolygons(boxes.map(getBoxCorners), IDENTITY_VIEWPORT, paint);
}

export function drawPolyline(points: readonly ViewPoint[], paint: Paint): DrawingPath {
  const segments = points.slice(1).map((end, index) => ({ start: points[index], end }));
  return drawSegments(segments, IDENTITY_VIEWPORT, paint);
}

export function drawRule(start: ViewPoint, width: number, paint: Paint): DrawingPath {
  return drawPolyline([start, { x: start.x + width, y: start.y }], paint);
}

export function drawDots(centers: readonly ViewPoint[], radius: number, paint: Paint): DrawingPath {
  return drawCircles(
    centers.map((center) => ({ center, radius })),
    IDENTITY_VIEWPORT,
    paint,
  );
}
