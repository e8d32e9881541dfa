import { useMemo, useState } from 'react';

import { getWeakMemberIds } from '../../engine/checks/weak-members';
import { getCurrentCheckReport } from '../../project/check-state';
import { getDeckModel } from '../../project/engine-cache';
import type { Project } from '../../protocol/project-schema';
import type { SceneContent, ViewMode } from '../../scene/scene-content';

type SceneContentState = { content: SceneContent; setMode: (mode: ViewMode) => void };

/** A deck that failed its current check starts in framing mode, with its weak members exposed. */
export function useSceneContent(project: Project): SceneContentState {
  const model = getDeckModel(project.design);
  const report = getCurrentCheckReport(project);
  const [mode, setMode] = useState<ViewMode>(report?.status === 'fail' ? 'framing' : 'finished');
  const content = useMemo(
    () => ({ model, mode, weakMemberIds: report ? getWeakMemberIds(report) : new Set<string>() }),
    [model, mode, report],
  );
  return { content, setMode };
}
