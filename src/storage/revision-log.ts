import { projectSchema, type Project } from '../protocol/project-schema';

export type ProjectContent = Omit<Project, 'revisionId' | 'updatedAt' | 'ownerId'>;

/** Creates revisions, and distinguishes those created since launch from pulled ones. */
export type RevisionLog = {
  /** Throws a ZodError when `content` is invalid. */
  createRevision: (content: ProjectContent, parentRevisionId: string | null) => Project;
  isLocalRevision: (revisionId: string) => boolean;
  /** True when `revisionId` is `ancestorId`, or follows from it by local edits alone. */
  isLocalDescendant: (revisionId: string, ancestorId: string) => boolean;
};

export function createRevisionLog(ownerId: string | null, createUuid: () => string): RevisionLog {
  const parentIds = new Map<string, string | null>();

  return {
    createRevision(content, parentRevisionId) {
      const revisionId = createUuid();
      const updatedAt = new Date().toISOString();
      const project = projectSchema.parse({ ...content, ownerId, revisionId, updatedAt });
      parentIds.set(revisionId, parentRevisionId);
      return project;
    },

    isLocalRevision: (revisionId) => parentIds.has(revisionId),

    isLocalDescendant(revisionId, ancestorId) {
      let currentId: string | null = revisionId;
      while (currentId !== null && currentId !== ancestorId) {
        currentId = parentIds.get(currentId) ?? null;
      }
      return currentId !== null;
    },
  };
}
