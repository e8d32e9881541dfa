/** Positions the posts of all zones, in design coordinates. */
import { HOUSE_CLEARANCE_MM, type Beam, type BeamEnd, type Post, type SupportedBeam } from './beam';
import type { Junction } from './beam-junctions';
import { getBoardLengthMm, getCenterline, getLongPointStations } from './board';
import { getHouseEdges, type BoundaryEdge } from './boundary';
import type { FrameSettings } from './frame-settings';
import { MIN_POST_DISTANCE_MM, selectPostStations } from './post-stations';
import { getLinePoint, getOffset, getStation } from '../geometry/line';
import {
  getCrossProduct,
  getDistance,
  getDotProduct,
  getPerpendicular,
  interpolatePoints,
  movePoint,
  type Point,
} from '../geometry/point';
import { getDistanceToSegment } from '../geometry/segment';
import { FRAMING_THICKNESS_MM } from '../members/lumber';

/** A junction closer than this to a post gets no post, and its beam keeps a free end. */
const MIN_JUNCTION_DISTANCE_MM = 450;
/** A post moves off the centerline of its beam by at most this fraction of its width. */
const MAX_POST_SHIFT_RATIO = 0.42;
/** The cap of a shared post carries a beam that ends this far before the post's center. */
const MAX_CAP_REACH_MM = 90;
/** An overhang up to this length lies within the post cap or the miter. */
const MAX_CAP_OVERHANG_MM = 150;

/** Returns `post` moved, as far as its beams allow, until it no longer projects beyond `outline`. */
function movePostInside(
  post: Post,
  outline: readonly BoundaryEdge[],
  { hasPosts, postSection }: FrameSettings,
): Post {
  if (!hasPosts) return post;
  const { widthMm, thicknessMm } = postSection;
  const { widthDirection } = post;
  let { center } = post;
  for (let index = 0; index < outline.length; index++) {
    const edge = outline[index];
    const { start, outwardNormal } = edge;
    const depthMm = (start.x - center.x) * outwardNormal.x + (start.y - center.y) * outwardNormal.y;
    if (depthMm < 0 || depthMm > widthMm) continue;
    const reachMm =
      (Math.abs(getDotProduct(widthDirection, outwardNormal)) * widthMm +
        Math.abs(getCrossProduct(widthDirection, outwardNormal)) * thicknessMm) /
      2;
    if (depthMm < reachMm && getDistanceToSegment(center, edge) < widthMm * Math.SQRT1_2) {
      center = movePoint(center, outwardNormal, depthMm - reachMm);
    }
  }
  const shiftRatio = getDistance(post.center, center) / (widthMm * MAX_POST_SHIFT_RATIO);
  return {
    center: interpolatePoints(post.center, center, 1 / Math.max(1, shiftRatio)),
    widthDirection,
  };
}

function isPostUnderBeam({ center }: Post, beam: Beam, { postSection }: FrameSettings): boolean {
  const centerline = getCenterline(beam);
  const stationMm = getStation(centerline, center);
  const { min, max } = getLongPointStations(beam);
  return (
    Math.abs(getOffset(centerline, center)) <= postSection.widthMm / 2 &&
    Math.max(min - stationMm, stationMm - max) <= MAX_CAP_REACH_MM
  );
}

/** Beyond a post at `point`, such an overhang is a cantilever but has no room for another post. */
function isOverhangUnsupportable(end: BeamEnd, point: Point): boolean {
  const overhangMm = getDistance(end.point, point);
  const longPointMm = overhangMm + (end.cut?.overrunMm ?? 0);
  return !end.cornerPost && longPointMm > MAX_CAP_OVERHANG_MM && overhangMm < MIN_POST_DISTANCE_MM;
}

/** Returns the corner and junction posts of each beam. */
function layoutFixedPosts(
  beams: readonly Beam[],
  junctions: readonly Junction[],
  outline: readonly BoundaryEdge[],
  settings: FrameSettings,
): Map<Beam, Set<Post>> {
  const postsByBeam = new Map(beams.map((beam) => [beam, new Set<Post>()]));
  const posts: Post[] = [];
  const findOrAddPost = (candidate: Post, minDistanceMm: number): Post => {
    const post = movePostInside(candidate, outline, settings);
    const existing = posts.find(
      ({ center }) =>
        Math.abs(center.x - post.center.x) < minDistanceMm &&
        getDistance(center, post.center) < minDistanceMm,
    );
    if (!existing) posts.push(post);
    return existing ?? post;
  };

  const postDiagonalMm = Math.hypot(settings.postSection.widthMm, settings.postSection.thicknessMm);
  postsByBeam.forEach((beamPosts, beam) => {
    for (const { cornerPost } of [beam.start, beam.end]) {
      if (!cornerPost) continue;
      const post = findOrAddPost(cornerPost, postDiagonalMm);
      if (isPostUnderBeam(post, beam, settings)) beamPosts.add(post);
    }
  });
  const walls = getHouseEdges(outline);
  for (const { beam, host, point } of junctions) {
    if (walls.some((wall) => getDistanceToSegment(point, wall) < HOUSE_CLEARANCE_MM)) continue;
    if (isOverhangUnsupportable(host.start, point) || isOverhangUnsupportable(host.end, point))
      continue;
    const candidate = { center: point, widthDirection: getPerpendicular(host.direction) };
    const post = findOrAddPost(candidate, MIN_JUNCTION_DISTANCE_MM);
    if (isPostUnderBeam(post, host, settings)) postsByBeam.get(host)?.add(post);
    if (isPostUnderBeam(post, beam, settings)) postsByBeam.get(beam)?.add(post);
  }
  return postsByBeam;
}

/** Returns how far the long points of the plies reach beyond the centerline's end, on average. */
function getMeanOverrunMm({ cut }: BeamEnd, beamWidthMm: number): number {
  return cut ? (cut.overrunMm * FRAMING_THICKNESS_MM) / beamWidthMm : 0;
}

export function layoutPosts(
  beams: readonly Beam[],
  junctions: readonly Junction[],
  outline: readonly BoundaryEdge[],
  settings: FrameSettings,
): SupportedBeam[] {
  const { beamWidthMm, properties } = settings;
  return Array.from(layoutFixedPosts(beams, junctions, outline, settings), ([beam, fixedPosts]) => {
    const centerline = getCenterline(beam);
    const comparePosts = (a: Post, b: Post): number =>
      getStation(centerline, a.center) - getStation(centerline, b.center);
    const posts = [...fixedPosts].sort(comparePosts);
    const extent = {
      min: -getMeanOverrunMm(beam.start, beamWidthMm),
      max: getBoardLengthMm(beam) + getMeanOverrunMm(beam.end, beamWidthMm),
    };
    const fixedStationsMm = posts.map((post) => getStation(centerline, post.center));
    const widthDirection = getPerpendicular(beam.direction);
    for (const stationMm of selectPostStations(
      extent,
      fixedStationsMm,
      properties.maxPostSpacingMm,
    )) {
      const post = { center: getLinePoint(centerline, stationMm), widthDirection };
      // Only the shift across the beam applies, so that the spacing stays even.
      const offsetMm = getOffset(centerline, movePostInside(post, outline, settings).center);
      posts.push({ center: getLinePoint(centerline, stationMm, offsetMm), widthDirection });
    }
    return { beam, posts: posts.sort(comparePosts) };
  });
}
