/** Selects how far each edge beam is set back, which is the cantilever of its joists. */
import { isBeamSquare } from './beam';
import {
  getMaxUnsplitSpanMm,
  getSetbackY,
  getSpanMm,
  MIN_SUPPORT_GAP_MM,
  planRows,
  type RowInput,
  type RowPlan,
  type Setbacks,
} from './beam-rows';
import type { EdgeBeam } from './edge-beams';
import type { FrameSettings } from './frame-settings';
import { sliceSpans, type JoistSpan, type JoistSupport } from './joist-spans';
import { JOIST_CANTILEVER_RANGE_MM } from '../design/limits';
import { FRAMING_THICKNESS_MM } from '../members/lumber';
import { getMaxJoistCantileverMm } from '../tables/joist-limits';
import { TOLERANCE_MM } from '../units/units';

const SETBACK_STEP_MM = 25;

/**
 * An explicit joistCantileverMm requires only MIN_SUPPORT_GAP_MM; checkStructure applies the
 * tables.
 */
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

/**
 * Returns true when the tables permit `span` without the row at `y`, which is one of its splitYs.
 */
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
    nextY - previousY <= getMaxUnsplitSpanMm(settings) &&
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
    const { beam } = support;
    if (!beam?.canSetBack || beams.has(beam)) return;
    if (!isBackSpanPermitted(support, nextSupportY, setbacks, settings)) beams.add(beam);
  };
  spans.forEach(({ first, last, splitYs }) => {
    const { length } = splitYs;
    testSupport(first, length > 0 ? splitYs[0] : last.y);
    testSupport(last, length > 0 ? splitYs[length - 1] : first.y);
  });
  return beams;
}

/** Reduces `setbacks` in steps until every back span permits its cantilever. */
function reduceSetbacks(input: RowInput, setbacks: Setbacks, settings: FrameSettings): void {
  const excessiveBeams = findExcessiveSetbacks(planRows(input, setbacks, settings), settings);
  if (excessiveBeams.size === 0) return;
  setbacks.forEach((setbackMm, beam) => {
    if (!excessiveBeams.has(beam)) return;
    const reducedMm = setbackMm - SETBACK_STEP_MM;
    if (reducedMm > settings.beamInsetMm) setbacks.set(beam, reducedMm);
    else setbacks.delete(beam);
  });
  reduceSetbacks(input, setbacks, settings);
}

/** Returns the y of every beam under the joists that pass directly beside an end of `beam`. */
function findAdjacentBeamYs(beam: EdgeBeam, spans: readonly JoistSpan[]): number[] {
  const minX = Math.min(beam.start.point.x, beam.end.point.x);
  const maxX = Math.max(beam.start.point.x, beam.end.point.x);
  return sliceSpans(spans, minX - FRAMING_THICKNESS_MM, maxX + FRAMING_THICKNESS_MM)
    .filter(
      ({ line: { x } }) => Math.min(Math.abs(x - minX), Math.abs(x - maxX)) < FRAMING_THICKNESS_MM,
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

/**
 * Returns the spans that can affect a setback: the distinct ones on its beam, and the longest
 * other.
 */
function selectGoverningSpans(spans: readonly JoistSpan[]): JoistSpan[] {
  const isFixed = ({ first, last }: JoistSpan): boolean =>
    !first.beam?.canSetBack && !last.beam?.canSetBack;
  const isSameSupport = (a: JoistSupport, b: JoistSupport): boolean =>
    a.beam === b.beam && a.y === b.y;
  const maxFixedSpanMm = Math.max(...spans.filter(isFixed).map(getSpanMm));
  return spans.filter((span, index) => {
    if (isFixed(span)) return getSpanMm(span) >= maxFixedSpanMm - TOLERANCE_MM;
    const previous = spans[index - 1];
    return (
      index === 0 ||
      !isSameSupport(span.first, previous.first) ||
      !isSameSupport(span.last, previous.last)
    );
  });
}

/** Selects the setbacks and the interior rows together, because each depends on the other. */
export function planBeamRows(
  spans: readonly JoistSpan[],
  edgeBeams: readonly EdgeBeam[],
  settings: FrameSettings,
): RowPlan {
  const { joistCantileverMm } = settings.properties;
  const maxSetbackMm = joistCantileverMm ?? JOIST_CANTILEVER_RANGE_MM.max;
  const setbacks: Setbacks = new Map();
  if (maxSetbackMm > settings.beamInsetMm) {
    for (const { first, last } of spans) {
      if (first.beam?.canSetBack) setbacks.set(first.beam, maxSetbackMm);
      if (last.beam?.canSetBack) setbacks.set(last.beam, maxSetbackMm);
    }
  }
  const fixedBeamYs = edgeBeams
    .filter((beam) => !setbacks.has(beam) && isBeamSquare(beam))
    .map((beam) => beam.start.point.y);
  const input = { spans, fixedBeamYs };
  if (setbacks.size === 0) return planRows(input, setbacks, settings);

  const governingInput = { spans: selectGoverningSpans(spans), fixedBeamYs };
  reduceSetbacks(governingInput, setbacks, settings);
  if (joistCantileverMm === null) {
    alignSetbacks(planRows(input, setbacks, settings), settings);
    setbacks.forEach((setbackMm, beam) => fixedBeamYs.push(getSetbackY(beam, setbackMm, settings)));
    reduceSetbacks(governingInput, setbacks, settings);
  }
  return planRows(input, setbacks, settings);
}
