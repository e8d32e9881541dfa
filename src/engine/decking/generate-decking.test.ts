import { generateDecking } from './generate-decking';
import {
  convertToInches,
  createShapeDesign,
  filterMembers,
  getBoundsIn,
} from '../../../test/fixtures/finish-fixtures';
import type { DeckDesign } from '../design/deck-design';
import { generateFraming } from '../framing/generate-framing';
import { groupItems } from '../materials/collections';
import type { FramingMember } from '../members/member';
import { getMemberFootprint } from '../members/member-prism';

function generateBoards(design: DeckDesign) {
  return generateDecking(design.properties, generateFraming(design)).boards;
}

/** Returns the x of each joint, row by row, for boards that run along x. */
function getRowJointsIn(design: DeckDesign) {
  return groupItems(generateBoards(design), (board) => Math.round(board.start.y)).map((row) =>
    row.slice(1).map((board, index) => convertToInches((board.start.x + row[index].end.x) / 2)),
  );
}

function getAngleDeg({ start, end }: FramingMember) {
  return Math.round((Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI + 360) % 180;
}

test('the first row is a full board at the outer edge', () => {
  const [board] = generateBoards(createShapeDesign('straight'));
  expect(getBoundsIn(getMemberFootprint(board))).toEqual([0, 138.5, 192, 144]);
});

test('the last row is ripped to the house wall', () => {
  const board = generateBoards(createShapeDesign('straight')).at(-1)!;
  expect(getBoundsIn(getMemberFootprint(board))).toEqual([0, 0, 192, 3.375]);
});

test('a last row under 1 1/2 in shares its rip with the first row', () => {
  const boards = generateBoards(createShapeDesign('straight', {}, [16, 8]));
  expect([boards[0].widthMm, boards.at(-1)!.widthMm]).toEqual([
    expect.closeTo(74.61),
    expect.closeTo(74.61),
  ]);
});

test('a row of exactly 20 ft has no joint', () => {
  expect(getRowJointsIn(createShapeDesign('straight', {}, [20, 12])).flat()).toEqual([]);
});

describe('rows of 30 ft', () => {
  const design = createShapeDesign('straight', {}, [30, 12]);

  test('each row has one joint', () => {
    expect(getRowJointsIn(design).map((joints) => joints.length)).toEqual(Array(26).fill(1));
  });

  test('every joint is centered on a joist', () => {
    const joists = filterMembers(generateFraming(design).members, 'joist');
    expect(joists.map((joist) => convertToInches(joist.start.x))).toEqual(
      expect.arrayContaining(getRowJointsIn(design).flat()),
    );
  });
});

test.each([21, 30, 45])('adjacent rows of %d ft share no joint', (widthFt) => {
  const rows = getRowJointsIn(createShapeDesign('straight', {}, [widthFt, 12]));
  const sharedJoints = rows
    .slice(1)
    .flatMap((joints, index) => joints.filter((joint) => rows[index].includes(joint)));
  expect(sharedJoints).toEqual([]);
});

test.each([
  [45, 45],
  [-45, 135],
] as const)(
  'a decking angle of %d degrees lays boards at %d degrees to x',
  (deckingAngleDeg, expectedDeg) => {
    const boards = generateBoards(createShapeDesign('straight', { deckingAngleDeg }));
    expect(new Set(boards.map(getAngleDeg))).toEqual(new Set([expectedDeg]));
  },
);

test('each zone of a wrap-around has its own board direction', () => {
  expect(new Set(generateBoards(createShapeDesign('wraparound')).map(getAngleDeg))).toEqual(
    new Set([0, 90]),
  );
});

test('a board with angled ends is measured to its long points', () => {
  // The outer edge is 12 ft long, and each 45 degree end adds the board's width of 5 1/2 in.
  expect(convertToInches(generateBoards(createShapeDesign('custom'))[0].lengthMm)).toBe(155);
});
