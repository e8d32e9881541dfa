import { clipPolygonToHalfPlane, type Interval } from './clipping';
import { getStation, type Line } from './line';
import { getCrossProduct, getDotProduct, getPerpendicular, type Point } from './point';
import type { Segment } from './segment';
import { reverseVector } from './vector';

/** Returns the `segments` that enter the strip of halfWidthMm around `line`. */
export function selectSegmentsInStrip<Item extends Segment>(
  segments: readonly Item[],
  line: Line,
  halfWidthMm: number,
): Item[] {
  const { x, y } = line.direction;
  const minMm = getCrossProduct(line.direction, line.origin) - halfWidthMm;
  const maxMm = minMm + 2 * halfWidthMm;
  const selected: Item[] = [];
  // Callers pass every member of a frame, so the offsets are inlined: Hermes has no JIT.
  for (let index = 0; index < segments.length; index++) {
    const { start, end } = segments[index];
    const startMm = x * start.y - y * start.x;
    const endMm = x * end.y - y * end.x;
    if ((startMm > maxMm && endMm > maxMm) || (startMm < minMm && endMm < minMm)) continue;
    selected.push(segments[index]);
  }
  return selected;
}

/** Returns the stations on `line` of the part of `polygon` within halfWidthMm of it, or null. */
export function getStationsInStrip(
  polygon: readonly Point[],
  line: Line,
  halfWidthMm: number,
): Interval | null {
  const normal = getPerpendicular(line.direction);
  const offsetMm = getDotProduct(line.origin, normal);
  const lowerPart = clipPolygonToHalfPlane(polygon, normal, offsetMm + halfWidthMm);
  const part = clipPolygonToHalfPlane(lowerPart, reverseVector(normal), halfWidthMm - offsetMm);
  if (part.length === 0) return null;

  const stationsMm = part.map((point) => getStation(line, point));
  return { min: Math.min(...stationsMm), max: Math.max(...stationsMm) };
}
