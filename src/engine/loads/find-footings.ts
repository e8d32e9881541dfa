import type { BearingLoad } from './load-path';
import type { Footing } from '../framing/framing';
import { IntervalIndex } from '../geometry/interval-index';
import { getDistance } from '../geometry/point';
import { MM_PER_INCH, TOLERANCE_MM } from '../units/units';

/** A beam bears on at least 3 in of concrete (IRC R507.5.1). */
const PIER_BEARING_MM = 3 * MM_PER_INCH;

function isBearingOnFooting({ center, post, baseMm }: BearingLoad, footing: Footing): boolean {
  const bearingWidthMm = post ? Math.min(post.widthMm, post.depthMm) : PIER_BEARING_MM;
  return (
    getDistance(center, footing.center) <=
      (footing.diameterMm - bearingWidthMm) / 2 + TOLERANCE_MM &&
    Math.abs(footing.topMm - baseMm) <= TOLERANCE_MM
  );
}

/** Maps the id of each bearing that stands on a footing to that footing. */
export function findFootings(
  bearings: readonly BearingLoad[],
  footings: readonly Footing[],
): Map<string, Footing> {
  const footingsByX = new IntervalIndex<Footing>();
  for (const footing of footings) {
    const radiusMm = footing.diameterMm / 2;
    footingsByX.addItem(footing, footing.center.x - radiusMm, footing.center.x + radiusMm);
  }

  const footingsByBearingId = new Map<string, Footing>();
  for (const bearing of bearings) {
    const footing = footingsByX
      .getCandidates(bearing.center.x)
      .find((candidate) => isBearingOnFooting(bearing, candidate));
    if (footing) footingsByBearingId.set(bearing.id, footing);
  }
  return footingsByBearingId;
}
