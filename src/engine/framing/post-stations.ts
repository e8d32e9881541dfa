/** Spaces the posts along one beam. A station is a distance along the beam. */
import { BEAM_CANTILEVER_MM } from './beam';
import type { FrameSettings } from './frame-settings';
import type { Interval } from '../geometry/clipping';
import { divideRange } from '../geometry/divide-range';
import { getMaxCapOverhangMm } from '../loads/post-cap';
import { MAX_CANTILEVER_RATIO } from '../tables/joist-limits';
import { MM_PER_INCH, TOLERANCE_MM } from '../units/units';

/** A cantilever exceeds BEAM_CANTILEVER_MM, up to this length, where that saves a post. */
const MAX_FREE_END_CANTILEVER_MM = 15 * MM_PER_INCH;
/** Beyond a shared post, a beam may overhang this far rather than get a second post beside it. */
const MAX_SHARED_POST_OVERHANG_MM = 24 * MM_PER_INCH;

/** Returns the cantilever at each of the freeEndCount free ends of a beam part of lengthMm. */
function getCantileverMm(lengthMm: number, freeEndCount: number, maxSpacingMm: number): number {
  const maxCantileverMm = Math.min(MAX_FREE_END_CANTILEVER_MM, maxSpacingMm * MAX_CANTILEVER_RATIO);
  const supportedMm = lengthMm - freeEndCount * maxCantileverMm;
  const spanCount = Math.max(1, Math.ceil((supportedMm - TOLERANCE_MM / 2) / maxSpacingMm));
  const requiredMm = (lengthMm - spanCount * maxSpacingMm) / freeEndCount;
  const quarterSpanMm = lengthMm / (spanCount / MAX_CANTILEVER_RATIO + freeEndCount);
  return Math.min(Math.max(BEAM_CANTILEVER_MM, requiredMm), quarterSpanMm);
}

function selectFreeBeamStations({ min, max }: Interval, maxSpacingMm: number): number[] {
  if (max - min <= 2 * BEAM_CANTILEVER_MM + TOLERANCE_MM) return [(min + max) / 2];
  const cantileverMm = getCantileverMm(max - min, 2, maxSpacingMm);
  return divideRange(min + cantileverMm, max - cantileverMm, maxSpacingMm);
}

/**
 * Returns the distances from a fixed post to the posts under the overhang of lengthMm beyond it.
 */
function selectOverhangStations(
  lengthMm: number,
  backSpanMm: number,
  settings: FrameSettings,
): number[] {
  const maxSpacingMm = settings.properties.maxPostSpacingMm;
  const maxCantileverMm = Math.min(MAX_SHARED_POST_OVERHANG_MM, backSpanMm * MAX_CANTILEVER_RATIO);
  if (lengthMm <= Math.max(getMaxCapOverhangMm(settings.postSection.widthMm), maxCantileverMm)) {
    return [];
  }
  const lastPostMm = Math.max(
    settings.minPostDistanceMm,
    lengthMm - getCantileverMm(lengthMm, 1, maxSpacingMm),
  );
  return divideRange(0, lastPostMm, maxSpacingMm).slice(1);
}

/** Returns the stations of the posts that a beam over `extent` needs besides those at fixedMm. */
export function selectPostStations(
  extent: Interval,
  fixedMm: readonly number[],
  settings: FrameSettings,
): number[] {
  const maxSpacingMm = settings.properties.maxPostSpacingMm;
  if (fixedMm.length === 0) return selectFreeBeamStations(extent, maxSpacingMm);

  const firstMm = fixedMm[0];
  const lastMm = fixedMm[fixedMm.length - 1];
  const bays = fixedMm
    .slice(1)
    .map((endMm, index) => divideRange(fixedMm[index], endMm, maxSpacingMm));
  const spansMm = bays.map((stationsMm) => stationsMm[1] - stationsMm[0]);
  const startOverhangMm = firstMm - extent.min;
  const endOverhangMm = extent.max - lastMm;
  // With one fixed post, the first span under the longer overhang is the back span of the shorter.
  const getOppositeSpanMm = (overhangMm: number, oppositeMm: number): number =>
    oppositeMm > overhangMm + TOLERANCE_MM
      ? (selectOverhangStations(oppositeMm, 0, settings)[0] ?? 0)
      : 0;
  const startSpanMm = spansMm[0] ?? getOppositeSpanMm(startOverhangMm, endOverhangMm);
  const endSpanMm =
    spansMm[spansMm.length - 1] ?? getOppositeSpanMm(endOverhangMm, startOverhangMm);

  return [
    ...selectOverhangStations(startOverhangMm, startSpanMm, settings).map(
      (distanceMm) => firstMm - distanceMm,
    ),
    ...bays.flatMap((stationsMm) => stationsMm.slice(1, -1)),
    ...selectOverhangStations(endOverhangMm, endSpanMm, settings).map(
      (distanceMm) => lastMm + distanceMm,
    ),
  ];
}
