import type { PlanModel } from './plan-model';
import { doBoundsOverlap, getBounds, type Bounds } from '../../engine/geometry/bounds';
import { getEdgePoint } from '../../engine/geometry/edge-coordinates';
import {
  getDotProduct,
  interpolatePoints,
  movePoint,
  subtractPoints,
  type Point,
} from '../../engine/geometry/point';
import { getEdges, isPointInPolygon, type Edge } from '../../engine/geometry/polygon';
import { formatExactLength } from '../../engine/units/format';
import type { Units } from '../../engine/units/units';
import type { DimensionLine } from '../dimension-lines';
import type { Label, LabelStyle } from '../drawing';
import { createLabel, getLabelBounds, type LabelLayout } from '../labels';
import { convertToView, type FitItem, type Viewport } from '../viewport';

export type EdgeDimension = DimensionLine & { edgeIndex: number; label: Label };

export type EdgeDimensionOptions = {
  units: Units;
  style: LabelStyle;
  /** Distance in points between an edge and the box of its label. */
  gap: number;
  /** An edge of fewer points has no dimension, unless it has priority. Default: 0. */
  minEdgeLength?: number;
  /** These edges are placed first, in this order. The others follow by descending length. */
  priorityEdgeIndexes?: readonly number[];
};

const ORIGIN: Point = { x: 0, y: 0 };
/** Positions of a label along its line, in order of preference. */
const LABEL_FRACTIONS = [0.5, 0.3, 0.7];

/** Returns half the size of the box of `label`, measured along the unit vector `axis`. */
function getHalfExtent({ width, height }: Label, axis: Point): number {
  return (Math.abs(axis.x) * width + Math.abs(axis.y) * height) / 2;
}

function getStairRunMm({ framing }: PlanModel, edge: Edge): number {
  return framing.stairFlights.find((flight) => flight.edgeIndex === edge.index)?.totalRunMm ?? 0;
}

/** Returns the label of `edge`, positioned relative to a point on the edge. */
function createEdgeLabel(edge: Edge, { units, style, gap }: EdgeDimensionOptions): Label {
  const label = createLabel(formatExactLength(edge.lengthMm, units), ORIGIN, style);
  const offset = gap + getHalfExtent(label, edge.outwardNormal);
  return { ...label, center: movePoint(ORIGIN, edge.outwardNormal, offset) };
}

/** Returns the space that the labels need at their preferred positions. */
export function getDimensionFitItems(model: PlanModel, options: EdgeDimensionOptions): FitItem[] {
  return model.edges.map((edge) => ({
    anchor: getEdgePoint(edge, edge.lengthMm / 2, getStairRunMm(model, edge)),
    extent: getLabelBounds(createEdgeLabel(edge, options)),
  }));
}

/**
 * Places a dimension outside each edge and beyond its stairs, or else inside the edge. A label
 * touches no other label, edge or stair; an edge without room for its label is omitted.
 */
export function layoutEdgeDimensions(
  model: PlanModel,
  viewport: Viewport,
  layout: LabelLayout,
  options: EdgeDimensionOptions,
): EdgeDimension[] {
  const { minEdgeLength = 0, priorityEdgeIndexes = [] } = options;
  const [outline, ...stairs] = [
    model.design.vertices,
    ...model.framing.stairFlights.map((flight) => flight.footprint),
  ].map((polygon) => polygon.map((point) => convertToView(point, viewport)));
  const borders = [outline, ...stairs]
    .flatMap(getEdges)
    .map((edge) => ({ edge, bounds: getBounds([edge.start, edge.end]) }));

  function isLabelClear(label: Label, isInside: boolean): boolean {
    const labelBounds = getLabelBounds(label);
    const isOnBorder = ({ edge, bounds }: { edge: Edge; bounds: Bounds }): boolean =>
      doBoundsOverlap(labelBounds, bounds) &&
      Math.abs(getDotProduct(subtractPoints(label.center, edge.start), edge.outwardNormal)) <
        getHalfExtent(label, edge.outwardNormal);
    return (
      layout.isFree(labelBounds) &&
      !borders.some(isOnBorder) &&
      isPointInPolygon(label.center, outline) === isInside &&
      !stairs.some((stair) => isPointInPolygon(label.center, stair))
    );
  }

  function placeDimension(edge: Edge): EdgeDimension | null {
    const { index: edgeIndex, outwardNormal } = edge;
    const measured = { start: outline[edgeIndex], end: outline[(edgeIndex + 1) % outline.length] };
    const relativeLabel = createEdgeLabel(edge, options);
    const nearOffset = getDotProduct(relativeLabel.center, outwardNormal);
    const farOffset = nearOffset + getStairRunMm(model, edge) * viewport.scale;
    for (const offset of [farOffset, -nearOffset]) {
      const line = {
        start: movePoint(measured.start, outwardNormal, offset),
        end: movePoint(measured.end, outwardNormal, offset),
      };
      for (const fraction of LABEL_FRACTIONS) {
        const label = {
          ...relativeLabel,
          center: interpolatePoints(line.start, line.end, fraction),
        };
        if (!isLabelClear(label, offset < 0)) continue;
        layout.reserveBounds(getLabelBounds(label));
        return { edgeIndex, measured, line, label };
      }
    }
    return null;
  }

  const otherEdges = model.edges
    .filter(
      ({ index, lengthMm }) =>
        !priorityEdgeIndexes.includes(index) && lengthMm * viewport.scale >= minEdgeLength,
    )
    .sort((a, b) => Math.round(b.lengthMm - a.lengthMm) || a.index - b.index);
  return [...priorityEdgeIndexes.map((edgeIndex) => model.edges[edgeIndex]), ...otherEdges].flatMap(
    (edge) => placeDimension(edge) ?? [],
  );
}
