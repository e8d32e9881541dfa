/** The layout of a sheet with a plan: the drawing, and a panel of tables beside or below it. */
import { expandBox, getHeight, getWidth } from '../../drawing/boxes';
import { centerViewport, getFitScale, type FitItem, type Viewport } from '../../drawing/viewport';
import type { Bounds } from '../../engine/geometry/bounds';
import type { Units } from '../../engine/units/units';
import { Annotator } from '../annotation/annotator';
import { selectScale, type DrawingScale } from '../annotation/drawing-scale';
import { drawViewTitle, getDrawingFrame } from '../annotation/view-title';
import { drawBlock } from '../page/blocks';
import { divideIntoColumns, getContentFrame, PADDING_PT } from '../page/page-layout';
import { drawBoxes, type SheetElement } from '../page/sheet-element';
import { PAINTS } from '../page/sheet-theme';
import { createNotesTable, stackTables, type Table } from '../page/tables';
import type { SheetDraft } from '../sheet-draft';

/** `cell` is the part of the sheet that the panel leaves for the drawing. */
type PanelLayout = { cell: Bounds; panel: SheetElement[] };

export type PlanView = PanelLayout & {
  units: Units;
  scale: DrawingScale;
  viewport: Viewport;
  annotator: Annotator;
};

/** `overflow` holds the schedule if it is too long for the panel. */
export type PlanSheet = { sheet: SheetDraft; overflow: Table[] };

export const SCHEDULES_TITLE = 'Schedules';
const SIDE_TABLE_WIDTH_PT = 208;
const MIN_BOTTOM_COLUMN_COUNT = 3;

function layoutSidePanel(tables: readonly Table[], content: Bounds): PanelLayout {
  const cell = { ...content, maxX: content.maxX - SIDE_TABLE_WIDTH_PT - 2 * PADDING_PT };
  const frame = expandBox({ ...content, minX: cell.maxX }, -PADDING_PT);
  return { cell, panel: drawBlock(stackTables(tables, SIDE_TABLE_WIDTH_PT), frame) };
}

function layoutBottomPanel(tables: readonly Table[], content: Bounds): PanelLayout {
  const weights = new Array<number>(Math.max(tables.length, MIN_BOTTOM_COLUMN_COUNT)).fill(1);
  const columns = divideIntoColumns(expandBox(content, -PADDING_PT), weights, 2 * PADDING_PT);
  const blocks = tables.map((table) => stackTables([table], getWidth(columns[0])));
  const minY = content.maxY - PADDING_PT - Math.max(...blocks.map(({ height }) => height));
  return {
    cell: { ...content, maxY: minY - PADDING_PT / 2 },
    panel: blocks.flatMap((block, index) => drawBlock(block, { ...columns[index], minY })),
  };
}

/** Centers `items` at the largest standard scale. The panel is below only if that enlarges them. */
export function createPlanView(
  items: readonly FitItem[],
  tables: readonly Table[],
  units: Units,
): PlanView {
  const [side, bottom] = [layoutSidePanel, layoutBottomPanel].map((layoutPanel) => {
    const layout = layoutPanel(tables, getContentFrame(units));
    return {
      ...layout,
      scale: selectScale(getFitScale(items, getDrawingFrame(layout.cell)), units),
    };
  });
  const layout = bottom.scale.pointsPerMm > side.scale.pointsPerMm ? bottom : side;
  const frame = getDrawingFrame(layout.cell);
  const viewport = centerViewport(items, frame, layout.scale.pointsPerMm);
  return { ...layout, units, viewport, annotator: new Annotator(viewport, frame) };
}

/** Puts `schedule` above `tables` if the panel has room, and a reference to it otherwise. */
export function placeSchedule(
  schedule: Table,
  tables: readonly Table[],
  units: Units,
): { tables: Table[]; overflow: Table[] } {
  const maxHeight = getHeight(getContentFrame(units)) - 2 * PADDING_PT;
  if (stackTables([schedule, ...tables], SIDE_TABLE_WIDTH_PT).height <= maxHeight) {
    return { tables: [schedule, ...tables], overflow: [] };
  }
  const reference = createNotesTable(schedule.title, [`See the ${SCHEDULES_TITLE} sheet.`]);
  return { tables: [reference, ...tables], overflow: [schedule] };
}

/** `elements` is the drawing without the annotations of `view`. */
export function drawPlanSheet(title: string, view: PlanView, elements: SheetElement[]): SheetDraft {
  const { cell, panel, scale, units, annotator } = view;
  return {
    kind: 'drawing',
    title,
    elements: [
      ...elements,
      ...annotator.drawAnnotations(),
      ...drawViewTitle(cell, title, scale, units),
      drawBoxes([cell], PAINTS.border),
      ...panel,
    ],
  };
}
