import type { CheckReport, Issue, RuleId, Severity } from './issue';
import {
  getIssueText,
  WARNING_UTILIZATION,
  type CheckContext,
  type Measurement,
  type Rule,
} from './rule';
import { RULE_IDS, RULES } from './rules/all-rules';
import type { DeckDesign } from '../design/deck-design';
import type { Framing } from '../framing/framing';
import { findFootings } from '../loads/find-footings';
import { measureLoadPath } from '../loads/measure-load-path';
import { groupMembersByType } from '../members/group-members';
import { findStairConflicts } from '../stairs/stair-conflicts';
import { TOLERANCE_MM } from '../units/units';

/** The memberId of an issue on an outline that is too narrow to hold any member. */
const WHOLE_DECK_ID = 'deck';

/** Every comparison is false for NaN, so a value that could not be measured does not pass. */
function groupIssuesBySeverity(
  { quantity, severity, nearLimit }: Rule,
  measurements: Measurement[],
): Record<Severity, Measurement[]> {
  const bySeverity: Record<Severity, Measurement[]> = { warn: [], fail: [] };
  const isMinimum = quantity?.limit === 'minimum';
  measurements.forEach((measurement) => {
    const { actual, allowed } = measurement;
    const isWithinLimit = (isMinimum ? allowed - actual : actual - allowed) <= TOLERANCE_MM;
    if (!quantity || !isWithinLimit) {
      bySeverity[severity].push(measurement);
    } else if (nearLimit && actual > allowed * WARNING_UTILIZATION + TOLERANCE_MM) {
      bySeverity.warn.push(measurement);
    }
  });
  return bySeverity;
}

function findWorstMeasurement(
  { quantity }: Rule,
  measurements: Measurement[],
): { worst: Measurement; utilization: number } {
  const isMinimum = quantity?.limit === 'minimum';
  const getUtilization = ({ actual, allowed }: Measurement): number =>
    isMinimum ? allowed / actual : actual / allowed;
  let worst = measurements[0];
  let worstUtilization = 0;
  measurements.forEach((measurement) => {
    const utilization = getUtilization(measurement);
    if (utilization <= worstUtilization) return;
    worst = measurement;
    worstUtilization = utilization;
  });
  return { worst, utilization: getUtilization(worst) };
}

function addIssueGroup(
  report: CheckReport,
  ruleId: RuleId,
  severity: Severity,
  measurements: Measurement[],
): void {
  const rule = RULES[ruleId];
  const createIssue = ({ actual, allowed, suggestion }: Measurement, memberId: string): Issue => ({
    memberId,
    rule: ruleId,
    actual,
    allowed,
    severity,
    suggestion: suggestion ?? getIssueText(rule, severity).suggestion,
  });

  // A member has one issue per group. The worst measurement comes last and so takes precedence.
  const { worst, utilization } = findWorstMeasurement(rule, measurements);
  const issuesByMemberId = new Map<string, Issue>();
  const ordered = measurements.at(-1) === worst ? measurements : [...measurements, worst];
  for (const measurement of ordered) {
    for (const { id } of measurement.members) {
      issuesByMemberId.set(id, createIssue(measurement, id));
    }
  }
  report.issues.push(...issuesByMemberId.values());
  report.issueGroups.push({
    rule: ruleId,
    severity,
    worstIssue: createIssue(worst, worst.members.at(0)?.id ?? WHOLE_DECK_ID),
    utilization,
    memberIds: [...issuesByMemberId.keys()],
    partCount: measurements.length,
  });
}

function applyRule(report: CheckReport, ruleId: RuleId, context: CheckContext): void {
  const rule = RULES[ruleId];
  const measurements = rule.measure(context);
  if (measurements.length === 0) return;

  const { fail, warn } = groupIssuesBySeverity(rule, measurements);
  if (fail.length > 0) addIssueGroup(report, ruleId, 'fail', fail);
  if (warn.length > 0) addIssueGroup(report, ruleId, 'warn', warn);
  if (fail.length + warn.length === 0) {
    const { worst, utilization } = findWorstMeasurement(rule, measurements);
    const { actual, allowed } = worst;
    report.passedRules.push({ rule: ruleId, actual, allowed, utilization });
  }
}

/** Measures the members and footings of `framing` and applies every rule to them. */
export function checkStructure(design: DeckDesign, framing: Framing): CheckReport {
  const loadPath = measureLoadPath(design, framing);
  const context: CheckContext = {
    design,
    properties: design.properties,
    framing,
    membersByType: groupMembersByType(framing.members),
    loadPath,
    footingsByBearingId: findFootings(loadPath.bearings, framing.footings),
    stairConflicts: findStairConflicts(design, framing.stairFlights),
  };

  const report: CheckReport = { status: 'pass', issues: [], issueGroups: [], passedRules: [] };
  for (const ruleId of RULE_IDS) applyRule(report, ruleId, context);
  const issueGroups = [
    ...report.issueGroups.filter((group) => group.severity === 'fail'),
    ...report.issueGroups.filter((group) => group.severity === 'warn'),
  ];
  return { ...report, issueGroups, status: issueGroups[0]?.severity ?? 'pass' };
}
