import { clampValue } from '../../engine/geometry/clamp-value';
import type { Interval } from '../../engine/geometry/clipping';
import type { Figure } from '../figure';
import { createPolyline, getShapeBounds } from '../figure-shapes';
import { transformFigure } from '../transform-figure';

const ZIGZAG_SIZE_MM = 28;
const BREAK_GAP_MM = 20;

/** Removes the middle of `heights` so that `maxLengthMm` remains, and draws a break line there. */
export function shortenFigure(figure: Figure, heights: Interval, maxLengthMm: number): Figure {
  const removedMm = heights.max - heights.min - maxLengthMm;
  if (removedMm <= 0) return figure;
  const breakMm = heights.min + maxLengthMm / 2;
  const shortened = transformFigure(figure, ({ x, y }) => ({
    x,
    y: y - clampValue(y - breakMm, 0, removedMm),
  }));

  const { minX, maxX } = getShapeBounds(figure.shapes);
  // The break is drawn below `breakMm`, where the leaders into the removed range end.
  const [upperLine, lowerLine] = [3, 4].map((gapCount) => {
    const y = breakMm - gapCount * BREAK_GAP_MM;
    return [
      { x: minX, y },
      { x: -ZIGZAG_SIZE_MM, y },
      { x: -ZIGZAG_SIZE_MM / 2, y: y + ZIGZAG_SIZE_MM },
      { x: ZIGZAG_SIZE_MM / 2, y: y - ZIGZAG_SIZE_MM },
      { x: ZIGZAG_SIZE_MM, y },
      { x: maxX, y },
    ];
  });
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
