import * as fc from 'fast-check';

import { DEFAULT_PLAN_LAYERS, drawPlan, type PlanDrawing, type PlanOptions } from './draw-plan';
import type { EditingOverlay } from './editing-layers';
import { extendHouseWings } from './house-layers';
import { createPlanModel, type PlanModel } from './plan-model';
import { designArbitrary } from '../../../test/fixtures/design-arbitraries';
import { createEditorDesign } from '../../../test/fixtures/editor-fixtures';
import { createFortyVertexDesign } from '../../../test/fixtures/large-designs';
import {
  fitTestViewport,
  PHONE_CANVAS_SIZE,
  TABLET_CANVAS_SIZE,
  TEST_PLAN_THEME,
} from '../../../test/fixtures/plan-fixtures';
import { SHAPES, type DeckDesign } from '../../engine/design/deck-design';
import { getDefaultAttachment } from '../../engine/design/templates';
import { generateFraming } from '../../engine/framing/generate-framing';
import { doBoundsOverlap } from '../../engine/geometry/bounds';
import { doesPolygonOverlapConvex } from '../../engine/geometry/convex';
import { createDesign } from '../../engine/sizing/create-design';
import { getLabelBounds } from '../labels';

const MAX_ROUNDING_ERROR_PT = 0.01;

function createModel(design: DeckDesign): PlanModel {
  return createPlanModel(design, generateFraming(design));
}

function createOverlay(
  { design }: PlanModel,
  changes: Partial<EditingOverlay> = {},
): EditingOverlay {
  return { handles: design.vertices, selection: null, guides: [], rejection: null, ...changes };
}

function drawFittedPlan(
  model: PlanModel,
  options: Partial<PlanOptions> = {},
  size = PHONE_CANVAS_SIZE,
): PlanDrawing {
  return drawPlan(model, fitTestViewport(model, size), {
    theme: TEST_PLAN_THEME,
    units: 'imperial',
    layers: DEFAULT_PLAN_LAYERS,
    overlay: createOverlay(model),
    ...options,
  });
}

function getTexts({ labels }: PlanDrawing): string[] {
  return labels.map((label) => label.text);
}

function countShapes({ paths }: PlanDrawing, fill: string): number {
  return paths.filter((path) => path.fill === fill).flatMap((path) => path.data.match(/Z/g) ?? [])
    .length;
}

function hasOverlappingLabels({ labels }: PlanDrawing): boolean {
  const bounds = labels.map(getLabelBounds);
  return bounds.some((box, index) =>
    bounds.slice(0, index).some((other) => doBoundsOverlap(box, other)),
  );
}

const straightModel = createModel(createEditorDesign('straight'));
const fortyVertexModel = createModel(createFortyVertexDesign());

describe.each(SHAPES)('the %s template, fitted on a phone,', (shape) => {
  const model = createModel(createDesign({ shape, attachment: getDefaultAttachment(shape) }));

  test('has a dimension on every edge', () => {
    expect(drawFittedPlan(model).dimensions).toHaveLength(model.edges.length);
  });

  test('has every label on the canvas', () => {
    const clippedLabels = drawFittedPlan(model).labels.filter((label) => {
      const { minX, minY, maxX, maxY } = getLabelBounds(label);
      return (
        Math.max(-minX, -minY, maxX - PHONE_CANVAS_SIZE.width, maxY - PHONE_CANVAS_SIZE.height) >
        MAX_ROUNDING_ERROR_PT
      );
    });
    expect(clippedLabels).toEqual([]);
  });
});

test('labels do not overlap for any design, size and selection', async () => {
  const property = fc.property(
    designArbitrary,
    fc.integer({ min: 300, max: 3000 }),
    fc.nat(),
    (design, width, index) => {
      const model = createModel(design);
      const overlay = createOverlay(model, {
        selection: { type: 'edge', index: index % model.edges.length },
      });
      return !hasOverlappingLabels(drawFittedPlan(model, { overlay }, { width, height: width }));
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 150 });
});

test('the extended house never covers the deck', async () => {
  const property = fc.property(designArbitrary, (design) =>
    extendHouseWings(createModel(design)).every(
      (wing) => !doesPolygonOverlapConvex(design.vertices, wing),
    ),
  );
  await fc.assert(property, { seed: 4, numRuns: 150 });
});

test('dimensions that are hidden on a phone appear at a larger scale', () => {
  expect(drawFittedPlan(fortyVertexModel).dimensions.length).toBeLessThan(40);
  expect(
    drawFittedPlan(fortyVertexModel, {}, { width: 4000, height: 4000 }).dimensions,
  ).toHaveLength(40);
});

test('a selected edge has a dimension although it is too short for one', () => {
  const overlay = createOverlay(fortyVertexModel, { selection: { type: 'edge', index: 10 } });
  expect(
    drawFittedPlan(fortyVertexModel, { overlay }).labels.filter(
      (label) => label.style.fill === 'accent',
    ),
  ).toMatchObject([{ text: `3'-0"` }]);
});

test('selecting an edge does not move a visible dimension', () => {
  const model = createModel(createEditorDesign('l'));
  const overlay = createOverlay(model, { selection: { type: 'edge', index: 2 } });
  const getCenters = ({ dimensions }: PlanDrawing) => dimensions.map(({ label }) => label.center);
  expect(getCenters(drawFittedPlan(model, { overlay }))).toEqual(getCenters(drawFittedPlan(model)));
});

test('a straight deck is labeled with its dimensions, house and joists', () => {
  expect(getTexts(drawFittedPlan(straightModel))).toEqual([
    `16'-0"`,
    `16'-0"`,
    `12'-0"`,
    `12'-0"`,
    'HOUSE',
    '2×8 joists at 16 in',
  ]);
});

test('the house of a wrap-around is labeled on a phone', () => {
  const model = createModel(createDesign({ shape: 'wraparound', attachment: 'house' }));
  expect(getTexts(drawFittedPlan(model))).toContain('HOUSE');
});

test('metric dimensions have millimeter precision', () => {
  expect(getTexts(drawFittedPlan(straightModel, { units: 'metric' }))).toContain('4.877 m');
});

test('a regular shape is labeled with its width across the flats', () => {
  expect(getTexts(drawFittedPlan(createModel(createEditorDesign('gazebo'))))).toContain(
    `12'-0" across`,
  );
});

test('turning the dimensions layer off hides the dimensions and notes', () => {
  expect(
    getTexts(
      drawFittedPlan(straightModel, { layers: { ...DEFAULT_PLAN_LAYERS, dimensions: false } }),
    ),
  ).toEqual(['HOUSE']);
});

test.each([
  [true, 1],
  [false, 0],
])('with the framing layer %s, %d ledger is drawn', (framing, expectedCount) => {
  expect(
    countShapes(
      drawFittedPlan(straightModel, { layers: { ...DEFAULT_PLAN_LAYERS, framing } }),
      'ledger',
    ),
  ).toBe(expectedCount);
});

test('weak members and footings are drawn in the fail color', () => {
  const { members, footings } = straightModel.framing;
  const weakMemberIds = new Set([members[0].id, members[1].id, footings[0].id]);
  expect(countShapes(drawFittedPlan(straightModel, { weakMemberIds }), 'weakMember')).toBe(3);
});

test('a highlight is labeled in the color of its severity', () => {
  const highlight = {
    memberIds: new Set([straightModel.framing.footings[0].id]),
    severity: 'warn',
    text: 'Near the limit',
  } as const;
  expect(
    drawFittedPlan(straightModel, { highlight }).labels.filter(
      (label) => label.style.color === 'warn',
    ),
  ).toMatchObject([{ text: 'Near the limit' }]);
});

test('stairs that overlap each other are labeled', () => {
  const design = createEditorDesign(
    'l',
    { edgeIndex: 2, offsetFt: 3, widthFt: 4 },
    { edgeIndex: 3, offsetFt: 0, widthFt: 4 },
  );
  expect(getTexts(drawFittedPlan(createModel(design), {}, TABLET_CANVAS_SIZE))).toContain(
    'Stairs blocked',
  );
});
