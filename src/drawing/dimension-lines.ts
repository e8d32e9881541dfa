import type { DrawingPath, Paint } from './drawing';
import { drawSegments } from './paths';
import { IDENTITY_VIEWPORT } from './viewport';
import { getDirection, getDistance, movePoint, rotatePoint } from '../engine/geometry/point';
import type { Segment } from '../engine/geometry/segment';

/** `line` is drawn parallel to the `measured` segment. Both are in points. */
export type DimensionLine = { measured: Segment; line: Segment };

/** Draws each line with an oblique tick of `tickLength` points at both ends. */
export function drawDimensionLines(
  dimensions: readonly DimensionLine[],
  tickLength: number,
  paint: Paint,
): DrawingPath {
  const segments = dimensions.flatMap(({ line }) => {
    const tickDirection = rotatePoint(getDirection(line.start, line.end), -Math.PI / 4);
    const ticks = [line.start, line.end].map((point) => ({
      start: movePoint(point, tickDirection, -tickLength / 2),
      end: movePoint(point, tickDirection, tickLength / 2),
    }));
    return [line, ...ticks];
  });
  return drawSegments(segments, IDENTITY_VIEWPORT, paint);
}

/** Connects the ends of each line to the measured points, stopping `gap` points short of them. */
export function drawExtensionLines(
  dimensions: readonly DimensionLine[],
  gap: number,
  paint: Paint,
): DrawingPath {
  const segments = dimensions
    .flatMap(({ measured, line }) => [
      { start: measured.start, end: line.start },
      { start: measured.end, end: line.end },
    ])
    .filter(({ start, end }) => getDistance(start, end) > gap)
    .map(({ start, end }) => ({ start: movePoint(start, getDirection(start, end), gap), end }));
  return drawSegments(segments, IDENTITY_VIEWPORT, paint);
}
