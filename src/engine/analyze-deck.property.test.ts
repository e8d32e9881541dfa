import * as fc from 'fast-check';

import { analyzeDeck } from './analyze-deck';
import type { DeckDesign } from './design/deck-design';
import { getEdges } from './geometry/polygon';
import { groupItems, sumItems } from './materials/collections';
import { getLumberKey } from './materials/cut-list';
import { evaluateDesign } from './sizing/evaluation';
import {
  anyFinishedDesignArbitrary,
  finishedDesignArbitrary,
  PROPERTY_OPTIONS,
} from '../../test/fixtures/finish-arbitraries';

async function assertAnalysisProperty(
  assertAnalysis: (analysis: ReturnType<typeof analyzeDeck>) => void,
) {
  await fc.assert(
    fc.property(anyFinishedDesignArbitrary, (design) => assertAnalysis(analyzeDeck(design))),
    PROPERTY_OPTIONS,
  );
}

function listIssueGroups(design: DeckDesign): string[] {
  return evaluateDesign(design).report.issueGroups.map(
    ({ severity, rule, partCount }) => `${severity} ${rule} ${partCount}`,
  );
}

function translateDesign(design: DeckDesign): DeckDesign {
  return {
    ...design,
    vertices: design.vertices.map(({ x, y }) => ({ x: x + 1234.5, y: y - 6789.1 })),
  };
}

function reverseWinding(design: DeckDesign): DeckDesign {
  const edges = getEdges(design.vertices);
  const remapEdgeIndex = (edgeIndex: number) => (2 * edges.length - 2 - edgeIndex) % edges.length;
  const stairs = design.properties.stairs.map(({ edgeIndex, widthMm, offsetMm }) => ({
    edgeIndex: remapEdgeIndex(edgeIndex),
    widthMm,
    offsetMm: edges[edgeIndex].lengthMm - widthMm - offsetMm,
  }));
  return {
    ...design,
    vertices: [...design.vertices].reverse(),
    houseEdgeIndexes: design.houseEdgeIndexes.map(remapEdgeIndex),
    properties: { ...design.properties, stairs },
  };
}

test('every member is cut exactly once, to its length, from its own lumber', async () => {
  await assertAnalysisProperty(({ members, stockBoards }) => {
    const cuts = stockBoards.flatMap((board) =>
      board.cuts.map((cut) => `${cut.memberId} ${cut.lengthMm} ${getLumberKey(board)}`),
    );
    expect(cuts.sort()).toEqual(
      members.map((member) => `${member.id} ${member.lengthMm} ${getLumberKey(member)}`).sort(),
    );
  });
});

test('the cuts of every board fit with a 1/8 in kerf between them', async () => {
  await assertAnalysisProperty(({ stockBoards }) => {
    const overfullBoards = stockBoards.filter(
      ({ cuts, stockLengthMm }) =>
        sumItems(cuts, (cut) => cut.lengthMm) + (cuts.length - 1) * 3.175 > stockLengthMm + 1,
    );
    expect(overfullBoards).toEqual([]);
  });
});

test('the material list buys at least the boards that the cut list uses', async () => {
  await assertAnalysisProperty(({ materials, stockBoards }) => {
    const getKey = ({
      category,
      material,
      size,
      stockLengthMm,
    }: Partial<(typeof materials)[number]>) => [category, material, size, stockLengthMm].join();
    for (const boards of groupItems(stockBoards, getKey)) {
      expect(
        materials.find((line) => getKey(line) === getKey(boards[0]))?.qty,
      ).toBeGreaterThanOrEqual(boards.length);
    }
  });
});

test('the decking to buy covers the area plus 10%', async () => {
  await assertAnalysisProperty(({ materials, areaMm2 }) => {
    const lines = materials.filter((line) => line.category === 'decking');
    expect(sumItems(lines, (line) => line.qty * line.stockLengthMm! * 139.7)).toBeGreaterThan(
      areaMm2 * 1.1 - 1,
    );
  });
});

test('every quantity is a positive integer', async () => {
  await assertAnalysisProperty(({ materials }) => {
    expect(materials.filter(({ qty }) => !Number.isInteger(qty) || qty < 1)).toEqual([]);
  });
});

test('every member over 20 ft fails the check', async () => {
  await assertAnalysisProperty(({ members, issues }) => {
    const failedIds = issues
      .filter((issue) => issue.severity === 'fail')
      .map((issue) => issue.memberId);

    expect(
      members.filter(({ id, lengthMm }) => lengthMm > 6097 && !failedIds.includes(id)),
    ).toEqual([]);
  });
});

describe.each([
  ['translating the outline', translateDesign],
  ['reversing the winding', reverseWinding],
])('%s', (_, transformDesign) => {
  test.each([
    ['material list', (design: DeckDesign) => analyzeDeck(design).materials],
    ['check', listIssueGroups],
  ])('does not change the %s', async (_name, getResult) => {
    await fc.assert(
      fc.property(finishedDesignArbitrary, (design) => {
        expect(getResult(transformDesign(design))).toEqual(getResult(design));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
