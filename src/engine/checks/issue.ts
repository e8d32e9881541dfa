export type RuleId =
  | 'joist_span'
  | 'joist_cantilever'
  | 'beam_span'
  | 'beam_cantilever'
  | 'post_height'
  | 'footing_load'
  | 'decking_span'
  | 'guard_required'
  | 'bracing_required'
  | 'roof_not_checked';

export type Severity = 'warn' | 'fail';
export type CheckStatus = 'pass' | Severity;

/** One member or footing that violates one rule. A length is in mm. */
export type Issue = {
  memberId: string;
  rule: RuleId;
  actual: number;
  allowed: number;
  severity: Severity;
  suggestion: string;
};

/** The issues of one rule and severity. Screens and the plan set count and list groups. */
export type IssueGroup = {
  rule: RuleId;
  severity: Severity;
  /** The issue with the highest utilization. */
  worstIssue: Issue;
  memberIds: string[];
};

/** The governing measurement of a rule that has no issue. */
export type PassedRule = { rule: RuleId; actual: number; allowed: number; utilization: number };

export type CheckReport = {
  status: CheckStatus;
  issues: Issue[];
  /** Failures precede warnings. */
  issueGroups: IssueGroup[];
  passedRules: PassedRule[];
};
