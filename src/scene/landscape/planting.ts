import { Color, type Mesh } from 'three';

import { createFoliageMesh, type Crown } from './foliage';
import type { DeckModel } from '../../engine/deck-model';
import type { Interval } from '../../engine/geometry/clipping';
import { doesPolygonOverlapConvex } from '../../engine/geometry/convex';
import { createEdgeRectangle, getEdgePoint } from '../../engine/geometry/edge-coordinates';
import { expandInterval, getIntervalCenter, splitInterval } from '../../engine/geometry/interval';
import { createPoint3, type Point } from '../../engine/geometry/point';
import type { Edge } from '../../engine/geometry/polygon';
import { createMesh } from '../geometry/create-mesh';
import { createFace } from '../geometry/face';
import { GeometryBuilder } from '../geometry/geometry-builder';
import { UP } from '../geometry/vector3';
import { LAWN_LEVEL_MM } from '../scene-layout';
import type { SceneMaterials } from '../scene-materials';
import { sampleRange } from '../seeded-random';

/** A rectangle of mulch beside the house, with a shrub at `center`. */
type Plot = { outline: Point[]; center: Point };

const PLOT_SIZE_MM = 1050;
/** The distance that a plot keeps from the deck and its stairs. */
const CLEARANCE_MM = 120;
const MULCH_LEVEL_MM = LAWN_LEVEL_MM / 2;
const SHRUB_RADIUS_RANGE_MM = { min: 420, max: 540 };
/** A shrub's center is this many radii above grade, so its underside is hidden. */
const SHRUB_CENTER_HEIGHT_RATIO = 2 / 3;
const SHRUB_COLORS = ['#5f8a3c', '#7a9c45', '#4c7a40'];

/** The last interval is beyond the end of the wall, where the bed turns the corner. */
function divideWall({ lengthMm }: Edge): Interval[] {
  const intervals = splitInterval({ min: 0, max: lengthMm }, Math.round(lengthMm / PLOT_SIZE_MM));
  return [...intervals, { min: lengthMm, max: lengthMm + PLOT_SIZE_MM }];
}

/** Returns the plots along `walls` that are clear of the deck and its stairs. */
function layoutPlots({ design, stairFlights }: DeckModel, walls: Edge[]): Plot[] {
  const obstacles = [
    design.vertices,
    ...stairFlights.flatMap((flight) => [flight.footprint, flight.landing]),
  ];
  return walls.flatMap((wall) =>
    divideWall(wall)
      .filter((along) => {
        const clearArea = createEdgeRectangle(wall, expandInterval(along, CLEARANCE_MM), {
          min: 0,
          max: PLOT_SIZE_MM + CLEARANCE_MM,
        });
        return !obstacles.some((obstacle) => doesPolygonOverlapConvex(obstacle, clearArea));
      })
      .map((along) => ({
        outline: createEdgeRectangle(wall, along, { min: 0, max: PLOT_SIZE_MM }),
        center: getEdgePoint(wall, getIntervalCenter(along), PLOT_SIZE_MM / 2),
      })),
  );
}

function createShrub({ center }: Plot, index: number): Crown {
  const radiusMm = sampleRange(SHRUB_RADIUS_RANGE_MM, index);
  return {
    center: createPoint3(center, radiusMm * SHRUB_CENTER_HEIGHT_RATIO),
    radiusMm,
    halfHeightMm: radiusMm,
    color: SHRUB_COLORS[index % SHRUB_COLORS.length],
  };
}

/** Returns the mulch bed and the shrubs around the house. */
export function createPlantingMeshes(
  model: DeckModel,
  walls: Edge[],
  materials: SceneMaterials,
): Mesh[] {
  const plots = layoutPlots(model, walls);
  const mulch = new GeometryBuilder();
  for (const { outline } of plots) {
    mulch.addFace(
      createFace(
        outline.map((point) => createPoint3(point, MULCH_LEVEL_MM)),
        UP,
      ),
      new Color(),
    );
  }
  const shrubs = createFoliageMesh('shrubs', plots.map(createShrub), materials.foliage);
  shrubs.castShadow = true;
  return [createMesh('mulch', mulch, materials.mulch), shrubs];
}
