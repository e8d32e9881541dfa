/** Finds the outermost two supports of each joist line. */
import type { EdgeBeam } from './edge-beams';
import { HALF_THICKNESS_MM } from './frame-settings';
import type { JoistLine } from './joist-lines';
import type { Face } from './perimeter';
import { clampValue } from '../geometry/clamp-value';
import { IntervalIndex } from '../geometry/interval-index';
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

/** Returns the number of `spans` before `x`, by binary search. */
function countSpansBefore(spans: readonly JoistSpan[], x: number): number {
  let minCount = 0;
  let maxCount = spans.length;
  while (minCount < maxCount) {
    const index = (minCount + maxCount) >> 1;
    if (spans[index].line.x < x) minCount = index + 1;
    else maxCount = index;
  }
  return minCount;
}

/** Returns a superset of the `spans` from minX to maxX. Their x must ascend within TOLERANCE_MM. */
export function sliceSpans(spans: readonly JoistSpan[], minX: number, maxX: number): JoistSpan[] {
  return spans.slice(
    countSpansBefore(spans, minX - HALF_THICKNESS_MM),
    countSpansBefore(spans, maxX + HALF_THICKNESS_MM),
  );
}

/** A line that is nailed in as blocking gets no span. */
export function findJoistSpans(
  lines: readonly JoistLine[],
  faces: readonly Face[],
  beams: readonly EdgeBeam[],
  beamWidthMm: number,
): JoistSpan[] {
  const rangesByX = new IntervalIndex<BeamRange>();
  for (const beam of beams) {
    const range = createBeamRange(beam, beamWidthMm);
    rangesByX.addItem(range, range.minX, range.maxX);
  }
  const spans: JoistSpan[] = [];
  for (const line of lines) {
    const supports: JoistSupport[] = [];
    if (faces[line.start.faceIndex].isLedger) supports.push({ y: line.start.y, beam: null });
    if (faces[line.end.faceIndex].isLedger) supports.push({ y: line.end.y, beam: null });
    rangesByX.getCandidates(line.x).forEach(({ beam, minX, maxX }) => {
      if (line.x < minX || line.x > maxX) return;
      const support = findBeamSupport(line, beam, beamWidthMm);
      if (support) supports.push(support);
    });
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
