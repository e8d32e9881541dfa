import {
  centerViewport,
  convertToPlan,
  convertToView,
  createFitItems,
  getFitScale,
} from './viewport';

const FRAME = { minX: 0, minY: 0, maxX: 500, maxY: 400 };
const CORNERS = [
  { x: 0, y: 0 },
  { x: 4000, y: 2000 },
];

test('convertToPlan inverts convertToView', () => {
  const viewport = { scale: 0.125, offsetX: 30, offsetY: -20 };
  expect(convertToPlan(convertToView({ x: 800, y: 400 }, viewport), viewport)).toEqual({
    x: 800,
    y: 400,
  });
});

test('getFitScale leaves room for the margins on the limiting axis', () => {
  expect(getFitScale(createFitItems(CORNERS, 50), FRAME)).toBe(0.1);
});

test('getFitScale leaves room for a wide label whose anchor is inside the bounds', () => {
  const label = { anchor: { x: 3000, y: 0 }, extent: { minX: 0, minY: 0, maxX: 200, maxY: 20 } };
  expect(getFitScale([...createFitItems(CORNERS), label], FRAME)).toBe(0.1);
});

test('centerViewport leaves equal space on opposite sides', () => {
  expect(centerViewport(createFitItems(CORNERS), FRAME, 0.1)).toEqual({
    scale: 0.1,
    offsetX: 50,
    offsetY: 100,
  });
});
