import memoize from 'memoize-one';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import type { PlanOptions } from '../../drawing/plan/draw-plan';
import type { IssueHighlight } from '../../drawing/plan/issue-layers';
import { createPlanModel, type PlanModel } from '../../drawing/plan/plan-model';
import { createPlanTheme } from '../../drawing/plan/plan-theme';
import { describeIssueGroup } from '../../engine/checks/describe-report';
import type { IssueGroup } from '../../engine/checks/issue';
import { getWeakMemberIds } from '../../engine/checks/weak-members';
import type { DeckDesign } from '../../engine/design/deck-design';
import { generateDraftFraming } from '../../engine/framing/generate-framing';
import type { Project } from '../../protocol/project-schema';
import { useColors } from '../../ui/theme';
import { getCurrentCheckReport } from '../check-state';
import { getFraming } from '../engine-cache';
import { useProject, useProjectState } from '../project-context';

/** Larger dimension labels would leave no room for the deck between them on a phone. */
const MAX_LABEL_FONT_SCALE = 1.5;

export const getPlanModel = memoize((design: DeckDesign): PlanModel =>
  createPlanModel(design, getFraming(design)),
);

export const getDraftPlanModel = memoize((design: DeckDesign): PlanModel =>
  createPlanModel(design, generateDraftFraming(design)),
);

function createHighlight(group: IssueGroup, { design, units }: Project): IssueHighlight {
  const { title, measure } = describeIssueGroup(group, design.properties, units);
  return {
    memberIds: new Set(group.memberIds),
    severity: group.severity,
    text: measure?.summary ?? title,
  };
}

/** Returns the theme, units and check marks with which the open project is drawn. */
export function usePlanOptions(): Omit<PlanOptions, 'layers' | 'overlay'> {
  const colors = useColors();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_FONT_SCALE);
  const project = useProject();
  const issueGroup = useProjectState((state) => state.highlightedIssueGroup);
  return useMemo(() => {
    const report = getCurrentCheckReport(project);
    return {
      theme: createPlanTheme(colors, fontScale),
      units: project.units,
      weakMemberIds: report ? getWeakMemberIds(report) : undefined,
      highlight: issueGroup ? createHighlight(issueGroup, project) : undefined,
    };
  }, [colors, fontScale, project, issueGroup]);
}
