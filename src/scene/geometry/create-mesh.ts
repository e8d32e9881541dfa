import { Mesh, type Material } from 'three';

import type { GeometryBuilder } from './geometry-builder';

/** Returns a mesh that receives shadows. An empty mesh is invisible, so it costs no draw call. */
export function createMesh(name: string, builder: GeometryBuilder, material: Material): Mesh {
  const mesh = new Mesh(builder.buildGeometry(), material);
  mesh.name = name;
  mesh.visible = mesh.geometry.attributes.position.count > 0;
  mesh.receiveShadow = true;
  return mesh;
}

/** Casting shadows costs one more draw call for each light whenever the scene changes. */
export function createShadowCaster(
  name: string,
  builder: GeometryBuilder,
  material: Material,
): Mesh {
  const mesh = createMesh(name, builder, material);
  mesh.castShadow = true;
  return mesh;
}
