import { clipPolygonIntoParts } from './half-plane-parts';
import { createShapeDesign, getBoundsIn } from '../../../test/fixtures/finish-fixtures';

/** The notch of the U is 8 ft deep and starts at y = 8 ft. */
const { vertices } = createShapeDesign('u');
const NEGATIVE_Y = { x: 0, y: -1 };

test('clipPolygonIntoParts separates the arms of a U', () => {
  expect(clipPolygonIntoParts(vertices, NEGATIVE_Y, -3048).map(getBoundsIn)).toEqual([
    [216, 120, 312, 192],
    [0, 120, 96, 192],
  ]);
});

test('clipPolygonIntoParts keeps one part where the arms stay connected', () => {
  expect(clipPolygonIntoParts(vertices, { x: 0, y: 1 }, 3048).map(getBoundsIn)).toEqual([
    [0, 0, 312, 120],
  ]);
});

test('clipPolygonIntoParts does not connect parts along an edge on the clip line', () => {
  expect(clipPolygonIntoParts(vertices, NEGATIVE_Y, -2438.4)).toHaveLength(2);
});

test('clipPolygonIntoParts returns no part for a polygon outside the half-plane', () => {
  expect(clipPolygonIntoParts(vertices, NEGATIVE_Y, -6000)).toEqual([]);
});
