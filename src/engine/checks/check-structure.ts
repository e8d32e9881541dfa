import type { CheckReport, CheckStatus, Issue, RuleId, Severity } from './issue';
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
import { findStairConflicts } from '../stairs/stair-conflicts';
import { TOLERANCE_MM } from '../units/units';

/** The memberId of an issue on an outline that is too narrow to hold any member. */
const WHOLE_DECK_ID = 'deck';

function getUtilization({ quantity }: Rule, { actual, allowed }: Measurement): number {
  return quantity?.limit === 'minimum' ? allowed / actual : actual / allowed;
}

/** Every comparison is false for NaN, so a value that could not be measured does not pass. */
function getStatus(rule: Rule, { actual, allowed }: Measurement): CheckStatus {
  if (!rule.quantity) return rule.severity;
  const excess = rule.quantity.limit === 'minimum' ? allowed - actual : actual - allowed;
  const isWithinLimit = excess <= TOLERANCE_MM;
  if (!isWithinLimit) return rule.severity;
  return rule.nearLimit && actual > allowed * WARNING_UTILIZATION + TOLERANCE_MM ? 'warn' : 'pass';
}

function findWorstMeasurement(rule: Rule, measurements: Measurement[]): Measurement {
  let worst = measurements[0];
  let worstUtilization = 0;
  for (const measurement of measurements) {
    const utilization = getUtilization(rule, measurement);
    if (utilization <= worstUtilization) continue;
    worst = measurement;
    worstUtilization = utilization;
  }
  return worst;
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
  const worst = findWorstMeasurement(rule, measurements);
  const issuesByMemberId = new Map<string, Issue>();
  for (const measurement of [...measurements, worst]) {
    for (const { id } of measurement.members) {
      issuesByMemberId.set(id, createIssue(measurement, id));
    }
  }
  report.issues.push(...issuesByMemberId.values());
  report.issueGroups.push({
    rule: ruleId,
    severity,
    worstIssue: createIssue(worst, worst.members.at(0)?.id ?? WHOLE_DECK_ID),
    utilization: getUtilization(rule, worst),
    memberIds: [...issuesByMemberId.keys()],
    partCount: measurements.length,
  });
}

function applyRule(report: CheckReport, ruleId: RuleId, context: CheckContext): void {
  const rule = RULES[ruleId];
  const byStatus: Record<CheckStatus, Measurement[]> = { pass: [], warn: [], fail: [] };
  const measurements = rule.measure(context);
  for (const measurement of measurements) byStatus[getStatus(rule, measurement)].push(measurement);

  if (byStatus.fail.length > 0) addIssueGroup(report, ruleId, 'fail', byStatus.fail);
  if (byStatus.warn.length > 0) addIssueGroup(report, ruleId, 'warn', byStatus.warn);
  if (measurements.length > 0 && byStatus.pass.length === measurements.length) {
    const worst = findWorstMeasurement(rule, measurements);
    const { actual, allowed } = worst;
    report.passedRules.push({
      rule: ruleId,
      actual,
      allowed,
      utilization: getUtilization(rule, worst),
    });
  }
}

/** Measures the members and footings of `framing` and applies every rule to them. */
export function checkStructure(design: DeckDesign, framing: Framing): CheckReport {
  const loadPath = measureLoadPath(design, framing);
  const context: CheckContext = {
    design,
    properties: design.properties,
    framing,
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
