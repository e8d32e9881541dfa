import { ShapeUtils, Vector2 } from 'three';

import {
  getCrossProduct3,
  getDotProduct3,
  movePoint3,
  normalizeVector3,
  scaleVector3,
  subtractPoints3,
  UP,
} from './vector3';
import { getAreaVector } from '../../engine/geometry/area-vector';
import type { Interval } from '../../engine/geometry/clipping';
import { createPoint3, type Point, type Point3 } from '../../engine/geometry/point';
import type { Prism } from '../../engine/members/member-prism';

/**
 * A planar polygon. `indexes` holds three indexes into `points` for each triangle, ordered so that
 * the cross product of the triangle's consecutive edges points along the unit vector `normal`.
 */
export type Face = { points: Point3[]; normal: Point3; indexes: readonly number[] };

export const QUAD_INDEXES = [0, 1, 2, 0, 2, 3];

const X_AXIS: Point3 = { x: 1, y: 0, z: 0 };
const MIN_VERTICAL_NORMAL_Z = 0.9999;

/** Returns a horizontal unit vector that is perpendicular to `normal`. */
export function getHorizontalTangent(normal: Point3): Point3 {
  return Math.abs(normal.z) > MIN_VERTICAL_NORMAL_Z
    ? X_AXIS
    : normalizeVector3(getCrossProduct3(UP, normal));
}

/** Returns the triangles around point 0, or null when one of them would lie outside the polygon. */
function triangulateFan(points: Point3[], normal: Point3): number[] | null {
  const indexes: number[] = [];
  let previousDiagonal = subtractPoints3(points[1], points[0]);
  for (let index = 2; index < points.length; index++) {
    const diagonal = subtractPoints3(points[index], points[0]);
    if (getDotProduct3(getCrossProduct3(previousDiagonal, diagonal), normal) < 0) return null;
    indexes.push(0, index - 1, index);
    previousDiagonal = diagonal;
  }
  return indexes;
}

/** Ear clipping, which handles any polygon but is several times slower than a fan. */
function triangulateConcave(points: Point3[], normal: Point3): number[] {
  const tangent = getHorizontalTangent(normal);
  const bitangent = getCrossProduct3(normal, tangent);
  const contour = points.map(
    (point) => new Vector2(getDotProduct3(point, tangent), getDotProduct3(point, bitangent)),
  );
  return ShapeUtils.triangulateShape(contour, []).flat();
}

/** Returns the side of `polygon`, of either winding, that is visible from the direction `facing`. */
export function createFace(polygon: Point3[], facing: Point3): Face {
  const windingNormal = normalizeVector3(getAreaVector(polygon));
  const isReversed = getDotProduct3(windingNormal, facing) < 0;
  const points = isReversed ? polygon.slice().reverse() : polygon;
  const normal = isReversed ? scaleVector3(windingNormal, -1) : windingNormal;
  return {
    points,
    normal,
    indexes: triangulateFan(points, normal) ?? triangulateConcave(points, normal),
  };
}

/** Returns the outward faces of `prism`. */
export function getPrismFaces({ base, extrusion }: Prism): Face[] {
  const { points, normal, indexes } = createFace(base, extrusion);
  const sweptPoints = points.map((point) => movePoint3(point, extrusion, 1));
  const faces: Face[] = [
    { points: sweptPoints, normal, indexes },
    { points, normal: scaleVector3(normal, -1), indexes: indexes.slice().reverse() },
  ];
  for (let index = 0; index < points.length; index++) {
    const nextIndex = (index + 1) % points.length;
    const edge = subtractPoints3(points[nextIndex], points[index]);
    faces.push({
      points: [points[index], points[nextIndex], sweptPoints[nextIndex], sweptPoints[index]],
      normal: normalizeVector3(getCrossProduct3(edge, extrusion)),
      indexes: QUAD_INDEXES,
    });
  }
  return faces;
}

export function createVerticalPrism(footprint: Point[], heights: Interval): Prism {
  return {
    base: footprint.map((point) => createPoint3(point, heights.min)),
    extrusion: scaleVector3(UP, heights.max - heights.min),
  };
}
