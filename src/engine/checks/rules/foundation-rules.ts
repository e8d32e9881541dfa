import { formatLumberSize, SPECIES_LABELS } from '../../design/labels';
import type { Footing } from '../../framing/framing';
import { getMaxFootingAreaMm2 } from '../../tables/footing-limits';
import { getMaxPostHeightMm, MAX_POST_HEIGHT_MM } from '../../tables/post-limits';
import { formatInteger } from '../../units/format';
import { MM_PER_FOOT, TOLERANCE_MM } from '../../units/units';
import { createCountTitle, type Rule } from '../rule';

export const MIN_FOOTING_DEPTH_MM = MM_PER_FOOT;

function getBeyondTableSuggestion(
  heightMm: number,
  maxHeightMm: number | null,
): string | undefined {
  if (heightMm > MAX_POST_HEIGHT_MM + TOLERANCE_MM) {
    return 'The table has no post this tall. Lower the deck, or have an engineer design the posts.';
  }
  return maxHeightMm === null
    ? 'This post carries more deck than the table covers. Use thicker posts or more of them, or ask an engineer.'
    : undefined;
}

export const POST_HEIGHT_RULE: Rule = {
  label: 'Post height',
  severity: 'fail',
  quantity: { label: 'Height', dimension: 'length', limit: 'capacity' },
  measure: ({ properties, loadPath }) =>
    loadPath.bearings.flatMap(({ post, tributaryAreaMm2 }) => {
      if (!post) return [];
      const heightMm = post.end.z - post.start.z;
      const maxHeightMm =
        post.size === properties.postSize ? getMaxPostHeightMm(properties, tributaryAreaMm2) : null;
      const suggestion = getBeyondTableSuggestion(heightMm, maxHeightMm);
      return { members: [post], actual: heightMm, allowed: maxHeightMm ?? 0, suggestion };
    }),
  getTitle: createCountTitle('post is too tall for its load', 'posts are too tall for their load'),
  suggestion: 'Use thicker posts, or add posts so that each one carries less of the deck.',
  source: 'IRC Table R507.4',
  isLoadDependent: true,
  describeInputs: ({ species, postSize }) =>
    `${SPECIES_LABELS[species]} ${formatLumberSize(postSize)}`,
};

export const FOOTING_LOAD_RULE: Rule = {
  label: 'Footing load',
  severity: 'fail',
  quantity: { label: 'Deck area carried', dimension: 'area', limit: 'capacity' },
  measure({ properties, loadPath, footingsByBearingId }) {
    const areasMm2 = new Map<Footing, number>();
    for (const { id, tributaryAreaMm2 } of loadPath.bearings) {
      const footing = footingsByBearingId.get(id);
      if (footing) areasMm2.set(footing, (areasMm2.get(footing) ?? 0) + tributaryAreaMm2);
    }
    return Array.from(areasMm2, ([footing, areaMm2]) => ({
      members: [footing],
      actual: areaMm2,
      allowed: getMaxFootingAreaMm2(properties, footing),
    }));
  },
  getTitle: createCountTitle('footing carries too much', 'footings carry too much'),
  suggestion: 'Add posts or a beam to spread the load, or have an engineer size the footings.',
  source: 'IRC Table R507.3.1',
  isLoadDependent: true,
  describeInputs: ({ soilBearingPsf }) => `${formatInteger(soilBearingPsf)} psf soil`,
};

export const FOOTING_DEPTH_RULE: Rule = {
  label: 'Footing depth',
  severity: 'fail',
  quantity: { label: 'Depth', dimension: 'shortLength', limit: 'minimum' },
  measure: ({ framing }) =>
    framing.footings.map((footing) => ({
      members: [footing],
      actual: footing.depthMm,
      allowed: MIN_FOOTING_DEPTH_MM,
    })),
  getTitle: createCountTitle('footing is too shallow', 'footings are too shallow'),
  suggestion: 'Dig the footings deeper, and below your local frost line.',
  source: 'IRC R507.3.2',
};
