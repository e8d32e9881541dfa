/** Finds the outermost two supports of each joist line. */
import type { EdgeBeam } from './edge-beams';
import { HALF_THICKNESS_MM } from './frame-settings';
import type { JoistLine } from './joist-lines';
import type { Face } from './perimeter';
import { clampValue } from '../geometry/clamp-value';
import { TOLERANCE_MM } from '../units/units';

/** y is on the centerline of `beam`, or on the face of the ledger when `beam` is null. */
export type JoistSupport = { y: number; beam: EdgeBeam | null };

/**
 * `first` has the lesser y. splitYs holds the interior beams between the two, in ascending order.
 */
export type JoistSpan = {
  line: JoistLine;
  first: JoistSupport;
  last: JoistSupport;
  splitYs: number[];
};

type BeamRange = { beam: EdgeBeam; minX: number; maxX: number };

/** In a sharp corner that no beam reaches, a piece up to this long is nailed in as blocking. */
const MAX_CORNER_BLOCK_MM = 610;

function createBeamRange(beam: EdgeBeam, beamWidthMm: number): BeamRange {
  const marginMm = (Math.abs(beam.direction.y) * beamWidthMm) / 2 + HALF_THICKNESS_MM / 2;
  return {
    beam,
    minX: Math.min(beam.start.point.x, beam.end.point.x) - marginMm,
    maxX: Math.max(beam.start.point.x, beam.end.point.x) + marginMm,
  };
}

function findBeamSupport(
  line: JoistLine,
  beam: EdgeBeam,
  beamWidthMm: number,
): JoistSupport | null {
  const { start, end, direction } = beam;
  const fraction = (line.x - start.point.x) / (end.point.x - start.point.x);
  const deltaY = end.point.y - start.point.y;
  const nearestY = start.point.y + deltaY * clampValue(fraction, 0, 1);
  const marginMm = (beamWidthMm / 2 + TOLERANCE_MM) / Math.abs(direction.x);
  if (nearestY < line.start.y - marginMm || nearestY > line.end.y + marginMm) return null;
  const y = clampValue(
    start.point.y + deltaY * fraction,
    nearestY - beamWidthMm,
    nearestY + beamWidthMm,
  );
  // The centerline of a steep beam crosses the joist's far beyond the point where they meet.
  return { y: clampValue(y, line.start.y - beamWidthMm, line.end.y + beamWidthMm), beam };
}

/** A line that is nailed in as blocking gets no span. */
export function findJoistSpans(
  lines: readonly JoistLine[],
  faces: readonly Face[],
  beams: readonly EdgeBeam[],
  beamWidthMm: number,
): JoistSpan[] {
  const ranges = beams.map((beam) => createBeamRange(beam, beamWidthMm));
  const spans: JoistSpan[] = [];
  for (const line of lines) {
    const supports: JoistSupport[] = [];
    if (faces[line.start.faceIndex].isLedger) supports.push({ y: line.start.y, beam: null });
    if (faces[line.end.faceIndex].isLedger) supports.push({ y: line.end.y, beam: null });
    for (let index = 0; index < ranges.length; index++) {
      const range = ranges[index];
      if (line.x < range.minX || line.x > range.maxX) continue;
      const support = findBeamSupport(line, range.beam, beamWidthMm);
      if (support) supports.push(support);
    }
    if (supports.length < 2) {
      if (line.end.y - line.start.y <= MAX_CORNER_BLOCK_MM) continue;
      // The joist ends on a miter. The structural check measures whether it bears there.
      const spanSign = supports[0]?.beam?.spanDirection?.y;
      if (spanSign !== 1) supports.push({ y: line.start.y, beam: null });
      if (spanSign !== -1) supports.push({ y: line.end.y, beam: null });
    }
    supports.sort((a, b) => a.y - b.y);
    spans.push({ line, first: supports[0], last: supports[supports.length - 1], splitYs: [] });
  }
  return spans;
}
