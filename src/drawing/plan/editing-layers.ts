import type { PlanModel } from './plan-model';
import { HANDLE_RADIUS, type PlanColors } from './plan-theme';
import { drawLandings, drawStairArrows, drawTreads } from './stair-layers';
import { getDirection, getDistance, movePoint, type Point } from '../../engine/geometry/point';
import type { Segment } from '../../engine/geometry/segment';
import type { StairFlight } from '../../engine/stairs/stair-flight';
import type { DrawingPath, Paint } from '../drawing';
import { drawCircles, drawPolygons, drawSegments } from '../paths';
import type { Viewport } from '../viewport';

/** What the Designer draws above the plan. */
export type EditingOverlay = {
  /** The vertices under the user's control; during an invalid move they differ from the model's. */
  handles: readonly Point[];
  selection: { type: 'vertex' | 'edge' | 'stair'; index: number } | null;
  guides: readonly Segment[];
  /** The outline or stair that an invalid move would produce, and the reason that it is invalid. */
  rejection: { polygon: readonly Point[]; message: string } | null;
};

const HALO_RADIUS = 22;
const GUIDE_OVERSHOOT = 48;

export function drawEmphasizedFlights(
  flights: readonly StairFlight[],
  viewport: Viewport,
  stroke: string,
  fill: string,
): DrawingPath[] {
  return [
    drawLandings(flights, viewport, { stroke, strokeWidth: 1, strokeDasharray: '4 4' }),
    drawTreads(flights, viewport, { fill, stroke, strokeWidth: 1.5 }),
    drawStairArrows(flights, viewport, { stroke, strokeWidth: 1.5 }),
  ];
}

function extendSegment({ start, end }: Segment, distanceMm: number): Segment {
  const direction = getDirection(start, end);
  return {
    start: movePoint(start, direction, -distanceMm),
    end: movePoint(end, direction, distanceMm),
  };
}

export function drawEditingOverlay(
  model: PlanModel,
  { handles, selection, guides, rejection }: EditingOverlay,
  viewport: Viewport,
  colors: PlanColors,
): DrawingPath[] {
  const color = rejection ? colors.fail : colors.accent;
  const filterSelected = <Item>(type: string, items: readonly Item[]): Item[] =>
    selection?.type === type ? [items[selection.index]] : [];
  const drawHandles = (centers: readonly Point[], radius: number, paint: Paint): DrawingPath =>
    drawCircles(
      centers.map((center) => ({ center, radius: radius / viewport.scale })),
      viewport,
      paint,
    );

  const selectedEdges = rejection ? [] : filterSelected('edge', model.edges);
  const selectedFlights = rejection ? [] : filterSelected('stair', model.framing.stairFlights);
  const selectedHandles = filterSelected('vertex', handles);
  const guideLines = guides
    .filter(({ start, end }) => getDistance(start, end) > 0)
    .map((guide) => extendSegment(guide, GUIDE_OVERSHOOT / viewport.scale));
  return [
    ...drawEmphasizedFlights(selectedFlights, viewport, colors.accent, colors.accentFill),
    drawPolygons(rejection ? [rejection.polygon] : [], viewport, {
      fill: colors.failFill,
      fillOpacity: 0.75,
      stroke: colors.fail,
      strokeWidth: 3,
    }),
    drawSegments(guideLines, viewport, {
      stroke: colors.accent,
      strokeWidth: 1.5,
      strokeDasharray: '6 4',
    }),
    drawSegments(selectedEdges, viewport, { stroke: colors.accent, strokeWidth: 4 }),
    drawHandles(selectedHandles, HALO_RADIUS, { fill: color, fillOpacity: 0.18 }),
    drawHandles(handles, getHandleRadius(model, viewport), {
      fill: colors.surface,
      stroke: color,
      strokeWidth: 2.25,
    }),
    drawHandles(selectedHandles, HANDLE_RADIUS + 2, {
      fill: color,
      stroke: colors.surface,
      strokeWidth: 2,
    }),
  ];
}

/** Handles shrink, to at most half their size, where they would cover a typical edge. */
export function getHandleRadius({ edges }: PlanModel, { scale }: Viewport): number {
  const lengthsMm = edges.map((edge) => edge.lengthMm).sort((a, b) => a - b);
  const medianLength = lengthsMm[Math.floor(edges.length / 2)] * scale;
  return Math.min(HANDLE_RADIUS, Math.max(HANDLE_RADIUS / 2, medianLength / 6));
}

/** Returns the edges whose dimensions matter most to `selection`: those that a drag changes. */
export function getPriorityEdgeIndexes(
  selection: EditingOverlay['selection'],
  edgeCount: number,
): number[] {
  if (!selection || selection.type === 'stair') return [];
  const { type, index } = selection;
  const previousIndex = (index + edgeCount - 1) % edgeCount;
  return type === 'vertex'
    ? [index, previousIndex]
    : [index, previousIndex, (index + 1) % edgeCount];
}
