import {
  createBoundary,
  getHouseEdges,
  getTurnSine,
  type BoundaryEdge,
  type Corner,
} from './boundary';
import { getBounds } from '../geometry/bounds';
import { getCyclicItem } from '../geometry/cyclic-item';
import { getCrossingStation, getLinePoint, type Line } from '../geometry/line';
import { getDistance, getDotProduct, type Point } from '../geometry/point';
import { getDistanceToSegment } from '../geometry/segment';
import { reverseVector } from '../geometry/vector';
import { TOLERANCE_MM } from '../units/units';

export type ZoneBoundary = { edges: BoundaryEdge[]; joistDirection: Point };

type RayHit = { edge: BoundaryEdge; point: Point; distanceMm: number };

/** Walls that turn by 60 to 120 degrees form a corner; one joist direction serves a wider angle. */
const MIN_CORNER_SINE = Math.sin(Math.PI / 3);
/** A shorter wall is a jog in the house, and a narrower wing is too small for its own joists. */
const MIN_WING_SIZE_MM = 900;
/** A cut that ends this close to a vertex ends on it, so that it leaves no sliver of an edge. */
const CUT_SNAP_MM = 140;

/** Lengths within TOLERANCE_MM are a tie, which the edge nearer to the x axis wins. */
function selectLongerEdge(a: BoundaryEdge, b: BoundaryEdge): BoundaryEdge {
  if (Math.abs(a.lengthMm - b.lengthMm) > TOLERANCE_MM) return a.lengthMm > b.lengthMm ? a : b;
  return Math.abs(b.end.x - b.start.x) > Math.abs(a.end.x - a.start.x) + TOLERANCE_MM ? b : a;
}

function selectJoistDirection(edges: readonly BoundaryEdge[]): Point {
  const walls = getHouseEdges(edges);
  if (walls.length === 0) {
    const { minX, minY, maxX, maxY } = getBounds(edges.map((edge) => edge.start));
    return maxY - minY > maxX - minX + TOLERANCE_MM ? { x: 1, y: 0 } : { x: 0, y: 1 };
  }
  const wallNormal = reverseVector(walls.reduce(selectLongerEdge).outwardNormal);
  const sharedEdge = edges.find((edge) => edge.kind === 'shared');
  if (!sharedEdge) return wallNormal;
  // Where the house corner is not square, joists that ended on sharedEdge would need a second beam.
  const { direction } = sharedEdge;
  return getDotProduct(direction, wallNormal) > 0 ? direction : reverseVector(direction);
}

/** Returns where `ray`, which starts inside the boundary or on it, first leaves the boundary. */
function castRay(edges: readonly BoundaryEdge[], ray: Line): RayHit | null {
  let nearest: RayHit | null = null;
  for (const edge of edges) {
    if (getDotProduct(edge.outwardNormal, ray.direction) * edge.lengthMm < TOLERANCE_MM) continue;
    const distanceMm = getCrossingStation(ray, { origin: edge.start, direction: edge.direction });
    if (distanceMm < TOLERANCE_MM || (nearest && distanceMm >= nearest.distanceMm)) continue;
    const point = getLinePoint(ray, distanceMm);
    if (getDistanceToSegment(point, edge) < TOLERANCE_MM) nearest = { edge, point, distanceMm };
  }
  return nearest;
}

/** Returns the edges from firstIndex to lastIndex inclusive, wrapping around the boundary. */
function sliceEdges(
  edges: readonly BoundaryEdge[],
  firstIndex: number,
  lastIndex: number,
): BoundaryEdge[] {
  const length = ((lastIndex - firstIndex + edges.length) % edges.length) + 1;
  return Array.from({ length }, (_, index) => getCyclicItem(edges, firstIndex + index));
}

/** A cut that ends on a vertex leaves an edge of zero length, which is removed here. */
function createPart(corners: readonly Corner[]): BoundaryEdge[] {
  return createBoundary(
    corners.filter(
      ({ start }, index) =>
        getDistance(start, getCyclicItem(corners, index + 1).start) > TOLERANCE_MM,
    ),
  );
}

/** Returns the longest of `wall` and the walls that continue it around outside corners. */
function getLongestWrappedWallMm(
  edges: readonly BoundaryEdge[],
  wall: BoundaryEdge,
  step: 1 | -1,
): number {
  const neighbor = getCyclicItem(edges, wall.index + step);
  if (neighbor.kind !== 'house' || getTurnSine(wall, neighbor) * step > 0) return wall.lengthMm;
  return Math.max(wall.lengthMm, getLongestWrappedWallMm(edges, neighbor, step));
}

function hasLongerWall(edges: readonly BoundaryEdge[], lengthMm: number): boolean {
  return getHouseEdges(edges).some((wall) => wall.lengthMm > lengthMm + TOLERANCE_MM);
}

/** Splits the boundary where `next` starts, or returns null if no wing wraps around that corner. */
function splitBoundary(
  edges: readonly BoundaryEdge[],
  next: BoundaryEdge,
): BoundaryEdge[][] | null {
  const previous = getCyclicItem(edges, next.index - 1);
  if (previous.kind !== 'house' || next.kind !== 'house') return null;
  if (getTurnSine(previous, next) > -MIN_CORNER_SINE) return null;

  const isPreviousLonger = selectLongerEdge(previous, next) === previous;
  const direction = isPreviousLonger ? previous.direction : reverseVector(next.direction);
  const hit = castRay(edges, { origin: next.start, direction });
  if (!hit) return null;
  const wingSizeMm = Math.min(previous.lengthMm, next.lengthMm, hit.distanceMm);
  if (wingSizeMm < MIN_WING_SIZE_MM - TOLERANCE_MM) return null;

  const cutEnd =
    [hit.edge.start, hit.edge.end].find((vertex) => getDistance(vertex, hit.point) < CUT_SNAP_MM) ??
    hit.point;
  const nextPart = createPart([
    ...sliceEdges(edges, next.index, hit.edge.index),
    { start: cutEnd, kind: isPreviousLonger ? 'shared' : 'open' },
  ]);
  const previousPart = createPart([
    { start: cutEnd, kind: hit.edge.kind },
    ...sliceEdges(edges, hit.edge.index + 1, previous.index),
    { start: next.start, kind: isPreviousLonger ? 'open' : 'shared' },
  ]);
  // A chimney or bay also has outside corners, but the main wall beside it carries the joists.
  const isProjection =
    hasLongerWall(nextPart, getLongestWrappedWallMm(edges, next, 1)) ||
    hasLongerWall(previousPart, getLongestWrappedWallMm(edges, previous, -1));
  if (isProjection) return null;
  return isPreviousLonger ? [previousPart, nextPart] : [nextPart, previousPart];
}

/** Splits a boundary at each outside corner of the house, along the line of the longer wall. */
export function layoutZoneBoundaries(edges: BoundaryEdge[]): ZoneBoundary[] {
  for (const edge of edges) {
    const parts = splitBoundary(edges, edge);
    if (parts) return parts.flatMap(layoutZoneBoundaries);
  }
  return [{ edges, joistDirection: selectJoistDirection(edges) }];
}
