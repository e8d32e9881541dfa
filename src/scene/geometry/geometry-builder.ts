import {
  BufferAttribute,
  BufferGeometry,
  InterleavedBuffer,
  InterleavedBufferAttribute,
  Sphere,
  Vector3,
  type RGB,
} from 'three';

import { getHorizontalTangent, getPrismFaces, type Face } from './face';
import { getCrossProduct3, UP } from './vector3';
import type { Point3 } from '../../engine/geometry/point';
import type { Prism } from '../../engine/members/member-prism';

/** A planar projection: `u = dot(point, uAxis) + uOffset`, and likewise for v. */
export type TextureMapping = { uAxis: Point3; uOffset: number; vAxis: Point3; vOffset: number };

/** The layout of one vertex, in floats. */
const ATTRIBUTES = [
  { name: 'position', size: 3, offset: 0 },
  { name: 'normal', size: 3, offset: 3 },
  { name: 'color', size: 3, offset: 6 },
  { name: 'uv', size: 2, offset: 9 },
];
const STRIDE = 11;
const INITIAL_VERTEX_CAPACITY = 256;

/** Saves computing a mapping for a material without a texture. */
export const UNUSED_MAPPING: TextureMapping = { uAxis: UP, uOffset: 0, vAxis: UP, vOffset: 0 };

/** Maps u to the horizontal distance and v to the distance up the face, both in mm. */
function createSurfaceMapping(normal: Point3): TextureMapping {
  const uAxis = getHorizontalTangent(normal);
  return { uAxis, uOffset: 0, vAxis: getCrossProduct3(normal, uAxis), vOffset: 0 };
}

/** Merges faces in design coordinates into one world-space geometry, which is one draw call. */
export class GeometryBuilder {
  private vertices = new Float32Array(INITIAL_VERTEX_CAPACITY * STRIDE);
  private vertexCount = 0;
  private readonly indexes: number[] = [];

  addFace(
    { points, normal, indexes }: Face,
    color: RGB,
    mapping = createSurfaceMapping(normal),
  ): void {
    const firstIndex = this.vertexCount;
    const vertices = this.allocateVertices(points.length);
    // The loop below dominates the build time, so it uses only local variables.
    const { x: normalX, y: normalY, z: normalZ } = normal;
    const { r, g, b } = color;
    const { x: uX, y: uY, z: uZ } = mapping.uAxis;
    const { x: vX, y: vY, z: vZ } = mapping.vAxis;
    const { uOffset, vOffset } = mapping;
    let offset = firstIndex * STRIDE;
    for (let index = 0, count = points.length; index < count; index++) {
      const { x, y, z } = points[index];
      vertices[offset++] = x;
      vertices[offset++] = z;
      vertices[offset++] = y;
      vertices[offset++] = normalX;
      vertices[offset++] = normalZ;
      vertices[offset++] = normalY;
      vertices[offset++] = r;
      vertices[offset++] = g;
      vertices[offset++] = b;
      vertices[offset++] = x * uX + y * uY + z * uZ + uOffset;
      vertices[offset++] = x * vX + y * vY + z * vZ + vOffset;
    }
    // Exchanging y and z is a reflection, so the winding is reversed to compensate.
    for (let position = indexes.length - 3; position >= 0; position -= 3) {
      this.indexes.push(
        firstIndex + indexes[position + 2],
        firstIndex + indexes[position + 1],
        firstIndex + indexes[position],
      );
    }
  }

  addPrism(prism: Prism, color: RGB, mapping?: TextureMapping): void {
    for (const face of getPrismFaces(prism)) this.addFace(face, color, mapping);
  }

  buildGeometry(): BufferGeometry {
    const geometry = new BufferGeometry();
    const buffer = new InterleavedBuffer(
      this.vertices.subarray(0, this.vertexCount * STRIDE),
      STRIDE,
    );
    for (const { name, size, offset } of ATTRIBUTES) {
      geometry.setAttribute(name, new InterleavedBufferAttribute(buffer, size, offset));
    }
    geometry.setIndex(new BufferAttribute(new Uint32Array(this.indexes), 1));
    // Merged geometry is nearly always in view, so three need not measure it for culling.
    geometry.boundingSphere = new Sphere(new Vector3(), Infinity);
    return geometry;
  }

  private allocateVertices(count: number): Float32Array {
    this.vertexCount += count;
    if (this.vertexCount * STRIDE > this.vertices.length) {
      const resized = new Float32Array(2 * this.vertexCount * STRIDE);
      resized.set(this.vertices);
      this.vertices = resized;
    }
    return this.vertices;
  }
}
