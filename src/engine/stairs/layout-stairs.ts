import {
  getFlightCrossLine,
  getNosingRunMm,
  getStringerUndersideMm,
  hasStairPosts,
  MAX_RISER_HEIGHT_MM,
  TREAD_RUN_MM,
} from './stair-dimensions';
import type { StairFlight } from './stair-flight';
import type { DeckDesign, DeckProperties, Stair } from '../design/deck-design';
import { movePoint, type Point } from '../geometry/point';
import { getEdges, type Edge } from '../geometry/polygon';
import { TOLERANCE_MM } from '../units/units';

/** IRC R311.7.6: 36 in beyond the last nosing. */
const LANDING_LENGTH_MM = 914.4;
/** Concrete behind the heel of the stringers: 2 in. */
const HEEL_MARGIN_MM = 50.8;

/** Returns the fewest risers of at most MAX_RISER_HEIGHT_MM that climb `heightMm`. */
export function getRiserCount(heightMm: number): number {
  return Math.ceil((heightMm - TOLERANCE_MM) / MAX_RISER_HEIGHT_MM);
}

export function layoutFlight(
  properties: DeckProperties,
  edge: Edge,
  { widthMm, offsetMm }: Stair,
  stairIndex: number,
): StairFlight {
  const risers = getRiserCount(properties.heightMm);
  const riserHeightMm = properties.heightMm / risers;
  const totalRunMm = getNosingRunMm(risers - 1);
  const direction = edge.outwardNormal;
  const opening = {
    start: movePoint(edge.start, edge.direction, offsetMm),
    end: movePoint(edge.start, edge.direction, offsetMm + widthMm),
  };
  const createRectangle = (startRunMm: number, endRunMm: number): Point[] => {
    const near = getFlightCrossLine({ opening, direction }, startRunMm);
    const far = getFlightCrossLine({ opening, direction }, endRunMm);
    return [near.start, near.end, far.end, far.start];
  };

  const heelRunMm =
    (getStringerUndersideMm(properties, riserHeightMm, 0) / riserHeightMm) * TREAD_RUN_MM;
  const padStartMm = hasStairPosts(properties, riserHeightMm) ? heelRunMm - HEEL_MARGIN_MM : 0;
  return {
    stairIndex,
    edgeIndex: edge.index,
    widthMm,
    opening,
    direction,
    risers,
    riserHeightMm,
    treadRunMm: TREAD_RUN_MM,
    totalRunMm,
    footprint: createRectangle(0, totalRunMm),
    landing: createRectangle(padStartMm, totalRunMm + LANDING_LENGTH_MM),
  };
}

/** Returns one flight per stair, exactly where the design puts it, even where it does not fit. */
export function layoutStairs({ vertices, properties }: DeckDesign): StairFlight[] {
  if (properties.stairs.length === 0) return [];
  const edges = getEdges(vertices);
  return properties.stairs.map((stair, stairIndex) =>
    layoutFlight(properties, edges[stair.edgeIndex], stair, stairIndex),
  );
}
