import { createDirection3, getAzimuthRad } from './geometry/vector3';
import type { DeckModel } from '../engine/deck-model';
import type { DeckDesign } from '../engine/design/deck-design';
import { getBounds, getBoundsCenter } from '../engine/geometry/bounds';
import {
  createPoint3,
  getDotProduct,
  interpolatePoints,
  type Point3,
} from '../engine/geometry/point';
import { getEdges, type Edge } from '../engine/geometry/polygon';
import { reverseVector } from '../engine/geometry/vector';
import { GUARD_HEIGHT_MM } from '../engine/guards/guard-dimensions';
import { sumItems } from '../engine/materials/collections';
import { TOLERANCE_MM } from '../engine/units/units';

/** The size and orientation of a deck. The camera, the sun and the landscape derive from it. */
export type SceneLayout = {
  /** The points that a fitted camera keeps in view. */
  fitPoints: Point3[];
  /** `center` and `radiusMm` describe a sphere that contains `fitPoints`. */
  center: Point3;
  radiusMm: number;
  /** The direction from the deck to a viewer who faces the house. */
  frontAzimuthRad: number;
  /** The sign of the turn from the front to the side that shows the most. */
  sideSign: 1 | -1;
  /** True when the deck also meets a wall on that side, as a wrap-around does. */
  hasSideWall: boolean;
};

/** The lawn is below grade so that it is not coplanar with a stair's concrete pad. */
export const LAWN_LEVEL_MM = -25;
/** The camera's largest distance from its target, as a multiple of `radiusMm`. */
export const MAX_CAMERA_DISTANCE_RATIO = 6;

/** A fitted view includes the wall up to this height above the deck, which shows the door. */
const VISIBLE_WALL_HEIGHT_MM = 2500;

/** Returns the edges against the house, longest first. */
export function getHouseEdges({ vertices, houseEdgeIndexes }: DeckDesign): Edge[] {
  return getEdges(vertices)
    .filter((edge) => houseEdgeIndexes.includes(edge.index))
    .sort((a, b) => b.lengthMm - a.lengthMm);
}

function getFitPoints(
  { design, stairFlights, roofPlanes }: DeckModel,
  houseEdges: Edge[],
): Point3[] {
  const { heightMm } = design.properties;
  const groundPoints = [...design.vertices, ...stairFlights.flatMap((flight) => flight.landing)];
  return [
    ...groundPoints.map((point) => createPoint3(point, 0)),
    ...design.vertices.map((point) => createPoint3(point, heightMm + GUARD_HEIGHT_MM)),
    ...houseEdges.map(({ start, end }) =>
      createPoint3(interpolatePoints(start, end, 0.5), heightMm + VISIBLE_WALL_HEIGHT_MM),
    ),
    ...roofPlanes.flat(),
  ];
}

export function createSceneLayout(model: DeckModel): SceneLayout {
  const houseEdges = getHouseEdges(model.design);
  const fitPoints = getFitPoints(model, houseEdges);
  const bounds = getBounds(fitPoints);
  const topMm = Math.max(...fitPoints.map((point) => point.z));

  const frontAzimuthRad =
    houseEdges.length > 0 ? getAzimuthRad(reverseVector(houseEdges[0].outwardNormal)) : 0;
  const right = createDirection3(frontAzimuthRad + Math.PI / 2, 0);
  const rightFacingWallMm = -sumItems(
    houseEdges,
    (edge) => getDotProduct(edge.outwardNormal, right) * edge.lengthMm,
  );
  const rightFacingStairMm = sumItems(
    model.stairFlights,
    (flight) => getDotProduct(flight.direction, right) * flight.widthMm,
  );
  const hasSideWall = Math.abs(rightFacingWallMm) > TOLERANCE_MM;

  return {
    fitPoints,
    center: createPoint3(getBoundsCenter(bounds), topMm / 2),
    radiusMm: Math.hypot(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY, topMm) / 2,
    frontAzimuthRad,
    sideSign: (hasSideWall ? rightFacingWallMm : rightFacingStairMm) < -TOLERANCE_MM ? -1 : 1,
    hasSideWall,
  };
}
