import { layoutStairs } from './layout-stairs';
import { findStairConflicts } from './stair-conflicts';
import { createShapeDesign, FRONT_STAIR } from '../../../test/fixtures/finish-fixtures';
import type { DeckProperties, Shape } from '../design/deck-design';

function findCauses(shape: Shape, changes: Partial<DeckProperties>) {
  const design = createShapeDesign(shape, changes);
  return findStairConflicts(design, layoutStairs(design)).map((conflict) => conflict.cause);
}

test('a stair that ends at the end of its edge has no conflict', () => {
  expect(findCauses('straight', { stairs: [{ ...FRONT_STAIR, offsetMm: 3657.6 }] })).toEqual([]);
});

test('a stair that extends beyond its edge conflicts with the edge', () => {
  expect(findCauses('straight', { stairs: [{ ...FRONT_STAIR, offsetMm: 3660 }] })).toEqual([
    'edge',
  ]);
});

test('a stair on a house edge conflicts with the house', () => {
  expect(findCauses('straight', { stairs: [{ ...FRONT_STAIR, edgeIndex: 0 }] })).toEqual(['house']);
});

test('a stair that descends along the house wall has no conflict', () => {
  expect(
    findCauses('straight', { stairs: [{ edgeIndex: 1, widthMm: 1219.2, offsetMm: 0 }] }),
  ).toEqual([]);
});

test('a stair whose landing reaches the other arm of a U conflicts with the deck', () => {
  const stairs = [{ edgeIndex: 3, widthMm: 1219.2, offsetMm: 0 }];
  expect(findCauses('u', { heightMm: 1900, stairs })).toEqual(['deck']);
});

test('two overlapping stairs both conflict', () => {
  const stairs = [FRONT_STAIR, { ...FRONT_STAIR, offsetMm: 3000 }];
  expect(findCauses('straight', { stairs })).toEqual(['stair', 'stair']);
});

test('a stair that starts before its edge conflicts with the edge', () => {
  expect(findCauses('straight', { stairs: [{ ...FRONT_STAIR, offsetMm: -100 }] })).toEqual([
    'edge',
  ]);
});
