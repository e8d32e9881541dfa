import type { Segment } from '../../engine/geometry/segment';
import { MM_PER_INCH, type Units } from '../../engine/units/units';
import type { DrawingPath, Paint } from '../drawing';
import { drawSegments } from '../paths';
import { IDENTITY_VIEWPORT, type Viewport, type ViewSize } from '../viewport';

const CELL_SIZES_MM: Record<Units, number[]> = {
  imperial: [1, 3, 12, 60, 240].map((inches) => inches * MM_PER_INCH),
  metric: [50, 100, 500, 1000, 5000],
};
const MIN_CELL_SIZE_PT = 10;

/** Fills `size` with the finest grid whose cells are at least MIN_CELL_SIZE_PT wide. */
export function drawGrid(
  { width, height }: ViewSize,
  units: Units,
  viewport: Viewport,
  paint: Paint,
): DrawingPath {
  const cellSizes = CELL_SIZES_MM[units].map((sizeMm) => sizeMm * viewport.scale);
  const cellSize = cellSizes.find((size) => size >= MIN_CELL_SIZE_PT) ?? Math.max(...cellSizes);
  const lines: Segment[] = [];
  for (let x = viewport.offsetX % cellSize; x < width; x += cellSize) {
    lines.push({ start: { x, y: 0 }, end: { x, y: height } });
  }
  for (let y = viewport.offsetY % cellSize; y < height; y += cellSize) {
    lines.push({ start: { x: 0, y }, end: { x: width, y } });
  }
  return drawSegments(lines, IDENTITY_VIEWPORT, paint);
}
