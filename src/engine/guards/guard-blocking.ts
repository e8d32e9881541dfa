import { GUARD_POST_WIDTH_MM } from './guard-dimensions';
import { TOUCH_EPSILON_MM } from './post-positions';
import { HALF_THICKNESS_MM } from '../framing/frame-settings';
import type { Zone } from '../framing/framing';
import { getExtent } from '../geometry/convex';
import { getLinePoint, type Line } from '../geometry/line';
import { getPerpendicular, movePoint } from '../geometry/point';
import { isPointInPolygon } from '../geometry/polygon';
import type { Segment } from '../geometry/segment';
import { getStationsInStrip, selectSegmentsInStrip } from '../geometry/strip';
import { LAYOUT_SPACINGS_MM } from '../members/lumber';
import type { FramingMember } from '../members/member';
import { getMemberFootprint } from '../members/member-prism';
import { TOLERANCE_MM } from '../units/units';

/**
 * Returns the centerline of a block through line.origin between the two adjacent `members`,
 * or null unless both are joists at least a post's width apart.
 */
function fitBlock(line: Line, members: readonly FramingMember[]): Segment | null {
  const crossings = members
    .flatMap((member) => {
      const stations = getStationsInStrip(
        getMemberFootprint(member),
        line,
        HALF_THICKNESS_MM - TOUCH_EPSILON_MM,
      );
      return stations ? { ...stations, type: member.type } : [];
    })
    .sort((a, b) => a.min - b.min);

  const previous = crossings.findLast(({ min }) => min < TOUCH_EPSILON_MM);
  const next = crossings.find(({ min }) => min >= TOUCH_EPSILON_MM);
  if (previous?.type !== 'joist' || next?.type !== 'joist') return null;
  if (next.min - previous.max < GUARD_POST_WIDTH_MM - TOLERANCE_MM) return null;
  return { start: getLinePoint(line, previous.max), end: getLinePoint(line, next.min) };
}

/**
 * Returns the centerline of a block that lies against `post` between two joists, or null where
 * neither side has room. It stops the edge member from rotating under the guard (IRC R507.10.1).
 */
export function layoutPostBlock(
  post: FramingMember,
  zones: readonly Zone[],
  obstacles: readonly FramingMember[],
): Segment | null {
  const zone = zones.find(({ vertices }) => isPointInPolygon(post.start, vertices));
  if (!zone) return null;

  const { joistDirection } = zone;
  const direction = getPerpendicular(joistDirection);
  const bayLine = { origin: post.start, direction: joistDirection };
  const members = selectSegmentsInStrip(obstacles, bayLine, LAYOUT_SPACINGS_MM[610]);
  const { min, max } = getExtent(getMemberFootprint(post), joistDirection);
  const distanceMm = (max - min) / 2 + HALF_THICKNESS_MM;
  return (
    fitBlock({ origin: movePoint(post.start, joistDirection, -distanceMm), direction }, members) ??
    fitBlock({ origin: movePoint(post.start, joistDirection, distanceMm), direction }, members)
  );
}
