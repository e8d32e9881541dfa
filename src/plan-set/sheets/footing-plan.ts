import { createFootingSchedule, createFootingTables, LANDING_PAINT } from './footing-plan-tables';
import { drawHouseStrip, drawOrigin } from './plan-layers';
import {
  createPlanView,
  drawPlanSheet,
  placeSchedule,
  type PlanSheet,
  type PlanView,
} from './plan-view';
import { expandBox, getBoxCorners } from '../../drawing/boxes';
import { drawPolygons } from '../../drawing/paths';
import type { PlanModel } from '../../drawing/plan/plan-model';
import { drawLandings } from '../../drawing/plan/stair-layers';
import { drawFootings, drawMembers, filterMembers } from '../../drawing/plan/structure-layers';
import { convertToView, createFitItems } from '../../drawing/viewport';
import type { Footing } from '../../engine/framing/framing';
import { getBounds } from '../../engine/geometry/bounds';
import { getConvexHull } from '../../engine/geometry/convex';
import { getOffset, getStation, type Line } from '../../engine/geometry/line';
import { getPerpendicular, movePoint, rotatePoint, type Point } from '../../engine/geometry/point';
import { reverseVector } from '../../engine/geometry/vector';
import { LABEL_STYLES } from '../annotation/annotator';
import { drawOrdinates, getOrdinateFitItems, type OrdinateAxis } from '../annotation/ordinates';
import { drawArrow } from '../annotation/symbols';
import { getDatum } from '../datum';
import type { SheetElement } from '../page/sheet-element';
import { PAINTS } from '../page/sheet-theme';
import type { PlanSetInput } from '../sheet-draft';

/** The running dimensions start beyond the strip. */
const HOUSE_STRIP_WIDTH_PT = 12;
/** Footings whose Y differs by less than this are numbered as one row. */
const ROW_DEPTH_MM = 600;
const MARK_MARGIN_PT = 16;
const AXIS_ARROW_LENGTH_PT = 22;
const MARK_GAP_PT = 3;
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
        clearance: AXIS_ARROW_LENGTH_PT + 1,
        maxRingCount: 0,
      });
      return drawArrow(center, movePoint(center, axis, AXIS_ARROW_LENGTH_PT));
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
  const commonFields = {
    origin: datum.origin,
    targets: footings.map(({ center }) => center),
    obstacles,
    units,
  };
  const axes: OrdinateAxis[] =
    footings.length === 0
      ? []
      : [
          { ...commonFields, along: datum.direction, outward: reverseVector(yDirection) },
          { ...commonFields, along: yDirection, outward: reverseVector(datum.direction) },
        ];
  const { tables, overflow } = placeSchedule(
    createFootingSchedule(footings, posts, datum, units),
    createFootingTables(plan, posts.length > 0, units),
    units,
  );
  const view = createPlanView(
    [...createFitItems(obstacles, MARK_MARGIN_PT), ...axes.flatMap(getOrdinateFitItems)],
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
      clearance: (diameterMm / Math.SQRT2) * viewport.scale + MARK_GAP_PT,
      maxRingCount: MAX_MARK_RING_COUNT,
    }),
  );

  const sheet = drawPlanSheet('Footing plan', view, [
    ...drawHouseStrip(plan, viewport, HOUSE_STRIP_WIDTH_PT),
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
