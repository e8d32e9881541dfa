import { generateRoof } from './generate-roof';
import {
  convertToInches,
  createShapeDesign,
  filterMembers,
  getBoundsIn,
  getHeightsIn,
} from '../../../test/fixtures/finish-fixtures';

const gazeboDesign = createShapeDesign('gazebo', { heightMm: 1219.2 });

test('a shape other than a gazebo has no roof', () => {
  expect(generateRoof(createShapeDesign('octagon'))).toEqual({ members: [], planes: [] });
});

test.each([
  ['roof_post', 6],
  ['roof_header', 12],
  ['rafter', 24],
] as const)('a 12 ft gazebo has members of type %s: %d', (type, expectedCount) => {
  expect(filterMembers(generateRoof(gazeboDesign).members, type)).toHaveLength(expectedCount);
});

test('the posts reach from the top of the joists to the headers', () => {
  const [post, header] = generateRoof(gazeboDesign).members;
  expect([post, header].map(getHeightsIn)).toEqual([
    [47, 143],
    [143, 150.25],
  ]);
});

test('the six planes meet over the center of the floor', () => {
  const peaks = generateRoof(gazeboDesign).planes.map((plane) =>
    plane.reduce((a, b) => (a.z > b.z ? a : b)),
  );
  expect(peaks.map(({ x, y }) => [x, y].map(convertToInches))).toEqual(Array(6).fill([83.138, 72]));
});

test('the roof of an attached gazebo stops at the house wall', () => {
  const { planes } = generateRoof({ ...gazeboDesign, attachment: 'house', houseEdgeIndexes: [0] });
  const [, minYIn] = getBoundsIn(planes.flat());
  expect(minYIn).toBe(0);
});

test('a gazebo that is edited into a rectangle has one ridge', () => {
  const { members } = generateRoof({ ...createShapeDesign('freestanding'), shape: 'gazebo' });
  const levelRafters = filterMembers(members, 'rafter').filter(
    ({ start, end }) => Math.abs(start.z - end.z) < 1,
  );
  expect(levelRafters.map((ridge) => convertToInches(ridge.lengthMm))).toEqual([48]);
});
