import type { Zone } from '../framing/framing';
import { clipLineToPolygon, type Interval } from '../geometry/clipping';
import { getExtent } from '../geometry/convex';
import { getDotProduct, getPerpendicular, interpolatePoints, type Point } from '../geometry/point';
import { isPointInPolygon } from '../geometry/polygon';
import { DECKING_WIDTH_MM } from '../members/lumber';
import type { FramingMember } from '../members/member';
import { TOLERANCE_MM } from '../units/units';

/** Collinear joists. `offsetMm` is measured along the perpendicular of the joist direction. */
type JoistLine = { offsetMm: number; along: Interval };

/** The joists of one zone, in ascending order of offset. */
export type JoistGrid = { direction: Point; lines: JoistLine[] };

/** A line continues through the rim, ledger or flush beam at the end of each joist. */
const END_EXTENSION_MM = DECKING_WIDTH_MM;

export function createJoistGrid(
  { vertices, joistDirection }: Zone,
  joists: FramingMember[],
): JoistGrid {
  const normal = getPerpendicular(joistDirection);
  const pieces = joists
    .filter(({ start, end }) => isPointInPolygon(interpolatePoints(start, end, 0.5), vertices))
    .map(({ start, end }) => {
      const { min, max } = getExtent([start, end], joistDirection);
      const along = { min: min - END_EXTENSION_MM, max: max + END_EXTENSION_MM };
      return { offsetMm: getDotProduct(start, normal), along };
    })
    .sort((a, b) => Math.round(a.offsetMm - b.offsetMm) || a.along.min - b.along.min);

  const lines: JoistLine[] = [];
  for (const piece of pieces) {
    const last = lines.at(-1);
    const isCollinear = last && Math.abs(last.offsetMm - piece.offsetMm) < TOLERANCE_MM;
    if (isCollinear && piece.along.min <= last.along.max) last.along.max = piece.along.max;
    else lines.push(piece);
  }
  return { direction: joistDirection, lines };
}

/** Returns the ascending offsets of the joists that pass under the plan polygon `board`. */
export function findJoistCrossings({ direction, lines }: JoistGrid, board: Point[]): number[] {
  const across = getExtent(board, getPerpendicular(direction));
  const { min, max } = getExtent(board, direction);
  const offsetsMm: number[] = [];
  for (const { offsetMm, along } of lines) {
    if (offsetMm > across.max) break;
    if (offsetMm < across.min || along.max < min || along.min > max) continue;
    const isCrossing =
      (along.min <= min && along.max >= max) ||
      clipLineToPolygon(board, direction, offsetMm).some(
        (chord) => chord.min < along.max && chord.max > along.min,
      );
    if (isCrossing) offsetsMm.push(offsetMm);
  }
  return offsetsMm;
}
