import { createLinesBlock, createParagraph, createSpacer, stackBlocks, type Block } from './blocks';
import { divideIntoColumns } from './page-layout';
import { createFrame, drawRule, drawText, type TextAnchor, type TextStyle } from './sheet-element';
import { PAINTS, TEXT_STYLES } from './sheet-theme';
import { getWidth } from '../../drawing/boxes';

/** A function lays out custom content for the width of its column. */
export type Cell = string | ((width: number) => Block);

export type Column = { title?: string; weight: number; anchor?: TextAnchor; style?: TextStyle };

export type Table = { title: string; subtitle?: string | null; columns: Column[]; rows: Cell[][] };

export const TABLE_GAP_PT = 12;
const CELL_GAP_PT = 5;
const ROW_PADDING_PT = 1.6;
const HEADING_HEIGHT_PT = 15;

export function createRow(
  cells: readonly Cell[],
  columns: readonly Column[],
  width: number,
): Block {
  const weights = columns.map(({ weight }) => weight);
  const frames = divideIntoColumns(createFrame({ x: 0, y: 0 }, width, 0), weights, CELL_GAP_PT);
  const blocks = cells.map((cell, index) => {
    const { style = TEXT_STYLES.note, anchor } = columns[index];
    const cellWidth = getWidth(frames[index]);
    if (typeof cell !== 'string') return cell(cellWidth);
    // A right-aligned cell is a quantity. It extends into the gap instead of wrapping.
    return anchor === 'end'
      ? createLinesBlock({ lines: [cell], style }, cellWidth, anchor)
      : createParagraph(cell, style, cellWidth, anchor);
  });
  const height = Math.max(...blocks.map((block) => block.height)) + 2 * ROW_PADDING_PT;
  return {
    height,
    draw: ({ x, y }) => [
      ...blocks.flatMap((block, index) =>
        block.draw({ x: x + frames[index].minX, y: y + ROW_PADDING_PT }),
      ),
      drawRule({ x, y: y + height }, width, PAINTS.rule),
    ],
  };
}

export function createHeader({ title, subtitle, columns }: Table, width: number): Block {
  const heading: Block = {
    height: HEADING_HEIGHT_PT,
    draw({ x, y }) {
      const textY = y + HEADING_HEIGHT_PT / 2 - 1;
      return [
        drawText(title, { x, y: textY }, TEXT_STYLES.heading),
        ...(subtitle
          ? [drawText(subtitle, { x: x + width, y: textY + 1 }, TEXT_STYLES.caption, 'end')]
          : []),
        drawRule({ x, y: y + HEADING_HEIGHT_PT }, width, PAINTS.border),
      ];
    },
  };
  const titles = columns.map((column) => column.title ?? '');
  const titleColumns = columns.map((column) => ({ ...column, style: TEXT_STYLES.caption }));
  return stackBlocks([
    heading,
    titles.some(Boolean) ? createRow(titles, titleColumns, width) : createSpacer(1),
  ]);
}

/** Returns `tables` one below the other, unbroken. */
export function stackTables(tables: readonly Table[], width: number): Block {
  const blocks = tables.map((table) =>
    stackBlocks([
      createHeader(table, width),
      ...table.rows.map((row) => createRow(row, table.columns, width)),
    ]),
  );
  return stackBlocks(blocks, TABLE_GAP_PT);
}

export function createNotesTable(title: string, notes: readonly string[]): Table {
  return {
    title,
    columns: [{ weight: 1 }],
    rows: notes.map((note) => [note]),
  };
}

export function createValueTable(title: string, rows: [label: string, value: string][]): Table {
  return {
    title,
    columns: [
      { weight: 2, style: TEXT_STYLES.body },
      { weight: 3, anchor: 'end', style: TEXT_STYLES.strong },
    ],
    rows,
  };
}

/** Returns a cell with each text below the previous one. A null text is omitted. */
export function createStackedCell(...parts: [text: string | null, style: TextStyle][]): Cell {
  return (width) =>
    stackBlocks(parts.map(([text, style]) => createParagraph(text ?? '', style, width)));
}
