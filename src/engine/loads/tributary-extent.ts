import type { Carrier } from './carriers';
import { clipLineToPolygon, type Interval } from '../geometry/clipping';
import type { Point } from '../geometry/point';

/** Decking extends up to this far past the frame along an edge that is slightly out of square. */
const MAX_OUTLINE_GAP_MM = 45;

/** Returns the largest tributary width of the loads between two stations, both sides summed. */
export function getTributaryWidthMm(carrier: Carrier, minMm = -Infinity, maxMm = Infinity): number {
  let maxPositiveMm = carrier.halfWidthMm;
  let maxNegativeMm = carrier.halfWidthMm;
  carrier.loads.forEach((load) => {
    const { stationMm } = load;
    if (stationMm < minMm || stationMm > maxMm) return;
    const { isSpanPositive, spanWidthMm, overhangWidthMm } = load;
    const positiveMm = isSpanPositive ? spanWidthMm : overhangWidthMm;
    const negativeMm = isSpanPositive ? overhangWidthMm : spanWidthMm;
    if (positiveMm > maxPositiveMm) maxPositiveMm = positiveMm;
    if (negativeMm > maxNegativeMm) maxNegativeMm = negativeMm;
  });
  return maxPositiveMm + maxNegativeMm;
}

/** Extends the stations of `carrier` to the outline where it stops just short of it. */
function extendStationsToOutline(
  { stations: { min, max }, direction }: Carrier,
  outline: readonly Point[],
): Interval {
  const { x, y } = direction;
  const lowerLimitMm = min - MAX_OUTLINE_GAP_MM;
  const upperLimitMm = max + MAX_OUTLINE_GAP_MM;
  const extended = { min, max };
  outline.forEach((vertex) => {
    const stationMm = vertex.x * x + vertex.y * y;
    if (stationMm <= lowerLimitMm || stationMm >= upperLimitMm) return;
    if (stationMm < extended.min) extended.min = stationMm;
    if (stationMm > extended.max) extended.max = stationMm;
  });
  return extended;
}

function hasSpansOnBothSides({ loads }: Carrier): boolean {
  return loads.some((load) => load.isSpanPositive !== loads[0].isSpanPositive);
}

/** Returns the stations between which the deck loads `carrier`. */
export function getLoadedStations(
  carrier: Carrier,
  outline: readonly Point[],
  joistSpacingMm: number,
): Interval {
  const stations = extendStationsToOutline(carrier, outline);
  if (!hasSpansOnBothSides(carrier)) return stations;

  // Where the deck continues beyond an interior beam, its last joist carries half of the next bay.
  const middleMm = (stations.min + stations.max) / 2;
  const deck =
    clipLineToPolygon(outline, carrier.direction, carrier.offsetMm).find(
      ({ min, max }) => min < middleMm && middleMm < max,
    ) ?? stations;
  const joistStationsMm = carrier.loads.map((load) => load.stationMm);
  const firstBayMm = Math.min(...joistStationsMm) - joistSpacingMm / 2;
  const lastBayMm = Math.max(...joistStationsMm) + joistSpacingMm / 2;
  return {
    min: Math.min(stations.min, Math.max(deck.min, firstBayMm)),
    max: Math.max(stations.max, Math.min(deck.max, lastBayMm)),
  };
}
