import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getCheckReport } from './engine-cache';
import { useProjectStore } from './project-context';
import { CHECK_STATUS_TITLES } from '../engine/checks/describe-report';
import { playResultHaptic } from '../ui/haptics';

/** Returns the handler of every "Run check" button. */
export function useRunCheck(): () => void {
  const store = useProjectStore();
  return useCallback(() => {
    const { actions, project } = store.getState();
    actions.runCheck();
    const { status } = getCheckReport(project.design);
    playResultHaptic(status);
    AccessibilityInfo.announceForAccessibility(CHECK_STATUS_TITLES[status]);
  }, [store]);
}
