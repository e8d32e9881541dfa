/** Composes the layers into the plan that the Designer and the Check screen show. */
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
  placeProblemLabel,
  placeWidthLabel,
  type CalloutContext,
} from './plan-callouts';
import type { PlanModel } from './plan-model';
import { DIMENSION_GAP, type PlanTheme } from './plan-theme';
import { drawStairArrows, drawTreads } from './stair-layers';
import { drawDecking, drawFootings, drawMembers } from './structure-layers';
import { FRAMING_THICKNESS_MM } from '../../engine/members/lumber';
import type { FramingMember, MemberType } from '../../engine/members/member';
import type { Units } from '../../engine/units/units';
import { drawDimensionLines, drawExtensionLines } from '../dimension-lines';
import type { Drawing, DrawingPath } from '../drawing';
import { getLabelBounds, LabelLayout } from '../labels';
import { drawPolygons, drawSegments } from '../paths';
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

const TICK_LENGTH = 10;
const MIN_DIMENSIONED_LENGTH = 28;

function drawDeck(
  { design, framing, guards }: PlanModel,
  viewport: Viewport,
  { theme: { colors }, layers }: PlanOptions,
): DrawingPath[] {
  const { members, footings } = layers.framing ? framing : { members: [], footings: [] };
  const membersByType: Partial<Record<MemberType, FramingMember[]>> = {};
  for (const member of members) (membersByType[member.type] ??= []).push(member);
  // The stroke keeps a member visible at a scale where it is less than a point wide.
  const drawLumber = (color: string, ...types: MemberType[]): DrawingPath =>
    drawMembers(
      types.flatMap((type) => membersByType[type] ?? []),
      viewport,
      {
        fill: color,
        stroke: color,
        strokeWidth: 0.75,
      },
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
    drawLumber(colors.beam, 'beam'),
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

function drawCheckMarks(
  { framing }: PlanModel,
  viewport: Viewport,
  { theme: { colors }, weakMemberIds, highlight }: PlanOptions,
): DrawingPath[] {
  const paths = weakMemberIds
    ? drawMarkedParts(framing, weakMemberIds, viewport, {
        fill: colors.fail,
        stroke: colors.fail,
        strokeWidth: 1,
      })
    : [];
  if (!highlight) return paths;
  const color = colors[highlight.severity];
  return [
    ...paths,
    ...drawMarkedParts(framing, highlight.memberIds, viewport, {
      stroke: color,
      strokeOpacity: 0.2,
      strokeWidth: 8,
    }),
    ...drawMarkedParts(framing, highlight.memberIds, viewport, {
      fill: color,
      stroke: color,
      strokeWidth: 1,
    }),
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
    gap: DIMENSION_GAP,
    // With the layer off, only the selection has dimensions.
    minEdgeLength: layers.dimensions ? MIN_DIMENSIONED_LENGTH : Infinity,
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
  const problemLabels = [
    rejection && placeProblemLabel(context, rejection.message, rejection.polygon, 'fail'),
    highlight && placeHighlightLabel(context, highlight),
    ...model.blockedFlights.map(({ footprint }) =>
      placeProblemLabel(context, 'Stairs blocked', footprint, 'warn'),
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
    ...drawDeck(model, viewport, options),
    drawExtensionLines(dimensions, DIMENSION_GAP / 2, {
      stroke: colors.textMuted,
      strokeOpacity: 0.3,
      strokeWidth: 1,
    }),
    drawDimensionLines(dimensions, TICK_LENGTH, { stroke: colors.textMuted, strokeWidth: 1 }),
    drawPolygons([model.design.vertices], viewport, {
      stroke: colors.text,
      strokeWidth: 2,
      strokeOpacity: rejection ? 0.25 : 1,
    }),
    ...drawEmphasizedFlights(model.blockedFlights, viewport, colors.warn, colors.warnFill),
    ...drawCheckMarks(model, viewport, options),
    ...(overlay ? drawEditingOverlay(model, overlay, viewport, colors) : []),
  ];
  const labels = [...dimensions.map(({ label }) => label), ...noteLabels, ...problemLabels];
  return { paths, labels: labels.flatMap((label) => label ?? []), dimensions };
}
