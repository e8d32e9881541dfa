import { listInteriorPoints } from './interior-points';
import {
  addCornerMarks,
  createEdgeTable,
  createOutlineTable,
  isOutlineRectilinear,
} from './outline-table';
import {
  addEdgeDimensions,
  addHouseLabel,
  createEdgeDimensionOptions,
  drawHouseStrip,
  drawOrigin,
  getDeckFitItems,
  getEdgeDimensionFitItems,
} from './plan-layers';
import {
  createPlanView,
  drawPlanSheet,
  placeSchedule,
  type PlanSheet,
  type PlanView,
} from './plan-view';
import type { DrawingPath } from '../../drawing/drawing';
import { drawPolygons } from '../../drawing/paths';
import type { PlanModel } from '../../drawing/plan/plan-model';
import { drawLandings, drawStairArrows, drawTreads } from '../../drawing/plan/stair-layers';
import { drawDecking, drawMembers, filterMembers } from '../../drawing/plan/structure-layers';
import { createFitItems } from '../../drawing/viewport';
import type { DeckModel } from '../../engine/deck-model';
import { getDeckingDirection } from '../../engine/decking/generate-decking';
import { getConvexHull } from '../../engine/geometry/convex';
import { getEdgePoint, projectOntoEdge } from '../../engine/geometry/edge-coordinates';
import { movePoint, type Point } from '../../engine/geometry/point';
import { subtractIntervals } from '../../engine/geometry/subtract-intervals';
import { reverseVector } from '../../engine/geometry/vector';
import { groupItems } from '../../engine/materials/collections';
import { getFlightCrossLine, getFlightPoint } from '../../engine/stairs/stair-dimensions';
import { formatExactLength } from '../../engine/units/format';
import type { Units } from '../../engine/units/units';
import { LABEL_STYLES } from '../annotation/annotator';
import { drawArrow } from '../annotation/symbols';
import { describeDatum } from '../datum';
import { PAINTS, scalePaint } from '../page/sheet-theme';
import type { Table } from '../page/tables';
import type { PlanSetInput, SheetDraft } from '../sheet-draft';
import { createDeckTables, DECK_PAINT, GUARD_PAINT } from './deck-plan-tables';

const SEAM_PAINT = { stroke: '#bfae90', strokeWidth: 0.4 };
const STAIR_DIMENSION_OFFSET_PT = 13;
const MIN_STAIR_DIMENSION_LENGTH_PT = 28;
const DOWN_LABEL_OFFSET_PT = 12;
const DECKING_ARROW = { halfLength: 16, gap: 9 };
const DECKING_LABEL_FRACTIONS = [0.42, 0.3, 0.6, 0.2, 0.75];

function addDeckingArrows({ design, framing }: PlanModel, { annotator }: PlanView): DrawingPath[] {
  return framing.zones.flatMap((zone) => {
    const labelCenter = annotator.addNote(
      'DECKING',
      listInteriorPoints(zone.vertices, DECKING_LABEL_FRACTIONS),
      LABEL_STYLES.masked,
    );
    if (!labelCenter) return [];
    const direction = getDeckingDirection(zone, design.properties);
    const { halfLength, gap } = DECKING_ARROW;
    const center = {
      x: labelCenter.x,
      y: labelCenter.y + gap + halfLength * Math.abs(direction.y),
    };
    return [direction, reverseVector(direction)].flatMap((arrowDirection) =>
      drawArrow(center, movePoint(center, arrowDirection, halfLength)),
    );
  });
}

/** Gives the width of each flight, and its distance from the corners and from other flights. */
function addStairDimensions(
  { edges, framing }: PlanModel,
  { annotator, viewport }: PlanView,
  units: Units,
): void {
  for (const flights of groupItems(framing.stairFlights, ({ edgeIndex }) => edgeIndex)) {
    const edge = edges[flights[0].edgeIndex];
    for (const flight of flights) {
      const width = formatExactLength(flight.widthMm, units);
      annotator.addDimension(
        width,
        getFlightCrossLine(flight, flight.totalRunMm),
        flight.direction,
        STAIR_DIMENSION_OFFSET_PT,
      );
      annotator.addNote(
        'DN',
        [getFlightPoint(flight, flight.widthMm / 2, -DOWN_LABEL_OFFSET_PT / viewport.scale)],
        LABEL_STYLES.masked,
      );
    }
    const openings = flights.map(({ opening }) =>
      projectOntoEdge(edge, [opening.start, opening.end]),
    );
    for (const { min, max } of subtractIntervals({ min: 0, max: edge.lengthMm }, openings)) {
      if ((max - min) * viewport.scale < MIN_STAIR_DIMENSION_LENGTH_PT) continue;
      const segment = { start: getEdgePoint(edge, min, 0), end: getEdgePoint(edge, max, 0) };
      annotator.addDimension(
        formatExactLength(max - min, units),
        segment,
        edge.outwardNormal,
        STAIR_DIMENSION_OFFSET_PT,
      );
    }
  }
}

function getEaves({ roofPlanes }: DeckModel): Point[] {
  return roofPlanes.length > 0 ? getConvexHull(roofPlanes.flat()) : [];
}

/** `hasAllDimensions` is false when an edge has no free position for its dimension. */
function drawDeckPlan(
  { model, units }: PlanSetInput,
  plan: PlanModel,
  { tables, hasCornerMarks }: { tables: Table[]; hasCornerMarks: boolean },
): { sheet: SheetDraft; hasAllDimensions: boolean } {
  const { design, stairFlights, members } = model;
  const eaves = getEaves(model);
  const dimensionOptions = createEdgeDimensionOptions(units, true);
  const items = [
    ...getDeckFitItems(plan),
    ...getEdgeDimensionFitItems(plan, dimensionOptions),
    ...createFitItems([...eaves, ...stairFlights.flatMap(({ landing }) => landing)]),
  ];
  const view = createPlanView(items, tables, units);
  const { viewport } = view;

  // Labels are placed in order of importance.
  if (hasCornerMarks) addCornerMarks(plan, view);
  const dimensionCount = addEdgeDimensions(plan, view, dimensionOptions);
  addStairDimensions(plan, view, units);
  addHouseLabel(plan, view);
  const deckingArrows = addDeckingArrows(plan, view);

  const sheet = drawPlanSheet('Deck plan', view, [
    ...drawHouseStrip(plan, viewport),
    drawLandings(stairFlights, viewport, PAINTS.concrete),
    drawTreads(stairFlights, viewport, PAINTS.lumber),
    drawStairArrows(stairFlights, viewport, PAINTS.border),
    drawPolygons([design.vertices], viewport, DECK_PAINT),
    drawDecking(model.framing.zones, design.properties, viewport, scalePaint(SEAM_PAINT, viewport)),
    drawMembers(filterMembers(members, 'rail_cap', 'handrail'), viewport, GUARD_PAINT),
    drawMembers(filterMembers(members, 'railpost', 'roof_post'), viewport, PAINTS.solid),
    drawPolygons([design.vertices], viewport, PAINTS.outline),
    drawPolygons([eaves], viewport, PAINTS.hidden),
    ...deckingArrows,
    ...(hasCornerMarks ? [drawOrigin(plan, viewport)] : []),
  ]);
  return { sheet, hasAllDimensions: dimensionCount === plan.edges.length };
}

/** An outline with angled or undimensioned edges also gets a table of its corners and edges. */
export function createDeckPlan(input: PlanSetInput, plan: PlanModel): PlanSheet {
  if (isOutlineRectilinear(plan)) {
    const { sheet, hasAllDimensions } = drawDeckPlan(input, plan, {
      tables: createDeckTables(input),
      hasCornerMarks: false,
    });
    if (hasAllDimensions) return { sheet, overflow: [] };
  }
  const { tables, overflow } = placeSchedule(
    createOutlineTable(plan, input.units),
    createDeckTables(input, describeDatum(plan)),
    input.units,
  );
  return { sheet: drawDeckPlan(input, plan, { tables, hasCornerMarks: true }).sheet, overflow };
}

/** Returns a deck plan that gives every edge without referring to another sheet. */
export function createStandaloneDeckPlan(input: PlanSetInput, plan: PlanModel): SheetDraft {
  const { sheet, overflow } = createDeckPlan(input, plan);
  if (overflow.length === 0) return sheet;
  const [legend] = createDeckTables(input);
  return drawDeckPlan(input, plan, {
    tables: [createEdgeTable(plan, input.units), legend],
    hasCornerMarks: true,
  }).sheet;
}
