import { generateFraming } from './generate-framing';
import {
  createOutlineDesign,
  createShapeDesign,
  getBoundsIn,
} from '../../../test/fixtures/finish-fixtures';
import {
  generateBeamBoundsIn,
  generateMembers,
  getLengthsIn,
} from '../../../test/fixtures/framing-fixtures';

describe('joist direction', () => {
  test('is perpendicular to the house edge, even when that is the short side', () => {
    const { zones } = generateFraming(createShapeDesign('straight', {}, [8, 14]));
    expect(zones.map((zone) => zone.joistDirection)).toEqual([{ x: 0, y: 1 }]);
  });

  test('is perpendicular to the longer wall of an inside corner', () => {
    const design = { ...createShapeDesign('straight', {}, [8, 14]), houseEdgeIndexes: [0, 1] };
    expect(generateFraming(design).zones.map((zone) => zone.joistDirection)).toEqual([
      { x: -1, y: 0 },
    ]);
  });

  test('is perpendicular to the long axis of a freestanding deck', () => {
    const { zones } = generateFraming(createShapeDesign('freestanding', {}, [8, 14]));
    expect(zones[0].joistDirection).toEqual({ x: 1, y: 0 });
  });

  test('is perpendicular to x when the axes tie within 1 mm', () => {
    const { zones } = generateFraming(createShapeDesign('freestanding', {}, [12, 12.003]));
    expect(zones[0].joistDirection).toEqual({ x: 0, y: 1 });
  });
});

describe('a wrap-around deck', () => {
  const design = createShapeDesign('wraparound');

  test('is split along the line of the longer wall', () => {
    expect(generateFraming(design).zones.map((zone) => getBoundsIn(zone.vertices))).toEqual([
      [0, 120, 288, 216],
      [192, 0, 288, 120],
    ]);
  });

  test('has joists that point away from the wall of each zone', () => {
    expect(generateFraming(design).zones.map((zone) => zone.joistDirection)).toEqual([
      { x: 0, y: 1 },
      { x: 1, y: 0 },
    ]);
  });

  test('has a ledger on each wall', () => {
    expect(getLengthsIn(generateMembers(design, 'ledger'))).toEqual([192, 120]);
  });

  test('has a beam along the cut line', () => {
    expect(generateBeamBoundsIn(design)).toContainEqual([192, 122.75, 288, 122.75]);
  });

  test('has one post under both the cut-line beam and the beam of the wing', () => {
    const { beams, bearings } = generateFraming(design).loadPath;
    const sharedPosts = bearings.filter(
      ({ id }) => beams.filter((beam) => beam.bearingIds.includes(id)).length === 2,
    );
    expect(getBoundsIn(sharedPosts.map((post) => post.center))).toEqual([
      285.25, 122.75, 285.25, 122.75,
    ]);
  });
});

test('a deck around three walls has three zones', () => {
  // prettier-ignore
  const verticesFt = [[0, 0], [8, 0], [8, 10], [28, 10], [28, 0], [36, 0], [36, 18], [0, 18]];
  expect(generateFraming(createOutlineDesign(verticesFt, [1, 2, 3])).zones).toHaveLength(3);
});

test('a chimney in the house wall does not split the deck', () => {
  // prettier-ignore
  const verticesFt = [[0, 0], [8, 0], [8, 3], [13, 3], [13, 0], [21, 0], [21, 12], [0, 12]];
  expect(generateFraming(createOutlineDesign(verticesFt, [0, 1, 2, 3, 4])).zones).toHaveLength(1);
});
