import { Box3, DirectionalLight, Group, HemisphereLight, MathUtils, Vector3 } from 'three';

import { convertToWorld, createDirection3 } from './geometry/vector3';
import { getHouseLevels, STORY_HEIGHT_MM } from './house/house-style';
import type { SceneLayout } from './scene-layout';
import type { DeckModel } from '../engine/deck-model';
import { createPoint3, type Point3 } from '../engine/geometry/point';

/** `blurRadius` and `normalBias` are in texels of the shadow map. */
type LightSettings = {
  color: string;
  intensity: number;
  elevationDeg: number;
  mapSize: number;
  blurRadius: number;
  normalBias: number;
};

const SUN: LightSettings = {
  color: '#fff4e6',
  intensity: 2.9,
  elevationDeg: 44,
  mapSize: 2048,
  blurRadius: 2,
  normalBias: 2.2,
};
/** Its wide, faint shadow approximates the loss of sky light under the deck and the eaves. */
const SKY_LIGHT: LightSettings = {
  color: '#e6efff',
  intensity: 0.8,
  elevationDeg: 68,
  mapSize: 256,
  blurRadius: 4,
  normalBias: 3,
};
const AMBIENT = { skyColor: '#e4edff', groundColor: '#cdc2b0', intensity: 1.4 };

/** Measured from the front toward the Corner view. No angle is parallel to a gap in the decking. */
const AZIMUTHS_DEG = { sun: -35, sunWithSideWall: 66, skyLight: 22.5 };
/** Room in the shadow map for the eaves and the shrubs. */
const SHADOW_MARGIN_MM = 1200;

function createLight({ color, intensity, mapSize, blurRadius }: LightSettings): DirectionalLight {
  const light = new DirectionalLight(color, intensity);
  light.castShadow = true;
  light.shadow.mapSize.setScalar(mapSize);
  light.shadow.radius = blurRadius;
  light.shadow.autoUpdate = false;
  return light;
}

function getShadowCasterPoints(model: DeckModel, layout: SceneLayout): Point3[] {
  const roofTopMm = getHouseLevels(model).wallTopMm + STORY_HEIGHT_MM / 2;
  const houseCorners = model.house?.wings.flat() ?? [];
  return [
    ...layout.fitPoints,
    ...houseCorners.flatMap((corner) => [createPoint3(corner, 0), createPoint3(corner, roofTopMm)]),
  ];
}

/** Points `light` from `azimuthRad`, and fits its shadow map to `casterPoints`. */
function positionLight(
  light: DirectionalLight,
  settings: LightSettings,
  azimuthRad: number,
  casterPoints: Point3[],
): void {
  const direction = createDirection3(azimuthRad, MathUtils.degToRad(settings.elevationDeg));
  const { camera } = light.shadow;
  light.position.copy(convertToWorld(direction));
  light.updateMatrixWorld();
  light.shadow.updateMatrices(light);

  const box = new Box3()
    .setFromPoints(
      casterPoints.map((point) =>
        new Vector3().copy(convertToWorld(point)).applyMatrix4(camera.matrixWorldInverse),
      ),
    )
    .expandByScalar(SHADOW_MARGIN_MM);
  const size = box.getSize(new Vector3());
  camera.left = box.min.x;
  camera.right = box.max.x;
  camera.bottom = box.min.y;
  camera.top = box.max.y;
  camera.near = -box.max.z;
  // The shadows fall on the lawn beyond the farthest caster.
  camera.far = -box.min.z + 2 * size.y;
  camera.updateProjectionMatrix();
  light.shadow.normalBias = (settings.normalBias * Math.max(size.x, size.y)) / settings.mapSize;
}

/** Daylight. The shadow maps are rendered when the scene changes, not when the camera moves. */
export class SceneLighting {
  private readonly sun = createLight(SUN);
  private readonly skyLight = createLight(SKY_LIGHT);
  readonly group = new Group().add(
    this.sun,
    this.skyLight,
    new HemisphereLight(AMBIENT.skyColor, AMBIENT.groundColor, AMBIENT.intensity),
  );

  /** Positions the sun so that the house does not shade the deck. */
  positionLights(model: DeckModel, layout: SceneLayout): void {
    const casterPoints = getShadowCasterPoints(model, layout);
    const convertAzimuth = (azimuthDeg: number): number =>
      layout.frontAzimuthRad + layout.sideSign * MathUtils.degToRad(azimuthDeg);
    const sunAzimuthDeg = layout.hasSideWall ? AZIMUTHS_DEG.sunWithSideWall : AZIMUTHS_DEG.sun;
    positionLight(this.sun, SUN, convertAzimuth(sunAzimuthDeg), casterPoints);
    positionLight(this.skyLight, SKY_LIGHT, convertAzimuth(AZIMUTHS_DEG.skyLight), casterPoints);
  }

  invalidateShadows(): void {
    this.sun.shadow.needsUpdate = true;
    this.skyLight.shadow.needsUpdate = true;
  }

  dispose(): void {
    this.sun.dispose();
    this.skyLight.dispose();
  }
}
