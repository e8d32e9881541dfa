import {
  BALUSTER_WIDTH_MM,
  BOTTOM_RAIL_GAP_MM,
  CAP_SECTION,
  GUARD_HEIGHT_MM,
  GUARD_INSET_MM,
  GUARD_POST_WIDTH_MM,
  RAIL_SECTION,
} from './guard-dimensions';
import { createCapFootprints, createRailFootprint, getPostRange } from './guard-footprints';
import { createGuardKinds, layoutBalusters, type GuardKinds } from './guard-parts';
import { layoutGuardPosts, type PostedRun } from './guard-posts';
import { layoutGuards } from './layout-guards';
import { getGuardOpening, type GuardedFlight } from './stair-sides';
import type { DeckDesign, DeckProperties } from '../design/deck-design';
import type { Framing } from '../framing/framing';
import { getBeamStyle, getJoistBottomMm } from '../framing/levels';
import type { Interval } from '../geometry/clipping';
import { getEdgePoint } from '../geometry/edge-coordinates';
import { getDistance, type Point } from '../geometry/point';
import { getArea } from '../geometry/polygon';
import { getCornerPostDirection } from '../members/corner-post';
import type { FramingMember } from '../members/member';
import { MemberBuilder } from '../members/member-builder';
import { TOLERANCE_MM } from '../units/units';

/** A post stops 1/2 in above the underside of the joists. */
const POST_RECESS_MM = 12.7;
/** Posts closer than their diagonal could intersect, so one post serves both positions. */
const MIN_POST_DISTANCE_MM = GUARD_POST_WIDTH_MM * Math.SQRT2;
/** A rail or cap with a smaller footprint is too small to fasten: 1.5 x 1.5 in. */
const MIN_FOOTPRINT_AREA_MM2 = (RAIL_SECTION.thicknessMm - TOLERANCE_MM) ** 2;

type GuardHeights = Record<'post' | 'bottomRail' | 'topRail' | 'baluster' | 'cap', Interval>;

type GuardContext = {
  builder: MemberBuilder;
  kinds: GuardKinds;
  heights: GuardHeights;
  /** The roof posts and the guard posts that exist so far. */
  posts: FramingMember[];
};

export function getGuardHeights(properties: DeckProperties): GuardHeights {
  // A flush beam fills the space inside the edge, so the posts are anchored on top of the decking.
  const postBaseMm =
    getBeamStyle(properties) === 'flush'
      ? properties.heightMm
      : getJoistBottomMm(properties) + POST_RECESS_MM;
  const bottomMm = properties.heightMm + BOTTOM_RAIL_GAP_MM;
  const topMm = properties.heightMm + GUARD_HEIGHT_MM - CAP_SECTION.thicknessMm;
  return {
    post: { min: postBaseMm, max: topMm },
    bottomRail: { min: bottomMm, max: bottomMm + RAIL_SECTION.widthMm },
    topRail: { min: topMm - RAIL_SECTION.widthMm, max: topMm },
    baluster: { min: bottomMm, max: topMm },
    cap: { min: topMm, max: topMm + CAP_SECTION.thicknessMm },
  };
}

function getPostDirection(run: PostedRun, postIndex: number): Point {
  const { edge, postsMm, previousDirection, nextDirection } = run;
  if (postIndex === 0 && previousDirection) {
    return getCornerPostDirection(previousDirection, edge.direction);
  }
  if (postIndex === postsMm.length - 1 && nextDirection) {
    return getCornerPostDirection(edge.direction, nextDirection);
  }
  return edge.direction;
}

function findOrAddPost(context: GuardContext, run: PostedRun, postIndex: number): FramingMember {
  const { builder, kinds, heights, posts } = context;
  const center = getEdgePoint(run.edge, run.postsMm[postIndex], -GUARD_INSET_MM);
  const existingPost = posts.find((post) => getDistance(post.start, center) < MIN_POST_DISTANCE_MM);
  if (existingPost) return existingPost;
  const post = builder.addVertical(
    kinds.post,
    center,
    heights.post,
    getPostDirection(run, postIndex),
  );
  posts.push(post);
  return post;
}

/** Adds the rails and balusters between two adjacent posts. */
function addBay(
  context: GuardContext,
  run: PostedRun,
  start: FramingMember,
  end: FramingMember,
): void {
  const { builder, kinds, heights } = context;
  const { edge } = run;
  const rail = createRailFootprint(run, start, end);
  if (getArea(rail) < MIN_FOOTPRINT_AREA_MM2) return;
  builder.addFootprint(kinds.rail, rail, edge.direction, heights.bottomRail);
  builder.addFootprint(kinds.rail, rail, edge.direction, heights.topRail);

  const offsetMm = BALUSTER_WIDTH_MM / 2;
  const opening = {
    min: getPostRange(edge, start, offsetMm).max,
    max: getPostRange(edge, end, offsetMm).min,
  };
  for (const balusterMm of layoutBalusters(opening)) {
    const center = getEdgePoint(edge, balusterMm, offsetMm - GUARD_INSET_MM);
    builder.addVertical(kinds.baluster, center, heights.baluster, edge.direction);
  }
}

/** Returns the guards of the deck. A roof post at a corner takes the place of its guard post. */
export function generateDeckGuards(
  design: DeckDesign,
  framing: Framing,
  guardedFlights: GuardedFlight[],
  roofPosts: FramingMember[],
): FramingMember[] {
  const builder = new MemberBuilder('guard');
  const kinds = createGuardKinds(design.properties.species);
  const heights = getGuardHeights(design.properties);
  const context = { builder, kinds, heights, posts: [...roofPosts] };
  const obstacles = framing.members.filter(({ type }) => type === 'joist' || type === 'blocking');

  const runs = layoutGuards(design, guardedFlights.map(getGuardOpening));
  for (const run of layoutGuardPosts(runs, obstacles)) {
    const posts = run.postsMm.map((_, postIndex) => findOrAddPost(context, run, postIndex));
    for (let index = 1; index < posts.length; index++) {
      addBay(context, run, posts[index - 1], posts[index]);
    }
    for (const cap of createCapFootprints(run, posts)) {
      if (getArea(cap) < MIN_FOOTPRINT_AREA_MM2) continue;
      builder.addFootprint(kinds.cap, cap, run.edge.direction, heights.cap);
    }
  }
  return builder.members;
}
