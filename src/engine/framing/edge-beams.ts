/** The beams along the edges of a zone, in local coordinates and before any setback. */
import {
  BEAM_CANTILEVER_MM,
  SHARED_EDGE_REACH_MM,
  type Beam,
  type BeamEnd,
  type Post,
} from './beam';
import { createCut, type Board, type BoardEnd } from './board';
import { getCyclicItem, getTurnSine } from './boundary';
import { HALF_THICKNESS_MM, type FrameSettings } from './frame-settings';
import {
  createBisector,
  isNearlyStraight,
  isSharpNotch,
  isSideOutOfReach,
  type EdgeBoard,
} from './perimeter';
import type { ZoneEdge } from './zone-edges';
import {
  getCrossingStation,
  getLinePoint,
  intersectLines,
  offsetLine,
  projectPoint,
  type Line,
} from '../geometry/line';
import {
  getDirection,
  getDistance,
  getDotProduct,
  getPerpendicular,
  subtractPoints,
  type Point,
} from '../geometry/point';
import { reverseVector } from '../geometry/vector';

export type EdgeBeam = Beam & {
  /** True for a dropped beam that is square to the joists and lies between two sides. */
  canSetBack: boolean;
};

/** A corner of the zone, seen from `edge`. `first` and `second` are its edges in boundary order. */
type BeamCorner = { edge: ZoneEdge; neighbor: ZoneEdge; first: ZoneEdge; second: ZoneEdge };

/** The end of a centerline, and the line along which the beam is cut there. */
type EndPosition = { point: Point; cutLine?: Line; overrunMm?: number };

/** How far a steep beam runs on under the end joist that it carries. */
const END_JOIST_SEAT_MM = 100;
/** Distance from the house at which a post's footing clears the wall. */
const HOUSE_CLEARANCE_MM = 200;
/** A corner post is at most this far from the end of its beam's centerline. */
const MAX_CORNER_OVERHANG_MM = 135;
/** A post is square to its beam at a corner within 25 degrees of a right angle. */
const MIN_SQUARE_CORNER_SINE = 0.9;

/** Few joists end on a steep edge, so its beam lies directly under the rim to carry it. */
function getInsetMm(edge: ZoneEdge, settings: FrameSettings): number {
  return edge.isSteep ? settings.beamWidthMm / 2 : settings.beamInsetMm;
}

function findEndAtBeam({ first, second }: BeamCorner, settings: FrameSettings): EndPosition {
  const firstInsetMm = getInsetMm(first, settings);
  const secondInsetMm = getInsetMm(second, settings);
  const bisector = createBisector(first.end, first.direction, second.direction);
  const point = isNearlyStraight(first, second)
    ? intersectLines(offsetLine(first, Math.max(firstInsetMm, secondInsetMm)), bisector)
    : intersectLines(offsetLine(first, firstInsetMm), offsetLine(second, secondInsetMm));
  return { point, cutLine: { origin: point, direction: bisector.direction } };
}

/** The beam stops at the ledger's miter, or earlier where its first post must clear the house. */
function findEndAtLedger(
  { edge, neighbor, first, second }: BeamCorner,
  centerline: Line,
): EndPosition {
  const cutLine = createBisector(first.end, first.direction, second.direction);
  const point = intersectLines(centerline, cutLine);
  const isAcute =
    getTurnSine(first, second) > 0 && getDotProduct(first.direction, second.direction) < 0;
  if (!isAcute) return { point, cutLine };

  const inward = {
    origin: point,
    direction: edge === second ? edge.direction : reverseVector(edge.direction),
  };
  const retractionMm =
    getCrossingStation(inward, offsetLine(neighbor, HOUSE_CLEARANCE_MM)) - BEAM_CANTILEVER_MM;
  return { point: getLinePoint(inward, Math.max(0, retractionMm)) };
}

function findEndAtSide(
  { edge, neighbor, first, second }: BeamCorner,
  centerline: Line,
): EndPosition {
  const isConvex = getTurnSine(first, second) > 0;
  const isOutOfReach = isSideOutOfReach(edge, neighbor, isConvex);
  if (!isConvex) {
    return {
      point: isOutOfReach
        ? projectPoint(centerline, first.end)
        : intersectLines(centerline, neighbor),
    };
  }
  if (!edge.isSteep) return { point: intersectLines(centerline, neighbor), cutLine: neighbor };
  const point = isOutOfReach
    ? projectPoint(centerline, first.end)
    : intersectLines(centerline, offsetLine(neighbor, HALF_THICKNESS_MM));
  return { point, cutLine: neighbor, overrunMm: END_JOIST_SEAT_MM };
}

function findDroppedEnd(corner: BeamCorner, settings: FrameSettings): EndPosition {
  const { edge, neighbor, first, second } = corner;
  const centerline = offsetLine(edge, getInsetMm(edge, settings));
  if (neighbor.role === 'side') return findEndAtSide(corner, centerline);
  if (isSharpNotch(first, second)) return { point: projectPoint(centerline, first.end) };
  return neighbor.role === 'ledger'
    ? findEndAtLedger(corner, centerline)
    : findEndAtBeam(corner, settings);
}

/** Returns undefined when the edge is so short that its two corners leave no room for a beam. */
function createDroppedBoard(
  startCorner: BeamCorner,
  endCorner: BeamCorner,
  settings: FrameSettings,
): Board | undefined {
  const start = findDroppedEnd(startCorner, settings);
  const end = findDroppedEnd(endCorner, settings);
  const lengthMm = getDotProduct(
    subtractPoints(end.point, start.point),
    startCorner.edge.direction,
  );
  if (lengthMm < settings.beamWidthMm) return undefined;

  const direction = getDirection(start.point, end.point);
  const createEnd = ({ point, cutLine, overrunMm }: EndPosition): BoardEnd => {
    if (!cutLine) return { point, cut: null };
    const cut = overrunMm
      ? { line: cutLine, overrunMm }
      : createCut(cutLine, direction, settings.beamWidthMm);
    return { point, cut };
  };
  return { start: createEnd(start), end: createEnd(end), direction };
}

/** Returns null where the beam has a free end. */
function findCornerPostCenter(
  corner: BeamCorner,
  endPoint: Point,
  settings: FrameSettings,
): Point | null {
  const { edge, neighbor, first, second } = corner;
  if (neighbor.role === 'beam') return isSharpNotch(first, second) ? null : endPoint;
  const isConvex = getTurnSine(first, second) > 0;
  if (neighbor.role === 'ledger' || neighbor.isShared || !isConvex || edge.isSquare) return null;
  if (isSideOutOfReach(edge, neighbor, isConvex)) return endPoint;

  const centerline = { origin: endPoint, direction: edge.direction };
  const center = intersectLines(centerline, offsetLine(neighbor, settings.beamInsetMm));
  return getDistance(center, endPoint) <= MAX_CORNER_OVERHANG_MM ? center : null;
}

function createCornerPost(
  corner: BeamCorner,
  endPoint: Point,
  settings: FrameSettings,
): Post | null {
  const center = findCornerPostCenter(corner, endPoint, settings);
  if (!center) return null;
  const { first, second } = corner;
  const widthDirection =
    Math.abs(getTurnSine(first, second)) > MIN_SQUARE_CORNER_SINE
      ? getPerpendicular(first.direction)
      : createBisector(center, first.direction, second.direction).direction;
  return { center, widthDirection };
}

function createBeamEnd(
  corner: BeamCorner,
  { point, cut }: BoardEnd,
  settings: FrameSettings,
): BeamEnd {
  const reachMm = corner.neighbor.isShared ? SHARED_EDGE_REACH_MM : 0;
  return { point, cut, cornerPost: createCornerPost(corner, point, settings), reachMm };
}

function isOutlineSide({ role, isShared }: ZoneEdge): boolean {
  return role === 'side' && !isShared;
}

/** A flush beam takes the place of the rim, so its position is that of the perimeter board. */
export function layoutEdgeBeams(
  edges: readonly ZoneEdge[],
  perimeterBoards: readonly EdgeBoard[],
  settings: FrameSettings,
): EdgeBeam[] {
  return edges.flatMap((edge, index): EdgeBeam | [] => {
    if (edge.role !== 'beam') return [];
    const previous = getCyclicItem(edges, index - 1);
    const next = getCyclicItem(edges, index + 1);
    const startCorner = { edge, neighbor: previous, first: previous, second: edge };
    const endCorner = { edge, neighbor: next, first: edge, second: next };
    const board = settings.isFlush
      ? perimeterBoards.find((candidate) => candidate.edge === edge)
      : createDroppedBoard(startCorner, endCorner, settings);
    if (!board) return [];
    return {
      start: createBeamEnd(startCorner, board.start, settings),
      end: createBeamEnd(endCorner, board.end, settings),
      direction: board.direction,
      spanDirection: { x: 0, y: Math.sign(edge.direction.x) },
      canSetBack:
        !settings.isFlush && edge.isSquare && isOutlineSide(previous) && isOutlineSide(next),
    };
  });
}
