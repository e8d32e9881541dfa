import { getCyclicItem } from './cyclic-item';
import { getDistance, type Point } from './point';
import type { Segment } from './segment';

/** The edge from vertex `index` to the next vertex. Both vectors have unit length. */
export type Edge = Segment & {
  index: number;
  lengthMm: number;
  direction: Point;
  outwardNormal: Point;
};

/** Shoelace formula. The result is positive when the vertices turn from +x toward +y. */
export function getSignedArea(vertices: readonly Point[]): number {
  let doubledArea = 0;
  let previous = vertices[vertices.length - 1];
  vertices.forEach((vertex) => {
    doubledArea += previous.x * vertex.y - vertex.x * previous.y;
    previous = vertex;
  });
  return doubledArea / 2;
}

export function getArea(vertices: readonly Point[]): number {
  return Math.abs(getSignedArea(vertices));
}

/** Returns the edges of a polygon of either winding. */
export function getEdges(vertices: readonly Point[]): Edge[] {
  const windingSign = getSignedArea(vertices) < 0 ? -1 : 1;
  return vertices.map((start, index) => {
    const end = getCyclicItem(vertices, index + 1);
    const lengthMm = getDistance(start, end);
    const direction = { x: (end.x - start.x) / lengthMm, y: (end.y - start.y) / lengthMm };
    const outwardNormal = { x: direction.y * windingSign, y: -direction.x * windingSign };
    return { index, start, end, lengthMm, direction, outwardNormal };
  });
}

export function getPerimeter(vertices: readonly Point[]): number {
  return getEdges(vertices).reduce((sum, edge) => sum + edge.lengthMm, 0);
}

/** Even-odd test. The result for a point on the boundary is unspecified. */
export function isPointInPolygon(point: Point, vertices: readonly Point[]): boolean {
  let isInside = false;
  let previous = vertices[vertices.length - 1];
  for (const vertex of vertices) {
    if (vertex.y > point.y !== previous.y > point.y) {
      const fraction = (point.y - vertex.y) / (previous.y - vertex.y);
      if (point.x < vertex.x + fraction * (previous.x - vertex.x)) isInside = !isInside;
    }
    previous = vertex;
  }
  return isInside;
}
