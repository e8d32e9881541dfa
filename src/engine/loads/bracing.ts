import type { DeckDesign } from '../design/deck-design';
import { getCrossProduct, getDirection, getDotProduct } from '../geometry/point';
import type { FramingMember } from '../members/member';
import { MM_PER_INCH, TOLERANCE_MM } from '../units/units';

/** A lateral tension device is within this distance of each end of the deck (IRC R507.9.2). */
const MAX_LEDGER_SHORTFALL_MM = 24 * MM_PER_INCH;
/** Ledgers at least 30 degrees apart restrain the deck in two directions. */
const MIN_CORNER_SINE = 0.5;

/** Returns true when the ledgers among `members` do not restrain the deck laterally. */
export function isBracingRequired(design: DeckDesign, members: readonly FramingMember[]): boolean {
  const ledgers = members.filter((member) => member.type === 'ledger');
  const directions = ledgers.map(({ start, end }) => getDirection(start, end));
  const hasCorner = directions.some((a) =>
    directions.some((b) => Math.abs(getCrossProduct(a, b)) > MIN_CORNER_SINE),
  );
  if (hasCorner) return false;

  const ledgerEnds = ledgers.flatMap(({ start, end }) => [start, end]);
  return directions.every((direction) => {
    const deckStationsMm = design.vertices.map((vertex) => getDotProduct(vertex, direction));
    const ledgerStationsMm = ledgerEnds.map((point) => getDotProduct(point, direction));
    const shortfallMm = Math.max(
      Math.min(...ledgerStationsMm) - Math.min(...deckStationsMm),
      Math.max(...deckStationsMm) - Math.max(...ledgerStationsMm),
    );
    return shortfallMm > MAX_LEDGER_SHORTFALL_MM + TOLERANCE_MM;
  });
}
