import table from './beam-spans.json';
import { getLoadRatio, getSpanTableLoadPsf, type DesignLoad } from './design-load';
import { createRowLookup, interpolateRow, roundDownInches } from './table-lookup';
import type { DeckProperties } from '../design/deck-design';
import { MM_PER_INCH } from '../units/units';

type BeamProperties = DesignLoad & Pick<DeckProperties, 'species' | 'beamPlies' | 'beamSize'>;

/** The columns include a joist cantilever of a quarter span, so a beam carries 3/4 of a column. */
const EFFECTIVE_SPAN_PER_TRIBUTARY_WIDTH = 4 / 3;

const lookUpRow = createRowLookup(table, (row) => `${row.plyCount}/${row.size}`);

/**
 * Returns the maximum span between post centers (IRC Table R507.5),
 * or null when tributaryWidthMm exceeds the last column.
 */
export function getMaxBeamSpanMm(
  properties: BeamProperties,
  tributaryWidthMm: number,
): number | null {
  const { species, beamPlies, beamSize } = properties;
  const row = lookUpRow(species, getSpanTableLoadPsf(properties), `${beamPlies}/${beamSize}`);
  const effectiveJoistSpanIn =
    (tributaryWidthMm * EFFECTIVE_SPAN_PER_TRIBUTARY_WIDTH * getLoadRatio(properties)) /
    MM_PER_INCH;
  const spanIn = interpolateRow(table.effectiveJoistSpansIn, row.maxSpansIn, effectiveJoistSpanIn);
  return spanIn === null ? null : roundDownInches(spanIn) * MM_PER_INCH;
}
