/**
 * Everything that needs a subscription. The check's status, its issue count and the red members are
 * absent on purpose: whether a deck is unsafe is never gated.
 */
export const GATED_FEATURES = ['issue_detail', 'cut_list', 'pdf_export', 'extra_project'] as const;

export type GatedFeature = (typeof GATED_FEATURES)[number];

export const FREE_PROJECT_LIMIT = 2;

/** Applies to New and Duplicate only. Opening, editing and syncing a project are never gated. */
export function isNextProjectGated(projectCount: number): boolean {
  return projectCount >= FREE_PROJECT_LIMIT;
}
