import { useEffect, useMemo, useState } from 'react';

import { getPlanSet, illustratePlanSet } from './plan-set-cache';
import type { PlanSet } from '../../plan-set/plan-set';
import { useProject, useProjectState } from '../../project/project-context';
import type { Project } from '../../protocol/project-schema';

/** While Properties is open, the sheets follow only after this pause between edits. */
const EDIT_DEBOUNCE_MS = 400;
/** The 3D capture blocks the JavaScript thread, so it starts after the previews have mounted. */
const CAPTURE_DELAY_MS = 500;

/** Returns null until the first plan set is drawn, and the previous one while a newer is pending. */
export function usePlanSet(): PlanSet | null {
  const project = useProject();
  const isPropertiesOpen = useProjectState((state) => state.isPropertiesOpen);
  const [drawnProject, setDrawnProject] = useState<Project | null>(null);
  const [illustratedSet, setIllustratedSet] = useState<PlanSet | null>(null);
  const drawnSet = useMemo(() => drawnProject && getPlanSet(drawnProject), [drawnProject]);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setDrawnProject(project),
      isPropertiesOpen ? EDIT_DEBOUNCE_MS : 0,
    );
    return () => clearTimeout(timeoutId);
  }, [project, isPropertiesOpen]);

  useEffect(() => {
    if (!drawnSet || isPropertiesOpen) return;
    let isCurrent = true;
    const timeoutId = setTimeout(async () => {
      const planSet = await illustratePlanSet(drawnSet);
      if (isCurrent) setIllustratedSet(planSet);
    }, CAPTURE_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timeoutId);
    };
  }, [drawnSet, isPropertiesOpen]);

  return illustratedSet?.input === drawnSet?.input ? illustratedSet : drawnSet;
}
