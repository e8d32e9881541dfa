import type { PlanModel } from './plan-model';
import type { PlanColors } from './plan-theme';
import { drawStairArrows, drawTreads } from './stair-layers';
import { drawDecking, drawFootings, drawMembers } from './structure-layers';
import { FRAMING_THICKNESS_MM } from '../../engine/members/lumber';
import type { FramingMember, MemberType } from '../../engine/members/member';
import type { DrawingPath } from '../drawing';
import { drawPolygons, drawSegments } from '../paths';
import type { Viewport } from '../viewport';

/** Draws the deck's surface, stairs and guards, and the optional `layers`. */
export function drawDeck(
  { design, framing, guards }: PlanModel,
  viewport: Viewport,
  colors: PlanColors,
  layers: Record<'framing' | 'decking', boolean>,
): DrawingPath[] {
  const { members, footings } = layers.framing ? framing : { members: [], footings: [] };
  const membersByType: Partial<Record<MemberType, FramingMember[]>> = {};
  for (const member of members) (membersByType[member.type] ??= []).push(member);
  // The stroke keeps a member visible at a scale where it is less than a point wide.
  const drawLumber = (color: string, ...types: MemberType[]): DrawingPath =>
    drawMembers(
      types.flatMap((type) => membersByType[type] ?? []),
      viewport,
      { fill: color, stroke: color, strokeWidth: 0.75 },
    );
  const deckingZones = layers.decking ? framing.zones : [];
  return [
    drawPolygons([design.vertices], viewport, { fill: colors.deckFill }),
    drawPolygons(
      framing.stairFlights.map((flight) => flight.footprint),
      viewport,
      { fill: colors.deckFill },
    ),
    drawFootings(footings, viewport, {
      fill: colors.fill,
      stroke: colors.textMuted,
      strokeWidth: 1,
      strokeDasharray: '3 3',
    }),
    drawTreads(framing.stairFlights, viewport, {
      stroke: colors.textMuted,
      strokeWidth: 1,
    }),
    drawStairArrows(framing.stairFlights, viewport, { stroke: colors.text, strokeWidth: 1.25 }),
    drawSegments(membersByType.blocking ?? [], viewport, {
      stroke: colors.joist,
      strokeOpacity: 0.6,
      strokeWidth: FRAMING_THICKNESS_MM * viewport.scale,
    }),
    drawLumber(colors.beam, 'beam', 'stair_header'),
    drawLumber(colors.joist, 'joist', 'rim'),
    { ...drawLumber(colors.ledger, 'ledger'), strokeWidth: 5 },
    drawLumber(colors.text, 'post', 'stair_post'),
    drawPolygons(
      deckingZones.map((zone) => zone.vertices),
      viewport,
      { fill: colors.joist, fillOpacity: 0.8 },
    ),
    drawDecking(deckingZones, design.properties, viewport, {
      stroke: colors.beam,
      strokeOpacity: 0.55,
      strokeWidth: 0.75,
    }),
    drawSegments(guards, viewport, {
      stroke: colors.textMuted,
      strokeWidth: 1.5,
      strokeDasharray: '1.5 3',
    }),
  ];
}
