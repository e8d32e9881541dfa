import type { Point } from '../geometry/point';
import type { Segment } from '../geometry/segment';
import type { FramingMember } from '../members/member';

/** A point where a beam bears directly on concrete, without a post. */
export type Pier = { id: string; center: Point };

/** The input of `measureLoadPath`. It has no footings, because they are sized from the result. */
export type Structure = { members: readonly FramingMember[]; piers: readonly Pier[] };

/** The dimensions of a design that the measurements depend on. */
export type LoadSettings = {
  outline: readonly Point[];
  joistSpacingMm: number;
  postWidthMm: number;
};

export type JoistSupport = {
  /** A joist hangs from the face of a ledger or flush beam, and bears on top of a dropped beam. */
  connection: 'hanger' | 'top';
  /** On the face of a ledger or the centerline of a beam. */
  point: Point;
  /** True when the joist is not perpendicular to the ledger or beam. */
  isSkewed: boolean;
};

export type JoistLoad = {
  member: FramingMember;
  /** Ordered from member.start. A joist with fewer than two is unsupported. */
  supports: JoistSupport[];
  /** Distance between the first and last support, less any part that lies along a beam. */
  spanMm: number;
  /** The length that counterbalances a cantilever: spanMm, or the part that lies along a beam. */
  backSpanMm: number;
  /** The longer overhang, from a beam's centerline to the outer face of the rim; 0 if none. */
  cantileverMm: number;
  /** The shorter bearing length of the two ends; null when both ends are in hangers. */
  bearingLengthMm: number | null;
};

export type StringerLoad = {
  member: FramingMember;
  /** True when the top bears on a header and the bottom on the landing or another header. */
  isSupported: boolean;
  /** The longest horizontal distance between adjacent supports. */
  spanMm: number;
};

export type LedgerLoad = {
  member: FramingMember;
  /** The longest span of the joists that hang from the ledger. */
  joistSpanMm: number;
  tributaryAreaMm2: number;
};

/** The part of a beam between the centers of two adjacent bearings. */
export type BeamSpan = { lengthMm: number; plies: FramingMember[] };

/** The part of a beam beyond its last bearing. backSpanMm is 0 for a beam on one bearing. */
export type BeamCantilever = { lengthMm: number; backSpanMm: number };

/** A built-up beam or stair header. start and end are on the centerline of all its plies. */
export type BeamLoad = Segment & {
  plies: FramingMember[];
  /** Ordered from start. Empty for an unsupported beam. */
  bearingIds: string[];
  spans: BeamSpan[];
  cantilevers: BeamCantilever[];
  /** The largest width of deck that the beam carries, from both sides. */
  tributaryWidthMm: number;
  /** Depth of the deepest joist that hangs from the beam; 0 for a dropped beam. */
  hungJoistDepthMm: number;
};

/** A post, stair post or pier. */
export type BearingLoad = {
  /** The id of the post member or of the pier. */
  id: string;
  center: Point;
  /** null for a pier. */
  post: FramingMember | null;
  /** Height above grade at which the top of a footing must be. */
  baseMm: number;
  /** Sum over every beam that bears here. */
  tributaryAreaMm2: number;
};

/** The supports and loads of each member, measured from the geometry of the members alone. */
export type LoadPath = {
  joists: JoistLoad[];
  stringers: StringerLoad[];
  ledgers: LedgerLoad[];
  beams: BeamLoad[];
  bearings: BearingLoad[];
};
