import memoize from 'memoize-one';

import { describePropertyChanges } from './describe-changes';
import {
  evaluateDesign,
  findFailure,
  getFailures,
  getRuleUtilization,
  type Evaluation,
} from './evaluation';
import { fixAllIssues } from './fix-all';
import { FIX_STRATEGIES, type FixCandidate } from './fix-strategies';
import { formatUtilization } from '../checks/describe-report';
import type { IssueGroup } from '../checks/issue';
import { RULES } from '../checks/rules/all-rules';
import type { DeckDesign } from '../design/deck-design';
import { formatCount } from '../units/format';
import type { Units } from '../units/units';

/** A change of properties that clears an issue group and adds no failure. */
export type Fix = FixCandidate & {
  /** Example: '54% of the limit · 3 more posts'. */
  effect: string;
};

/** A failing rule may not get worse by more than this utilization, which is rounding. */
const UTILIZATION_TOLERANCE = 0.005;

// The issue groups of one design share most of their candidates, so each is framed only once.
const getCandidateCache = memoize((_design: DeckDesign) => new Map<string, Evaluation>());
const getFixAllResult = memoize(fixAllIssues);

function evaluateCandidate({ design }: Evaluation, { changes }: FixCandidate): Evaluation {
  const cache = getCandidateCache(design);
  const key = JSON.stringify(changes);
  const evaluation = cache.get(key) ?? evaluateDesign(design, changes);
  cache.set(key, evaluation);
  return evaluation;
}

function hasIssueGroup({ report }: Evaluation, group: IssueGroup): boolean {
  return report.issueGroups.some(
    ({ rule, severity }) => rule === group.rule && severity === group.severity,
  );
}

function isVerifiedFix(current: Evaluation, group: IssueGroup, result: Evaluation): boolean {
  const isExistingFailure = ({ rule, utilization }: IssueGroup): boolean => {
    const existing = findFailure(current, rule);
    return existing !== undefined && utilization <= existing.utilization + UTILIZATION_TOLERANCE;
  };
  return !hasIssueGroup(result, group) && getFailures(result).every(isExistingFailure);
}

function describeEffect(current: Evaluation, group: IssueGroup, result: Evaluation): string {
  const utilization = getRuleUtilization(result, group.rule);
  const hasUtilization = RULES[group.rule].quantity?.limit === 'capacity' && utilization > 0;
  const outcome = hasUtilization
    ? `${formatUtilization(utilization)} of the limit`
    : 'Clears this issue';
  const addedCount =
    result.framing.loadPath.bearings.length - current.framing.loadPath.bearings.length;
  if (addedCount <= 0) return outcome;
  const noun = result.framing.piers.length > 0 ? 'more pier' : 'more post';
  return `${outcome} · ${formatCount(addedCount, noun)}`;
}

/** Returns the first verified candidate that leaves no warning, or else the first verified one. */
function selectFix(current: Evaluation, group: IssueGroup, candidates: FixCandidate[]): Fix | null {
  const largestChange = candidates.at(-1);
  if (!largestChange || hasIssueGroup(evaluateCandidate(current, largestChange), group)) {
    return null;
  }

  let fixWithWarning: Fix | null = null;
  for (const candidate of candidates) {
    const result = evaluateCandidate(current, candidate);
    if (!isVerifiedFix(current, group, result)) continue;
    const fix = { ...candidate, effect: describeEffect(current, group, result) };
    if (!result.report.issueGroups.some(({ rule }) => rule === group.rule)) return fix;
    fixWithWarning ??= fix;
  }
  return fixWithWarning;
}

function findCombinedFix(current: Evaluation, group: IssueGroup, units: Units): Fix[] {
  const result = getFixAllResult(current.design);
  if (!isVerifiedFix(current, group, result)) return [];
  const changes = result.design.properties;
  const effect = describePropertyChanges(current.design.properties, changes, units).join(' · ');
  return [{ title: 'Resize the frame', effect, changes }];
}

/**
 * Returns up to three fixes for `group`, each verified by framing and checking the changed design.
 * Where no single change suffices, it offers the changes of `fixAllIssues` as one fix.
 */
export function findFixes(current: Evaluation, group: IssueGroup, units: Units): Fix[] {
  const strategies = FIX_STRATEGIES[group.rule];
  if (!strategies) return [];
  const fixes = strategies.flatMap(
    (listCandidates) => selectFix(current, group, listCandidates(current, units)) ?? [],
  );
  return fixes.length > 0 ? fixes : findCombinedFix(current, group, units);
}
