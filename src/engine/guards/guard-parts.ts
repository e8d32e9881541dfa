import { BALUSTER_WIDTH_MM, MAX_BALUSTER_GAP_MM } from './guard-dimensions';
import type { DeckProperties } from '../design/deck-design';
import type { Interval } from '../geometry/clipping';
import { divideRange } from '../geometry/divide-range';
import type { MemberKind } from '../members/member-builder';

export type GuardKinds = Record<
  'post' | 'rail' | 'cap' | 'baluster' | 'handrail' | 'handrailBlock' | 'block',
  MemberKind
>;

export function createGuardKinds({ species: material, joistSize }: DeckProperties): GuardKinds {
  const category = 'railing';
  return {
    post: { type: 'railpost', category, material, size: '4x4' },
    rail: { type: 'rail', category, material, size: '2x4' },
    cap: { type: 'rail_cap', category, material, size: '2x6' },
    baluster: { type: 'baluster', category, material, size: '2x2' },
    handrail: { type: 'handrail', category, material, size: '2x2' },
    block: { type: 'blocking', category, material, size: joistSize },
    handrailBlock: { type: 'handrail_block', category, material, size: '2x6' },
  };
}

/** Returns the centers of the fewest evenly spaced balusters that close `opening`. */
export function layoutBalusters(opening: Interval): number[] {
  const halfWidthMm = BALUSTER_WIDTH_MM / 2;
  const maxSpacingMm = MAX_BALUSTER_GAP_MM + BALUSTER_WIDTH_MM;
  return divideRange(opening.min - halfWidthMm, opening.max + halfWidthMm, maxSpacingMm).slice(
    1,
    -1,
  );
}

/** Splits `span` at the post nearest its middle until no piece is longer than `maxLengthMm`. */
export function splitSpanAtPosts(
  span: Interval,
  postsMm: number[],
  maxLengthMm: number,
): Interval[] {
  const { min, max } = span;
  if (max - min <= maxLengthMm) return [span];
  const middleMm = (min + max) / 2;
  const [spliceMm] = postsMm
    .filter((postMm) => postMm > min && postMm < max)
    .sort((a, b) => Math.abs(a - middleMm) - Math.abs(b - middleMm));
  if (spliceMm === undefined) return [span];
  return [
    ...splitSpanAtPosts({ min, max: spliceMm }, postsMm, maxLengthMm),
    ...splitSpanAtPosts({ min: spliceMm, max }, postsMm, maxLengthMm),
  ];
}
