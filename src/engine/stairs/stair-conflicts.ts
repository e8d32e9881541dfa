import type { StairFlight } from './stair-flight';
import type { DeckDesign } from '../design/deck-design';
import { doesPolygonOverlapConvex } from '../geometry/convex';
import { projectOntoEdge } from '../geometry/edge-coordinates';
import type { Point } from '../geometry/point';
import { getEdges, type Edge } from '../geometry/polygon';
import { layoutHouse, type House } from '../house/layout-house';
import { TOLERANCE_MM } from '../units/units';

export type StairObstacle = 'deck' | 'house' | 'stair';

/** 'edge' means that the stair extends beyond an end of its edge. */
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

function doesFlightFitEdge({ opening }: StairFlight, edge: Edge): boolean {
  const { min, max } = projectOntoEdge(edge, [opening.start, opening.end]);
  return min >= -TOLERANCE_MM && max <= edge.lengthMm + TOLERANCE_MM;
}

/** Returns at most one conflict for each flight. */
export function findStairConflicts(design: DeckDesign, flights: StairFlight[]): StairConflict[] {
  if (flights.length === 0) return [];
  const house = layoutHouse(design);
  const edges = getEdges(design.vertices);
  return flights.flatMap((flight) => {
    const otherFlights = flights.filter((other) => other !== flight);
    const cause = doesFlightFitEdge(flight, edges[flight.edgeIndex])
      ? findObstacle(getFlightEnvelope(flight), design, house, otherFlights)
      : 'edge';
    return cause ? [{ stairIndex: flight.stairIndex, cause }] : [];
  });
}
