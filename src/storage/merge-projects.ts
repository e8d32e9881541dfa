import isEqual from 'fast-deep-equal';

import type { Project } from '../protocol/project-schema';

/** The user's work: no value of these fields is ever discarded. */
const AUTHORED_FIELDS = ['name', 'design', 'planDetails'] as const;
const MERGED_FIELDS = [...AUTHORED_FIELDS, 'units', 'lastCheck', 'isConflictCopy'] as const;

type MergedField = (typeof MERGED_FIELDS)[number];

type ConcurrentVersions = {
  /** The common ancestor. When it is unknown, every field counts as changed on both sides. */
  base: Project | undefined;
  earlier: Project;
  later: Project;
};

type MergeResult = {
  merged: Project;
  /** True when `merged` lacks an authored change of `earlier`, which then needs a copy. */
  hasConflict: boolean;
};

function isFieldChanged(base: Project | undefined, version: Project, field: MergedField): boolean {
  return base === undefined || !isEqual(base[field], version[field]);
}

export function hasAuthoredChange(base: Project | undefined, version: Project): boolean {
  return AUTHORED_FIELDS.some((field) => isFieldChanged(base, version, field));
}

export function hasSameContent(first: Project, second: Project): boolean {
  return MERGED_FIELDS.every((field) => isEqual(first[field], second[field]));
}

/** A three-way merge of whole fields. `later` wins a field that both versions changed. */
export function mergeProjects({ base, earlier, later }: ConcurrentVersions): MergeResult {
  const laterChanges = MERGED_FIELDS.filter((field) => isFieldChanged(base, later, field)).map(
    (field) => [field, later[field]],
  );
  const merged: Project = { ...earlier, ...Object.fromEntries(laterChanges) };
  const hasConflict = AUTHORED_FIELDS.some(
    (field) => isFieldChanged(base, earlier, field) && !isEqual(earlier[field], merged[field]),
  );
  return { merged, hasConflict };
}
