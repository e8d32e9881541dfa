/** Composes the layers into the plan that the Designer and the Check screen show. */
import { drawDeck } from './deck-layers';
import { layoutEdgeDimensions, type EdgeDimension } from './edge-dimensions';
import {
  drawEditingOverlay,
  drawEmphasizedFlights,
  getHandleRadius,
  getPriorityEdgeIndexes,
  type EditingOverlay,
} from './editing-layers';
import { drawHouse, extendHouseWings } from './house-layers';
import { drawMarkedParts, type IssueHighlight } from './issue-layers';
import {
  placeHighlightLabel,
  placeHouseLabel,
  placeJoistLabel,
  placeErrorLabel,
  placeWidthLabel,
  type CalloutContext,
} from './plan-callouts';
import type { PlanModel } from './plan-model';
import { DIMENSION_GAP_PT, type PlanTheme } from './plan-theme';
import type { Units } from '../../engine/units/units';
import { drawDimensionLines, drawExtensionLines } from '../dimension-lines';
import type { Drawing, DrawingPath } from '../drawing';
import { getLabelBounds, LabelLayout } from '../labels';
import { drawPolygons } from '../paths';
import { convertToView, type Viewport } from '../viewport';

export type PlanLayers = Record<'framing' | 'decking' | 'dimensions', boolean>;

export const DEFAULT_PLAN_LAYERS: PlanLayers = { framing: true, decking: false, dimensions: true };

export type PlanOptions = {
  theme: PlanTheme;
  units: Units;
  layers: PlanLayers;
  weakMemberIds?: ReadonlySet<string>;
  highlight?: IssueHighlight;
  overlay?: EditingOverlay;
};

export type PlanDrawing = Drawing & { dimensions: EdgeDimension[] };

const TICK_LENGTH_PT = 10;
const MIN_DIMENSIONED_LENGTH_PT = 28;

function drawCheckMarks(
  { framing }: PlanModel,
  viewport: Viewport,
  { theme: { colors }, weakMemberIds, highlight }: PlanOptions,
): DrawingPath[] {
  const drawSolidParts = (ids: ReadonlySet<string>, color: string): DrawingPath[] =>
    drawMarkedParts(framing, ids, viewport, { fill: color, stroke: color, strokeWidth: 1 });
  const weakPaths = weakMemberIds ? drawSolidParts(weakMemberIds, colors.weakMember) : [];
  if (!highlight) return weakPaths;

  const color = highlight.severity === 'fail' ? colors.weakMember : colors.warn;
  const haloPaint = { stroke: color, strokeOpacity: 0.2, strokeWidth: 8 };
  return [
    ...weakPaths,
    ...drawMarkedParts(framing, highlight.memberIds, viewport, haloPaint),
    ...drawSolidParts(highlight.memberIds, color),
  ];
}

function placeDimensions(
  { model, viewport, layout, theme }: CalloutContext,
  { units, layers, overlay }: PlanOptions,
): EdgeDimension[] {
  const selection = overlay?.selection ?? null;
  const dimensions = layoutEdgeDimensions(model, viewport, layout, {
    units,
    style: theme.labelStyles.plain,
    gap: DIMENSION_GAP_PT,
    // With the layer off, only the selection has dimensions.
    minEdgeLength: layers.dimensions ? MIN_DIMENSIONED_LENGTH_PT : Infinity,
    priorityEdgeIndexes: getPriorityEdgeIndexes(selection, model.edges.length),
  });
  return dimensions.map((dimension) =>
    selection?.type === 'edge' && selection.index === dimension.edgeIndex
      ? { ...dimension, label: { ...dimension.label, style: theme.labelStyles.selected } }
      : dimension,
  );
}

export function drawPlan(model: PlanModel, viewport: Viewport, options: PlanOptions): PlanDrawing {
  const { theme, units, layers, highlight, overlay } = options;
  const { colors } = theme;
  const rejection = overlay?.rejection;
  const handleSize = 2 * getHandleRadius(model, viewport);
  const layout = new LabelLayout(
    overlay?.handles.map((handle) =>
      getLabelBounds({
        center: convertToView(handle, viewport),
        width: handleSize,
        height: handleSize,
      }),
    ),
  );
  const context = { model, viewport, layout, theme };

  // Labels are placed in order of importance.
  const errorLabels = [
    rejection ? placeErrorLabel(context, rejection.message, rejection.polygon, 'fail') : null,
    highlight ? placeHighlightLabel(context, highlight) : null,
    ...model.blockedFlights.map(({ footprint }) =>
      placeErrorLabel(context, 'Stairs blocked', footprint, 'warn'),
    ),
  ];
  const dimensions = rejection ? [] : placeDimensions(context, options);
  const hasNotes = layers.dimensions && !rejection && !highlight;
  const noteLabels = [
    placeHouseLabel(context),
    hasNotes ? placeWidthLabel(context, units) : null,
    hasNotes && layers.framing ? placeJoistLabel(context, units) : null,
  ];

  const paths = [
    ...drawHouse(extendHouseWings(model), viewport, {
      fill: colors.house,
      stroke: colors.textMuted,
      strokeWidth: 2.5,
    }),
    ...drawDeck(model, viewport, colors, layers),
    drawExtensionLines(dimensions, DIMENSION_GAP_PT / 2, {
      stroke: colors.textMuted,
      strokeOpacity: 0.3,
      strokeWidth: 1,
    }),
    drawDimensionLines(dimensions, TICK_LENGTH_PT, { stroke: colors.textMuted, strokeWidth: 1 }),
    drawPolygons([model.design.vertices], viewport, {
      stroke: colors.text,
      strokeWidth: 2,
      strokeOpacity: rejection ? 0.25 : 1,
    }),
    ...drawEmphasizedFlights(model.blockedFlights, viewport, colors.warn),
    ...drawCheckMarks(model, viewport, options),
    ...(overlay ? drawEditingOverlay(model, overlay, viewport, colors) : []),
  ];
  const labels = [...dimensions.map(({ label }) => label), ...noteLabels, ...errorLabels];
  return { paths, labels: labels.filter((label) => label !== null), dimensions };
}
