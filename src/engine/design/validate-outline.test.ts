import { getOutlineErrorMessage, validateOutline } from './validate-outline';

function createOutline(coordinates) {
  return coordinates.split(' ').map((pair) => {
    const [x, y] = pair.split(',').map(Number);
    return { x, y };
  });
}

function createRegularOutline(vertexCount) {
  return Array.from({ length: vertexCount }, (_, index) => ({
    x: 5000 * Math.cos((2 * Math.PI * index) / vertexCount),
    y: 5000 * Math.sin((2 * Math.PI * index) / vertexCount),
  }));
}

test.each([
  ['a triangle', '0,0 3000,0 0,3000'],
  ['reversed winding', '0,0 0,3000 3000,0'],
  ['a collinear vertex', '0,0 1500,0 3000,0 0,3000'],
  ['an edge of 300 mm', '0,0 300,0 300,3000 0,3000'],
  ['a side of 100 ft', '0,0 30480,0 30480,3000 0,3000'],
])('validateOutline accepts %s', (_, coordinates) => {
  expect(validateOutline(createOutline(coordinates))).toBeNull();
});

test.each([
  ['two vertices', 'too_few_vertices', '0,0 3000,0'],
  ['crossing edges', 'edges_cross', '0,0 3000,3000 3000,0 0,3000'],
  ['a vertex that touches an edge', 'edges_cross', '0,0 4000,0 4000,3000 2000,0 0,3000'],
  ['adjacent edges that overlap', 'edges_cross', '0,0 4000,0 2000,0 2000,3000'],
  ['a zero-area triangle', 'edges_cross', '0,0 2000,0 4000,0'],
  ['an edge of 298 mm', 'edge_too_short', '0,0 298,0 298,3000 0,3000'],
  ['a repeated vertex', 'edge_too_short', '0,0 3000,0 3000,0 0,3000'],
  ['a side of 30482 mm', 'too_large', '0,0 3000,0 3000,30482 0,30482'],
  ['a NaN coordinate', 'too_large', '0,0 NaN,0 0,3000'],
])('validateOutline reports %s as %s', (_, expectedError, coordinates) => {
  expect(validateOutline(createOutline(coordinates))).toBe(expectedError);
});

test('validateOutline accepts 40 vertices', () => {
  expect(validateOutline(createRegularOutline(40))).toBeNull();
});

test('validateOutline rejects 41 vertices', () => {
  expect(validateOutline(createRegularOutline(41))).toBe('too_many_vertices');
});

test.each([
  ['edges_cross', 'Edges cross'],
  ['edge_too_short', 'Edges must be at least 12 in long'],
  ['too_few_vertices', 'A deck needs at least 3 corners'],
  ['too_many_vertices', 'A deck can have at most 40 corners'],
  ['too_large', 'A deck can be at most 100 ft per side'],
])('getOutlineErrorMessage describes %s', (error, expectedMessage) => {
  expect(getOutlineErrorMessage(error, 'imperial')).toBe(expectedMessage);
});
