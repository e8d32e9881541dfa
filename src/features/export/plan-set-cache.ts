import { startOfToday } from 'date-fns/startOfToday';
import memoize from 'memoize-one';

import { addCoverImage, buildPlanSet, type PlanSet } from '../../plan-set/plan-set';
import type { PlanSetInput } from '../../plan-set/sheet-draft';
import { getCurrentCheckReport } from '../../project/check-state';
import { getDeckModel } from '../../project/engine-cache';
import { captureDeckImage } from '../../project/scene-capture/capture-deck-image';
import type { Project } from '../../protocol/project-schema';

export function getPlanSetInput(project: Project, date: Date): PlanSetInput {
  return {
    projectName: project.name,
    units: project.units,
    details: project.planDetails,
    date,
    model: getDeckModel(project.design),
    report: getCurrentCheckReport(project),
  };
}

const buildCachedPlanSet = memoize((project: Project, dateMs: number): PlanSet =>
  buildPlanSet(getPlanSetInput(project, new Date(dateMs))),
);

/** Returns today's plan set. The previews and the PDF share one result. */
export function getPlanSet(project: Project): PlanSet {
  return buildCachedPlanSet(project, startOfToday().getTime());
}

/** Puts the 3D view on the cover. Where graphics are unavailable, the cover keeps its elevation. */
export async function illustratePlanSet(planSet: PlanSet): Promise<PlanSet> {
  const imageDataUri = await captureDeckImage(planSet.input.model.design).catch(() => null);
  return imageDataUri === null ? planSet : addCoverImage(planSet, imageDataUri);
}
