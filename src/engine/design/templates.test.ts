import * as fc from 'fast-check';

import { SHAPES } from './deck-design';
import { createTemplateDesign, getDefaultSize } from './templates';
import { validateOutline } from './validate-outline';
import { getBounds } from '../geometry/bounds';
import { getArea, getEdges } from '../geometry/polygon';
import { formatArea } from '../units/format';

test.each([
  ['straight', '192 sq ft'],
  ['freestanding', '192 sq ft'],
  ['l', '268 sq ft'],
  ['u', '336 sq ft'],
  ['wraparound', '272 sq ft'],
  ['custom', '264 sq ft'],
  ['octagon', '119 sq ft'],
  ['gazebo', '125 sq ft'],
])('the default %s template has an area of %s', (shape, expectedArea) => {
  const { vertices } = createTemplateDesign({ shape, attachment: 'house' });
  expect(formatArea(getArea(vertices), 'imperial')).toBe(expectedArea);
});

test.each(SHAPES)('the %s template is a valid outline from 4 to 85 ft', async (shape) => {
  const sizeMm = fc.integer({ min: 1219, max: 25908 });
  await fc.assert(
    fc.property(sizeMm, sizeMm, (widthMm, depthMm) => {
      const { vertices } = createTemplateDesign({ shape, attachment: 'house', widthMm, depthMm });
      expect(validateOutline(vertices)).toBeNull();
    }),
    { seed: 1 },
  );
});

describe('the octagon template', () => {
  const { vertices } = createTemplateDesign({
    shape: 'octagon',
    attachment: 'house',
    widthMm: 4000,
    depthMm: 9000,
  });

  test('has eight equal edges', () => {
    expect(getEdges(vertices).map((edge) => Math.round(edge.lengthMm))).toEqual(
      Array(8).fill(1657),
    );
  });

  test('measures widthMm across its flats', () => {
    expect(getBounds(vertices)).toEqual({
      minX: 0,
      minY: 0,
      maxX: expect.closeTo(4000),
      maxY: expect.closeTo(4000),
    });
  });
});

test('an attached wrap-around has two house edges', () => {
  expect(
    createTemplateDesign({ shape: 'wraparound', attachment: 'house' }).houseEdgeIndexes,
  ).toEqual([0, 1]);
});

test('the freestanding template overrides a house attachment', () => {
  expect(createTemplateDesign({ shape: 'freestanding', attachment: 'house' })).toMatchObject({
    attachment: 'freestanding',
    houseEdgeIndexes: [],
  });
});

test('the default metric L template has round edge lengths', () => {
  const { vertices } = createTemplateDesign({
    shape: 'l',
    attachment: 'house',
    ...getDefaultSize('l', 'metric'),
  });
  expect(getEdges(vertices).map((edge) => edge.lengthMm)).toEqual([
    6600, 2700, 2400, 1500, 4200, 4200,
  ]);
});
