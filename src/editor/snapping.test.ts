import { dragTarget, type DragResult } from './drag-target';
import type { EditTarget } from './hit-test';
import { getSnapSettings, type SnapSettings } from './snapping';
import {
  convertToFeet,
  convertToMm,
  createCustomRectangle,
  createEditorDesign,
  createPointFt,
  getEdgeLengthsFt,
  getStairsFt,
  getVertexFt,
} from '../../test/fixtures/editor-fixtures';
import type { DeckDesign } from '../engine/design/deck-design';
import { createTemplateDesign } from '../engine/design/templates';
import { getAcrossFlatsMm } from '../engine/geometry/regular-polygon';

const SETTINGS: SnapSettings = { gridStepMm: convertToMm(0.5), toleranceMm: convertToMm(0.4) };

function dragByFeet(
  design: DeckDesign,
  target: EditTarget,
  xFt: number,
  yFt: number,
  snapSettings: SnapSettings | null = SETTINGS,
): DragResult {
  return dragTarget(design, { target, displacement: createPointFt(xFt, yFt), snapSettings });
}

test.each([
  ['imperial', 0.6, 25.4],
  ['imperial', 0.04, 152.4],
  ['imperial', 0.004, 609.6],
  ['metric', 0.6, 10],
  ['metric', 0.04, 100],
] as const)(
  'getSnapSettings in %s units at scale %d has a grid of %d mm',
  (units, scale, stepMm) => {
    expect(getSnapSettings(units, scale).gridStepMm).toBeCloseTo(stepMm);
  },
);

describe('an edge', () => {
  test('snaps to the grid and ignores movement along itself', () => {
    const { design } = dragByFeet(
      createEditorDesign('straight'),
      { type: 'edge', index: 1 },
      1.4,
      3,
    );
    expect(getEdgeLengthsFt(design)).toEqual([17.5, 12, 17.5, 12]);
  });

  test('gives an off-grid deck a round width', () => {
    const offGridDesign = createTemplateDesign({
      shape: 'straight',
      attachment: 'house',
      widthMm: convertToMm(16.1),
    });
    expect(
      getEdgeLengthsFt(dragByFeet(offGridDesign, { type: 'edge', index: 3 }, -1, 0).design)[0],
    ).toBe(17);
  });

  test('aligns with another vertex in preference to the grid, with a guide from that vertex', () => {
    const unevenDesign = dragByFeet(
      createEditorDesign('u'),
      { type: 'edge', index: 2 },
      0,
      2.2,
      null,
    ).design;
    const { design, guides } = dragByFeet(unevenDesign, { type: 'edge', index: 6 }, 0, 2);
    expect(getVertexFt(design, 6)).toEqual([8, 18.2]);
    expect(guides).toMatchObject([{ start: unevenDesign.vertices[2] }]);
  });

  test('follows the pointer exactly when snapping is off', () => {
    const { design } = dragByFeet(
      createEditorDesign('straight'),
      { type: 'edge', index: 1 },
      1.4,
      0,
      null,
    );
    expect(getEdgeLengthsFt(design)[0]).toBe(17.4);
  });
});

describe('a vertex of a custom shape', () => {
  const target: EditTarget = { type: 'vertex', index: 2 };

  test.each([
    { name: 'the grid', xFt: 2.1, yFt: -2.9, expectedFt: [18, 9], guideCount: 0 },
    { name: '90 degrees', xFt: 0.3, yFt: -2.9, expectedFt: [16, 9], guideCount: 1 },
    { name: '45 degrees', xFt: 5.2, yFt: -7.3, expectedFt: [21, 5], guideCount: 1 },
    { name: 'two angles at once', xFt: 11.7, yFt: -0.3, expectedFt: [28, 12], guideCount: 2 },
  ])('snaps to $name with $guideCount guides', ({ xFt, yFt, expectedFt, guideCount }) => {
    const { design, guides } = dragByFeet(createCustomRectangle(), target, xFt, yFt);
    expect(getVertexFt(design, 2)).toEqual(expectedFt);
    expect(guides).toHaveLength(guideCount);
  });

  test('aligns with a vertex that is not its neighbor', () => {
    expect(
      getVertexFt(dragByFeet(createEditorDesign('custom'), target, 3, 0.35).design, 2),
    ).toEqual([23, 10]);
  });

  test('snaps to 90 degrees from a skewed edge', () => {
    const vertices = [
      createPointFt(0, 0),
      createPointFt(12, 9),
      createPointFt(9, 20),
      createPointFt(-9, 12),
    ];
    const [xFt, yFt] = getVertexFt(
      dragByFeet({ ...createCustomRectangle(), vertices }, target, -2.8, -2.9).design,
      2,
    );
    expect((yFt - 9) / (xFt - 12)).toBeCloseTo(-4 / 3);
  });
});

test('a vertex of a template snaps both of its edges', () => {
  const { design } = dragByFeet(createEditorDesign('l'), { type: 'vertex', index: 3 }, -1.9, 1.1);
  expect(getEdgeLengthsFt(design)).toEqual([22, 10, 10, 4, 12, 14]);
});

describe('a regular shape', () => {
  test('snaps its width across the flats', () => {
    const { design } = dragByFeet(
      createEditorDesign('octagon'),
      { type: 'edge', index: 2 },
      1.05,
      0,
    );
    expect(convertToFeet(getAcrossFlatsMm(design.vertices))).toBe(14);
  });

  test('reports edge_too_short for a drag through its center', () => {
    expect(
      dragByFeet(createEditorDesign('octagon'), { type: 'edge', index: 2 }, -15, 0).error,
    ).toBe('edge_too_short');
  });
});

test.each([
  { name: 'the grid', xFt: -2.1, expectedFt: 2 },
  { name: 'the middle of its edge', xFt: -6, expectedFt: 6.3 },
])('a stair snaps to $name', ({ xFt, expectedFt }) => {
  const design = createEditorDesign('straight', { edgeIndex: 2, offsetFt: 0, widthFt: 3.4 });
  expect(
    getStairsFt(dragByFeet(design, { type: 'stair', index: 0 }, xFt, 1).design)[0].offsetFt,
  ).toBe(expectedFt);
});
