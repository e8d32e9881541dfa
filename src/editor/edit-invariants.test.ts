import * as fc from 'fast-check';
import isEqual from 'fast-deep-equal';

import { applyRandomEdit, editArbitrary } from '../../test/fixtures/edit-arbitraries';
import { createEditorDesign } from '../../test/fixtures/editor-fixtures';
import { SHAPES, type DeckDesign } from '../engine/design/deck-design';
import { DEFAULT_PROPERTIES } from '../engine/design/default-properties';
import { isRegularShape } from '../engine/design/templates';
import { getDistance } from '../engine/geometry/point';
import { getEdges } from '../engine/geometry/polygon';
import { TOLERANCE_MM } from '../engine/units/units';
import { designSchema } from '../protocol/design-schema';

const MAX_DIRECTION_ERROR = 1e-9;
const MAX_LENGTH_ERROR_MM = 1e-6;

const sequenceArbitrary = fc.array(editArbitrary, { maxLength: 60, size: 'max' });

/** Applies random edit sequences to each template, and tests every committed design. */
async function assertInvariant(isSatisfied: (design: DeckDesign) => boolean): Promise<void> {
  const property = fc.property(fc.constantFrom(...SHAPES), sequenceArbitrary, (shape, edits) => {
    let design = createEditorDesign(shape);
    return edits.every((edit) => {
      design = applyRandomEdit(design, edit);
      return isSatisfied(design);
    });
  });
  await fc.assert(property, { seed: 4, numRuns: 150 });
}

test('every committed design satisfies designSchema', async () => {
  await assertInvariant((design) => designSchema.safeParse(design).success);
});

test('every stair lies within its edge', async () => {
  await assertInvariant(({ vertices, properties }) =>
    properties.stairs.every(
      ({ edgeIndex, offsetMm, widthMm }) =>
        offsetMm + widthMm <= getEdges(vertices)[edgeIndex].lengthMm + TOLERANCE_MM,
    ),
  );
});

test('no stair is on a house edge', async () => {
  await assertInvariant(({ houseEdgeIndexes, properties }) =>
    properties.stairs.every((stair) => !houseEdgeIndexes.includes(stair.edgeIndex)),
  );
});

test('the freestanding template stays freestanding', async () => {
  await assertInvariant(
    ({ shape, attachment }) => shape !== 'freestanding' || attachment === 'freestanding',
  );
});

test('the edges of a template keep their directions', async () => {
  await assertInvariant(({ shape, vertices }) => {
    if (shape === 'custom') return true;
    const templateEdges = getEdges(createEditorDesign(shape).vertices);
    return getEdges(vertices).every(
      ({ index, direction }) =>
        getDistance(direction, templateEdges[index].direction) < MAX_DIRECTION_ERROR,
    );
  });
});

test('the edges of a regular shape have equal lengths', async () => {
  await assertInvariant(({ shape, vertices }) => {
    const lengthsMm = getEdges(vertices).map((edge) => edge.lengthMm);
    return (
      !isRegularShape(shape) ||
      Math.max(...lengthsMm) - Math.min(...lengthsMm) < MAX_LENGTH_ERROR_MM
    );
  });
});

test('no edit changes a property other than stairs', async () => {
  await assertInvariant(({ properties }) =>
    isEqual({ ...properties, stairs: [] }, DEFAULT_PROPERTIES),
  );
});
