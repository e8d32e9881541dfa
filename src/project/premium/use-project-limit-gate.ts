import { isNextProjectGated } from './gates';
import { usePremiumGate, type PremiumGate } from './use-premium-gate';

const UNLOCKED_GATE: PremiumGate = { isUnlocked: true, runWhenUnlocked: (action) => action?.() };

/** Returns the gate of New and Duplicate for a user who has `projectCount` projects. */
export function useProjectLimitGate(projectCount: number): PremiumGate {
  const gate = usePremiumGate('extra_project');
  return isNextProjectGated(projectCount) ? gate : UNLOCKED_GATE;
}
