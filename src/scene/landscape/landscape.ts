import { Color, Fog, Group, MathUtils, Mesh, SphereGeometry, type Material } from 'three';

import { createFoliageMesh, type Crown } from './foliage';
import { createPoint3, type Point3 } from '../../engine/geometry/point';
import { createMesh } from '../geometry/create-mesh';
import { createFace } from '../geometry/face';
import { GeometryBuilder } from '../geometry/geometry-builder';
import { convertToWorld, createDirection3, movePoint3, UP } from '../geometry/vector3';
import { LAWN_LEVEL_MM, MAX_CAMERA_DISTANCE_RATIO, type SceneLayout } from '../scene-layout';
import type { SceneMaterials } from '../scene-materials';
import { sampleRange, setRandomSeed } from '../seeded-random';

const MIN_YARD_RADIUS_MM = 34_000;
/** The camera's target stays within one deck radius, and the crowns need another. */
const YARD_RADIUS_RATIO = MAX_CAMERA_DISTANCE_RATIO + 2;

/** SKY_RADIUS_RATIO, and the lengths in FOG and TREE_RINGS, are multiples of the yard's radius. */
const SKY_RADIUS_RATIO = 3;
const FOG = { color: '#d3e2ea', near: 0.7, far: 5 };
const TREE_RINGS = [
  { count: 64, distance: 1, crownRadius: 0.075, heightRatio: 0.65, centerHeightRatio: 0.3 },
  { count: 40, distance: 1.2, crownRadius: 0.12, heightRatio: 1.2, centerHeightRatio: 0.7 },
];
const TREE_SCALE_RANGE = { min: 0.7, max: 1.3 };
const TREE_COLORS = ['#5d8440', '#74964a', '#4b7342', '#86a050', '#567d4b'];
const SKY_SEGMENT_COUNT = 24;

/** Returns the distance from the deck to the trees, which the camera never reaches. */
function getYardRadiusMm({ radiusMm }: SceneLayout): number {
  return Math.max(MIN_YARD_RADIUS_MM, radiusMm * YARD_RADIUS_RATIO);
}

/** Returns an upper limit for the distance from the camera to the sky. */
export function getViewDistanceMm(layout: SceneLayout): number {
  return getYardRadiusMm(layout) * (SKY_RADIUS_RATIO + 1);
}

export function createFog(layout: SceneLayout): Fog {
  const yardRadiusMm = getYardRadiusMm(layout);
  return new Fog(FOG.color, FOG.near * yardRadiusMm, FOG.far * yardRadiusMm);
}

function layoutTrees(origin: Point3, yardRadiusMm: number): Crown[] {
  setRandomSeed(1);
  return TREE_RINGS.flatMap(({ count, distance, crownRadius, heightRatio, centerHeightRatio }) =>
    Array.from({ length: count }, (_, index) => {
      const azimuthRad = (2 * Math.PI * (index + MathUtils.seededRandom() / 2)) / count;
      const radiusMm = yardRadiusMm * crownRadius * sampleRange(TREE_SCALE_RANGE);
      const distanceMm = yardRadiusMm * (distance + crownRadius * MathUtils.seededRandom());
      const halfHeightMm = radiusMm * heightRatio;
      return {
        center: createPoint3(
          movePoint3(origin, createDirection3(azimuthRad, 0), distanceMm),
          halfHeightMm * centerHeightRatio,
        ),
        radiusMm,
        halfHeightMm,
        color: TREE_COLORS[Math.floor(MathUtils.seededRandom() * TREE_COLORS.length)],
      };
    }),
  );
}

function createLawn(origin: Point3, radiusMm: number, material: Material): Mesh {
  const builder = new GeometryBuilder();
  const getPerimeterPoint = (index: number): Point3 =>
    movePoint3(origin, createDirection3((2 * Math.PI * index) / SKY_SEGMENT_COUNT, 0), radiusMm);
  for (let index = 0; index < SKY_SEGMENT_COUNT; index++) {
    builder.addFace(
      createFace([origin, getPerimeterPoint(index), getPerimeterPoint(index + 1)], UP),
      new Color(),
    );
  }
  return createMesh('lawn', builder, material);
}

function createSky(origin: Point3, radiusMm: number, material: Material): Mesh {
  const dome = new SphereGeometry(
    radiusMm,
    SKY_SEGMENT_COUNT,
    SKY_SEGMENT_COUNT / 4,
    0,
    2 * Math.PI,
    0,
    Math.PI / 2,
  );
  const sky = new Mesh(dome, material);
  sky.name = 'sky';
  sky.position.copy(convertToWorld(origin));
  return sky;
}

/** Returns the lawn, the trees around it and the sky. */
export function createLandscapeGroup(layout: SceneLayout, materials: SceneMaterials): Group {
  const origin = createPoint3(layout.center, LAWN_LEVEL_MM);
  const yardRadiusMm = getYardRadiusMm(layout);
  const group = new Group().add(
    createLawn(origin, SKY_RADIUS_RATIO * yardRadiusMm, materials.lawn),
    createFoliageMesh('trees', layoutTrees(origin, yardRadiusMm), materials.foliage),
    createSky(origin, SKY_RADIUS_RATIO * yardRadiusMm, materials.sky),
  );
  // Drawn after the deck and the house, so that the depth test skips the pixels that they cover.
  group.renderOrder = 1;
  return group;
}
