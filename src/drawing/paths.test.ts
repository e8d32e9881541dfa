import { drawCircles, drawPolygons } from './paths';

const VIEWPORT = { scale: 0.1, offsetX: 5, offsetY: 0 };

test('drawPolygons writes closed subpaths in points, rounded to 1/100', () => {
  const triangle = [
    { x: 0, y: 0 },
    { x: 100.123, y: 0 },
    { x: 0, y: 200 },
  ];
  expect(drawPolygons([triangle], VIEWPORT, { fill: 'red' })).toEqual({
    fill: 'red',
    data: 'M5 0L15.01 0L5 20Z',
  });
});

test('drawCircles writes two arcs across the scaled diameter', () => {
  expect(drawCircles([{ center: { x: 100, y: 100 }, radius: 50 }], VIEWPORT, {}).data).toBe(
    'M10 10A4.99 4.99 0 0 1 20 10A4.99 4.99 0 0 1 10 10Z',
  );
});
