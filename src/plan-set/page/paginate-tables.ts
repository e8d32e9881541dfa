import { createSpacer, drawBlock, stackBlocks, type Block } from './blocks';
import type { SheetElement } from './sheet-element';
import { createHeader, createRow, TABLE_GAP_PT, type Table } from './tables';
import { getHeight, getWidth } from '../../drawing/boxes';
import type { Bounds } from '../../engine/geometry/bounds';

type MeasuredTable = { table: Table; rows: Block[] };

/** A table starts in a column only if this many of its rows fit there. */
const MIN_LEADING_ROW_COUNT = 3;
/** The parts of a column's height to try, so that the last page is not nearly blank. */
const BALANCED_HEIGHT_FRACTIONS = [0.7, 0.8, 0.9];

function fillColumns(tables: readonly MeasuredTable[], width: number, height: number): Block[][] {
  const columns: Block[][] = [];
  let freeHeight = 0;

  function addBlock(block: Block): void {
    columns[columns.length - 1].push(block);
    freeHeight -= block.height;
  }

  function startColumn(table: Table): void {
    columns.push([]);
    freeHeight = height;
    addBlock(createHeader(table, width));
  }

  tables.forEach(({ table, rows }, index) => {
    // Below a table with the same columns, the column titles are not repeated.
    const isSameLayout = table.columns === tables[index - 1]?.table.columns;
    const header = stackBlocks([
      createSpacer(TABLE_GAP_PT),
      createHeader(isSameLayout ? { ...table, columns: [] } : table, width),
    ]);
    if (stackBlocks([header, ...rows.slice(0, MIN_LEADING_ROW_COUNT)]).height > freeHeight) {
      startColumn(table);
    } else addBlock(header);
    for (const row of rows) {
      if (row.height > freeHeight) startColumn({ ...table, title: `${table.title} (continued)` });
      addBlock(row);
    }
  });
  return columns;
}

/**
 * Fills the equal `columnFrames` of one page after another, and returns the elements of each page.
 * Every column starts with the header of its first table.
 */
export function paginateTables(
  tables: readonly Table[],
  columnFrames: readonly Bounds[],
): SheetElement[][] {
  const width = getWidth(columnFrames[0]);
  const height = getHeight(columnFrames[0]);
  const measuredTables = tables.map((table) => ({
    table,
    rows: table.rows.map((row) => createRow(row, table.columns, width)),
  }));
  const countPages = (columns: Block[][]): number =>
    Math.ceil(columns.length / columnFrames.length);

  const fullColumns = fillColumns(measuredTables, width, height);
  const pageCount = countPages(fullColumns);
  const columns =
    BALANCED_HEIGHT_FRACTIONS.map((fraction) =>
      fillColumns(measuredTables, width, fraction * height),
    ).find((candidate) => countPages(candidate) === pageCount) ?? fullColumns;
  return Array.from({ length: pageCount }, (_, pageIndex) =>
    columnFrames.flatMap((frame, index) =>
      drawBlock(stackBlocks(columns[pageIndex * columnFrames.length + index] ?? []), frame),
    ),
  );
}
