import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { createViewportStore, type ViewportStore } from './viewport-store';
import { useProjectState } from '../project-context';

const TRANSITION_DURATION_MS = 220;

/** Returns the viewport of one canvas. It refits for a highlighted issue and for Properties. */
export function useViewportStore(): ViewportStore {
  const isMotionReduced = useReducedMotion();
  const [store] = useState(() => createViewportStore(isMotionReduced ? 0 : TRANSITION_DURATION_MS));
  const { fitView, settleView } = store.getState().actions;
  const issueGroup = useProjectState((state) => state.highlightedIssueGroup);
  const isPropertiesOpen = useProjectState((state) => state.isPropertiesOpen);

  useEffect(() => {
    if (issueGroup || isPropertiesOpen) fitView();
  }, [fitView, issueGroup, isPropertiesOpen]);
  useEffect(() => settleView, [settleView]);
  return store;
}
