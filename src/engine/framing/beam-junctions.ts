/** Joins the end of one beam to the side of another, across zones too. */
import type { Beam, BeamEnd } from './beam';
import { createCut, getBoardLengthMm, getCenterline } from './board';
import type { FrameSettings } from './frame-settings';
import {
  getCrossingStation,
  getLinePoint,
  getStation,
  intersectLines,
  offsetLine,
  type Line,
} from '../geometry/line';
import { getCrossProduct, type Point } from '../geometry/point';
import { reverseVector } from '../geometry/vector';

/** `beam` ends on the side of `host`; their centerlines cross at `point`. */
export type Junction = { beam: Beam; host: Beam; point: Point };

/** Beams that meet at less than 20 degrees have no room for a common post. */
const MIN_JUNCTION_SINE = Math.sin(Math.PI / 9);

/** `ray` starts at an end of `beam` and points away from the beam. */
function findJunction(
  beam: Beam,
  ray: Line,
  reachMm: number,
  beams: readonly Beam[],
  settings: FrameSettings,
): Junction | null {
  let nearest: Junction | null = null;
  let maxDistanceMm = reachMm;
  for (const host of beams) {
    if (Math.abs(getCrossProduct(ray.direction, host.direction)) < MIN_JUNCTION_SINE) continue;
    const centerline = getCenterline(host);
    const distanceMm = getCrossingStation(ray, centerline);
    if (distanceMm < -settings.beamWidthMm || distanceMm > maxDistanceMm) continue;
    const point = getLinePoint(ray, distanceMm);
    const stationMm = getStation(centerline, point);
    if (Math.max(-stationMm, stationMm - getBoardLengthMm(host)) > settings.beamInsetMm) continue;
    nearest = { beam, host, point };
    maxDistanceMm = distanceMm;
  }
  return nearest;
}

function cutEndAtHost(end: BeamEnd, ray: Line, host: Beam, beamWidthMm: number): void {
  const sideSign = Math.sign(getCrossProduct(ray.direction, host.direction));
  const face = offsetLine(getCenterline(host), (sideSign * beamWidthMm) / 2);
  end.point = intersectLines(ray, face);
  end.cut = createCut(face, ray.direction, beamWidthMm);
}

/** Moves each end of `beams` that has another beam within its reachMm to the face of that beam. */
export function joinBeams(beams: readonly Beam[], settings: FrameSettings): Junction[] {
  const junctions: Junction[] = [];
  const joinEnd = (beam: Beam, end: BeamEnd, direction: Point): void => {
    const ray = { origin: end.point, direction };
    const junction = findJunction(beam, ray, end.reachMm, beams, settings);
    if (!junction) return;
    cutEndAtHost(end, ray, junction.host, settings.beamWidthMm);
    junctions.push(junction);
  };
  for (const beam of beams) {
    if (beam.start.reachMm > 0) joinEnd(beam, beam.start, reverseVector(beam.direction));
    if (beam.end.reachMm > 0) joinEnd(beam, beam.end, beam.direction);
  }
  return junctions;
}
