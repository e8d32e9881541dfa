import type { Point } from '../geometry/point';
import type { Segment } from '../geometry/segment';

/** The geometry derived from `properties.stairs[stairIndex]`. */
export type StairFlight = {
  stairIndex: number;
  edgeIndex: number;
  widthMm: number;
  /** The part of the outline that the flight descends from, in the direction of its edge. */
  opening: Segment;
  /** Unit plan vector of descent: the outward normal of the edge. */
  direction: Point;
  /** The deck is the top tread, so a flight has `risers - 1` treads. */
  risers: number;
  riserHeightMm: number;
  /** Horizontal distance between consecutive nosings. */
  treadRunMm: number;
  /** Horizontal distance from the outline to the last nosing. */
  totalRunMm: number;
  /** Plan rectangle of the treads. */
  footprint: Point[];
  /**
   * Plan rectangle of the concrete pad at grade. It extends under the stringers that bear on it.
   */
  landing: Point[];
};
