import type { DeckDesign } from '../design/deck-design';
import { getExtent } from '../geometry/convex';
import { getCrossProduct, getDirection, type Point } from '../geometry/point';
import type { FramingMember } from '../members/member';
import { MM_PER_INCH, TOLERANCE_MM } from '../units/units';

/** A lateral tension device is within this distance of each end of the deck (IRC R507.9.2). */
const MAX_LEDGER_SHORTFALL_MM = 24 * MM_PER_INCH;
/** Ledgers at least 30 degrees apart restrain the deck in two directions. */
const MIN_CORNER_SINE = 0.5;

/** Ledgers that form a corner must cover this fraction of the deck along one of their walls. */
const MIN_CORNER_COVERAGE = 0.5;

/** Returns true when `ledgers` do not restrain the deck laterally. */
export function isBracingRequired(design: DeckDesign, ledgers: readonly FramingMember[]): boolean {
  const ledgerEnds = ledgers.flatMap(({ start, end }) => [start, end]);
  const directions = ledgers.map(({ start, end }) => getDirection(start, end));
  const hasCorner = directions.some((a) =>
    directions.some((b) => Math.abs(getCrossProduct(a, b)) > MIN_CORNER_SINE),
  );

  const isDirectionRestrained = (direction: Point): boolean => {
    const deck = getExtent(design.vertices, direction);
    const ledger = getExtent(ledgerEnds, direction);
    const shortfallMm = Math.max(ledger.min - deck.min, deck.max - ledger.max);
    const coverage = (ledger.max - ledger.min) / (deck.max - deck.min);
    return (
      shortfallMm <= MAX_LEDGER_SHORTFALL_MM + TOLERANCE_MM ||
      (hasCorner && coverage >= MIN_CORNER_COVERAGE)
    );
  };
  return !directions.some(isDirectionRestrained);
}
