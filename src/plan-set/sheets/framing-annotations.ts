import type { PlanView } from './plan-view';
import type { DeckModel } from '../../engine/deck-model';
import { formatBeamSize } from '../../engine/design/labels';
import { getBounds, getBoundsCenter } from '../../engine/geometry/bounds';
import { getOffset, projectPoint } from '../../engine/geometry/line';
import {
  getDirection,
  getDistance,
  getDotProduct,
  getPerpendicular,
  interpolatePoints,
  movePoint,
  type Point,
} from '../../engine/geometry/point';
import type { Segment } from '../../engine/geometry/segment';
import { reverseVector } from '../../engine/geometry/vector';
import type { BeamLoad, JoistLoad } from '../../engine/loads/load-path';
import { groupItems } from '../../engine/materials/collections';
import { LAYOUT_SPACINGS_MM } from '../../engine/members/lumber';
import { formatExactLength, formatLength } from '../../engine/units/format';
import { TOLERANCE_MM, type Units } from '../../engine/units/units';
import { LABEL_STYLES } from '../annotation/annotator';
import { TEXT_STYLES } from '../page/sheet-theme';
import type { Table } from '../page/tables';

/** Beams of equal length and spans. They share a mark, such as B1. */
export type BeamType = { mark: string; beams: BeamLoad[] };

/** A run of equal joists that is narrower than this many points has no dimension of its own. */
const MIN_JOIST_RUN_WIDTH_PT = 60;
const MIN_JOIST_RUN_COUNT = 3;
/** A beam whose spans are shorter than this many points is dimensioned only in the schedule. */
const MIN_BEAM_SPAN_LENGTH_PT = 58;
/** Joists whose supports differ by about this much belong to one run. */
const RUN_TOLERANCE_MM = 10;
const BEAM_DIMENSION_OFFSET_PT = 17;
const BEAM_MARK_CLEARANCE_PT = 5;
/** The middle of a span has blocking. */
const SPAN_TEXT_FRACTIONS = [0.36, 0.64, 0.5];
/** The dimensioned joist is off center, which keeps it clear of the labels of the beams. */
const JOIST_RUN_FRACTION = 0.3;

/** Returns the overhangs of `joist` that have the length `cantileverMm`. */
function getCantilevers({ member, supports, cantileverMm }: JoistLoad): Segment[] {
  if (cantileverMm === 0) return [];
  const overhangs = [
    { start: supports[0].point, end: member.start },
    { start: supports[supports.length - 1].point, end: member.end },
  ];
  const longestMm = Math.max(...overhangs.map(({ start, end }) => getDistance(start, end)));
  return overhangs
    .filter(({ start, end }) => getDistance(start, end) > Math.max(0, longestMm - TOLERANCE_MM))
    .map(({ start, end }) => ({
      start,
      end: movePoint(start, getDirection(start, end), cantileverMm),
    }));
}

/** Returns the joist with the longest span, and one joist of every other wide run of equal joists. */
function selectDimensionedJoists(joists: readonly JoistLoad[], pitch: number): JoistLoad[] {
  const supportedJoists = joists.filter(
    ({ supports, spanMm }) => supports.length > 1 && spanMm > TOLERANCE_MM,
  );
  const runs = groupItems(supportedJoists, ({ member, supports, spanMm }) => {
    const stationMm = getDotProduct(supports[0].point, getDirection(member.start, member.end));
    return [stationMm, spanMm].map((lengthMm) => Math.round(lengthMm / RUN_TOLERANCE_MM)).join();
  }).sort((a, b) => Math.round(b[0].spanMm - a[0].spanMm));
  return runs
    .filter(
      (run, index) =>
        index === 0 || run.length >= Math.max(MIN_JOIST_RUN_COUNT, MIN_JOIST_RUN_WIDTH_PT / pitch),
    )
    .map((run) => {
      const cantileverMm = Math.max(...run.map((joist) => joist.cantileverMm));
      const candidates = run.filter((joist) => joist.cantileverMm >= cantileverMm - TOLERANCE_MM);
      return candidates[Math.floor(candidates.length * JOIST_RUN_FRACTION)];
    });
}

/** Dimensions spans and cantilevers in the bay beside a joist. */
export function addJoistDimensions(
  { design, framing }: DeckModel,
  { annotator, viewport }: PlanView,
  units: Units,
): void {
  const pitch = LAYOUT_SPACINGS_MM[design.properties.joistSpacingMm] * viewport.scale;
  for (const joist of selectDimensionedJoists(framing.loadPath.joists, pitch)) {
    const { member, supports, spanMm, cantileverMm } = joist;
    const normal = reverseVector(getPerpendicular(getDirection(member.start, member.end)));
    const span = { start: supports[0].point, end: supports[supports.length - 1].point };
    annotator.addDimension(
      `${formatLength(spanMm, units)} span`,
      span,
      normal,
      pitch / 2,
      SPAN_TEXT_FRACTIONS,
    );
    for (const cantilever of getCantilevers(joist)) {
      annotator.addDimension(
        `${formatLength(cantileverMm, units)} cantilever`,
        cantilever,
        normal,
        pitch / 2,
      );
    }
    annotator.reserveArea(
      [span.start, span.end].map((point) => movePoint(point, normal, pitch / 2 / viewport.scale)),
    );
  }
}

export function groupBeams({ framing }: DeckModel): BeamType[] {
  const beams = framing.loadPath.beams.filter(({ plies }) => plies[0].type === 'beam');
  const getKey = ({ start, end, spans }: BeamLoad): string =>
    [getDistance(start, end), ...spans.map(({ lengthMm }) => lengthMm)].map(Math.round).join();
  return groupItems(beams, getKey).map((group, index) => ({ mark: `B${index + 1}`, beams: group }));
}

/** Returns the position of each post on the centerline of `beam`, and the normal toward `center`. */
function measureBeam(
  beam: BeamLoad,
  bearingCenters: Map<string, Point>,
  center: Point,
): { posts: Point[]; inward: Point } {
  const line = { origin: beam.start, direction: getDirection(beam.start, beam.end) };
  const normal = getPerpendicular(line.direction);
  return {
    posts: beam.bearingIds
      .flatMap((id) => bearingCenters.get(id) ?? [])
      .map((post) => projectPoint(line, post)),
    inward: getOffset(line, center) > 0 ? normal : reverseVector(normal),
  };
}

/** Marks every beam, and dimensions the spans of the first beam of each type. */
export function addBeamAnnotations(
  { design, framing }: DeckModel,
  beamTypes: BeamType[],
  { annotator, viewport }: PlanView,
  units: Units,
): void {
  const bearingCenters = new Map(framing.loadPath.bearings.map(({ id, center }) => [id, center]));
  const deckCenter = getBoundsCenter(getBounds(design.vertices));
  for (const { mark, beams } of beamTypes) {
    for (const beam of beams) {
      const { posts, inward } = measureBeam(beam, bearingCenters, deckCenter);
      const spans = posts.slice(1).map((end, index) => ({ start: posts[index], end }));
      for (const span of beam === beams[0] ? spans : []) {
        const lengthMm = getDistance(span.start, span.end);
        if (lengthMm * viewport.scale < MIN_BEAM_SPAN_LENGTH_PT) continue;
        annotator.addDimension(
          formatLength(lengthMm, units),
          span,
          inward,
          BEAM_DIMENSION_OFFSET_PT,
        );
      }
      const { start, end } = spans.at(-1) ?? beam;
      annotator.addTag(mark, interpolatePoints(start, end, 0.5), {
        style: LABEL_STYLES.mark,
        direction: reverseVector(inward),
        clearance: BEAM_MARK_CLEARANCE_PT,
      });
    }
  }
}

export function createBeamSchedule(
  { design }: DeckModel,
  beamTypes: BeamType[],
  units: Units,
): Table {
  const formatLongest = (parts: { lengthMm: number }[]): string =>
    parts.length > 0
      ? formatLength(Math.max(...parts.map(({ lengthMm }) => lengthMm)), units)
      : 'None';
  return {
    title: 'Beam schedule',
    subtitle: formatBeamSize(design.properties),
    columns: [
      { title: 'Mark', weight: 22, style: TEXT_STYLES.strong },
      { title: 'Qty', weight: 14, anchor: 'end' },
      { title: 'Length', weight: 52, anchor: 'end' },
      { title: 'Longest span', weight: 50, anchor: 'end' },
      { title: 'Cantilever', weight: 48, anchor: 'end' },
    ],
    rows: beamTypes.map(({ mark, beams }) => [
      mark,
      `${beams.length}`,
      formatExactLength(getDistance(beams[0].start, beams[0].end), units),
      formatLongest(beams[0].spans),
      formatLongest(beams.flatMap(({ cantilevers }) => cantilevers)),
    ]),
  };
}
