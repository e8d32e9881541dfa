import { getDeckingDirection } from '../../engine/decking/generate-decking';
import type { DeckProperties } from '../../engine/design/deck-design';
import type { Footing, Zone } from '../../engine/framing/framing';
import { clipLineToPolygon } from '../../engine/geometry/clipping';
import { getExtent } from '../../engine/geometry/convex';
import { getLinePoint } from '../../engine/geometry/line';
import { getPerpendicular } from '../../engine/geometry/point';
import type { Segment } from '../../engine/geometry/segment';
import { DECKING_GAP_MM, DECKING_WIDTH_MM } from '../../engine/members/lumber';
import type { FramingMember, MemberType } from '../../engine/members/member';
import { getMemberFootprint } from '../../engine/members/member-prism';
import type { DrawingPath, Paint } from '../drawing';
import { drawCircles, drawPolygons, drawSegments } from '../paths';
import type { Viewport } from '../viewport';

const DECKING_PITCH_MM = DECKING_WIDTH_MM + DECKING_GAP_MM;

export function filterMembers(
  members: readonly FramingMember[],
  ...types: MemberType[]
): FramingMember[] {
  return members.filter((member) => types.includes(member.type));
}

/** Draws the polygon that each member covers in plan. */
export function drawMembers(
  members: readonly FramingMember[],
  viewport: Viewport,
  paint: Paint,
): DrawingPath {
  return drawPolygons(members.map(getMemberFootprint), viewport, paint);
}

export function drawFootings(
  footings: readonly Footing[],
  viewport: Viewport,
  paint: Paint,
): DrawingPath {
  const circles = footings.map(({ center, diameterMm }) => ({ center, radius: diameterMm / 2 }));
  return drawCircles(circles, viewport, paint);
}

/** Hatches each zone in the direction and at the pitch of its deck boards. */
export function drawDecking(
  zones: readonly Zone[],
  properties: DeckProperties,
  viewport: Viewport,
  paint: Paint,
): DrawingPath {
  const seams: Segment[] = [];
  for (const zone of zones) {
    const axis = { origin: { x: 0, y: 0 }, direction: getDeckingDirection(zone, properties) };
    const extent = getExtent(zone.vertices, getPerpendicular(axis.direction));
    for (
      let offsetMm = extent.min + DECKING_PITCH_MM;
      offsetMm < extent.max;
      offsetMm += DECKING_PITCH_MM
    ) {
      for (const { min, max } of clipLineToPolygon(zone.vertices, axis.direction, offsetMm)) {
        seams.push({
          start: getLinePoint(axis, min, offsetMm),
          end: getLinePoint(axis, max, offsetMm),
        });
      }
    }
  }
  return drawSegments(seams, viewport, paint);
}
