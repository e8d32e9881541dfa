import { clipPolygonToHalfPlane } from '../geometry/clipping';
import { removeShortEdges } from '../geometry/convex';
import {
  createPoint3,
  getDotProduct,
  subtractPoints,
  type Point,
  type Point3,
} from '../geometry/point';
import { getEdges, type Edge } from '../geometry/polygon';

function getLineOffsetMm({ start, outwardNormal }: Edge): number {
  return getDotProduct(start, outwardNormal);
}

/**
 * Returns one convex plane for each edge of the convex polygon `walls`. Each plane is at `heightMm`
 * over its wall and rises inward by `pitch`. Together they cover the convex polygon `eaves`.
 */
export function createHipRoofPlanes(
  walls: Point[],
  heightMm: number,
  pitch: number,
  eaves: Point[] = walls,
): Point3[][] {
  const edges = getEdges(walls);
  return edges.map((edge) => {
    // A plane covers the points for which its wall is the nearest wall.
    const footprint = edges
      .filter((other) => other !== edge)
      .reduce(
        (clipped, other) =>
          clipPolygonToHalfPlane(
            clipped,
            subtractPoints(other.outwardNormal, edge.outwardNormal),
            getLineOffsetMm(other) - getLineOffsetMm(edge),
          ),
        eaves,
      );
    return removeShortEdges(footprint).map((point) => {
      const insetMm = getLineOffsetMm(edge) - getDotProduct(point, edge.outwardNormal);
      return createPoint3(point, heightMm + insetMm * pitch);
    });
  });
}
