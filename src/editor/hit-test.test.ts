import { findEditTarget } from './hit-test';
import {
  convertToMm,
  createEditorDesign,
  createPointFt,
} from '../../test/fixtures/editor-fixtures';
import { updateProperties } from '../engine/design/update-properties';

const RADIUS_MM = convertToMm(1);
const design = createEditorDesign('straight', { edgeIndex: 2, offsetFt: 6, widthFt: 4 });

test.each([
  { location: 'near a vertex', xFt: 15.5, yFt: 0.2, target: { type: 'vertex', index: 1 } },
  {
    location: 'at the end of the last edge',
    xFt: -0.1,
    yFt: 0.5,
    target: { type: 'vertex', index: 0 },
  },
  { location: 'outside an edge', xFt: 16.9, yFt: 6, target: { type: 'edge', index: 1 } },
  { location: 'on the deck above a stair', xFt: 8, yFt: 11.8, target: { type: 'edge', index: 2 } },
  {
    location: 'on the line of an edge with a stair',
    xFt: 8,
    yFt: 12.2,
    target: { type: 'edge', index: 2 },
  },
  { location: 'on the treads', xFt: 8, yFt: 15, target: { type: 'stair', index: 0 } },
  { location: 'in the middle of the deck', xFt: 8, yFt: 6, target: null },
  { location: 'beyond the radius', xFt: 17.1, yFt: 6, target: null },
])('findEditTarget returns $target $location', ({ xFt, yFt, target }) => {
  expect(findEditTarget(design, createPointFt(xFt, yFt), RADIUS_MM)).toEqual(target);
});

test('findEditTarget returns an edge whose vertices are both within the radius', () => {
  expect(findEditTarget(createEditorDesign('l'), createPointFt(14, 11.5), convertToMm(3))).toEqual({
    type: 'edge',
    index: 3,
  });
});

test('findEditTarget extends a stair of one tread to the touch size', () => {
  const lowDesign = updateProperties(design, { heightMm: 300 });
  expect(findEditTarget(lowDesign, createPointFt(8, 13.8), RADIUS_MM)).toEqual({
    type: 'stair',
    index: 0,
  });
});
