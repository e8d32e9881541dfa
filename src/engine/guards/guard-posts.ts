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

/** Returns the ranges of post centers along `edge` at which a post would intersect a joist. */
function findBlockedRanges(edge: Edge, joists: FramingMember[]): Interval[] {
  const { direction, outwardNormal } = edge;
  const originMm = getDotProduct(edge.start, direction);
  const centerlineMm = getDotProduct(edge.start, outwardNormal) - GUARD_INSET_MM;
  const ranges: Interval[] = [];
  for (const { start, end, widthMm } of joists) {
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

/** Returns the nearest center within `allowed` that is beside the joist at `postMm`, if any. */
function shiftOffJoist(postMm: number, blockedRanges: Interval[], allowed: Interval): number {
  const blocked = blockedRanges.find(({ min, max }) => min < postMm && postMm < max);
  if (!blocked) return postMm;
  const getShiftMm = (centerMm: number): number => Math.round(Math.abs(centerMm - postMm));
  const middleMm = (allowed.min + allowed.max) / 2;
  const [nearestMm = postMm] = [blocked.min, blocked.max]
    .filter((centerMm) => centerMm >= allowed.min && centerMm <= allowed.max)
    .filter((centerMm) => getShiftMm(centerMm) <= MAX_POST_SHIFT_MM)
    .sort(
      (a, b) => getShiftMm(a) - getShiftMm(b) || Math.abs(a - middleMm) - Math.abs(b - middleMm),
    );
  return nearestMm;
}

/** Returns posts at both ends of `span` and between them, clear of the joists. */
function spacePosts(span: Interval, blockedRanges: Interval[]): number[] {
  const layoutPosts = (spacingMm: number): number[] => [
    span.min,
    ...divideEvenly(span.min, span.max, spacingMm)
      .slice(1, -1)
      .map((postMm) => shiftOffJoist(postMm, blockedRanges, span)),
    span.max,
  ];
  const postsMm = layoutPosts(MAX_GUARD_POST_SPACING_MM);
  const hasLongBay = postsMm.some(
    (postMm, index) =>
      index > 0 && postMm - postsMm[index - 1] > MAX_GUARD_POST_SPACING_MM + TOLERANCE_MM,
  );
  return hasLongBay ? layoutPosts(MAX_GUARD_POST_SPACING_MM - 2 * MAX_POST_SHIFT_MM) : postsMm;
}

export function layoutGuardPosts(runs: GuardRun[], joists: FramingMember[]): PostedRun[] {
  return runs.map((run, index) => {
    const previous = runs[(index + runs.length - 1) % runs.length];
    const next = runs[(index + 1) % runs.length];
    const isStartShared = getDistance(previous.end, run.start) < TOLERANCE_MM;
    const isEndShared = getDistance(run.end, next.start) < TOLERANCE_MM;

    const { along } = run;
    const blockedRanges = findBlockedRanges(run.edge, joists);
    const min = isStartShared ? along.min : shiftOffJoist(along.min, blockedRanges, along);
    const max = isEndShared
      ? along.max
      : shiftOffJoist(along.max, blockedRanges, { ...along, min });
    return {
      ...run,
      postsMm: spacePosts({ min, max }, blockedRanges),
      previousDirection: isStartShared ? previous.edge.direction : undefined,
      nextDirection: isEndShared ? next.edge.direction : undefined,
    };
  });
}
