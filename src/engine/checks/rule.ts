import type { Severity } from './issue';
import type { DeckDesign, DeckProperties } from '../design/deck-design';
import type { Footing, Framing } from '../framing/framing';
import type { LoadPath } from '../loads/load-path';
import type { MembersByType } from '../members/group-members';
import type { StairConflict } from '../stairs/stair-conflicts';
import { formatCount } from '../units/format';
import type { Units } from '../units/units';

/** The input of every rule. loadPath is measured from framing.members, not read from the layout. */
export type CheckContext = {
  design: DeckDesign;
  properties: DeckProperties;
  framing: Framing;
  membersByType: MembersByType;
  loadPath: LoadPath;
  /** Has no entry for a post or pier that stands on no footing. */
  footingsByBearingId: Map<string, Footing>;
  stairConflicts: StairConflict[];
};

/** One joist, beam, footing or stair measured against one limit. */
export type Measurement = {
  /** The members or footings that make up the part. */
  members: readonly { id: string }[];
  actual: number;
  allowed: number;
  /** Replaces the rule's suggestion. */
  suggestion?: string;
};

export type Quantity = {
  /** The user-facing name of the actual value. */
  label: string;
  /** A length is shown in feet and inches or meters, a shortLength in inches or centimeters. */
  dimension: 'length' | 'shortLength' | 'area';
  /** A capacity and a maximum are both upper limits; only a capacity is shown as a percentage. */
  limit: 'capacity' | 'maximum' | 'minimum';
};

type IssueText = { getTitle: (partCount: number) => string; suggestion: string };

export type Rule = IssueText & {
  /** The user-facing name. */
  label: string;
  /** Severity beyond the limit. */
  severity: Severity;
  /** null for a condition: every measurement of such a rule is an issue. */
  quantity: Quantity | null;
  measure: (context: CheckContext) => Measurement[];
  /** The code table or section. */
  source: string | ((properties: DeckProperties) => string);
  /** True when the limit is derived from `source` for loads other than 40 + 10 psf. */
  isLoadDependent?: boolean;
  /** Describes the properties that select the limit, except the load. */
  describeInputs?: (properties: DeckProperties, units: Units) => string;
  /** A warning for a value that is within the limit but above WARNING_UTILIZATION. */
  nearLimit?: IssueText;
};

export const WARNING_UTILIZATION = 0.9;

/** Returns the measurement of a condition that `members` violate. */
export function createViolation(members: Measurement['members'], suggestion?: string): Measurement {
  return { members, actual: 1, allowed: 0, suggestion };
}

/** Returns a `getTitle` that puts the count before the singular or the plural phrase. */
export function createCountTitle(singular: string, plural: string): Rule['getTitle'] {
  return (partCount) => formatCount(partCount, singular, plural);
}

export function getIssueText(rule: Rule, severity: Severity): IssueText {
  return severity === 'warn' && rule.nearLimit ? rule.nearLimit : rule;
}
