/** Groups the joists that need a row into runs, each of which gets one beam. */
import type { RowPlan } from './beam-rows';
import type { FrameSettings } from './frame-settings';
import type { JoistSpan } from './joist-spans';
import { canOmitRow, canSplitSpan } from './setbacks';

/** An inclusive range of indexes into the joists between two obstacles. */
export type Run = { firstIndex: number; lastIndex: number };

/** A joist above one row. isSplit starts as whether the joist needs the row. */
type RowJoist = { span: JoistSpan; isSplit: boolean; canSplit: boolean };

/** A beam continues this far under joists that do not need it, to reach an edge or another beam. */
const MAX_EXTENSION_MM = 1500;
/** A shorter beam is lengthened where possible, so that its two posts stand apart. */
const MIN_BEAM_LENGTH_MM = 1500;
/** A beam under so few joists is built only where the span table demands it. */
const MAX_STUB_JOIST_COUNT = 3;

/** Returns each maximal range of true values. */
function findRuns(flags: readonly boolean[]): Run[] {
  const runs: Run[] = [];
  flags.forEach((flag, index) => {
    if (!flag) return;
    if (index > 0 && flags[index - 1]) runs[runs.length - 1].lastIndex = index;
    else runs.push({ firstIndex: index, lastIndex: index });
  });
  return runs;
}

export function sliceRun<Item>(items: readonly Item[], { firstIndex, lastIndex }: Run): Item[] {
  return items.slice(firstIndex, lastIndex + 1);
}

function closeShortGaps(joists: readonly RowJoist[], spacingMm: number): void {
  for (const run of findRuns(joists.map((joist) => !joist.isSplit))) {
    const gap = sliceRun(joists, run);
    if (gap.length * spacingMm > MAX_EXTENSION_MM || gap.some((joist) => !joist.canSplit)) continue;
    for (const joist of gap) joist.isSplit = true;
  }
}

function lengthenShortRuns(joists: readonly RowJoist[]): void {
  for (let { firstIndex, lastIndex } of findRuns(joists.map((joist) => joist.isSplit))) {
    while (joists[lastIndex].span.line.x - joists[firstIndex].span.line.x < MIN_BEAM_LENGTH_MM) {
      const canExtendStart = firstIndex > 0 && joists[firstIndex - 1].canSplit;
      const canExtendEnd = lastIndex + 1 < joists.length && joists[lastIndex + 1].canSplit;
      if (!canExtendStart && !canExtendEnd) break;
      if (canExtendStart) firstIndex--;
      if (canExtendEnd) lastIndex++;
    }
    for (const joist of sliceRun(joists, { firstIndex, lastIndex })) joist.isSplit = true;
  }
}

/** Returns the runs of `spans`, which lie between two obstacles, that get a beam at `y`. */
export function selectRuns(
  spans: readonly JoistSpan[],
  y: number,
  { setbacks }: RowPlan,
  settings: FrameSettings,
): Run[] {
  if (!spans.some((span) => span.splitYs.includes(y))) return [];
  const joists = spans.map((span): RowJoist => {
    const isSplit = span.splitYs.includes(y);
    return { span, isSplit, canSplit: isSplit || canSplitSpan(span, y, setbacks, settings) };
  });
  closeShortGaps(joists, settings.joistSpacingMm);
  lengthenShortRuns(joists);

  const isRowRequired = (span: JoistSpan): boolean =>
    span.splitYs.includes(y) && !canOmitRow(span, y, setbacks, settings);
  return findRuns(joists.map((joist) => joist.isSplit)).filter((run) => {
    const runSpans = sliceRun(spans, run);
    return runSpans.length > MAX_STUB_JOIST_COUNT || runSpans.some(isRowRequired);
  });
}
