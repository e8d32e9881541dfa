import type { Object3D } from 'three';

import type { HouseDisplay } from './house-display';
import {
  EAVE_OVERHANG_MM,
  FASCIA_HEIGHT_MM,
  getHouseLevels,
  HOUSE_COLORS,
  HOUSE_ROOF_PITCH,
  type HouseLevels,
} from './house-style';
import { addDoor, addWallTrim, addWindow, createWallFace } from './wall-details';
import { layoutWallOpenings } from './wall-openings';
import type { DeckModel } from '../../engine/deck-model';
import { offsetVertices } from '../../engine/geometry/edge-coordinates';
import { getDirection, getDistance, type Point } from '../../engine/geometry/point';
import type { Edge } from '../../engine/geometry/polygon';
import type { House } from '../../engine/house/layout-house';
import { createHipRoofPlanes } from '../../engine/roof/hip-roof';
import { createMesh, createShadowCaster } from '../geometry/create-mesh';
import { createFace, createVerticalPrism } from '../geometry/face';
import { GeometryBuilder } from '../geometry/geometry-builder';
import { UP } from '../geometry/vector3';
import { createPlantingMeshes } from '../landscape/planting';
import { getHouseEdges, LAWN_LEVEL_MM } from '../scene-layout';
import type { SceneMaterials } from '../scene-materials';

/** The objects that each display shows. An object can belong to several displays. */
type HouseMeshes = Record<HouseDisplay, Object3D[]>;

function getWallEdges({ walls }: House): Edge[] {
  return walls.map((wall, index) => ({
    ...wall,
    index,
    lengthMm: getDistance(wall.start, wall.end),
    direction: getDirection(wall.start, wall.end),
  }));
}

function buildSiding(walls: Edge[], { foundationTopMm, wallTopMm }: HouseLevels): GeometryBuilder {
  const builder = new GeometryBuilder();
  for (const wall of walls) {
    const area = {
      along: { min: 0, max: wall.lengthMm },
      heights: { min: foundationTopMm, max: wallTopMm },
    };
    builder.addFace(createWallFace(wall, area), HOUSE_COLORS.siding);
  }
  return builder;
}

function buildRoof(wings: Point[][], wallTopMm: number, overhangMm: number): GeometryBuilder {
  const builder = new GeometryBuilder();
  for (const wing of wings) {
    const planes = createHipRoofPlanes(
      offsetVertices(wing, overhangMm),
      wallTopMm + FASCIA_HEIGHT_MM,
      HOUSE_ROOF_PITCH,
    );
    for (const plane of planes.filter((points) => points.length >= 3)) {
      builder.addFace(createFace(plane, UP), HOUSE_COLORS.shingles);
    }
  }
  return builder;
}

export function createHouseMeshes(model: DeckModel, materials: SceneMaterials): HouseMeshes {
  if (!model.house) return { solid: [], plan: [], translucent: [] };
  const { wings } = model.house;
  const walls = getWallEdges(model.house);
  const levels = getHouseLevels(model);
  const [doorEdge] = getHouseEdges(model.design);
  const paint = new GeometryBuilder();
  const glass = new GeometryBuilder();
  const concrete = new GeometryBuilder();

  for (const wall of walls) {
    const context = { wall, paint, glass };
    const { door, windows } = layoutWallOpenings(wall, doorEdge, levels);
    addWallTrim(context, levels);
    if (door) addDoor(context, door);
    for (const area of windows) addWindow(context, area);
  }
  for (const wing of wings) {
    const eaveHeights = { min: levels.wallTopMm, max: levels.wallTopMm + FASCIA_HEIGHT_MM };
    paint.addPrism(
      createVerticalPrism(offsetVertices(wing, EAVE_OVERHANG_MM), eaveHeights),
      HOUSE_COLORS.trim,
    );
    concrete.addPrism(
      createVerticalPrism(wing, { min: LAWN_LEVEL_MM, max: levels.foundationTopMm }),
      HOUSE_COLORS.concrete,
    );
  }

  const siding = buildSiding(walls, levels);
  const sidingMesh = createShadowCaster('house-siding', siding, materials.siding);
  const foundationMesh = createMesh('house-foundation', concrete, materials.concrete);
  const plantingMeshes = createPlantingMeshes(model, walls, materials);
  return {
    solid: [
      sidingMesh,
      foundationMesh,
      createShadowCaster('house-trim', paint, materials.paint),
      createMesh('house-glass', glass, materials.glass),
      createShadowCaster(
        'house-roof',
        buildRoof(wings, levels.wallTopMm, EAVE_OVERHANG_MM),
        materials.shingles,
      ),
      ...plantingMeshes,
    ],
    plan: [
      sidingMesh,
      createShadowCaster(
        'house-plan-roof',
        buildRoof(wings, levels.wallTopMm, 0),
        materials.shingles,
      ),
      ...plantingMeshes,
    ],
    translucent: [
      foundationMesh,
      createMesh('house-translucent-walls', siding, materials.translucentWall),
    ],
  };
}
