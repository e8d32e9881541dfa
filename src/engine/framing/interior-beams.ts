/** Lays out the beams of each interior row, in local coordinates. */
import { createFreeEnd, SHARED_EDGE_EXTENSION_MM, type Beam, type BeamEnd } from './beam';
import type { RowPlan } from './beam-rows';
import { HALF_THICKNESS_MM, type FrameSettings } from './frame-settings';
import { sliceSpans, type JoistSpan } from './joist-spans';
import { findRowCrossings, isJoistInRow, type RowCrossing } from './row-crossings';
import { selectRuns, sliceRun, type Run } from './row-runs';
import { isDirectionSteep, type ZoneEdge } from './zone-edges';
import type { Interval } from '../geometry/clipping';
import type { Segment } from '../geometry/segment';
import { MM_PER_INCH, TOLERANCE_MM } from '../units/units';

/** An edge of the zone or the centerline of an edge beam. No interior beam crosses one. */
type Obstacle = Segment & { isShared?: boolean; isSteepBeam?: boolean };

/** A beam under a single joist projects this far on each side, to fill the cap of its post. */
const STUB_PROJECTION_MM = 6 * MM_PER_INCH;
/** Beside a miter, a row meets the centerline of a beam this far beyond the nearest obstacle. */
const MITER_EXTENSION_MM = 200;
/** Distance behind the centerline of a flush beam from which the tip of a joist reaches a row. */
const TAPER_MARGIN_MM = 2 * (HALF_THICKNESS_MM - TOLERANCE_MM);

/** `crossing` is the obstacle beyond the end, or null when a joist lies before that obstacle. */
function createRowEnd(x: number, y: number, crossing: RowCrossing<Obstacle> | null): BeamEnd {
  if (!crossing) return createFreeEnd({ x, y }, TOLERANCE_MM);
  const extensionMm = crossing.obstacle.isShared ? SHARED_EDGE_EXTENSION_MM : MITER_EXTENSION_MM;
  return createFreeEnd({ x, y }, Math.abs(crossing.x - x) + extensionMm);
}

/** Returns the x range of the beam under `run`: to the outer faces of its first and last joist. */
function getRunExtent(spans: readonly JoistSpan[], { firstIndex, lastIndex }: Run): Interval {
  const firstX = spans[firstIndex].line.x;
  const lastX = spans[lastIndex].line.x;
  const getProjectionMm = (x: number, neighbor?: JoistSpan): number =>
    neighbor && lastX - firstX < STUB_PROJECTION_MM
      ? Math.min(STUB_PROJECTION_MM, Math.abs(neighbor.line.x - x) - HALF_THICKNESS_MM)
      : HALF_THICKNESS_MM;
  return {
    min: firstX - getProjectionMm(firstX, spans[firstIndex - 1]),
    max: lastX + getProjectionMm(lastX, spans[lastIndex + 1]),
  };
}

/** Returns true when an interior beam between two obstacles would meet the joist. */
function isSpanBetweenObstacles(
  { line }: JoistSpan,
  left: RowCrossing<Obstacle>,
  right: RowCrossing<Obstacle>,
  { isFlush, beamWidthMm }: FrameSettings,
): boolean {
  if (isFlush) {
    const minX = left.x - (left.obstacle.isSteepBeam ? TAPER_MARGIN_MM : 0);
    const maxX = right.x + (right.obstacle.isSteepBeam ? TAPER_MARGIN_MM : 0);
    return line.x > minX && line.x <= maxX;
  }
  if (line.x <= left.x || line.x > right.x || right.x - left.x < beamWidthMm) return false;
  // A joist that lies along the top of a steep beam is beyond the end of the row.
  const minDistanceMm = (beamWidthMm - HALF_THICKNESS_MM) / 2;
  return [left, right].every(
    ({ x, obstacle }) => !obstacle.isSteepBeam || Math.abs(line.x - x) >= minDistanceMm,
  );
}

function updateSplitYs(span: JoistSpan, y: number, isSplit: boolean): void {
  if (span.splitYs.includes(y) === isSplit) return;
  span.splitYs = isSplit
    ? [...span.splitYs, y].sort((a, b) => a - b)
    : span.splitYs.filter((splitY) => splitY !== y);
}

function layoutRow(
  y: number,
  plan: RowPlan,
  obstacles: readonly Obstacle[],
  settings: FrameSettings,
): Beam[] {
  const rowSpans = plan.spans.filter(({ line }) => isJoistInRow(line, y, settings.beamWidthMm / 2));
  const crossings = findRowCrossings(obstacles, y, settings.beamWidthMm);
  return crossings.slice(1).flatMap((right, index) => {
    const left = crossings[index];
    const nearSpans = sliceSpans(rowSpans, left.x - TAPER_MARGIN_MM, right.x + TAPER_MARGIN_MM);
    if (nearSpans.length === 0) return [];
    const intervalSpans = nearSpans.filter(({ line }) => line.x > left.x && line.x <= right.x);
    const spans = nearSpans.filter((span) => isSpanBetweenObstacles(span, left, right, settings));
    const runs = selectRuns(spans, y, plan, settings);
    const splitSpans = new Set(runs.flatMap((run) => sliceRun(spans, run)));
    for (const span of intervalSpans) updateSplitYs(span, y, splitSpans.has(span));
    return runs.map((run): Beam => {
      const { min, max } = getRunExtent(spans, run);
      return {
        start: createRowEnd(min, y, run.firstIndex === 0 ? left : null),
        end: createRowEnd(max, y, run.lastIndex === spans.length - 1 ? right : null),
        direction: { x: 1, y: 0 },
        spanDirection: null,
      };
    });
  });
}

/** Also updates the splitYs of every span in `plan` to the beams that pass under that span. */
export function layoutInteriorBeams(
  plan: RowPlan,
  edges: readonly ZoneEdge[],
  edgeBeams: readonly Beam[],
  settings: FrameSettings,
): Beam[] {
  const obstacles = [
    ...edges,
    ...edgeBeams.map(({ start, end, direction }) => ({
      start: start.point,
      end: end.point,
      isSteepBeam: isDirectionSteep(direction),
    })),
  ];
  return plan.rowYs.flatMap((y) => layoutRow(y, plan, obstacles, settings));
}
