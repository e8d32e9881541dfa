import { MAX_DECK_SIZE_MM, MAX_VERTEX_COUNT, MIN_EDGE_LENGTH_MM, MIN_VERTEX_COUNT } from './limits';
import { doBoundsOverlap, getBounds } from '../geometry/bounds';
import { getCyclicItem } from '../geometry/cyclic-item';
import type { Point } from '../geometry/point';
import { getEdges, type Edge } from '../geometry/polygon';
import { getDistanceToSegment, getSegmentGap } from '../geometry/segment';
import { TOLERANCE_MM, type Units } from '../units/units';

export type OutlineError =
  'too_few_vertices' | 'too_many_vertices' | 'edges_cross' | 'edge_too_short' | 'too_large';

/** Returns true when `next` folds back onto `edge`, with which it shares a vertex. */
function doAdjacentEdgesOverlap(edge: Edge, next: Edge): boolean {
  return (
    getDistanceToSegment(next.end, edge) < TOLERANCE_MM ||
    getDistanceToSegment(edge.start, next) < TOLERANCE_MM
  );
}

function hasSelfIntersection(allEdges: Edge[]): boolean {
  // A zero-length edge is reported as too short, so its neighbors count as adjacent.
  const edges = allEdges.filter((edge) => edge.lengthMm >= TOLERANCE_MM);
  const bounds = edges.map((edge) => getBounds([edge.start, edge.end]));
  return edges.some((edge, index) => {
    if (doAdjacentEdgesOverlap(edge, getCyclicItem(edges, index + 1))) return true;
    const endIndex = index === 0 ? edges.length - 1 : edges.length;
    for (let otherIndex = index + 2; otherIndex < endIndex; otherIndex++) {
      const isNear = doBoundsOverlap(bounds[index], bounds[otherIndex], TOLERANCE_MM);
      if (isNear && getSegmentGap(edge, edges[otherIndex]) < TOLERANCE_MM) return true;
    }
    return false;
  });
}

/** Returns the first rule that `vertices` violates, or null for a valid outline. */
export function validateOutline(vertices: readonly Point[]): OutlineError | null {
  if (vertices.length < MIN_VERTEX_COUNT) return 'too_few_vertices';
  if (vertices.length > MAX_VERTEX_COUNT) return 'too_many_vertices';
  if (!vertices.every(({ x, y }) => Number.isFinite(x) && Number.isFinite(y))) return 'too_large';

  const edges = getEdges(vertices);
  if (hasSelfIntersection(edges)) return 'edges_cross';
  if (edges.some((edge) => edge.lengthMm < MIN_EDGE_LENGTH_MM - TOLERANCE_MM)) {
    return 'edge_too_short';
  }

  const { minX, minY, maxX, maxY } = getBounds(vertices);
  return Math.max(maxX - minX, maxY - minY) > MAX_DECK_SIZE_MM + TOLERANCE_MM ? 'too_large' : null;
}

export function getOutlineErrorMessage(error: OutlineError, units: Units): string {
  switch (error) {
    case 'too_few_vertices':
      return `A deck needs at least ${MIN_VERTEX_COUNT} corners`;
    case 'too_many_vertices':
      return `A deck can have at most ${MAX_VERTEX_COUNT} corners`;
    case 'edges_cross':
      return 'Edges cross';
    case 'edge_too_short':
      return `Edges must be at least ${units === 'metric' ? '0.30 m' : '12 in'} long`;
    case 'too_large':
      return `A deck can be at most ${units === 'metric' ? '30.48 m' : '100 ft'} per side`;
  }
}
