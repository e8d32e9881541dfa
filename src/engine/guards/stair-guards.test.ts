import { generateStairGuards } from './stair-guards';
import { layoutFlightSides } from './stair-sides';
import {
  createShapeDesign,
  filterMembers,
  FRONT_STAIR,
  getBoundsIn,
  getHeightsIn,
} from '../../../test/fixtures/finish-fixtures';
import type { DeckProperties } from '../design/deck-design';
import { layoutHouse } from '../house/layout-house';
import { getMemberFootprint } from '../members/member-prism';
import { layoutStairs } from '../stairs/layout-stairs';

function generateMembers(changes: Partial<DeckProperties>) {
  const design = createShapeDesign('straight', {
    heightMm: 1219.2,
    stairs: [FRONT_STAIR],
    ...changes,
  });
  return generateStairGuards(
    design.properties,
    layoutFlightSides(design, layoutStairs(design), layoutHouse(design)),
  );
}

test.each([
  [3, 590, 0],
  [4, 600, 1],
])('a flight of %d risers (%d mm) has %d handrails', (_, heightMm, expectedCount) => {
  expect(filterMembers(generateMembers({ heightMm }), 'handrail')).toHaveLength(expectedCount);
});

test('the handrail starts 35 in above the deck', () => {
  expect(getHeightsIn(filterMembers(generateMembers({}), 'handrail')[0])[1]).toBe(83);
});

test('with railing off, a flight keeps its handrail and the posts that carry it', () => {
  const types = generateMembers({ railing: false }).map((member) => member.type);
  expect(new Set(types)).toEqual(new Set(['railpost', 'handrail', 'handrail_block']));
});

test('the posts stand outside the width of the flight', () => {
  const posts = filterMembers(generateMembers({}), 'railpost');
  expect(getBoundsIn(posts.flatMap(getMemberFootprint))).toEqual([68.5, 144, 123.5, 203.125]);
});

test('beside the house wall, the posts move inside the outer stringer', () => {
  const members = generateMembers({ stairs: [{ edgeIndex: 1, widthMm: 1219.2, offsetMm: 0 }] });
  const [, minYIn] = getBoundsIn(filterMembers(members, 'railpost').flatMap(getMemberFootprint));
  expect(minYIn).toBe(1.5);
});

test('no member of a 20 ft high flight is longer than 20 ft', () => {
  expect(generateMembers({ heightMm: 6096 }).filter((member) => member.lengthMm > 6096)).toEqual(
    [],
  );
});
