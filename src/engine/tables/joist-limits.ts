import { getLoadRatio, getSpanTableLoadPsf } from './design-load';
import table from './joist-spans.json';
import { createRowLookup, interpolateRow, roundDownInches } from './table-lookup';
import type { DeckProperties } from '../design/deck-design';
import { MM_PER_INCH } from '../units/units';

/**
 * A joist or beam cantilever is at most this fraction of the adjacent span (IRC R507.5, R507.6).
 */
export const MAX_CANTILEVER_RATIO = 1 / 4;

/**
 * The end of a joist or beam bears on at least 1.5 in of wood or metal (IRC R507.5.1, R507.6.1).
 */
export const MIN_BEARING_LENGTH_MM = 1.5 * MM_PER_INCH;

const lookUpRow = createRowLookup(table, (row) => row.size);

function getRow(properties: DeckProperties): (typeof table.rows)[number] {
  const { species, joistSize } = properties;
  return lookUpRow(species, getSpanTableLoadPsf(properties), joistSize);
}

function scaleTableValueMm(properties: DeckProperties, tableValueIn: number): number {
  const loadRatio = getLoadRatio(properties);
  if (loadRatio === 1) return tableValueIn * MM_PER_INCH;
  return roundDownInches(tableValueIn / Math.sqrt(loadRatio)) * MM_PER_INCH;
}

/** Returns the maximum span between supports (IRC Table R507.6). */
export function getMaxJoistSpanMm(properties: DeckProperties): number {
  const columnIndex = table.spacingsIn.indexOf(Math.round(properties.joistSpacingMm / MM_PER_INCH));
  return scaleTableValueMm(properties, getRow(properties).maxSpansIn[columnIndex]);
}

/**
 * Returns the lower of the cantilever in IRC Table R507.6 and a quarter of backSpanMm.
 * Returns 0 where the table permits no cantilever.
 */
export function getMaxJoistCantileverMm(properties: DeckProperties, backSpanMm: number): number {
  const { maxCantileversIn } = getRow(properties);
  const cantileverIn = interpolateRow(
    table.backSpansIn,
    maxCantileversIn,
    backSpanMm / MM_PER_INCH,
  );
  if (cantileverIn === null) return 0;
  return Math.min(scaleTableValueMm(properties, cantileverIn), backSpanMm * MAX_CANTILEVER_RATIO);
}
