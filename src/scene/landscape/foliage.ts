import memoize from 'memoize-one';
import { Color, InstancedMesh, MathUtils, Object3D, type Material } from 'three';

import type { Point3 } from '../../engine/geometry/point';
import { getHorizontalTangent, QUAD_INDEXES } from '../geometry/face';
import { GeometryBuilder } from '../geometry/geometry-builder';
import {
  convertToWorld,
  createDirection3,
  getCrossProduct3,
  getDotProduct3,
  movePoint3,
  normalizeVector3,
  scaleVector3,
  UP,
} from '../geometry/vector3';
import { sampleRange, setRandomSeed } from '../seeded-random';

/** The crown of a tree or a shrub: an ellipsoid of leaves. */
export type Crown = { center: Point3; radiusMm: number; halfHeightMm: number; color: string };

/** Lengths are fractions of the crown's radius. A card is a square with the leaf texture. */
const LOBE = { count: 16, distance: { min: 0.41, max: 0.69 }, radius: 0.36 };
const CARD = { countPerLobe: 22, size: 0.46, normalBend: 0.5 };
/** Both windings, so that the two sides of a card share one normal. */
const CARD_INDEXES = [...QUAD_INDEXES, ...[...QUAD_INDEXES].reverse()];
/** Leaves are darker toward the bottom of the crown, where less light reaches. */
const BRIGHTNESS_RANGE = { min: 0.45, max: 1.25 };
const GOLDEN_ANGLE_RAD = Math.PI * (3 - Math.sqrt(5));

function createRandomDirection(): Point3 {
  return createDirection3(
    MathUtils.seededRandom() * 2 * Math.PI,
    Math.asin(2 * MathUtils.seededRandom() - 1),
  );
}

function addCard(builder: GeometryBuilder, lobeCenter: Point3): void {
  const outward = createRandomDirection();
  const center = movePoint3(lobeCenter, outward, LOBE.radius);
  const planeNormal = normalizeVector3(movePoint3(outward, createRandomDirection(), 1));
  const tangent = getHorizontalTangent(planeNormal);
  const bitangent = getCrossProduct3(planeNormal, tangent);
  const origin = movePoint3(movePoint3(center, tangent, -CARD.size / 2), bitangent, -CARD.size / 2);
  const adjacent = movePoint3(origin, tangent, CARD.size);
  const points = [
    origin,
    adjacent,
    movePoint3(adjacent, bitangent, CARD.size),
    movePoint3(origin, bitangent, CARD.size),
  ];
  // The normal follows the lobe and the crown instead of the card, which shades the crown as a volume.
  const normal = normalizeVector3(
    movePoint3(movePoint3(center, outward, CARD.normalBend), UP, CARD.normalBend),
  );
  const brightness = MathUtils.mapLinear(
    center.z,
    -1,
    1,
    BRIGHTNESS_RANGE.min,
    BRIGHTNESS_RANGE.max,
  );
  const uAxis = scaleVector3(tangent, 1 / CARD.size);
  const vAxis = scaleVector3(bitangent, 1 / CARD.size);
  builder.addFace(
    { points, normal, indexes: CARD_INDEXES },
    { r: brightness, g: brightness, b: brightness },
    {
      uAxis,
      uOffset: -getDotProduct3(origin, uAxis),
      vAxis,
      vOffset: -getDotProduct3(origin, vAxis),
    },
  );
}

/** Every crown is an instance of this one, whose radius is 1. */
const getUnitCrown = memoize((): GeometryBuilder => {
  const builder = new GeometryBuilder();
  setRandomSeed(1);
  for (let lobeIndex = 0; lobeIndex < LOBE.count; lobeIndex++) {
    // A Fibonacci spiral spreads the lobes evenly.
    const direction = createDirection3(
      lobeIndex * GOLDEN_ANGLE_RAD,
      Math.asin((2 * lobeIndex + 1) / LOBE.count - 1),
    );
    const lobeCenter = scaleVector3(direction, sampleRange(LOBE.distance));
    for (let cardIndex = 0; cardIndex < CARD.countPerLobe; cardIndex++) {
      addCard(builder, lobeCenter);
    }
  }
  return builder;
});

export function createFoliageMesh(
  name: string,
  crowns: Crown[],
  material: Material,
): InstancedMesh {
  const mesh = new InstancedMesh(getUnitCrown().buildGeometry(), material, crowns.length);
  mesh.name = name;
  mesh.visible = crowns.length > 0;
  mesh.boundingSphere = mesh.geometry.boundingSphere;
  const transform = new Object3D();
  crowns.forEach(({ center, radiusMm, halfHeightMm, color }, index) => {
    transform.position.copy(convertToWorld(center));
    transform.scale.set(radiusMm, halfHeightMm, radiusMm);
    transform.rotation.y = MathUtils.seededRandom(index) * 2 * Math.PI;
    transform.updateMatrix();
    mesh.setMatrixAt(index, transform.matrix);
    mesh.setColorAt(index, new Color(color));
  });
  return mesh;
}
