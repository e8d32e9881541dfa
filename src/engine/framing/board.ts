import { HALF_THICKNESS_MM } from './frame-settings';
import { convertPointToDesign, convertVectorToDesign } from './zone-edges';
import { clipPolygonToHalfPlane, type Interval } from '../geometry/clipping';
import { getLinePoint, getStation, type Line } from '../geometry/line';
import { getCrossProduct, getDotProduct, type Point } from '../geometry/point';
import { getArea } from '../geometry/polygon';
import { reverseVector } from '../geometry/vector';
import { FRAMING_THICKNESS_MM, MAX_STOCK_LENGTH_MM } from '../members/lumber';
import type { MemberBuilder, MemberKind } from '../members/member-builder';

/** An angled end. The long point is overrunMm beyond the end of the centerline. */
export type Cut = { line: Line; overrunMm: number };

/** `point` is on the centerline. `cut` is null for a square end. */
export type BoardEnd = { point: Point; cut: Cut | null };

/** A straight run of lumber on edge, in plan, before it is divided into plies and stock lengths. */
export type Board = { start: BoardEnd; end: BoardEnd; direction: Point };

/** One 2x layer of a board. Stations are measured from board.start.point. */
export type Ply = {
  kind: MemberKind;
  heights: Interval;
  offsetMm: number;
  spliceStationsMm: readonly number[];
};

/** An end whose long point overruns by less than this value is square. */
const MIN_OVERRUN_MM = 0.05;
/** A piece with less area in plan than a 3 in offcut is omitted. */
const MIN_PIECE_AREA_MM2 = 2 * FRAMING_THICKNESS_MM ** 2;
/** Absorbs floating-point error in a board of exactly MAX_STOCK_LENGTH_MM. */
const LENGTH_EPSILON_MM = 1e-6;
const MAX_PIECE_LENGTH_MM = MAX_STOCK_LENGTH_MM + LENGTH_EPSILON_MM;

/** Returns the cut along `line` through a board of widthMm, or null if that cut is square. */
export function createCut(line: Line, boardDirection: Point, widthMm: number): Cut | null {
  const cotangent =
    getDotProduct(line.direction, boardDirection) / getCrossProduct(line.direction, boardDirection);
  const overrunMm = (Math.abs(cotangent) * widthMm) / 2;
  return overrunMm < MIN_OVERRUN_MM ? null : { line, overrunMm };
}

export function getCenterline({ start, direction }: Board): Line {
  return { origin: start.point, direction };
}

/** Returns the length of the centerline; negative when the cuts leave nothing of the board. */
export function getBoardLengthMm(board: Board): number {
  return getStation(getCenterline(board), board.end.point);
}

/** Returns the stations of the two long points. */
export function getLongPointStations(board: Board): Interval {
  return {
    min: -(board.start.cut?.overrunMm ?? 0),
    max: getBoardLengthMm(board) + (board.end.cut?.overrunMm ?? 0),
  };
}

export function convertEndToDesign(axis: Line, { point, cut }: BoardEnd): BoardEnd {
  return {
    point: convertPointToDesign(axis, point),
    cut: cut && {
      line: {
        origin: convertPointToDesign(axis, cut.line.origin),
        direction: convertVectorToDesign(axis, cut.line.direction),
      },
      overrunMm: cut.overrunMm,
    },
  };
}

export function isSpliceRequired(board: Board): boolean {
  const { min, max } = getLongPointStations(board);
  return max - min > MAX_PIECE_LENGTH_MM;
}

function findNearestStation(stationsMm: readonly number[], targetMm: number): number {
  // Of two equally near stations, the first wins in spite of floating-point error.
  return stationsMm.reduce((nearestMm, stationMm) =>
    Math.abs(stationMm - targetMm) < Math.abs(nearestMm - targetMm) - LENGTH_EPSILON_MM
      ? stationMm
      : nearestMm,
  );
}

/**
 * Returns the stations that divide `board` into stock lengths of about equal size. They are taken
 * from candidatesMm where one is within a stock length, and from avoidedMm only where no other
 * candidate is.
 */
export function selectSpliceStations(
  board: Board,
  candidatesMm: readonly number[],
  avoidedMm: readonly number[] = [],
): number[] {
  const { min, max } = getLongPointStations(board);
  const selectNextStation = (startMm: number): number => {
    const targetMm = startMm + (max - startMm) / Math.ceil((max - startMm) / MAX_PIECE_LENGTH_MM);
    const feasibleMm = candidatesMm.filter(
      (stationMm) => stationMm > startMm && stationMm - startMm <= MAX_PIECE_LENGTH_MM,
    );
    if (feasibleMm.length === 0) return targetMm;
    const staggeredMm = feasibleMm.filter((stationMm) => !avoidedMm.includes(stationMm));
    return findNearestStation(staggeredMm.length > 0 ? staggeredMm : feasibleMm, targetMm);
  };

  const stationsMm: number[] = [];
  let startMm = min;
  while (max - startMm > MAX_PIECE_LENGTH_MM) {
    startMm = selectNextStation(startMm);
    stationsMm.push(startMm);
  }
  return stationsMm;
}

/** Returns the part of `polygon` on the side of `line` that the vector `inward` points to. */
export function clipPolygonToLine(polygon: readonly Point[], line: Line, inward: Point): Point[] {
  const sign = getCrossProduct(line.direction, inward) > 0 ? 1 : -1;
  const normal = { x: line.direction.y * sign, y: -line.direction.x * sign };
  return clipPolygonToHalfPlane(polygon, normal, getDotProduct(normal, line.origin));
}

/** Adds one member for each piece of `ply`. `board` is in design coordinates. */
export function addPly(builder: MemberBuilder, board: Board, ply: Ply): void {
  const { kind, heights, offsetMm, spliceStationsMm } = ply;
  const { direction } = board;
  const centerline = getCenterline(board);
  const { min, max } = getLongPointStations(board);
  for (let index = 0; index <= spliceStationsMm.length; index++) {
    const isFirst = index === 0;
    const isLast = index === spliceStationsMm.length;
    const startMm = isFirst ? min : spliceStationsMm[index - 1];
    const endMm = isLast ? max : spliceStationsMm[index];
    const startCut = isFirst ? board.start.cut : null;
    const endCut = isLast ? board.end.cut : null;
    if (!startCut && !endCut) {
      const start = getLinePoint(centerline, startMm, offsetMm);
      const end = getLinePoint(centerline, endMm, offsetMm);
      builder.addBox(kind, { start, end }, FRAMING_THICKNESS_MM, heights);
      continue;
    }
    let footprint = [
      getLinePoint(centerline, startMm, offsetMm - HALF_THICKNESS_MM),
      getLinePoint(centerline, endMm, offsetMm - HALF_THICKNESS_MM),
      getLinePoint(centerline, endMm, offsetMm + HALF_THICKNESS_MM),
      getLinePoint(centerline, startMm, offsetMm + HALF_THICKNESS_MM),
    ];
    if (startCut) footprint = clipPolygonToLine(footprint, startCut.line, direction);
    if (endCut) footprint = clipPolygonToLine(footprint, endCut.line, reverseVector(direction));
    if (getArea(footprint) >= MIN_PIECE_AREA_MM2) {
      builder.addFootprint(kind, footprint, direction, heights);
    }
  }
}
