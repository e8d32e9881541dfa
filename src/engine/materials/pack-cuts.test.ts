import { packCuts, packFirstFit } from './pack-cuts';

function createPieces(lengthsMm: number[]) {
  return lengthsMm.map((lengthMm) => ({ lengthMm }));
}

function getStockLengthsFt(lengthsIn: number[]) {
  const boards = packCuts(createPieces(lengthsIn.map((lengthIn) => lengthIn * 25.4)));
  return boards.map((board) => Math.round(board.stockLengthMm / 304.8));
}

// https://github.com/ModischFabrications/CutSolver/issues/64
describe('kerf is lost between cuts only', () => {
  test('a piece as long as its stock fits one board', () => {
    expect(packFirstFit(createPieces([1500]), 1500)).toMatchObject([{ stockLengthMm: 1500 }]);
  });

  // These values are model-labelled; the report has only the case above.
  test.each([
    [[3658], 1],
    [[1828.8, 1828.8], 2],
    [[1825.625, 1825.625], 1],
  ])('pieces of %j mm require %d boards of 12 ft', (lengthsMm, expectedCount) => {
    const boards = packFirstFit(createPieces(lengthsMm), 3657.6);
    expect(boards.map((board) => board.stockLengthMm)).toEqual(Array(expectedCount).fill(3657.6));
  });
});

test('packFirstFit puts a shorter piece on the earliest board with room', () => {
  const boards = packFirstFit(createPieces([2000, 2000, 400]), 2438.4);
  expect(boards.map((board) => board.cuts.length)).toEqual([2, 1]);
});

test('packCuts shrinks each board to the shortest stock that holds its cuts', () => {
  expect(getStockLengthsFt([230, 100])).toEqual([20, 10]);
});

test('packCuts selects the opening length that buys the least', () => {
  expect(getStockLengthsFt([55, 55, 55, 55, 55, 55])).toEqual([14, 14]);
});

test('packCuts prefers shorter boards when two runs buy the same length', () => {
  expect(getStockLengthsFt([31, 31, 31, 31, 31, 31])).toEqual([8, 8]);
});
