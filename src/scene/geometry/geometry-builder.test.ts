import { Box3, Color, Mesh, Raycaster, Vector3 } from 'three';

import { createVerticalPrism } from './face';
import { GeometryBuilder } from './geometry-builder';
import { getSignedVolumeMm3 } from '../../../test/fixtures/scene-fixtures';

// prettier-ignore
const OUTLINES = {
  rectangle: [[0, 0], [4, 0], [4, 2], [0, 2]],
  dart: [[0, 0], [2, 1], [4, 0], [2, 4]],
  notch: [[0, 0], [3, 0], [3, 2], [2, 2], [2, 1], [1, 1], [1, 2], [0, 2]],
};

/** Returns a prism from z = 0 to z = 10. */
function createPrismMesh(outline: number[][]) {
  const builder = new GeometryBuilder();
  builder.addPrism(
    createVerticalPrism(
      outline.map(([x, y]) => ({ x, y })),
      { min: 0, max: 10 },
    ),
    new Color(),
  );
  return new Mesh(builder.buildGeometry());
}

function castRayDown(mesh: Mesh, x: number, y: number) {
  return new Raycaster(new Vector3(x, 20, y), new Vector3(0, -1, 0)).intersectObject(mesh);
}

describe.each([
  ['rectangle', 80],
  ['dart', 60],
  ['notch', 50],
] as const)('a prism on the %s', (name, expectedVolume) => {
  test('has outward triangles', () => {
    expect(getSignedVolumeMm3(createPrismMesh(OUTLINES[name]))).toBeCloseTo(expectedVolume);
  });

  test('has outward triangles with the opposite winding', () => {
    expect(getSignedVolumeMm3(createPrismMesh([...OUTLINES[name]].reverse()))).toBeCloseTo(
      expectedVolume,
    );
  });
});

test.each([
  ['dart', 2, 0.5],
  ['notch', 1.5, 1.5],
] as const)('no triangle covers the concavity of the %s', (name, x, y) => {
  expect(castRayDown(createPrismMesh(OUTLINES[name]), x, y)).toEqual([]);
});

test('the top face has an upward normal', () => {
  expect(castRayDown(createPrismMesh(OUTLINES.rectangle), 1, 1)[0].normal?.y).toBeCloseTo(1);
});

test('design z becomes world y', () => {
  expect(new Box3().setFromObject(createPrismMesh(OUTLINES.rectangle)).max.toArray()).toEqual([
    4, 10, 2,
  ]);
});
