import type { DrawingScale } from './drawing-scale';
import { expandBox, getWidth } from '../../drawing/boxes';
import type { Bounds } from '../../engine/geometry/bounds';
import { MM_PER_FOOT, MM_PER_INCH, MM_PER_METER, type Units } from '../../engine/units/units';
import { divideIntoColumns, PADDING_PT } from '../page/page-layout';
import {
  createFrame,
  drawBoxes,
  drawRule,
  drawText,
  type SheetElement,
} from '../page/sheet-element';
import { PAINTS, TEXT_STYLES } from '../page/sheet-theme';

type BarLength = { count: number; unit: string; lengthMm: number };

const MM_PER_CENTIMETER = 10;
const TITLE_HEIGHT_PT = 28;
const DRAWING_PADDING_PT = 6;
const MAX_RULE_WIDTH_PT = 170;
const MAX_BAR_WIDTH_PT = 110;
const BAR_HEIGHT_PT = 3.5;
/** Leaves room for the half of the last label that extends beyond the bar. */
const BAR_END_MARGIN_PT = 10;

function listBarLengths(counts: number[], unit: string, unitMm: number): BarLength[] {
  return counts.map((count) => ({ count, unit, lengthMm: count * unitMm }));
}

/** Shortest first. */
const BAR_LENGTHS: Record<Units, BarLength[]> = {
  imperial: [
    ...listBarLengths([4, 8, 12], 'in', MM_PER_INCH),
    ...listBarLengths([2, 4, 8, 12, 20, 40, 80, 200, 400], 'ft', MM_PER_FOOT),
  ],
  metric: [
    ...listBarLengths([10, 20, 40, 80], 'cm', MM_PER_CENTIMETER),
    ...listBarLengths([1, 2, 4, 8, 20, 40, 100], 'm', MM_PER_METER),
  ],
};

/** Returns the part of `cell` that its title leaves for the drawing. */
export function getDrawingFrame(cell: Bounds): Bounds {
  return expandBox({ ...cell, maxY: cell.maxY - TITLE_HEIGHT_PT }, -DRAWING_PADDING_PT);
}

/** A print dialog can resize the page, and the bar then still gives the true scale. */
function drawScaleBar(
  maxX: number,
  y: number,
  { pointsPerMm }: DrawingScale,
  units: Units,
): SheetElement[] {
  const { count, unit, lengthMm } = BAR_LENGTHS[units].reduce((longest, length) =>
    length.lengthMm * pointsPerMm <= MAX_BAR_WIDTH_PT ? length : longest,
  );
  const width = lengthMm * pointsPerMm;
  const bar = createFrame({ x: maxX - width, y: y - BAR_HEIGHT_PT }, width, BAR_HEIGHT_PT);
  const [firstQuarter, , thirdQuarter] = divideIntoColumns(bar, [1, 1, 1, 1]);
  return [
    drawBoxes([firstQuarter, thirdQuarter], PAINTS.solid),
    drawBoxes([bar], PAINTS.border),
    ...['0', `${count / 2}`, `${count} ${unit}`].map((text, index) =>
      drawText(
        text,
        { x: bar.minX + (index * width) / 2, y: y + TITLE_HEIGHT_PT / 4 },
        TEXT_STYLES.caption,
        'middle',
      ),
    ),
  ];
}

/** Draws the name, the scale and the scale bar of a view along the bottom of its `cell`. */
export function drawViewTitle(
  cell: Bounds,
  title: string,
  scale: DrawingScale,
  units: Units,
): SheetElement[] {
  const x = cell.minX + PADDING_PT;
  const y = cell.maxY - DRAWING_PADDING_PT / 2 - TITLE_HEIGHT_PT / 2;

  return [
    drawText(title.toUpperCase(), { x, y: y - TITLE_HEIGHT_PT / 4 }, TEXT_STYLES.heading),
    drawRule(
      { x, y },
      Math.min(MAX_RULE_WIDTH_PT, getWidth(cell) - MAX_BAR_WIDTH_PT - 4 * PADDING_PT),
      PAINTS.border,
    ),
    drawText(`Scale ${scale.label}`, { x, y: y + TITLE_HEIGHT_PT / 4 }, TEXT_STYLES.note),
    ...drawScaleBar(cell.maxX - PADDING_PT - BAR_END_MARGIN_PT, y, scale, units),
  ];
}
