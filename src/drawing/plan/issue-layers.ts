import { drawFootings, drawMembers } from './structure-layers';
import type { Severity } from '../../engine/checks/issue';
import type { PlanFraming } from '../../engine/framing/framing';
import type { Segment } from '../../engine/geometry/segment';
import type { DrawingPath, Paint } from '../drawing';
import type { Viewport } from '../viewport';

/** The members and footings of one issue group, and the text that labels them. */
export type IssueHighlight = { memberIds: ReadonlySet<string>; severity: Severity; text: string };

const FOOTING_FILL_OPACITY = 0.2;

/** Draws the footings and the members whose id is in `ids`. */
export function drawMarkedParts(
  { members, footings }: PlanFraming,
  ids: ReadonlySet<string>,
  viewport: Viewport,
  paint: Paint,
): DrawingPath[] {
  const isMarked = ({ id }: { id: string }): boolean => ids.has(id);
  return [
    drawFootings(footings.filter(isMarked), viewport, {
      ...paint,
      fillOpacity: FOOTING_FILL_OPACITY,
    }),
    drawMembers(members.filter(isMarked), viewport, paint),
  ];
}

/** Returns the plan centerline of each part in `ids`. It has no length for a post or footing. */
export function getMarkedSegments(
  { members, footings }: PlanFraming,
  ids: ReadonlySet<string>,
): Segment[] {
  return [
    ...members.filter(({ id }) => ids.has(id)),
    ...footings
      .filter(({ id }) => ids.has(id))
      .map(({ center }) => ({ start: center, end: center })),
  ];
}
