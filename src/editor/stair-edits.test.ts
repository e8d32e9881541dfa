import { addStair, moveStair, removeStair, setStairWidth } from './stair-edits';
import { convertToMm, createEditorDesign, getStairsFt } from '../../test/fixtures/editor-fixtures';

const CENTERED_STAIR = { edgeIndex: 2, offsetFt: 6, widthFt: 4 };
const CORNER_STAIR = { edgeIndex: 2, offsetFt: 0, widthFt: 4 };

describe('addStair', () => {
  test('centers a 4 ft stair on the edge', () => {
    expect(getStairsFt(addStair(createEditorDesign('straight'), 2).design)).toEqual([
      CENTERED_STAIR,
    ]);
  });

  test('reports stair_on_house_edge for a house edge', () => {
    expect(addStair(createEditorDesign('straight'), 0).error).toBe('stair_on_house_edge');
  });

  test('reports stair_blocked for an edge that another stair fills', () => {
    expect(
      addStair(createEditorDesign('straight', { ...CORNER_STAIR, widthFt: 16 }), 2).error,
    ).toBe('stair_blocked');
  });

  test('reports too_many_stairs for stair 7', () => {
    const stairs = [0, 1, 2, 3, 4, 5].map((edgeIndex) => ({ ...CORNER_STAIR, edgeIndex }));
    expect(addStair(createEditorDesign('octagon', ...stairs), 6).error).toBe('too_many_stairs');
  });
});

test('removeStair keeps the other stairs', () => {
  expect(
    getStairsFt(removeStair(createEditorDesign('straight', CENTERED_STAIR, CORNER_STAIR), 0)),
  ).toEqual([CORNER_STAIR]);
});

describe('moveStair', () => {
  test.each([
    [-3, 0],
    [9, 9],
    [20, 12],
  ])('limits an offset of %d ft to %d ft', (offsetFt, expectedFt) => {
    const { design } = moveStair(
      createEditorDesign('straight', CENTERED_STAIR),
      0,
      convertToMm(offsetFt),
    );
    expect(getStairsFt(design)[0].offsetFt).toBe(expectedFt);
  });

  test('reports stair_blocked on top of another stair', () => {
    expect(
      moveStair(createEditorDesign('straight', CENTERED_STAIR, CORNER_STAIR), 0, convertToMm(2))
        .error,
    ).toBe('stair_blocked');
  });
});

describe('setStairWidth', () => {
  test('keeps the center of the stair', () => {
    const design = setStairWidth(createEditorDesign('straight', CENTERED_STAIR), 0, convertToMm(6));
    expect(getStairsFt(design)).toEqual([{ edgeIndex: 2, offsetFt: 5, widthFt: 6 }]);
  });

  test('shifts a stair that would extend beyond its edge', () => {
    const design = setStairWidth(createEditorDesign('straight', CORNER_STAIR), 0, convertToMm(6));
    expect(getStairsFt(design)).toEqual([{ edgeIndex: 2, offsetFt: 0, widthFt: 6 }]);
  });

  test('limits the width to the length that other stairs leave free', () => {
    const design = setStairWidth(
      createEditorDesign('straight', CENTERED_STAIR, CORNER_STAIR),
      0,
      convertToMm(15),
    );
    expect(getStairsFt(design)).toEqual([{ edgeIndex: 2, offsetFt: 4, widthFt: 12 }, CORNER_STAIR]);
  });
});
