import type { Point } from '../engine/geometry/point';

/** A position in points on the screen or page. A `Viewport` converts from and to plan mm. */
export type ViewPoint = Point;

/** SVG presentation attributes. A missing `fill` or `stroke` means none. Sizes are in points. */
export type Paint = {
  fill?: string;
  fillOpacity?: number;
  stroke?: string;
  strokeOpacity?: number;
  strokeWidth?: number;
  strokeDasharray?: string;
};

/** Any number of shapes with one paint. `data` is SVG path data in points, and can be empty. */
export type DrawingPath = Paint & { data: string };

export type LabelStyle = {
  fontSize: number;
  color: string;
  letterSpacing?: number;
  /** The colors of the box behind the text. */
  fill?: string;
  stroke?: string;
  paddingX: number;
  paddingY: number;
};

/** One line of horizontal text, centered in a box whose size includes the padding. */
export type Label = {
  text: string;
  center: ViewPoint;
  width: number;
  height: number;
  style: LabelStyle;
};

/** Paths are painted in order, and labels above them. */
export type Drawing = { paths: DrawingPath[]; labels: Label[] };
