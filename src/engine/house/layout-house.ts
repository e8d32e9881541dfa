import { layoutHouseWings } from './house-wings';
import type { DeckDesign } from '../design/deck-design';
import { clipEdgeLine } from '../geometry/edge-coordinates';
import { movePoint, type Point } from '../geometry/point';
import { getEdges } from '../geometry/polygon';
import type { Segment } from '../geometry/segment';
import { subtractIntervals } from '../geometry/subtract-intervals';
import { TOLERANCE_MM } from '../units/units';

/** An exterior wall. `outwardNormal` is a unit vector that points out of the house. */
type HouseWall = Segment & { outwardNormal: Point };

/** An illustrative house. Only the walls along the house edges are known from the design. */
export type House = {
  /** Convex plan polygons, largest first. They can overlap each other but never the deck. */
  wings: Point[][];
  /** The boundary of the union of `wings`. */
  walls: HouseWall[];
};

/** Shorter walls are rounding residue where two wings meet. */
const MIN_WALL_LENGTH_MM = 10;

function findExteriorWalls(wings: Point[][], wingIndex: number): HouseWall[] {
  return getEdges(wings[wingIndex]).flatMap((edge) => {
    const interior = wings.flatMap((wing) => clipEdgeLine(edge, TOLERANCE_MM, wing));
    // Where two wings share an exterior wall, it belongs to the earlier wing.
    const shared = wings
      .slice(0, wingIndex)
      .flatMap((wing) => clipEdgeLine(edge, -TOLERANCE_MM, wing));
    return subtractIntervals({ min: 0, max: edge.lengthMm }, [...interior, ...shared])
      .filter(({ min, max }) => max - min >= MIN_WALL_LENGTH_MM)
      .map(({ min, max }) => ({
        start: movePoint(edge.start, edge.direction, min),
        end: movePoint(edge.start, edge.direction, max),
        outwardNormal: edge.outwardNormal,
      }));
  });
}

/** Returns a house that follows the house edges of `design`, or null for a freestanding deck. */
export function layoutHouse(design: DeckDesign): House | null {
  if (design.houseEdgeIndexes.length === 0) return null;
  const wings = layoutHouseWings(design);
  return { wings, walls: wings.flatMap((_, wingIndex) => findExteriorWalls(wings, wingIndex)) };
}
