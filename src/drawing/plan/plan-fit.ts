import { getDimensionFitItems } from './edge-dimensions';
import { getMarkedSegments, type IssueHighlight } from './issue-layers';
import { getHouseFitItems } from './plan-callouts';
import type { PlanModel } from './plan-model';
import { DIMENSION_GAP_PT, HANDLE_RADIUS_PT, type PlanTheme } from './plan-theme';
import { doBoundsOverlap, getBounds } from '../../engine/geometry/bounds';
import { MM_PER_FOOT, type Units } from '../../engine/units/units';
import { createFitItems, type FitItem } from '../viewport';

/** The plan within this distance of a highlight stays in view, so that the user can locate it. */
const HIGHLIGHT_CONTEXT_MM = 20 * MM_PER_FOOT;

/** Returns what must be in view: the whole plan, or the part of it around `highlight`. */
export function getPlanFitItems(
  model: PlanModel,
  theme: PlanTheme,
  units: Units,
  highlight?: IssueHighlight,
): FitItem[] {
  const { design, framing } = model;
  const items = [
    ...createFitItems(
      [...design.vertices, ...framing.stairFlights.flatMap((flight) => flight.footprint)],
      2 * HANDLE_RADIUS_PT,
    ),
    ...getDimensionFitItems(model, {
      units,
      style: theme.labelStyles.plain,
      gap: DIMENSION_GAP_PT,
    }),
    ...getHouseFitItems(model, theme),
  ];
  const markedPoints = highlight
    ? getMarkedSegments(framing, highlight.memberIds).flatMap(({ start, end }) => [start, end])
    : [];
  if (markedPoints.length === 0) return items;
  const markedBounds = getBounds(markedPoints);
  const nearItems = items.filter(({ anchor }) =>
    doBoundsOverlap(getBounds([anchor]), markedBounds, HIGHLIGHT_CONTEXT_MM),
  );
  const deckBounds = getBounds(design.vertices);
  const contextCorners = [
    {
      x: Math.max(deckBounds.minX, markedBounds.minX - HIGHLIGHT_CONTEXT_MM),
      y: Math.max(deckBounds.minY, markedBounds.minY - HIGHLIGHT_CONTEXT_MM),
    },
    {
      x: Math.min(deckBounds.maxX, markedBounds.maxX + HIGHLIGHT_CONTEXT_MM),
      y: Math.min(deckBounds.maxY, markedBounds.maxY + HIGHLIGHT_CONTEXT_MM),
    },
  ];
  return [...nearItems, ...createFitItems(contextCorners)];
}
