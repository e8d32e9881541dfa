import type { BeamLoad } from '../../loads/load-path';
import { isRimSupported } from '../../loads/rim-support';
import { MAX_STOCK_LENGTH_MM } from '../../members/lumber';
import type { FramingMember } from '../../members/member';
import { generateRoof } from '../../roof/generate-roof';
import { TOLERANCE_MM } from '../../units/units';
import { createCountTitle, createViolation, type Measurement, type Rule } from '../rule';

const NO_JOIST_SUGGESTION = 'This outline is too narrow to hold a joist. Make the deck wider.';

function getUndersideMm({ start, depthMm }: FramingMember): number {
  return start.z - depthMm / 2;
}

/** The header of a low flight stands on the concrete pad of the stair. */
function isHeaderOnPad({ plies: [ply] }: BeamLoad): boolean {
  return ply.type === 'stair_header' && Math.abs(getUndersideMm(ply)) <= TOLERANCE_MM;
}

/** Omits members that pass with no new maximum, because they cannot change the report. */
function measureMembers(
  members: readonly FramingMember[],
  getActual: (member: FramingMember) => number,
  allowed: number,
): Measurement[] {
  const measurements: Measurement[] = [];
  let maxActual = -Infinity;
  members.forEach((member) => {
    const actual = getActual(member);
    if (actual <= allowed && actual <= maxActual) return;
    maxActual = Math.max(maxActual, actual);
    measurements.push({ members: [member], actual, allowed });
  });
  return measurements;
}

function measureLengths(members: readonly FramingMember[]): Measurement[] {
  return measureMembers(members, (member) => member.lengthMm, MAX_STOCK_LENGTH_MM);
}

export const MEMBER_UNSUPPORTED_RULE: Rule = {
  label: 'Load path',
  severity: 'fail',
  quantity: null,
  measure({ framing, membersByType, loadPath, footingsByBearingId }) {
    const { joists, stringers, beams, bearings } = loadPath;
    if (joists.length === 0) return [createViolation(framing.members, NO_JOIST_SUGGESTION)];

    const rims = membersByType.rim ?? [];
    const unsupportedBearings = bearings.filter(({ id }) => !footingsByBearingId.has(id));
    const isBeamUnsupported = (beam: BeamLoad): boolean =>
      beam.bearingIds.length === 0
        ? !isHeaderOnPad(beam)
        : unsupportedBearings.some(({ id, post }) => !post && beam.bearingIds.includes(id));
    return [
      ...joists.filter((joist) => joist.supports.length < 2).map(({ member }) => [member]),
      ...rims.filter((rim) => !isRimSupported(rim, loadPath)).map((rim) => [rim]),
      ...stringers.filter((stringer) => !stringer.isSupported).map(({ member }) => [member]),
      ...beams.filter(isBeamUnsupported).map((beam) => beam.plies),
      ...unsupportedBearings.flatMap(({ post }) => (post ? [[post]] : [])),
    ].map((members) => createViolation(members));
  },
  getTitle: createCountTitle('member is not supported', 'members are not supported'),
  suggestion:
    'Nothing carries this part of the frame down to a footing. Simplify the outline here, or ask an engineer.',
  source: 'IRC R301.1, complete load path',
};

export const GROUND_CLEARANCE_RULE: Rule = {
  label: 'Ground clearance',
  severity: 'fail',
  quantity: { label: 'Depth of frame', dimension: 'shortLength', limit: 'maximum' },
  measure: ({ properties: { heightMm }, framing }) =>
    measureMembers(
      framing.members.filter(
        ({ category, start, end }) => category === 'framing' && start.z === end.z,
      ),
      (member) => heightMm - getUndersideMm(member),
      heightMm,
    ),
  getTitle: () => 'The frame does not fit above the ground',
  suggestion: 'Raise the deck, or use shallower joists and beams with more supports.',
  source: 'Height of the deck',
  describeInputs: () => 'Decking and framing together',
};

export const MEMBER_LENGTH_RULE: Rule = {
  label: 'Board length',
  severity: 'fail',
  quantity: { label: 'Length', dimension: 'length', limit: 'maximum' },
  measure: ({ framing }) => measureLengths(framing.members),
  getTitle: createCountTitle('board is too long to buy', 'boards are too long to buy'),
  suggestion: 'Add a beam, so that shorter boards can meet over it.',
  source: 'Longest stock lumber',
};

export const ROOF_MEMBER_LENGTH_RULE: Rule = {
  ...MEMBER_LENGTH_RULE,
  label: 'Roof board length',
  measure: ({ design }) => measureLengths(generateRoof(design).members),
  getTitle: createCountTitle('roof board is too long to buy', 'roof boards are too long to buy'),
  suggestion: 'Make the gazebo smaller, or have an engineer design its roof.',
};
