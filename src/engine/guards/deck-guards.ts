import { layoutPostBlock } from './guard-blocking';
import {
  BALUSTER_WIDTH_MM,
  BOTTOM_RAIL_GAP_MM,
  CAP_SECTION,
  GUARD_HEIGHT_MM,
  GUARD_INSET_MM,
  RAIL_SECTION,
} from './guard-dimensions';
import {
  createCapFootprints,
  createRailFootprint,
  createRunEndLocator,
  getPostRange,
  type GuardBay,
} from './guard-footprints';
import { createGuardKinds, layoutBalusters, type GuardKinds } from './guard-parts';
import {
  findCoincidentPost,
  layoutGuardPosts,
  type GuardPost,
  type GuardRunLayout,
} from './guard-posts';
import { layoutGuards } from './layout-guards';
import { createFramedRun, selectFloorMembers, type FramedRun } from './post-positions';
import { getGuardOpening, type GuardedFlight } from './stair-sides';
import type { DeckDesign, DeckProperties } from '../design/deck-design';
import type { Framing } from '../framing/framing';
import { getBeamStyle, getFlushHeights, getJoistBottomMm } from '../framing/levels';
import type { Interval } from '../geometry/clipping';
import { getEdgePoint } from '../geometry/edge-coordinates';
import { getArea } from '../geometry/polygon';
import { FRAMING_THICKNESS_MM } from '../members/lumber';
import type { FramingMember } from '../members/member';
import { MemberBuilder } from '../members/member-builder';
import { TOLERANCE_MM } from '../units/units';

/** A post stops 1/2 in above the underside of the joists. */
const POST_RECESS_MM = 12.7;
/** A rail or cap with a smaller footprint is too small to fasten: 1.5 x 1.5 in. */
const MIN_FOOTPRINT_AREA_MM2 = (RAIL_SECTION.thicknessMm - TOLERANCE_MM) ** 2;

type GuardHeights = Record<
  'post' | 'bottomRail' | 'topRail' | 'baluster' | 'cap' | 'block',
  Interval
>;

type GuardContext = {
  builder: MemberBuilder;
  kinds: GuardKinds;
  heights: GuardHeights;
  /** The roof posts and the guard posts that exist so far. */
  posts: FramingMember[];
};

/**
 * A flush beam fills the space inside the edge, so the posts are anchored on top of the decking.
 */
function arePostsBolted(properties: DeckProperties): boolean {
  return getBeamStyle(properties) === 'dropped';
}

export function getGuardHeights(properties: DeckProperties): GuardHeights {
  const postBaseMm = arePostsBolted(properties)
    ? getJoistBottomMm(properties) + POST_RECESS_MM
    : properties.heightMm;
  const bottomMm = properties.heightMm + BOTTOM_RAIL_GAP_MM;
  const topMm = properties.heightMm + GUARD_HEIGHT_MM - CAP_SECTION.thicknessMm;
  return {
    post: { min: postBaseMm, max: topMm },
    bottomRail: { min: bottomMm, max: bottomMm + RAIL_SECTION.widthMm },
    topRail: { min: topMm - RAIL_SECTION.widthMm, max: topMm },
    baluster: { min: bottomMm, max: topMm },
    cap: { min: topMm, max: topMm + CAP_SECTION.thicknessMm },
    block: getFlushHeights(properties, properties.joistSize),
  };
}

function findOrAddPost(
  context: GuardContext,
  { center, widthDirection }: GuardPost,
): FramingMember {
  const { builder, kinds, heights, posts } = context;
  const existingPost = findCoincidentPost(posts, center);
  if (existingPost) return existingPost;

  const post = builder.addVerticalBox(kinds.post, center, heights.post, widthDirection);
  posts.push(post);
  return post;
}

/** Returns the baluster centers of `bay`. A baluster closes an end that has no post. */
function layoutBayBalusters(run: GuardRunLayout, { start, end }: GuardBay): number[] {
  const halfWidthMm = BALUSTER_WIDTH_MM / 2;
  const faceOffsetsMm = [0, BALUSTER_WIDTH_MM];
  const min = start
    ? getPostRange(run.edge, start, halfWidthMm).max
    : Math.max(...faceOffsetsMm.map(createRunEndLocator(run, -1))) + BALUSTER_WIDTH_MM;
  const max = end
    ? getPostRange(run.edge, end, halfWidthMm).min
    : Math.min(...faceOffsetsMm.map(createRunEndLocator(run, 1))) - BALUSTER_WIDTH_MM;
  if (max < min - TOLERANCE_MM / 2) return [];

  const centersMm = layoutBalusters({ min, max });
  if (!start) centersMm.unshift(min - halfWidthMm);
  if (!end) centersMm.push(max + halfWidthMm);
  return centersMm;
}

/** Adds the rails and balusters of `bay`. */
function addBay(
  { builder, kinds, heights }: GuardContext,
  run: GuardRunLayout,
  bay: GuardBay,
): void {
  const { edge } = run;
  const rail = createRailFootprint(run, bay);
  if (getArea(rail) < MIN_FOOTPRINT_AREA_MM2) return;

  builder.addFootprint(kinds.rail, rail, edge.direction, heights.bottomRail);
  builder.addFootprint(kinds.rail, rail, edge.direction, heights.topRail);
  for (const balusterMm of layoutBayBalusters(run, bay)) {
    const center = getEdgePoint(edge, balusterMm, BALUSTER_WIDTH_MM / 2 - GUARD_INSET_MM);
    builder.addVerticalBox(kinds.baluster, center, heights.baluster, edge.direction);
  }
}

/** Adds the rails, balusters and cap of `run`. */
function addInfill(context: GuardContext, run: GuardRunLayout, posts: FramingMember[]): void {
  const { builder, kinds, heights } = context;
  const { edge, first, last } = run;

  if (!first.isShared) addBay(context, run, { start: null, end: posts[0] });
  for (let index = 1; index < posts.length; index++) {
    addBay(context, run, { start: posts[index - 1], end: posts[index] });
  }
  if (!last.isShared) addBay(context, run, { start: posts[posts.length - 1], end: null });

  for (const cap of createCapFootprints(run, posts)) {
    if (getArea(cap) < MIN_FOOTPRINT_AREA_MM2) continue;
    builder.addFootprint(kinds.cap, cap, edge.direction, heights.cap);
  }
}

/** Returns the guards of the deck. A roof post at a corner replaces its guard post. */
export function generateDeckGuards(
  design: DeckDesign,
  framing: Framing,
  guardedFlights: GuardedFlight[],
  roofPosts: FramingMember[],
): FramingMember[] {
  const builder = new MemberBuilder('guard');
  const kinds = createGuardKinds(design.properties);
  const heights = getGuardHeights(design.properties);
  const context = { builder, kinds, heights, posts: [...roofPosts] };
  const floorMembers = arePostsBolted(design.properties) ? selectFloorMembers(framing.members) : [];

  const runs = layoutGuards(design, guardedFlights.map(getGuardOpening)).map((run) =>
    createFramedRun(run, floorMembers),
  );

  const runsByPost = new Map<FramingMember, FramedRun>();
  for (const run of layoutGuardPosts(runs, roofPosts)) {
    const posts = [run.first.post, ...run.innerPosts, run.last.post].map((post) =>
      findOrAddPost(context, post),
    );
    addInfill(context, run, posts);
    for (const post of posts) runsByPost.set(post, run);
  }

  const blocks: FramingMember[] = [];
  runsByPost.forEach((run, post) => {
    const block = layoutPostBlock(post, framing.zones, [
      ...run.floorMembers,
      ...context.posts,
      ...blocks,
    ]);
    if (block) blocks.push(builder.addBox(kinds.block, block, FRAMING_THICKNESS_MM, heights.block));
  });
  return builder.members;
}
