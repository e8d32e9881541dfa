/** Positions the rows of interior beams for given setbacks, and selects the rows of each joist. */
import type { EdgeBeam } from './edge-beams';
import type { FrameSettings } from './frame-settings';
import type { JoistSpan, JoistSupport } from './joist-spans';
import { getMaxJoistSpanMm } from '../tables/joist-limits';
import { TOLERANCE_MM } from '../units/units';

/** Distance from the outline to the centerline of each beam that is set back. */
export type Setbacks = Map<EdgeBeam, number>;

/** `spans` exclude the setbacks. fixedBeamYs are the edge beams that a row may line up with. */
export type RowInput = { spans: readonly JoistSpan[]; fixedBeamYs: readonly number[] };

/** `spans` include the setbacks, and their splitYs are elements of rowYs. */
export type RowPlan = { setbacks: Setbacks; spans: JoistSpan[]; rowYs: number[] };

/** An interior beam is at least this far from the other supports of its joists. */
export const MIN_SUPPORT_GAP_MM = 600;
/** A row moves this far to continue the line of an edge beam. */
const MAX_ROW_SHIFT_MM = 150;
/**
 * A joist omits a row if it then uses at most this fraction of its span limit: below the warning.
 */
const MAX_UNSPLIT_UTILIZATION = 0.88;
/**
 * A span without a row is at most this multiple of the pitch, so the longest joists keep every row.
 */
const MAX_PITCH_RATIO = 1.75;

/** Returns the y of the centerline of `beam` at setbackMm from its edge. */
export function getSetbackY(
  { start, end, direction }: EdgeBeam,
  setbackMm: number,
  settings: FrameSettings,
): number {
  const insetY = (start.point.y + end.point.y) / 2;
  return insetY + Math.sign(direction.x) * (setbackMm - settings.beamInsetMm);
}

function applySetback(
  support: JoistSupport,
  setbacks: Setbacks,
  settings: FrameSettings,
): JoistSupport {
  const { beam } = support;
  const setbackMm = beam && setbacks.get(beam);
  if (!beam || !setbackMm) return support;
  return { y: getSetbackY(beam, setbackMm, settings), beam };
}

export function getMaxUnsplitSpanMm({ properties }: FrameSettings): number {
  return getMaxJoistSpanMm(properties) * MAX_UNSPLIT_UTILIZATION;
}

export function getSpanMm({ first, last }: JoistSpan): number {
  return last.y - first.y;
}

/**
 * Returns the rows between firstY and lastY, less each outer row that maxSpanMm makes redundant.
 */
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

/** Returns the nearest of beamYs within MAX_ROW_SHIFT_MM of `y`, or `y` itself. */
function alignRow(y: number, beamYs: readonly number[]): number {
  let alignedY = y;
  let minShiftMm = Infinity;
  beamYs.forEach((beamY) => {
    const shiftMm = beamY > y ? beamY - y : y - beamY;
    if (shiftMm > MAX_ROW_SHIFT_MM || shiftMm >= minShiftMm) return;
    alignedY = beamY;
    minShiftMm = shiftMm;
  });
  return alignedY;
}

/** Returns the longest of `spans`, which must not be empty, and the y range of their supports. */
function measureSpans(spans: readonly JoistSpan[]): {
  longest: JoistSpan;
  minY: number;
  maxY: number;
} {
  let longest = spans[0];
  let longestMm = -Infinity;
  let minY = Infinity;
  let maxY = -Infinity;
  spans.forEach((span) => {
    const firstY = span.first.y;
    const lastY = span.last.y;
    if (firstY < minY) minY = firstY;
    if (lastY > maxY) maxY = lastY;
    if (lastY - firstY <= longestMm + TOLERANCE_MM) return;
    longest = span;
    longestMm = lastY - firstY;
  });
  return { longest, minY, maxY };
}

export function planRows(input: RowInput, setbacks: Setbacks, settings: FrameSettings): RowPlan {
  const spans = input.spans.map(({ line, first, last }): JoistSpan => ({
    line,
    first: applySetback(first, setbacks, settings),
    last: applySetback(last, setbacks, settings),
    splitYs: [],
  }));
  const { interiorBeamCount } = settings.properties;
  if (interiorBeamCount === 0 || spans.length === 0) return { setbacks, spans, rowYs: [] };

  const { longest, minY, maxY } = measureSpans(spans);
  const maxBayCount = Math.floor((getSpanMm(longest) + TOLERANCE_MM) / MIN_SUPPORT_GAP_MM);
  if (maxBayCount < 2) return { setbacks, spans, rowYs: [] };

  const pitchMm = getSpanMm(longest) / Math.min(interiorBeamCount + 1, maxBayCount);
  const rowYs: number[] = [];
  for (let y = minY + ((longest.first.y - minY) % pitchMm); y < maxY; y += pitchMm) {
    rowYs.push(alignRow(y, input.fixedBeamYs));
  }

  const tableSpanMm = getMaxUnsplitSpanMm(settings);
  const maxSpanMm =
    Math.max(pitchMm, Math.min(tableSpanMm, pitchMm * MAX_PITCH_RATIO)) + TOLERANCE_MM;
  spans.forEach((span) => {
    span.splitYs = selectRequiredRows(rowYs, span.first.y, span.last.y, maxSpanMm);
  });
  return { setbacks, spans, rowYs };
}
