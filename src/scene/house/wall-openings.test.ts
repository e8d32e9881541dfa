import { layoutWallOpenings } from './wall-openings';
import type { Edge } from '../../engine/geometry/polygon';

function createEdge(startX: number, endX: number, y = 0): Edge {
  return {
    index: 0,
    start: { x: startX, y },
    end: { x: endX, y },
    lengthMm: endX - startX,
    direction: { x: 1, y: 0 },
    outwardNormal: { x: 0, y: 1 },
  };
}

function layoutTestWall(doorEdge: Edge, floorMm = 1200) {
  return layoutWallOpenings(createEdge(0, 8000), doorEdge, {
    foundationTopMm: 500,
    floorMm,
    wallTopMm: floorMm + 2850,
  });
}

test('the door is centered on the deck, at deck level', () => {
  expect(layoutTestWall(createEdge(1000, 5000)).door).toEqual({
    along: { min: 2085, max: 3915 },
    heights: { min: 1200, max: 3330 },
  });
});

test('a short house edge has a single door', () => {
  expect(layoutTestWall(createEdge(1000, 2500)).door?.along).toEqual({ min: 1320, max: 2180 });
});

test('a wall away from the deck has no door', () => {
  expect(layoutTestWall(createEdge(1000, 5000, 7000)).door).toBeNull();
});

test.each([
  [1200, 2],
  [3658, 4],
])('a wall with its floor at %d mm has %d windows', (floorMm, expectedCount) => {
  expect(layoutTestWall(createEdge(2000, 6000), floorMm).windows).toHaveLength(expectedCount);
});
