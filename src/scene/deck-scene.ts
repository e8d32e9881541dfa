import { Group, InstancedMesh, Mesh, Scene, type Camera, type Object3D } from 'three';

import { createCamera } from './camera/create-camera';
import type { OrbitPose, Size } from './camera/orbit-pose';
import { createDeckGroup } from './deck-meshes';
import { createHouseDisplaySelector, type HouseDisplay } from './house/house-display';
import { createHouseMeshes } from './house/house-meshes';
import { createFog, createLandscapeGroup, getViewDistanceMm } from './landscape/landscape';
import type { SceneContent } from './scene-content';
import { createSceneLayout } from './scene-layout';
import { SceneLighting } from './scene-lighting';
import { createSceneMaterials, type SceneMaterials } from './scene-materials';
import { createSceneTextures } from './textures/scene-textures';

/** The GPU resources that do not depend on the design. They last as long as their GL context. */
export type SceneResources = {
  materials: SceneMaterials;
  lighting: SceneLighting;
  dispose: () => void;
};

export type DeckScene = {
  scene: Scene;
  /** Selects the display of the house for `pose`, and returns the camera to render with. */
  prepareView: (pose: OrbitPose, size: Size) => Camera;
  /** Releases the geometry, but not the `SceneResources`. */
  dispose: () => void;
};

export function createSceneResources(): SceneResources {
  const textures = createSceneTextures();
  const materials = createSceneMaterials(textures);
  const lighting = new SceneLighting();
  const disposables = [...Object.values(textures), ...Object.values(materials), lighting];
  return {
    materials,
    lighting,
    dispose: () => disposables.forEach((resource) => resource.dispose()),
  };
}

function disposeGeometry(object: Object3D): void {
  if (object instanceof Mesh) object.geometry.dispose();
  if (object instanceof InstancedMesh) object.dispose();
}

export function buildDeckScene(
  content: SceneContent,
  { materials, lighting }: SceneResources,
): DeckScene {
  const { model } = content;
  const layout = createSceneLayout(model);
  const houseMeshes = createHouseMeshes(model, materials);
  const selectHouseDisplay = createHouseDisplaySelector(model);
  const houseGroup = new Group();
  let houseDisplay: HouseDisplay | null = null;

  lighting.positionLights(model, layout);
  const scene = new Scene().add(
    lighting.group,
    createDeckGroup(content, materials),
    houseGroup,
    createLandscapeGroup(layout, materials),
  );
  scene.fog = createFog(layout);

  return {
    scene,
    prepareView(pose, size) {
      const nextDisplay = selectHouseDisplay(pose);
      if (nextDisplay !== houseDisplay) {
        houseDisplay = nextDisplay;
        houseGroup.clear();
        for (const mesh of houseMeshes[nextDisplay]) houseGroup.add(mesh);
        lighting.invalidateShadows();
      }
      return createCamera(pose, size, getViewDistanceMm(layout));
    },
    dispose() {
      scene.traverse(disposeGeometry);
      Object.values(houseMeshes).flat().forEach(disposeGeometry);
    },
  };
}
