import { format } from 'date-fns/format';

import { createLinesBlock, drawBlock } from './blocks';
import { divideIntoColumns, getBorderFrame, getContentFrame } from './page-layout';
import { drawBoxes, drawText, type SheetElement, type TextStyle } from './sheet-element';
import { PAINTS, TEXT_STYLES } from './sheet-theme';
import { fitText, getLineHeight } from './text-layout';
import { getHeight, getWidth } from '../../drawing/boxes';
import { CHECK_DISCLAIMER } from '../../engine/checks/describe-report';
import type { Bounds } from '../../engine/geometry/bounds';
import { describeCheckStatus } from '../check-status';
import type { PlanSetInput } from '../sheet-draft';

type Field = { label: string; value: string; weight: number; style: TextStyle };

const DISCLAIMER_HEIGHT_PT = 14;
const FIELD_PADDING = { x: 6, y: 3.5 };

function drawField({ label, value, style }: Field, cell: Bounds): SheetElement[] {
  const labelHeight = getLineHeight(TEXT_STYLES.caption);
  const frame = {
    minX: cell.minX + FIELD_PADDING.x,
    minY: cell.minY + FIELD_PADDING.y + labelHeight + 1,
    maxX: cell.maxX - FIELD_PADDING.x,
    maxY: cell.maxY - FIELD_PADDING.y,
  };
  const fittedValue = fitText(value, style, getWidth(frame), getHeight(frame));
  return [
    drawText(
      label,
      { x: frame.minX, y: cell.minY + FIELD_PADDING.y + labelHeight / 2 },
      TEXT_STYLES.caption,
    ),
    ...drawBlock(createLinesBlock(fittedValue, getWidth(frame)), frame),
  ];
}

/** Draws the border, the title block and the disclaimer. Example `numbering`: `2 of 11`. */
export function drawTitleBlock(
  input: PlanSetInput,
  sheetTitle: string,
  numbering: string,
): SheetElement[] {
  const { projectName, details, units, date, report } = input;
  const { body, heading, title, strong, note } = TEXT_STYLES;
  const fields: Field[] = [
    { label: 'Project', value: projectName, weight: 150, style: heading },
    { label: 'Address', value: details.address, weight: 140, style: body },
    { label: 'Client', value: details.client, weight: 100, style: body },
    { label: 'Drawn by', value: details.author, weight: 100, style: body },
    { label: 'Date', value: format(date, 'MMM d, yyyy'), weight: 66, style: body },
    { label: 'Title', value: sheetTitle, weight: 112, style: heading },
    { label: 'Sheet', value: numbering, weight: 80, style: title },
  ];
  const border = getBorderFrame(units);
  const fieldRow = {
    ...border,
    minY: getContentFrame(units).maxY,
    maxY: border.maxY - DISCLAIMER_HEIGHT_PT,
  };
  const cells = divideIntoColumns(
    fieldRow,
    fields.map(({ weight }) => weight),
  );
  const status = describeCheckStatus(report);
  const y = border.maxY - DISCLAIMER_HEIGHT_PT / 2;
  return [
    drawBoxes(cells, PAINTS.border),
    drawBoxes([border], PAINTS.outline),
    ...fields.flatMap((field, index) => drawField(field, cells[index])),
    drawText(CHECK_DISCLAIMER, { x: border.maxX - FIELD_PADDING.x, y }, note, 'end'),
    drawText(
      status.title,
      { x: border.minX + FIELD_PADDING.x, y },
      { ...strong, color: status.color },
    ),
  ];
}
