/** The boards around a zone at joist level: ledgers, and rims or flush beams. */
import { createCut, getBoardLengthMm, type Board, type BoardEnd } from './board';
import { getTurnSine } from './boundary';
import type { FrameSettings } from './frame-settings';
import type { ZoneEdge } from './zone-edges';
import { getCyclicItem } from '../geometry/cyclic-item';
import { intersectLines, offsetLine, projectPoint, type Line } from '../geometry/line';
import {
  getDirection,
  getDistance,
  getDotProduct,
  getPerpendicular,
  type Point,
} from '../geometry/point';
import type { Segment } from '../geometry/segment';
import { getMiterNormal } from '../geometry/vector';
import { FRAMING_THICKNESS_MM } from '../members/lumber';
import { TOLERANCE_MM } from '../units/units';

export type EdgeBoard = Board & { edge: ZoneEdge };

/** An edge of the polygon that the joists fill: a side, or an inner or end face of a board. */
export type Face = Segment & { isLedger: boolean };

export type Perimeter = { boards: EdgeBoard[]; faces: Face[] };

/** The strip that a board occupies inside its edge. A side has no board, and a widthMm of 0. */
type Strip = { edge: ZoneEdge; widthMm: number };

/** At a notch sharper than 30 degrees, a miter would reach far into the deck. */
const MIN_MITER_COSINE = -Math.cos(Math.PI / 6);
/** Boards of different widths have no miter unless they turn by at least 40 degrees. */
const MAX_UNEQUAL_MITER_COSINE = Math.cos((40 * Math.PI) / 180);

export function isSharpNotch(edge: ZoneEdge, next: ZoneEdge): boolean {
  return (
    getTurnSine(edge, next) < 0 && getDotProduct(edge.direction, next.direction) < MIN_MITER_COSINE
  );
}

export function isNearlyStraight(edge: ZoneEdge, next: ZoneEdge): boolean {
  return getDotProduct(edge.direction, next.direction) > MAX_UNEQUAL_MITER_COSINE;
}

/** Returns the line through `origin` that bisects the corner between two consecutive directions. */
export function createBisector(origin: Point, direction: Point, nextDirection: Point): Line {
  return {
    origin,
    direction: getPerpendicular(getMiterNormal(direction, nextDirection)),
  };
}

/** Returns true when a board on `edge` would intersect `side` far beyond their corner. */
export function isSideIntersectionTooFar(
  edge: ZoneEdge,
  side: ZoneEdge,
  isConvex: boolean,
): boolean {
  return edge.isSteep && isConvex === getDotProduct(edge.direction, side.direction) > 0;
}

/** Returns the line along which both boards of a corner are cut, or null for square ends. */
function findJointLine(strip: Strip, nextStrip: Strip): Line | null {
  const { edge } = strip;
  const { edge: next } = nextStrip;
  const isConvex = getTurnSine(edge, next) > 0;
  if (edge.role === 'side' && next.role === 'side') return null;
  if (edge.role === 'side') return isSideIntersectionTooFar(next, edge, isConvex) ? null : edge;
  if (next.role === 'side') return isSideIntersectionTooFar(edge, next, isConvex) ? null : next;
  if (isSharpNotch(edge, next)) return null;

  if (strip.widthMm === nextStrip.widthMm || isNearlyStraight(edge, next)) {
    return createBisector(edge.end, edge.direction, next.direction);
  }
  const innerCorner = intersectLines(
    offsetLine(edge, strip.widthMm),
    offsetLine(next, nextStrip.widthMm),
  );
  return { origin: edge.end, direction: getDirection(edge.end, innerCorner) };
}

/** Returns where the line offsetMm inside `edge` ends at `vertex`. */
function findEndPoint(edge: ZoneEdge, offsetMm: number, vertex: Point, joint: Line | null): Point {
  const line = offsetLine(edge, offsetMm);
  return joint ? intersectLines(line, joint) : projectPoint(line, vertex);
}

function createBoardEnd({ edge, widthMm }: Strip, vertex: Point, joint: Line | null): BoardEnd {
  return {
    point: findEndPoint(edge, widthMm / 2, vertex, joint),
    cut: joint && createCut(joint, edge.direction, widthMm),
  };
}

/** Returns the vertices of the joists' polygon at the corner between two strips. */
function findInnerCorners(strip: Strip, nextStrip: Strip, joint: Line | null): Point[] {
  // A side that is itself the joint line has no end of its own.
  const strips = [strip, nextStrip].filter(({ edge }) => edge !== joint);
  const corners = strips.map(({ edge, widthMm }) =>
    findEndPoint(edge, widthMm, strip.edge.end, joint),
  );
  const isSinglePoint = getDistance(corners[0], corners[corners.length - 1]) < TOLERANCE_MM;
  return isSinglePoint ? [corners[0]] : corners;
}

function getBoardWidthMm({ role }: ZoneEdge, { isFlush, beamWidthMm }: FrameSettings): number {
  if (role === 'side') return 0;
  return role === 'beam' && isFlush ? beamWidthMm : FRAMING_THICKNESS_MM;
}

export function layoutPerimeter(edges: readonly ZoneEdge[], settings: FrameSettings): Perimeter {
  const strips = edges.map((edge) => ({ edge, widthMm: getBoardWidthMm(edge, settings) }));
  // Joint i and its inner corners are at the end of edge i.
  const joints = strips.map((strip, index) =>
    findJointLine(strip, getCyclicItem(strips, index + 1)),
  );
  const innerCorners = strips.map((strip, index) =>
    findInnerCorners(strip, getCyclicItem(strips, index + 1), joints[index]),
  );

  const boards: EdgeBoard[] = [];
  const faces: Face[] = [];
  strips.forEach((strip, index) => {
    const { edge } = strip;
    const startCorners = getCyclicItem(innerCorners, index - 1);
    const endCorners = innerCorners[index];
    const isLedger = edge.role === 'ledger';
    faces.push({ start: startCorners[startCorners.length - 1], end: endCorners[0], isLedger });
    if (endCorners.length > 1) {
      faces.push({ start: endCorners[0], end: endCorners[1], isLedger: false });
    }
    if (edge.role === 'side') return;

    const start = createBoardEnd(strip, edge.start, getCyclicItem(joints, index - 1));
    const end = createBoardEnd(strip, edge.end, joints[index]);
    const board = { start, end, direction: edge.direction, edge };
    if (getBoardLengthMm(board) > FRAMING_THICKNESS_MM) boards.push(board);
  });
  return { boards, faces };
}
