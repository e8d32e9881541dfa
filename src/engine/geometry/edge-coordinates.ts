/** Coordinates of an edge: `along` is measured from its start, and `outward` along its normal. */
import { clipLineToPolygon, type Interval } from './clipping';
import { getExtent } from './convex';
import { getCyclicItem } from './cyclic-item';
import { getCrossProduct, getDotProduct, type Point } from './point';
import { getEdges, type Edge } from './polygon';

export function getEdgePoint(edge: Edge, alongMm: number, outwardMm: number): Point {
  const { start, direction, outwardNormal } = edge;
  return {
    x: start.x + direction.x * alongMm + outwardNormal.x * outwardMm,
    y: start.y + direction.y * alongMm + outwardNormal.y * outwardMm,
  };
}

export function createEdgeRectangle(edge: Edge, along: Interval, outward: Interval): Point[] {
  return [
    getEdgePoint(edge, along.min, outward.min),
    getEdgePoint(edge, along.max, outward.min),
    getEdgePoint(edge, along.max, outward.max),
    getEdgePoint(edge, along.min, outward.max),
  ];
}

/** Returns the `along` range of `points`. */
export function projectOntoEdge(edge: Edge, points: readonly Point[]): Interval {
  const startMm = getDotProduct(edge.start, edge.direction);
  const { min, max } = getExtent(points, edge.direction);
  return { min: min - startMm, max: max - startMm };
}

/** Returns the `along` ranges in which the line at `outwardMm` is inside `polygon`. */
export function clipEdgeLine(edge: Edge, outwardMm: number, polygon: readonly Point[]): Interval[] {
  const offsetMm = getCrossProduct(edge.direction, getEdgePoint(edge, 0, outwardMm));
  const startMm = getDotProduct(edge.start, edge.direction);
  return clipLineToPolygon(polygon, edge.direction, offsetMm).map(({ min, max }) => ({
    min: min - startMm,
    max: max - startMm,
  }));
}

/**
 * Returns the mitered corners after each edge moves by `outwardMm`. The result can cross itself.
 */
export function offsetVertices(vertices: readonly Point[], outwardMm: number): Point[] {
  return getEdges(vertices).map((edge, index, edges) => {
    const previous = getCyclicItem(edges, index - 1);
    const halfTurnTangent =
      getDotProduct(edge.direction, previous.outwardNormal) /
      (1 + getDotProduct(edge.direction, previous.direction));
    return getEdgePoint(edge, outwardMm * halfTurnTangent, outwardMm);
  });
}
