import { formatLumberSize } from '../../design/labels';
import { isBracingRequired } from '../../loads/bracing';
import { LUMBER_SECTIONS } from '../../members/lumber';
import type { FramingMember, MemberType } from '../../members/member';
import { MM_PER_INCH } from '../../units/units';
import { createViolation, type CheckContext, type Rule } from '../rule';

const MAX_UNGUARDED_HEIGHT_MM = 30 * MM_PER_INCH;
export const MIN_GUARD_FRAMING_DEPTH_MM = LUMBER_SECTIONS['2x8'].widthMm;

/** Returns the members to mark for a rule about the whole deck: all of them if it has no `type`. */
function selectMembers(
  { framing, membersByType }: CheckContext,
  type: MemberType,
): FramingMember[] {
  return membersByType[type] ?? framing.members;
}

export const GUARD_FRAMING_RULE: Rule = {
  label: 'Railing support',
  severity: 'fail',
  quantity: { label: 'Joist depth', dimension: 'shortLength', limit: 'minimum' },
  measure(context) {
    const { properties } = context;
    if (!properties.railing) return [];
    const actual = LUMBER_SECTIONS[properties.joistSize].widthMm;
    return [
      { members: selectMembers(context, 'joist'), actual, allowed: MIN_GUARD_FRAMING_DEPTH_MM },
    ];
  },
  getTitle: () => 'The frame is too shallow to hold a railing',
  suggestion: 'Railing posts need 2×8 or deeper joists and rims to bolt to.',
  source: 'AWC DCA 6',
  describeInputs: ({ joistSize }) => `Railing posts on ${formatLumberSize(joistSize)} framing`,
};

export const GUARD_REQUIRED_RULE: Rule = {
  label: 'Height without railing',
  severity: 'warn',
  quantity: { label: 'Deck height', dimension: 'shortLength', limit: 'maximum' },
  measure(context) {
    const { railing, heightMm } = context.properties;
    if (railing) return [];
    return [
      {
        members: selectMembers(context, 'rim'),
        actual: heightMm,
        allowed: MAX_UNGUARDED_HEIGHT_MM,
      },
    ];
  },
  getTitle: () => 'This deck needs a railing',
  suggestion: 'Building codes require a guard on a deck this high. Turn the railing on.',
  source: 'IRC R312.1.1',
  describeInputs: () => 'No railing',
};

export const BRACING_REQUIRED_RULE: Rule = {
  label: 'Bracing',
  severity: 'warn',
  quantity: null,
  measure: (context) =>
    isBracingRequired(context.design, context.membersByType.ledger ?? [])
      ? [createViolation(selectMembers(context, 'post'))]
      : [],
  getTitle: () => 'This deck needs bracing against sway',
  suggestion:
    'The house does not hold this deck steady. Brace the corner posts both ways, or anchor a low deck to its piers, and have your inspector or an engineer confirm it.',
  source: 'Sway is not covered by the IRC deck tables',
};

export const ROOF_NOT_CHECKED_RULE: Rule = {
  label: 'Gazebo roof',
  severity: 'warn',
  quantity: null,
  measure(context) {
    const { design, framing } = context;
    if (design.shape !== 'gazebo') return [];
    return [createViolation([...selectMembers(context, 'post'), ...framing.footings])];
  },
  getTitle: () => 'The gazebo roof is not checked',
  suggestion:
    'The roof is drawn and listed, but its weight, snow and wind are not checked. Have an engineer size the roof and the posts and footings under it.',
  source: 'Roofs are not covered by the IRC deck tables',
};
