import {
  GUARD_INSET_MM,
  GUARD_POST_WIDTH_MM,
  HALF_GUARD_POST_MM,
  MAX_GUARD_POST_SPACING_MM,
} from './guard-dimensions';
import type { GuardRun } from './layout-guards';
import { findClearPosition, type FramedRun, type PostPosition } from './post-positions';
import { getCyclicItem } from '../geometry/cyclic-item';
import { divideRange } from '../geometry/divide-range';
import { getEdgePoint, projectOntoEdge } from '../geometry/edge-coordinates';
import { getDistance, type Point } from '../geometry/point';
import type { FramingMember } from '../members/member';
import { TOLERANCE_MM } from '../units/units';

export type GuardPost = { center: Point; widthDirection: Point };

/** One end of a run. */
type RunEnd = {
  post: GuardPost;
  /** The direction of the run that this end meets at a corner; null at a stair or the house. */
  neighborDirection: Point | null;
  /** True when `post` serves both runs. Otherwise the rails continue past it to the end. */
  isShared: boolean;
};

export type GuardRunLayout = FramedRun & {
  first: RunEnd;
  last: RunEnd;
  /** The posts between the two ends, in order. */
  innerPosts: GuardPost[];
};

/** Posts closer than their diagonal could intersect, so one post serves both positions. */
const MIN_POST_DISTANCE_MM = GUARD_POST_WIDTH_MM * Math.SQRT2;

/**
 * The furthest that a post moves: 10 in, which clears a joist that meets the edge at 45 degrees.
 */
const MAX_POST_SHIFT_MM = 254;

/** Distance from a corner at which the separate posts of its two runs clear each other: 4 in. */
const CORNER_SETBACK_MM = 101.6;

export function findCoincidentPost(
  posts: readonly FramingMember[],
  center: Point,
): FramingMember | undefined {
  return posts.find((post) => getDistance(post.start, center) < MIN_POST_DISTANCE_MM);
}

/** Returns a post that is square to `edge`, so that it can be bolted to the rim. */
function createPost({ edge }: GuardRun, { alongMm, insetMm }: PostPosition): GuardPost {
  return {
    center: getEdgePoint(edge, alongMm, -GUARD_INSET_MM - insetMm),
    widthDirection: edge.direction,
  };
}

/** Returns a post at the nearest clear position, or at targetMm where there is none. */
function layoutPost(run: FramedRun, targetMm: number): GuardPost {
  return createPost(
    run,
    findClearPosition(run, targetMm, MAX_POST_SHIFT_MM) ?? { alongMm: targetMm, insetMm: 0 },
  );
}

/**
 * Returns the post that two runs share, or null where a joist at the corner requires one for each.
 */
function layoutCornerPost(
  run: FramedRun,
  next: FramedRun,
  roofPosts: readonly FramingMember[],
): GuardPost | null {
  const centeredPost = createPost(run, { alongMm: run.along.max, insetMm: 0 });
  if (findCoincidentPost(roofPosts, run.end)) return centeredPost;

  const ends = [
    { owner: run, endMm: run.along.max },
    { owner: next, endMm: next.along.min },
  ];
  if (next.edge.lengthMm > run.edge.lengthMm + TOLERANCE_MM) ends.reverse();
  for (const { owner, endMm } of ends) {
    const position = findClearPosition(owner, endMm, HALF_GUARD_POST_MM);
    if (position) return createPost(owner, position);
  }
  return ends.every(({ owner, endMm }) => findClearPosition(owner, endMm, MAX_POST_SHIFT_MM))
    ? null
    : centeredPost;
}

/** Returns the fewest posts between `first` and `last` that are at most 6 ft apart. */
function layoutInnerPosts(run: FramedRun, first: GuardPost, last: GuardPost): GuardPost[] {
  const { min, max } = projectOntoEdge(run.edge, [first.center, last.center]);
  const layoutSpacedPosts = (spacingMm: number): GuardPost[] =>
    divideRange(min, max, spacingMm)
      .slice(1, -1)
      .map((centerMm) => layoutPost(run, centerMm));

  const posts = layoutSpacedPosts(MAX_GUARD_POST_SPACING_MM);
  const hasLongBay = [...posts, last].some(
    ({ center }, index) =>
      getDistance(center, (posts[index - 1] ?? first).center) >
      MAX_GUARD_POST_SPACING_MM + TOLERANCE_MM,
  );
  return hasLongBay ? layoutSpacedPosts(MAX_GUARD_POST_SPACING_MM - 2 * MAX_POST_SHIFT_MM) : posts;
}

/** Positions the posts of `runs`, which are in the order of the outline, clear of the framing. */
export function layoutGuardPosts(
  runs: FramedRun[],
  roofPosts: readonly FramingMember[],
): GuardRunLayout[] {
  const layoutEnd = (run: FramedRun, neighbor: FramedRun, side: 1 | -1): RunEnd => {
    const endMm = side === 1 ? run.along.max : run.along.min;
    const [incoming, outgoing] = side === 1 ? [run, neighbor] : [neighbor, run];
    if (getDistance(incoming.end, outgoing.start) >= TOLERANCE_MM) {
      return { post: layoutPost(run, endMm), neighborDirection: null, isShared: false };
    }
    const cornerPost = layoutCornerPost(incoming, outgoing, roofPosts);
    return {
      post: cornerPost ?? layoutPost(run, endMm - side * CORNER_SETBACK_MM),
      neighborDirection: neighbor.edge.direction,
      isShared: cornerPost !== null,
    };
  };

  return runs.map((run, index) => {
    const first = layoutEnd(run, getCyclicItem(runs, index - 1), -1);
    const last = layoutEnd(run, getCyclicItem(runs, index + 1), 1);
    return { ...run, first, last, innerPosts: layoutInnerPosts(run, first.post, last.post) };
  });
}
