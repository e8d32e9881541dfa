import type { DeckDesign, Stair } from '../design/deck-design';
import { updateProperties } from '../design/update-properties';
import { clampValue } from '../geometry/clamp-value';
import { getEdges } from '../geometry/polygon';
import { getClearWidthMm, layoutFlightSides } from '../guards/stair-sides';
import { layoutHouse } from '../house/layout-house';
import { layoutStairs } from '../stairs/layout-stairs';
import { findStairConflicts } from '../stairs/stair-conflicts';
import {
  MIN_STAIR_CLEAR_WIDTH_MM,
  MIN_STAIR_WIDTH_MM,
  PREFERRED_STAIR_WIDTH_MM,
} from '../stairs/stair-dimensions';
import { findBestStair, findStairOnEdge } from '../stairs/stair-placement';
import { TOLERANCE_MM } from '../units/units';

export function hasStairConflict(design: DeckDesign, stairs: Stair[], stairIndex: number): boolean {
  const candidate = updateProperties(design, { stairs });
  return findStairConflicts(candidate, layoutStairs(candidate)).some(
    (conflict) => conflict.stairIndex === stairIndex,
  );
}

function isStairPermitted(design: DeckDesign, stairs: Stair[], stairIndex: number): boolean {
  const flights = layoutStairs(updateProperties(design, { stairs }));
  const guardedFlight = layoutFlightSides(design, flights, layoutHouse(design))[stairIndex];
  return (
    stairs[stairIndex].widthMm >= MIN_STAIR_WIDTH_MM - TOLERANCE_MM &&
    getClearWidthMm(design.properties, guardedFlight) >= MIN_STAIR_CLEAR_WIDTH_MM - TOLERANCE_MM &&
    !hasStairConflict(design, stairs, stairIndex)
  );
}

/** Returns `stair` at least minWidthMm wide, as near its current center as its edge allows. */
function fitStairToEdge(design: DeckDesign, stair: Stair, minWidthMm: number): Stair {
  const { lengthMm } = getEdges(design.vertices)[stair.edgeIndex];
  const widthMm = clampValue(stair.widthMm, minWidthMm, lengthMm);
  const offsetMm = stair.offsetMm + (stair.widthMm - widthMm) / 2;
  return { ...stair, widthMm, offsetMm: clampValue(offsetMm, 0, lengthMm - widthMm) };
}

function repairStair(design: DeckDesign, stairs: Stair[], stairIndex: number): Stair {
  const stair = stairs[stairIndex];
  if (isStairPermitted(design, stairs, stairIndex)) return stair;

  const otherStairs = stairs.filter((_, index) => index !== stairIndex);
  const fittedStair = [MIN_STAIR_WIDTH_MM, PREFERRED_STAIR_WIDTH_MM]
    .map((minWidthMm) => fitStairToEdge(design, stair, minWidthMm))
    .find((candidate) => isStairPermitted(design, [candidate, ...otherStairs], 0));
  if (fittedStair) return fittedStair;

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
