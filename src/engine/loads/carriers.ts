import { getSegmentBounds, type Bounds } from '../geometry/bounds';
import type { Interval } from '../geometry/clipping';
import { getExtent } from '../geometry/convex';
import { getLinePoint } from '../geometry/line';
import { getCrossProduct, getDirection, type Point } from '../geometry/point';
import type { FramingMember } from '../members/member';
import { TOLERANCE_MM } from '../units/units';

/** One member of a carrier. min and max are stations. */
type Ply = Interval & { member: FramingMember; offsetMm: number };

/** The tributary width that one joist or stringer puts on each side of a carrier. */
type CarrierLoad = {
  stationMm: number;
  /** True when the span is on the side of increasing offset. */
  isSpanPositive: boolean;
  /** The width on the side of the span. */
  spanWidthMm: number;
  /** The width on the opposite side. */
  overhangWidthMm: number;
  spanMm: number;
  /** Depth of a joist in a hanger; 0 for a member that bears on top. */
  hungDepthMm: number;
};

/**
 * A ledger, beam or stair header: parallel members that touch and act as one.
 * A point's station is `dot(direction, point)` and its offset is `cross(direction, point)`.
 */
export type Carrier = {
  plies: Ply[];
  isLedger: boolean;
  direction: Point;
  /** Offset of the centerline. */
  offsetMm: number;
  halfWidthMm: number;
  stations: Interval;
  topMm: number;
  bottomMm: number;
  /** Bounds of the centerline. */
  bounds: Bounds;
  /** Filled while the joists and stringers are measured. */
  loads: CarrierLoad[];
};

type PlyGroup = Pick<Carrier, 'plies' | 'direction'>;

/** Members are parallel when the sine of their angle is below this value. */
export const PARALLEL_SINE = 1e-4;

const ORIGIN: Point = { x: 0, y: 0 };

export function getCenterlinePoint(
  { direction, offsetMm }: Pick<Carrier, 'direction' | 'offsetMm'>,
  stationMm: number,
): Point {
  return getLinePoint({ origin: ORIGIN, direction }, stationMm, offsetMm);
}

function createPly(member: FramingMember, direction: Point): Ply {
  const { min, max } = getExtent(member.footprint ?? [member.start, member.end], direction);
  return { min, max, member, offsetMm: getCrossProduct(direction, member.start) };
}

/** Returns true when `a` and `b` meet end to end or lie face to face. */
function doPliesTouch(a: Ply, b: Ply): boolean {
  if (Math.abs(a.member.start.z - b.member.start.z) > TOLERANCE_MM) return false;
  const overlapMm = Math.min(a.max, b.max) - Math.max(a.min, b.min);
  const distanceMm = Math.abs(a.offsetMm - b.offsetMm);
  if (distanceMm <= TOLERANCE_MM) return overlapMm >= -TOLERANCE_MM;
  return Math.abs(distanceMm - a.member.widthMm) <= TOLERANCE_MM && overlapMm > TOLERANCE_MM;
}

function groupPly(groups: PlyGroup[], member: FramingMember): void {
  const { start, end, widthMm } = member;
  const direction = getDirection(start, end);
  const { x, y } = direction;
  // The plies of a beam are usually consecutive, so the search starts at the newest group.
  for (let index = groups.length - 1; index >= 0; index--) {
    const group = groups[index];
    const sine = x * group.direction.y - y * group.direction.x;
    if (sine > PARALLEL_SINE || sine < -PARALLEL_SINE) continue;
    const distanceMm = getCrossProduct(group.direction, start) - group.plies[0].offsetMm;
    if (Math.abs(distanceMm) > group.plies.length * (widthMm + TOLERANCE_MM)) continue;
    const ply = createPly(member, group.direction);
    if (group.plies.some((other) => doPliesTouch(ply, other))) {
      group.plies.push(ply);
      return;
    }
  }
  groups.push({ direction, plies: [createPly(member, direction)] });
}

function createCarrier({ plies, direction }: PlyGroup): Carrier {
  const { type, start, widthMm, depthMm } = plies[0].member;
  const stations = { min: Infinity, max: -Infinity };
  const offsets = { min: Infinity, max: -Infinity };
  for (const ply of plies) {
    stations.min = Math.min(stations.min, ply.min);
    stations.max = Math.max(stations.max, ply.max);
    offsets.min = Math.min(offsets.min, ply.offsetMm);
    offsets.max = Math.max(offsets.max, ply.offsetMm);
  }
  const offsetMm = (offsets.min + offsets.max) / 2;
  const axis = { direction, offsetMm };
  return {
    plies,
    isLedger: type === 'ledger',
    direction,
    offsetMm,
    halfWidthMm: (offsets.max - offsets.min + widthMm) / 2,
    stations,

    topMm: start.z + depthMm / 2,
    bottomMm: start.z - depthMm / 2,
    bounds: getSegmentBounds({
      start: getCenterlinePoint(axis, stations.min),
      end: getCenterlinePoint(axis, stations.max),
    }),
    loads: [],
  };
}

/** Groups horizontal `members` of one type into carriers. */
export function groupCarriers(members: readonly FramingMember[]): Carrier[] {
  const groups: PlyGroup[] = [];
  for (const member of members) groupPly(groups, member);
  return groups.map(createCarrier);
}
