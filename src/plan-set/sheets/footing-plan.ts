import { createLegend } from './legend';
import { drawHouseStrip, drawOrigin, ORIGIN_PAINT } from './plan-layers';
import {
  createPlanView,
  drawPlanSheet,
  placeSchedule,
  type PlanSheet,
  type PlanView,
} from './plan-view';
import { expandBox, getBoxCorners } from '../../drawing/figure-shapes';
import { describeLanding } from '../../drawing/part-descriptions';
import { drawPolygons } from '../../drawing/paths';
import type { PlanModel } from '../../drawing/plan/plan-model';
import { drawLandings } from '../../drawing/plan/stair-layers';
import { drawFootings, drawMembers, filterMembers } from '../../drawing/plan/structure-layers';
import { convertToView, createFitItems } from '../../drawing/viewport';
import { formatLumberSize } from '../../engine/design/labels';
import type { Footing } from '../../engine/framing/framing';
import { getBounds } from '../../engine/geometry/bounds';
import { getConvexHull, getExtent } from '../../engine/geometry/convex';
import { getOffset, getStation, type Line } from '../../engine/geometry/line';
import {
  getDistance,
  getDotProduct,
  getPerpendicular,
  movePoint,
  rotatePoint,
  type Point,
} from '../../engine/geometry/point';
import { reverseVector } from '../../engine/geometry/vector';
import type { FramingMember } from '../../engine/members/member';
import type { StairFlight } from '../../engine/stairs/stair-flight';
import { formatExactLength, formatShortLength } from '../../engine/units/format';
import { TOLERANCE_MM, type Units } from '../../engine/units/units';
import { LABEL_STYLES } from '../annotation/annotator';
import { drawOrdinates, getOrdinateFitItems, type OrdinateAxis } from '../annotation/ordinates';
import { drawArrow } from '../annotation/symbols';
import { describeDatum, formatCoordinates, getDatum } from '../datum';
import { formatPressure } from '../format-pressure';
import type { SheetElement } from '../page/sheet-element';
import { COLORS, PAINTS, TEXT_STYLES } from '../page/sheet-theme';
import { createNotesTable, type Table } from '../page/tables';
import type { PlanSetInput } from '../sheet-draft';

const LANDING_PAINT = { ...PAINTS.thin, fill: COLORS.shade };
/** The running dimensions start beyond the strip. */
const HOUSE_STRIP_WIDTH = 12;
/** Footings whose Y differs by less than this are numbered as one row. */
const ROW_DEPTH_MM = 600;
const MARK_MARGIN = 16;
const AXIS_ARROW_LENGTH = 22;
const MARK_GAP = 3;
const MARK_DIRECTION = rotatePoint({ x: 1, y: 0 }, -Math.PI / 4);
/** A number further from its footing would be taken for that of a neighbor. */
const MAX_MARK_RING_COUNT = 3;

function getFootingCorners({ center, diameterMm }: Footing): Point[] {
  return getBoxCorners(expandBox(getBounds([center]), diameterMm / 2));
}

/** Orders `footings` row by row from the origin, and each row from left to right. */
function sortFootings(footings: readonly Footing[], datum: Line): Footing[] {
  const getYMm = ({ center }: Footing): number => getOffset(datum, center);
  const rows: Footing[][] = [];
  for (const footing of [...footings].sort((a, b) => getYMm(a) - getYMm(b))) {
    const row = rows.at(-1);
    if (row && getYMm(footing) - getYMm(row[0]) < ROW_DEPTH_MM) row.push(footing);
    else rows.push([footing]);
  }
  return rows.flatMap((row) =>
    row.sort((a, b) => getStation(datum, a.center) - getStation(datum, b.center)),
  );
}

/** A post that is not alone in the center of its footing has a row of its own: 3a, 3b. */
function createFootingSchedule(
  footings: Footing[],
  posts: FramingMember[],
  datum: Line,
  units: Units,
): Table {
  const postsById = new Map(posts.map((post) => [post.id, post]));
  const rows = footings.flatMap(({ center, diameterMm, postIds }, index) => {
    const number = `${index + 1}`;
    const cells = [
      number,
      ...formatCoordinates(center, datum, units),
      formatShortLength(diameterMm, units),
    ];
    const footingPosts = postIds.flatMap((id) => postsById.get(id) ?? []);
    if (footingPosts.length === 0) return [[...cells, 'No post']];
    if (footingPosts.every(({ start }) => getDistance(start, center) <= TOLERANCE_MM)) {
      return [[...cells, formatExactLength(footingPosts[0].lengthMm, units)]];
    }
    const postRows = footingPosts.map(({ start, lengthMm }, postIndex) => [
      number + String.fromCharCode('a'.charCodeAt(0) + postIndex),
      ...formatCoordinates(start, datum, units),
      'Post',
      formatExactLength(lengthMm, units),
    ]);
    return [cells, ...postRows];
  });
  return {
    title: 'Footing schedule',
    columns: [
      { title: 'No.', weight: 20, style: TEXT_STYLES.strong },
      { title: 'X', weight: 48, anchor: 'end' },
      { title: 'Y', weight: 48, anchor: 'end' },
      { title: 'Dia.', weight: 31, anchor: 'end' },
      { title: 'Post length', weight: 44, anchor: 'end' },
    ],
    rows,
  };
}

function describeLandingPosition(
  { landing, direction, opening }: StairFlight,
  units: Units,
): string {
  const run = getExtent(landing, direction);
  const across = getExtent(landing, getPerpendicular(direction));
  const [width, length, distance] = [
    across.max - across.min,
    run.max - run.min,
    run.min - getDotProduct(opening.start, direction),
  ].map((lengthMm) => formatExactLength(lengthMm, units));
  return `Landing: ${width} wide and ${length} long, starting ${distance} from the deck.`;
}

function createFootingTables(plan: PlanModel, hasPosts: boolean, units: Units): Table[] {
  const { footingDepthMm, soilBearingPsf, postSize } = plan.design.properties;
  const { footings, stairFlights } = plan.framing;
  const tops = new Set(
    footings.map(
      ({ topMm }) =>
        `${formatShortLength(Math.abs(topMm), units)} ${topMm < 0 ? 'below' : 'above'}`,
    ),
  );
  return [
    createLegend([
      { symbol: 'circle', paint: ORIGIN_PAINT, text: 'Origin of every dimension on this sheet' },
      { symbol: 'circle', paint: PAINTS.concrete, text: 'Round concrete footing' },
      hasPosts && {
        symbol: 'square',
        paint: PAINTS.solid,
        text: `${formatLumberSize(postSize)} post on a post base`,
      },
      stairFlights.length > 0 && {
        symbol: 'bar',
        paint: LANDING_PAINT,
        text: describeLanding(units),
      },
      { symbol: 'line', paint: PAINTS.hidden, text: 'Edge of the deck above' },
      plan.house !== null && { symbol: 'bar', paint: PAINTS.backdrop, text: 'Existing house' },
    ]),
    createNotesTable('Notes', [
      `${describeDatum(plan)} Dimensions are to centers.`,
      `Footings reach from ${formatExactLength(footingDepthMm, units)} below grade to ${[...tops].join(' or ')} grade, on undisturbed soil that bears ${formatPressure(soilBearingPsf, units)}.`,
      ...new Set(stairFlights.map((flight) => describeLandingPosition(flight, units))),
      'Confirm the frost depth, and have buried utilities marked before you dig.',
    ]),
  ];
}

function addAxisArrows(
  { origin, direction }: Line,
  { annotator, viewport }: PlanView,
): SheetElement[] {
  const center = convertToView(origin, viewport);
  return Object.entries({ X: direction, Y: getPerpendicular(direction) }).flatMap(
    ([name, axis]) => {
      annotator.addTag(name, origin, {
        style: LABEL_STYLES.masked,
        direction: axis,
        clearance: AXIS_ARROW_LENGTH + 1,
        maxRingCount: 0,
      });
      return drawArrow(center, movePoint(center, axis, AXIS_ARROW_LENGTH));
    },
  );
}

export function createFootingPlan({ units }: PlanSetInput, plan: PlanModel): PlanSheet {
  const { design, framing } = plan;
  const datum = getDatum(plan);
  const footings = sortFootings(framing.footings, datum);
  const posts = filterMembers(framing.members, 'post', 'stair_post');
  const obstacles = getConvexHull([
    datum.origin,
    ...design.vertices,
    ...footings.flatMap(getFootingCorners),
    ...framing.stairFlights.flatMap(({ landing }) => landing),
  ]);
  const yDirection = getPerpendicular(datum.direction);
  const shared = {
    origin: datum.origin,
    targets: footings.map(({ center }) => center),
    obstacles,
    units,
  };
  const axes: OrdinateAxis[] =
    footings.length === 0
      ? []
      : [
          { ...shared, along: datum.direction, outward: reverseVector(yDirection) },
          { ...shared, along: yDirection, outward: reverseVector(datum.direction) },
        ];
  const { tables, overflow } = placeSchedule(
    createFootingSchedule(footings, posts, datum, units),
    createFootingTables(plan, posts.length > 0, units),
    units,
  );
  const view = createPlanView(
    [...createFitItems(obstacles, MARK_MARGIN), ...axes.flatMap(getOrdinateFitItems)],
    tables,
    units,
  );
  const { viewport, annotator } = view;

  const ordinates = axes.flatMap((axis) => drawOrdinates(axis, annotator));
  const axisArrows = addAxisArrows(datum, view);
  for (const footing of footings) annotator.reserveArea(getFootingCorners(footing));
  footings.forEach(({ center, diameterMm }, index) =>
    annotator.addTag(`${index + 1}`, center, {
      style: LABEL_STYLES.mark,
      direction: MARK_DIRECTION,
      clearance: (diameterMm / Math.SQRT2) * viewport.scale + MARK_GAP,
      maxRingCount: MAX_MARK_RING_COUNT,
    }),
  );

  const sheet = drawPlanSheet('Footing plan', view, [
    ...drawHouseStrip(plan, viewport, HOUSE_STRIP_WIDTH),
    drawLandings(framing.stairFlights, viewport, LANDING_PAINT),
    drawPolygons([design.vertices], viewport, PAINTS.hidden),
    drawFootings(footings, viewport, PAINTS.concrete),
    ...ordinates,
    drawMembers(posts, viewport, PAINTS.solid),
    ...axisArrows,
    drawOrigin(plan, viewport),
  ]);
  return { sheet, overflow };
}
