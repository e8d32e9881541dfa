import type { Segment } from '../../engine/geometry/segment';
import {
  getFlightCrossLine,
  getFlightPoint,
  getNosingRunMm,
} from '../../engine/stairs/stair-dimensions';
import type { StairFlight } from '../../engine/stairs/stair-flight';
import type { DrawingPath, Paint } from '../drawing';
import { drawPolygons, drawSegments } from '../paths';
import type { Viewport } from '../viewport';

const MAX_ARROWHEAD_LENGTH_PT = 8;
const ARROWHEAD_ASPECT_RATIO = 0.7;

/** Draws the rectangle of each flight and the nosing of each tread. */
export function drawTreads(
  flights: readonly StairFlight[],
  viewport: Viewport,
  paint: Paint,
): DrawingPath {
  const nosings = flights.flatMap((flight) =>
    Array.from({ length: flight.risers - 2 }, (_, index) =>
      getFlightCrossLine(flight, getNosingRunMm(index + 1)),
    ),
  );
  const rectangles = drawPolygons(
    flights.map((flight) => flight.footprint),
    viewport,
    paint,
  );
  return { ...paint, data: rectangles.data + drawSegments(nosings, viewport, paint).data };
}

/** Draws an arrow in the direction of descent on each flight. */
export function drawStairArrows(
  flights: readonly StairFlight[],
  viewport: Viewport,
  paint: Paint,
): DrawingPath {
  const segments = flights.flatMap((flight): Segment[] => {
    const middleMm = flight.widthMm / 2;
    const marginMm = Math.min(flight.treadRunMm / 2, flight.totalRunMm / 6);
    const tipMm = flight.totalRunMm - marginMm;
    const headMm = Math.min(MAX_ARROWHEAD_LENGTH_PT / viewport.scale, flight.treadRunMm / 2);
    const halfWidthMm = headMm * ARROWHEAD_ASPECT_RATIO;
    return [
      getFlightPoint(flight, middleMm, marginMm),
      getFlightPoint(flight, middleMm - halfWidthMm, tipMm - headMm),
      getFlightPoint(flight, middleMm + halfWidthMm, tipMm - headMm),
    ].map((start) => ({ start, end: getFlightPoint(flight, middleMm, tipMm) }));
  });
  return drawSegments(segments, viewport, paint);
}

export function drawLandings(
  flights: readonly StairFlight[],
  viewport: Viewport,
  paint: Paint,
): DrawingPath {
  return drawPolygons(
    flights.map((flight) => flight.landing),
    viewport,
    paint,
  );
}
