/** A zone is framed in local coordinates, rotated so that its joists are parallel to y. */
import type { BoundaryEdge } from './boundary';
import type { ZoneBoundary } from './zones';
import { getLinePoint, getOffset, getStation, type Line } from '../geometry/line';
import { getDirection, getPerpendicular, type Point } from '../geometry/point';
import type { Segment } from '../geometry/segment';
import { MM_PER_INCH, TOLERANCE_MM } from '../units/units';

/** An edge in local coordinates. The interior is at positive offsets from its line. */
export type ZoneEdge = Segment &
  Line & {
    /** A 'side' is parallel to the joists. Every other edge carries them on a ledger or a beam. */
    role: 'side' | 'ledger' | 'beam';
    /** True when another zone lies beyond the edge. */
    isShared: boolean;
    isHouse: boolean;
    /** True when the edge is within MAX_STEEP_ANGLE_RAD of the joists' direction. */
    isSteep: boolean;
    /** True when the edge is perpendicular to the joists. */
    isSquare: boolean;
  };

const MAX_STEEP_ANGLE_RAD = (25 * Math.PI) / 180;
/** Decking may overhang an end joist this far, so an edge skewed by no more needs no beam. */
const MAX_SIDE_SKEW_MM = 1.25 * MM_PER_INCH;
const MAX_SQUARE_SKEW_MM = 2.5 * TOLERANCE_MM;
/** Below cos(45 degrees), so that rounding cannot flip the axis of a diagonal zone. */
const MIN_AXIS_COMPONENT = 0.7;
const STEPS_PER_MM = 1e7;

/**
 * Returns the local x axis. It points toward +x or +y, so layout starts at the minimum coordinate.
 */
export function createLayoutAxis({ edges, joistDirection }: ZoneBoundary): Line {
  const { x, y } = getPerpendicular(joistDirection);
  const sign = Math.sign(Math.abs(x) > MIN_AXIS_COMPONENT ? x : y);
  return { origin: edges[0].start, direction: { x: x * sign, y: y * sign } };
}

/** Rounding makes the local coordinates, and so every comparison, independent of translation. */
function convertPointToLocal(axis: Line, point: Point): Point {
  return {
    x: Math.round(getStation(axis, point) * STEPS_PER_MM) / STEPS_PER_MM,
    y: Math.round(getOffset(axis, point) * STEPS_PER_MM) / STEPS_PER_MM,
  };
}

export function convertPointToDesign(axis: Line, { x, y }: Point): Point {
  return getLinePoint(axis, x, y);
}

export function convertVectorToDesign({ direction }: Line, { x, y }: Point): Point {
  return { x: direction.x * x - direction.y * y, y: direction.y * x + direction.x * y };
}

export function isDirectionSteep(direction: Point): boolean {
  return Math.abs(direction.x) < Math.sin(MAX_STEEP_ANGLE_RAD);
}

export function createZoneEdge(edge: BoundaryEdge, axis: Line): ZoneEdge {
  const start = convertPointToLocal(axis, edge.start);
  const end = convertPointToLocal(axis, edge.end);
  const isShared = edge.kind === 'shared';
  const isHouse = edge.kind === 'house';
  if (Math.abs(end.x - start.x) <= MAX_SIDE_SKEW_MM) {
    const direction = { x: 0, y: end.y > start.y ? 1 : -1 };
    const innerX = direction.y > 0 ? Math.min(start.x, end.x) : Math.max(start.x, end.x);
    const origin = { x: innerX, y: start.y };
    return {
      start,
      end,
      origin,
      direction,
      role: 'side',
      isShared,
      isHouse,
      isSteep: false,
      isSquare: false,
    };
  }
  const direction = getDirection(start, end);
  const role = edge.kind === 'house' ? 'ledger' : 'beam';
  const isSteep = isDirectionSteep(direction);
  const isSquare = Math.abs(end.y - start.y) <= MAX_SQUARE_SKEW_MM;
  return { start, end, origin: start, direction, role, isShared, isHouse, isSteep, isSquare };
}
