import { getDatum } from './datum';
import { createEditorDesign, createPointFt } from '../../test/fixtures/editor-fixtures';
import { createPlanModel } from '../drawing/plan/plan-model';
import type { DeckDesign } from '../engine/design/deck-design';
import { generateFraming } from '../engine/framing/generate-framing';

function getOrigin(design: DeckDesign) {
  return getDatum(createPlanModel(design, generateFraming(design))).origin;
}

test('the origin is the leftmost corner when a vertex divides the house edge', () => {
  const design = createEditorDesign('custom');
  const [corner, ...otherVertices] = design.vertices;
  const vertices = [corner, createPointFt(5, 0), ...otherVertices];
  expect(getOrigin({ ...design, vertices, houseEdgeIndexes: [0, 1] })).toEqual({ x: 0, y: 0 });
});

test('the origin of a wrap-around is on its longer wall', () => {
  expect(getOrigin(createEditorDesign('wraparound'))).toEqual(createPointFt(0, 10));
});
