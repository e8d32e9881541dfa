/** Positions the posts of all zones, in design coordinates. */
import type { Beam, BeamEnd, Post, SupportedBeam } from './beam';
import type { Junction } from './beam-junctions';
import { getBoardLengthMm, getCenterline } from './board';
import type { FrameSettings } from './frame-settings';
import { selectPostStations } from './post-stations';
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
import type { Edge } from '../geometry/polygon';
import { getDistanceToSegment } from '../geometry/segment';
import { FRAMING_THICKNESS_MM, type LumberSection } from '../members/lumber';

/** A junction closer than this to a post gets no post, and its beam keeps a free end. */
const MIN_JUNCTION_DISTANCE_MM = 450;
/** A post moves off the centerline of its beam by at most this fraction of its width. */
const MAX_POST_SHIFT_RATIO = 0.42;

/** Returns `post` moved, as far as its beams allow, until it no longer projects beyond `outline`. */
function movePostInside(
  post: Post,
  outline: readonly Edge[],
  { widthMm, thicknessMm }: LumberSection,
): Post {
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
    const projectionMm = reachMm - getDistanceToSegment(center, edge);
    if (projectionMm > 0) center = movePoint(center, outwardNormal, -projectionMm);
  }
  const shiftRatio = getDistance(post.center, center) / (widthMm * MAX_POST_SHIFT_RATIO);
  return {
    center: interpolatePoints(post.center, center, 1 / Math.max(1, shiftRatio)),
    widthDirection,
  };
}

function isPostUnderBeam({ center }: Post, beam: Beam, { postSection }: FrameSettings): boolean {
  return (
    Math.abs(getOffset(getCenterline(beam), center)) <= postSection.widthMm * MAX_POST_SHIFT_RATIO
  );
}

/** Returns the corner and junction posts of each beam. */
function layoutFixedPosts(
  beams: readonly Beam[],
  junctions: readonly Junction[],
  outline: readonly Edge[],
  settings: FrameSettings,
): Map<Beam, Set<Post>> {
  const postsByBeam = new Map(beams.map((beam) => [beam, new Set<Post>()]));
  const posts: Post[] = [];
  const findNearbyPost = (point: Point, distanceMm: number): Post | undefined =>
    posts.find(
      ({ center }) =>
        Math.abs(center.x - point.x) < distanceMm && getDistance(center, point) < distanceMm,
    );
  const createPost = (candidate: Post): Post => {
    const post = movePostInside(candidate, outline, settings.postSection);
    posts.push(post);
    return post;
  };

  postsByBeam.forEach((beamPosts, { start, end }) => {
    for (const { cornerPost } of [start, end]) {
      if (!cornerPost) continue;
      beamPosts.add(
        findNearbyPost(cornerPost.center, settings.beamInsetMm) ?? createPost(cornerPost),
      );
    }
  });
  for (const { beam, host, point } of junctions) {
    const post =
      findNearbyPost(point, MIN_JUNCTION_DISTANCE_MM) ??
      createPost({ center: point, widthDirection: getPerpendicular(host.direction) });
    if (
      getDistance(post.center, point) > settings.beamInsetMm ||
      !isPostUnderBeam(post, beam, settings)
    )
      continue;
    postsByBeam.get(beam)?.add(post);
    postsByBeam.get(host)?.add(post);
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
  outline: readonly Edge[],
  settings: FrameSettings,
): SupportedBeam[] {
  const { beamWidthMm, postSection, properties } = settings;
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
      const offsetMm = getOffset(centerline, movePostInside(post, outline, postSection).center);
      posts.push({ center: getLinePoint(centerline, stationMm, offsetMm), widthDirection });
    }
    return { beam, posts: posts.sort(comparePosts) };
  });
}
