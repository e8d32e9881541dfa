import {
  BackSide,
  DoubleSide,
  MeshBasicMaterial,
  MeshLambertMaterial,
  type Material,
  type Texture,
} from 'three';

import type { SceneTextures } from './textures/scene-textures';

type MaterialName =
  | 'wood'
  | 'composite'
  | 'weak'
  | 'weakOverlay'
  | 'faintWeakOverlay'
  | 'concrete'
  | 'paint'
  | 'siding'
  | 'shingles'
  | 'glass'
  | 'translucentWall'
  | 'lawn'
  | 'mulch'
  | 'foliage'
  | 'sky';

export type SceneMaterials = Record<MaterialName, Material>;

const COLORS = {
  weak: '#dc241c',
  /** Keeps a weak member bright red in the shade. */
  weakEmissive: '#6e0a06',
  /** Light that the ground and the deck reflect onto paint. */
  paintEmissive: '#2e2d2b',
  lawn: '#84a45a',
  mulch: '#7a5f4a',
};

/** Two enlarged samples hide the repetition of the tile, and a sine adds mowing stripes. */
const LAWN_VARIATION_SHADER = /* glsl */ `
  #include <map_fragment>
  float patches = textureLod(map, vMapUv * 0.023, 3.0).g + textureLod(map, vMapUv.yx * 0.11, 3.0).g - 1.2;
  float stripes = smoothstep(-0.4, 0.4, sin((vMapUv.x + vMapUv.y) * 4.0)) - 0.5;
  diffuseColor.rgb *= 1.0 + patches * vec3(1.5, 1.0, 0.8) + stripes * 0.1;
`;

function createLawnMaterial(map: Texture): Material {
  const material = new MeshLambertMaterial({ map, color: COLORS.lawn });
  material.onBeforeCompile = (shader) => {
    shader.fragmentShader = shader.fragmentShader.replace(
      '#include <map_fragment>',
      LAWN_VARIATION_SHADER,
    );
  };
  return material;
}

function createOverlayMaterial(opacity: number): Material {
  return new MeshBasicMaterial({
    color: COLORS.weak,
    transparent: true,
    opacity,
    depthTest: false,
  });
}

function createTintedMaterial(map: Texture): Material {
  return new MeshLambertMaterial({ map, vertexColors: true, shadowSide: DoubleSide });
}

/** Colors that depend on the design are vertex colors, so an edit never compiles a shader. */
export function createSceneMaterials(textures: SceneTextures): SceneMaterials {
  return {
    wood: createTintedMaterial(textures.wood),
    composite: createTintedMaterial(textures.composite),
    concrete: createTintedMaterial(textures.concrete),
    siding: createTintedMaterial(textures.siding),
    shingles: createTintedMaterial(textures.shingles),
    // `transparent` moves this opaque material to the pass of its overlay, so that it can follow it.
    weak: new MeshLambertMaterial({
      map: textures.wood,
      color: COLORS.weak,
      emissive: COLORS.weakEmissive,
      transparent: true,
    }),
    weakOverlay: createOverlayMaterial(0.45),
    faintWeakOverlay: createOverlayMaterial(0.12),
    paint: new MeshLambertMaterial({ vertexColors: true, emissive: COLORS.paintEmissive }),
    glass: new MeshBasicMaterial({ map: textures.glass }),
    translucentWall: new MeshBasicMaterial({
      transparent: true,
      opacity: 0.07,
      depthWrite: false,
      side: DoubleSide,
      forceSinglePass: true,
    }),
    lawn: createLawnMaterial(textures.grass),
    mulch: new MeshLambertMaterial({ map: textures.grass, color: COLORS.mulch }),
    foliage: new MeshLambertMaterial({ map: textures.leaves, vertexColors: true, alphaTest: 0.3 }),
    sky: new MeshBasicMaterial({ map: textures.sky, side: BackSide, fog: false }),
  };
}
