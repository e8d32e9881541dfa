import { BEAM_PLY_COUNTS, FRAMING_SIZES, type DeckProperties } from '../../design/deck-design';
import { formatBeamSize, formatLumberSize, SPECIES_LABELS } from '../../design/labels';
import type { BeamLoad, BeamSpan } from '../../loads/load-path';
import type { MemberType } from '../../members/member';
import { getMaxBeamSpanMm } from '../../tables/beam-limits';
import { MAX_CANTILEVER_RATIO } from '../../tables/joist-limits';
import { MM_PER_FOOT } from '../../units/units';
import { createCountTitle, type CheckContext, type Measurement, type Rule } from '../rule';

/** A beam too short for two posts has no back span. The IRC has no limit for that case. */
const MAX_SINGLE_POST_CANTILEVER_MM = MM_PER_FOOT;

const BEYOND_TABLE_SUGGESTION =
  'This beam carries more deck than the table covers. Add another beam, or have an engineer size it.';

/** Returns the measurement with the highest utilization, so that a beam is reported once. */
function selectGoverningMeasurement(measurements: Measurement[]): Measurement[] {
  return measurements
    .sort((a, b) => b.actual * a.allowed - a.actual * b.allowed || b.actual - a.actual)
    .slice(0, 1);
}

/** Looks up the plies that the span has, which may be fewer than `properties.beamPlies`. */
function measureSpan(properties: DeckProperties, beam: BeamLoad, span: BeamSpan): Measurement {
  const { species, liveLoadPsf, deadLoadPsf } = properties;
  const beamSize = FRAMING_SIZES.find((size) => size === beam.plies[0].size);
  const beamPlies = BEAM_PLY_COUNTS.findLast((plyCount) => plyCount <= span.plies.length);
  const allowed =
    beamSize &&
    beamPlies &&
    getMaxBeamSpanMm(
      { species, liveLoadPsf, deadLoadPsf, beamSize, beamPlies },
      beam.tributaryWidthMm,
    );
  const suggestion = allowed ? undefined : BEYOND_TABLE_SUGGESTION;
  return { members: beam.plies, actual: span.lengthMm, allowed: allowed ?? 0, suggestion };
}

function measureSpans({ properties, loadPath }: CheckContext, type: MemberType): Measurement[] {
  return loadPath.beams
    .filter((beam) => beam.plies[0].type === type)
    .flatMap((beam) =>
      selectGoverningMeasurement(beam.spans.map((span) => measureSpan(properties, beam, span))),
    );
}

export const BEAM_SPAN_RULE: Rule = {
  label: 'Beam span',
  severity: 'fail',
  quantity: { label: 'Span', dimension: 'length', limit: 'capacity' },
  measure: (context) => measureSpans(context, 'beam'),
  getTitle: createCountTitle('beam spans too far', 'beams span too far'),
  suggestion: 'Use a deeper beam, add a ply, or set the posts closer together.',
  source: 'IRC Table R507.5',
  isLoadDependent: true,
  describeInputs: (properties) =>
    `${SPECIES_LABELS[properties.species]} ${formatBeamSize(properties).toLowerCase()}`,
};

export const STAIR_HEADER_SPAN_RULE: Rule = {
  ...BEAM_SPAN_RULE,
  label: 'Stair header span',
  measure: (context) => measureSpans(context, 'stair_header'),
  getTitle: createCountTitle('stair header spans too far', 'stair headers span too far'),
  suggestion: 'Put another post under the header, or have an engineer size it.',
  describeInputs: ({ species }) => SPECIES_LABELS[species],
};

export const BEAM_CANTILEVER_RULE: Rule = {
  label: 'Beam overhang',
  severity: 'fail',
  quantity: { label: 'Overhang', dimension: 'length', limit: 'capacity' },
  measure: ({ loadPath }) =>
    loadPath.beams.flatMap(({ plies, cantilevers }) =>
      selectGoverningMeasurement(
        cantilevers.map(({ lengthMm, backSpanMm }) => ({
          members: plies,
          actual: lengthMm,
          allowed:
            backSpanMm > 0 ? backSpanMm * MAX_CANTILEVER_RATIO : MAX_SINGLE_POST_CANTILEVER_MM,
        })),
      ),
    ),
  getTitle: createCountTitle('beam overhangs too far', 'beams overhang too far'),
  suggestion: 'Move the last post toward the end of the beam, or add a post there.',
  source: 'IRC R507.5',
  describeInputs: () => 'A quarter of the next span',
};

export const FLUSH_BEAM_DEPTH_RULE: Rule = {
  label: 'Flush beam depth',
  severity: 'fail',
  quantity: { label: 'Beam depth', dimension: 'shortLength', limit: 'minimum' },
  measure: ({ loadPath }) =>
    loadPath.beams
      .filter((beam) => beam.hungJoistDepthMm > 0)
      .map(({ plies, hungJoistDepthMm }) => ({
        members: plies,
        actual: plies[0].depthMm,
        allowed: hungJoistDepthMm,
      })),
  getTitle: createCountTitle(
    'beam is shallower than its joists',
    'beams are shallower than their joists',
  ),
  suggestion:
    'On a deck this low the joists hang from the side of the beam. Use a beam at least as deep as the joists.',
  source: 'IRC Table R507.5',
  describeInputs: ({ joistSize, beamSize }) =>
    `${formatLumberSize(joistSize)} joists on a flush ${formatLumberSize(beamSize)} beam`,
};
