/** Positions a dropped beam under its edge, and ends it according to each adjacent edge. */
import { BEAM_CANTILEVER_MM, HOUSE_CLEARANCE_MM } from './beam';
import { getInwardDirection, isAcuteCorner, type BeamCorner } from './beam-corner';
import { createCut, type Board, type BoardEnd } from './board';
import { getTurnSine } from './boundary';
import { HALF_THICKNESS_MM, type FrameSettings } from './frame-settings';
import {
  createBisector,
  isNearlyStraight,
  isSharpNotch,
  isSideIntersectionTooFar,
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
  movePoint,
  subtractPoints,
  type Point,
} from '../geometry/point';
import { FRAMING_THICKNESS_MM } from '../members/lumber';

/**
 * The end of a centerline. The beam is cut along cutLine, or square with a corner off at trimLine.
 */
type EndPosition = { point: Point; cutLine?: Line; trimLine?: Line };

/** How far a steep beam runs on under the end joist that it carries. */
const END_JOIST_SEAT_MM = 100;
/** The tip of a sharper miter is cut off square. */
const MAX_OVERRUN_MM = 60;
/** A square end that is closer than this to the miter would touch the ledger. */
const MIN_RETRACTION_MM = 150;
/** A beam within 30 degrees of square to the joists ends in one cut along the side. */
const MAX_FULL_CUT_SINE = 0.51;

/** Few joists end on a steep edge, so its beam lies directly under the rim to carry it. */
function getInsetMm(edge: ZoneEdge, settings: FrameSettings): number {
  return edge.isSteep
    ? Math.max(settings.beamWidthMm / 2, FRAMING_THICKNESS_MM)
    : settings.beamInsetMm;
}

function findEndAtBeam(corner: BeamCorner, settings: FrameSettings): EndPosition {
  const { first, second } = corner;
  const firstInsetMm = isAcuteCorner(corner) ? settings.beamInsetMm : getInsetMm(first, settings);
  const secondInsetMm = isAcuteCorner(corner) ? settings.beamInsetMm : getInsetMm(second, settings);
  const bisector = createBisector(first.end, first.direction, second.direction);
  const point = isNearlyStraight(first, second)
    ? intersectLines(offsetLine(first, Math.max(firstInsetMm, secondInsetMm)), bisector)
    : intersectLines(offsetLine(first, firstInsetMm), offsetLine(second, secondInsetMm));
  const miter = { origin: point, direction: bisector.direction };
  // In an acute corner, the tips of the miter would overhang the post.
  return isAcuteCorner(corner) ? { point, trimLine: miter } : { point, cutLine: miter };
}

/** The beam stops at the ledger's miter, or earlier where its first post must clear the house. */
function findEndAtLedger(corner: BeamCorner, centerline: Line): EndPosition {
  const { neighbor, first, second } = corner;
  const cutLine = createBisector(first.end, first.direction, second.direction);
  const point = intersectLines(centerline, cutLine);
  if (!isAcuteCorner(corner)) return { point, cutLine };

  const inward = { origin: point, direction: getInwardDirection(corner) };
  const retractionMm =
    getCrossingStation(inward, offsetLine(neighbor, HOUSE_CLEARANCE_MM)) - BEAM_CANTILEVER_MM;
  return retractionMm > MIN_RETRACTION_MM
    ? { point: getLinePoint(inward, retractionMm) }
    : { point, cutLine };
}

/**
 * Returns an end that passes the corner, to carry a joist that ends on the square end of the rim.
 */
function createSeatEnd(corner: BeamCorner, centerline: Line, trimLine: Line): EndPosition {
  const cornerPoint = projectPoint(centerline, corner.first.end);
  return {
    point: movePoint(cornerPoint, getInwardDirection(corner), -END_JOIST_SEAT_MM),
    trimLine,
  };
}

/** At an inside corner the beam stops at the face of the end joist, which runs on past it. */
function findEndAtInsideCorner(corner: BeamCorner, centerline: Line): EndPosition {
  const { edge, neighbor, first } = corner;
  if (isSideIntersectionTooFar(edge, neighbor, false)) {
    return createSeatEnd(corner, centerline, neighbor);
  }
  const facePoint = intersectLines(centerline, neighbor);
  if (!edge.isSteep) return { point: facePoint, cutLine: neighbor };
  const cornerPoint = projectPoint(centerline, first.end);
  const isFaceTooFar = getDistance(cornerPoint, facePoint) > getDistance(edge.start, edge.end) / 2;
  return { point: isFaceTooFar ? cornerPoint : facePoint };
}

/** At an outside corner the beam runs under the end joist and is trimmed to the outline. */
function findEndAtOutsideCorner(corner: BeamCorner, centerline: Line): EndPosition {
  const { edge, neighbor } = corner;
  if (isSideIntersectionTooFar(edge, neighbor, true)) {
    return createSeatEnd(corner, centerline, neighbor);
  }
  if (Math.abs(edge.direction.y) < MAX_FULL_CUT_SINE) {
    return { point: intersectLines(centerline, neighbor), cutLine: neighbor };
  }
  const joistPoint = intersectLines(centerline, offsetLine(neighbor, HALF_THICKNESS_MM));
  const point = movePoint(joistPoint, getInwardDirection(corner), -HALF_THICKNESS_MM);
  return { point, trimLine: neighbor };
}

function findEndAtNeighbor(
  corner: BeamCorner,
  centerline: Line,
  settings: FrameSettings,
): EndPosition {
  const { neighbor, first, second } = corner;
  if (neighbor.role === 'side') {
    const isConvex = getTurnSine(first, second) > 0;
    return isConvex
      ? findEndAtOutsideCorner(corner, centerline)
      : findEndAtInsideCorner(corner, centerline);
  }
  if (isSharpNotch(first, second)) {
    const bisector = createBisector(first.end, first.direction, second.direction);
    return createSeatEnd(corner, centerline, bisector);
  }
  return neighbor.role === 'ledger'
    ? findEndAtLedger(corner, centerline)
    : findEndAtBeam(corner, settings);
}

/** Where the corner is a spike too narrow for the beam, the beam runs to the base of that spike. */
function findDroppedEnd(corner: BeamCorner, settings: FrameSettings): EndPosition {
  const { edge, neighbor, first } = corner;
  const centerline = offsetLine(edge, getInsetMm(edge, settings));
  const end = findEndAtNeighbor(corner, centerline, settings);
  if (!isAcuteCorner(corner)) return end;
  const base = projectPoint(centerline, neighbor === first ? neighbor.start : neighbor.end);
  const isBeyondBase =
    getDistance(first.end, end.point) > getDistance(neighbor.start, neighbor.end);
  return isBeyondBase ? { point: base } : end;
}

/** Returns undefined when the edge is so short that its two corners leave no room for a beam. */
export function createDroppedBoard(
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
    const cut = cutLine ? createCut(cutLine, direction, settings.beamWidthMm) : null;
    return {
      point,
      cut: cut && { line: cut.line, overrunMm: Math.min(cut.overrunMm, MAX_OVERRUN_MM) },
    };
  };
  return { start: createEnd(start), end: createEnd(end), direction };
}
