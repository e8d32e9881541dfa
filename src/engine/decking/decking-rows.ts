import { getExtent } from '../geometry/convex';
import { clipPolygonIntoParts } from '../geometry/half-plane-parts';
import type { Point } from '../geometry/point';
import { getArea } from '../geometry/polygon';
import { reverseVector } from '../geometry/vector';
import { DECKING_GAP_MM, DECKING_WIDTH_MM } from '../members/lumber';
import { TOLERANCE_MM } from '../units/units';

const ROW_PITCH_MM = DECKING_WIDTH_MM + DECKING_GAP_MM;
/** A narrower strip splits when it is screwed down: 1 1/2 in. */
const MIN_RIP_WIDTH_MM = 38.1;
/** A smaller piece at a corner of the outline is left out: 1/2 x 1/2 in. */
const MIN_PIECE_AREA_MM2 = 12.7 ** 2;

/** Returns how much to rip off the first row so that the last row is at least MIN_RIP_WIDTH_MM. */
function getFirstRowRipMm(depthMm: number): number {
  const rowCount = Math.ceil((depthMm - TOLERANCE_MM) / ROW_PITCH_MM);
  const lastRowMm = depthMm - (rowCount - 1) * ROW_PITCH_MM;
  return lastRowMm < MIN_RIP_WIDTH_MM - TOLERANCE_MM ? (DECKING_WIDTH_MM - lastRowMm) / 2 : 0;
}

/**
 * Cuts a polygon into rows one board wide, starting at its far end along the unit vector `across`.
 * Each row is a list of polygons: a notch in the outline divides a row.
 */
export function layoutDeckingRows(vertices: Point[], across: Point): Point[][][] {
  const { min, max } = getExtent(vertices, across);
  const backward = reverseVector(across);
  const rows: Point[][][] = [];
  const firstRowMm = max + getFirstRowRipMm(max - min);
  for (let farMm = firstRowMm; farMm > min + TOLERANCE_MM; farMm -= ROW_PITCH_MM) {
    rows.push(
      clipPolygonIntoParts(vertices, across, farMm)
        .flatMap((part) => clipPolygonIntoParts(part, backward, DECKING_WIDTH_MM - farMm))
        .filter((piece) => getArea(piece) >= MIN_PIECE_AREA_MM2),
    );
  }
  return rows;
}
