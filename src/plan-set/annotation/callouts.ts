import { spreadPositions } from './spread-positions';
import { getWidth } from '../../drawing/boxes';
import type { Callout } from '../../drawing/figure';
import type { Bounds } from '../../engine/geometry/bounds';
import { doSegmentsCross, type Segment } from '../../engine/geometry/segment';
import { createParagraph, type Block } from '../page/blocks';
import { drawDots, drawPolyline, type SheetElement } from '../page/sheet-element';
import { PAINTS, TEXT_STYLES } from '../page/sheet-theme';
import { getLineHeight } from '../page/text-layout';

type Note = Pick<Callout, 'anchor'> & { block: Block };

const NOTE_GAP_PT = 6.5;
/** The horizontal part of a leader, and the space between it and the text. */
const SHOULDER_LENGTH_PT = 6;
const TEXT_OFFSET_PT = SHOULDER_LENGTH_PT + 3;
const DOT_RADIUS_PT = 1.1;
/** A leader meets the middle of the first line. */
const LEADER_OFFSET_PT = getLineHeight(TEXT_STYLES.note) / 2;

function layoutLeaders(notes: readonly Note[], column: Bounds): Segment[] {
  const tops = spreadPositions(
    notes.map(({ anchor, block }) => ({
      preferredStart: anchor.y - LEADER_OFFSET_PT,
      size: block.height + NOTE_GAP_PT,
    })),
    { min: column.minY, max: column.maxY },
  );
  return notes.map(({ anchor }, index) => ({
    start: anchor,
    end: { x: column.minX, y: tops[index] + LEADER_OFFSET_PT },
  }));
}

/** Orders `notes` from top to bottom, then swaps neighbors whose leaders would cross. */
function orderNotes(notes: readonly Note[], column: Bounds): Note[] {
  const ordered = [...notes].sort((a, b) => a.anchor.y - b.anchor.y);
  for (let swapCount = 0; swapCount < notes.length; swapCount++) {
    const leaders = layoutLeaders(ordered, column);
    const index = leaders
      .slice(1)
      .findIndex((leader, previousIndex) => doSegmentsCross(leaders[previousIndex], leader));
    if (index < 0) break;
    ordered.splice(index, 2, ordered[index + 1], ordered[index]);
  }
  return ordered;
}

/** Stacks the texts of `callouts` in `column`. Their anchors are in points, left of the column. */
export function drawCallouts(callouts: readonly Callout[], column: Bounds): SheetElement[] {
  const textWidth = getWidth(column) - TEXT_OFFSET_PT;
  const notes = orderNotes(
    callouts.map(({ anchor, text }) => ({
      anchor,
      block: createParagraph(text, TEXT_STYLES.note, textWidth),
    })),
    column,
  );
  return [
    ...layoutLeaders(notes, column).flatMap(({ start, end }, index) => [
      drawPolyline([start, end, { x: end.x + SHOULDER_LENGTH_PT, y: end.y }], PAINTS.thin),
      ...notes[index].block.draw({ x: end.x + TEXT_OFFSET_PT, y: end.y - LEADER_OFFSET_PT }),
    ]),
    drawDots(
      notes.map(({ anchor }) => anchor),
      DOT_RADIUS_PT,
      PAINTS.solid,
    ),
  ];
}
