import { GUARD_INSET_MM, GUARD_POST_WIDTH_MM, MAX_GUARD_POST_SPACING_MM } from './guard-dimensions';
import type { GuardRun } from './layout-guards';
import type { Interval } from '../geometry/clipping';
import { divideEvenly } from '../geometry/divide-evenly';
import { getDistance, getDotProduct, type Point } from '../geometry/point';
import type { Edge } from '../geometry/polygon';
import type { FramingMember } from '../members/member';
import { TOLERANCE_MM } from '../units/units';

/** A run with its posts. A neighbor's direction is present where the run shares a corner post. */
export type PostedRun = GuardRun & {
  /** Ascending post centers, measured from the start of the edge. */
  postsMm: number[];
  previousDirection?: Point;
  nextDirection?: Point;
};

/** The furthest that a post moves to clear a joist: the width of both, 5 in. */
const MAX_POST_SHIFT_MM = 127;
/** A post that overlaps a joist by less only touches it. */
const TOUCH_EPSILON_MM = 1e-3;

/** Returns the ranges of post centers along `edge` at which a post would intersect an obstacle. */
function findBlockedRanges(edge: Edge, obstacles: FramingMember[]): Interval[] {
  const { direction, outwardNormal } = edge;
  const originMm = getDotProduct(edge.start, direction);
  const centerlineMm = getDotProduct(edge.start, outwardNormal) - GUARD_INSET_MM;
  const ranges: Interval[] = [];
  for (const { start, end, widthMm } of obstacles) {
    const startOffsetMm = getDotProduct(start, outwardNormal) - centerlineMm;
    const endOffsetMm = getDotProduct(end, outwardNormal) - centerlineMm;
    if (startOffsetMm * endOffsetMm > -TOLERANCE_MM) continue;
    const startMm = getDotProduct(start, direction);
    const skew = (getDotProduct(end, direction) - startMm) / (endOffsetMm - startOffsetMm);
    const crossingMm = startMm - startOffsetMm * skew - originMm;
    const blockedMm = GUARD_POST_WIDTH_MM * (1 + Math.abs(skew)) + widthMm * Math.hypot(1, skew);
    ranges.push({ min: crossingMm - blockedMm / 2, max: crossingMm + blockedMm / 2 });
  }
  return ranges;
}

/** Returns the nearest center within `allowed` that is beside the obstacle at `postMm`, if any. */
function shiftOffObstacle(postMm: number, blockedRanges: Interval[], allowed: Interval): number {
  const blocked = blockedRanges.find(
    ({ min, max }) => min + TOUCH_EPSILON_MM < postMm && postMm < max - TOUCH_EPSILON_MM,
  );
  if (!blocked) return postMm;
  const isMinNearer = postMm - blocked.min < blocked.max - postMm + TOLERANCE_MM;
  const shiftedMm = (isMinNearer ? [blocked.min, blocked.max] : [blocked.max, blocked.min]).find(
    (centerMm) =>
      centerMm >= allowed.min &&
      centerMm <= allowed.max &&
      Math.abs(centerMm - postMm) <= MAX_POST_SHIFT_MM,
  );
  return shiftedMm ?? postMm;
}

/** Returns posts at both ends of `span` and between them, outside `blockedRanges`. */
function spacePosts(span: Interval, blockedRanges: Interval[]): number[] {
  const layoutPosts = (spacingMm: number): number[] => [
    span.min,
    ...divideEvenly(span.min, span.max, spacingMm)
      .slice(1, -1)
      .map((postMm) => shiftOffObstacle(postMm, blockedRanges, span)),
    span.max,
  ];
  const postsMm = layoutPosts(MAX_GUARD_POST_SPACING_MM);
  const hasLongBay = postsMm.some(
    (postMm, index) =>
      index > 0 && postMm - postsMm[index - 1] > MAX_GUARD_POST_SPACING_MM + TOLERANCE_MM,
  );
  return hasLongBay ? layoutPosts(MAX_GUARD_POST_SPACING_MM - 2 * MAX_POST_SHIFT_MM) : postsMm;
}

/** Every post except a corner post moves aside for `obstacles`: the joists and the blocking. */
export function layoutGuardPosts(runs: GuardRun[], obstacles: FramingMember[]): PostedRun[] {
  return runs.map((run, index) => {
    const previous = runs[(index + runs.length - 1) % runs.length];
    const next = runs[(index + 1) % runs.length];
    const isStartShared = getDistance(previous.end, run.start) < TOLERANCE_MM;
    const isEndShared = getDistance(run.end, next.start) < TOLERANCE_MM;

    const { along } = run;
    const blockedRanges = findBlockedRanges(run.edge, obstacles);
    const min = isStartShared ? along.min : shiftOffObstacle(along.min, blockedRanges, along);
    const max = isEndShared
      ? along.max
      : shiftOffObstacle(along.max, blockedRanges, { ...along, min });
    return {
      ...run,
      postsMm: spacePosts({ min, max }, blockedRanges),
      previousDirection: isStartShared ? previous.edge.direction : undefined,
      nextDirection: isEndShared ? next.edge.direction : undefined,
    };
  });
}
