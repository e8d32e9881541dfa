import { createLegend } from './legend';
import { ORIGIN_PAINT } from './plan-layers';
import { describeLanding } from '../../drawing/part-descriptions';
import type { PlanModel } from '../../drawing/plan/plan-model';
import { formatLumberSize } from '../../engine/design/labels';
import type { Footing } from '../../engine/framing/framing';
import { getExtent } from '../../engine/geometry/convex';
import type { Line } from '../../engine/geometry/line';
import { getDistance, getDotProduct, getPerpendicular } from '../../engine/geometry/point';
import type { FramingMember } from '../../engine/members/member';
import type { StairFlight } from '../../engine/stairs/stair-flight';
import { formatExactLength, formatShortLength } from '../../engine/units/format';
import { TOLERANCE_MM, type Units } from '../../engine/units/units';
import { describeDatum, formatCoordinates } from '../datum';
import { formatPressure } from '../format-pressure';
import { COLORS, PAINTS, TEXT_STYLES } from '../page/sheet-theme';
import { createNotesTable, type Table } from '../page/tables';

export const LANDING_PAINT = { ...PAINTS.thin, fill: COLORS.shade };

/** A post that is off the center of its footing has its own row: 3a, 3b. */
export function createFootingSchedule(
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

export function createFootingTables(plan: PlanModel, hasPosts: boolean, units: Units): Table[] {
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
