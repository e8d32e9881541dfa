import type { PlanModel } from './plan-model';
import { getBounds, type Bounds } from '../../engine/geometry/bounds';
import { getExtent } from '../../engine/geometry/convex';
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
import { createLabel, getHalfExtent, getLabelBounds, type LabelLayout } from '../labels';
import { convertToView, type FitItem, type Viewport } from '../viewport';

export type EdgeDimension = DimensionLine & { edgeIndex: number; label: Label };

export type EdgeDimensionOptions = {
  units: Units;
  style: LabelStyle;
  /** Distance in points between an edge and the box of its label. */
  gap: number;
  /** An edge shorter than this many points has no dimension, unless it has priority. Default: 0. */
  minEdgeLength?: number;
  /** Where labels would overlap, those of these edges take precedence, in this order. */
  priorityEdgeIndexes?: readonly number[];
  /** True when the drawing shows the landings of the stairs, which a dimension then clears. */
  hasLandings?: boolean;
};

const ORIGIN: Point = { x: 0, y: 0 };
/** Positions of a label along its line, in order of preference. */
const LABEL_FRACTIONS = [0.5, 0.3, 0.7];

function doesLabelCrossBorder(label: Label, borders: { edge: Edge; bounds: Bounds }[]): boolean {
  const { minX, minY, maxX, maxY } = getLabelBounds(label);
  // The overlap test is inlined: it runs thousands of times per drag step, and Hermes has no JIT.
  for (let index = 0; index < borders.length; index++) {
    const { bounds } = borders[index];
    if (minX >= bounds.maxX || maxX <= bounds.minX || minY >= bounds.maxY || maxY <= bounds.minY) {
      continue;
    }
    const { edge } = borders[index];
    const distance = getDotProduct(subtractPoints(label.center, edge.start), edge.outwardNormal);
    if (Math.abs(distance) < getHalfExtent(label, edge.outwardNormal)) return true;
  }
  return false;
}

function getStairRunMm({ framing }: PlanModel, edge: Edge, options: EdgeDimensionOptions): number {
  const flight = framing.stairFlights.find(({ edgeIndex }) => edgeIndex === edge.index);
  if (!flight) return 0;
  if (!options.hasLandings) return flight.totalRunMm;
  const { start, outwardNormal } = edge;
  return getExtent(flight.landing, outwardNormal).max - getDotProduct(start, outwardNormal);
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
    anchor: getEdgePoint(edge, edge.lengthMm / 2, getStairRunMm(model, edge, options)),
    extent: getLabelBounds(createEdgeLabel(edge, options)),
  }));
}

/**
 * Places a dimension outside each edge and its stairs, else inside, else a row further out.
 * A label touches no other label, edge or stair; an edge without a free position is omitted.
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

  const isLabelClear = (label: Label, isInside: boolean): boolean =>
    !doesLabelCrossBorder(label, borders) &&
    isPointInPolygon(label.center, outline) === isInside &&
    !stairs.some((stair) => isPointInPolygon(label.center, stair));

  function placeDimension(edge: Edge, trialLayout: LabelLayout): EdgeDimension | null {
    const { index: edgeIndex, outwardNormal } = edge;
    const measured = { start: outline[edgeIndex], end: outline[(edgeIndex + 1) % outline.length] };
    const relativeLabel = createEdgeLabel(edge, options);
    const nearOffset = getDotProduct(relativeLabel.center, outwardNormal);
    const farOffset = nearOffset + getStairRunMm(model, edge, options) * viewport.scale;
    const rowPitch = relativeLabel.height + options.gap;
    // Away from its edge, a label is ambiguous unless its line shows on both sides of it.
    const isLineVisible =
      (edge.lengthMm * viewport.scale) / 2 >=
      getHalfExtent(relativeLabel, edge.direction) + options.gap;
    const hasAlternatives = isLineVisible || priorityEdgeIndexes.includes(edgeIndex);
    const offsets = hasAlternatives ? [farOffset, -nearOffset, farOffset + rowPitch] : [farOffset];
    for (const offset of offsets) {
      const line = {
        start: movePoint(measured.start, outwardNormal, offset),
        end: movePoint(measured.end, outwardNormal, offset),
      };
      for (const fraction of hasAlternatives ? LABEL_FRACTIONS : LABEL_FRACTIONS.slice(0, 1)) {
        const label = {
          ...relativeLabel,
          center: interpolatePoints(line.start, line.end, fraction),
        };
        const bounds = getLabelBounds(label);
        if (!trialLayout.isFree(bounds) || !isLabelClear(label, offset < 0)) continue;
        trialLayout.reserveBounds(bounds);
        return { edgeIndex, measured, line, label };
      }
    }
    return null;
  }

  function placeDimensions(orderedEdges: Edge[]): EdgeDimension[] {
    const trialLayout = layout.clone();
    return orderedEdges.flatMap((edge) => placeDimension(edge, trialLayout) ?? []);
  }

  const priorityEdges = priorityEdgeIndexes.map((edgeIndex) => model.edges[edgeIndex]);
  const edges = model.edges
    .filter(
      (edge) => priorityEdges.includes(edge) || edge.lengthMm * viewport.scale >= minEdgeLength,
    )
    .sort((a, b) => Math.round(b.lengthMm - a.lengthMm) || a.index - b.index);
  // The first pass ignores priority, so that selecting an edge moves no label unless it must.
  let dimensions = placeDimensions(edges);
  const placedIndexes = dimensions.map(({ edgeIndex }) => edgeIndex);
  if (!priorityEdgeIndexes.every((edgeIndex) => placedIndexes.includes(edgeIndex))) {
    dimensions = placeDimensions([...new Set([...priorityEdges, ...edges])]);
  }
  for (const { label } of dimensions) layout.reserveBounds(getLabelBounds(label));
  return dimensions;
}
