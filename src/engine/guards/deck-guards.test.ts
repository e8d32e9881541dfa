import {
  convertToInches,
  createShapeDesign,
  filterMembers,
  FRONT_STAIR,
  getBoundsIn,
  getHeightsIn,
} from '../../../test/fixtures/finish-fixtures';
import { buildDeckModel } from '../deck-model';
import type { DeckDesign } from '../design/deck-design';
import { doesPolygonOverlapConvex } from '../geometry/convex';
import type { MemberType } from '../members/member';
import { getMemberFootprint } from '../members/member-prism';

const straightDesign = createShapeDesign('straight');

function generateMembers(design: DeckDesign, type: MemberType) {
  return filterMembers(buildDeckModel(design).members, type);
}

/** Returns the clear gaps between the members of `types` on the outer edge of a 12 ft deep deck. */
function getOuterGapsIn(design: DeckDesign, types: MemberType[]) {
  const bounds = types
    .flatMap((type) => generateMembers(design, type))
    .map((member) => getBoundsIn(getMemberFootprint(member)))
    .filter(([, , , maxY]) => maxY > 141)
    .sort((a, b) => a[0] - b[0]);
  return bounds.slice(1).map(([minX], index) => minX - bounds[index][2]);
}

test('the top of the cap is 36 in above the decking', () => {
  const [cap] = generateMembers(createShapeDesign('straight', { heightMm: 1219.2 }), 'rail_cap');
  expect(getHeightsIn(cap)).toEqual([82.5, 84]);
});

test('the bottom rail is 3 1/2 in above the decking', () => {
  const [rail] = generateMembers(createShapeDesign('straight', { heightMm: 1219.2 }), 'rail');
  expect(getHeightsIn(rail)).toEqual([51.5, 55]);
});

test('over flush beams, posts stand on the decking', () => {
  const [post] = generateMembers(createShapeDesign('straight', { heightMm: 381 }), 'railpost');
  expect(getHeightsIn(post)).toEqual([15, 49.5]);
});

test('an octagon has one shared post at each corner', () => {
  expect(generateMembers(createShapeDesign('octagon'), 'railpost')).toHaveLength(8);
});

describe.each([6.5, 12.5, 16, 18.5, 31])('an outer edge of %d ft', (widthFt) => {
  const design = createShapeDesign('straight', {}, [widthFt, 12]);

  test('has posts at most 6 ft on center', () => {
    expect(Math.max(...getOuterGapsIn(design, ['railpost'])) + 3.5).toBeLessThanOrEqual(72);
  });

  test('has no opening of 4 in', () => {
    const widestGapIn = Math.max(...getOuterGapsIn(design, ['railpost', 'baluster']));
    expect(Math.floor(widestGapIn)).toBe(3);
  });
});

test('no post intersects a joist', () => {
  const design = createShapeDesign('straight', { stairs: [{ ...FRONT_STAIR, offsetMm: 1650 }] });
  const joists = generateMembers(design, 'joist').map(getMemberFootprint);
  const intersecting = generateMembers(design, 'railpost').filter((post) =>
    joists.some((joist) => doesPolygonOverlapConvex(joist, getMemberFootprint(post))),
  );
  expect(intersecting).toEqual([]);
});

test('a post closes the gap between the house and a stair 4 in from it', () => {
  const design = createShapeDesign('straight', {
    stairs: [{ edgeIndex: 1, widthMm: 1219.2, offsetMm: 101.6 }],
  });
  const postBoundsIn = generateMembers(design, 'railpost').map(getMemberFootprint).map(getBoundsIn);
  expect(postBoundsIn).toContainEqual([187, 1.5, 190.5, 5]);
});

test('caps are mitered at a corner', () => {
  const [, outerCap] = generateMembers(straightDesign, 'rail_cap');
  const cornersIn = getMemberFootprint(outerCap).map(({ x }) => convertToInches(x));
  expect(new Set(cornersIn)).toEqual(new Set([0.5, 6, 186, 191.5]));
});

test('a cap over 20 ft is spliced', () => {
  expect(generateMembers(createShapeDesign('straight', {}, [31, 12]), 'rail_cap')).toHaveLength(4);
});

test('the roof posts of a gazebo replace its corner guard posts', () => {
  expect(generateMembers(createShapeDesign('gazebo', {}, [10, 10]), 'railpost')).toEqual([]);
});
