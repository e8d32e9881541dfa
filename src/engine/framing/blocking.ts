/**
 * Solid blocking between joists, in local coordinates. Each block is returned as its centerline.
 */
import type { Beam } from './beam';
import { HALF_THICKNESS_MM } from './frame-settings';
import { sliceSpans, type JoistSpan } from './joist-spans';
import type { Face } from './perimeter';
import { findRowCrossings, hasCrossing, isJoistInRow } from './row-crossings';
import type { Interval } from '../geometry/clipping';
import type { Segment } from '../geometry/segment';
import { FRAMING_THICKNESS_MM } from '../members/lumber';
import { MM_PER_FOOT, MM_PER_INCH, TOLERANCE_MM } from '../units/units';

/** The part of a joist between two adjacent supports. */
type ClearSpan = Interval & { joist: JoistSpan };

const MAX_UNBLOCKED_SPAN_MM = 8 * MM_PER_FOOT;
/** A shorter block splits when it is nailed. */
const MIN_BLOCK_LENGTH_MM = 4 * MM_PER_INCH;
const MIN_RIM_DISTANCE_MM = 4 * MM_PER_INCH;
/** Blocks on each side of a bay that is too narrow for one are still in the same run. */
const MAX_ROW_GAP_MM = MIN_BLOCK_LENGTH_MM + 2 * FRAMING_THICKNESS_MM;

/** The rim restrains a joist this close to its end. */
function isNearJoistEnd({ line }: JoistSpan, y: number): boolean {
  return y - line.start.y < MIN_RIM_DISTANCE_MM || line.end.y - y < MIN_RIM_DISTANCE_MM;
}

/** Returns a block at `y` for each bay between two adjacent `joists` that `isBlocked` accepts. */
function layoutBlockRow(
  joists: readonly JoistSpan[],
  faces: readonly Face[],
  y: number,
  isBlocked: (joist: JoistSpan) => boolean,
): Segment[] {
  const rowJoists = joists.filter(({ line }) => isJoistInRow(line, y, HALF_THICKNESS_MM));
  const crossings = findRowCrossings(faces, y, HALF_THICKNESS_MM);
  const blocks: Segment[] = [];
  const canBlock = rowJoists.map((joist) => isBlocked(joist) && !isNearJoistEnd(joist, y));
  for (let index = 1; index < rowJoists.length; index++) {
    if (!canBlock[index - 1] || !canBlock[index]) continue;
    const leftX = rowJoists[index - 1].line.x;
    const rightX = rowJoists[index].line.x;
    const startX = leftX + HALF_THICKNESS_MM;
    const endX = rightX - HALF_THICKNESS_MM;
    if (endX - startX < MIN_BLOCK_LENGTH_MM - TOLERANCE_MM) continue;
    if (hasCrossing(crossings, leftX, rightX)) continue;
    blocks.push({ start: { x: startX, y }, end: { x: endX, y } });
  }
  return blocks;
}

/** Returns the blocks over `beam`, which is square to the joists and runs toward +x. */
export function layoutBeamBlocking(
  beam: Beam,
  joists: readonly JoistSpan[],
  faces: readonly Face[],
): Segment[] {
  // The margin includes an end joist that passes beside the end of the beam.
  const minX = beam.start.point.x - FRAMING_THICKNESS_MM;
  const maxX = beam.end.point.x + FRAMING_THICKNESS_MM;
  const beamJoists = sliceSpans(joists, minX, maxX).filter(
    ({ line: { x } }) => x > minX && x < maxX,
  );
  return layoutBlockRow(beamJoists, faces, beam.start.point.y, () => true);
}

function findLongSpans(joists: readonly JoistSpan[]): ClearSpan[] {
  const spans: ClearSpan[] = [];
  joists.forEach((joist) => {
    const { first, last, splitYs } = joist;
    const splitCount = splitYs.length;
    for (let index = 0; index <= splitCount; index++) {
      const min = index === 0 ? first.y : splitYs[index - 1];
      const max = index === splitCount ? last.y : splitYs[index];
      if (max - min > MAX_UNBLOCKED_SPAN_MM + TOLERANCE_MM) spans.push({ min, max, joist });
    }
  });
  return spans;
}

function isInMiddleHalf({ min, max }: Interval, y: number): boolean {
  return Math.abs(y - (min + max) / 2) <= (max - min) / 4;
}

/** A single block at the tip of a row stiffens nothing, so it is omitted. */
function hasAdjacentBlock(
  { start, end }: Segment,
  index: number,
  row: readonly Segment[],
): boolean {
  const isPreviousAdjacent = index > 0 && start.x - row[index - 1].end.x < MAX_ROW_GAP_MM;
  return (
    isPreviousAdjacent ||
    (index + 1 < row.length && row[index + 1].start.x - end.x < MAX_ROW_GAP_MM)
  );
}

/** Returns rows of blocks in the middle half of every span over MAX_UNBLOCKED_SPAN_MM. */
export function layoutMidSpanBlocking(
  joists: readonly JoistSpan[],
  faces: readonly Face[],
): Segment[] {
  const longSpans = findLongSpans(joists);
  // The longest spans set the rows and shorter spans join them, so that each row is straight.
  longSpans.sort((a, b) => Math.round(b.max - b.min - (a.max - a.min)));
  const rows: { y: number; joists: Set<JoistSpan> }[] = [];
  for (const span of longSpans) {
    const row = rows.find(({ y }) => isInMiddleHalf(span, y));
    if (row) row.joists.add(span.joist);
    else rows.push({ y: (span.min + span.max) / 2, joists: new Set([span.joist]) });
  }

  return rows.flatMap((row) =>
    layoutBlockRow(joists, faces, row.y, (joist) => row.joists.has(joist)).filter(hasAdjacentBlock),
  );
}
