import { getMm2PerTableSquareFoot } from './design-load';
import table from './post-heights.json';
import { createRowLookup, findAreaColumnIndex } from './table-lookup';
import type { DeckProperties } from '../design/deck-design';
import { MM_PER_FOOT, MM_PER_INCH } from '../units/units';

/** No post in the table is taller. */
export const MAX_POST_HEIGHT_MM = 14 * MM_PER_FOOT;

const lookUpRow = createRowLookup(table, (row) => row.size);

/**
 * Returns the maximum height from the footing to the beam (IRC Table R507.4),
 * or null where the table does not permit tributaryAreaMm2.
 */
export function getMaxPostHeightMm(
  properties: DeckProperties,
  tributaryAreaMm2: number,
): number | null {
  const { species, liveLoadPsf, postSize } = properties;
  const { recommendedMaxHeightsIn } = lookUpRow(species, liveLoadPsf, postSize);
  const areaSqFt = tributaryAreaMm2 / getMm2PerTableSquareFoot(properties);
  const columnIndex = findAreaColumnIndex(table.tributaryAreasSqFt, areaSqFt);
  const heightIn = columnIndex === -1 ? null : recommendedMaxHeightsIn[columnIndex];
  return heightIn === null ? null : heightIn * MM_PER_INCH;
}
