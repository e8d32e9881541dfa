/** Knee braces at 45 degrees on the corner posts, in two directions (DCA 6 Figure 10). */
import type { Beam, Post, SupportedBeam } from './beam';
import { getCenterline } from './board';
import { getCyclicItem, getTurnSine, type BoundaryEdge } from './boundary';
import { createMemberKind, HALF_THICKNESS_MM, type FrameSettings } from './frame-settings';
import { FOOTING_TOP_MM } from './levels';
import type { Interval } from '../geometry/clipping';
import {
  getCrossingStation,
  getLinePoint,
  getOffset,
  getStation,
  projectPoint,
  type Line,
} from '../geometry/line';
import {
  getCrossProduct,
  getDirection,
  getDistance,
  getDotProduct,
  type Point,
} from '../geometry/point';
import type { Segment } from '../geometry/segment';
import { FRAMING_THICKNESS_MM, LUMBER_SECTIONS } from '../members/lumber';
import type { MemberBuilder } from '../members/member-builder';
import { MM_PER_INCH, TOLERANCE_MM } from '../units/units';

/** The first or last post of a beam. nextPost is the adjacent post of that beam. */
type EndPost = { post: Post; beam: Beam; nextPost: Post | undefined };

/** The members that limit a brace along the joists. */
type Floor = { joists: Segment[]; blocks: Segment[]; beams: Segment[] };

const BRACE_SIZE = '2x4';
/** Length of a plumb or level cut through a brace. */
const CUT_LENGTH_MM = LUMBER_SECTIONS[BRACE_SIZE].widthMm * Math.SQRT2;
const MAX_UNBRACED_HEIGHT_MM = 24 * MM_PER_INCH;
/** A brace starts this far below the beam where the post is long enough. */
const MAX_DROP_MM = 24 * MM_PER_INCH;
const MIN_DROP_MM = 10 * MM_PER_INCH;
const POST_BASE_HEIGHT_MM = 3 * MM_PER_INCH;
/** A post further than this from a corner of the outline is not a corner post. */
const MAX_CORNER_DISTANCE_MM = 36 * MM_PER_INCH;

/** Two braces that are less than 40 degrees apart in plan would touch. */
const MIN_BRACE_SINE = Math.sin((40 * Math.PI) / 180);

function getMaxDropMm({ beamHeights }: FrameSettings): number {
  return Math.min(MAX_DROP_MM, beamHeights.min - FOOTING_TOP_MM - POST_BASE_HEIGHT_MM);
}

/** Returns the station on `line` from which a brace centered on that line clears `post`. */
function getPostFaceStation(
  { center, widthDirection }: Post,
  line: Line,
  { postSection }: FrameSettings,
): number {
  const axes = [
    { direction: widthDirection, halfSizeMm: postSection.thicknessMm / 2 },
    {
      direction: { x: -widthDirection.y, y: widthDirection.x },
      halfSizeMm: postSection.widthMm / 2,
    },
  ];
  const exitStationsMm = axes.map(({ direction, halfSizeMm }) => {
    const sine = getCrossProduct(direction, line.direction);
    const offsetMm = getOffset({ origin: center, direction }, line.origin) * Math.sign(sine);
    const skewMm = HALF_THICKNESS_MM * Math.abs(getDotProduct(direction, line.direction));
    return (halfSizeMm + skewMm - offsetMm) / Math.abs(sine);
  });
  return Math.min(...exitStationsMm);
}

function addBeamBrace(
  builder: MemberBuilder,
  { post, beam, nextPost }: EndPost,
  settings: FrameSettings,
): void {
  if (!nextPost) return;
  const origin = projectPoint(getCenterline(beam), post.center);
  const nextCenter = projectPoint(getCenterline(beam), nextPost.center);
  const halfClearSpanMm = getDistance(origin, nextCenter) / 2 - settings.postSection.widthMm;
  const dropMm = Math.min(getMaxDropMm(settings), halfClearSpanMm);
  if (dropMm < MIN_DROP_MM) return;

  const plane = { origin, direction: getDirection(origin, nextCenter) };
  const faceMm = getPostFaceStation(post, plane, settings);
  const topMm = settings.beamHeights.min;
  const profile = [
    { x: faceMm, y: topMm - dropMm },
    { x: faceMm + dropMm, y: topMm },
    { x: faceMm + dropMm - CUT_LENGTH_MM, y: topMm },
    { x: faceMm, y: topMm - dropMm + CUT_LENGTH_MM },
  ];
  builder.addProfile(createMemberKind(settings, 'brace', BRACE_SIZE), plane, profile, 1);
}

/** Returns the least station above minStationMm at which one of `segments` crosses `line`. */
function findNextCrossing(line: Line, segments: readonly Segment[], minStationMm: number): number {
  let nearestMm = Infinity;
  for (const { start, end } of segments) {
    const startOffsetMm = getOffset(line, start);
    const endOffsetMm = getOffset(line, end);
    if (
      Math.min(startOffsetMm, endOffsetMm) > HALF_THICKNESS_MM ||
      Math.max(startOffsetMm, endOffsetMm) < -HALF_THICKNESS_MM
    )
      continue;
    const stationMm = getCrossingStation(line, {
      origin: start,
      direction: getDirection(start, end),
    });
    if (stationMm > minStationMm && stationMm < nearestMm) nearestMm = stationMm;
  }
  return nearestMm;
}

/** Returns the offsets of the joist faces on each side of `line` at stationMm. */
function findBay(
  line: Line,
  joists: readonly Segment[],
  stationMm: number,
  spacingMm: number,
): Interval | null {
  const bay = { min: -Infinity, max: Infinity };
  for (const { start, end } of joists) {
    const offsetMm = getOffset(line, start);
    if (Math.abs(offsetMm) > spacingMm + TOLERANCE_MM) continue;
    if (getStation(line, start) > stationMm === getStation(line, end) > stationMm) continue;
    if (offsetMm > TOLERANCE_MM) bay.max = Math.min(bay.max, offsetMm - HALF_THICKNESS_MM);
    else bay.min = Math.max(bay.min, offsetMm + HALF_THICKNESS_MM);
  }
  const widthMm = bay.max - bay.min;
  return widthMm > 2 * FRAMING_THICKNESS_MM && widthMm < spacingMm ? bay : null;
}

/** Adds a brace that rises between two joists and ends on the face of a block between them. */
function addJoistBrace(
  builder: MemberBuilder,
  post: Post,
  direction: Point,
  floor: Floor,
  settings: FrameSettings,
): void {
  const { beamHeights, joistHeights, joistSpacingMm, postSection } = settings;
  const beamDepthMm = beamHeights.max - beamHeights.min;
  const axis = { origin: post.center, direction };
  const bay = findBay(axis, floor.joists, postSection.widthMm + beamDepthMm, joistSpacingMm);
  if (!bay) return;

  const offsetMm = Math.min(Math.max(0, bay.min + HALF_THICKNESS_MM), bay.max - HALF_THICKNESS_MM);
  const plane = { origin: getLinePoint(axis, 0, offsetMm), direction };
  const faceMm = getPostFaceStation(post, plane, settings);
  const maxBlockMm = Math.min(
    faceMm + beamDepthMm + getMaxDropMm(settings) + HALF_THICKNESS_MM,
    findNextCrossing(plane, floor.beams, postSection.widthMm) / 2 - FRAMING_THICKNESS_MM,
  );
  const existingBlockMm = findNextCrossing(plane, floor.blocks, postSection.widthMm);
  const hasBlock = existingBlockMm < maxBlockMm + 2 * FRAMING_THICKNESS_MM + TOLERANCE_MM;
  const blockMm = hasBlock ? existingBlockMm : maxBlockMm;
  const runMm = blockMm - HALF_THICKNESS_MM - faceMm;
  if (runMm - beamDepthMm < MIN_DROP_MM) return;

  if (!hasBlock) {
    const block = {
      start: getLinePoint(axis, blockMm, bay.min),
      end: getLinePoint(axis, blockMm, bay.max),
    };
    const kind = createMemberKind(settings, 'blocking', settings.properties.joistSize);
    floor.blocks.push(builder.addBox(kind, block, FRAMING_THICKNESS_MM, joistHeights));
  }
  const profile = [
    { x: faceMm, y: joistHeights.min - runMm },
    { x: faceMm + runMm, y: joistHeights.min },
    { x: faceMm + runMm, y: joistHeights.min + CUT_LENGTH_MM },
    { x: faceMm, y: joistHeights.min - runMm + CUT_LENGTH_MM },
  ];
  builder.addProfile(createMemberKind(settings, 'brace', BRACE_SIZE), plane, profile, 1);
}

/** Returns the end post nearest to each convex corner of `outline`. */
function findCornerPosts(
  endPosts: readonly EndPost[],
  outline: readonly BoundaryEdge[],
): Set<Post> {
  const cornerPosts = new Set<Post>();
  for (const edge of outline) {
    if (getTurnSine(edge, getCyclicItem(outline, edge.index + 1)) * edge.lengthMm < TOLERANCE_MM)
      continue;
    const distancesMm = endPosts.map(({ post }) => getDistance(post.center, edge.end));
    const nearestMm = Math.min(...distancesMm);
    if (nearestMm > MAX_CORNER_DISTANCE_MM) continue;
    cornerPosts.add(
      endPosts[distancesMm.findIndex((distanceMm) => distanceMm < nearestMm + TOLERANCE_MM)].post,
    );
  }
  return cornerPosts;
}

/** `builder` must already hold the joists and the blocking. */
export function addBraces(
  builder: MemberBuilder,
  beams: readonly SupportedBeam[],
  outline: readonly BoundaryEdge[],
  settings: FrameSettings,
): void {
  if (settings.beamHeights.min <= MAX_UNBRACED_HEIGHT_MM) return;
  const floor = {
    joists: builder.members.filter((member) => member.type === 'joist'),
    blocks: builder.members.filter((member) => member.type === 'blocking'),
    beams: [
      ...beams.map(({ beam }) => ({ start: beam.start.point, end: beam.end.point })),
      ...outline,
    ],
  };
  const endPosts = beams.flatMap(({ beam, posts }): EndPost[] => [
    { post: posts[0], beam, nextPost: posts[1] },
    { post: posts[posts.length - 1], beam, nextPost: posts[posts.length - 2] },
  ]);
  for (const post of findCornerPosts(endPosts, outline)) {
    const ends = endPosts.filter((end) => end.post === post);
    for (const end of ends) addBeamBrace(builder, end, settings);
    // A post under two beams already has a brace in two directions.
    const [{ beam }] = ends;
    if (!beam.spanDirection || ends.some((end) => end.beam !== beam)) continue;
    if (Math.abs(getCrossProduct(beam.direction, beam.spanDirection)) >= MIN_BRACE_SINE) {
      addJoistBrace(builder, post, beam.spanDirection, floor, settings);
    }
  }
}
