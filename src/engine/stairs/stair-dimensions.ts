import type { StairFlight } from './stair-flight';
import type { DeckProperties } from '../design/deck-design';
import { getJoistTopMm } from '../framing/levels';
import { getDirection, movePoint, type Point } from '../geometry/point';
import type { Segment } from '../geometry/segment';
import { DECKING_GAP_MM, DECKING_WIDTH_MM, LUMBER_SECTIONS } from '../members/lumber';

/** IRC R311.7.1: 36 in. */
export const MIN_STAIR_WIDTH_MM = 914.4;

/** IRC R311.7.1: 31 1/2 in beside one handrail. */
export const MIN_STAIR_CLEAR_WIDTH_MM = 800.1;

/** 4 ft, which leaves MIN_STAIR_CLEAR_WIDTH_MM even with both guards inside the stringers. */
export const PREFERRED_STAIR_WIDTH_MM = 1219.2;

/** IRC R311.7.5.1: 7 3/4 in. */
export const MAX_RISER_HEIGHT_MM = 196.85;
/** IRC R311.7.5.2: 10 in. A longer run would leave a 2x12 stringer less than its 5 in throat. */
export const TREAD_RUN_MM = 254;
/** A tread is two deck boards, which leaves a nosing of 1 1/8 in. */
export const NOSING_MM = 2 * DECKING_WIDTH_MM + DECKING_GAP_MM - TREAD_RUN_MM;
/** The deck has a nosing too, within 3/8 in of NOSING_MM (IRC R311.7.5.3): 1 in. */
export const TOP_NOSING_MM = 25.4;

export const RISER_THICKNESS_MM = LUMBER_SECTIONS['1x8'].thicknessMm;
/** Distance from a nosing back to the plumb cut of the stringer below it. */
export const PLUMB_CUT_SETBACK_MM = NOSING_MM + RISER_THICKNESS_MM;

/** Thickness of the concrete pad: 4 in. */
export const LANDING_THICKNESS_MM = 101.6;

type FlightFrame = Pick<StairFlight, 'opening' | 'direction'>;

/** Returns the distance from the outline to a nosing. treadNumber is 0 for the deck. */
export function getNosingRunMm(treadNumber: number): number {
  return TOP_NOSING_MM + treadNumber * TREAD_RUN_MM;
}

/** Returns the plan point `acrossMm` from the side at `opening.start` and `runMm` from the deck. */
export function getFlightPoint(flight: FlightFrame, acrossMm: number, runMm: number): Point {
  const { start, end } = flight.opening;
  return movePoint(movePoint(start, getDirection(start, end), acrossMm), flight.direction, runMm);
}

/** Returns the line across the full width of the flight at `runMm` from the deck. */
export function getFlightCrossLine({ opening, direction }: FlightFrame, runMm: number): Segment {
  return {
    start: movePoint(opening.start, direction, runMm),
    end: movePoint(opening.end, direction, runMm),
  };
}

/** Returns the height of the lower edge of the uncut stringers at `runMm` from the deck. */
export function getStringerUndersideMm(
  properties: DeckProperties,
  riserHeightMm: number,
  runMm: number,
): number {
  const pitch = riserHeightMm / TREAD_RUN_MM;
  const upperEdgeMm =
    getJoistTopMm(properties) - (runMm - TOP_NOSING_MM + PLUMB_CUT_SETBACK_MM) * pitch;
  return upperEdgeMm - LUMBER_SECTIONS['2x12'].widthMm * Math.hypot(1, pitch);
}

/**
 * Returns true when a header, a post and a footing fit under the top of the stringers.
 * A lower flight stands entirely on its concrete pad.
 */
export function hasStairPosts(properties: DeckProperties, riserHeightMm: number): boolean {
  return getStringerUndersideMm(properties, riserHeightMm, 0) > LUMBER_SECTIONS['2x12'].widthMm;
}
