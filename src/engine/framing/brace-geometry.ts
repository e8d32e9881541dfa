import type { Post } from './beam';
import { createMemberKind, HALF_THICKNESS_MM, type FrameSettings } from './frame-settings';
import { FOOTING_TOP_MM } from './levels';
import { getOffset, type Line } from '../geometry/line';
import { getCrossProduct, getDotProduct, getPerpendicular, type Point } from '../geometry/point';
import { LUMBER_SECTIONS } from '../members/lumber';
import type { MemberBuilder } from '../members/member-builder';
import { MM_PER_INCH } from '../units/units';

const BRACE_SIZE = '2x4';
/** A brace rises at 45 degrees. */
const BRACE_SLOPE = 1;
/** Length of a plumb or level cut through a brace. */
export const BRACE_CUT_LENGTH_MM = LUMBER_SECTIONS[BRACE_SIZE].widthMm * Math.SQRT2;

/** The drop is the distance from the underside of the beam to the lower tip of a brace. */
export const MIN_BRACE_DROP_MM = 8 * MM_PER_INCH;
const MAX_BRACE_DROP_MM = 24 * MM_PER_INCH;
const POST_BASE_HEIGHT_MM = 3 * MM_PER_INCH;

export function getMaxBraceDropMm({ beamHeights }: FrameSettings): number {
  return Math.min(MAX_BRACE_DROP_MM, beamHeights.min - FOOTING_TOP_MM - POST_BASE_HEIGHT_MM);
}

/** Returns the station on `line` from which a brace centered on that line clears `post`. */
export function getPostFaceStation(post: Post, line: Line, { postSection }: FrameSettings): number {
  const getExitStation = (faceDirection: Point, postSizeMm: number): number => {
    const sine = getCrossProduct(faceDirection, line.direction);
    const offsetMm = getOffset({ origin: post.center, direction: faceDirection }, line.origin);
    const skewMm = HALF_THICKNESS_MM * Math.abs(getDotProduct(faceDirection, line.direction));
    return (postSizeMm / 2 + skewMm - offsetMm * Math.sign(sine)) / Math.abs(sine);
  };
  return Math.min(
    getExitStation(post.widthDirection, postSection.thicknessMm),
    getExitStation(getPerpendicular(post.widthDirection), postSection.widthMm),
  );
}

export function addBrace(
  builder: MemberBuilder,
  plane: Line,
  profile: Point[],
  settings: FrameSettings,
): void {
  builder.addProfile(createMemberKind(settings, 'brace', BRACE_SIZE), plane, profile, BRACE_SLOPE);
}
