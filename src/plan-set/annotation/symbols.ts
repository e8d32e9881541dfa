import type { DrawingPath, Paint, ViewPoint } from '../../drawing/drawing';
import { drawPolygons, drawSegments } from '../../drawing/paths';
import { IDENTITY_VIEWPORT } from '../../drawing/viewport';
import { getLinePoint } from '../../engine/geometry/line';
import { getDirection } from '../../engine/geometry/point';
import { drawPolyline } from '../page/sheet-element';
import { PAINTS } from '../page/sheet-theme';

const HEAD_LENGTH_PT = 6;
const HEAD_HALF_WIDTH_PT = 2;
const CROSS_HALF_SIZE_PT = 4;

export function drawCrosses(centers: readonly ViewPoint[], paint: Paint): DrawingPath {
  const segments = centers.flatMap(({ x, y }) =>
    [-CROSS_HALF_SIZE_PT, CROSS_HALF_SIZE_PT].map((rise) => ({
      start: { x: x - CROSS_HALF_SIZE_PT, y: y - rise },
      end: { x: x + CROSS_HALF_SIZE_PT, y: y + rise },
    })),
  );
  return drawSegments(segments, IDENTITY_VIEWPORT, paint);
}

export function drawArrow(tail: ViewPoint, tip: ViewPoint): DrawingPath[] {
  const axis = { origin: tip, direction: getDirection(tip, tail) };
  const corners = [-HEAD_HALF_WIDTH_PT, HEAD_HALF_WIDTH_PT].map((offset) =>
    getLinePoint(axis, HEAD_LENGTH_PT, offset),
  );
  return [
    drawPolyline([tail, getLinePoint(axis, HEAD_LENGTH_PT)], PAINTS.border),
    drawPolygons([[tip, ...corners]], IDENTITY_VIEWPORT, PAINTS.solid),
  ];
}
