import { getRiserCount, layoutStairs } from './layout-stairs';
import {
  convertToInches,
  createShapeDesign,
  FRONT_STAIR,
  getBoundsIn,
} from '../../../test/fixtures/finish-fixtures';

const design = createShapeDesign('straight', { heightMm: 1219.2, stairs: [FRONT_STAIR] });

test.each([
  [10, 2],
  [31, 4],
  [31.125, 5],
  [48, 7],
  [240, 31],
])('a height of %d in requires %d risers of at most 7 3/4 in', (heightIn, expectedCount) => {
  expect(getRiserCount(heightIn * 25.4)).toBe(expectedCount);
});

test('the risers divide the height equally', () => {
  expect(convertToInches(layoutStairs(design)[0].riserHeightMm)).toBe(6.857);
});

test('seven risers have six treads of 10 in beyond the 1 in top nosing', () => {
  expect(getBoundsIn(layoutStairs(design)[0].footprint)).toEqual([72, 144, 120, 205]);
});

test('a flight descends outward when the winding is reversed', () => {
  const reversed = createShapeDesign('straight', { stairs: [{ ...FRONT_STAIR, edgeIndex: 0 }] });
  reversed.vertices.reverse();
  expect(getBoundsIn(layoutStairs(reversed)[0].footprint)).toEqual([72, 144, 120, 205]);
});

test('the landing ends 36 in beyond the last nosing', () => {
  const [, , , maxYIn] = getBoundsIn(layoutStairs(design)[0].landing);
  expect(maxYIn).toBe(241);
});

test('the pad of a flight without posts starts at the deck', () => {
  const lowDesign = createShapeDesign('straight', { heightMm: 508, stairs: [FRONT_STAIR] });
  expect(getBoundsIn(layoutStairs(lowDesign)[0].landing)).toEqual([72, 144, 120, 201]);
});
