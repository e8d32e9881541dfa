import type { DeckDesign } from '../design/deck-design';
import { getCyclicItem } from '../geometry/cyclic-item';
import { getCrossProduct, type Point } from '../geometry/point';
import { getEdges, getSignedArea, type Edge } from '../geometry/polygon';
import { getDistanceToSegment } from '../geometry/segment';
import { TOLERANCE_MM } from '../units/units';

/** A 'shared' edge borders another zone, which has the rim and the beam of that edge. */
type EdgeKind = 'house' | 'open' | 'shared';

/** A vertex, with the kind of the edge that starts at it. */
export type Corner = { start: Point; kind: EdgeKind };

/** An edge of a polygon with positive area: the interior is at positive offsets from the edge. */
export type BoundaryEdge = Edge & { kind: EdgeKind };

/** Returns the sine of the turn from `edge` to `next`; positive at a convex corner. */
export function getTurnSine(edge: { direction: Point }, next: { direction: Point }): number {
  return getCrossProduct(edge.direction, next.direction);
}

export function getHouseEdges(edges: readonly BoundaryEdge[]): BoundaryEdge[] {
  return edges.filter((edge) => edge.kind === 'house');
}

/** Removes each corner that lies on a straight run of one edge kind. */
function removeStraightCorners(corners: readonly Corner[]): Corner[] {
  const remaining = [...corners];
  for (let index = remaining.length - 1; index >= 0 && remaining.length > 3; index--) {
    const { start, kind } = remaining[index];
    const previous = getCyclicItem(remaining, index - 1);
    const chord = { start: previous.start, end: getCyclicItem(remaining, index + 1).start };
    if (previous.kind === kind && getDistanceToSegment(start, chord) < TOLERANCE_MM) {
      remaining.splice(index, 1);
    }
  }
  return remaining;
}

export function createBoundary(corners: readonly Corner[]): BoundaryEdge[] {
  const remaining = removeStraightCorners(corners);
  const edges = getEdges(remaining.map((corner) => corner.start));
  return edges.map((edge) => Object.assign(edge, { kind: remaining[edge.index].kind }));
}

/** Orders points by y, then by x. */
function isPointBefore(a: Point, b: Point): boolean {
  return Math.abs(a.y - b.y) > TOLERANCE_MM / 2 ? a.y < b.y : a.x < b.x;
}

/** Returns the outline in a form that depends on neither its winding nor its first vertex. */
export function createDeckBoundary({ vertices, houseEdgeIndexes }: DeckDesign): BoundaryEdge[] {
  const isReversed = getSignedArea(vertices) < 0;
  const corners = vertices.map((vertex, index): Corner => ({
    start: isReversed ? getCyclicItem(vertices, index + 1) : vertex,
    kind: houseEdgeIndexes.includes(index) ? 'house' : 'open',
  }));
  if (isReversed) corners.reverse();
  const firstIndex = corners.indexOf(
    corners.reduce((first, corner) => (isPointBefore(corner.start, first.start) ? corner : first)),
  );
  return createBoundary([...corners.slice(firstIndex), ...corners.slice(0, firstIndex)]);
}
