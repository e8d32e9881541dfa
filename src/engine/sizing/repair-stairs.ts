import { MIN_STAIR_WIDTH_MM } from '../checks/rules/stair-rules';
import type { DeckDesign, Stair } from '../design/deck-design';
import { updateProperties } from '../design/update-properties';
import { getEdges } from '../geometry/polygon';
import { layoutStairs } from '../stairs/layout-stairs';
import { findStairConflicts } from '../stairs/stair-conflicts';
import { findBestStair, findStairOnEdge } from '../stairs/stair-placement';
import { TOLERANCE_MM } from '../units/units';

export function hasStairConflict(design: DeckDesign, stairs: Stair[], stairIndex: number): boolean {
  const candidate = updateProperties(design, { stairs });
  return findStairConflicts(candidate, layoutStairs(candidate)).some(
    (conflict) => conflict.stairIndex === stairIndex,
  );
}

/** Returns `stair` at a permitted width, as near its current center as its edge allows. */
function fitStairToEdge(design: DeckDesign, stair: Stair): Stair {
  const { lengthMm } = getEdges(design.vertices)[stair.edgeIndex];
  const widthMm = Math.max(MIN_STAIR_WIDTH_MM, Math.min(stair.widthMm, lengthMm));
  const offsetMm = stair.offsetMm + (stair.widthMm - widthMm) / 2;
  return { ...stair, widthMm, offsetMm: Math.max(0, Math.min(offsetMm, lengthMm - widthMm)) };
}

function repairStair(design: DeckDesign, stairs: Stair[], stairIndex: number): Stair {
  const stair = stairs[stairIndex];
  const isWideEnough = stair.widthMm >= MIN_STAIR_WIDTH_MM - TOLERANCE_MM;
  if (isWideEnough && !hasStairConflict(design, stairs, stairIndex)) return stair;

  const otherStairs = stairs.filter((_, index) => index !== stairIndex);
  const fittedStair = fitStairToEdge(design, stair);
  if (!hasStairConflict(design, [fittedStair, ...otherStairs], 0)) return fittedStair;
  const designWithoutStair = updateProperties(design, { stairs: otherStairs });
  return (
    findStairOnEdge(designWithoutStair, stair.edgeIndex) ??
    findBestStair(designWithoutStair) ??
    stair
  );
}

/** Widens narrow stairs and moves blocked ones. A stair that fits nowhere is left unchanged. */
export function repairStairs(design: DeckDesign): Stair[] {
  const stairs = [...design.properties.stairs];
  // Of two stairs that collide, the one added later moves.
  for (let index = stairs.length - 1; index >= 0; index--) {
    stairs[index] = repairStair(design, stairs, index);
  }
  return stairs;
}
