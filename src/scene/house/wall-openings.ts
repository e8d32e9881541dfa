import { STORY_HEIGHT_MM, type HouseLevels } from './house-style';
import { createCenteredInterval } from '../../engine/geometry/centered-interval';
import type { Interval } from '../../engine/geometry/clipping';
import { projectOntoEdge } from '../../engine/geometry/edge-coordinates';
import { expandInterval, getIntervalCenter, splitInterval } from '../../engine/geometry/interval';
import { interpolatePoints } from '../../engine/geometry/point';
import type { Edge } from '../../engine/geometry/polygon';
import { getDistanceToSegment } from '../../engine/geometry/segment';
import { subtractIntervals } from '../../engine/geometry/subtract-intervals';
import { TOLERANCE_MM } from '../../engine/units/units';

/** A rectangle on a wall: `along` is measured from its start, and `heights` from grade. */
export type WallArea = { along: Interval; heights: Interval };
type WallOpenings = { door: WallArea | null; windows: WallArea[] };

/** A pair of French doors, or a single door on a short edge. */
const DOOR_WIDTHS_MM = [1830, 860];
const HEAD_HEIGHT_MM = 2130;
const WINDOW_WIDTH_MM = 860;
/** Keeps the sill above a guard that meets the wall. */
const WINDOW_HEIGHT_MM = 1100;
/** Wall that stays free on each side of a door, for its casing and lamps. */
const DOOR_MARGIN_MM = 450;
/** Distance from a door to the end of the deck, and from a window bay to a corner. */
const END_MARGIN_MM = 250;
/** The length of wall that a window with shutters needs, and the length that it gets by default. */
const WINDOW_BAY_MM = { min: 1700, preferred: 2700 };

function isEdgeOnWall({ start, end }: Edge, wall: Edge): boolean {
  return getDistanceToSegment(interpolatePoints(start, end, 0.5), wall) < TOLERANCE_MM;
}

function layoutDoor(wall: Edge, doorEdge: Edge, floorMm: number): WallArea | null {
  const widthMm = DOOR_WIDTHS_MM.find(
    (candidateMm) => candidateMm + 2 * END_MARGIN_MM <= doorEdge.lengthMm,
  );
  if (widthMm === undefined || !isEdgeOnWall(doorEdge, wall)) return null;
  const centerMm = getIntervalCenter(projectOntoEdge(wall, [doorEdge.start, doorEdge.end]));
  return {
    along: createCenteredInterval(centerMm, widthMm),
    heights: { min: floorMm, max: floorMm + HEAD_HEIGHT_MM },
  };
}

function layoutWindowColumns(wall: Edge, obstacles: Interval[]): Interval[] {
  return subtractIntervals(
    expandInterval({ min: 0, max: wall.lengthMm }, -END_MARGIN_MM),
    obstacles,
  )
    .filter(({ min, max }) => max - min >= WINDOW_BAY_MM.min)
    .flatMap((free) =>
      splitInterval(free, Math.max(1, Math.floor((free.max - free.min) / WINDOW_BAY_MM.preferred))),
    )
    .map((bay) => createCenteredInterval(getIntervalCenter(bay), WINDOW_WIDTH_MM));
}

/** The door is in the middle of `doorEdge`. Each story below the deck has windows too. */
export function layoutWallOpenings(
  wall: Edge,
  doorEdge: Edge,
  { floorMm, foundationTopMm }: HouseLevels,
): WallOpenings {
  const door = layoutDoor(wall, doorEdge, floorMm);
  const columns = layoutWindowColumns(
    wall,
    door ? [expandInterval(door.along, DOOR_MARGIN_MM)] : [],
  );
  const windows: WallArea[] = [];
  for (
    let headMm = floorMm + HEAD_HEIGHT_MM;
    headMm - WINDOW_HEIGHT_MM > foundationTopMm;
    headMm -= STORY_HEIGHT_MM
  ) {
    const heights = { min: headMm - WINDOW_HEIGHT_MM, max: headMm };
    windows.push(...columns.map((along) => ({ along, heights })));
  }
  return { door, windows };
}
