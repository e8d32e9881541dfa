import { MM_PER_INCH } from '../units/units';

/** The cap of a shared post carries a beam that ends this far before the center of the post. */
export const MAX_CAP_GAP_MM = 100;

/** The distance from a beam to a post that is MAX_CAP_GAP_MM both beyond it and beside it. */
export const MAX_CAP_DISTANCE_MM = MAX_CAP_GAP_MM * Math.SQRT2;

const MIN_CAP_OVERHANG_MM = 6 * MM_PER_INCH;

/** Returns the center distance at which two posts, one of them rotated, do not touch. */
export function getMinPostDistanceMm(postWidthMm: number): number {
  return (postWidthMm * (1 + Math.SQRT2)) / 2;
}

/**
 * Returns the longest beam overhang, from the center of a post, that is not a cantilever. It has no
 * room for another post, and it ends less than the depth of a 2x6 beyond the face of the post.
 */
export function getMaxCapOverhangMm(postWidthMm: number): number {
  return Math.max(MIN_CAP_OVERHANG_MM, getMinPostDistanceMm(postWidthMm));
}
