import { checkStructure } from '../checks/check-structure';
import type { CheckReport, IssueGroup, RuleId } from '../checks/issue';
import type { DeckDesign, DeckProperties } from '../design/deck-design';
import { updateProperties } from '../design/update-properties';
import type { Framing } from '../framing/framing';
import { generateFraming } from '../framing/generate-framing';

/** A design with its framing and the check of that framing. */
export type Evaluation = { design: DeckDesign; framing: Framing; report: CheckReport };

export function evaluateDesign(
  baseDesign: DeckDesign,
  changes?: Partial<DeckProperties>,
): Evaluation {
  const design = changes ? updateProperties(baseDesign, changes) : baseDesign;
  const framing = generateFraming(design);
  return { design, framing, report: checkStructure(design, framing) };
}

export function getFailures({ report }: Evaluation): IssueGroup[] {
  return report.issueGroups.filter((group) => group.severity === 'fail');
}

export function findFailure(evaluation: Evaluation, ruleId: RuleId): IssueGroup | undefined {
  return getFailures(evaluation).find((group) => group.rule === ruleId);
}

/** Returns the highest utilization of a rule, or 0 when it applies to no member. */
export function getRuleUtilization({ report }: Evaluation, ruleId: RuleId): number {
  const results = [...report.issueGroups, ...report.passedRules];
  return results.find((result) => result.rule === ruleId)?.utilization ?? 0;
}
