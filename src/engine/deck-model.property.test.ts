import * as fc from 'fast-check';

import { buildDeckModel, type DeckModel } from './deck-model';
import { doesPolygonOverlapConvex } from './geometry/convex';
import { getEdgePoint } from './geometry/edge-coordinates';
import type { Point } from './geometry/point';
import { getArea, getEdges, isPointInPolygon } from './geometry/polygon';
import { getDistanceToSegment } from './geometry/segment';
import { sumItems } from './materials/collections';
import { LUMBER_SECTIONS } from './members/lumber';
import { getMemberFootprint, getMemberPrism } from './members/member-prism';
import { findStairConflicts } from './stairs/stair-conflicts';
import {
  anyFinishedDesignArbitrary,
  finishedDesignArbitrary,
  PROPERTY_OPTIONS,
} from '../../test/fixtures/finish-arbitraries';
import { filterMembers } from '../../test/fixtures/finish-fixtures';

async function assertModelProperty(
  designs: typeof finishedDesignArbitrary,
  assertModel: (model: DeckModel) => void,
) {
  await fc.assert(
    fc.property(designs, (design) => assertModel(buildDeckModel(design))),
    PROPERTY_OPTIONS,
  );
}

function isPointOnDeck(point: Point, vertices: Point[]) {
  return (
    isPointInPolygon(point, vertices) ||
    getEdges(vertices).some((edge) => getDistanceToSegment(point, edge) <= 1)
  );
}

describe('for any valid outline', () => {
  test('member ids are unique', async () => {
    await assertModelProperty(anyFinishedDesignArbitrary, ({ members }) => {
      expect(new Set(members.map((member) => member.id)).size).toBe(members.length);
    });
  });

  test('every member has a positive length and a finite solid', async () => {
    await assertModelProperty(anyFinishedDesignArbitrary, ({ members }) => {
      const invalidMembers = members.filter((member) => {
        const { base, extrusion } = getMemberPrism(member);
        return !(
          member.lengthMm > 0 &&
          [...base, extrusion].every(({ x, y, z }) => Number.isFinite(x + y + z))
        );
      });
      expect(invalidMembers).toEqual([]);
    });
  });

  test('the cross-section of every member fits its lumber', async () => {
    await assertModelProperty(anyFinishedDesignArbitrary, ({ members }) => {
      const oversizedMembers = members.filter(({ size, widthMm, depthMm }) => {
        const section = LUMBER_SECTIONS[size];
        return (
          Math.max(widthMm, depthMm) > section.widthMm + 1 ||
          Math.min(widthMm, depthMm) > section.thicknessMm + 1
        );
      });
      expect(oversizedMembers).toEqual([]);
    });
  });

  test('deck boards stay inside the outline', async () => {
    await assertModelProperty(anyFinishedDesignArbitrary, ({ design, members }) => {
      const corners = filterMembers(members, 'decking').flatMap(getMemberFootprint);
      expect(corners.filter((corner) => !isPointOnDeck(corner, design.vertices))).toEqual([]);
    });
  });

  test('no deck board or railing member is longer than 20 ft', async () => {
    await assertModelProperty(anyFinishedDesignArbitrary, ({ members }) => {
      const finishes = members.filter(
        ({ category }) => category === 'decking' || category === 'railing',
      );
      expect(finishes.filter((member) => member.lengthMm > 6097)).toEqual([]);
    });
  });

  test('the house never overlaps the deck', async () => {
    await assertModelProperty(anyFinishedDesignArbitrary, ({ design, house }) => {
      expect(
        (house?.wings ?? []).filter((wing) => doesPolygonOverlapConvex(design.vertices, wing)),
      ).toEqual([]);
    });
  });

  test('a wall of the house runs along every house edge', async () => {
    await assertModelProperty(anyFinishedDesignArbitrary, ({ design, house }) => {
      const edges = getEdges(design.vertices);
      const uncoveredEdgeIndexes = design.houseEdgeIndexes.filter((edgeIndex) => {
        const middle = getEdgePoint(edges[edgeIndex], edges[edgeIndex].lengthMm / 2, 0);
        return !house?.walls.some((wall) => getDistanceToSegment(middle, wall) <= 1);
      });
      expect(uncoveredEdgeIndexes).toEqual([]);
    });
  });

  test('stairs from findBestStair have no conflict', async () => {
    await assertModelProperty(anyFinishedDesignArbitrary, ({ design, stairFlights }) => {
      expect(findStairConflicts(design, stairFlights)).toEqual([]);
    });
  });
});

describe('for any outline without slivers', () => {
  test('deck boards cover the outline except for their gaps', async () => {
    await assertModelProperty(finishedDesignArbitrary, ({ design, members }) => {
      const boardAreaMm2 = sumItems(
        filterMembers(members, 'decking').map(getMemberFootprint),
        getArea,
      );
      expect(boardAreaMm2 / getArea(design.vertices)).toBeCloseTo(5.5 / 5.625, 2);
    });
  });

  test.each(['railpost', 'rail_cap', 'baluster'] as const)(
    'deck guard members of type %s do not overlap',
    async (type) => {
      await assertModelProperty(finishedDesignArbitrary, ({ members }) => {
        const footprints = filterMembers(members, type)
          .filter((member) => !member.profile)
          .map(getMemberFootprint);
        const overlapping = footprints.filter((footprint, index) =>
          footprints.slice(0, index).some((other) => doesPolygonOverlapConvex(other, footprint)),
        );
        expect(overlapping).toEqual([]);
      });
    },
  );
});
