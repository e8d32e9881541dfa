/** Decides the setback of each edge beam and the interior beam rows that each joist needs. */
import { isBeamSquare } from './beam';
import type { EdgeBeam } from './edge-beams';
import type { FrameSettings } from './frame-settings';
import type { JoistSpan, JoistSupport } from './joist-spans';
import { JOIST_CANTILEVER_RANGE_MM } from '../design/limits';
import { FRAMING_THICKNESS_MM } from '../members/lumber';
import { getMaxJoistCantileverMm, getMaxJoistSpanMm } from '../tables/joist-limits';
import { TOLERANCE_MM } from '../units/units';

/** Distance from the outline to the centerline of each beam that is set back. */
export type Setbacks = Map<EdgeBeam, number>;

/** `spans` include the setbacks, and their splitYs are elements of rowYs. */
export type RowPlan = { setbacks: Setbacks; spans: JoistSpan[]; rowYs: number[] };

/** An interior beam is at least this far from the other supports of its joists. */
const MIN_SUPPORT_GAP_MM = 600;
const SETBACK_STEP_MM = 25;
/** A row moves this far to continue the line of an edge beam. */
const MAX_ROW_SHIFT_MM = 150;
/** A joist does without a row when it then uses at most this fraction of its allowed span. */
const MAX_UNASSISTED_UTILIZATION = 0.88;
/** It may exceed the pitch by this factor, which keeps every row under the longest joists. */
const MAX_PITCH_RATIO = 1.75;

function applySetback(
  support: JoistSupport,
  setbacks: Setbacks,
  settings: FrameSettings,
): JoistSupport {
  const { y, beam } = support;
  const setbackMm = beam && setbacks.get(beam);
  if (!beam || !setbackMm) return support;
  return { y: y + Math.sign(beam.direction.x) * (setbackMm - settings.beamInsetMm), beam };
}

function getMaxUnassistedSpanMm({ properties }: FrameSettings): number {
  return getMaxJoistSpanMm(properties) * MAX_UNASSISTED_UTILIZATION;
}

function getSpanMm({ first, last }: JoistSpan): number {
  return last.y - first.y;
}

/** Returns the rows between firstY and lastY, less each outer row that maxSpanMm makes useless. */
function selectRequiredRows(
  rowYs: readonly number[],
  firstY: number,
  lastY: number,
  maxSpanMm: number,
): number[] {
  const minY = firstY + MIN_SUPPORT_GAP_MM - TOLERANCE_MM;
  const maxY = lastY - MIN_SUPPORT_GAP_MM + TOLERANCE_MM;
  const ys = rowYs.filter((y) => y >= minY && y <= maxY);
  if (lastY - (ys.length > 1 ? ys[ys.length - 2] : firstY) <= maxSpanMm) ys.pop();
  if ((ys.length > 1 ? ys[1] : lastY) - firstY <= maxSpanMm) ys.shift();
  return ys;
}

/** Returns the y of each edge beam that is square to the joists and has no setback. */
function findFixedBeamYs(spans: readonly JoistSpan[], setbacks: Setbacks): number[] {
  const ys = new Set<number>();
  const addSupport = ({ y, beam }: JoistSupport): void => {
    if (beam && !setbacks.has(beam) && isBeamSquare(beam)) ys.add(y);
  };
  for (const { first, last } of spans) {
    addSupport(first);
    addSupport(last);
  }
  return [...ys];
}

function planRows(
  baseSpans: readonly JoistSpan[],
  setbacks: Setbacks,
  settings: FrameSettings,
): RowPlan {
  const spans = baseSpans.map(({ line, first, last }): JoistSpan => ({
    line,
    first: applySetback(first, setbacks, settings),
    last: applySetback(last, setbacks, settings),
    splitYs: [],
  }));
  const { interiorBeamCount } = settings.properties;
  if (interiorBeamCount === 0 || spans.length === 0) return { setbacks, spans, rowYs: [] };

  const longest = spans.reduce((a, b) => (getSpanMm(b) > getSpanMm(a) + TOLERANCE_MM ? b : a));
  const maxBayCount = Math.floor((getSpanMm(longest) + TOLERANCE_MM) / MIN_SUPPORT_GAP_MM);
  if (maxBayCount < 2) return { setbacks, spans, rowYs: [] };

  const pitchMm = getSpanMm(longest) / Math.min(interiorBeamCount + 1, maxBayCount);
  const minY = Math.min(...spans.map((span) => span.first.y));
  const maxY = Math.max(...spans.map((span) => span.last.y));
  const fixedYs = findFixedBeamYs(spans, setbacks);
  const rowYs: number[] = [];
  for (let y = minY + ((longest.first.y - minY) % pitchMm); y < maxY; y += pitchMm) {
    rowYs.push(fixedYs.find((fixedY) => Math.abs(fixedY - y) <= MAX_ROW_SHIFT_MM) ?? y);
  }

  const tableSpanMm = getMaxUnassistedSpanMm(settings);
  const maxSpanMm =
    Math.max(pitchMm, Math.min(tableSpanMm, pitchMm * MAX_PITCH_RATIO)) + TOLERANCE_MM;
  for (const span of spans) {
    span.splitYs = selectRequiredRows(rowYs, span.first.y, span.last.y, maxSpanMm);
  }
  return { setbacks, spans, rowYs };
}

/** A cantilever that the user entered only has to fit; the structural check judges it. */
function isSetbackPermitted(
  setbackMm: number,
  backSpanMm: number,
  { properties }: FrameSettings,
): boolean {
  if (properties.joistCantileverMm !== null) return backSpanMm >= MIN_SUPPORT_GAP_MM - TOLERANCE_MM;
  return setbackMm <= getMaxJoistCantileverMm(properties, backSpanMm) + TOLERANCE_MM / 10;
}

function isBackSpanPermitted(
  support: JoistSupport,
  nextSupportY: number,
  setbacks: Setbacks,
  settings: FrameSettings,
): boolean {
  const setbackMm = support.beam && setbacks.get(support.beam);
  if (!support.beam || !setbackMm) return true;
  const backSpanMm = (nextSupportY - support.y) * Math.sign(support.beam.direction.x);
  return isSetbackPermitted(setbackMm, backSpanMm, settings);
}

/** Returns true when `span`, which does not need the row at `y`, may be split over it anyway. */
export function canSplitSpan(
  span: JoistSpan,
  y: number,
  setbacks: Setbacks,
  settings: FrameSettings,
): boolean {
  const { first, last, splitYs } = span;
  if (Math.min(y - first.y, last.y - y) < MIN_SUPPORT_GAP_MM - TOLERANCE_MM) return false;
  return (
    (splitYs.some((splitY) => splitY < y) || isBackSpanPermitted(first, y, setbacks, settings)) &&
    (splitYs.some((splitY) => splitY > y) || isBackSpanPermitted(last, y, setbacks, settings))
  );
}

/** Returns true when the tables permit `span` without the row at `y`, which is one of its splitYs. */
export function canOmitRow(
  span: JoistSpan,
  y: number,
  setbacks: Setbacks,
  settings: FrameSettings,
): boolean {
  const { first, last, splitYs } = span;
  const index = splitYs.indexOf(y);
  const previousY = splitYs[index - 1] ?? first.y;
  const nextY = splitYs[index + 1] ?? last.y;
  return (
    nextY - previousY <= getMaxUnassistedSpanMm(settings) &&
    (previousY > first.y || isBackSpanPermitted(first, nextY, setbacks, settings)) &&
    (nextY < last.y || isBackSpanPermitted(last, previousY, setbacks, settings))
  );
}

function findExcessiveSetbacks(
  { setbacks, spans }: RowPlan,
  settings: FrameSettings,
): Set<EdgeBeam> {
  const beams = new Set<EdgeBeam>();
  const testSupport = (support: JoistSupport, nextSupportY: number): void => {
    if (!support.beam || beams.has(support.beam)) return;
    if (!isBackSpanPermitted(support, nextSupportY, setbacks, settings)) beams.add(support.beam);
  };
  for (const { first, last, splitYs } of spans) {
    testSupport(first, splitYs.length > 0 ? splitYs[0] : last.y);
    testSupport(last, splitYs.length > 0 ? splitYs[splitYs.length - 1] : first.y);
  }
  return beams;
}

/** Reduces `setbacks` in steps until every back span permits its cantilever. */
function reduceSetbacks(
  baseSpans: readonly JoistSpan[],
  setbacks: Setbacks,
  settings: FrameSettings,
): void {
  const excessiveBeams = findExcessiveSetbacks(planRows(baseSpans, setbacks, settings), settings);
  if (excessiveBeams.size === 0) return;
  setbacks.forEach((setbackMm, beam) => {
    if (!excessiveBeams.has(beam)) return;
    if (setbackMm - SETBACK_STEP_MM > settings.beamInsetMm)
      setbacks.set(beam, setbackMm - SETBACK_STEP_MM);
    else setbacks.delete(beam);
  });
  reduceSetbacks(baseSpans, setbacks, settings);
}

/** Returns the y of every beam under the joists that pass directly beside an end of `beam`. */
function findAdjacentBeamYs(beam: EdgeBeam, spans: readonly JoistSpan[]): number[] {
  const startX = beam.start.point.x;
  const endX = beam.end.point.x;
  return spans
    .filter(
      ({ line: { x } }) =>
        Math.min(Math.abs(x - startX), Math.abs(x - endX)) < FRAMING_THICKNESS_MM,
    )
    .flatMap(({ first, last, splitYs }) => {
      const supports = [first, last].filter(
        (support) => support.beam?.canSetBack && support.beam !== beam,
      );
      return [...supports.map((support) => support.y), ...splitYs];
    });
}

/** Shortens each setback that then puts its beam in line with the next, so the two become one. */
function alignSetbacks({ setbacks, spans }: RowPlan, settings: FrameSettings): void {
  setbacks.forEach((setbackMm, beam) => {
    const alignedMm = findAdjacentBeamYs(beam, spans)
      .map((y) => (y - beam.start.point.y) * Math.sign(beam.direction.x) + settings.beamInsetMm)
      .find((candidateMm) => candidateMm >= settings.beamInsetMm && candidateMm < setbackMm);
    if (alignedMm !== undefined) setbacks.set(beam, alignedMm);
  });
}

/** Adjacent joists between the same supports need the same rows, so one represents them all. */
function removeRepeatedSpans(spans: readonly JoistSpan[]): JoistSpan[] {
  const isSameSupport = (a: JoistSupport, b: JoistSupport): boolean =>
    a.beam === b.beam && a.y === b.y;
  return spans.filter(
    ({ first, last }, index) =>
      index === 0 ||
      !isSameSupport(first, spans[index - 1].first) ||
      !isSameSupport(last, spans[index - 1].last),
  );
}

export function planBeamRows(baseSpans: readonly JoistSpan[], settings: FrameSettings): RowPlan {
  const { joistCantileverMm } = settings.properties;
  const maxSetbackMm = joistCantileverMm ?? JOIST_CANTILEVER_RANGE_MM.max;
  const setbacks: Setbacks = new Map();
  if (maxSetbackMm > settings.beamInsetMm) {
    for (const { first, last } of baseSpans) {
      if (first.beam?.canSetBack) setbacks.set(first.beam, maxSetbackMm);
      if (last.beam?.canSetBack) setbacks.set(last.beam, maxSetbackMm);
    }
  }
  if (setbacks.size === 0) return planRows(baseSpans, setbacks, settings);

  const distinctSpans = removeRepeatedSpans(baseSpans);
  reduceSetbacks(distinctSpans, setbacks, settings);
  if (joistCantileverMm === null) {
    alignSetbacks(planRows(baseSpans, setbacks, settings), settings);
    reduceSetbacks(distinctSpans, setbacks, settings);
  }
  return planRows(baseSpans, setbacks, settings);
}
