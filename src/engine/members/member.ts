import type { LumberSize } from './lumber';
import type { Species } from '../design/deck-design';
import type { Point, Point3 } from '../geometry/point';

export type MemberType =
  | 'joist'
  | 'rim'
  | 'ledger'
  | 'beam'
  | 'post'
  | 'blocking'
  | 'brace'
  | 'decking'
  | 'railpost'
  | 'rail'
  | 'rail_cap'
  | 'baluster'
  | 'handrail'
  | 'handrail_block'
  | 'stringer'
  | 'stair_header'
  | 'stair_post'
  | 'tread'
  | 'nosing'
  | 'riser'
  | 'roof_post'
  | 'roof_header'
  | 'rafter';

type MemberCategory = 'framing' | 'decking' | 'railing' | 'stairs' | 'roof';
export type MemberMaterial = Species | 'composite';

/** One piece of lumber. Each ply of a beam is a separate member. */
export type FramingMember = {
  /** Unique within a deck and deterministic for a design. */
  id: string;
  type: MemberType;
  category: MemberCategory;
  material: MemberMaterial;
  size: LumberSize;
  /** start and end are on the centerline. A vertical member starts at its lower end. */
  start: Point3;
  end: Point3;
  /** The cut length. An angled cut is measured to its long point. */
  lengthMm: number;
  /** Horizontal dimension of the installed cross-section: 38.1 for a joist, 139.7 for decking. */
  widthMm: number;
  /** The other dimension of the cross-section; vertical for a horizontal member. */
  depthMm: number;
  /** For a vertical member, the unit plan vector along which widthMm is measured. Default: +x. */
  widthDirection?: Point;
  /** For a horizontal member that is not a plain box, its exact polygon in plan. */
  footprint?: Point[];
  /**
   * For a sloped or vertical member that is not a plain box, its exact polygon in its vertical
   * center plane. The plane of a vertical member contains widthDirection.
   */
  profile?: Point3[];
};
