/** Joins the end of one beam to the side of another, across zones too. */
import { HOUSE_CLEARANCE_MM, type Beam, type BeamEnd } from './beam';
import { createCut, getBoardLengthMm, getCenterline, type Cut } from './board';
import { HALF_THICKNESS_MM, type FrameSettings } from './frame-settings';
import {
  getCrossingStation,
  getLinePoint,
  getStation,
  offsetLine,
  type Line,
} from '../geometry/line';
import { getCrossProduct, type Point } from '../geometry/point';
import { getDistanceToSegment, type Segment } from '../geometry/segment';
import { reverseVector } from '../geometry/vector';
import { FRAMING_THICKNESS_MM } from '../members/lumber';
import { TOLERANCE_MM } from '../units/units';

/** A beam ends on the side of `host`; their centerlines cross at `point`. */
export type Junction = { host: Beam; point: Point };

/** Where the ray from a beam's end meets `host`. Stations are measured along that ray. */
type HostCrossing = {
  host: Beam;
  centerlineStationMm: number;
  faceStationMm: number;
  cut: Cut | null;
  /** How far the ray passes beyond the nearer end of the host; 0 between its ends. */
  missDistanceMm: number;
};

/** Beams that meet at less than 15 degrees have no room for a common post. */
const MIN_JUNCTION_SINE = Math.sin(Math.PI / 12);

function findHostCrossing(
  ray: Line,
  maxExtensionMm: number,
  host: Beam,
  { beamWidthMm }: FrameSettings,
): HostCrossing | null {
  const sine = getCrossProduct(ray.direction, host.direction);
  if (Math.abs(sine) < MIN_JUNCTION_SINE) return null;
  const centerline = getCenterline(host);
  const centerlineStationMm = getCrossingStation(ray, centerline);
  const maxGapMm = beamWidthMm / Math.abs(sine);
  if (centerlineStationMm < -beamWidthMm || centerlineStationMm > maxExtensionMm + maxGapMm) {
    return null;
  }

  const hostStationMm = getStation(centerline, getLinePoint(ray, centerlineStationMm));
  const missDistanceMm = Math.max(0, -hostStationMm, hostStationMm - getBoardLengthMm(host));
  if (missDistanceMm > maxGapMm) return null;

  const face = offsetLine(centerline, (Math.sign(sine) * beamWidthMm) / 2);
  const cut = createCut(face, ray.direction, beamWidthMm);
  const faceStationMm = getCrossingStation(ray, face);
  // The beam may end before its last joist only if `host` lies under that joist.
  if (missDistanceMm > 0 && faceStationMm < -FRAMING_THICKNESS_MM) return null;
  const crossing = { host, centerlineStationMm, faceStationMm, cut, missDistanceMm };
  return getShortPointStation(crossing) <= maxExtensionMm ? crossing : null;
}

function getShortPointStation({ faceStationMm, cut }: HostCrossing): number {
  return faceStationMm - (cut?.overrunMm ?? 0);
}

/**
 * Moves `end` of `beam` to the face of the beam that it meets within end.maxExtensionMm, if any.
 */
function joinEnd(
  beam: Beam,
  end: BeamEnd,
  beams: readonly Beam[],
  walls: readonly Segment[],
  settings: FrameSettings,
): Junction | null {
  const ray = {
    origin: end.point,
    direction: end === beam.end ? beam.direction : reverseVector(beam.direction),
  };
  const crossings: HostCrossing[] = [];
  for (const host of beams) {
    const crossing = findHostCrossing(ray, end.maxExtensionMm, host, settings);
    if (crossing) crossings.push(crossing);
  }
  if (crossings.length === 0) return null;

  const [crossing, otherCrossing] = crossings.sort(
    (a, b) =>
      Math.round(a.missDistanceMm - b.missDistanceMm) ||
      Math.round(a.centerlineStationMm - b.centerlineStationMm),
  );
  const point = getLinePoint(ray, crossing.centerlineStationMm);
  // No post stands this close to the house, so the beam is cut where it meets the host but not extended.
  const isNearHouse = walls.some((wall) => getDistanceToSegment(point, wall) < HOUSE_CLEARANCE_MM);
  if (isNearHouse && getShortPointStation(crossing) > 0) return null;

  const isInsideCorner =
    crossings.length > 1 &&
    otherCrossing.centerlineStationMm > crossing.centerlineStationMm - TOLERANCE_MM;
  // No single cut fits between two hosts, so the beam ends square if that keeps its last joist.
  const squareStationMm = Math.min(...crossings.map(getShortPointStation));
  const isSquare = isInsideCorner && squareStationMm > -HALF_THICKNESS_MM;
  end.point = getLinePoint(ray, isSquare ? squareStationMm : crossing.faceStationMm);
  end.cut = isSquare ? null : crossing.cut;
  return isNearHouse ? null : { host: crossing.host, point };
}

/** Mutates each end of `beams` that meets another beam, and returns those junctions. */
export function joinBeams(
  beams: readonly Beam[],
  walls: readonly Segment[],
  settings: FrameSettings,
): Junction[] {
  return beams.flatMap((beam) =>
    [beam.start, beam.end]
      .filter((end) => end.maxExtensionMm > 0)
      .flatMap((end) => joinEnd(beam, end, beams, walls, settings) ?? []),
  );
}
