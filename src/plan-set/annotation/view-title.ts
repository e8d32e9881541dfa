import type { DrawingScale } from './drawing-scale';
import { expandBox } from '../../drawing/figure-shapes';
import type { Bounds } from '../../engine/geometry/bounds';
import { MM_PER_FOOT, MM_PER_INCH, MM_PER_METER, type Units } from '../../engine/units/units';
import { divideIntoColumns, PADDING } from '../page/page-layout';
import {
  createFrame,
  drawBoxes,
  drawRule,
  drawText,
  getWidth,
  type SheetElement,
} from '../page/sheet-element';
import { PAINTS, TEXT_STYLES } from '../page/sheet-theme';

type BarLength = { count: number; unit: string; lengthMm: number };

const TITLE_HEIGHT = 28;
const DRAWING_PADDING = 6;
const MAX_RULE_WIDTH = 170;
const MAX_BAR_WIDTH = 110;
const BAR_HEIGHT = 3.5;
/** Leaves room for the half of the last label that extends beyond the bar. */
const BAR_END_MARGIN = 10;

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
    ...listBarLengths([10, 20, 40, 80], 'cm', 10),
    ...listBarLengths([1, 2, 4, 8, 20, 40, 100], 'm', MM_PER_METER),
  ],
};

/** Returns the part of `cell` that its title leaves for the drawing. */
export function getDrawingFrame(cell: Bounds): Bounds {
  return expandBox({ ...cell, maxY: cell.maxY - TITLE_HEIGHT }, -DRAWING_PADDING);
}

/** A print dialog can resize the page, and the bar then still gives the true scale. */
function drawScaleBar(
  maxX: number,
  y: number,
  { pointsPerMm }: DrawingScale,
  units: Units,
): SheetElement[] {
  const { count, unit, lengthMm } = BAR_LENGTHS[units].reduce((longest, length) =>
    length.lengthMm * pointsPerMm <= MAX_BAR_WIDTH ? length : longest,
  );
  const width = lengthMm * pointsPerMm;
  const bar = createFrame({ x: maxX - width, y: y - BAR_HEIGHT }, width, BAR_HEIGHT);
  const [firstQuarter, , thirdQuarter] = divideIntoColumns(bar, [1, 1, 1, 1]);
  return [
    drawBoxes([firstQuarter, thirdQuarter], PAINTS.solid),
    drawBoxes([bar], PAINTS.border),
    ...['0', `${count / 2}`, `${count} ${unit}`].map((text, index) =>
      drawText(
        text,
        { x: bar.minX + (index * width) / 2, y: y + TITLE_HEIGHT / 4 },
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
  const x = cell.minX + PADDING;
  const y = cell.maxY - DRAWING_PADDING / 2 - TITLE_HEIGHT / 2;

  return [
    drawText(title.toUpperCase(), { x, y: y - TITLE_HEIGHT / 4 }, TEXT_STYLES.heading),
    drawRule(
      { x, y },
      Math.min(MAX_RULE_WIDTH, getWidth(cell) - MAX_BAR_WIDTH - 4 * PADDING),
      PAINTS.border,
    ),
    drawText(`Scale ${scale.label}`, { x, y: y + TITLE_HEIGHT / 4 }, TEXT_STYLES.note),
    ...drawScaleBar(cell.maxX - PADDING - BAR_END_MARGIN, y, scale, units),
  ];
}
