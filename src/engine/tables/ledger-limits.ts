import { getLoadRatio, getSpanTableLoadPsf, type DesignLoad } from './design-load';
import table from './ledger-fasteners.json';
import { interpolateRow, roundDownInches } from './table-lookup';
import { MM_PER_INCH } from '../units/units';

/** Both types have a diameter of 1/2 in. */
type LedgerFastenerType = 'lagScrew' | 'throughBolt';

const SHEATHING_IN = 0.5;
const MAX_JOIST_SPAN_MM = Math.max(...table.joistSpansIn) * MM_PER_INCH;

/** Returns the joist span that corresponds to the last column of the ledger table. */
export function getMaxLedgerJoistSpanMm(load: DesignLoad): number {
  return MAX_JOIST_SPAN_MM / getLoadRatio(load);
}

/**
 * Returns the maximum on-center spacing over sheathing up to 1/2 in (IRC Table R507.9.1.3(1)),
 * or null when joistSpanMm exceeds the last column.
 */
export function getMaxLedgerFastenerSpacingMm(
  load: DesignLoad,
  joistSpanMm: number,
  fastenerType: LedgerFastenerType = 'lagScrew',
): number | null {
  const loadPsf = getSpanTableLoadPsf(load);
  const [{ maxSpacingsIn }] = table.rows.filter(
    (row) =>
      row.loadPsf === loadPsf &&
      row.fastenerType === fastenerType &&
      row.maxSheathingIn === SHEATHING_IN,
  );
  const effectiveSpanIn = (joistSpanMm * getLoadRatio(load)) / MM_PER_INCH;
  const spacingIn = interpolateRow(table.joistSpansIn, maxSpacingsIn, effectiveSpanIn);
  return spacingIn === null ? null : roundDownInches(spacingIn) * MM_PER_INCH;
}
