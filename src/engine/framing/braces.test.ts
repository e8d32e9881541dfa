import {
  createOutlineDesign,
  createShapeDesign,
  getHeightsIn,
} from '../../../test/fixtures/finish-fixtures';
import { generateMembers } from '../../../test/fixtures/framing-fixtures';
import { convertToMm } from '../../../test/fixtures/structural-fixtures';

test('each corner post of a freestanding deck is braced in both directions', () => {
  const braces = generateMembers(createShapeDesign('freestanding'), 'brace');
  const axes = braces.map(({ start, end }) => (Math.abs(end.x - start.x) > 1 ? 'x' : 'y'));
  expect(axes).toEqual(['x', 'y', 'x', 'y', 'x', 'y', 'x', 'y']);
});

test('a brace starts 24 in below the beam', () => {
  const [brace] = generateMembers(createShapeDesign('freestanding', { heightMm: 1219.2 }), 'brace');
  expect(getHeightsIn(brace)).toEqual([6.5, 30.5]);
});

test.each([
  [24, 0],
  [25, 8],
])('posts that reach %d in above grade have %d braces', (postTopIn, expectedCount) => {
  // The decking, a 2x8 joist and a 2x10 beam are 17.5 in deep.
  const design = createShapeDesign('freestanding', { heightMm: convertToMm(postTopIn + 17.5) });
  expect(generateMembers(design, 'brace')).toHaveLength(expectedCount);
});

test.each([
  [2, false],
  [3, true],
])('a ledger that stops %d ft short of an end gives isBraced = %s', (shortfallFt, isBraced) => {
  // prettier-ignore
  const verticesFt = [[0, 0], [16 - shortfallFt, 0], [16, 0], [16, 12], [0, 12]];
  expect(generateMembers(createOutlineDesign(verticesFt, [0]), 'brace').length > 0).toBe(isBraced);
});
