import { layoutStairs } from './layout-stairs';
import { generateTreads } from './stair-treads';
import {
  createShapeDesign,
  filterMembers,
  FRONT_STAIR,
  getBoundsIn,
  getHeightsIn,
} from '../../../test/fixtures/finish-fixtures';
import { DECKING_TYPES, type DeckingType } from '../design/deck-design';
import { getMemberFootprint } from '../members/member-prism';

/** Returns the boards of a flight with three risers of 7 in. */
function generateBoards(deckingType: DeckingType) {
  const design = createShapeDesign('straight', {
    deckingType,
    heightMm: 533.4,
    stairs: [FRONT_STAIR],
  });
  return generateTreads(design.properties, layoutStairs(design)[0]);
}

test('each tread is two boards, and the top tread is ripped to the rim', () => {
  const treads = filterMembers(generateBoards('wood_5_4'), 'tread');
  expect(treads.map(getMemberFootprint).map(getBoundsIn)).toEqual([
    [72, 149.5, 120, 155],
    [72, 144, 120, 149.375],
    [72, 159.5, 120, 165],
    [72, 153.875, 120, 159.375],
  ]);
});

test('a riser closes the opening under each tread', () => {
  expect(filterMembers(generateBoards('wood_5_4'), 'riser').map(getHeightsIn)).toEqual([
    [6, 13],
    [0, 6],
  ]);
});

test('a composite deck has composite treads and risers', () => {
  expect(new Set(generateBoards('composite').map((board) => board.material))).toEqual(
    new Set(['composite']),
  );
});

describe.each(DECKING_TYPES)('the top nosing of %s decking', (deckingType) => {
  const [nosing] = filterMembers(generateBoards(deckingType), 'nosing');

  test('projects 1 in from the rim across the flight', () => {
    expect(getBoundsIn(getMemberFootprint(nosing))).toEqual([72, 144, 120, 145]);
  });

  test('is level with the decking and laps the rim', () => {
    expect(getHeightsIn(nosing)).toEqual([17.5, 21]);
  });
});
