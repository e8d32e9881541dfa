import type { Bounds } from '../../engine/geometry/bounds';
import { clampValue } from '../../engine/geometry/clamp-value';
import type { Interval } from '../../engine/geometry/clipping';
import type { Point } from '../../engine/geometry/point';
import type { Figure } from '../figure';
import { createPolyline, getShapeBounds } from '../figure-shapes';
import { transformFigure } from '../transform-figure';

const ZIGZAG_SIZE_MM = 28;
const BREAK_GAP_MM = 20;
/** The break is drawn this far below the cut, at which the leaders into the removed range end. */
const BREAK_OFFSET_MM = 60;

function createBreakLine({ minX, maxX }: Bounds, y: number): Point[] {
  return [
    { x: minX, y },
    { x: -ZIGZAG_SIZE_MM, y },
    { x: -ZIGZAG_SIZE_MM / 2, y: y + ZIGZAG_SIZE_MM },
    { x: ZIGZAG_SIZE_MM / 2, y: y - ZIGZAG_SIZE_MM },
    { x: ZIGZAG_SIZE_MM, y },
    { x: maxX, y },
  ];
}

/** Removes the middle of `heights` so that `maxLengthMm` remains, and draws a break line there. */
export function shortenFigure(figure: Figure, heights: Interval, maxLengthMm: number): Figure {
  const removedMm = heights.max - heights.min - maxLengthMm;
  if (removedMm <= 0) return figure;
  const breakMm = heights.min + maxLengthMm / 2;
  const shortened = transformFigure(figure, ({ x, y }) => ({
    x,
    y: y - clampValue(y - breakMm, 0, removedMm),
  }));

  const bounds = getShapeBounds(figure.shapes);
  const upperLine = createBreakLine(bounds, breakMm - BREAK_OFFSET_MM);
  const lowerLine = createBreakLine(bounds, breakMm - BREAK_OFFSET_MM - BREAK_GAP_MM);
  return {
    ...shortened,
    shapes: [
      ...shortened.shapes,
      { style: 'mask', polygons: [[...upperLine, ...[...lowerLine].reverse()]] },
      createPolyline('thin', ...upperLine),
      createPolyline('thin', ...lowerLine),
    ],
  };
}
