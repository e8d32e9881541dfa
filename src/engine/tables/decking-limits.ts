import table from './decking-spans.json';
import type { DeckProperties } from '../design/deck-design';
import { MM_PER_INCH } from '../units/units';

/** Typical product limits. Composite decking is not in the IRC table; its label governs. */
const COMPOSITE_MAX_SPACINGS_IN = { perpendicular: 16, diagonal: 12 };

/** Returns the maximum on-center joist spacing (IRC Table R507.7, multiple-span column). */
export function getMaxDeckingSpanMm({ deckingType, deckingAngleDeg }: DeckProperties): number {
  const orientation = deckingAngleDeg === 0 ? 'perpendicular' : 'diagonal';
  if (deckingType === 'composite') return COMPOSITE_MAX_SPACINGS_IN[orientation] * MM_PER_INCH;
  const [{ multipleSpanMaxSpacingIn }] = table.rows.filter(
    (row) => row.deckingType === deckingType && row.orientation === orientation,
  );
  return multipleSpanMaxSpacingIn * MM_PER_INCH;
}
