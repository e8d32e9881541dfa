import { expandBox, getWidth } from '../../drawing/boxes';
import {
  drawDimensionLines,
  drawExtensionLines,
  type DimensionLine,
} from '../../drawing/dimension-lines';
import type { Label, LabelStyle, ViewPoint } from '../../drawing/drawing';
import { createLabel, getHalfExtent, getLabelBounds, LabelLayout } from '../../drawing/labels';
import { drawSegments } from '../../drawing/paths';
import { convertToView, IDENTITY_VIEWPORT, type Viewport } from '../../drawing/viewport';
import { getBounds, getBoundsCenter, type Bounds } from '../../engine/geometry/bounds';
import {
  getDirection,
  getDistance,
  interpolatePoints,
  movePoint,
  rotatePoint,
  type Point,
} from '../../engine/geometry/point';
import type { Segment } from '../../engine/geometry/segment';
import { drawBoxes, drawText, type SheetElement } from '../page/sheet-element';
import { COLORS, MIN_FONT_SIZE_PT, PAINTS, TEXT_STYLES } from '../page/sheet-theme';

type TagOptions = {
  style: LabelStyle;
  /** The preferred unit vector from the anchor to the tag. */
  direction: Point;
  /** The least distance in points between the anchor and the box of the tag. */
  clearance: number;
  /** Number of greater distances to try. */
  maxRingCount?: number;
};

const PLAIN_LABEL = { ...TEXT_STYLES.note, paddingX: 0, paddingY: 0.5 };

export const LABEL_STYLES = {
  plain: PLAIN_LABEL,
  masked: { ...PLAIN_LABEL, fill: COLORS.paper, paddingX: 1, paddingY: 1 },
  edge: { ...PLAIN_LABEL, fontSize: 8.5, fill: COLORS.paper, paddingX: 1.5, paddingY: 1.5 },
  mark: {
    ...PLAIN_LABEL,
    fontSize: MIN_FONT_SIZE_PT,
    fill: COLORS.paper,
    stroke: COLORS.ink,
    paddingX: 2,
    paddingY: 1.25,
  },
} satisfies Record<string, LabelStyle>;

/** A layout keeps labels clear of obstacles, so a label that touches the frame needs this margin. */
const FRAME_ALLOWANCE_PT = 3;
const TICK_LENGTH_PT = 5;
const EXTENSION_GAP_PT = 3;
const LINE_FRACTIONS = [0.5, 0.35, 0.65];
const RING_PITCH_PT = 8;
const DEFAULT_RING_COUNT = 12;
/** Turns from the preferred direction, in eighths of a circle. */
const TURN_STEPS = [0, 1, -1, 2, -2, 3, -3, 4];

function getSurroundingBounds(frame: Bounds): Bounds[] {
  const plane = { minX: -Infinity, minY: -Infinity, maxX: Infinity, maxY: Infinity };
  return [
    { ...plane, maxX: frame.minX },
    { ...plane, minX: frame.maxX },
    { ...plane, maxY: frame.minY },
    { ...plane, minY: frame.maxY },
  ];
}

/** Collects the dimensions and tags of one view. No label overlaps another or leaves the frame. */
export class Annotator {
  readonly layout: LabelLayout;
  private readonly labels: Label[] = [];
  private readonly dimensions: DimensionLine[] = [];
  private readonly leaders: Segment[] = [];

  constructor(
    readonly viewport: Viewport,
    frame: Bounds,
  ) {
    this.layout = new LabelLayout(getSurroundingBounds(expandBox(frame, FRAME_ALLOWANCE_PT)));
  }

  /** Keeps later labels off the bounding box of `polygon`, which is in mm. */
  reserveArea(polygon: readonly Point[]): void {
    this.layout.reserveBounds(
      getBounds(polygon.map((point) => convertToView(point, this.viewport))),
    );
  }

  /** Adds a dimension whose label is already reserved in `layout`. */
  addPlacedDimension(dimension: DimensionLine & { label: Label }): void {
    this.dimensions.push(dimension);
    this.labels.push(dimension.label);
  }

  /**
   * Dimensions `segment`, in mm, with a line `offset` points along `normal`. The text interrupts
   * the line at one of `textFractions`, or is beside it. Without a free position, nothing is added.
   */
  addDimension(
    text: string,
    segment: Segment,
    normal: Point,
    offset: number,
    textFractions = LINE_FRACTIONS,
  ): void {
    const [start, end] = [segment.start, segment.end].map((point) =>
      convertToView(point, this.viewport),
    );
    const line = { start: movePoint(start, normal, offset), end: movePoint(end, normal, offset) };
    const style = LABEL_STYLES.masked;
    const size = createLabel(text, start, style);
    const direction = getDirection(start, end);
    const halfLength = getHalfExtent(size, direction) + TICK_LENGTH_PT / 2;
    const inlineCenters = textFractions
      .filter(
        (fraction) => Math.min(fraction, 1 - fraction) * getDistance(start, end) >= halfLength,
      )
      .map((fraction) => interpolatePoints(line.start, line.end, fraction));
    const sideCenter = movePoint(
      interpolatePoints(line.start, line.end, 0.5),
      normal,
      getHalfExtent(size, normal) + TICK_LENGTH_PT / 2,
    );
    const sideCenters = [0, halfLength, -halfLength].map((shift) =>
      movePoint(sideCenter, direction, shift),
    );
    const label = this.layout.placeLabel(text, [...inlineCenters, ...sideCenters], style);
    if (label) this.addPlacedDimension({ measured: { start, end }, line, label });
  }

  /** Centers `text` on the first free one of `centers`, in mm. Returns that position in points. */
  addNote(text: string, centers: readonly Point[], style: LabelStyle): ViewPoint | null {
    const label = this.layout.placeLabel(
      text,
      centers.map((center) => convertToView(center, this.viewport)),
      style,
    );
    if (label) this.labels.push(label);
    return label?.center ?? null;
  }

  /** Centers `text` on `polygon`, in mm, unless the polygon is drawn too narrow to contain it. */
  addAreaLabel(text: string, polygon: readonly Point[]): void {
    const bounds = getBounds(polygon);
    const center = getBoundsCenter(bounds);
    const { width } = createLabel(text, center, LABEL_STYLES.plain);
    if (width <= getWidth(bounds) * this.viewport.scale) {
      this.addNote(text, [center], LABEL_STYLES.plain);
    }
  }

  /** Places `text` at the nearest free position around `anchor`, in mm. A mark gets a leader. */
  addTag(text: string, anchor: Point, options: TagOptions): void {
    const { style, clearance, maxRingCount = DEFAULT_RING_COUNT } = options;
    const start = convertToView(anchor, this.viewport);
    const size = createLabel(text, start, style);
    const directions = TURN_STEPS.map((step) =>
      rotatePoint(options.direction, (step * Math.PI) / 4),
    );
    for (let ringIndex = 0; ringIndex <= maxRingCount; ringIndex++) {
      const centers = directions.map((direction) =>
        movePoint(
          start,
          direction,
          clearance + ringIndex * RING_PITCH_PT + getHalfExtent(size, direction),
        ),
      );
      const label = this.layout.placeLabel(text, centers, style);
      if (!label) continue;
      this.labels.push(label);
      if (style.stroke) this.leaders.push({ start, end: label.center });
      return;
    }
  }

  drawAnnotations(): SheetElement[] {
    const masks = this.labels.filter(({ style }) => style.fill).map(getLabelBounds);
    const outlines = this.labels.filter(({ style }) => style.stroke).map(getLabelBounds);
    return [
      drawExtensionLines(this.dimensions, EXTENSION_GAP_PT, {
        ...PAINTS.thin,
        stroke: COLORS.muted,
      }),
      drawDimensionLines(this.dimensions, TICK_LENGTH_PT, { stroke: COLORS.ink, strokeWidth: 0.5 }),
      drawSegments(this.leaders, IDENTITY_VIEWPORT, PAINTS.thin),
      drawBoxes(masks, PAINTS.mask),
      drawBoxes(outlines, PAINTS.thin),
      ...this.labels.map(({ text, center, style }) =>
        drawText(text, center, { ...style, isBold: style.stroke !== undefined }, 'middle'),
      ),
    ];
  }
}
