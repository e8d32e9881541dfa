import isEqual from 'fast-deep-equal';

import { getCheckReport } from './engine-cache';
import type { CheckReport, CheckStatus } from '../engine/checks/issue';
import type { DeckDesign } from '../engine/design/deck-design';
import type { LastCheck, Project } from '../protocol/project-schema';

export type CheckState = CheckStatus | 'stale' | 'unchecked';

export function getCheckState({ design, lastCheck }: Project): CheckState {
  if (!lastCheck) return 'unchecked';
  return isEqual(design, lastCheck.checkedDesign) ? lastCheck.status : 'stale';
}

/** Returns the report of the project's last check, or null when that check is missing or stale. */
export function getCurrentCheckReport(project: Project): CheckReport | null {
  const checkState = getCheckState(project);
  return checkState === 'unchecked' || checkState === 'stale'
    ? null
    : getCheckReport(project.design);
}

export function createLastCheck(design: DeckDesign): LastCheck {
  const { status, issueGroups } = getCheckReport(design);
  return {
    runAt: new Date().toISOString(),
    status,
    issueCount: issueGroups.filter((group) => group.severity === status).length,
    checkedDesign: design,
  };
}
