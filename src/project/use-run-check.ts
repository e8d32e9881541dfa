import { useCallback } from 'react';

import { getCheckReport } from './engine-cache';
import { useProjectStore } from './project-context';
import { playResultHaptic } from '../ui/haptics';

/** Returns the handler of every "Run check" button. */
export function useRunCheck(): () => void {
  const store = useProjectStore();
  return useCallback(() => {
    const { actions, project } = store.getState();
    actions.runCheck();
    playResultHaptic(getCheckReport(project.design).status);
  }, [store]);
}
