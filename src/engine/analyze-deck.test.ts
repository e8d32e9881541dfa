import { analyzeDeck } from './analyze-deck';
import { createOutlineDesign, createShapeDesign } from '../../test/fixtures/finish-fixtures';

test('analyzeDeck returns the area and the perimeter of the outline', () => {
  expect(analyzeDeck(createShapeDesign('straight'))).toMatchObject({
    areaMm2: expect.closeTo(17837383.68),
    perimeterMm: expect.closeTo(17068.8),
  });
});

test('analyzeDeck lists no framing for an outline narrower than a joist', () => {
  // prettier-ignore
  const design = createOutlineDesign([[0, 0], [20, 0], [18, 0.09]], [0, 1, 2]);
  expect(analyzeDeck(design).materials.filter((line) => line.category === 'framing')).toEqual([]);
});
