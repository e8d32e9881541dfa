import {
  convertToInches,
  createShapeDesign,
  getBoundsIn,
} from '../../../test/fixtures/finish-fixtures';
import {
  generateMembers,
  getLengthsIn,
  getXPositionsIn,
} from '../../../test/fixtures/framing-fixtures';
import { createRectangle } from '../../../test/fixtures/structural-fixtures';

describe('joists', () => {
  // Source: https://handyconvert.com/en/home-and-build/deck-board-calculator.php
  test('a 16 x 12 ft deck has 13, at exactly 16 in from the minimum x', () => {
    expect(getXPositionsIn(generateMembers(createShapeDesign('straight'), 'joist'))).toEqual([
      0.75, 16, 32, 48, 64, 80, 96, 112, 128, 144, 160, 176, 191.25,
    ]);
  });

  test('the cut length excludes the ledger and the rim', () => {
    const joists = generateMembers(createShapeDesign('straight'), 'joist');
    expect(new Set(getLengthsIn(joists))).toEqual(new Set([141]));
  });

  test('the end joist of a step runs on to the ledger', () => {
    const joists = generateMembers(createShapeDesign('l'), 'joist');
    expect(joists.map(({ start, end }) => getBoundsIn([start, end]))).toContainEqual([
      167.25, 1.5, 167.25, 166.5,
    ]);
  });

  test('a layout joist that overlaps an end joist is sistered to it', () => {
    const joists = generateMembers(createRectangle(49.5, 96), 'joist');
    expect(getXPositionsIn(joists)).toEqual([0.75, 16, 32, 47.25, 48.75]);
  });

  test('a layout joist close to an end joist moves to leave a 4 in bay', () => {
    const joists = generateMembers(createRectangle(51, 96), 'joist');
    expect(getXPositionsIn(joists)).toEqual([0.75, 16, 32, 44.75, 50.25]);
  });

  test('a layout joist on the end of a ledger is doubled', () => {
    const joists = generateMembers(createShapeDesign('wraparound'), 'joist');
    expect(getXPositionsIn(joists).slice(11, 15)).toEqual([176, 191.25, 192.75, 208]);
  });

  test('a joist on a 45 degree edge is measured to its long point', () => {
    const [endJoist] = generateMembers(createShapeDesign('custom'), 'joist');
    // 120 in side + 1.5 in to the long point - 1.5 in ledger - 1.5 * sqrt(2) in rim.
    expect(convertToInches(endJoist.lengthMm)).toBe(117.879);
  });

  test('a joist is split over an interior beam', () => {
    const design = createRectangle(48, 253.5, { interiorBeamCount: 1, joistCantileverMm: 304.8 });
    expect(getLengthsIn(generateMembers(design, 'joist')).slice(0, 2)).toEqual([120, 130.5]);
  });
});

describe('ledgers and rims', () => {
  test('a freestanding deck has no ledger', () => {
    expect(generateMembers(createShapeDesign('freestanding'), 'ledger')).toEqual([]);
  });

  test('a house edge parallel to the joists has no ledger', () => {
    const design = { ...createShapeDesign('straight'), houseEdgeIndexes: [0, 1] };
    expect(getLengthsIn(generateMembers(design, 'ledger'))).toEqual([192]);
  });

  test('the ledger for 2x6 joists is a 2x8', () => {
    const [ledger] = generateMembers(createShapeDesign('straight', { joistSize: '2x6' }), 'ledger');
    expect(ledger.size).toBe('2x8');
  });

  test('a rim of exactly 20 ft is one piece', () => {
    expect(getLengthsIn(generateMembers(createRectangle(240, 144), 'rim'))).toEqual([240]);
  });

  test('a 24 ft rim is spliced on the end of a joist', () => {
    expect(getLengthsIn(generateMembers(createRectangle(288, 144), 'rim'))).toEqual([144, 144]);
  });

  test('a 24 ft ledger is spliced between two hangers', () => {
    expect(getLengthsIn(generateMembers(createRectangle(288, 144), 'ledger'))).toEqual([136, 152]);
  });
});

describe('blocking', () => {
  function getBlockRowsIn(depthIn: number, joistCantileverMm: number): number[] {
    const blocks = generateMembers(
      createRectangle(192, depthIn, { joistCantileverMm }),
      'blocking',
    );
    return [...new Set(blocks.map((block) => convertToInches(block.start.y)))];
  }

  test('an 8 ft span is blocked only over its beam', () => {
    expect(getBlockRowsIn(109.5, 304.8)).toEqual([97.5]);
  });

  test('a longer span is also blocked at mid-span', () => {
    expect(getBlockRowsIn(110.5, 304.8)).toEqual([98.5, 50]);
  });

  test('a beam under the rim is not blocked', () => {
    expect(getBlockRowsIn(96, 0)).toEqual([]);
  });

  test('a row fills every bay', () => {
    const blocks = generateMembers(createRectangle(64, 96), 'blocking');
    expect(getLengthsIn(blocks)).toEqual([13.75, 14.5, 14.5, 13.75]);
  });
});
