import type { StairFlight } from './stair-flight';
import type { DeckDesign } from '../design/deck-design';
import { doesPolygonOverlapConvex } from '../geometry/convex';
import { getDistance, type Point } from '../geometry/point';
import { layoutHouse, type House } from '../house/layout-house';
import { TOLERANCE_MM } from '../units/units';

export type StairObstacle = 'deck' | 'house' | 'stair';

/** 'edge' means that the stair extends beyond the end of its edge. */
export type StairConflict = { stairIndex: number; cause: 'edge' | StairObstacle };

/** Returns the plan rectangle that the treads and the landing cover together. */
export function getFlightEnvelope({ footprint, landing }: StairFlight): Point[] {
  return [footprint[0], footprint[1], landing[2], landing[3]];
}

/** Returns what the convex plan polygon `area` overlaps, or null. Touching is not overlapping. */
export function findObstacle(
  area: Point[],
  design: DeckDesign,
  house: House | null,
  flights: StairFlight[],
): StairObstacle | null {
  const isOverlapped = (polygon: Point[]): boolean => doesPolygonOverlapConvex(polygon, area);
  if (house?.wings.some(isOverlapped)) return 'house';
  if (isOverlapped(design.vertices)) return 'deck';
  return flights.map(getFlightEnvelope).some(isOverlapped) ? 'stair' : null;
}

function doesFlightFitEdge({ vertices }: DeckDesign, { edgeIndex, opening }: StairFlight): boolean {
  const edgeStart = vertices[edgeIndex];
  const edgeLengthMm = getDistance(edgeStart, vertices[(edgeIndex + 1) % vertices.length]);
  return getDistance(edgeStart, opening.end) <= edgeLengthMm + TOLERANCE_MM;
}

/** Returns at most one conflict for each flight. */
export function findStairConflicts(design: DeckDesign, flights: StairFlight[]): StairConflict[] {
  if (flights.length === 0) return [];
  const house = layoutHouse(design);
  return flights.flatMap((flight) => {
    const otherFlights = flights.filter((other) => other !== flight);
    const cause = doesFlightFitEdge(design, flight)
      ? findObstacle(getFlightEnvelope(flight), design, house, otherFlights)
      : 'edge';
    return cause ? [{ stairIndex: flight.stairIndex, cause }] : [];
  });
}
