/** Knee braces on the corner posts, in two directions (DCA 6 Figure 10). */
import type { Beam, Post, SupportedBeam } from './beam';
import { getCenterline } from './board';
import { getTurnSine, type BoundaryEdge } from './boundary';
import {
  addBrace,
  BRACE_CUT_LENGTH_MM,
  getMaxBraceDropMm,
  getPostFaceStation,
  MIN_BRACE_DROP_MM,
} from './brace-geometry';
import { HALF_THICKNESS_MM, type FrameSettings } from './frame-settings';
import { addJoistBrace } from './joist-brace';
import { getCyclicItem } from '../geometry/cyclic-item';
import { IntervalIndex } from '../geometry/interval-index';
import { projectPoint } from '../geometry/line';
import { getCrossProduct, getDirection, getDistance, type Point } from '../geometry/point';
import { SegmentIndex } from '../geometry/segment-index';
import { FRAMING_THICKNESS_MM } from '../members/lumber';
import type { MemberBuilder } from '../members/member-builder';
import { MM_PER_INCH, TOLERANCE_MM } from '../units/units';

/** A beam that ends on some post. nextPost is the adjacent post of that beam, if it has two. */
type EndSpan = { beam: Beam; nextPost: Post | undefined };

const MAX_UNBRACED_HEIGHT_MM = 24 * MM_PER_INCH;
/** A post further than this from a corner of the outline is not a corner post. */
const MAX_CORNER_DISTANCE_MM = 36 * MM_PER_INCH;
/** Two braces that are less than 40 degrees apart in plan would touch. */
const MIN_BRACE_SINE = Math.sin((40 * Math.PI) / 180);

function addBeamBrace(
  builder: MemberBuilder,
  post: Post,
  { beam, nextPost }: EndSpan,
  settings: FrameSettings,
): void {
  if (!nextPost) return;
  const centerline = getCenterline(beam);
  const origin = projectPoint(centerline, post.center);
  const nextCenter = projectPoint(centerline, nextPost.center);
  const halfClearSpanMm = getDistance(origin, nextCenter) / 2 - settings.postSection.widthMm;
  const dropMm = Math.min(getMaxBraceDropMm(settings), halfClearSpanMm);
  if (dropMm < MIN_BRACE_DROP_MM - TOLERANCE_MM) return;

  const plane = { origin, direction: getDirection(origin, nextCenter) };
  const faceMm = getPostFaceStation(post, plane, settings);
  const topMm = settings.beamHeights.min;
  const profile = [
    { x: faceMm, y: topMm - dropMm },
    { x: faceMm + dropMm, y: topMm },
    { x: faceMm + dropMm - BRACE_CUT_LENGTH_MM, y: topMm },
    { x: faceMm, y: topMm - dropMm + BRACE_CUT_LENGTH_MM },
  ];
  addBrace(builder, plane, profile, settings);
}

function groupEndSpansByPost(beams: readonly SupportedBeam[]): Map<Post, EndSpan[]> {
  const spansByPost = new Map<Post, EndSpan[]>();
  const addSpan = (post: Post, span: EndSpan): void => {
    spansByPost.set(post, [...(spansByPost.get(post) ?? []), span]);
  };
  for (const { beam, posts } of beams) {
    addSpan(posts[0], { beam, nextPost: posts[1] });
    addSpan(posts[posts.length - 1], { beam, nextPost: posts[posts.length - 2] });
  }
  return spansByPost;
}

function findCornerPost(corner: Point, posts: readonly Post[]): Post | null {
  let nearestPost: Post | null = null;
  let nearestMm = MAX_CORNER_DISTANCE_MM;
  for (const post of posts) {
    const distanceMm = getDistance(post.center, corner);
    if (distanceMm > nearestMm - TOLERANCE_MM) continue;
    nearestPost = post;
    nearestMm = distanceMm;
  }
  return nearestPost;
}

/** Returns the convex corners of `outline` that are clear of the house. */
function findOpenCorners(outline: readonly BoundaryEdge[]): Point[] {
  const cornerEdges = outline.filter((edge) => {
    const next = getCyclicItem(outline, edge.index + 1);
    return edge.kind === 'open' && next.kind === 'open' && getTurnSine(edge, next) > 0;
  });
  return cornerEdges.map((edge) => edge.end);
}

/** `builder` must already hold the joists and the blocking. */
export function addBraces(
  builder: MemberBuilder,
  beams: readonly SupportedBeam[],
  outline: readonly BoundaryEdge[],
  settings: FrameSettings,
): void {
  if (settings.beamHeights.min <= MAX_UNBRACED_HEIGHT_MM) return;
  const { joist: joists = [], blocking: blocks = [] } = builder.membersByType;
  const centerlines = beams.map(({ beam }) => ({ start: beam.start.point, end: beam.end.point }));
  const context = {
    joists: new SegmentIndex(joists, settings.joistSpacingMm + FRAMING_THICKNESS_MM),
    blocks: new SegmentIndex(blocks, HALF_THICKNESS_MM),
    obstacles: new SegmentIndex([...centerlines, ...outline], HALF_THICKNESS_MM),
  };
  const spansByPost = groupEndSpansByPost(beams);
  const endPostsByX = new IntervalIndex<Post>(MAX_CORNER_DISTANCE_MM);
  for (const post of spansByPost.keys()) endPostsByX.addItem(post, post.center.x);
  const cornerPosts = new Set(
    findOpenCorners(outline).map((corner) =>
      findCornerPost(corner, endPostsByX.getCandidates(corner.x)),
    ),
  );

  spansByPost.forEach((spans, post) => {
    if (!cornerPosts.has(post)) return;
    for (const span of spans) addBeamBrace(builder, post, span, settings);
    // A post under two beams already has a brace in two directions.
    const [{ beam }] = spans;
    if (!beam.spanDirection || spans.some((span) => span.beam !== beam)) return;
    if (Math.abs(getCrossProduct(beam.direction, beam.spanDirection)) >= MIN_BRACE_SINE) {
      addJoistBrace(builder, post, beam.spanDirection, context, settings);
    }
  });
}
