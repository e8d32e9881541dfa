import { layoutFlight, layoutStairs } from './layout-stairs';
import { findObstacle, getFlightEnvelope } from './stair-conflicts';
import { MIN_STAIR_WIDTH_MM, PREFERRED_STAIR_WIDTH_MM } from './stair-dimensions';
import type { DeckDesign, Stair } from '../design/deck-design';
import { MAX_STAIR_COUNT } from '../design/limits';
import { getDotProduct, type Point } from '../geometry/point';
import { getEdges, type Edge } from '../geometry/polygon';
import { reverseVector } from '../geometry/vector';
import { layoutHouse } from '../house/layout-house';
import { MM_PER_FOOT, TOLERANCE_MM } from '../units/units';

/** In order of preference. */
const STAIR_WIDTHS_MM = [PREFERRED_STAIR_WIDTH_MM, MIN_STAIR_WIDTH_MM];

/** Free space on each side of a new stair, for its guard and the guard of a neighbor. */
const SIDE_CLEARANCE_MM = MM_PER_FOOT;
const SEARCH_STEP_MM = MM_PER_FOOT / 2;

/** Returns offsets from 0 to `maxOffsetMm`, ordered by their distance from the middle. */
function listCandidateOffsets(maxOffsetMm: number): number[] {
  const middleMm = maxOffsetMm / 2;
  const offsetsMm = [middleMm];
  for (let shiftMm = SEARCH_STEP_MM; shiftMm < middleMm; shiftMm += SEARCH_STEP_MM) {
    offsetsMm.push(middleMm - shiftMm, middleMm + shiftMm);
  }
  return [...offsetsMm, 0, maxOffsetMm];
}

/** Returns a stair on the first of `edges` that has room for one. */
function findFreeStair(design: DeckDesign, edges: Edge[]): Stair | null {
  const { properties, houseEdgeIndexes } = design;
  if (properties.stairs.length >= MAX_STAIR_COUNT) return null;
  const house = layoutHouse(design);
  const flights = layoutStairs(design);
  const isStairClear = (edge: Edge, stair: Stair): boolean => {
    const widenedStair = {
      ...stair,
      widthMm: stair.widthMm + 2 * SIDE_CLEARANCE_MM,
      offsetMm: stair.offsetMm - SIDE_CLEARANCE_MM,
    };
    const flight = layoutFlight(properties, edge, widenedStair, flights.length);
    return findObstacle(getFlightEnvelope(flight), design, house, flights) === null;
  };

  for (const edge of edges.filter(({ index }) => !houseEdgeIndexes.includes(index))) {
    for (const widthMm of STAIR_WIDTHS_MM) {
      if (widthMm > edge.lengthMm + TOLERANCE_MM) continue;
      const freeStair = listCandidateOffsets(Math.max(0, edge.lengthMm - widthMm))
        .map((offsetMm) => ({ edgeIndex: edge.index, widthMm, offsetMm }))
        .find((stair) => isStairClear(edge, stair));
      if (freeStair) return freeStair;
    }
  }
  return null;
}

/** Returns a new stair as near the middle of the edge as is free, or null where none fits. */
export function findStairOnEdge(design: DeckDesign, edgeIndex: number): Stair | null {
  return findFreeStair(design, [getEdges(design.vertices)[edgeIndex]]);
}

/** Returns the direction away from the longest house edge, or +y for a freestanding deck. */
function getFrontDirection({ houseEdgeIndexes }: DeckDesign, edges: Edge[]): Point {
  const [longest] = houseEdgeIndexes
    .map((edgeIndex) => edges[edgeIndex])
    .sort((a, b) => b.lengthMm - a.lengthMm);
  return longest ? reverseVector(longest.outwardNormal) : { x: 0, y: 1 };
}

/**
 * Returns a new stair on the free edge with the greatest projected length toward the front, or
 * null. Edges that already have a stair come last.
 */
export function findBestStair(design: DeckDesign): Stair | null {
  const edges = getEdges(design.vertices);
  const frontDirection = getFrontDirection(design, edges);
  const getFrontageMm = (edge: Edge): number =>
    Math.round(edge.lengthMm * getDotProduct(edge.outwardNormal, frontDirection));
  const countStairs = (edge: Edge): number =>
    design.properties.stairs.filter((stair) => stair.edgeIndex === edge.index).length;
  edges.sort(
    (a, b) =>
      countStairs(a) - countStairs(b) ||
      getFrontageMm(b) - getFrontageMm(a) ||
      b.lengthMm - a.lengthMm,
  );
  return findFreeStair(design, edges);
}
