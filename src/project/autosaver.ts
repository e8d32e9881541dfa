import type { Subscription } from 'rxjs';

import type { Project } from '../protocol/project-schema';
import { hasSameContent } from '../storage/merge-projects';
import type { ProjectChanges, ProjectRepository } from '../storage/project-repository';

export type SaveStatus = 'saved' | 'saving' | 'failed';

type AutosaverOptions = {
  repository: ProjectRepository;
  project: Project;
  onStatusChange: (status: SaveStatus) => void;
  /** Receives a version that another device wrote, or null when it deleted the project. */
  onRemoteChange: (project: Project | null) => void;
};

type Autosaver = {
  /** Writes `changes` and all unsaved changes. Resolves when the status is 'saved' or 'failed'. */
  saveChanges: (changes: ProjectChanges) => Promise<void>;
  /** Starts reporting remote changes, and returns the function that stops it. */
  startObserving: () => () => void;
};

/** Serializes the writes of one project, and retains the changes of a write that fails. */
export function createAutosaver({
  repository,
  project,
  onStatusChange,
  onRemoteChange,
}: AutosaverOptions): Autosaver {
  let storedProject = project;
  let unsavedChanges: ProjectChanges | null = null;
  let activeWrite: Promise<void> | null = null;
  let subscription: Subscription | undefined;
  let isObserving = false;
  const knownRevisionIds = new Set([project.revisionId]);

  function handleStoredProject(nextProject: Project | null): void {
    if (nextProject) {
      if (knownRevisionIds.has(nextProject.revisionId)) return;
      knownRevisionIds.add(nextProject.revisionId);
      storedProject = nextProject;
    }
    onRemoteChange(nextProject);
  }

  // Observation pauses while changes are unsaved: storedProject must remain the base of those
  // changes, so that the repository detects a concurrent remote edit and keeps both versions.
  function updateSubscription(): void {
    subscription?.unsubscribe();
    if (isObserving && !unsavedChanges) {
      subscription = repository.observeProject(project.id).subscribe(handleStoredProject);
    }
  }

  async function writeUnsavedChanges(): Promise<void> {
    try {
      while (unsavedChanges) {
        const writtenChanges: ProjectChanges = unsavedChanges;
        const editedProject = { ...storedProject, ...writtenChanges };
        const savedProject = await repository.updateProject(storedProject, writtenChanges);
        // When the save merged a remote edit, its revision stays unknown until it is reported.
        storedProject = hasSameContent(savedProject, editedProject) ? savedProject : editedProject;
        knownRevisionIds.add(storedProject.revisionId);
        if (unsavedChanges === writtenChanges) unsavedChanges = null;
      }
      onStatusChange('saved');
    } catch {
      onStatusChange('failed');
    }
    activeWrite = null;
    updateSubscription();
  }

  return {
    saveChanges(changes) {
      unsavedChanges = { ...unsavedChanges, ...changes };
      updateSubscription();
      onStatusChange('saving');
      activeWrite ??= writeUnsavedChanges();
      return activeWrite;
    },
    startObserving() {
      isObserving = true;
      updateSubscription();
      return () => {
        isObserving = false;
        updateSubscription();
      };
    },
  };
}
