import {
  convertToCustom,
  insertVertex,
  moveEdge,
  moveVertex,
  removeVertex,
  setEdgeLength,
} from './outline-edits';
import {
  convertToMm,
  createCustomRectangle,
  createEditorDesign,
  createPointFt,
  getEdgeLengthsFt,
  getStairsFt,
  getVertexFt,
} from '../../test/fixtures/editor-fixtures';
import { createFortyVertexDesign } from '../../test/fixtures/large-designs';

describe('moveEdge', () => {
  test('changes only the lengths of the two neighbors', () => {
    const { design } = moveEdge(createEditorDesign('l'), 2, convertToMm(2));
    expect(getEdgeLengthsFt(design)).toEqual([22, 11, 8, 3, 14, 14]);
  });

  test('slides the vertices along diagonal neighbors', () => {
    const { design } = moveEdge(createEditorDesign('custom'), 3, convertToMm(1));
    expect([getVertexFt(design, 3), getVertexFt(design, 4)]).toEqual([
      [15, 15],
      [5, 15],
    ]);
  });

  test('moves a vertex along the normal when its neighbor is collinear', () => {
    const { design } = moveEdge(insertVertex(createCustomRectangle(), 2).design, 2, convertToMm(2));
    expect(getVertexFt(design, 3)).toEqual([8, 14]);
  });

  test('returns the same design for a displacement of 0', () => {
    const design = createEditorDesign('straight');
    expect(moveEdge(design, 1, 0).design).toBe(design);
  });

  test.each([
    { shape: 'straight', edgeIndex: 2, outwardFt: -15, error: 'edges_cross' },
    { shape: 'straight', edgeIndex: 2, outwardFt: -11.5, error: 'edge_too_short' },
    { shape: 'straight', edgeIndex: 2, outwardFt: 89, error: 'too_large' },
    { shape: 'u', edgeIndex: 4, outwardFt: -10, error: 'edges_cross' },
    { shape: 'u', edgeIndex: 4, outwardFt: 10, error: 'template_changed' },
  ] as const)(
    'reports $error for edge $edgeIndex of $shape moved by $outwardFt ft',
    ({ shape, edgeIndex, outwardFt, error }) => {
      expect(moveEdge(createEditorDesign(shape), edgeIndex, convertToMm(outwardFt)).error).toBe(
        error,
      );
    },
  );
});

describe('moveVertex', () => {
  test('moves both edges of a template parallel to themselves', () => {
    const { design } = moveVertex(createEditorDesign('straight'), 2, createPointFt(20, 10));
    expect(getEdgeLengthsFt(design)).toEqual([20, 10, 20, 10]);
  });

  test('moves only the vertex after convertToCustom', () => {
    const { design } = moveVertex(
      convertToCustom(createEditorDesign('straight')),
      2,
      createPointFt(21, 12),
    );
    expect(getEdgeLengthsFt(design)).toEqual([16, 13, 21, 12]);
  });

  test('reports edges_cross for a self-intersecting outline', () => {
    expect(moveVertex(createCustomRectangle(), 2, createPointFt(8, -4)).error).toBe('edges_cross');
  });
});

describe('setEdgeLength', () => {
  test('moves the next edge parallel to itself', () => {
    const { design } = setEdgeLength(createEditorDesign('l'), 0, convertToMm(24.5));
    expect(getEdgeLengthsFt(design)).toEqual([24.5, 9, 10.5, 5, 14, 14]);
  });

  test('moves edge 0 for the last edge', () => {
    const { design } = setEdgeLength(createEditorDesign('straight'), 3, convertToMm(10));
    expect(getEdgeLengthsFt(design)).toEqual([16, 10, 16, 10]);
  });

  test('keeps a diagonal next edge at 45 degrees', () => {
    const { design } = setEdgeLength(createEditorDesign('custom'), 1, convertToMm(12));
    expect([getVertexFt(design, 2), getVertexFt(design, 3)]).toEqual([
      [20, 12],
      [18, 14],
    ]);
  });

  test('moves only the shared vertex when the next edge is collinear', () => {
    const { design } = setEdgeLength(
      insertVertex(createCustomRectangle(), 2).design,
      2,
      convertToMm(5),
    );
    expect(getEdgeLengthsFt(design)).toEqual([16, 12, 5, 11, 12]);
  });

  test('gives every edge of a regular shape the length', () => {
    const { design } = setEdgeLength(createEditorDesign('gazebo'), 1, convertToMm(8));
    expect(getEdgeLengthsFt(design)).toEqual([8, 8, 8, 8, 8, 8]);
  });

  test.each([
    [0, 'edge_too_short'],
    [299, 'edge_too_short'],
    [300, null],
    [30_480, null],
    [30_500, 'too_large'],
  ])('for %d mm reports %s', (lengthMm, error) => {
    expect(setEdgeLength(createEditorDesign('straight'), 0, lengthMm).error).toBe(error);
  });
});

describe('stairs during an outline edit', () => {
  const design = createEditorDesign('straight', { edgeIndex: 2, offsetFt: 6, widthFt: 4 });

  test('keep their position in plan when the start of their edge moves', () => {
    expect(getStairsFt(moveEdge(design, 1, convertToMm(3)).design)).toEqual([
      { edgeIndex: 2, offsetFt: 9, widthFt: 4 },
    ]);
  });

  test('shift to stay on an edge that shrinks', () => {
    expect(getStairsFt(moveEdge(design, 3, convertToMm(-9)).design)).toEqual([
      { edgeIndex: 2, offsetFt: 3, widthFt: 4 },
    ]);
  });

  test('narrow to an edge that is shorter than their width', () => {
    expect(getStairsFt(moveEdge(design, 3, convertToMm(-13)).design)).toEqual([
      { edgeIndex: 2, offsetFt: 0, widthFt: 3 },
    ]);
  });

  test('reject an edge that is shorter than their minimum width', () => {
    expect(moveEdge(design, 3, convertToMm(-14.5)).error).toBe('stair_exceeds_edge');
  });

  test('do not overlap each other on an edge that shrinks', () => {
    const twoStairDesign = createEditorDesign(
      'straight',
      { edgeIndex: 2, offsetFt: 11, widthFt: 4 },
      { edgeIndex: 2, offsetFt: 4, widthFt: 4 },
    );
    const stairs = getStairsFt(moveEdge(twoStairDesign, 3, convertToMm(-6)).design);
    expect(stairs.map((stair) => stair.offsetFt)).toEqual([6, 2]);
  });
});

describe('insertVertex', () => {
  test('splits a house edge into two house edges', () => {
    expect(insertVertex(createCustomRectangle(), 0).design.houseEdgeIndexes).toEqual([0, 1]);
  });

  test('increments the edgeIndex of a stair on a later edge', () => {
    const { design } = insertVertex(
      createCustomRectangle({ edgeIndex: 2, offsetFt: 6, widthFt: 4 }),
      1,
    );
    expect(getStairsFt(design)).toEqual([{ edgeIndex: 3, offsetFt: 6, widthFt: 4 }]);
  });

  test('assigns a stair on the split edge to the half that contains it', () => {
    const { design } = insertVertex(
      createCustomRectangle({ edgeIndex: 2, offsetFt: 10, widthFt: 4 }),
      2,
    );
    expect(getStairsFt(design)).toEqual([{ edgeIndex: 3, offsetFt: 2, widthFt: 4 }]);
  });

  test('reports too_many_vertices for vertex 41', () => {
    expect(insertVertex(createFortyVertexDesign(), 0).error).toBe('too_many_vertices');
  });

  test('reports template_changed for a template', () => {
    expect(insertVertex(createEditorDesign('straight'), 0).error).toBe('template_changed');
  });
});

describe('removeVertex', () => {
  test('decrements the edgeIndex of a stair on a later edge', () => {
    const { design } = removeVertex(
      createEditorDesign('custom', { edgeIndex: 3, offsetFt: 4, widthFt: 4 }),
      2,
    );
    expect(getStairsFt(design)).toEqual([{ edgeIndex: 2, offsetFt: 4, widthFt: 4 }]);
  });

  test('merges the edges at vertex 0 into the last edge', () => {
    const { design } = removeVertex(
      { ...createEditorDesign('custom'), houseEdgeIndexes: [0, 5] },
      0,
    );
    expect(design.houseEdgeIndexes).toEqual([4]);
  });

  test('reverses insertVertex', () => {
    const design = createCustomRectangle({ edgeIndex: 2, offsetFt: 6, widthFt: 4 });
    expect(removeVertex(insertVertex(design, 0).design, 1).design).toEqual(design);
  });

  test('makes the deck freestanding when its only house edge merges with an open edge', () => {
    const { design } = removeVertex(createEditorDesign('custom'), 1);
    expect(design).toMatchObject({ attachment: 'freestanding', houseEdgeIndexes: [] });
  });

  test('reports too_few_vertices for a triangle', () => {
    expect(removeVertex(removeVertex(createCustomRectangle(), 2).design, 2).error).toBe(
      'too_few_vertices',
    );
  });
});
