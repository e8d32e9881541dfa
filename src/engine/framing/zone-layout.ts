import { createFreeEnd, isBeamSquare, type Beam } from './beam';
import { getSetbackY } from './beam-rows';
import { layoutBeamBlocking, layoutMidSpanBlocking } from './blocking';
import { layoutEdgeBeams, type EdgeBeam } from './edge-beams';
import type { FrameSettings } from './frame-settings';
import { layoutInteriorBeams } from './interior-beams';
import { layoutJoistLines, type JoistLine } from './joist-lines';
import { findJoistSpans, type JoistSpan } from './joist-spans';
import { layoutPerimeter, type Perimeter } from './perimeter';
import { planBeamRows } from './setbacks';
import { createZoneEdge, createLayoutAxis } from './zone-edges';
import type { ZoneBoundary } from './zones';
import type { Line } from '../geometry/line';
import { getDirection, getDistance } from '../geometry/point';
import type { Segment } from '../geometry/segment';
import { reverseVector } from '../geometry/vector';
import { TOLERANCE_MM } from '../units/units';

/** The frame of one zone, in the local coordinates of `axis`. */
export type ZoneLayout = {
  axis: Line;
  perimeter: Perimeter;
  joistLines: JoistLine[];
  joistSpans: JoistSpan[];
  beams: Beam[];
  blocks: Segment[];
};

/** Returns `beam` moved to setbackMm from its edge and running toward +x. */
function setBackBeam(beam: EdgeBeam, setbackMm: number, settings: FrameSettings): Beam {
  const { start, end, spanDirection } = beam;
  const y = getSetbackY(beam, setbackMm, settings);
  return {
    start: createFreeEnd({ x: Math.min(start.point.x, end.point.x), y }),
    end: createFreeEnd({ x: Math.max(start.point.x, end.point.x), y }),
    direction: { x: 1, y: 0 },
    spanDirection,
  };
}

function orientBeam({ start, end, direction, spanDirection }: Beam): Beam {
  return direction.x > 0
    ? { start, end, direction, spanDirection }
    : { start: end, end: start, direction: reverseVector(direction), spanDirection };
}

/** Joins the beams that are square to the joists where one starts at the end of another. */
function mergeCollinearBeams(beams: readonly Beam[]): Beam[] {
  const squareBeams = beams.filter(isBeamSquare).map(orientBeam);
  const merged: Beam[] = [];
  for (const beam of squareBeams.sort((a, b) => Math.round(a.start.point.x - b.start.point.x))) {
    const previous = merged.find(
      ({ end }) => getDistance(end.point, beam.start.point) <= TOLERANCE_MM,
    );
    if (previous) {
      previous.end = beam.end;
      previous.direction = getDirection(previous.start.point, beam.end.point);
      previous.spanDirection ??= beam.spanDirection;
    } else {
      merged.push(beam);
    }
  }
  return [...merged, ...beams.filter((beam) => !isBeamSquare(beam))];
}

export function layoutZone(zone: ZoneBoundary, settings: FrameSettings): ZoneLayout {
  const axis = createLayoutAxis(zone);
  const edges = zone.edges.map((edge) => createZoneEdge(edge, axis));
  const perimeter = layoutPerimeter(edges, settings);
  const { boards, faces } = perimeter;
  const edgeBeams = layoutEdgeBeams(edges, boards, settings);
  const joistLines = layoutJoistLines(edges, faces, settings.joistSpacingMm);
  const spans = findJoistSpans(joistLines, faces, edgeBeams, settings.beamWidthMm);
  const plan = planBeamRows(spans, edgeBeams, settings);

  const insetBeams = edgeBeams.filter((beam) => !plan.setbacks.has(beam));
  const setbackBeams = Array.from(plan.setbacks, ([beam, setbackMm]) =>
    setBackBeam(beam, setbackMm, settings),
  );
  const interiorBeams = layoutInteriorBeams(
    plan,
    edges,
    [...insetBeams, ...setbackBeams],
    settings,
  );
  const rowBeams = [...setbackBeams, ...interiorBeams];

  // Hangers restrain the joists at a flush beam, and the rim does so over an inset beam.
  const blockedBeams = settings.isFlush ? [] : rowBeams;
  const blocks = [
    ...blockedBeams.flatMap((beam) => layoutBeamBlocking(beam, plan.spans, faces)),
    ...layoutMidSpanBlocking(plan.spans, faces),
  ];
  return {
    axis,
    perimeter,
    joistLines,
    joistSpans: plan.spans,
    beams: mergeCollinearBeams([...insetBeams, ...rowBeams]),
    blocks,
  };
}
