/** Positions the posts of all zones, in design coordinates. */
import type { Beam, BeamEnd, Post, SupportedBeam } from './beam';
import type { Junction } from './beam-junctions';
import { getBoardLengthMm, getCenterline, getLongPointStations } from './board';
import type { BoundaryEdge } from './boundary';
import type { FrameSettings } from './frame-settings';
import { indexEdges, movePostInside } from './post-clearance';
import { selectPostStations } from './post-stations';
import { IntervalIndex } from '../geometry/interval-index';
import { getLinePoint, getOffset, getStation } from '../geometry/line';
import { getCrossProduct, getDistance, getPerpendicular } from '../geometry/point';
import type { Edge } from '../geometry/polygon';
import { MAX_CAP_GAP_MM } from '../loads/post-cap';
import { TOLERANCE_MM } from '../units/units';

/** A junction closer than this to a post gets no post, and its beam keeps a free end. */
const MIN_JUNCTION_DISTANCE_MM = 450;

/** Returns the posts at corners and junctions, which the evenly spaced posts must respect. */
function layoutFixedPosts(
  beams: readonly Beam[],
  junctions: readonly Junction[],
  edgesByX: IntervalIndex<Edge>,
  settings: FrameSettings,
): Post[] {
  const posts: Post[] = [];
  const postsByX = new IntervalIndex<Post>(
    Math.max(settings.minPostDistanceMm, MIN_JUNCTION_DISTANCE_MM),
  );
  const addPost = (candidate: Post, minDistanceMm: number): void => {
    const post = movePostInside(candidate, edgesByX, settings);
    const isOccupied = postsByX
      .getCandidates(post.center.x)
      .some(({ center }) => getDistance(center, post.center) < minDistanceMm);
    if (isOccupied) return;
    posts.push(post);
    postsByX.addItem(post, post.center.x);
  };

  for (const { start, end } of beams) {
    if (start.cornerPost) addPost(start.cornerPost, settings.minPostDistanceMm);
    if (end.cornerPost) addPost(end.cornerPost, settings.minPostDistanceMm);
  }

  for (const { host, point } of junctions) {
    addPost(
      { center: point, widthDirection: getPerpendicular(host.direction) },
      MIN_JUNCTION_DISTANCE_MM,
    );
  }
  return posts;
}

function findPostsUnderBeam(
  beam: Beam,
  posts: readonly Post[],
  { postSection }: FrameSettings,
): Post[] {
  const centerline = getCenterline(beam);
  const { min, max } = getLongPointStations(beam);
  const { x, y } = beam.direction;
  const beamOffsetMm = getCrossProduct(beam.direction, beam.start.point);
  const maxOffsetMm = postSection.widthMm / 2;
  return posts.filter(({ center }) => {
    // This test runs for every beam and post, so the offset is inlined: Hermes has no JIT.
    const offsetMm = x * center.y - y * center.x - beamOffsetMm;
    if (offsetMm > maxOffsetMm || offsetMm < -maxOffsetMm) return false;
    const stationMm = getStation(centerline, center);
    return Math.max(min - stationMm, stationMm - max) <= MAX_CAP_GAP_MM - TOLERANCE_MM;
  });
}

/** Returns how far the plies reach beyond the centerline's end. Only one ply reaches a long tip. */
function getMeanOverrunMm({ cut }: BeamEnd, { isFlush, properties }: FrameSettings): number {
  if (!cut) return 0;
  return isFlush ? cut.overrunMm / properties.beamPlies : cut.overrunMm;
}

/** Returns the posts that `beam` needs in addition to existingPosts, which are under it. */
function layoutSpacedPosts(
  beam: Beam,
  existingPosts: readonly Post[],
  edgesByX: IntervalIndex<Edge>,
  settings: FrameSettings,
): Post[] {
  const centerline = getCenterline(beam);
  const extent = {
    min: -getMeanOverrunMm(beam.start, settings),
    max: getBoardLengthMm(beam) + getMeanOverrunMm(beam.end, settings),
  };
  const fixedStationsMm = existingPosts
    .map((post) => getStation(centerline, post.center))
    .sort((a, b) => a - b);
  const widthDirection = getPerpendicular(beam.direction);
  return selectPostStations(extent, fixedStationsMm, settings).map((stationMm) => {
    const post = { center: getLinePoint(centerline, stationMm), widthDirection };
    // Only the shift across the beam applies, so that the spacing stays even.
    const offsetMm = getOffset(centerline, movePostInside(post, edgesByX, settings).center);
    return { center: getLinePoint(centerline, stationMm, offsetMm), widthDirection };
  });
}

export function layoutPosts(
  beams: readonly Beam[],
  junctions: readonly Junction[],
  outline: readonly BoundaryEdge[],
  settings: FrameSettings,
): SupportedBeam[] {
  const edgesByX = indexEdges(outline, settings);
  const allPosts = layoutFixedPosts(beams, junctions, edgesByX, settings);
  return beams.map((beam) => {
    const existingPosts = findPostsUnderBeam(beam, allPosts, settings);
    const spacedPosts = layoutSpacedPosts(beam, existingPosts, edgesByX, settings);
    allPosts.push(...spacedPosts);
    const centerline = getCenterline(beam);
    const posts = [...existingPosts, ...spacedPosts].sort(
      (a, b) => getStation(centerline, a.center) - getStation(centerline, b.center),
    );
    return { beam, posts };
  });
}
