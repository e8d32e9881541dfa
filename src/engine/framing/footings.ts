import type { Footing } from './framing';
import type { DeckProperties } from '../design/deck-design';
import { IntervalIndex } from '../geometry/interval-index';
import { getDirection, getDistance, movePoint, type Point } from '../geometry/point';
import type { Edge } from '../geometry/polygon';
import { getClosestPoint, getDistanceToSegment } from '../geometry/segment';
import type { BearingLoad } from '../loads/load-path';
import { selectFootingSize } from '../tables/footing-limits';
import { MM_PER_INCH, TOLERANCE_MM } from '../units/units';

/** The bearings on one footing, and the footing that they need. */
type BearingGroup = Pick<Footing, 'center' | 'diameterMm' | 'thicknessMm' | 'tributaryAreaMm2'> & {
  bearings: BearingLoad[];
};

/** The smallest form tube that leaves concrete around the anchor of a post base. */
const MIN_DIAMETER_MM = 12 * MM_PER_INCH;
/** Beyond this size, close footings are poured against each other instead of as one. */
const MAX_SHARED_DIAMETER_MM = 48 * MM_PER_INCH;
/** Half the size of the anchor under a beam that bears directly on a pier. */
const BEAM_ANCHOR_RADIUS_MM = 1.5 * MM_PER_INCH;

/** Concrete beyond the face of a post; enough to carry its corners at any rotation. */
const CONCRETE_MARGIN_MM = 1.5 * MM_PER_INCH;

function getBearingRadiusMm({ post }: BearingLoad): number {
  return post ? post.widthMm / 2 : BEAM_ANCHOR_RADIUS_MM;
}

/** Returns the radius of the smallest circle around `center` that contains every bearing. */
function getEnclosingRadiusMm(center: Point, bearings: readonly BearingLoad[]): number {
  return bearings.reduce(
    (radiusMm, bearing) =>
      Math.max(radiusMm, getDistance(center, bearing.center) + getBearingRadiusMm(bearing)),
    0,
  );
}

/** Returns the point at which the resultant of the loads acts. */
function getLoadCenter(bearings: readonly BearingLoad[], totalAreaMm2: number): Point {
  if (bearings.length === 1 || totalAreaMm2 === 0) return bearings[0].center;
  return bearings.reduce(
    (sum, { center, tributaryAreaMm2 }) => movePoint(sum, center, tributaryAreaMm2 / totalAreaMm2),
    { x: 0, y: 0 },
  );
}

function createGroup(
  bearings: BearingLoad[],
  properties: DeckProperties,
  walls: readonly Edge[],
): BearingGroup {
  const tributaryAreaMm2 = bearings.reduce((sum, bearing) => sum + bearing.tributaryAreaMm2, 0);
  const size = selectFootingSize(properties, tributaryAreaMm2);
  let center = getLoadCenter(bearings, tributaryAreaMm2);
  const minRadiusMm = getEnclosingRadiusMm(center, bearings) + CONCRETE_MARGIN_MM;
  const enclosingDiameterIn = Math.ceil((2 * minRadiusMm - TOLERANCE_MM) / MM_PER_INCH);
  const diameterMm = Math.max(size.diameterMm, MIN_DIAMETER_MM, enclosingDiameterIn * MM_PER_INCH);

  // The footing moves out from under a house wall, as far as it still carries every bearing.
  for (const wall of walls) {
    const wallPoint = getClosestPoint(wall, center);
    const clearanceMm = getDistance(wallPoint, center);
    if (clearanceMm >= diameterMm / 2 || clearanceMm < TOLERANCE_MM) continue;
    const shiftMm = diameterMm / 2 - Math.max(clearanceMm, getEnclosingRadiusMm(center, bearings));
    center = movePoint(center, getDirection(wallPoint, center), shiftMm);
  }
  return { center, diameterMm, thicknessMm: size.thicknessMm, tributaryAreaMm2, bearings };
}

function isGroupUnderWall({ center, diameterMm }: BearingGroup, walls: readonly Edge[]): boolean {
  return walls.some((wall) => getDistanceToSegment(center, wall) < diameterMm / 2 - TOLERANCE_MM);
}

function doGroupsOverlap(a: BearingGroup, b: BearingGroup): boolean {
  const minDistanceMm = (a.diameterMm + b.diameterMm) / 2 - TOLERANCE_MM;
  return (
    getDistance(a.center, b.center) < minDistanceMm &&
    Math.abs(a.bearings[0].baseMm - b.bearings[0].baseMm) <= TOLERANCE_MM
  );
}

/**
 * Returns a footing for each bearing. Bearings whose footings would overlap share one, unless that
 * one would exceed MAX_SHARED_DIAMETER_MM or reach under one of `walls`.
 */
export function layoutFootings(
  bearings: readonly BearingLoad[],
  properties: DeckProperties,
  walls: readonly Edge[],
): Footing[] {
  const groups = new Set<BearingGroup>();
  // No footing exceeds the margin in diameter. A merged group is deleted from `groups` only.
  const groupsByX = new IntervalIndex<BearingGroup>(MAX_SHARED_DIAMETER_MM);
  const addGroup = (group: BearingGroup): void => {
    for (const other of groupsByX.getCandidates(group.center.x)) {
      if (!doGroupsOverlap(other, group) || !groups.has(other)) continue;
      const shared = createGroup([...other.bearings, ...group.bearings], properties, walls);
      if (shared.diameterMm > MAX_SHARED_DIAMETER_MM || isGroupUnderWall(shared, walls)) continue;
      groups.delete(other);
      addGroup(shared);
      return;
    }
    groups.add(group);
    groupsByX.addItem(group, group.center.x);
  };
  for (const bearing of bearings) addGroup(createGroup([bearing], properties, walls));

  return [...groups].map((group, index) => ({
    id: `footing-${index}`,
    center: group.center,
    diameterMm: group.diameterMm,
    thicknessMm: group.thicknessMm,
    depthMm: properties.footingDepthMm,
    topMm: group.bearings[0].baseMm,
    tributaryAreaMm2: group.tributaryAreaMm2,
    postIds: group.bearings.filter((bearing) => bearing.post).map((bearing) => bearing.id),
  }));
}
