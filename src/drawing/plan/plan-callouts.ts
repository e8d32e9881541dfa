import { findLongestHouseEdge } from './house-layers';
import { getMarkedSegments, type IssueHighlight } from './issue-layers';
import type { PlanModel } from './plan-model';
import { DIMENSION_GAP_PT, type PlanTheme } from './plan-theme';
import { formatLumberSize } from '../../engine/design/labels';
import { isRegularShape } from '../../engine/design/templates';
import { getBounds, getBoundsCenter, type Bounds } from '../../engine/geometry/bounds';
import { clampValue } from '../../engine/geometry/clamp-value';
import { getDistance, interpolatePoints, movePoint, type Point } from '../../engine/geometry/point';
import { isPointInPolygon } from '../../engine/geometry/polygon';
import { getAcrossFlatsMm } from '../../engine/geometry/regular-polygon';
import type { Segment } from '../../engine/geometry/segment';
import { LAYOUT_SPACINGS_MM } from '../../engine/members/lumber';
import { formatExactLength, formatShortLength } from '../../engine/units/format';
import { TOLERANCE_MM, type Units } from '../../engine/units/units';
import { getBoxCorners } from '../boxes';
import type { Label, LabelStyle, ViewPoint } from '../drawing';
import { createLabel, getLabelBounds, type LabelLayout } from '../labels';
import {
  convertToPlan,
  convertToView,
  getViewBounds,
  type FitItem,
  type Viewport,
} from '../viewport';

export type CalloutContext = {
  model: PlanModel;
  viewport: Viewport;
  layout: LabelLayout;
  theme: PlanTheme;
};

const HOUSE_TEXT = 'HOUSE';
/** Distance from the wall to the house label in label sizes, which leaves room for a dimension. */
const HOUSE_LABEL_DISTANCE = { horizontal: 1.6, vertical: 3 };
/** Positions of the house label along its wall, in order of preference. */
const HOUSE_LABEL_EDGE_FRACTIONS = [0.5, 0.25, 0.75];
/** Vertical shifts of a callout in label heights, in order of preference. */
const ROW_SHIFTS = [0, -1.25, 1.25, -2.5, 2.5];

/** Returns the midpoint of the segment that is nearest to the center of all `segments`. */
function findCentralPoint(segments: readonly Segment[]): Point {
  const midpoints = segments.map(({ start, end }) => interpolatePoints(start, end, 0.5));
  const center = getBoundsCenter(getBounds(midpoints));
  return midpoints.reduce((nearest, point) =>
    getDistance(point, center) < getDistance(nearest, center) - TOLERANCE_MM ? point : nearest,
  );
}

/** Returns positions above and below `anchor`, shifted sideways to stay within the plan's width. */
function listCalloutCenters(
  { model, viewport }: CalloutContext,
  text: string,
  anchor: Point,
  style: LabelStyle,
): ViewPoint[] {
  const { center, width, height } = createLabel(text, convertToView(anchor, viewport), style);
  const { minX, maxX } = getBounds(
    [anchor, ...model.design.vertices].map((point) => convertToView(point, viewport)),
  );
  const margin = Math.min(width, maxX - minX) / 2;
  const x = clampValue(center.x, minX + margin, maxX - margin);
  return ROW_SHIFTS.map((shift) => ({ x, y: center.y + shift * height }));
}

/** Returns true when the corners of `box`, in plan mm, are on the deck and it covers no post. */
function isOpenDeckArea({ design, framing }: PlanModel, box: Bounds): boolean {
  const hasPost = framing.footings.some(
    ({ center: { x, y } }) => x > box.minX && x < box.maxX && y > box.minY && y < box.maxY,
  );
  return (
    !hasPost && getBoxCorners(box).every((corner) => isPointInPolygon(corner, design.vertices))
  );
}

/** Places a note on the deck, or returns null where it would cover a post or the outline. */
function placeDeckNote(context: CalloutContext, text: string, anchor: Point): Label | null {
  const { model, viewport, layout, theme } = context;
  const style = theme.labelStyles.plain;
  const { width, height } = createLabel(text, anchor, style);
  const centers = listCalloutCenters(context, text, anchor, style).filter((center) => {
    const box = getLabelBounds({
      center: convertToPlan(center, viewport),
      width: (width + 2 * DIMENSION_GAP_PT) / viewport.scale,
      height: (height + 2 * DIMENSION_GAP_PT) / viewport.scale,
    });
    return isOpenDeckArea(model, box);
  });
  return layout.placeLabel(text, centers, style);
}

/** Returns the position and size of the house label; no item for a freestanding deck. */
export function getHouseFitItems(
  model: PlanModel,
  theme: PlanTheme,
  edgeFraction = HOUSE_LABEL_EDGE_FRACTIONS[0],
): FitItem[] {
  const edge = findLongestHouseEdge(model);
  if (!edge) return [];
  const { outwardNormal } = edge;
  const label = createLabel(HOUSE_TEXT, { x: 0, y: 0 }, theme.labelStyles.house);
  const distance =
    DIMENSION_GAP_PT +
    Math.abs(outwardNormal.x) * label.width * HOUSE_LABEL_DISTANCE.horizontal +
    Math.abs(outwardNormal.y) * label.height * HOUSE_LABEL_DISTANCE.vertical;
  const extent = getLabelBounds({
    ...label,
    center: movePoint(label.center, outwardNormal, distance),
  });
  return [{ anchor: interpolatePoints(edge.start, edge.end, edgeFraction), extent }];
}

export function placeHouseLabel({ model, viewport, layout, theme }: CalloutContext): Label | null {
  const centers = HOUSE_LABEL_EDGE_FRACTIONS.flatMap((edgeFraction) =>
    getHouseFitItems(model, theme, edgeFraction),
  ).map((item) => getBoundsCenter(getViewBounds([item], viewport)));
  return layout.placeLabel(HOUSE_TEXT, centers, theme.labelStyles.house);
}

/** Labels the longest joists with their size and spacing. */
export function placeJoistLabel(context: CalloutContext, units: Units): Label | null {
  const { design, framing } = context.model;
  const joists = framing.members.filter((member) => member.type === 'joist');
  if (joists.length === 0) return null;
  const minLengthMm = Math.max(...joists.map((joist) => joist.lengthMm)) - TOLERANCE_MM;
  const anchor = findCentralPoint(joists.filter((joist) => joist.lengthMm >= minLengthMm));
  const { joistSize, joistSpacingMm } = design.properties;
  const spacing = formatShortLength(LAYOUT_SPACINGS_MM[joistSpacingMm], units);
  return placeDeckNote(context, `${formatLumberSize(joistSize)} joists at ${spacing}`, anchor);
}

/** Labels a regular shape with its width across the flats, which no edge dimension gives. */
export function placeWidthLabel(context: CalloutContext, units: Units): Label | null {
  const { design } = context.model;
  if (!isRegularShape(design.shape)) return null;
  return placeDeckNote(
    context,
    `${formatExactLength(getAcrossFlatsMm(design.vertices), units)} across`,
    getBoundsCenter(getBounds(design.vertices)),
  );
}

export function placeHighlightLabel(
  context: CalloutContext,
  { memberIds, severity, text }: IssueHighlight,
): Label | null {
  const segments = getMarkedSegments(context.model.framing, memberIds);
  if (segments.length === 0) return null;
  const style = context.theme.labelStyles[severity];
  // The unshifted position would cover a highlighted post or beam.
  const centers = listCalloutCenters(context, text, findCentralPoint(segments), style).slice(1);
  return context.layout.placeLabel(text, centers, style);
}

/** Places `text` near the center of `polygon`. */
export function placeErrorLabel(
  context: CalloutContext,
  text: string,
  polygon: readonly Point[],
  severity: IssueHighlight['severity'],
): Label | null {
  const style = context.theme.labelStyles[severity];
  return context.layout.placeLabel(
    text,
    listCalloutCenters(context, text, getBoundsCenter(getBounds(polygon)), style),
    style,
  );
}
