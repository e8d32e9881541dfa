import {
  evaluateDesign,
  findFailure,
  getFailures,
  getRuleUtilization,
  type Evaluation,
} from './evaluation';
import {
  listCloserPostSpacings,
  listSectionOptions,
  listThickerPostSizes,
} from './structure-options';
import type { IssueGroup, RuleId } from '../checks/issue';
import { WARNING_UTILIZATION } from '../checks/rule';
import type { DeckDesign, DeckProperties } from '../design/deck-design';
import { INTERIOR_BEAM_COUNT_RANGE } from '../design/limits';
import { updateProperties } from '../design/update-properties';
import type { LoadPath } from '../loads/load-path';
import { getMaxBeamSpanMm } from '../tables/beam-limits';
import { getMaxJoistSpanMm } from '../tables/joist-limits';
import { MAX_POST_HEIGHT_MM } from '../tables/post-limits';
import { TOLERANCE_MM } from '../units/units';

/** No member size or beam row changes the result of these rules. */
const SIZE_INDEPENDENT_RULE_IDS: RuleId[] = [
  'roof_member_length',
  'stair_width',
  'stair_clear_width',
  'stair_rise',
  'stair_fit',
  'stair_collision',
];
/** Bounds the search on an outline for which nothing passes. */
const MAX_BEAM_COUNT_ATTEMPTS = 8;

const FAILURE_PENALTY = 2;
const NEAR_LIMIT_PENALTY = 1;

function isResolvable({ rule, worstIssue }: IssueGroup): boolean {
  if (rule === 'post_height') return worstIssue.actual <= MAX_POST_HEIGHT_MM + TOLERANCE_MM;
  return !SIZE_INDEPENDENT_RULE_IDS.includes(rule);
}

/** Returns true when the report has an issue that other member sizes or beam rows could resolve. */
export function hasStructuralIssue({ report }: Evaluation): boolean {
  return report.issueGroups.some((group) =>
    group.severity === 'fail' ? isResolvable(group) : group.rule === 'joist_span',
  );
}

/** Returns 0 when no resolvable rule fails and no span is above WARNING_UTILIZATION. */
export function getPenalty(evaluation: Evaluation): number {
  const spanUtilization = Math.max(
    getRuleUtilization(evaluation, 'joist_span'),
    getRuleUtilization(evaluation, 'beam_span'),
  );
  const failureCount = getFailures(evaluation)
    .filter(isResolvable)
    .reduce((count, group) => count + group.partCount, 0);
  return (
    FAILURE_PENALTY * failureCount +
    (spanUtilization > WARNING_UTILIZATION ? NEAR_LIMIT_PENALTY : 0)
  );
}

/** Returns the evaluation with the lower penalty, or `preferred` on a tie. */
export function selectBetterEvaluation(preferred: Evaluation, other: Evaluation): Evaluation {
  return getPenalty(other) < getPenalty(preferred) ? other : preferred;
}

/**
 * Predicts from the tables alone whether the sections in `properties` suit the spans of loadPath.
 */
function areSectionsSufficient(properties: DeckProperties, { joists, beams }: LoadPath): boolean {
  const maxJoistSpanMm = getMaxJoistSpanMm(properties) * WARNING_UTILIZATION;
  if (joists.some((joist) => joist.spanMm > maxJoistSpanMm)) return false;
  return beams.every(({ plies, spans, tributaryWidthMm }) => {
    const maxSpanMm = (getMaxBeamSpanMm(properties, tributaryWidthMm) ?? 0) * WARNING_UTILIZATION;
    return plies[0].type !== 'beam' || spans.every((span) => span.lengthMm <= maxSpanMm);
  });
}

/** Evaluates `properties`, with thicker posts if the posts fail. */
function sizePosts(design: DeckDesign, properties: DeckProperties): Evaluation {
  let evaluation = evaluateDesign(design, properties);
  for (const postSize of listThickerPostSizes(properties)) {
    const failure = findFailure(evaluation, 'post_height');
    if (!failure || !isResolvable(failure)) break;
    evaluation = evaluateDesign(evaluation.design, { postSize });
  }
  return evaluation;
}

/**
 * Returns the lightest sections that pass with the design's beam rows and post spacing, or else the
 * heaviest. Framing is the expensive step, so the spans under the heaviest rule out most options.
 */
function sizeSections(design: DeckDesign): Evaluation {
  const options = listSectionOptions(design.properties);
  const heaviest = sizePosts(design, options[options.length - 1]);
  let best = heaviest;
  for (const properties of options.slice(0, -1)) {
    if (!areSectionsSufficient(properties, heaviest.framing.loadPath)) continue;
    const evaluation = sizePosts(design, properties);
    if (getPenalty(evaluation) === 0) return evaluation;
    best = selectBetterEvaluation(best, evaluation);
    // The spans suffice and two options fail, so the cause is the layout and not the sections.
    if (getPenalty(heaviest) > 0) break;
  }
  return best;
}

/** Returns true when the joists are too long for themselves or for the beam table. */
function isBeamRowRequired(evaluation: Evaluation): boolean {
  return (
    getRuleUtilization(evaluation, 'joist_span') > WARNING_UTILIZATION ||
    getRuleUtilization(evaluation, 'beam_span') === Infinity
  );
}

function sizePostSpacing(design: DeckDesign): Evaluation {
  let best = sizeSections(design);
  for (const maxPostSpacingMm of listCloserPostSpacings(design.properties)) {
    if (getPenalty(best) === 0 || isBeamRowRequired(best)) break;
    best = selectBetterEvaluation(
      best,
      sizeSections(updateProperties(design, { maxPostSpacingMm })),
    );
  }
  return best;
}

/**
 * Returns a higher interiorBeamCount: the fewest equal bays that the evaluated joists could span.
 */
export function estimateInteriorBeamCount(evaluation: Evaluation): number {
  const { interiorBeamCount } = evaluation.design.properties;
  const spanRatio = getRuleUtilization(evaluation, 'joist_span') / WARNING_UTILIZATION;
  const bayCount = Math.ceil((interiorBeamCount + 1) * spanRatio);
  return Math.min(Math.max(bayCount - 1, interiorBeamCount + 1), INTERIOR_BEAM_COUNT_RANGE.max);
}

/**
 * Strengthens the structure until it passes, and never makes a member smaller. It prefers deeper
 * members to closer posts, and closer posts to another beam row. Returns its best attempt.
 */
export function reinforceStructure(design: DeckDesign): Evaluation {
  let latest = sizePostSpacing(design);
  let best = latest;
  for (let attempt = 1; attempt < MAX_BEAM_COUNT_ATTEMPTS && getPenalty(best) > 0; attempt++) {
    const interiorBeamCount = estimateInteriorBeamCount(latest);
    latest = sizePostSpacing(updateProperties(design, { interiorBeamCount }));
    best = selectBetterEvaluation(best, latest);
  }
  return best;
}
