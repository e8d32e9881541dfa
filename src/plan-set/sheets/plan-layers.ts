/** The layers that the deck plan, the framing plan and the footing plan share. */
import type { PlanView } from './plan-view';
import { expandBox, getBoxCorners } from '../../drawing/boxes';
import type { DrawingPath } from '../../drawing/drawing';
import { drawPolygons, drawSegments } from '../../drawing/paths';
import {
  getDimensionFitItems,
  layoutEdgeDimensions,
  type EdgeDimensionOptions,
} from '../../drawing/plan/edge-dimensions';
import {
  extendHouseWings,
  findLongestHouseEdge,
  getHouseEdgeEnds,
} from '../../drawing/plan/house-layers';
import type { PlanModel } from '../../drawing/plan/plan-model';
import { convertToView, createFitItems, type FitItem, type Viewport } from '../../drawing/viewport';
import { getBounds, getBoundsCenter } from '../../engine/geometry/bounds';
import { clipPolygonToConvex } from '../../engine/geometry/convex';
import { clipEdgeLine, getEdgePoint } from '../../engine/geometry/edge-coordinates';
import { movePoint } from '../../engine/geometry/point';
import { getEdges } from '../../engine/geometry/polygon';
import type { Units } from '../../engine/units/units';
import { LABEL_STYLES } from '../annotation/annotator';
import { getDatum } from '../datum';
import { PADDING_PT } from '../page/page-layout';
import { drawDots } from '../page/sheet-element';
import { COLORS, PAINTS } from '../page/sheet-theme';

/** The house is drawn this many points beyond the deck. */
const HOUSE_MARGIN_PT = 30;
const DIMENSION_GAP_PT = 6;
const MIN_DIMENSIONED_LENGTH_PT = 30;
const HOUSE_LABEL_CLEARANCE_PT = 20;
export const ORIGIN_PAINT = { ...PAINTS.heavy, fill: COLORS.paper };
const ORIGIN_RADIUS_PT = 3;

/** Returns the space that the deck, its stairs and the strip of house need. */
export function getDeckFitItems(plan: PlanModel): FitItem[] {
  const { design, framing } = plan;
  return [
    ...createFitItems(
      [...design.vertices, ...framing.stairFlights.flatMap(({ footprint }) => footprint)],
      PADDING_PT,
    ),
    ...createFitItems(getHouseEdgeEnds(plan), HOUSE_MARGIN_PT),
  ];
}

export function createEdgeDimensionOptions(
  units: Units,
  hasLandings: boolean,
): EdgeDimensionOptions {
  return {
    units,
    style: LABEL_STYLES.edge,
    gap: DIMENSION_GAP_PT,
    minEdgeLength: MIN_DIMENSIONED_LENGTH_PT,
    hasLandings,
  };
}

/** Returns the space of the labels, and of the ends of the lines, which an angled edge extends. */
export function getEdgeDimensionFitItems(
  plan: PlanModel,
  options: EdgeDimensionOptions,
): FitItem[] {
  return getDimensionFitItems(plan, options).flatMap((labelItem, edgeIndex) => {
    const { direction, lengthMm } = plan.edges[edgeIndex];
    const extent = getBounds([getBoundsCenter(labelItem.extent)]);
    const endItems = [-lengthMm / 2, lengthMm / 2].map((distanceMm) => ({
      anchor: movePoint(labelItem.anchor, direction, distanceMm),
      extent,
    }));
    return [labelItem, ...endItems];
  });
}

/** Returns the number of dimensions that were placed. */
export function addEdgeDimensions(
  plan: PlanModel,
  { viewport, annotator }: PlanView,
  options: EdgeDimensionOptions,
): number {
  const dimensions = layoutEdgeDimensions(plan, viewport, annotator.layout, options);
  for (const dimension of dimensions) annotator.addPlacedDimension(dimension);
  return dimensions.length;
}

/** Draws the part of the house within `margin` points of the walls at the deck. */
export function drawHouseStrip(
  plan: PlanModel,
  viewport: Viewport,
  margin = HOUSE_MARGIN_PT,
): DrawingPath[] {
  if (!plan.house) return [];

  const strip = getBoxCorners(
    expandBox(getBounds(getHouseEdgeEnds(plan)), margin / viewport.scale),
  );
  const wings = extendHouseWings(plan);
  const walls = wings.flatMap(getEdges).flatMap((edge) =>
    clipEdgeLine(edge, 0, strip)
      .filter(({ min, max }) => max > 0 && min < edge.lengthMm)
      .map(({ min, max }) => ({
        start: getEdgePoint(edge, Math.max(0, min), 0),
        end: getEdgePoint(edge, Math.min(edge.lengthMm, max), 0),
      })),
  );
  return [
    // The fill covers the inner half of each wall, and every wall inside another wing.
    drawSegments(walls, viewport, { ...PAINTS.house, fill: undefined, strokeWidth: 2 }),
    ...wings.map((wing) =>
      drawPolygons([clipPolygonToConvex(wing, strip)], viewport, PAINTS.backdrop),
    ),
  ];
}

export function addHouseLabel(plan: PlanModel, { annotator }: PlanView): void {
  const wall = findLongestHouseEdge(plan);
  if (!wall) return;
  annotator.addTag('EXISTING HOUSE', getEdgePoint(wall, wall.lengthMm / 2, 0), {
    style: LABEL_STYLES.plain,
    direction: wall.outwardNormal,
    clearance: HOUSE_LABEL_CLEARANCE_PT,
  });
}

export function drawOrigin(plan: PlanModel, viewport: Viewport): DrawingPath {
  return drawDots([convertToView(getDatum(plan).origin, viewport)], ORIGIN_RADIUS_PT, ORIGIN_PAINT);
}
