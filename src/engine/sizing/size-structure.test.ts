import * as fc from 'fast-check';

import { evaluateDesign, getFailures, getRuleUtilization } from './evaluation';
import { sizeStructure } from './size-structure';
import { designArbitrary } from '../../../test/fixtures/design-arbitraries';
import { createFortyVertexDesign } from '../../../test/fixtures/large-designs';
import { convertToMm, createRectangle } from '../../../test/fixtures/structural-fixtures';
import { checkStructure } from '../checks/check-structure';
import { getWeakMemberIds } from '../checks/weak-members';
import {
  JOIST_SPACINGS_MM,
  type DeckDesign,
  type DeckProperties,
  type PostSize,
} from '../design/deck-design';
import { updateProperties } from '../design/update-properties';
import { findBestStair } from '../stairs/stair-placement';

const PROPERTY_OPTIONS = { seed: 507, numRuns: 150 };

/** A deck 3 to 12 ft high, with a stair where one fits. */
const raisedDesignArbitrary = fc
  .tuple(designArbitrary, fc.integer({ min: 914, max: 3658 }))
  .map(([baseDesign, heightMm]) => {
    const design = updateProperties(baseDesign, { heightMm });
    const stair = findBestStair(design);
    return updateProperties(design, { stairs: stair ? [stair] : [] });
  });

function listFailingRules(design: DeckDesign): string[] {
  return getFailures(evaluateDesign(design)).map(({ rule }) => rule);
}

describe('sizeStructure', () => {
  test('leaves no failure and no span above 90% on any outline, species and load', async () => {
    await fc.assert(
      fc.property(raisedDesignArbitrary, (design) => {
        const sized = evaluateDesign(sizeStructure(design));
        expect(getFailures(sized)).toEqual([]);
        expect(getRuleUtilization(sized, 'joist_span')).toBeLessThanOrEqual(0.9);
        expect(getRuleUtilization(sized, 'beam_span')).toBeLessThanOrEqual(0.9);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('leaves no failure on the 40-vertex outline', () => {
    expect(listFailingRules(sizeStructure(createFortyVertexDesign()))).toEqual([]);
  });

  // prettier-ignore
  test.each<[string, PostSize, number, number[][]]>([
    ['a short beam at a 45 degree tip', '8x8', 2, [[3370, 0], [2862, -487], [-2032, -1600], [-2032, 0]]],
    ['a hairpin notch', '6x6', 0, [[0, 0], [3859, 0], [4098, 6324], [1796, 5640], [2359, 5949], [-256, 6164]]],
    ['a joist along the beam of a sharp tip', '8x8', 3, [[-2438, 0], [-2438, 1516], [-1758, 1516], [-1758, 5203], [0, 5203], [0, 1516], [991, 2557], [914, 0]]],
  ])('leaves no failure on an outline with %s', (_title, postSize, houseEdgeIndex, coordinates) => {
    const vertices = coordinates.map(([x, y]) => ({ x, y }));
    const design = { ...createRectangle(192, 144), vertices, houseEdgeIndexes: [houseEdgeIndex] };

    const failingRules = JOIST_SPACINGS_MM.flatMap((joistSpacingMm) =>
      listFailingRules(sizeStructure(updateProperties(design, { postSize, joistSpacingMm }))),
    );

    expect(failingRules).toEqual([]);
  });

  test('keeps the outline, height, species, decking and loads', () => {
    const fixedProperties = {
      heightMm: 2000,
      species: 'cedar',
      deckingType: 'composite',
      deckingAngleDeg: 45,
      liveLoadPsf: 60,
      deadLoadPsf: 20,
    } as const;
    const design = createRectangle(240, 240, fixedProperties);
    expect(sizeStructure(design)).toMatchObject({
      vertices: design.vertices,
      properties: fixedProperties,
    });
  });

  test.each<[string, number, Partial<DeckProperties>, Partial<DeckProperties>]>([
    ['prefers 2x12 joists to a middle beam', 192, {}, { joistSize: '2x12', interiorBeamCount: 0 }],
    [
      'adds a middle beam where 2x12 joists do not suffice',
      240,
      {},
      { joistSize: '2x8', interiorBeamCount: 1 },
    ],
    [
      'reduces oversized members',
      144,
      { joistSize: '2x12', beamPlies: 3, interiorBeamCount: 2 },
      { joistSize: '2x8', beamPlies: 2, interiorBeamCount: 0 },
    ],
    ['selects 2x8 joists for a railing although 2x6 joists span', 72, {}, { joistSize: '2x8' }],
    ['selects 2x6 joists without a railing', 72, { railing: false }, { joistSize: '2x6' }],
    [
      'reduces the joist spacing for diagonal decking',
      144,
      { deckingAngleDeg: 45 },
      { joistSpacingMm: 305 },
    ],
    ['keeps 4x4 posts that pass', 144, { postSize: '4x4' }, { postSize: '4x4' }],
    [
      'replaces 4x4 posts that are too tall',
      144,
      { postSize: '4x4', heightMm: 4200 },
      { postSize: '6x6' },
    ],
    [
      'adds a middle beam where deeper joists would be below grade',
      192,
      { heightMm: 254 },
      { joistSize: '2x8', beamSize: '2x8', interiorBeamCount: 1 },
    ],
    [
      'makes a flush beam as deep as its joists',
      168,
      { heightMm: 381 },
      { joistSize: '2x12', beamSize: '2x12' },
    ],
    [
      'deepens the frame to keep the posts within 14 ft',
      144,
      { heightMm: convertToMm(193.5) },
      { joistSize: '2x12', beamSize: '2x12' },
    ],
  ])('%s', (_title, depthIn, changes, expected) => {
    const design = sizeStructure(createRectangle(192, depthIn, changes));
    expect(design.properties).toMatchObject(expected);
    expect(listFailingRules(design)).toEqual([]);
  });

  test('resolves every other failure of a deck that is too tall for any post', () => {
    const design = sizeStructure(createRectangle(192, 288, { heightMm: 6096 }));
    expect(listFailingRules(design)).toEqual(['post_height']);
  });
});

test('with the layout unchanged, a higher dead load clears no failure', async () => {
  await fc.assert(
    fc.property(designArbitrary, fc.integer({ min: 1, max: 20 }), (design, addedPsf) => {
      const { framing, report } = evaluateDesign(design);
      const heavier = updateProperties(design, {
        deadLoadPsf: design.properties.deadLoadPsf + addedPsf,
      });
      const weakIds = getWeakMemberIds(checkStructure(heavier, framing));
      expect([...getWeakMemberIds(report)].filter((id) => !weakIds.has(id))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});
