import type { EditResult } from './edit-result';
import type { DeckDesign, Stair } from '../engine/design/deck-design';
import { MAX_STAIR_COUNT, STAIR_WIDTH_RANGE_MM } from '../engine/design/limits';
import { updateProperties } from '../engine/design/update-properties';
import { clampValue } from '../engine/geometry/clamp-value';
import { getEdges, type Edge } from '../engine/geometry/polygon';
import { layoutStairs } from '../engine/stairs/layout-stairs';
import { findStairConflicts } from '../engine/stairs/stair-conflicts';
import { findStairOnEdge } from '../engine/stairs/stair-placement';
import { TOLERANCE_MM } from '../engine/units/units';

/** Half of the check's tolerance, so that rounding error never fails a stair that was fitted. */
const MAX_OVERHANG_MM = TOLERANCE_MM / 2;

/** Returns the distance from the start of the stair's edge to its centerline. */
export function getStairCenterMm({ offsetMm, widthMm }: Stair): number {
  return offsetMm + widthMm / 2;
}

function sumWidthsMm(stairs: readonly Stair[]): number {
  return stairs.reduce((sum, stair) => sum + stair.widthMm, 0);
}

/** Shifts the stairs of `edge` so that they lie on it without overlap, in their current order. */
function packStairs(stairs: readonly Stair[], edge: Edge): Stair[] {
  const packedStairs = [...stairs];
  const stairIndexes = [...stairs.keys()]
    .filter((index) => stairs[index].edgeIndex === edge.index)
    .sort((a, b) => getStairCenterMm(stairs[a]) - getStairCenterMm(stairs[b]));
  let minOffsetMm = 0;
  let maxOffsetMm = edge.lengthMm - sumWidthsMm(stairIndexes.map((index) => stairs[index]));
  for (const index of stairIndexes) {
    const stair = stairs[index];
    const offsetMm = clampValue(stair.offsetMm, minOffsetMm, maxOffsetMm);
    packedStairs[index] = { ...stair, offsetMm };
    minOffsetMm = offsetMm + stair.widthMm;
    maxOffsetMm += stair.widthMm;
  }
  return packedStairs;
}

/**
 * Moves every stair within its edge, and narrows a stair that is wider than its edge.
 * Returns null when an edge is too short for its stairs.
 */
export function fitStairsToEdges(stairs: readonly Stair[], edges: readonly Edge[]): Stair[] | null {
  let fittedStairs = stairs.map((stair) => {
    const { lengthMm } = edges[stair.edgeIndex];
    return stair.widthMm > lengthMm + MAX_OVERHANG_MM
      ? { ...stair, widthMm: Math.max(lengthMm, STAIR_WIDTH_RANGE_MM.min) }
      : stair;
  });
  for (const edgeIndex of new Set(stairs.map((stair) => stair.edgeIndex))) {
    const totalWidthMm = sumWidthsMm(fittedStairs.filter((stair) => stair.edgeIndex === edgeIndex));
    if (totalWidthMm > edges[edgeIndex].lengthMm + MAX_OVERHANG_MM) return null;
    fittedStairs = packStairs(fittedStairs, edges[edgeIndex]);
  }
  return fittedStairs;
}

function replaceStair(
  { properties }: DeckDesign,
  stairIndex: number,
  changes: Partial<Stair>,
): Stair[] {
  return properties.stairs.map((stair, index) =>
    index === stairIndex ? { ...stair, ...changes } : stair,
  );
}

function isStairBlocked(design: DeckDesign, stairIndex: number): boolean {
  return findStairConflicts(design, layoutStairs(design)).some(
    (conflict) => conflict.stairIndex === stairIndex,
  );
}

export function getStairEdge({ vertices, properties }: DeckDesign, stairIndex: number): Edge {
  return getEdges(vertices)[properties.stairs[stairIndex].edgeIndex];
}

/** Appends a stair at the unobstructed position nearest to the midpoint of the edge. */
export function addStair(design: DeckDesign, edgeIndex: number): EditResult {
  const { stairs } = design.properties;
  if (stairs.length >= MAX_STAIR_COUNT) return { design, error: 'too_many_stairs' };
  if (design.houseEdgeIndexes.includes(edgeIndex)) return { design, error: 'stair_on_house_edge' };
  const stair = findStairOnEdge(design, edgeIndex);
  if (!stair) return { design, error: 'stair_blocked' };
  return { design: updateProperties(design, { stairs: [...stairs, stair] }), error: null };
}

export function removeStair(design: DeckDesign, stairIndex: number): DeckDesign {
  return updateProperties(design, {
    stairs: design.properties.stairs.filter((_, index) => index !== stairIndex),
  });
}

/** Moves a stair along its edge to `offsetMm`, clamped to the ends of the edge. */
export function moveStair(design: DeckDesign, stairIndex: number, offsetMm: number): EditResult {
  const stair = design.properties.stairs[stairIndex];
  const clampedMm = clampValue(
    offsetMm,
    0,
    getStairEdge(design, stairIndex).lengthMm - stair.widthMm,
  );
  if (Math.abs(clampedMm - stair.offsetMm) < TOLERANCE_MM) return { design, error: null };
  const movedDesign = updateProperties(design, {
    stairs: replaceStair(design, stairIndex, { offsetMm: clampedMm }),
  });
  return {
    design: movedDesign,
    error: isStairBlocked(movedDesign, stairIndex) ? 'stair_blocked' : null,
  };
}

/** Returns the largest width that `setStairWidth` gives the stair. */
export function getMaxStairWidthMm(design: DeckDesign, stairIndex: number): number {
  const edge = getStairEdge(design, stairIndex);
  const neighbors = design.properties.stairs.filter(
    (stair, index) => index !== stairIndex && stair.edgeIndex === edge.index,
  );
  return clampValue(
    edge.lengthMm - sumWidthsMm(neighbors),
    STAIR_WIDTH_RANGE_MM.min,
    STAIR_WIDTH_RANGE_MM.max,
  );
}

/** Resizes a stair about its center. It and its neighbors shift where the edge requires it. */
export function setStairWidth(design: DeckDesign, stairIndex: number, widthMm: number): DeckDesign {
  const stair = design.properties.stairs[stairIndex];
  const clampedMm = clampValue(
    widthMm,
    STAIR_WIDTH_RANGE_MM.min,
    getMaxStairWidthMm(design, stairIndex),
  );
  const stairs = replaceStair(design, stairIndex, {
    widthMm: clampedMm,
    offsetMm: stair.offsetMm + (stair.widthMm - clampedMm) / 2,
  });
  return updateProperties(design, { stairs: packStairs(stairs, getStairEdge(design, stairIndex)) });
}
