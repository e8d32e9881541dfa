import type { Framing } from '../../framing/framing';
import { getClearWidthMm, layoutFlightSides } from '../../guards/stair-sides';
import { layoutHouse } from '../../house/layout-house';
import type { FramingMember } from '../../members/member';
import type { StairObstacle } from '../../stairs/stair-conflicts';
import {
  MAX_RISER_HEIGHT_MM,
  MIN_STAIR_CLEAR_WIDTH_MM,
  MIN_STAIR_WIDTH_MM,
} from '../../stairs/stair-dimensions';
import type { StairFlight } from '../../stairs/stair-flight';
import { getMaxStringerSpanMm } from '../../tables/stringer-limits';
import { MM_PER_INCH, TOLERANCE_MM } from '../../units/units';
import { createCountTitle, createViolation, type Rule } from '../rule';

const MAX_FLIGHT_RISE_MM = 151 * MM_PER_INCH;

const OBSTACLE_LABELS: Record<StairObstacle, string> = {
  deck: 'the deck',
  house: 'the house',
  stair: 'another stair',
};
const MOVE_STAIR_SUGGESTION = 'Slide the stair along its edge, or move it to another edge.';

function findStringers({ members }: Framing, stairIndex: number): FramingMember[] {
  return members.filter(
    ({ type, id }) => type === 'stringer' && id.startsWith(`stair-${stairIndex}-`),
  );
}

function createFlightMeasure(
  getActual: (flight: StairFlight) => number,
  allowed: number,
): Rule['measure'] {
  return ({ framing }) =>
    framing.stairFlights.map((flight) => ({
      members: findStringers(framing, flight.stairIndex),
      actual: getActual(flight),
      allowed,
    }));
}

export const STAIR_WIDTH_RULE: Rule = {
  label: 'Stair width',
  severity: 'fail',
  quantity: { label: 'Width', dimension: 'shortLength', limit: 'minimum' },
  measure: createFlightMeasure((flight) => flight.widthMm, MIN_STAIR_WIDTH_MM),
  getTitle: createCountTitle('stair is too narrow', 'stairs are too narrow'),
  suggestion: 'Widen the stair.',
  source: 'IRC R311.7.1',
};

export const STAIR_CLEAR_WIDTH_RULE: Rule = {
  label: 'Width at the handrail',
  severity: 'fail',
  quantity: { label: 'Clear width', dimension: 'shortLength', limit: 'minimum' },
  measure({ design, properties, framing }) {
    if (framing.stairFlights.length === 0) return [];
    // A narrower flight already fails stair_width.
    return layoutFlightSides(design, framing.stairFlights, layoutHouse(design))
      .filter(({ flight }) => flight.widthMm >= MIN_STAIR_WIDTH_MM - TOLERANCE_MM)
      .map((guardedFlight) => ({
        members: findStringers(framing, guardedFlight.flight.stairIndex),
        actual: getClearWidthMm(properties, guardedFlight),
        allowed: MIN_STAIR_CLEAR_WIDTH_MM,
      }));
  },
  getTitle: createCountTitle(
    'stair is too narrow at its handrail',
    'stairs are too narrow at their handrails',
  ),
  suggestion: 'The railings take up part of the stair, most of all beside a wall. Widen the stair.',
  source: 'IRC R311.7.1',
};

export const STAIR_RISE_RULE: Rule = {
  label: 'Stair rise',
  severity: 'fail',
  quantity: { label: 'Total rise', dimension: 'length', limit: 'maximum' },
  measure: createFlightMeasure(
    (flight) => flight.risers * flight.riserHeightMm,
    MAX_FLIGHT_RISE_MM,
  ),
  getTitle: createCountTitle(
    'stair climbs too far in one flight',
    'stairs climb too far in one flight',
  ),
  suggestion:
    'A stair this tall needs a landing partway. Lower the deck, or remove the stair and have it designed separately.',
  source: 'IRC R311.7.3',
};

export const STAIR_RISER_HEIGHT_RULE: Rule = {
  label: 'Step height',
  severity: 'fail',
  quantity: { label: 'Riser', dimension: 'shortLength', limit: 'maximum' },
  measure: createFlightMeasure((flight) => flight.riserHeightMm, MAX_RISER_HEIGHT_MM),
  getTitle: createCountTitle(
    'stair has steps that are too high',
    'stairs have steps that are too high',
  ),
  suggestion: 'Add a step to the stair.',
  source: 'IRC R311.7.5.1',
};

export const STRINGER_SPAN_RULE: Rule = {
  label: 'Stringer span',
  severity: 'fail',
  quantity: { label: 'Span', dimension: 'length', limit: 'capacity' },
  measure: ({ properties, loadPath }) =>
    loadPath.stringers.map(({ member, spanMm }) => ({
      members: [member],
      actual: spanMm,
      allowed: getMaxStringerSpanMm(properties),
    })),
  getTitle: createCountTitle('stringer spans too far', 'stringers span too far'),
  suggestion: 'Support the stringers partway down with a header on posts.',
  source: 'AWC DCA 6 Figure 28',
  isLoadDependent: true,
  describeInputs: () => 'Cut 2×12 stringers',
};

export const STAIR_FIT_RULE: Rule = {
  label: 'Stair position',
  severity: 'fail',
  quantity: null,
  measure: ({ framing, stairConflicts }) =>
    stairConflicts
      .filter(({ cause }) => cause === 'edge')
      .map(({ stairIndex }) => createViolation(findStringers(framing, stairIndex))),
  getTitle: createCountTitle('stair does not fit its edge', 'stairs do not fit their edges'),
  suggestion: `The stair sticks out past the corner of the deck. ${MOVE_STAIR_SUGGESTION}`,
  source: 'IRC R311.7.6',
  describeInputs: () => 'The deck is the top landing',
};

export const STAIR_COLLISION_RULE: Rule = {
  label: 'Stair clearance',
  severity: 'fail',
  quantity: null,
  measure: ({ framing, stairConflicts }) =>
    stairConflicts.flatMap(({ stairIndex, cause }) =>
      cause === 'edge'
        ? []
        : createViolation(
            findStringers(framing, stairIndex),
            `The stair or its landing runs into ${OBSTACLE_LABELS[cause]}. ${MOVE_STAIR_SUGGESTION}`,
          ),
    ),
  getTitle: createCountTitle('stair is blocked', 'stairs are blocked'),
  suggestion: MOVE_STAIR_SUGGESTION,
  source: 'IRC R311.7.6',
  describeInputs: () => 'The flight and its bottom landing',
};
