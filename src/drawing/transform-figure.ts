import type { Figure } from './figure';
import type { Point } from '../engine/geometry/point';
import type { Segment } from '../engine/geometry/segment';

/** Applies `transformPoint` to every position in `figure`. Dimension texts keep their values. */
export function transformFigure(figure: Figure, transformPoint: (point: Point) => Point): Figure {
  const transformSegment = ({ start, end }: Segment): Segment => ({
    start: transformPoint(start),
    end: transformPoint(end),
  });
  return {
    title: figure.title,
    shapes: figure.shapes.map((shape) =>
      'polygons' in shape
        ? {
            style: shape.style,
            polygons: shape.polygons.map((polygon) => polygon.map(transformPoint)),
          }
        : { style: shape.style, segments: shape.segments.map(transformSegment) },
    ),
    dimensions: figure.dimensions.map((dimension) => ({
      ...dimension,
      ...transformSegment(dimension),
    })),
    callouts: figure.callouts.map(({ anchor, text }) => ({ anchor: transformPoint(anchor), text })),
  };
}
