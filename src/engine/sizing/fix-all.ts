import { evaluateDesign, findFailure, type Evaluation } from './evaluation';
import {
  getPenalty,
  hasStructuralIssue,
  reinforceStructure,
  selectBetterEvaluation,
} from './reinforce-structure';
import { repairNonSizingFailures, sizeStructure } from './size-structure';
import type { DeckDesign } from '../design/deck-design';

export const UNRESOLVED_FAILURE_MESSAGE =
  'No framing in the tables makes this deck pass. Change its shape, height or stairs, or ask an engineer.';

/**
 * Resolves every issue that properties can resolve, and keeps the sizes that already suffice.
 * The status of the returned report is 'fail' when nothing passes.
 */
export function fixAllIssues(design: DeckDesign): Evaluation {
  let best = evaluateDesign(repairNonSizingFailures(design));
  if (best.report.issueGroups.some((group) => group.rule === 'guard_required')) {
    best = evaluateDesign(best.design, { railing: true });
  }
  if (findFailure(best, 'joist_cantilever')) {
    best = evaluateDesign(best.design, { joistCantileverMm: null });
  }
  if (hasStructuralIssue(best)) {
    const repairedDesign = best.design;
    best = selectBetterEvaluation(best, reinforceStructure(repairedDesign));
    // A low deck can need shallower members than it has.
    if (getPenalty(best) > 0) {
      best = selectBetterEvaluation(best, evaluateDesign(sizeStructure(repairedDesign)));
    }
  }
  return best;
}
