import type { CheckReport, CheckStatus, IssueGroup, PassedRule, RuleId, Severity } from './issue';
import { getIssueText, type Quantity, type Rule } from './rule';
import { RULES } from './rules/all-rules';
import type { DeckProperties } from '../design/deck-design';
import { isTabulatedLoad } from '../tables/design-load';
import {
  formatArea,
  formatCount,
  formatExactLength,
  formatLength,
  formatShortLength,
} from '../units/format';
import { MM_PER_INCH, TOLERANCE_MM, type Units } from '../units/units';

export const CHECK_DISCLAIMER =
  'This check is an estimate. It does not replace your local building code or an engineer.';

export const CHECK_STATUS_TITLES: Record<CheckStatus, string> = {
  pass: 'Check passed',
  warn: 'Passed with warnings',
  fail: 'Needs reinforcement',
};

/** A computed value beside its limit. */
export type MeasureDescription = {
  /** Example: 'Span'. */
  label: string;
  actual: string;
  allowedLabel: 'Allowed' | 'Required';
  allowed: string;
  /** Example: `11'-11" span, 11'-1" allowed`. */
  summary: string;
  /** 1 at the limit. null where the table allows nothing. */
  utilization: number | null;
};

export type IssueDescription = {
  /** Example: '12 joists span too far'. */
  title: string;
  /** null for a rule that has no quantity, such as bracing. */
  measure: MeasureDescription | null;
  /** Example: 'Hem-fir 2×8 at 16 in, 40 psf · IRC Table R507.6'. */
  basis: string;
  suggestion: string;
};

export type PassedRuleDescription = {
  rule: RuleId;
  label: string;
  /** null for a dimension that is simply met, such as stair width; it has no meter. */
  utilization: number | null;
  /** '80%', or 'OK' when utilization is null. */
  result: string;
  measure: MeasureDescription | null;
  basis: string;
};

type Comparison = Pick<PassedRule, 'actual' | 'allowed' | 'utilization'>;

export function formatUtilization(utilization: number): string {
  return `${Math.round(utilization * 100)}%`;
}

function formatRoundedLength(lengthMm: number, units: Units): string {
  const wholeInchesMm = Math.round(lengthMm / MM_PER_INCH) * MM_PER_INCH;
  return formatLength(units === 'imperial' ? wholeInchesMm : lengthMm, units);
}

/** Spans are shown to the inch, as in the tables, unless that would hide a difference. */
function selectFormatter(
  { dimension }: Quantity,
  { actual, allowed }: Comparison,
  units: Units,
): (value: number, units: Units) => string {
  if (dimension === 'area') return formatArea;
  if (dimension === 'shortLength') return formatShortLength;
  const isDifferenceHidden =
    actual > allowed + TOLERANCE_MM &&
    formatRoundedLength(actual, units) === formatRoundedLength(allowed, units);
  return isDifferenceHidden ? formatExactLength : formatRoundedLength;
}

function describeMeasure(
  { quantity }: Rule,
  comparison: Comparison,
  units: Units,
): MeasureDescription | null {
  if (!quantity) return null;
  const formatValue = selectFormatter(quantity, comparison, units);
  const actual = formatValue(comparison.actual, units);
  const allowed = comparison.allowed === 0 ? 'None' : formatValue(comparison.allowed, units);
  const allowedLabel = quantity.limit === 'minimum' ? 'Required' : 'Allowed';
  return {
    label: quantity.label,
    actual,
    allowedLabel,
    allowed,
    summary: `${actual} ${quantity.label}, ${allowed} ${allowedLabel}`.toLowerCase(),
    utilization: Number.isFinite(comparison.utilization) ? comparison.utilization : null,
  };
}

function describeBasis(rule: Rule, properties: DeckProperties, units: Units): string {
  const { liveLoadPsf, deadLoadPsf } = properties;
  const source = typeof rule.source === 'string' ? rule.source : rule.source(properties);
  if (!rule.describeInputs) return source;
  const inputs = rule.describeInputs(properties, units);
  if (!rule.isLoadDependent) return `${inputs} · ${source}`;
  return isTabulatedLoad(properties)
    ? `${inputs}, ${liveLoadPsf} psf · ${source}`
    : `${inputs}, ${liveLoadPsf} + ${deadLoadPsf} psf · Derived from ${source}`;
}

export function describeIssueGroup(
  group: IssueGroup,
  properties: DeckProperties,
  units: Units,
): IssueDescription {
  const rule = RULES[group.rule];
  return {
    title: getIssueText(rule, group.severity).getTitle(group.partCount),
    measure: describeMeasure(rule, { ...group.worstIssue, utilization: group.utilization }, units),
    basis: describeBasis(rule, properties, units),
    suggestion: group.worstIssue.suggestion,
  };
}

export function describePassedRule(
  passedRule: PassedRule,
  properties: DeckProperties,
  units: Units,
): PassedRuleDescription {
  const rule = RULES[passedRule.rule];
  const utilization = rule.quantity?.limit === 'capacity' ? passedRule.utilization : null;
  return {
    rule: passedRule.rule,
    label: rule.label,
    utilization,
    result: utilization === null ? 'OK' : formatUtilization(utilization),
    measure: describeMeasure(rule, passedRule, units),
    basis: describeBasis(rule, properties, units),
  };
}

/** Counts issue groups. Examples: '1 failure, 2 warnings', 'No issues'. */
export function formatIssueCounts({ issueGroups }: CheckReport): string {
  const formatSeverityCount = (severity: Severity, noun: string): string[] => {
    const count = issueGroups.filter((group) => group.severity === severity).length;
    return count > 0 ? [formatCount(count, noun)] : [];
  };
  const counts = [
    ...formatSeverityCount('fail', 'failure'),
    ...formatSeverityCount('warn', 'warning'),
  ];
  return counts.join(', ') || 'No issues';
}
