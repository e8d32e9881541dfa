import { createListHeading, createTableSheets } from './table-sheets';
import { getCutSections, getCutTotals, type CutRow } from '../../engine/materials/cut-sections';
import type { DeckLists } from '../../engine/materials/deck-lists';
import { getMaterialSections, getMaterialTotals } from '../../engine/materials/material-sections';
import { MAX_STOCK_LENGTH_MM } from '../../engine/members/lumber';
import { createParagraph, stackBlocks, type Block } from '../page/blocks';
import { createFrame, drawBoxes, drawText } from '../page/sheet-element';
import { COLORS, PAINTS, TEXT_STYLES } from '../page/sheet-theme';
import { createStackedCell, type Column } from '../page/tables';
import { measureText } from '../page/text-layout';
import type { SheetDraft } from '../sheet-draft';

const WARNING_STYLE = { ...TEXT_STYLES.caption, color: COLORS.fail, isBold: true };
const CUT_LABEL_STYLE = { ...TEXT_STYLES.caption, color: COLORS.ink };
const WASTE_PAINT = { ...PAINTS.thin, fill: '#a9adb1' };
const BAR_HEIGHT_PT = 10;

const MATERIAL_COLUMNS: Column[] = [
  { title: 'Qty', weight: 27, anchor: 'end', style: TEXT_STYLES.strong },
  { title: 'Unit', weight: 28 },
  { title: 'Size', weight: 60 },
  { title: 'Item', weight: 90 },
  { title: 'Notes', weight: 125 },
];
const CUT_COLUMNS: Column[] = [
  { title: 'Boards', weight: 26, anchor: 'end', style: TEXT_STYLES.strong },
  { title: 'Stock', weight: 32, anchor: 'middle' },
  { title: 'Parts', weight: 110 },
  { title: 'Cuts from each board; gray is waste', weight: 510 },
  { title: 'Waste', weight: 26, anchor: 'end' },
];

export function createMaterialSheets(lists: DeckLists): SheetDraft[] {
  const title = 'Material list';
  const tables = getMaterialSections(lists).map((section) => ({
    ...section,
    columns: MATERIAL_COLUMNS,
    rows: section.rows.map(({ quantity, unit, size, item, note, warning }) => [
      quantity,
      unit,
      size,
      item,
      createStackedCell([note, TEXT_STYLES.caption], [warning, WARNING_STYLE]),
    ]),
  }));
  const createHeading = (width: number): Block =>
    createListHeading(title, getMaterialTotals(lists), width);
  return createTableSheets(
    { kind: 'material_list', title, createHeading, columnCount: 2, tables },
    lists.units,
  );
}

/** Draws the board to scale. Its cuts follow as text where the bar alone would be ambiguous. */
function createCutBar(
  { stockLengthMm, segments, cutLines, cuts, warning }: CutRow,
  width: number,
): Block {
  const scale = width / Math.max(stockLengthMm, MAX_STOCK_LENGTH_MM);
  const labeledSegments = segments.filter(
    ({ label, lengthMm }) => measureText(label, CUT_LABEL_STYLE) + 1 < lengthMm * scale,
  );
  const bar: Block = {
    height: BAR_HEIGHT_PT,
    draw: ({ x, y }) => [
      drawBoxes([createFrame({ x, y }, stockLengthMm * scale, BAR_HEIGHT_PT)], WASTE_PAINT),
      drawBoxes(
        segments.map(({ startMm, lengthMm }) =>
          createFrame({ x: x + startMm * scale, y }, lengthMm * scale, BAR_HEIGHT_PT),
        ),
        PAINTS.lumber,
      ),
      ...labeledSegments.map(({ label, startMm, lengthMm }) =>
        drawText(
          label,
          { x: x + (startMm + lengthMm / 2) * scale, y: y + BAR_HEIGHT_PT / 2 },
          CUT_LABEL_STYLE,
          'middle',
        ),
      ),
    ],
  };
  const hasOneMemberType = cutLines.every(
    ({ memberType }) => memberType === cutLines[0].memberType,
  );
  const isBarComplete = hasOneMemberType && labeledSegments.length === segments.length;
  const notes = [
    ...(isBarComplete ? [] : [createParagraph(cuts, TEXT_STYLES.caption, width)]),
    ...(warning ? [createParagraph(warning, WARNING_STYLE, width)] : []),
  ];
  return stackBlocks([bar, ...notes], 1);
}

export function createCutSheets(lists: DeckLists): SheetDraft[] {
  const title = 'Cut list';
  const tables = getCutSections(lists).map((section) => ({
    ...section,
    columns: CUT_COLUMNS,
    rows: section.rows.map((row) => [
      `${row.count}`,
      row.stock,
      row.members,
      (width: number) => createCutBar(row, width),
      row.waste,
    ]),
  }));
  const createHeading = (width: number): Block =>
    createListHeading(title, getCutTotals(lists), width);
  return createTableSheets(
    { kind: 'cut_list', title, createHeading, columnCount: 1, tables },
    lists.units,
  );
}
