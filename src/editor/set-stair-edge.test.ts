import { setStairEdge } from './set-stair-edge';
import { createEditorDesign, getStairsFt } from '../../test/fixtures/editor-fixtures';

const STAIR = { edgeIndex: 2, offsetFt: 0, widthFt: 6 };

test('centers the stair on the new edge at its previous width', () => {
  const { design } = setStairEdge(createEditorDesign('straight', STAIR), 0, 1);
  expect(getStairsFt(design)).toEqual([{ edgeIndex: 1, offsetFt: 3, widthFt: 6 }]);
});

test('clamps the width to a shorter edge', () => {
  const { design } = setStairEdge(createEditorDesign('straight', { ...STAIR, widthFt: 14 }), 0, 1);
  expect(getStairsFt(design)).toEqual([{ edgeIndex: 1, offsetFt: 0, widthFt: 12 }]);
});

test('returns the same design for the current edge', () => {
  const design = createEditorDesign('straight', STAIR);
  expect(setStairEdge(design, 0, 2).design).toBe(design);
});

test('reports stair_blocked for an edge that another stair fills', () => {
  const design = createEditorDesign('straight', STAIR, { edgeIndex: 1, offsetFt: 0, widthFt: 12 });
  expect(setStairEdge(design, 0, 1).error).toBe('stair_blocked');
});
