import {
  CAP_SECTION,
  GUARD_INSET_MM,
  HALF_GUARD_POST_MM,
  HANDRAIL_PROJECTION_MM,
  MIN_HANDRAIL_RISER_COUNT,
  STAIR_CAP_PROJECTION_MM,
} from './guard-dimensions';
import type { DeckDesign, DeckProperties } from '../design/deck-design';
import type { House } from '../house/layout-house';
import { findObstacle } from '../stairs/stair-conflicts';
import { getFlightPoint } from '../stairs/stair-dimensions';
import type { StairFlight } from '../stairs/stair-flight';

export type FlightSide = {
  /** Position of the post centers across the flight. */
  centerMm: number;
  inwardSign: 1 | -1;
  isObstructed: boolean;
};

export type GuardedFlight = { flight: StairFlight; sides: FlightSide[] };

/** The space that a guard outside the stringers takes, together with the guard of a neighbor. */
const SIDE_CLEARANCE_MM = 2 * (HALF_GUARD_POST_MM + CAP_SECTION.widthMm - STAIR_CAP_PROJECTION_MM);

/** Posts are bolted outside the outer stringers, or inside them where that side is obstructed. */
export function layoutFlightSides(
  design: DeckDesign,
  flights: StairFlight[],
  house: House | null,
): GuardedFlight[] {
  const layoutSide = (flight: StairFlight, sideMm: number, inwardSign: 1 | -1): FlightSide => {
    const clearanceMm = sideMm - inwardSign * SIDE_CLEARANCE_MM;
    const area = [
      getFlightPoint(flight, sideMm, 0),
      getFlightPoint(flight, sideMm, flight.totalRunMm),
      getFlightPoint(flight, clearanceMm, flight.totalRunMm),
      getFlightPoint(flight, clearanceMm, 0),
    ];
    const isObstructed = findObstacle(area, design, house, flights) !== null;
    const centerMm = sideMm + inwardSign * (isObstructed ? GUARD_INSET_MM : -HALF_GUARD_POST_MM);
    return { centerMm, inwardSign, isObstructed };
  };
  return flights.map((flight) => ({
    flight,
    sides: [layoutSide(flight, 0, 1), layoutSide(flight, flight.widthMm, -1)],
  }));
}

/** Returns the opening between the top posts of a flight. The deck guard closes the rest. */
export function getGuardOpening({
  flight,
  sides,
}: GuardedFlight): Pick<StairFlight, 'edgeIndex' | 'opening'> {
  const [start, end] = sides.map(({ centerMm, inwardSign }) =>
    getFlightPoint(flight, centerMm + inwardSign * HALF_GUARD_POST_MM, 0),
  );
  return { edgeIndex: flight.edgeIndex, opening: { start, end } };
}

export function selectHandrailSide<Side extends FlightSide>(sides: Side[]): Side {
  return sides.find((side) => !side.isObstructed) ?? sides[0];
}

/** Returns the width of a flight between its handrail and the guard or edge opposite it. */
export function getClearWidthMm(
  { railing }: DeckProperties,
  { flight, sides }: GuardedFlight,
): number {
  if (flight.risers < MIN_HANDRAIL_RISER_COUNT) return flight.widthMm;

  const handrailSide = selectHandrailSide(sides);
  const getInnerFaceMm = (side: FlightSide, edgeMm: number): number => {
    if (side === handrailSide) return side.centerMm + side.inwardSign * HANDRAIL_PROJECTION_MM;
    return railing ? side.centerMm + side.inwardSign * STAIR_CAP_PROJECTION_MM : edgeMm;
  };
  return getInnerFaceMm(sides[1], flight.widthMm) - getInnerFaceMm(sides[0], 0);
}
