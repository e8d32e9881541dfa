import { layoutHouse } from './layout-house';
import {
  convertToInches,
  createOutlineDesign,
  createShapeDesign,
  getBoundsIn,
} from '../../../test/fixtures/finish-fixtures';
import type { DeckDesign } from '../design/deck-design';
import { getDistance } from '../geometry/point';
import { sumItems } from '../materials/collections';

const insideCornerDesign = { ...createShapeDesign('straight'), houseEdgeIndexes: [0, 1] };

function getWingBoundsFt(design: DeckDesign) {
  return layoutHouse(design)?.wings.map((wing) => getBoundsIn(wing).map((valueIn) => valueIn / 12));
}

test('a freestanding deck has no house', () => {
  expect(layoutHouse(createShapeDesign('freestanding'))).toBeNull();
});

test('the wall continues 4 ft beyond each end of a straight deck', () => {
  expect(getWingBoundsFt(createShapeDesign('straight'))).toEqual([[-4, -24, 20, 0]]);
});

test('a wrap-around has one rectangle that fills its corner', () => {
  expect(getWingBoundsFt(createShapeDesign('wraparound'))).toEqual([[-4, -10, 16, 10]]);
});

test('an inside corner has two wings that form an L', () => {
  expect(getWingBoundsFt(insideCornerDesign)).toEqual([
    [-4, -24, 40, 0],
    [16, -24, 40, 16],
  ]);
});

test('the walls of overlapping wings are the perimeter of their union', () => {
  const { walls } = layoutHouse(insideCornerDesign)!;
  expect(convertToInches(sumItems(walls, ({ start, end }) => getDistance(start, end)))).toBe(
    168 * 12,
  );
});

test('separate collinear house edges share one wing', () => {
  const design = { ...createShapeDesign('u'), houseEdgeIndexes: [2, 6] };
  expect(getWingBoundsFt(design)).toEqual([[-4, 16, 30, 40]]);
});

test('a wing stops at a part of the deck that is behind its wall', () => {
  // prettier-ignore
  const design = createOutlineDesign([[0, 0], [30, 0], [30, 20], [20, 20], [20, 8], [8, 8], [8, 20], [0, 20]], [3]);
  expect(getWingBoundsFt(design)).toEqual([[8, 8, 20, 28]]);
});
