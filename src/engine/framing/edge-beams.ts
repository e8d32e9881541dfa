/** The beams along the edges of a zone, in local coordinates and before any setback. */
import {
  BEAM_CANTILEVER_MM,
  HOUSE_CLEARANCE_MM,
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
  movePoint,
  subtractPoints,
  type Point,
} from '../geometry/point';
import { reverseVector } from '../geometry/vector';
import { FRAMING_THICKNESS_MM } from '../members/lumber';

export type EdgeBeam = Beam & {
  /** True for a dropped beam that is square to the joists and lies between two sides. */
  canSetBack: boolean;
};

/** A corner of the zone, seen from `edge`. `first` and `second` are its edges in boundary order. */
type BeamCorner = { edge: ZoneEdge; neighbor: ZoneEdge; first: ZoneEdge; second: ZoneEdge };

/** The end of a centerline. The beam is cut along cutLine, or square with a corner off at trimLine. */
type EndPosition = { point: Point; cutLine?: Line; trimLine?: Line };

/** How far a steep beam runs on under the end joist that it carries. */
const END_JOIST_SEAT_MM = 100;

/** A square end that is closer than this to the miter would touch the ledger. */
const MIN_RETRACTION_MM = 150;
/** A corner is acute below 80 degrees. */
const MIN_ACUTE_COSINE = Math.cos((80 * Math.PI) / 180);
/** A corner post is at most this far from the end of its beam's centerline. */
const MAX_CORNER_OVERHANG_MM = 125;
/** A beam within 30 degrees of square to the joists ends in one cut along the side. */
const MAX_FULL_CUT_SINE = 0.51;
/** A post is square to its beam at a corner within 25 degrees of a right angle. */
const MIN_SQUARE_CORNER_SINE = 0.9;

/** Few joists end on a steep edge, so its beam lies directly under the rim to carry it. */
function getInsetMm(edge: ZoneEdge, settings: FrameSettings): number {
  return edge.isSteep
    ? Math.max(settings.beamWidthMm / 2, FRAMING_THICKNESS_MM)
    : settings.beamInsetMm;
}

/** Returns the direction from the corner along `edge`. */
function getInwardDirection({ edge, second }: BeamCorner): Point {
  return edge === second ? edge.direction : reverseVector(edge.direction);
}

function isAcuteCorner({ first, second }: BeamCorner): boolean {
  return (
    getTurnSine(first, second) > 0 &&
    getDotProduct(first.direction, second.direction) < -MIN_ACUTE_COSINE
  );
}

function findEndAtBeam(corner: BeamCorner, settings: FrameSettings): EndPosition {
  const { first, second } = corner;
  const firstInsetMm = isAcuteCorner(corner) ? settings.beamInsetMm : getInsetMm(first, settings);
  const secondInsetMm = isAcuteCorner(corner) ? settings.beamInsetMm : getInsetMm(second, settings);
  const bisector = createBisector(first.end, first.direction, second.direction);
  const point = isNearlyStraight(first, second)
    ? intersectLines(offsetLine(first, Math.max(firstInsetMm, secondInsetMm)), bisector)
    : intersectLines(offsetLine(first, firstInsetMm), offsetLine(second, secondInsetMm));
  return { point, cutLine: { origin: point, direction: bisector.direction } };
}

/** The beam stops at the ledger's miter, or earlier where its first post must clear the house. */
function findEndAtLedger(corner: BeamCorner, centerline: Line): EndPosition {
  const { edge, neighbor, first, second } = corner;
  const cutLine = createBisector(first.end, first.direction, second.direction);
  const point = intersectLines(centerline, cutLine);
  if (!isAcuteCorner(corner)) return { point, cutLine };

  const inward = {
    origin: point,
    direction: getInwardDirection(corner),
  };
  const retractionMm =
    getCrossingStation(inward, offsetLine(neighbor, HOUSE_CLEARANCE_MM)) - BEAM_CANTILEVER_MM;
  return retractionMm > MIN_RETRACTION_MM
    ? { point: getLinePoint(inward, retractionMm) }
    : { point, cutLine };
}

/** At an inside corner the beam stops at the face of the end joist, which runs on past it. */
function findEndAtInsideCorner(
  { edge, neighbor, first }: BeamCorner,
  centerline: Line,
): EndPosition {
  const facePoint = intersectLines(centerline, neighbor);
  if (!edge.isSteep) return { point: facePoint, cutLine: neighbor };
  const cornerPoint = projectPoint(centerline, first.end);
  const isFaceTooFar =
    isSideOutOfReach(edge, neighbor, false) ||
    getDistance(cornerPoint, facePoint) > getDistance(edge.start, edge.end) / 2;
  return { point: isFaceTooFar ? cornerPoint : facePoint };
}

/** At an outside corner the beam runs under the end joist and is trimmed to the outline. */
function findEndAtOutsideCorner(corner: BeamCorner, centerline: Line): EndPosition {
  const { edge, neighbor, first } = corner;
  if (Math.abs(edge.direction.y) < MAX_FULL_CUT_SINE) {
    return { point: intersectLines(centerline, neighbor), cutLine: neighbor };
  }
  const inward = getInwardDirection(corner);
  const point = isSideOutOfReach(edge, neighbor, true)
    ? movePoint(projectPoint(centerline, first.end), inward, -END_JOIST_SEAT_MM)
    : movePoint(
        intersectLines(centerline, offsetLine(neighbor, HALF_THICKNESS_MM)),
        inward,
        -HALF_THICKNESS_MM,
      );
  return { point, trimLine: neighbor };
}

function findDroppedEnd(corner: BeamCorner, settings: FrameSettings): EndPosition {
  const { edge, neighbor, first, second } = corner;
  const centerline = offsetLine(edge, getInsetMm(edge, settings));
  if (neighbor.role === 'side') {
    const isConvex = getTurnSine(first, second) > 0;
    return isConvex
      ? findEndAtOutsideCorner(corner, centerline)
      : findEndAtInsideCorner(corner, centerline);
  }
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
  const createEnd = ({ point, cutLine, trimLine }: EndPosition): BoardEnd => {
    if (trimLine) return { point, cut: { line: trimLine, overrunMm: 0 } };
    return { point, cut: cutLine ? createCut(cutLine, direction, settings.beamWidthMm) : null };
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

  const centerline = { origin: endPoint, direction: edge.direction };
  if (isSideOutOfReach(edge, neighbor, isConvex)) return projectPoint(centerline, first.end);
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
  const bisector = createBisector(center, first.direction, second.direction);
  if (isAcuteCorner(corner) && corner.neighbor.role === 'beam') {
    // The corner is too narrow for a post under the miter, so the miter is at the post's face.
    const shiftMm = settings.hasPosts ? settings.postSection.widthMm / 2 : 0;
    return { center: getLinePoint(bisector, shiftMm), widthDirection: bisector.direction };
  }
  const isSquareCorner = Math.abs(getTurnSine(first, second)) > MIN_SQUARE_CORNER_SINE;
  const alignedEdge =
    [first, second].find((edge) => edge.isSteep) ?? (isSquareCorner ? first : null);
  return {
    center,
    widthDirection: alignedEdge ? getPerpendicular(alignedEdge.direction) : bisector.direction,
  };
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
