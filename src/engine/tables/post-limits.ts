import { getMm2PerTableSquareFoot } from './design-load';
import table from './post-heights.json';
import { createRowLookup, findAreaColumnIndex } from './table-lookup';
import type { DeckProperties } from '../design/deck-design';
import { MM_PER_INCH } from '../units/units';

const lookUpRow = createRowLookup(table, (row) => `${row.loadPsf}/${row.size}`);

function getMaxHeightsIn({ species, liveLoadPsf, postSize }: DeckProperties): (number | null)[] {
  return lookUpRow(species, `${liveLoadPsf}/${postSize}`).recommendedMaxHeightsIn;
}

/** Returns the largest tributary area for which the post table has a height. */
export function getMaxPostAreaMm2(properties: DeckProperties): number {
  const columnCount = getMaxHeightsIn(properties).filter((heightIn) => heightIn !== null).length;
  return table.tributaryAreasSqFt[columnCount - 1] * getMm2PerTableSquareFoot(properties);
}

/**
 * Returns the maximum height from the footing to the beam (IRC Table R507.4),
 * or null where the table does not permit tributaryAreaMm2.
 */
export function getMaxPostHeightMm(
  properties: DeckProperties,
  tributaryAreaMm2: number,
): number | null {
  const areaSqFt = tributaryAreaMm2 / getMm2PerTableSquareFoot(properties);
  const columnIndex = findAreaColumnIndex(table.tributaryAreasSqFt, areaSqFt);
  const heightIn = columnIndex === -1 ? null : getMaxHeightsIn(properties)[columnIndex];
  return heightIn === null ? null : heightIn * MM_PER_INCH;
}
