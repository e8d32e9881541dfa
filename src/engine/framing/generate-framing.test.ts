import * as fc from 'fast-check';

import type { Framing } from './framing';
import { generateFraming } from './generate-framing';
import { designArbitrary, sliverDesignArbitrary } from '../../../test/fixtures/design-arbitraries';
import { createShapeDesign } from '../../../test/fixtures/finish-fixtures';
import { getLengthsIn } from '../../../test/fixtures/framing-fixtures';
import {
  findInterpenetrations,
  findProjectionsBeyondOutline,
  findUnsupportedDeckPoints,
} from '../../../test/fixtures/framing-violations';
import { createFortyVertexDesign } from '../../../test/fixtures/large-designs';
import { checkStructure } from '../checks/check-structure';
import { ATTACHMENTS, SHAPES, type DeckDesign } from '../design/deck-design';
import { createTemplateDesign } from '../design/templates';
import { updateProperties } from '../design/update-properties';
import { getDistance, rotatePoint } from '../geometry/point';
import { getArea, getEdges } from '../geometry/polygon';
import { getDistanceToSegment } from '../geometry/segment';

type Assertion = (design: DeckDesign, framing: Framing) => void;

const anyDesignArbitrary = fc.oneof(designArbitrary, sliverDesignArbitrary);

function assertFramingProperty(
  designs: fc.Arbitrary<DeckDesign>,
  assertion: Assertion,
): Promise<void> {
  const property = fc.property(designs, (design) => assertion(design, generateFraming(design)));
  return fc.assert(property, { seed: 1, numRuns: 100 });
}

describe('load path', () => {
  test('every joist has two supports', () =>
    assertFramingProperty(designArbitrary, (_, { loadPath }) => {
      expect(loadPath.joists.filter((joist) => joist.supports.length < 2)).toEqual([]);
    }));

  test('every beam bears on a post or pier', () =>
    assertFramingProperty(anyDesignArbitrary, (_, { loadPath }) => {
      expect(loadPath.beams.filter((beam) => beam.bearingIds.length === 0)).toEqual([]);
    }));

  test('every post and pier stands on a footing', () =>
    assertFramingProperty(anyDesignArbitrary, (_, { loadPath, footings }) => {
      const unsupported = loadPath.bearings.filter(
        ({ center, baseMm }) =>
          !footings.some(
            (footing) =>
              Math.abs(footing.topMm - baseMm) <= 1 &&
              getDistance(footing.center, center) < footing.diameterMm / 2,
          ),
      );
      expect(unsupported).toEqual([]);
    }));

  test('no beam span exceeds maxPostSpacingMm', () =>
    assertFramingProperty(designArbitrary, ({ properties }, { loadPath }) => {
      const spansMm = loadPath.beams.flatMap((beam) => beam.spans.map((span) => span.lengthMm));
      expect(Math.max(...spansMm)).toBeLessThanOrEqual(properties.maxPostSpacingMm + 1);
    }));

  test('no point of the deck is further than half a spacing from a joist, rim or ledger', () =>
    assertFramingProperty(designArbitrary, (design, framing) => {
      expect(findUnsupportedDeckPoints(design, framing)).toEqual([]);
    }));

  test('the tributary areas of footings and ledgers add up to at least the deck area', () =>
    assertFramingProperty(designArbitrary, ({ vertices }, { footings, loadPath }) => {
      const totalMm2 = [...footings, ...loadPath.ledgers].reduce(
        (sum, support) => sum + support.tributaryAreaMm2,
        0,
      );
      expect(Math.ceil(totalMm2)).toBeGreaterThanOrEqual(Math.floor(getArea(vertices)));
    }));
});

describe('geometry', () => {
  test('no member leaves the outline', () =>
    assertFramingProperty(designArbitrary, (design, framing) => {
      expect(findProjectionsBeyondOutline(design, framing)).toEqual([]);
    }));

  test('no two members interpenetrate', () =>
    assertFramingProperty(designArbitrary, (_, framing) => {
      expect(findInterpenetrations(framing)).toEqual([]);
    }));

  test('no footing reaches under a house edge', () =>
    assertFramingProperty(designArbitrary, ({ vertices, houseEdgeIndexes }, { footings }) => {
      const walls = getEdges(vertices).filter((edge) => houseEdgeIndexes.includes(edge.index));
      const intruding = footings.filter(({ center, diameterMm }) =>
        walls.some((wall) => getDistanceToSegment(center, wall) < diameterMm / 2 - 1),
      );
      expect(intruding).toEqual([]);
    }));

  describe.each(ATTACHMENTS)('with attachment %s', (attachment) => {
    test.each(SHAPES)('no two members of the %s template interpenetrate', (shape) => {
      expect(
        findInterpenetrations(generateFraming(createTemplateDesign({ shape, attachment }))),
      ).toEqual([]);
    });
  });

  test('no two members of the 40-vertex outline interpenetrate', () => {
    const design = updateProperties(createFortyVertexDesign(), { interiorBeamCount: 1 });
    expect(findInterpenetrations(generateFraming(design))).toEqual([]);
  });

  test('rotating an attached deck by 30 degrees changes no cut length', () => {
    const design = createShapeDesign('custom');
    const vertices = design.vertices.map((vertex) => rotatePoint(vertex, Math.PI / 6));
    expect(getLengthsIn(generateFraming({ ...design, vertices }).members)).toEqual(
      getLengthsIn(generateFraming(design).members),
    );
  });
});

describe('members', () => {
  test('every length is positive and finite', () =>
    assertFramingProperty(anyDesignArbitrary, (_, { members }) => {
      expect(
        members.filter(({ lengthMm }) => !(lengthMm > 0 && Number.isFinite(lengthMm))),
      ).toEqual([]);
    }));

  test('every member over 20 ft fails the structural check', () =>
    assertFramingProperty(anyDesignArbitrary, (design, framing) => {
      const failures = checkStructure(design, framing).issues.filter(
        (issue) => issue.severity === 'fail',
      );
      const failedIds = new Set(failures.map((issue) => issue.memberId));
      expect(
        framing.members.filter(({ id, lengthMm }) => lengthMm > 6097 && !failedIds.has(id)),
      ).toEqual([]);
    }));

  test('a 100 x 100 ft deck with 7 interior beams has no member over 20 ft', () => {
    const { members } = generateFraming(
      createShapeDesign('straight', { interiorBeamCount: 7 }, [100, 100]),
    );
    expect(Math.max(...getLengthsIn(members))).toBeLessThanOrEqual(240);
  });

  test('ids are unique', () =>
    assertFramingProperty(anyDesignArbitrary, (_, { members, piers, footings }) => {
      const ids = [...members, ...piers, ...footings].map((part) => part.id);
      expect(new Set(ids).size).toBe(ids.length);
    }));

  test('an equal design gives equal members', () =>
    assertFramingProperty(designArbitrary, (design, { members }) => {
      expect(generateFraming(structuredClone(design)).members).toEqual(members);
    }));
});
