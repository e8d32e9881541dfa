import type { PlanModel } from './plan-model';
import { HANDLE_RADIUS_PT, type PlanColors } from './plan-theme';
import { drawLandings, drawStairArrows, drawTreads } from './stair-layers';
import { clampValue } from '../../engine/geometry/clamp-value';
import { getDirection, getDistance, movePoint, type Point } from '../../engine/geometry/point';
import type { Segment } from '../../engine/geometry/segment';
import type { StairFlight } from '../../engine/stairs/stair-flight';
import type { DrawingPath, Paint } from '../drawing';
import { drawCircles, drawPolygons, drawSegments } from '../paths';
import type { Viewport } from '../viewport';

type SelectionType = 'vertex' | 'edge' | 'stair';

/** What the Designer draws above the plan. */
export type EditingOverlay = {
  /** The vertices under the user's control; during an invalid move they differ from the model's. */
  handles: readonly Point[];
  selection: { type: SelectionType; index: number } | null;
  guides: readonly Segment[];
  /** The outline or stair that an invalid move would produce, and the reason that it is invalid. */
  rejection: { polygon: readonly Point[]; message: string } | null;
};

/** Handles shrink until the median edge is this many handle radii long. */
const MIN_EDGE_LENGTH_RADII = 6;
const SELECTED_HANDLE_RADIUS_PT = HANDLE_RADIUS_PT + 2;
const HALO_RADIUS_PT = 22;
const GUIDE_EXTENSION_PT = 48;
/** The posts and the header under an emphasized flight stay visible. */
const FLIGHT_FILL_OPACITY = 0.14;

export function drawEmphasizedFlights(
  flights: readonly StairFlight[],
  viewport: Viewport,
  stroke: string,
): DrawingPath[] {
  return [
    drawLandings(flights, viewport, { stroke, strokeWidth: 1, strokeDasharray: '4 4' }),
    drawTreads(flights, viewport, {
      fill: stroke,
      fillOpacity: FLIGHT_FILL_OPACITY,
      stroke,
      strokeWidth: 1.5,
    }),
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
  const getSelectedItems = <Item>(type: SelectionType, items: readonly Item[]): Item[] =>
    selection?.type === type ? [items[selection.index]] : [];
  const drawHandles = (centers: readonly Point[], radius: number, paint: Paint): DrawingPath =>
    drawCircles(
      centers.map((center) => ({ center, radius: radius / viewport.scale })),
      viewport,
      paint,
    );

  const selectedEdges = rejection ? [] : getSelectedItems('edge', model.edges);
  const selectedFlights = rejection ? [] : getSelectedItems('stair', model.framing.stairFlights);
  const selectedHandles = getSelectedItems('vertex', handles);
  const guideLines = guides
    .filter(({ start, end }) => getDistance(start, end) > 0)
    .map((guide) => extendSegment(guide, GUIDE_EXTENSION_PT / viewport.scale));
  return [
    ...drawEmphasizedFlights(selectedFlights, viewport, colors.accent),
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
    drawHandles(selectedHandles, HALO_RADIUS_PT, { fill: color, fillOpacity: 0.18 }),
    drawHandles(handles, getHandleRadius(model, viewport), {
      fill: colors.surface,
      stroke: color,
      strokeWidth: 2.25,
    }),
    drawHandles(selectedHandles, SELECTED_HANDLE_RADIUS_PT, {
      fill: color,
      stroke: colors.surface,
      strokeWidth: 2,
    }),
  ];
}

/** Handles shrink, to at most half their size, where they would cover a typical edge. */
export function getHandleRadius({ edges }: PlanModel, { scale }: Viewport): number {
  const lengthsMm = edges.map((edge) => edge.lengthMm).sort((a, b) => a - b);
  const medianLengthPt = lengthsMm[Math.floor(edges.length / 2)] * scale;
  return clampValue(medianLengthPt / MIN_EDGE_LENGTH_RADII, HANDLE_RADIUS_PT / 2, HANDLE_RADIUS_PT);
}

/** Returns the indexes of the edges that a drag of `selection` changes. */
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
