import { findBestStair, findStairOnEdge } from './stair-placement';
import { createShapeDesign, FRONT_STAIR } from '../../../test/fixtures/finish-fixtures';

test('findBestStair centers a 4 ft stair on the edge opposite the house', () => {
  expect(findBestStair(createShapeDesign('straight'))).toEqual({
    edgeIndex: 2,
    widthMm: 1219.2,
    offsetMm: expect.closeTo(1828.8),
  });
});

test('findBestStair prefers an edge without a stair', () => {
  const design = createShapeDesign('straight', { stairs: [FRONT_STAIR] });
  expect(findBestStair(design)?.edgeIndex).toBe(1);
});

test('findBestStair returns null when every edge is shorter than 36 in', () => {
  expect(findBestStair(createShapeDesign('octagon', {}, [6, 6]))).toBeNull();
});

test('findBestStair returns null when the deck has six stairs', () => {
  expect(
    findBestStair(createShapeDesign('straight', { stairs: Array(6).fill(FRONT_STAIR) })),
  ).toBeNull();
});

test('findStairOnEdge narrows the stair to 36 in on an edge under 4 ft', () => {
  expect(findStairOnEdge(createShapeDesign('straight', {}, [3.5, 12]), 2)?.widthMm).toBe(914.4);
});

test('findStairOnEdge keeps 12 in clear of an existing stair', () => {
  const design = createShapeDesign('straight', { stairs: [FRONT_STAIR] });
  expect(findStairOnEdge(design, 2)?.offsetMm).toBeCloseTo(304.8);
});

test('findStairOnEdge returns null for a house edge', () => {
  expect(findStairOnEdge(createShapeDesign('straight'), 0)).toBeNull();
});
