/** Turns the rows that single joists need into beams under runs of adjacent joists. */
import { createFreeEnd, SHARED_EDGE_REACH_MM, type Beam, type BeamEnd } from './beam';
import { canSplitSpan, type RowPlan } from './beam-rows';
import { HALF_THICKNESS_MM, type FrameSettings } from './frame-settings';
import type { JoistSpan } from './joist-spans';
import { findRowCrossings, type RowCrossing } from './row-crossings';
import type { ZoneEdge } from './zone-edges';
import type { Segment } from '../geometry/segment';
import { TOLERANCE_MM } from '../units/units';

/** An edge of the zone or the centerline of an edge beam. No interior beam crosses one. */
type Obstacle = Segment & { isShared: boolean };

/** An inclusive range of indexes into the joists between two obstacles. */
type Run = { firstIndex: number; lastIndex: number };

/** A beam continues this far under joists that do not need it, to reach an edge or another beam. */
const MAX_EXTENSION_MM = 1500;
/** A shorter beam is lengthened where possible, so that its two posts stand apart. */
const MIN_BEAM_LENGTH_MM = 1500;

/** Returns each maximal range of true values. */
function findRuns(flags: readonly boolean[]): Run[] {
  const runs: Run[] = [];
  flags.forEach((flag, index) => {
    if (!flag) return;
    if (index > 0 && flags[index - 1]) runs[runs.length - 1].lastIndex = index;
    else runs.push({ firstIndex: index, lastIndex: index });
  });
  return runs;
}

/** Returns the runs of `spans`, which lie between two obstacles, that get a beam at `y`. */
function selectRuns(
  spans: readonly JoistSpan[],
  y: number,
  plan: RowPlan,
  settings: FrameSettings,
): Run[] {
  const isSplit = spans.map((span) => span.splitYs.includes(y));
  if (!isSplit.includes(true)) return [];
  const canSplit = (span?: JoistSpan): boolean =>
    span !== undefined && canSplitSpan(span, y, plan.setbacks, settings);

  const maxExtensionCount = MAX_EXTENSION_MM / settings.joistSpacingMm;
  for (const { firstIndex, lastIndex } of findRuns(isSplit.map((flag) => !flag))) {
    const gap = spans.slice(firstIndex, lastIndex + 1);
    if (gap.length <= maxExtensionCount && gap.every(canSplit))
      isSplit.fill(true, firstIndex, lastIndex + 1);
  }

  for (let { firstIndex, lastIndex } of findRuns(isSplit)) {
    while (spans[lastIndex].line.x - spans[firstIndex].line.x < MIN_BEAM_LENGTH_MM) {
      const canExtendStart = canSplit(spans[firstIndex - 1]);
      const canExtendEnd = canSplit(spans[lastIndex + 1]);
      if (!canExtendStart && !canExtendEnd) break;
      if (canExtendStart) firstIndex--;
      if (canExtendEnd) lastIndex++;
    }
    isSplit.fill(true, firstIndex, lastIndex + 1);
  }
  return findRuns(isSplit);
}

/** `crossing` is the obstacle beyond the end, or null when a joist lies before that obstacle. */
function createRowEnd(x: number, y: number, crossing: RowCrossing<Obstacle> | null): BeamEnd {
  if (!crossing) return createFreeEnd({ x, y });
  const overreachMm = crossing.obstacle.isShared ? SHARED_EDGE_REACH_MM : TOLERANCE_MM;
  return createFreeEnd({ x, y }, Math.abs(crossing.x - x) + overreachMm);
}

function layoutRow(
  y: number,
  plan: RowPlan,
  obstacles: readonly Obstacle[],
  settings: FrameSettings,
): Beam[] {
  const rowSpans = plan.spans.filter(({ line }) => line.start.y < y && line.end.y > y);
  const crossings = findRowCrossings(obstacles, y, settings.beamWidthMm);
  return crossings.slice(1).flatMap((right, index) => {
    const left = crossings[index];
    const spans = rowSpans.filter(({ line }) => line.x > left.x && line.x <= right.x);
    return selectRuns(spans, y, plan, settings).map(({ firstIndex, lastIndex }): Beam => {
      for (const { splitYs } of spans.slice(firstIndex, lastIndex + 1)) {
        if (splitYs.includes(y)) continue;
        splitYs.push(y);
        splitYs.sort((a, b) => a - b);
      }
      const startX = spans[firstIndex].line.x - HALF_THICKNESS_MM;
      const endX = spans[lastIndex].line.x + HALF_THICKNESS_MM;
      return {
        start: createRowEnd(startX, y, firstIndex === 0 ? left : null),
        end: createRowEnd(endX, y, lastIndex === spans.length - 1 ? right : null),
        direction: { x: 1, y: 0 },
        spanDirection: null,
      };
    });
  });
}

/** Also adds each beam's y to the splitYs of every span in `plan` that the beam passes under. */
export function layoutInteriorBeams(
  plan: RowPlan,
  edges: readonly ZoneEdge[],
  edgeBeams: readonly Beam[],
  settings: FrameSettings,
): Beam[] {
  const obstacles = [
    ...edges,
    ...edgeBeams.map(({ start, end }) => ({ start: start.point, end: end.point, isShared: false })),
  ];
  return plan.rowYs.flatMap((y) => layoutRow(y, plan, obstacles, settings));
}
