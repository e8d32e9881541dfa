import { getMm2PerTableSquareFoot } from './design-load';
import table from './footing-sizes.json';
import { findAreaColumnIndex } from './table-lookup';
import type { DeckProperties } from '../design/deck-design';
import { MM_PER_INCH, TOLERANCE_MM } from '../units/units';

export type FootingSize = { diameterMm: number; thicknessMm: number };

/** The round footing sizes of each row, aligned with `table.tributaryAreasSqFt`. */
const SIZES_BY_ROW_KEY: Record<string, FootingSize[]> = Object.fromEntries(
  table.rows.map((row) => [
    `${row.loadPsf}/${row.soilBearingPsf}`,
    row.roundDiametersIn.map((diameterIn, columnIndex) => ({
      diameterMm: diameterIn * MM_PER_INCH,
      thicknessMm: row.thicknessesIn[columnIndex] * MM_PER_INCH,
    })),
  ]),
);

function getSizes({ liveLoadPsf, soilBearingPsf }: DeckProperties): FootingSize[] {
  return SIZES_BY_ROW_KEY[`${liveLoadPsf}/${soilBearingPsf}`];
}

/**
 * Returns the round footing for tributaryAreaMm2 (IRC Table R507.3.1). Above the last column it
 * returns the largest footing so that one can be drawn; the footing_load rule fails that footing.
 */
export function selectFootingSize(
  properties: DeckProperties,
  tributaryAreaMm2: number,
): FootingSize {
  const sizes = getSizes(properties);
  const areaSqFt = tributaryAreaMm2 / getMm2PerTableSquareFoot(properties);
  const columnIndex = findAreaColumnIndex(table.tributaryAreasSqFt, areaSqFt);
  return sizes[columnIndex === -1 ? sizes.length - 1 : columnIndex];
}

/** Returns the largest tributary area that `footing` may carry; 0 if it is below every column. */
export function getMaxFootingAreaMm2(properties: DeckProperties, footing: FootingSize): number {
  const sizes = getSizes(properties);
  for (let columnIndex = sizes.length - 1; columnIndex >= 0; columnIndex--) {
    const { diameterMm, thicknessMm } = sizes[columnIndex];
    if (
      footing.diameterMm >= diameterMm - TOLERANCE_MM &&
      footing.thicknessMm >= thicknessMm - TOLERANCE_MM
    ) {
      return table.tributaryAreasSqFt[columnIndex] * getMm2PerTableSquareFoot(properties);
    }
  }
  return 0;
}
