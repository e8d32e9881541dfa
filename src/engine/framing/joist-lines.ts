/** Positions the joists of a zone, in local coordinates, before they are split over beams. */
import { HALF_THICKNESS_MM } from './frame-settings';
import type { Face } from './perimeter';
import type { ZoneEdge } from './zone-edges';
import { getBounds } from '../geometry/bounds';
import type { Interval } from '../geometry/clipping';
import { getCyclicItem } from '../geometry/cyclic-item';
import { IntervalIndex } from '../geometry/interval-index';
import { getCrossProduct, subtractPoints, type Point } from '../geometry/point';
import { FRAMING_THICKNESS_MM } from '../members/lumber';
import { MM_PER_INCH, TOLERANCE_MM } from '../units/units';

/** Where a joist's centerline meets a face. Its long point is taperMm beyond y. */
export type JoistEnd = { y: number; faceIndex: number; taperMm: number };

/** start.y is less than end.y. */
export type JoistLine = { x: number; start: JoistEnd; end: JoistEnd };

/** Where the boards of a corner are closer than this, they carry the decking without a joist. */
const MIN_JOIST_LENGTH_MM = 150;
/** The tip of a longer taper is cut off square. */
const MAX_TAPER_MM = 75;
/** Leaves 4 in beside an end joist, for the flanges of two hangers and for a block. */
const MIN_LAYOUT_PITCH_MM = FRAMING_THICKNESS_MM + 4 * MM_PER_INCH;
const BOTH_SIGNS = [-1, 1];
const UNBOUNDED_RANGE: Interval = { min: -Infinity, max: Infinity };

/** Returns 1 when the joists' polygon is at the +y side of `face`, -1 at the -y side, else 0. */
function getFacingSign({ start, end }: Face): number {
  return Math.abs(end.x - start.x) < TOLERANCE_MM ? 0 : Math.sign(end.x - start.x);
}

function indexFaces(faces: readonly Face[]): IntervalIndex<number> {
  const faceIndexesByX = new IntervalIndex<number>();
  faces.forEach(({ start, end }, faceIndex) => faceIndexesByX.addItem(faceIndex, start.x, end.x));
  return faceIndexesByX;
}

/** Clips the line at `x` to the faces. Their polygon self-intersects where the deck is narrow. */
function clipJoistLine(
  faces: readonly Face[],
  faceIndexesByX: IntervalIndex<number>,
  x: number,
): JoistLine[] {
  const crossings: JoistEnd[] = [];
  faceIndexesByX.getCandidates(x).forEach((faceIndex) => {
    const { start, end } = faces[faceIndex];
    if (start.x > x === end.x > x) return;
    const slope = (end.y - start.y) / (end.x - start.x);
    const taperMm = Math.min(MAX_TAPER_MM, Math.abs(slope) * HALF_THICKNESS_MM);
    crossings.push({ y: start.y + slope * (x - start.x), faceIndex, taperMm });
  });
  crossings.sort((a, b) => a.y - b.y);

  const lines: JoistLine[] = [];
  let windingNumber = 0;
  let start = crossings[0];
  for (const crossing of crossings) {
    const isEntry = faces[crossing.faceIndex].end.x > x;
    windingNumber += isEntry ? 1 : -1;
    if (isEntry && windingNumber === 1) start = crossing;
    if (!isEntry && windingNumber === 0 && crossing.y - start.y >= MIN_JOIST_LENGTH_MM) {
      lines.push({ x, start, end: crossing });
    }
  }
  return lines;
}

/** Returns the points that no joist may straddle: the ends of ledgers and the tips of notches. */
function findBreakPoints(faces: readonly Face[]): Point[] {
  const breakFaces = faces.filter((face, index) => {
    const next = getCyclicItem(faces, index + 1);
    if (getFacingSign(face) === getFacingSign(next)) return face.isLedger !== next.isLedger;
    const vector = subtractPoints(face.end, face.start);
    return getCrossProduct(vector, subtractPoints(next.end, next.start)) < 0;
  });
  return breakFaces.map((face) => face.end);
}

function findStraddledPoint(
  { x, start, end }: JoistLine,
  points: readonly Point[],
): Point | undefined {
  const minX = x - HALF_THICKNESS_MM + TOLERANCE_MM / 2;
  const maxX = x + HALF_THICKNESS_MM - TOLERANCE_MM / 2;
  const minY = start.y - start.taperMm - FRAMING_THICKNESS_MM;
  const maxY = end.y + end.taperMm + FRAMING_THICKNESS_MM;
  return points.find(
    (point) => point.x > minX && point.x < maxX && point.y > minY && point.y < maxY,
  );
}

/** Returns a joist that runs beside `line` with less than pitchMm between their centerlines. */
function findAdjacentJoist(
  { x, start, end }: JoistLine,
  joists: readonly JoistLine[],
  pitchMm: number,
): JoistLine | undefined {
  const minX = x - pitchMm + TOLERANCE_MM / 2;
  const maxX = x + pitchMm - TOLERANCE_MM / 2;
  return joists.find(
    (joist) => joist.x > minX && joist.x < maxX && joist.start.y < end.y && joist.end.y > start.y,
  );
}

/** A joist that does not overlap `line` obstructs it only if it also covers the bay left behind. */
function findObstructingJoist(
  line: JoistLine,
  joists: readonly JoistLine[],
  minPitchMm: number,
): JoistLine | undefined {
  const other = findAdjacentJoist(line, joists, minPitchMm);
  if (!other) return undefined;
  const uncoveredMm = Math.max(other.start.y - line.start.y, line.end.y - other.end.y);
  return uncoveredMm <= minPitchMm ? other : findAdjacentJoist(line, joists, FRAMING_THICKNESS_MM);
}

/** Returns an end joist for every side and the joists of the regular layout, ordered by x. */
export function layoutJoistLines(
  edges: readonly ZoneEdge[],
  faces: readonly Face[],
  spacingMm: number,
): JoistLine[] {
  const faceIndexesByX = indexFaces(faces);
  const breakPointsByX = new IntervalIndex<Point>(HALF_THICKNESS_MM);
  for (const point of findBreakPoints(faces)) breakPointsByX.addItem(point, point.x);
  const joists: JoistLine[] = [];
  const joistsByX = new IntervalIndex<JoistLine>(MIN_LAYOUT_PITCH_MM);

  /**
   * Adds the joists at `x` that overlap yRange. An obstructed joist moves aside in the directions
   * of shiftSigns instead of being omitted, so no bay is wider than spacingMm.
   */
  function addJoists(
    x: number,
    yRange: Interval,
    shiftSigns: readonly number[],
    minPitchMm = FRAMING_THICKNESS_MM,
  ): void {
    for (const line of clipJoistLine(faces, faceIndexesByX, x)) {
      if (line.end.y <= yRange.min || line.start.y >= yRange.max) continue;
      const range = {
        min: Math.max(yRange.min, line.start.y),
        max: Math.min(yRange.max, line.end.y),
      };
      const point = findStraddledPoint(line, breakPointsByX.getCandidates(x));
      if (point) {
        for (const sign of shiftSigns) addJoists(point.x + sign * HALF_THICKNESS_MM, range, [sign]);
        continue;
      }
      const other = findObstructingJoist(line, joistsByX.getCandidates(x), minPitchMm);
      if (!other) {
        joists.push(line);
        joistsByX.addItem(line, x);
        continue;
      }
      const sign = Math.sign(x - other.x);
      const distanceMm = Math.abs(x - other.x);
      if (distanceMm <= TOLERANCE_MM || !shiftSigns.includes(sign)) continue;
      const isSistered = distanceMm <= FRAMING_THICKNESS_MM + TOLERANCE_MM;
      addJoists(other.x + sign * (isSistered ? FRAMING_THICKNESS_MM : minPitchMm), range, [sign]);
    }
  }

  for (const { role, start, end, origin, direction } of edges) {
    if (role !== 'side') continue;
    const inwardSign = -direction.y;
    const yRange = { min: Math.min(start.y, end.y), max: Math.max(start.y, end.y) };
    addJoists(origin.x + inwardSign * HALF_THICKNESS_MM, yRange, [inwardSign]);
  }

  const { minX, maxX } = getBounds(edges.map((edge) => edge.start));
  for (let index = 1; minX + index * spacingMm < maxX - HALF_THICKNESS_MM; index++) {
    addJoists(minX + index * spacingMm, UNBOUNDED_RANGE, BOTH_SIGNS, MIN_LAYOUT_PITCH_MM);
  }
  return joists.sort((a, b) =>
    Math.abs(a.x - b.x) > TOLERANCE_MM ? a.x - b.x : a.start.y - b.start.y,
  );
}
