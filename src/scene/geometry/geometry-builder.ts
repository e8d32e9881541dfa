import {
  BufferAttribute,
  BufferGeometry,
  InterleavedBuffer,
  InterleavedBufferAttribute,
  Sphere,
  Vector3,
  type RGB,
} from 'three';

import { getLevelTangent, getPrismFaces, type Face } from './face';
import { getCrossProduct3 } from './vector3';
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

/** Maps u to the level distance and v to the distance up the face, both in mm. */
function createSurfaceMapping(normal: Point3): TextureMapping {
  const uAxis = getLevelTangent(normal);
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
    const { uAxis, uOffset, vAxis, vOffset } = mapping;
    // This loop dominates the build time, so it inlines convertToWorld and getDotProduct3.
    for (let index = 0; index < points.length; index++) {
      const { x, y, z } = points[index];
      const offset = (firstIndex + index) * STRIDE;
      vertices[offset] = x;
      vertices[offset + 1] = z;
      vertices[offset + 2] = y;
      vertices[offset + 3] = normal.x;
      vertices[offset + 4] = normal.z;
      vertices[offset + 5] = normal.y;
      vertices[offset + 6] = color.r;
      vertices[offset + 7] = color.g;
      vertices[offset + 8] = color.b;
      vertices[offset + 9] = x * uAxis.x + y * uAxis.y + z * uAxis.z + uOffset;
      vertices[offset + 10] = x * vAxis.x + y * vAxis.y + z * vAxis.z + vOffset;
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

  addPrism(prism: Prism, color: RGB): void {
    for (const face of getPrismFaces(prism)) this.addFace(face, color);
  }

  buildGeometry(): BufferGeometry {
    const geometry = new BufferGeometry();
    const buffer = new InterleavedBuffer(this.vertices.slice(0, this.vertexCount * STRIDE), STRIDE);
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
      const grown = new Float32Array(2 * this.vertexCount * STRIDE);
      grown.set(this.vertices);
      this.vertices = grown;
    }
    return this.vertices;
  }
}
