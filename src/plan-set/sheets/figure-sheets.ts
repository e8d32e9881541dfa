import { getWidth } from '../../drawing/boxes';
import { createGuardDetails } from '../../drawing/detail/guard-details';
import { createLedgerDetails } from '../../drawing/detail/ledger-details';
import { createPostDetails } from '../../drawing/detail/post-details';
import { createStairDetails } from '../../drawing/detail/stair-details';
import type { Figure } from '../../drawing/figure';
import type { Bounds } from '../../engine/geometry/bounds';
import type { Units } from '../../engine/units/units';
import {
  drawFigure,
  orientFigure,
  selectFigureScale,
  type SheetFigure,
} from '../annotation/draw-figure';
import type { DrawingScale } from '../annotation/drawing-scale';
import { divideIntoColumns, divideIntoRows, getContentFrame } from '../page/page-layout';
import { drawBoxes, type SheetElement } from '../page/sheet-element';
import { PAINTS } from '../page/sheet-theme';
import type { ListSheetInput, SheetDraft } from '../sheet-draft';

/** Related details. `widthWeight` is relative to other columns, and `heightWeights` to each other. */
type DetailColumn = { figures: Figure[]; widthWeight: number; heightWeights: number[] };

const COLUMNS_PER_SHEET = 2;
const MIN_DETAIL_WIDTH_PT = 300;
/** The elevations share a sheet and a scale, unless that shrinks one by more than this factor. */
const MAX_SHARING_REDUCTION = 1.6;

function isReductionExcessive(scale: DrawingScale, sharedScale: DrawingScale): boolean {
  return scale.pointsPerMm > sharedScale.pointsPerMm * MAX_SHARING_REDUCTION;
}

function selectCommonScale(figures: SheetFigure[], cell: Bounds, units: Units): DrawingScale {
  return figures
    .map((figure) => selectFigureScale(figure, cell, units))
    .reduce((a, b) => (b.pointsPerMm < a.pointsPerMm ? b : a));
}

export function createElevationSheets(elevations: SheetFigure[], units: Units): SheetDraft[] {
  const content = getContentFrame(units);
  const cells = divideIntoRows(
    content,
    elevations.map(() => 1),
  );
  const sharedScale = selectCommonScale(elevations, cells[0], units);
  const fullScale = selectCommonScale(elevations, content, units);
  if (isReductionExcessive(fullScale, sharedScale)) {
    return elevations.map((figure) => ({
      kind: 'drawing',
      title: figure.title,
      elements: drawFigure(figure, content, fullScale, units),
    }));
  }
  const elements = elevations.flatMap((figure, index) => {
    const ownScale = selectFigureScale(figure, cells[index], units);
    return drawFigure(
      figure,
      cells[index],
      isReductionExcessive(ownScale, sharedScale) ? ownScale : sharedScale,
      units,
    );
  });
  return [
    {
      kind: 'drawing',
      title: 'Elevations',
      elements: [...elements, drawBoxes(cells, PAINTS.border)],
    },
  ];
}

function drawDetailColumn(
  { figures, heightWeights }: DetailColumn,
  frame: Bounds,
  units: Units,
): SheetElement[] {
  const sheetFigures = figures.map(orientFigure);
  const sumScales = (cells: Bounds[]): number =>
    sheetFigures.reduce(
      (sum, figure, index) => sum + selectFigureScale(figure, cells[index], units).pointsPerMm,
      0,
    );
  const rows = divideIntoRows(frame, heightWeights);
  const columns = divideIntoColumns(frame, heightWeights);
  // A column that has a whole sheet can show its details larger side by side.
  const isSideBySide =
    columns.every((cell) => getWidth(cell) >= MIN_DETAIL_WIDTH_PT) &&
    sumScales(columns) > sumScales(rows);
  const cells = isSideBySide ? columns : rows;
  const elements = sheetFigures.flatMap((figure, index) =>
    drawFigure(figure, cells[index], selectFigureScale(figure, cells[index], units), units),
  );
  return [...elements, drawBoxes(cells, PAINTS.border)];
}

export function createDetailSheets(input: ListSheetInput): SheetDraft[] {
  const columns: DetailColumn[] = [
    { figures: createLedgerDetails(input), widthWeight: 10, heightWeights: [2.4, 1] },
    { figures: createPostDetails(input), widthWeight: 10, heightWeights: [1] },
    { figures: createGuardDetails(input), widthWeight: 9, heightWeights: [1, 1] },
    { figures: createStairDetails(input), widthWeight: 13, heightWeights: [2.2, 1] },
  ].filter(({ figures }) => figures.length > 0);

  const sheets: SheetDraft[] = [];
  for (let index = 0; index < columns.length; index += COLUMNS_PER_SHEET) {
    const sheetColumns = columns.slice(index, index + COLUMNS_PER_SHEET);
    const frames = divideIntoColumns(
      getContentFrame(input.units),
      sheetColumns.map(({ widthWeight }) => widthWeight),
    );
    const elements = sheetColumns.flatMap((column, columnIndex) =>
      drawDetailColumn(column, frames[columnIndex], input.units),
    );
    sheets.push({ kind: 'drawing', title: 'Details', elements });
  }
  return sheets;
}
