import {
  EAVE_OVERHANG_MM,
  FASCIA_HEIGHT_MM,
  getHouseLevels,
  HOUSE_ROOF_PITCH,
} from './house-style';
import type { DeckModel } from '../../engine/deck-model';
import { offsetVertices } from '../../engine/geometry/edge-coordinates';
import { createPoint3, getDotProduct, type Point, type Point3 } from '../../engine/geometry/point';
import { getEdges, isPointInPolygon } from '../../engine/geometry/polygon';
import { getCameraPosition, isPlanPose, type OrbitPose } from '../camera/orbit-pose';
import { getDotProduct3 } from '../geometry/vector3';

/** 'plan' omits the eaves, which cover the edge of the deck from above. */
export type HouseDisplay = 'solid' | 'plan' | 'translucent';

/** The points for which `dot(point, normal) <= offset`. */
type HalfSpace = { normal: Point3; offset: number };

/** Occlusion is tested this far inside each corner, so the house may hide a narrow strip. */
const SAMPLE_INSET_MM = 450;

/** Returns the convex solid of `wing`: its walls and its hip roof. */
function createWingSolid(wing: Point[], wallTopMm: number): HalfSpace[] {
  const roofHeightMm = wallTopMm + FASCIA_HEIGHT_MM + EAVE_OVERHANG_MM * HOUSE_ROOF_PITCH;
  return getEdges(wing).flatMap(({ start, outwardNormal }) => {
    const offset = getDotProduct(start, outwardNormal);
    return [
      { normal: createPoint3(outwardNormal, 0), offset },
      {
        normal: createPoint3(outwardNormal, 1 / HOUSE_ROOF_PITCH),
        offset: offset + roofHeightMm / HOUSE_ROOF_PITCH,
      },
    ];
  });
}

/** Cyrus-Beck clipping. */
function doesSegmentEnterSolid(start: Point3, end: Point3, solid: HalfSpace[]): boolean {
  let entryFraction = 0;
  let exitFraction = 1;
  for (const { normal, offset } of solid) {
    const startDistance = getDotProduct3(start, normal) - offset;
    const endDistance = getDotProduct3(end, normal) - offset;
    if (startDistance >= 0 && endDistance >= 0) return false;
    const fraction = startDistance / (startDistance - endDistance);
    if (startDistance > 0) entryFraction = Math.max(entryFraction, fraction);
    if (endDistance > 0) exitFraction = Math.min(exitFraction, fraction);
  }
  return entryFraction < exitFraction;
}

/** Returns points on the deck near its corners; the corners themselves for a very narrow deck. */
function getSamplePoints({ design: { vertices, properties } }: DeckModel): Point3[] {
  const insetPoints = offsetVertices(vertices, -SAMPLE_INSET_MM).filter((point) =>
    isPointInPolygon(point, vertices),
  );
  return (insetPoints.length > 0 ? insetPoints : vertices).map((point) =>
    createPoint3(point, properties.heightMm),
  );
}

/** Returns a function that selects the display in which the house does not hide the deck. */
export function createHouseDisplaySelector(model: DeckModel): (pose: OrbitPose) => HouseDisplay {
  const { wallTopMm } = getHouseLevels(model);
  const solids = model.house?.wings.map((wing) => createWingSolid(wing, wallTopMm)) ?? [];
  const samplePoints = getSamplePoints(model);
  return (pose) => {
    if (isPlanPose(pose)) return 'plan';
    const position = getCameraPosition(pose);
    const isDeckHidden = solids.some((solid) =>
      samplePoints.some((point) => doesSegmentEnterSolid(position, point, solid)),
    );
    return isDeckHidden ? 'translucent' : 'solid';
  };
}
