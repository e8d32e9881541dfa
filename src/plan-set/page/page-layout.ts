import type { ViewSize } from '../../drawing/viewport';
import type { Bounds } from '../../engine/geometry/bounds';
import type { Units } from '../../engine/units/units';

/** Landscape, in points. */
export type PageSize = { name: string; width: number; height: number };

export const PAGE_SIZES: Record<Units, PageSize> = {
  imperial: { name: 'Letter', width: 792, height: 612 },
  metric: { name: 'A4', width: 842, height: 595 },
};

/** Office printers cannot print within 18 pt of the edge. */
const PAGE_MARGIN_PT = 22;
const TITLE_BLOCK_HEIGHT_PT = 52;
/** Space between a border and its content. */
export const PADDING_PT = 12;

/** A sheet as tall as its page can overflow by a rounding error, which adds a blank page. */
const PAGE_HEIGHT_RESERVE_PT = 4;

export function getSheetSize(units: Units): ViewSize {
  const { width, height } = PAGE_SIZES[units];
  return { width, height: height - PAGE_HEIGHT_RESERVE_PT };
}

export function getBorderFrame(units: Units): Bounds {
  const { width, height } = PAGE_SIZES[units];
  return {
    minX: PAGE_MARGIN_PT,
    minY: PAGE_MARGIN_PT,
    maxX: width - PAGE_MARGIN_PT,
    maxY: height - PAGE_MARGIN_PT,
  };
}

/** Returns the part of a sheet inside the border and above the title block. */
export function getContentFrame(units: Units): Bounds {
  const border = getBorderFrame(units);
  return { ...border, maxY: border.maxY - TITLE_BLOCK_HEIGHT_PT };
}

function splitRangeByWeights(
  min: number,
  max: number,
  weights: readonly number[],
  gap: number,
): [number, number][] {
  const unit =
    (max - min - gap * (weights.length - 1)) / weights.reduce((sum, weight) => sum + weight, 0);
  let end = min - gap;
  return weights.map((weight) => {
    const start = end + gap;
    end = start + weight * unit;
    return [start, end];
  });
}

/** Divides `frame` into columns whose widths are proportional to `weights`. */
export function divideIntoColumns(frame: Bounds, weights: readonly number[], gap = 0): Bounds[] {
  return splitRangeByWeights(frame.minX, frame.maxX, weights, gap).map(([minX, maxX]) => ({
    ...frame,
    minX,
    maxX,
  }));
}

export function divideIntoRows(frame: Bounds, weights: readonly number[]): Bounds[] {
  return splitRangeByWeights(frame.minY, frame.maxY, weights, 0).map(([minY, maxY]) => ({
    ...frame,
    minY,
    maxY,
  }));
}
