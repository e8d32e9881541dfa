export type RuleId =
  | 'member_unsupported'
  | 'ground_clearance'
  | 'joist_span'
  | 'beam_span'
  | 'joist_cantilever'
  | 'beam_cantilever'
  | 'post_height'
  | 'footing_load'
  | 'ledger_fasteners'
  | 'stringer_span'
  | 'stair_header_span'
  | 'decking_span'
  | 'joist_bearing'
  | 'flush_beam_depth'
  | 'footing_depth'
  | 'member_length'
  | 'roof_member_length'
  | 'guard_framing'
  | 'stair_width'
  | 'stair_clear_width'
  | 'stair_rise'
  | 'stair_riser_height'
  | 'stair_fit'
  | 'stair_collision'
  | 'guard_required'
  | 'bracing_required'
  | 'roof_not_checked';

export type Severity = 'warn' | 'fail';
export type CheckStatus = 'pass' | Severity;

/**
 * One member or footing that violates one rule. A length is in mm and an area in mm2.
 * allowed is 0 where the table has no value. A rule without a quantity reports 1 against 0.
 */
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
  /** Utilization of worstIssue; Infinity where nothing is allowed. */
  utilization: number;
  /** Ids of members and footings. */
  memberIds: string[];
  /** Number of joists, beams or stairs. The plies of a beam count as one. */
  partCount: number;
};

/** The governing measurement of a rule that has no issue. */
export type PassedRule = { rule: RuleId; actual: number; allowed: number; utilization: number };

export type CheckReport = {
  status: CheckStatus;
  issues: Issue[];
  /** Failures precede warnings. */
  issueGroups: IssueGroup[];
  /** A rule that applies to no member is omitted. */
  passedRules: PassedRule[];
};
