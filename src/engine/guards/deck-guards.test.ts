import { selectFloorMembers } from './post-positions';
import {
  convertToInches,
  createOutlineDesign,
  createShapeDesign,
  filterMembers,
  FRONT_STAIR,
  getBoundsIn,
  getHeightsIn,
} from '../../../test/fixtures/finish-fixtures';
import { buildDeckModel } from '../deck-model';
import { SHAPES, type DeckDesign } from '../design/deck-design';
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

test.each<[string, DeckDesign]>([
  [
    'a stair opening',
    createShapeDesign('straight', { stairs: [{ ...FRONT_STAIR, offsetMm: 1650 }] }),
  ],
  ['a doubled end joist', createShapeDesign('straight', {}, [16.15, 12])],
  ...SHAPES.map((shape): [string, DeckDesign] => [
    `the ${shape} outline`,
    createShapeDesign(shape),
  ]),
])('no post intersects the frame of a deck with %s', (_, design) => {
  const { members } = buildDeckModel(design);
  const footprints = selectFloorMembers(members).map(getMemberFootprint);

  const intersecting = filterMembers(members, 'railpost').filter((post) =>
    footprints.some((footprint) => doesPolygonOverlapConvex(footprint, getMemberFootprint(post))),
  );
  expect(intersecting).toEqual([]);
});

test('each bolted post has a block between the joists', () => {
  const blocks = generateMembers(straightDesign, 'blocking');

  expect(blocks.filter((block) => block.category === 'railing')).toHaveLength(8);
});

test('the block of a post on an end joist runs beside it to the next joist', () => {
  const blockBoundsIn = generateMembers(straightDesign, 'blocking')
    .map(getMemberFootprint)
    .map(getBoundsIn);

  expect(blockBoundsIn).toContainEqual([1.5, 5, 15.25, 6.5]);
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

describe('a corner that a joist passes through', () => {
  // prettier-ignore
  const design = createOutlineDesign([[0, 0], [16, 0], [16, 10], [8, 14], [0, 10]], [0]);
  const getCornerBoundsIn = (type: MemberType) =>
    generateMembers(design, type)
      .map((member) => getBoundsIn(getMemberFootprint(member)))
      .filter(([minX, , maxX]) => minX > 84 && maxX < 108);

  test('has a post on each side of the joist', () => {
    expect(getCornerBoundsIn('railpost')).toHaveLength(2);
  });

  test('has no opening of 4 in', () => {
    const bounds = [...getCornerBoundsIn('railpost'), ...getCornerBoundsIn('baluster')].sort(
      (a, b) => a[0] - b[0],
    );

    const gapsIn = bounds.slice(1).map(([minX], index) => minX - bounds[index][2]);
    expect(Math.max(...gapsIn)).toBeLessThan(4);
  });
});
