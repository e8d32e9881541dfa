import { formatDragLengths } from './format-drag-lengths';
import { createEditorDesign } from '../../../test/fixtures/editor-fixtures';

test.each([
  ['l', 'vertex', 0, `Edges 14'-0" and 22'-0"`],
  ['l', 'edge', 2, `Edges 9'-0" and 5'-0"`],
  ['l', 'stair', 0, `1'-0" and 10'-0" to the corners`],
  ['octagon', 'edge', 1, `12'-0" across`],
] as const)('formatDragLengths for shape %s, %s %d returns %s', (shape, type, index, expected) => {
  const design = createEditorDesign(shape, { edgeIndex: 4, offsetFt: 1, widthFt: 3 });
  expect(formatDragLengths(design, { type, index }, 'imperial')).toBe(expected);
});
