import type { Species } from '../design/deck-design';
import { MM_PER_INCH, TOLERANCE_MM } from '../units/units';

type SpeciesTable<Row> = { speciesGroups: Record<string, string[]>; rows: Row[] };

const TOLERANCE_IN = TOLERANCE_MM / MM_PER_INCH;
/** Absorbs floating-point error in a value that equals an integer or a column heading. */
const EPSILON = 1e-6;

/** Indexes the rows of `table` by species, load and `getRowKey`, for a constant-time lookup. */
export function createRowLookup<Row extends { speciesGroup: string; loadPsf: number }>(
  table: SpeciesTable<Row>,
  getRowKey: (row: Row) => string,
): (species: Species, loadPsf: number, rowKey: string) => Row {
  const rowsBySpecies: Record<string, Record<number, Record<string, Row>>> = {};
  for (const row of table.rows) {
    for (const species of table.speciesGroups[row.speciesGroup]) {
      rowsBySpecies[species] ??= {};
      rowsBySpecies[species][row.loadPsf] ??= {};
      rowsBySpecies[species][row.loadPsf][getRowKey(row)] = row;
    }
  }
  return (species, loadPsf, rowKey) => rowsBySpecies[species][loadPsf][rowKey];
}

/**
 * Interpolates `cells` linearly over the ascending `columnsIn`. A lengthIn below the first column
 * uses that column. Returns null above the last column, and between a number and a null cell.
 */
export function interpolateRow(
  columnsIn: readonly number[],
  cells: readonly (number | null)[],
  lengthIn: number,
): number | null {
  const index = columnsIn.findIndex((columnIn) => lengthIn <= columnIn + TOLERANCE_IN);
  if (index === -1) return null;
  const upperCell = cells[index];
  if (index === 0 || lengthIn >= columnsIn[index]) return upperCell;
  const lowerCell = cells[index - 1];
  if (lowerCell === null || upperCell === null) return null;
  const fraction = (lengthIn - columnsIn[index - 1]) / (columnsIn[index] - columnsIn[index - 1]);
  return lowerCell + (upperCell - lowerCell) * fraction;
}

/** Returns the index of the first of the ascending `columnsSqFt` that covers areaSqFt, or -1. */
export function findAreaColumnIndex(columnsSqFt: readonly number[], areaSqFt: number): number {
  return columnsSqFt.findIndex((columnSqFt) => areaSqFt <= columnSqFt + EPSILON);
}

export function roundDownInches(lengthIn: number): number {
  return Math.floor(lengthIn + EPSILON);
}
