/** A figure is a vertical view in mm: x runs right and y runs up. A sheet chooses its scale. */
import type { Point } from '../engine/geometry/point';
import type { Segment } from '../engine/geometry/segment';

export type AreaStyle =
  | 'lumber'
  | 'beam'
  | 'decking'
  | 'guard'
  | 'distantGuard'
  | 'roof'
  | 'concrete'
  | 'steel'
  | 'house'
  | 'backdrop'
  | 'earth'
  | 'mask';

export type LineStyle = 'thin' | 'hidden' | 'heavy';

export type FigureShape =
  { style: AreaStyle; polygons: Point[][] } | { style: LineStyle; segments: Segment[] };

export type DimensionSide = 'left' | 'above' | 'below';

export type FigureDimension = Segment & { side: DimensionSide; text: string };

/** A note with a leader to `anchor`. */
export type Callout = { anchor: Point; text: string };

export type Figure = {
  title: string;
  /** In painting order. */
  shapes: FigureShape[];
  dimensions: FigureDimension[];
  callouts: Callout[];
};
