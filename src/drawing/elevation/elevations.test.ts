import { createFrontElevation, createSideElevation } from './elevations';
import { projectMembers, sortVisibleFaces } from './projection';
import { createSizedDesign } from '../../../test/fixtures/plan-set-fixtures';
import { buildDeckModel } from '../../engine/deck-model';
import { getBounds } from '../../engine/geometry/bounds';
import type { FramingMember } from '../../engine/members/member';
import { getShapeBounds } from '../figure-shapes';

const FRONT_AXIS = { origin: { x: 0, y: 0 }, direction: { x: 1, y: 0 } };
const model = buildDeckModel(
  createSizedDesign('straight', { heightMm: 1524, footingDepthMm: 1066.8 }),
);

function createPost(y: number): FramingMember {
  return {
    id: 'post',
    type: 'post',
    category: 'framing',
    material: 'cedar',
    size: '4x4',
    start: { x: 500, y, z: 0 },
    end: { x: 500, y, z: 1000 },
    lengthMm: 1000,
    widthMm: 100,
    depthMm: 100,
  };
}

test('a post that is aligned with the view projects to its front face', () => {
  const faces = projectMembers([createPost(200)], FRONT_AXIS);
  expect(faces.map(({ polygon, offsetMm }) => ({ ...getBounds(polygon), offsetMm }))).toEqual([
    { minX: 450, maxX: 550, minY: 0, maxY: 1000, offsetMm: 250 },
  ]);
});

test('a rotated post projects to two faces', () => {
  expect(
    projectMembers([{ ...createPost(200), widthDirection: { x: 0.6, y: 0.8 } }], FRONT_AXIS),
  ).toHaveLength(2);
});

test('a face behind an equal face is removed', () => {
  const faces = sortVisibleFaces(projectMembers([createPost(900), createPost(200)], FRONT_AXIS));
  expect(faces.map(({ offsetMm }) => offsetMm)).toEqual([950]);
});

test('the front elevation dimensions the footing depth, the deck height and the guard height', () => {
  const { dimensions } = createFrontElevation(model, FRONT_AXIS, 'imperial');
  expect(dimensions.map(({ text }) => text)).toEqual([`3'-6"`, `5'-0"`, `3'-0"`]);
});

test('the beam of a 16 ft deck is 16 ft wide in the front elevation', () => {
  const { shapes } = createFrontElevation(model, FRONT_AXIS, 'imperial');
  const { minX, maxX } = getShapeBounds(shapes.filter(({ style }) => style === 'beam'));
  expect(maxX - minX).toBeCloseTo(4876.8);
});

test('a wrap-around deck is seen from the side that the house does not hide', () => {
  const wraparound = buildDeckModel(createSizedDesign('wraparound'));
  expect(createSideElevation(wraparound, FRONT_AXIS, 'imperial').title).toBe(
    'Right side elevation',
  );
});
