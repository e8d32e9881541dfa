import { convertEndToDesign, type BoardEnd } from './board';
import { convertPointToDesign, convertVectorToDesign } from './zone-edges';
import type { Line } from '../geometry/line';
import type { Point } from '../geometry/point';
import { MM_PER_INCH, TOLERANCE_MM } from '../units/units';

/** A post or pier. The wider face of a post is parallel to widthDirection. */
export type Post = { center: Point; widthDirection: Point };

export type BeamEnd = BoardEnd & {
  /** null for a free end, which cantilevers beyond its last post. */
  cornerPost: Post | null;
  /** How far the end may be extended to run into the side of another beam. */
  maxExtensionMm: number;
};

/** A built-up beam in plan. */
export type Beam = {
  start: BeamEnd;
  end: BeamEnd;
  direction: Point;
  /** Unit vector along the joists, from an edge beam into the deck; null for an interior beam. */
  spanDirection: Point | null;
};

/** `posts` is ordered from the start of the beam. Beams that meet share one Post object. */
export type SupportedBeam = { beam: Beam; posts: Post[] };

/** Exceeds the distance from a shared edge to the centerline of the next zone's beam. */
export const SHARED_EDGE_EXTENSION_MM = 300;

/** Distance from the house at which a post's footing clears the wall. */
export const HOUSE_CLEARANCE_MM = 200;

/** The preferred cantilever of a free end. */
export const BEAM_CANTILEVER_MM = 12 * MM_PER_INCH;

/** Returns the end of a beam that is cut square and has no corner post. */
export function createFreeEnd(point: Point, maxExtensionMm = 0): BeamEnd {
  return { point, cut: null, cornerPost: null, maxExtensionMm };
}

/** Returns true when `beam`, in local coordinates, is perpendicular to the joists. */
export function isBeamSquare({ start, end }: Beam): boolean {
  return Math.abs(end.point.y - start.point.y) <= TOLERANCE_MM;
}

function convertBeamEndToDesign(axis: Line, end: BeamEnd): BeamEnd {
  const { point, cut } = convertEndToDesign(axis, end);
  const cornerPost = end.cornerPost && {
    center: convertPointToDesign(axis, end.cornerPost.center),
    widthDirection: convertVectorToDesign(axis, end.cornerPost.widthDirection),
  };
  return { point, cut, cornerPost, maxExtensionMm: end.maxExtensionMm };
}

export function convertBeamToDesign(axis: Line, beam: Beam): Beam {
  return {
    start: convertBeamEndToDesign(axis, beam.start),
    end: convertBeamEndToDesign(axis, beam.end),
    direction: convertVectorToDesign(axis, beam.direction),
    spanDirection: beam.spanDirection && convertVectorToDesign(axis, beam.spanDirection),
  };
}
