import type { Post } from './beam';
import type { FrameSettings } from './frame-settings';
import { IntervalIndex } from '../geometry/interval-index';
import {
  getCrossProduct,
  getDistance,
  getDotProduct,
  interpolatePoints,
  movePoint,
  type Point,
} from '../geometry/point';
import type { Edge } from '../geometry/polygon';
import { getDistanceToSegment } from '../geometry/segment';
import type { LumberSection } from '../members/lumber';
import { TOLERANCE_MM } from '../units/units';

/** A post is inside an edge while `dot(center, normal) <= maxMm`. */
type EdgeLimit = { normal: Point; maxMm: number };

/** In an acute corner, clearing one edge moves a post toward the other, so the limits repeat. */
const CORNER_PASS_COUNT = 8;

/** Indexes each edge of `outline` under the x range in which a post can touch it. */
export function indexEdges(
  outline: readonly Edge[],
  { postSection }: FrameSettings,
): IntervalIndex<Edge> {
  const edgesByX = new IntervalIndex<Edge>(postSection.widthMm);
  for (const edge of outline) edgesByX.addItem(edge, edge.start.x, edge.end.x);
  return edgesByX;
}

function findEdgeLimits(
  { center, widthDirection }: Post,
  edgesByX: IntervalIndex<Edge>,
  { widthMm, thicknessMm }: LumberSection,
): EdgeLimit[] {
  const { x, y } = center;
  const limits: EdgeLimit[] = [];
  for (const edge of edgesByX.getCandidates(x)) {
    const { start, outwardNormal: normal } = edge;
    const depthMm = (start.x - x) * normal.x + (start.y - y) * normal.y;
    if (depthMm < 0 || depthMm > widthMm) continue;
    if (getDistanceToSegment(center, edge) > widthMm * Math.SQRT1_2 + TOLERANCE_MM) continue;
    const extentMm =
      Math.abs(getDotProduct(widthDirection, normal)) * widthMm +
      Math.abs(getCrossProduct(widthDirection, normal)) * thicknessMm;
    limits.push({ normal, maxMm: getDotProduct(start, normal) - extentMm / 2 });
  }
  return limits;
}

/** Returns `post` moved inside the outline, as far as the centerlines of its beams stay over it. */
export function movePostInside(
  post: Post,
  edgesByX: IntervalIndex<Edge>,
  { hasPosts, postSection }: FrameSettings,
): Post {
  const limits = hasPosts ? findEdgeLimits(post, edgesByX, postSection) : [];
  if (limits.length === 0) return post;

  const isAcute = limits.some(({ normal }) => getDotProduct(normal, limits[0].normal) < 0);
  let { center } = post;
  for (let passIndex = 0; passIndex < (isAcute ? CORNER_PASS_COUNT : 1); passIndex++) {
    for (const { normal, maxMm } of limits) {
      center = movePoint(center, normal, Math.min(0, maxMm - getDotProduct(center, normal)));
    }
  }
  const maxShiftMm = postSection.widthMm / 2 - TOLERANCE_MM;
  const fraction = Math.min(1, maxShiftMm / getDistance(post.center, center));
  return {
    center: interpolatePoints(post.center, center, fraction),
    widthDirection: post.widthDirection,
  };
}
