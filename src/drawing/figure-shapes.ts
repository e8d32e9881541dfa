import { createBox, getBoxCorners } from './boxes';
import type { AreaStyle, DimensionSide, FigureDimension, FigureShape, LineStyle } from './figure';
import { getBounds, type Bounds } from '../engine/geometry/bounds';
import type { Interval } from '../engine/geometry/clipping';
import type { Point } from '../engine/geometry/point';

export function createBoxShape(style: AreaStyle, ...boxes: Bounds[]): FigureShape {
  return { style, polygons: boxes.map(getBoxCorners) };
}

export function createPolyline(style: LineStyle, ...points: Point[]): FigureShape {
  return { style, segments: points.slice(1).map((end, index) => ({ start: points[index], end })) };
}

export function createHorizontalLine(style: LineStyle, x: Interval, y: number): FigureShape {
  return createPolyline(style, { x: x.min, y }, { x: x.max, y });
}

/** Returns the soil from grade down to `depthMm`, and the grade line. */
export function createGround(x: Interval, depthMm: number): FigureShape[] {
  return [
    createBoxShape('earth', createBox(x, { min: -depthMm, max: 0 })),
    createHorizontalLine('heavy', x, 0),
  ];
}

/** On the left, `range` is vertical at x = `positionMm`; otherwise horizontal at y = `positionMm`. */
export function createDimension(
  side: DimensionSide,
  positionMm: number,
  range: Interval,
  text: string,
): FigureDimension {
  const isVertical = side === 'left';
  const [start, end] = [range.min, range.max].map((value) =>
    isVertical ? { x: positionMm, y: value } : { x: value, y: positionMm },
  );
  return { start, end, side, text };
}

export function getShapeBounds(shapes: readonly FigureShape[]): Bounds {
  return getBounds(
    shapes.flatMap((shape) =>
      'polygons' in shape
        ? shape.polygons.flat()
        : shape.segments.flatMap(({ start, end }) => [start, end]),
    ),
  );
}
