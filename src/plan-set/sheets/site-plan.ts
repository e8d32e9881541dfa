import { createLegend } from './legend';
import { createPlanView, drawPlanSheet } from './plan-view';
import { getBoxCorners } from '../../drawing/boxes';
import { drawPolygons, drawSegments } from '../../drawing/paths';
import { drawHouse } from '../../drawing/plan/house-layers';
import type { PlanModel } from '../../drawing/plan/plan-model';
import { drawLandings, drawTreads } from '../../drawing/plan/stair-layers';
import { clipPolygonToConvex } from '../../engine/geometry/convex';
import { getEdgePoint } from '../../engine/geometry/edge-coordinates';
import { getDotProduct, movePoint, subtractPoints, type Point } from '../../engine/geometry/point';
import { getArea, getEdges, type Edge } from '../../engine/geometry/polygon';
import type { Segment } from '../../engine/geometry/segment';
import { formatArea, formatExactLength } from '../../engine/units/format';
import { TOLERANCE_MM, type Units } from '../../engine/units/units';
import type { Lot } from '../../protocol/plan-details-schema';
import { LABEL_STYLES } from '../annotation/annotator';
import { getLotBounds } from '../lot';
import { COLORS, PAINTS, scalePaint } from '../page/sheet-theme';
import { createNotesTable, createValueTable, type Table } from '../page/tables';
import type { PlanSetInput, SheetDraft } from '../sheet-draft';

/** In the order of the edges of `getBoxCorners`. */
const LOT_LINE_NAMES = ['Front', 'Right', 'Rear', 'Left'];
const HOUSE_PAINT = { fill: COLORS.shade, stroke: COLORS.muted, strokeWidth: 0.5 };
const LOT_LINE_PAINT = { ...PAINTS.outline, strokeDasharray: '10 2 2 2' };
/** The space in points around the lot for its dimensions and the names of its lines. */
const LOT_EXTENT = { minX: -70, minY: -34, maxX: 56, maxY: 20 };
const DIMENSION_OFFSET_PT = 26;
const LABEL_CLEARANCE_PT = 5;

/** Returns the shortest line from the deck to `lotLine`. */
function measureSetback(vertices: readonly Point[], lotLine: Edge): Segment & { lengthMm: number } {
  const getGapMm = (vertex: Point): number =>
    getDotProduct(subtractPoints(lotLine.start, vertex), lotLine.outwardNormal);
  // Among equally near corners, the one furthest from the house keeps the line clear of its wall.
  const [start] = [...vertices].sort((a, b) => Math.round(getGapMm(a) - getGapMm(b)) || b.y - a.y);
  const lengthMm = getGapMm(start);
  return { start, end: movePoint(start, lotLine.outwardNormal, lengthMm), lengthMm };
}

/** Gives the distance of the deck, and that of the stairs where they are nearer. */
function listSetbackRows(
  { design, framing }: PlanModel,
  lotLine: Edge,
  units: Units,
): [string, string][] {
  const name = LOT_LINE_NAMES[lotLine.index];
  const stairCorners = framing.stairFlights.flatMap(({ footprint }) => footprint);
  const deckMm = measureSetback(design.vertices, lotLine).lengthMm;
  const nearestMm = measureSetback([...design.vertices, ...stairCorners], lotLine).lengthMm;
  const rows: [string, string][] = [[name, formatExactLength(deckMm, units)]];
  if (nearestMm < deckMm - TOLERANCE_MM) {
    rows.push([`${name}, from stairs`, formatExactLength(nearestMm, units)]);
  }
  return rows;
}

function createSiteTables(plan: PlanModel, lot: Lot, lotLines: Edge[], units: Units): Table[] {
  return [
    createValueTable('Lot', [
      ['Width', formatExactLength(lot.widthMm, units)],
      ['Depth', formatExactLength(lot.depthMm, units)],
      ['Lot area', formatArea(lot.widthMm * lot.depthMm, units)],
      ['Deck area', formatArea(getArea(plan.design.vertices), units)],
    ]),
    createValueTable(
      'Deck to lot lines',
      lotLines.flatMap((line) => listSetbackRows(plan, line, units)),
    ),
    createLegend([
      { symbol: 'bar', paint: PAINTS.decking, text: 'Proposed deck' },
      plan.house !== null && {
        symbol: 'bar',
        paint: HOUSE_PAINT,
        text: 'Existing house. Only its wall at the deck is measured',
      },
      { symbol: 'line', paint: LOT_LINE_PAINT, text: 'Lot line' },
    ]),
    createNotesTable('Notes', [
      'Drawn from distances that the author entered. This is not a survey.',
      'Add north, the street, easements, wells, septic systems and other buildings where your building department asks for them.',
    ]),
  ];
}

/** The deck must be inside `lot`. */
export function createSitePlan({ units }: PlanSetInput, plan: PlanModel, lot: Lot): SheetDraft {
  const { design, framing, house } = plan;
  const corners = getBoxCorners(getLotBounds(design, lot));
  const lotLines = getEdges(corners);
  const [frontLine, , rearLine, leftLine] = lotLines;
  const setbacks = lotLines.map((line) => measureSetback(design.vertices, line));
  const wings = (house?.wings ?? [])
    .map((wing) => clipPolygonToConvex(wing, corners))
    .filter((wing) => wing.length > 0);
  const view = createPlanView(
    corners.map((anchor) => ({ anchor, extent: LOT_EXTENT })),
    createSiteTables(plan, lot, lotLines, units),
    units,
  );
  const { viewport, annotator } = view;

  for (const line of [frontLine, leftLine]) {
    annotator.addDimension(
      formatExactLength(line.lengthMm, units),
      line,
      line.outwardNormal,
      DIMENSION_OFFSET_PT,
    );
  }
  setbacks.forEach((setback, index) => {
    if (setback.lengthMm <= TOLERANCE_MM) return;
    annotator.addDimension(
      formatExactLength(setback.lengthMm, units),
      setback,
      lotLines[index].direction,
      0,
    );
  });
  for (const line of [frontLine, rearLine]) {
    annotator.addTag(
      `${LOT_LINE_NAMES[line.index]} lot line`.toUpperCase(),
      getEdgePoint(line, line.lengthMm / 2, 0),
      {
        style: LABEL_STYLES.plain,
        direction: line.outwardNormal,
        clearance: LABEL_CLEARANCE_PT,
      },
    );
  }
  annotator.addAreaLabel('DECK', design.vertices);
  if (wings.length > 0) annotator.addAreaLabel('HOUSE', wings[0]);

  return drawPlanSheet('Site plan', view, [
    ...drawHouse(wings, viewport, HOUSE_PAINT),
    drawLandings(framing.stairFlights, viewport, scalePaint(PAINTS.concrete, viewport)),
    drawTreads(framing.stairFlights, viewport, scalePaint(PAINTS.decking, viewport)),
    drawPolygons([design.vertices], viewport, { ...PAINTS.decking, ...PAINTS.outline }),
    drawSegments(lotLines, viewport, LOT_LINE_PAINT),
  ]);
}
