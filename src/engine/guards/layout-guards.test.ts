import { layoutGuards } from './layout-guards';
import {
  createShapeDesign,
  FRONT_STAIR,
  getBoundsIn,
} from '../../../test/fixtures/finish-fixtures';
import type { DeckDesign } from '../design/deck-design';
import { layoutStairs } from '../stairs/layout-stairs';

function getGuardBoundsIn(design: DeckDesign) {
  return layoutGuards(design, layoutStairs(design)).map(({ start, end }) =>
    getBoundsIn([start, end]),
  );
}

test('guards follow every edge except the house edge, 3 1/4 in inside it', () => {
  expect(getGuardBoundsIn(createShapeDesign('straight'))).toEqual([
    [188.75, 3.25, 188.75, 140.75],
    [3.25, 140.75, 188.75, 140.75],
    [3.25, 3.25, 3.25, 140.75],
  ]);
});

test('the posts beside a stair leave its full width open', () => {
  expect(
    getGuardBoundsIn(createShapeDesign('straight', { stairs: [FRONT_STAIR] })).slice(1, 3),
  ).toEqual([
    [121.75, 140.75, 188.75, 140.75],
    [3.25, 140.75, 70.25, 140.75],
  ]);
});

test('a deck with railing off has no guards', () => {
  expect(getGuardBoundsIn(createShapeDesign('straight', { railing: false }))).toEqual([]);
});
