import type { Post } from './beam';
import { isAcuteCorner, type BeamCorner } from './beam-corner';
import { getTurnSine } from './boundary';
import type { FrameSettings } from './frame-settings';
import { createBisector, isSharpNotch, isSideIntersectionTooFar } from './perimeter';
import { getLinePoint, intersectLines, offsetLine, projectPoint } from '../geometry/line';
import { getDistance, getPerpendicular, type Point } from '../geometry/point';

/** A corner post is at most this far from the end of its beam's centerline. */
const MAX_CORNER_OVERHANG_MM = 125;
/** A post is square to its beam at a corner within 25 degrees of a right angle. */
const MIN_SQUARE_CORNER_SINE = 0.9;

/** Returns null where the beam has a free end. */
function findCornerPostCenter(
  corner: BeamCorner,
  endPoint: Point,
  settings: FrameSettings,
): Point | null {
  const { edge, neighbor, first, second } = corner;
  if (neighbor.role === 'beam') return isSharpNotch(first, second) ? null : endPoint;
  const isConvex = getTurnSine(first, second) > 0;
  if (neighbor.isHouse || neighbor.isShared || !isConvex || edge.isSquare) return null;

  const centerline = { origin: endPoint, direction: edge.direction };
  if (isSideIntersectionTooFar(edge, neighbor, isConvex)) {
    return projectPoint(centerline, first.end);
  }
  const center = intersectLines(centerline, offsetLine(neighbor, settings.beamInsetMm));
  return getDistance(center, endPoint) <= MAX_CORNER_OVERHANG_MM ? center : null;
}

export function createCornerPost(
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
    [first, second].find((edge) => edge.isSteep) ??
    (isSquareCorner || isAcuteCorner(corner) ? corner.edge : null);
  return {
    center,
    widthDirection: alignedEdge ? getPerpendicular(alignedEdge.direction) : bisector.direction,
  };
}
