import { getBounds, type Bounds } from '../../engine/geometry/bounds';
import { createPoint3, getDotProduct, type Point, type Point3 } from '../../engine/geometry/point';

/** Unit plan vector toward the viewer. */
const VIEW_DIRECTION: Point = { x: 0.545, y: 0.838 };
/** The foreshortening of horizontal distances along VIEW_DIRECTION. */
const DEPTH_SCALE = 0.46;
/** Red, green and blue. Blue darkens fastest, so shaded wood stays brown instead of turning gray. */
const SHADE_WEIGHTS = [0.75, 1, 1.2];

/** Polygons or polylines of one color, in projected mm. A layer without strokeWidth is filled. */
export type IllustrationLayer = {
  color: string;
  opacity?: number;
  strokeWidth?: number;
  paths: Point[][];
};

/** Layers in painting order. */
export type Illustration = { bounds: Bounds; layers: IllustrationLayer[] };

export function createIllustration(layers: IllustrationLayer[]): Illustration {
  return { layers, bounds: getBounds(layers.flatMap((layer) => layer.paths.flat())) };
}

/** Returns a value that increases toward the viewer; it is positive for a visible face's normal. */
export function getViewDepth(vector: Point): number {
  return getDotProduct(vector, VIEW_DIRECTION);
}

export function projectPoint(point: Point3): Point {
  return {
    x: point.x * VIEW_DIRECTION.y - point.y * VIEW_DIRECTION.x,
    y: getViewDepth(point) * DEPTH_SCALE - point.z,
  };
}

export function projectHorizontalPath(points: readonly Point[], z: number): Point[] {
  return points.map((point) => projectPoint(createPoint3(point, z)));
}

export function projectVerticalLine(point: Point, bottomZ: number, topZ: number): Point[] {
  return [projectPoint(createPoint3(point, bottomZ)), projectPoint(createPoint3(point, topZ))];
}

export function projectVerticalFace(
  start: Point,
  end: Point,
  bottomZ: number,
  topZ: number,
): Point[] {
  return [
    ...projectHorizontalPath([start, end], topZ),
    ...projectHorizontalPath([end, start], bottomZ),
  ];
}

/** Darkens a `#rrggbb` color. `amount` runs from 0 (unchanged) to 1. */
export function shadeColor(color: string, amount: number): string {
  const channels = SHADE_WEIGHTS.map((weight, index) => {
    const value = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16);
    return Math.round(value * Math.max(0, 1 - amount * weight));
  });
  return `rgb(${channels.join(',')})`;
}
