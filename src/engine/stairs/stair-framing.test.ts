import { layoutStairs } from './layout-stairs';
import { generateStairFraming, layoutStringers } from './stair-framing';
import {
  createShapeDesign,
  filterMembers,
  FRONT_STAIR,
  getHeightsIn,
} from '../../../test/fixtures/finish-fixtures';
import type { DeckProperties } from '../design/deck-design';
import { measureLoadPath } from '../loads/measure-load-path';

/** Every height from 10 in to 20 ft, in steps of 1/2 in. */
const HEIGHTS_IN = Array.from({ length: 461 }, (_, index) => 10 + index / 2);

function generateStair(heightIn: number, changes: Partial<DeckProperties> = {}) {
  const design = createShapeDesign('straight', {
    heightMm: heightIn * 25.4,
    stairs: [FRONT_STAIR],
    ...changes,
  });
  const members = generateStairFraming(design, layoutStairs(design));
  return { members, loadPath: measureLoadPath(design, { members, piers: [] }) };
}

test.each([
  ['wood_2x6', 3],
  ['wood_5_4', 4],
  ['composite', 4],
] as const)('a 36 in flight with %s treads has %d stringers', (deckingType, expectedCount) => {
  expect(layoutStringers(deckingType, 914.4)).toHaveLength(expectedCount);
});

test('the top header stands on two posts that start at the top of their footings', () => {
  const { members } = generateStair(48);
  const [headerBottomIn] = getHeightsIn(filterMembers(members, 'stair_header')[0]);
  expect(filterMembers(members, 'stair_post').map(getHeightsIn)).toEqual([
    [2, headerBottomIn],
    [2, headerBottomIn],
  ]);
});

test.each([
  [7, 62, 2],
  [8, 63, 4],
])('a flight of %d treads (%d in) has %d posts', (_, heightIn, expectedCount) => {
  expect(filterMembers(generateStair(heightIn).members, 'stair_post')).toHaveLength(expectedCount);
});

test('the header of a 24 in flight stands on the pad', () => {
  const [header] = filterMembers(generateStair(24).members, 'stair_header');
  expect(getHeightsIn(header)[0]).toBe(0);
});

test('a 10 in flight consists of stringers only', () => {
  expect(new Set(generateStair(10).members.map((member) => member.type))).toEqual(
    new Set(['stringer']),
  );
});

describe.each([
  [40, 10, 72],
  [60, 30, 53],
] as const)('at every height under %d + %d psf', (liveLoadPsf, deadLoadPsf, maxSpanIn) => {
  const findFailingHeights = (isValid: (stair: ReturnType<typeof generateStair>) => boolean) =>
    HEIGHTS_IN.filter(
      (heightIn) => !isValid(generateStair(heightIn, { liveLoadPsf, deadLoadPsf })),
    );

  test('both ends of each stringer are supported', () => {
    expect(
      findFailingHeights(({ loadPath }) =>
        loadPath.stringers.every((stringer) => stringer.isSupported),
      ),
    ).toEqual([]);
  });

  test(`a stringer spans at most ${maxSpanIn} in`, () => {
    expect(
      findFailingHeights(({ loadPath }) =>
        loadPath.stringers.every((stringer) => stringer.spanMm <= maxSpanIn * 25.4),
      ),
    ).toEqual([]);
  });

  test('each member is between 3 in and 20 ft long', () => {
    expect(
      findFailingHeights(({ members }) =>
        members.every(({ lengthMm }) => lengthMm >= 76.2 && lengthMm <= 6096),
      ),
    ).toEqual([]);
  });

  test('no member is below grade', () => {
    expect(
      findFailingHeights(({ members }) => members.every((member) => getHeightsIn(member)[0] >= 0)),
    ).toEqual([]);
  });
});
