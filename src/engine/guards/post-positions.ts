import { GUARD_INSET_MM, GUARD_POST_WIDTH_MM, HALF_GUARD_POST_MM } from './guard-dimensions';
import type { GuardRun } from './layout-guards';
import { clampValue } from '../geometry/clamp-value';
import type { Interval } from '../geometry/clipping';
import { getEdgePoint } from '../geometry/edge-coordinates';
import { getStationsInStrip, selectSegmentsInStrip } from '../geometry/strip';
import { subtractIntervals } from '../geometry/subtract-intervals';
import { FRAMING_THICKNESS_MM, LAYOUT_SPACINGS_MM } from '../members/lumber';
import type { FramingMember, MemberType } from '../members/member';
import { getMemberFootprint } from '../members/member-prism';
import { TOLERANCE_MM } from '../units/units';

/** A post center on a run. insetMm is measured inward from the centerline of the guard. */
export type PostPosition = { alongMm: number; insetMm: number };

/** A run with the members at joist level beside it, which a bolted post passes between. */
export type FramedRun = GuardRun & { floorMembers: FramingMember[] };

/** Members that overlap by less only touch. */
export const TOUCH_EPSILON_MM = 1e-3;

const FLOOR_MEMBER_TYPES: MemberType[] = ['joist', 'rim', 'ledger', 'blocking'];

/** In order of preference: against the edge member, or behind a joist that doubles it. */
const POST_INSETS_MM = [0, FRAMING_THICKNESS_MM];

export function selectFloorMembers(members: readonly FramingMember[]): FramingMember[] {
  return members.filter(({ type }) => FLOOR_MEMBER_TYPES.includes(type));
}

/** Keeps the floorMembers that come within the widest joist bay of the centerline of `run`. */
export function createFramedRun(run: GuardRun, floorMembers: readonly FramingMember[]): FramedRun {
  const centerline = { origin: run.start, direction: run.edge.direction };
  return {
    ...run,
    floorMembers: selectSegmentsInStrip(floorMembers, centerline, LAYOUT_SPACINGS_MM[610]),
  };
}

/** Returns the ranges of post centers at insetMm in which a post intersects none of `members`. */
function findClearRanges(
  { edge, along }: GuardRun,
  insetMm: number,
  members: readonly FramingMember[],
): Interval[] {
  const line = {
    origin: getEdgePoint(edge, 0, -GUARD_INSET_MM - insetMm),
    direction: edge.direction,
  };
  const halfWidthMm = HALF_GUARD_POST_MM - TOUCH_EPSILON_MM;
  const blockedRanges = members.flatMap((member) => {
    const stations = getStationsInStrip(getMemberFootprint(member), line, halfWidthMm);
    return stations ? { min: stations.min - halfWidthMm, max: stations.max + halfWidthMm } : [];
  });
  return subtractIntervals(along, blockedRanges);
}

/** Returns the clear position nearest to targetMm, or null if none is within maxShiftMm. */
export function findClearPosition(
  run: FramedRun,
  targetMm: number,
  maxShiftMm: number,
): PostPosition | null {
  const crossLine = {
    origin: getEdgePoint(run.edge, targetMm, 0),
    direction: run.edge.outwardNormal,
  };
  const members = selectSegmentsInStrip(
    run.floorMembers,
    crossLine,
    maxShiftMm + GUARD_POST_WIDTH_MM,
  );

  for (const insetMm of POST_INSETS_MM) {
    const [alongMm] = findClearRanges(run, insetMm, members)
      .map(({ min, max }) => clampValue(targetMm, min, max))
      .filter((positionMm) => Math.abs(positionMm - targetMm) <= maxShiftMm + TOLERANCE_MM)
      .sort((a, b) => Math.round(Math.abs(a - targetMm) - Math.abs(b - targetMm)));
    if (alongMm !== undefined) return { alongMm, insetMm };
  }
  return null;
}
