import { IntervalIndex } from './interval-index';
import type { Line } from './line';
import { getCrossProduct, type Point } from './point';
import type { Segment } from './segment';
import { TOLERANCE_MM } from '../units/units';

/** Holds each segment under its range of `cross(direction, point)`. */
type Projection<Item> = { direction: Point; offsets: IntervalIndex<Item> };

/** Absorbs floating-point error in the directions of parallel lines. */
const SINE_EPSILON = 1e-9;

function projectSegments<Item extends Segment>(
  { direction: { x, y }, offsets }: Projection<Item>,
  segments: readonly Item[],
): void {
  segments.forEach((segment) => {
    const { start, end } = segment;
    offsets.addItem(segment, x * start.y - y * start.x, x * end.y - y * end.x);
  });
}

/** Finds the segments near a line. It suits many lines in few directions, such as joists. */
export class SegmentIndex<Item extends Segment = Segment> {
  private readonly projections: Projection<Item>[] = [];
  private readonly segments: Item[];
  private readonly marginMm: number;

  constructor(segments: readonly Item[], marginMm: number) {
    this.segments = [...segments];
    this.marginMm = marginMm;
  }

  addSegment(segment: Item): void {
    this.segments.push(segment);
    for (const projection of this.projections) projectSegments(projection, [segment]);
  }

  /** Returns a superset of the segments within marginMm of `line`, in insertion order. */
  getCandidates(line: Line): readonly Item[] {
    const { direction, offsets } =
      this.findProjection(line.direction) ?? this.addProjection(line.direction);
    return offsets.getCandidates(getCrossProduct(direction, line.origin));
  }

  private findProjection(direction: Point): Projection<Item> | undefined {
    return this.projections.find(
      (projection) => Math.abs(getCrossProduct(projection.direction, direction)) < SINE_EPSILON,
    );
  }

  private addProjection(direction: Point): Projection<Item> {
    const offsets = new IntervalIndex<Item>(this.marginMm + TOLERANCE_MM);
    const projection = { direction, offsets };
    projectSegments(projection, this.segments);
    this.projections.push(projection);
    return projection;
  }
}
