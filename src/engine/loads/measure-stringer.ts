import type { Carrier } from './carriers';
import type { StringerLoad } from './load-path';
import { getExtent } from '../geometry/convex';
import { getCrossProduct, getDirection, getDotProduct, type Point3 } from '../geometry/point';
import type { FramingMember } from '../members/member';
import { MM_PER_INCH, TOLERANCE_MM } from '../units/units';

/** runMm is the plan position along the stringer. header is null on the concrete pad. */
type Seat = { runMm: number; header: Carrier | null };

/** An end is supported when a seat is within this horizontal distance of it. */
const MAX_END_OVERHANG_MM = 6 * MM_PER_INCH;

function isPointOnHeader(point: Point3, header: Carrier): boolean {
  if (Math.abs(point.z - header.topMm) > TOLERANCE_MM) return false;
  const offsetMm = getCrossProduct(header.direction, point) - header.offsetMm;
  const stationMm = getDotProduct(header.direction, point);
  return (
    Math.abs(offsetMm) <= header.halfWidthMm + TOLERANCE_MM &&
    stationMm >= header.stations.min &&
    stationMm <= header.stations.max
  );
}

/** Returns the tributary width of the middle support of a member that is continuous over it. */
function getContinuousWidthMm(firstSpanMm: number, secondSpanMm: number): number {
  const continuityMm = (firstSpanMm ** 3 + secondSpanMm ** 3) / (8 * firstSpanMm * secondSpanMm);
  return (firstSpanMm + secondSpanMm) / 2 + continuityMm;
}

/** Measures `member` on the headers and the pad that it bears on, and loads those headers. */
export function measureStringer(member: FramingMember, headers: readonly Carrier[]): StringerLoad {
  const { start, end, profile = [start, end] } = member;
  const direction = getDirection(start, end);
  const seats = headers
    .filter((header) => profile.some((point) => isPointOnHeader(point, header)))
    .map((header): Seat => ({
      runMm: header.offsetMm / getCrossProduct(header.direction, direction),
      header,
    }));
  for (const point of profile) {
    if (point.z <= TOLERANCE_MM) {
      seats.push({ runMm: getDotProduct(point, direction), header: null });
    }
  }
  if (seats.length < 2) return { member, isSupported: false, spanMm: 0 };
  seats.sort((a, b) => a.runMm - b.runMm);

  const extent = getExtent(profile, direction);
  const lastIndex = seats.length - 1;
  const startOverhangMm = seats[0].runMm - extent.min;
  const endOverhangMm = extent.max - seats[lastIndex].runMm;
  const spansMm = seats.slice(1).map((seat, index) => seat.runMm - seats[index].runMm);
  const getSeatWidthMm = (index: number): number => {
    if (index === 0) return startOverhangMm + spansMm[0] / 2;
    if (index === lastIndex) return endOverhangMm + spansMm[index - 1] / 2;
    return getContinuousWidthMm(spansMm[index - 1], spansMm[index]);
  };

  seats.forEach(({ header }, index) => {
    if (!header) return;
    // The two pieces of a spliced stringer load opposite sides of their header.
    const middleOffsetMm =
      (getCrossProduct(header.direction, start) + getCrossProduct(header.direction, end)) / 2;

    header.loads.push({
      stationMm: getDotProduct(header.direction, start),
      isSpanPositive: middleOffsetMm > header.offsetMm,
      spanWidthMm: getSeatWidthMm(index),
      overhangWidthMm: 0,
      spanMm: 0,
      hungDepthMm: 0,
    });
  });
  return {
    member,
    isSupported: Math.max(startOverhangMm, endOverhangMm) <= MAX_END_OVERHANG_MM,
    spanMm: Math.max(...spansMm),
  };
}
