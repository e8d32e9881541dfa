import { Annotator, LABEL_STYLES } from './annotator';
import { drawCallouts } from './callouts';
import { selectScale, type DrawingScale } from './drawing-scale';
import { drawViewTitle, getDrawingFrame } from './view-title';
import { getBoxCorners } from '../../drawing/boxes';
import type { DrawingPath } from '../../drawing/drawing';
import type { DimensionSide, Figure, FigureDimension } from '../../drawing/figure';
import { getShapeBounds } from '../../drawing/figure-shapes';
import { createLabel, getHalfExtent } from '../../drawing/labels';
import { drawPolygons, drawSegments } from '../../drawing/paths';
import { transformFigure } from '../../drawing/transform-figure';
import {
  centerViewport,
  convertToView,
  createFitItems,
  getFitScale,
  type FitItem,
  type Viewport,
} from '../../drawing/viewport';
import { getBounds, type Bounds } from '../../engine/geometry/bounds';
import { movePoint, type Point } from '../../engine/geometry/point';
import type { Units } from '../../engine/units/units';
import type { SheetElement } from '../page/sheet-element';
import { PAINTS, scalePaint } from '../page/sheet-theme';

/** A figure whose y axis runs down, like that of a sheet. `bounds` contains its shapes. */
export type SheetFigure = Figure & { bounds: Bounds };

const ORIGIN = { x: 0, y: 0 };
const SIDE_NORMALS: Record<DimensionSide, Point> = {
  left: { x: -1, y: 0 },
  above: { x: 0, y: -1 },
  below: { x: 0, y: 1 },
};
const DIMENSION_GAP_PT = 4;
const CALLOUT_GAP_PT = 10;
const CALLOUT_WIDTH_PT = 132;

export function orientFigure(figure: Figure): SheetFigure {
  const flipped = transformFigure(figure, ({ x, y }) => ({ x, y: -y }));
  return { ...flipped, bounds: getShapeBounds(flipped.shapes) };
}

function getLabelHalfSize({ text, side }: FigureDimension): number {
  return getHalfExtent(createLabel(text, ORIGIN, LABEL_STYLES.masked), SIDE_NORMALS[side]);
}

function getFigureFitItems({ bounds, dimensions }: SheetFigure): FitItem[] {
  return [
    ...createFitItems(getBoxCorners(bounds), DIMENSION_GAP_PT),
    // A dimension line is half a label from the figure, and a label beside it adds two more halves.
    ...dimensions.map((dimension) => ({
      anchor: dimension.start,
      extent: getBounds([
        movePoint(
          ORIGIN,
          SIDE_NORMALS[dimension.side],
          DIMENSION_GAP_PT + 3 * getLabelHalfSize(dimension),
        ),
      ]),
    })),
    {
      anchor: { x: bounds.maxX, y: bounds.maxY },
      extent: getBounds([{ x: CALLOUT_GAP_PT + CALLOUT_WIDTH_PT, y: 0 }]),
    },
  ];
}

export function selectFigureScale(figure: SheetFigure, cell: Bounds, units: Units): DrawingScale {
  return selectScale(getFitScale(getFigureFitItems(figure), getDrawingFrame(cell)), units);
}

export function drawFigureShapes({ shapes }: SheetFigure, viewport: Viewport): DrawingPath[] {
  return shapes.map((shape) => {
    const paint = PAINTS[shape.style];
    if ('segments' in shape) return drawSegments(shape.segments, viewport, paint);
    return drawPolygons(shape.polygons, viewport, scalePaint(paint, viewport));
  });
}

/** Draws `figure` in `cell` with its dimensions, callouts, title and scale bar. */
export function drawFigure(
  figure: SheetFigure,
  cell: Bounds,
  scale: DrawingScale,
  units: Units,
): SheetElement[] {
  const frame = getDrawingFrame(cell);
  const viewport = centerViewport(getFigureFitItems(figure), frame, scale.pointsPerMm);
  const annotator = new Annotator(viewport, frame);
  for (const dimension of figure.dimensions) {
    annotator.addDimension(
      dimension.text,
      dimension,
      SIDE_NORMALS[dimension.side],
      DIMENSION_GAP_PT + getLabelHalfSize(dimension),
    );
  }
  const minX = convertToView({ x: figure.bounds.maxX, y: 0 }, viewport).x + CALLOUT_GAP_PT;
  const callouts = figure.callouts.map(({ anchor, text }) => ({
    anchor: convertToView(anchor, viewport),
    text,
  }));
  return [
    ...drawFigureShapes(figure, viewport),
    ...annotator.drawAnnotations(),
    ...drawCallouts(callouts, { ...frame, minX, maxX: minX + CALLOUT_WIDTH_PT }),
    ...drawViewTitle(cell, figure.title, scale, units),
  ];
}
