import { useEffect, useState } from 'react';

import { getPlanSet, illustratePlanSet } from './plan-set-cache';
import type { PlanSet } from '../../plan-set/plan-set';
import { useProject, useProjectState } from '../../project/project-context';
import { waitForPaint } from '../../ui/wait-for-paint';

/** While Properties is open, the sheets follow only after this pause between edits. */
const EDIT_DEBOUNCE_MS = 400;

/** Returns null until the first plan set is drawn, and the previous one while a newer is pending. */
export function usePlanSet(): PlanSet | null {
  const project = useProject();
  const isPropertiesOpen = useProjectState((state) => state.isPropertiesOpen);
  const [planSet, setPlanSet] = useState<PlanSet | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    let isCurrent = true;

    async function drawSheets(): Promise<void> {
      await waitForPaint();
      if (!isCurrent) return;
      const drawnSet = getPlanSet(project);
      setPlanSet(drawnSet);
      // The 3D capture takes longer than all the drawings, so it waits until editing ends.
      await waitForPaint();
      if (!isCurrent || isPropertiesOpen) return;
      const illustratedSet = await illustratePlanSet(drawnSet);
      if (isCurrent) setPlanSet(illustratedSet);
    }

    const timeoutId = setTimeout(
      () => drawSheets().catch(setError),
      isPropertiesOpen ? EDIT_DEBOUNCE_MS : 0,
    );
    return () => {
      isCurrent = false;
      clearTimeout(timeoutId);
    };
  }, [project, isPropertiesOpen]);

  // An error boundary receives only what is thrown during rendering.
  if (error) throw error;
  return planSet;
}
