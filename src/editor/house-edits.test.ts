import { setAttachment, toggleHouseEdge } from './house-edits';
import {
  createCustomRectangle,
  createEditorDesign,
  getStairsFt,
} from '../../test/fixtures/editor-fixtures';

describe('setAttachment', () => {
  test('clears the house edges for freestanding', () => {
    expect(setAttachment(createEditorDesign('l'), 'freestanding')).toMatchObject({
      attachment: 'freestanding',
      houseEdgeIndexes: [],
    });
  });

  test('restores both house edges of a wrap-around', () => {
    const design = setAttachment(createEditorDesign('wraparound'), 'freestanding');
    expect(setAttachment(design, 'house').houseEdgeIndexes).toEqual([0, 1]);
  });

  test('attaches a custom shape along its top edge, whatever its index', () => {
    const design = setAttachment(createCustomRectangle(), 'freestanding');
    const vertices = [...design.vertices.slice(1), design.vertices[0]];
    expect(setAttachment({ ...design, vertices }, 'house').houseEdgeIndexes).toEqual([3]);
  });

  test('keeps the freestanding template freestanding', () => {
    expect(setAttachment(createEditorDesign('freestanding'), 'house').attachment).toBe(
      'freestanding',
    );
  });

  test('moves a stair from the new house edge to the opposite edge', () => {
    const design = setAttachment(
      createEditorDesign('octagon', { edgeIndex: 0, offsetFt: 0, widthFt: 4 }),
      'house',
    );
    expect(getStairsFt(design)).toMatchObject([{ edgeIndex: 4 }]);
  });
});

describe('toggleHouseEdge', () => {
  test('adds a second house edge', () => {
    expect(toggleHouseEdge(createEditorDesign('straight'), 3).design.houseEdgeIndexes).toEqual([
      0, 3,
    ]);
  });

  test('attaches a freestanding deck', () => {
    expect(toggleHouseEdge(createEditorDesign('octagon'), 2).design.attachment).toBe('house');
  });

  test('makes the deck freestanding when it removes the last house edge', () => {
    expect(toggleHouseEdge(createEditorDesign('straight'), 0).design.attachment).toBe(
      'freestanding',
    );
  });

  test('reports no_open_edge for the last open edge', () => {
    expect(
      toggleHouseEdge({ ...createEditorDesign('straight'), houseEdgeIndexes: [0, 1, 3] }, 2).error,
    ).toBe('no_open_edge');
  });

  test('reports template_changed for the freestanding template', () => {
    expect(toggleHouseEdge(createEditorDesign('freestanding'), 0).error).toBe('template_changed');
  });
});
