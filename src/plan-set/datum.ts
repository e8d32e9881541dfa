import { findLongestHouseEdge, getHouseEdgeEnds } from '../drawing/plan/house-layers';
import type { PlanModel } from '../drawing/plan/plan-model';
import { getBounds } from '../engine/geometry/bounds';
import { getOffset, getStation, type Line } from '../engine/geometry/line';
import { getPerpendicular, type Point } from '../engine/geometry/point';
import { formatExactLength } from '../engine/units/format';
import { TOLERANCE_MM, type Units } from '../engine/units/units';

/**
 * Returns the line from which a crew measures: X runs along it and Y away from it. It is the house
 * wall from its leftmost deck corner, or the back of the bounding box of a freestanding deck.
 */
export function getDatum(plan: PlanModel): Line {
  const wall = findLongestHouseEdge(plan);
  if (!wall) {
    const { minX, minY } = getBounds(plan.design.vertices);
    return { origin: { x: minX, y: minY }, direction: { x: 1, y: 0 } };
  }
  const direction = getPerpendicular(wall.outwardNormal);
  const wallLine = { origin: wall.start, direction };
  // A vertex or a notch can divide one wall into several house edges.
  const [origin] = getHouseEdgeEnds(plan)
    .filter((point) => Math.abs(getOffset(wallLine, point)) <= TOLERANCE_MM)
    .sort((a, b) => getStation(wallLine, a) - getStation(wallLine, b));
  return { origin, direction };
}

export function describeDatum({ house }: PlanModel): string {
  return house
    ? 'The origin is the deck’s leftmost corner on the face of the house wall. X runs along that wall, and Y square to it.'
    : 'The origin is where string lines along the back and the left side of the deck cross. X runs along the back line, and Y square to it.';
}

export function formatCoordinates(point: Point, datum: Line, units: Units): string[] {
  return [getStation(datum, point), getOffset(datum, point)].map((valueMm) =>
    formatExactLength(valueMm, units),
  );
}
