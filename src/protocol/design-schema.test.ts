import { designSchema } from './design-schema';
import type { DeckDesign, Stair } from '../engine/design/deck-design';
import { createTemplateDesign } from '../engine/design/templates';
import { updateProperties } from '../engine/design/update-properties';

const DESIGN = createTemplateDesign({ shape: 'straight', attachment: 'house' });

function translateDesign(distanceMm: number): DeckDesign {
  return { ...DESIGN, vertices: DESIGN.vertices.map(({ x, y }) => ({ x, y: y + distanceMm })) };
}

function createStairDesign(changes: Partial<Stair>): DeckDesign {
  const stair = { edgeIndex: 2, widthMm: 1200, offsetMm: 0, ...changes };
  return updateProperties(DESIGN, { stairs: [stair] });
}

function findFirstIssue(design: DeckDesign) {
  return designSchema.safeParse(design).error?.issues[0];
}

test('accepts an outline 1 km from the origin', () => {
  expect(findFirstIssue(translateDesign(-1e6))).toBeUndefined();
});

test.each([1e18, -1e18, 1e300])('rejects an outline %d mm from the origin', (distanceMm) => {
  expect(findFirstIssue(translateDesign(distanceMm))?.path).toEqual(['vertices', 0, 'y']);
});

test('rejects a stair whose offsetMm exceeds the longest possible edge', () => {
  expect(findFirstIssue(createStairDesign({ offsetMm: 1e300 }))?.path).toContain('offsetMm');
});

test('rejects a stair whose edgeIndex is out of range', () => {
  expect(findFirstIssue(createStairDesign({ edgeIndex: 4 }))?.message).toContain('out of range');
});

test.each([
  [[4], 'an edge index is out of range for vertices'],
  [[0, 0], 'houseEdgeIndexes contains a duplicate'],
  [[], 'houseEdgeIndexes must be empty exactly when attachment is freestanding'],
])('rejects houseEdgeIndexes %j for an attached deck', (houseEdgeIndexes, expectedMessage) => {
  expect(findFirstIssue({ ...DESIGN, houseEdgeIndexes })?.message).toBe(expectedMessage);
});
