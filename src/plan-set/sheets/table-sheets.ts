import { expandBox, getWidth } from '../../drawing/boxes';
import type { ListTotal } from '../../engine/materials/list-section';
import type { Units } from '../../engine/units/units';
import { drawBlock, type Block } from '../page/blocks';
import { divideIntoColumns, getContentFrame, PADDING_PT } from '../page/page-layout';
import { paginateTables } from '../page/paginate-tables';
import { drawText } from '../page/sheet-element';
import { TEXT_STYLES } from '../page/sheet-theme';
import type { Table } from '../page/tables';
import type { SheetDraft } from '../sheet-draft';

type TableSheetOptions = Pick<SheetDraft, 'kind' | 'title'> & {
  /** Repeated at the top of every sheet. */
  createHeading: (width: number) => Block;
  columnCount: number;
  tables: Table[];
};

const COLUMN_GAP_PT = 20;
const HEADING_GAP_PT = 8;
const HEADING_HEIGHT_PT = 22;
const TOTAL_WIDTH_PT = 80;

export function createListHeading(
  title: string,
  totals: readonly ListTotal[],
  width: number,
): Block {
  return {
    height: HEADING_HEIGHT_PT,
    draw: ({ x, y }) => [
      drawText(title, { x, y: y + HEADING_HEIGHT_PT / 2 }, TEXT_STYLES.title),
      ...totals.flatMap(({ label, value, unit }, index) => {
        const endX = x + width - (totals.length - 1 - index) * TOTAL_WIDTH_PT;
        const amount = unit === '%' ? value + unit : `${value} ${unit}`.trim();
        return [
          drawText(label, { x: endX, y: y + HEADING_HEIGHT_PT / 5 }, TEXT_STYLES.caption, 'end'),
          drawText(
            amount,
            { x: endX, y: y + (3 * HEADING_HEIGHT_PT) / 4 },
            TEXT_STYLES.heading,
            'end',
          ),
        ];
      }),
    ],
  };
}

/** Returns as many sheets as `tables` fill, and none for no table. */
export function createTableSheets(
  { kind, title, createHeading, columnCount, tables }: TableSheetOptions,
  units: Units,
): SheetDraft[] {
  const frame = expandBox(getContentFrame(units), -PADDING_PT);
  const heading = createHeading(getWidth(frame));
  const body = { ...frame, minY: frame.minY + heading.height + HEADING_GAP_PT };
  const columnFrames = divideIntoColumns(
    body,
    new Array<number>(columnCount).fill(1),
    COLUMN_GAP_PT,
  );
  return paginateTables(tables, columnFrames).map((elements) => ({
    kind,
    title,
    elements: [...drawBlock(heading, frame), ...elements],
  }));
}
