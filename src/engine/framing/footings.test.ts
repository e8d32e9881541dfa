import { layoutFootings } from './footings';
import { generateFraming } from './generate-framing';
import {
  convertToInches,
  createShapeDesign,
  filterMembers,
  FRONT_STAIR,
} from '../../../test/fixtures/finish-fixtures';
import { convertToMm, createProperties } from '../../../test/fixtures/structural-fixtures';
import { getEdges } from '../geometry/polygon';
import type { BearingLoad } from '../loads/load-path';
import { MM2_PER_SQUARE_FOOT } from '../units/units';

function createPier(xIn: number, areaSqFt: number): BearingLoad {
  return {
    id: `pier-${xIn}`,
    center: { x: convertToMm(xIn), y: 0 },
    post: null,
    baseMm: 100,
    tributaryAreaMm2: areaSqFt * MM2_PER_SQUARE_FOOT,
  };
}

const properties = createProperties();

test('a footing for 60 sq ft on 1,500 psf soil is 19 in across', () => {
  const [footing] = layoutFootings([createPier(0, 60)], properties, []);
  expect(convertToInches(footing.diameterMm)).toBe(19);
});

test('a footing is at least 12 in across', () => {
  const [footing] = layoutFootings([createPier(0, 5)], properties, []);
  expect(convertToInches(footing.diameterMm)).toBe(12);
});

test('two 16 in footings that only touch stay separate', () => {
  expect(layoutFootings([createPier(0, 40), createPier(16, 40)], properties, [])).toHaveLength(2);
});

describe('footings that would overlap', () => {
  const footings = layoutFootings([createPier(0, 60), createPier(8, 20)], properties, []);

  test('become one that is sized for the sum of their areas', () => {
    expect(footings.map((footing) => convertToInches(footing.diameterMm))).toEqual([22]);
  });

  test('become one that is centered under the resultant load', () => {
    expect(footings.map((footing) => convertToInches(footing.center.x))).toEqual([2]);
  });
});

test('a footing moves out from under a house wall', () => {
  const leftWall = getEdges(createShapeDesign('straight').vertices)[3];
  const [footing] = layoutFootings([createPier(6, 40)], properties, [leftWall]);
  expect(convertToInches(footing.center.x)).toBe(8);
});

test('each stair post has a footing', () => {
  const { members, footings } = generateFraming(
    createShapeDesign('straight', { stairs: [FRONT_STAIR] }),
  );
  const footingCounts = filterMembers(members, 'stair_post').map(
    ({ id }) => footings.filter((footing) => footing.postIds.includes(id)).length,
  );
  expect(footingCounts).toEqual([1, 1]);
});
