import { CAP_SECTION, GUARD_INSET_MM, HALF_GUARD_POST_MM, RAIL_SECTION } from './guard-dimensions';
import { splitSpanAtPosts } from './guard-parts';
import type { GuardRunLayout } from './guard-posts';
import { clipPolygonToHalfPlane, type Interval } from '../geometry/clipping';
import { clipEdgeLine, getEdgePoint, projectOntoEdge } from '../geometry/edge-coordinates';
import { getDotProduct, interpolatePoints, type Point } from '../geometry/point';
import type { Edge } from '../geometry/polygon';
import { getMiterNormal } from '../geometry/vector';
import { MAX_STOCK_LENGTH_MM } from '../members/lumber';
import type { FramingMember } from '../members/member';
import { getMemberFootprint } from '../members/member-prism';

/**
 * Returns the position along the edge of one end of a board, at `offsetMm` outside the centerline.
 */
type EndLocator = (offsetMm: number) => number;

/** The part of a run between two posts. A null post is the end of the run, beyond its last post. */
export type GuardBay = { start: FramingMember | null; end: FramingMember | null };

/** The point of a sharp miter is cut off 12 in beyond its post. */
const MAX_CAP_OVERHANG_MM = 304.8;

/**
 * Returns the range along `edge` that `post` occupies at `offsetMm` outside the guard centerline.
 */
export function getPostRange(edge: Edge, post: FramingMember, offsetMm: number): Interval {
  const footprint = getMemberFootprint(post);
  return (
    clipEdgeLine(edge, offsetMm - GUARD_INSET_MM, footprint)[0] ?? projectOntoEdge(edge, footprint)
  );
}

/** Returns a board between two straight end cuts. Cuts that cross leave a triangle, or nothing. */
function createBoard(
  edge: Edge,
  sides: Interval,
  getStartMm: EndLocator,
  getEndMm: EndLocator,
): Point[] {
  const [longSide, shortSide] = [sides.min, sides.max]
    .map((offsetMm) => {
      const startMm = getStartMm(offsetMm);
      const endMm = getEndMm(offsetMm);
      return {
        start: getEdgePoint(edge, startMm, offsetMm - GUARD_INSET_MM),
        end: getEdgePoint(edge, endMm, offsetMm - GUARD_INSET_MM),
        lengthMm: endMm - startMm,
      };
    })
    .sort((a, b) => b.lengthMm - a.lengthMm);
  if (longSide.lengthMm <= 0) return [];
  if (shortSide.lengthMm > 0) return [longSide.start, longSide.end, shortSide.end, shortSide.start];
  const apexFraction = longSide.lengthMm / (longSide.lengthMm - shortSide.lengthMm);
  return [
    longSide.start,
    longSide.end,
    interpolatePoints(longSide.end, shortSide.end, apexFraction),
  ];
}

/** Returns the part of `polygon` ahead of (`side` 1) or behind (`side` -1) `point` along `axis`. */
function cutBoard(polygon: Point[], point: Point, axis: Point, side: 1 | -1): Point[] {
  const normal = { x: -side * axis.x, y: -side * axis.y };
  return clipPolygonToHalfPlane(polygon, normal, getDotProduct(point, normal));
}

/**
 * Locates the first (`side` -1) or last (`side` 1) end of `run`: its miter, or else a square end.
 */
export function createRunEndLocator(
  { edge, along, first, last }: GuardRunLayout,
  side: 1 | -1,
): EndLocator {
  const endMm = side === 1 ? along.max : along.min;
  const { neighborDirection } = side === 1 ? last : first;
  if (!neighborDirection) return () => endMm + side * HALF_GUARD_POST_MM;

  const normal = getMiterNormal(edge.direction, neighborDirection);
  const skew = getDotProduct(normal, edge.outwardNormal) / getDotProduct(normal, edge.direction);
  return (offsetMm) => endMm - offsetMm * skew;
}

/** Returns a rail that is cut to the faces of the posts of `bay`, and to the miters of `run`. */
export function createRailFootprint(run: GuardRunLayout, { start, end }: GuardBay): Point[] {
  const { edge, first, last } = run;
  let rail = createBoard(
    edge,
    { min: -RAIL_SECTION.thicknessMm, max: 0 },
    start ? (offsetMm) => getPostRange(edge, start, offsetMm).max : createRunEndLocator(run, -1),
    end ? (offsetMm) => getPostRange(edge, end, offsetMm).min : createRunEndLocator(run, 1),
  );
  if (first.neighborDirection) {
    rail = cutBoard(rail, run.start, getMiterNormal(first.neighborDirection, edge.direction), 1);
  }
  if (last.neighborDirection) {
    rail = cutBoard(rail, run.end, getMiterNormal(edge.direction, last.neighborDirection), -1);
  }
  return rail;
}

/** Returns the cap of `run` in one piece: mitered at a corner, or butted to a roof post. */
function createCapOutline(run: GuardRunLayout, start: FramingMember, end: FramingMember): Point[] {
  const { edge } = run;
  const getStartMm = createRunEndLocator(run, -1);
  const getEndMm = createRunEndLocator(run, 1);
  return createBoard(
    edge,
    { min: -CAP_SECTION.widthMm / 2, max: CAP_SECTION.widthMm / 2 },
    start.type === 'roof_post'
      ? (offsetMm) => Math.max(getStartMm(offsetMm), getPostRange(edge, start, offsetMm).max)
      : getStartMm,
    end.type === 'roof_post'
      ? (offsetMm) => Math.min(getEndMm(offsetMm), getPostRange(edge, end, offsetMm).min)
      : getEndMm,
  );
}

/** Returns the boards of the cap of `run`, spliced over posts. */
export function createCapFootprints(run: GuardRunLayout, posts: FramingMember[]): Point[][] {
  const { edge, along, innerPosts } = run;
  const innerPostsMm = innerPosts.map(({ center }) => projectOntoEdge(edge, [center]).min);
  const cap = createCapOutline(run, posts[0], posts[posts.length - 1]);
  const extent = projectOntoEdge(edge, cap);
  const span = {
    min: Math.max(extent.min, along.min - MAX_CAP_OVERHANG_MM),
    max: Math.min(extent.max, along.max + MAX_CAP_OVERHANG_MM),
  };
  return splitSpanAtPosts(span, innerPostsMm, MAX_STOCK_LENGTH_MM).map(({ min, max }) => {
    const remainder = cutBoard(cap, getEdgePoint(edge, min, 0), edge.direction, 1);
    return cutBoard(remainder, getEdgePoint(edge, max, 0), edge.direction, -1);
  });
}
