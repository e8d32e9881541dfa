import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createAutosaver, type SaveStatus } from './autosaver';
import { createLastCheck } from './check-state';
import {
  createUndoHistory,
  recordStep,
  redoStep,
  undoStep,
  type UndoHistory,
} from '../editor/undo-history';
import type { IssueGroup } from '../engine/checks/issue';
import type { DeckDesign } from '../engine/design/deck-design';
import type { Project } from '../protocol/project-schema';
import type { ProjectChanges, ProjectRepository } from '../storage/project-repository';

export type ProjectActions = {
  /** Saves `design` as one undo step. A design equal to the current one is ignored. */
  commitDesign: (design: DeckDesign) => void;
  /**
   * Registers the function that commits a field's typed text, or null. It runs once, before the
   * next undo, redo, change of metadata, or opening or closing of Properties.
   */
  setPendingEdit: (commitEdit: (() => void) | null) => void;
  commitPendingEdit: () => void;
  /** Commits the pending edit, then the design that `editDesign` derives from the result. */
  updateDesign: (editDesign: (design: DeckDesign) => DeckDesign) => void;
  undoEdit: () => void;
  redoEdit: () => void;
  /** Checks the current design and saves the result. */
  runCheck: () => void;
  /** Saves fields that are not part of the design: they have no undo step and keep the check. */
  updateMetadata: (changes: Pick<ProjectChanges, 'units' | 'planDetails'>) => void;
  retrySave: () => void;
  highlightIssueGroup: (issueGroup: IssueGroup | null) => void;
  setPropertiesOpen: (isPropertiesOpen: boolean) => void;
  /** Applies changes from other devices until the returned function is called. */
  startObserving: () => () => void;
};

export type ProjectState = {
  /** The stored project with all unsaved changes applied. */
  project: Project;
  history: UndoHistory<DeckDesign>;
  saveStatus: SaveStatus;
  remoteChangeCount: number;
  isDeletedRemotely: boolean;
  highlightedIssueGroup: IssueGroup | null;
  isPropertiesOpen: boolean;
  actions: ProjectActions;
};

export type ProjectStore = StoreApi<ProjectState>;

export function createProjectStore(repository: ProjectRepository, project: Project): ProjectStore {
  return createStore<ProjectState>((set, get) => {
    const autosaver = createAutosaver({
      repository,
      project,
      onStatusChange: (saveStatus) => set({ saveStatus }),
      onRemoteChange: applyRemoteChange,
    });

    let pendingEdit: (() => void) | null = null;

    function applyRemoteChange(remoteProject: Project | null): void {
      if (!remoteProject) {
        set({ isDeletedRemotely: true });
        return;
      }
      // The history restarts, because an undo would otherwise overwrite the other device's edit.
      set((state) => ({
        project: remoteProject,
        history: createUndoHistory(remoteProject.design),
        remoteChangeCount: state.remoteChangeCount + 1,
        isDeletedRemotely: false,
        highlightedIssueGroup: null,
      }));
    }

    function applyChanges(changes: ProjectChanges): void {
      set((state) => ({ project: { ...state.project, ...changes } }));
      void autosaver.saveChanges(changes);
    }

    function applyHistory(history: UndoHistory<DeckDesign>): void {
      if (isEqual(history.present, get().project.design)) return;
      set({ history, highlightedIssueGroup: null });
      applyChanges({ design: history.present });
    }

    function commitDesign(design: DeckDesign): void {
      applyHistory(recordStep(get().history, design));
    }

    function commitPendingEdit(): void {
      const commitEdit = pendingEdit;
      pendingEdit = null;
      commitEdit?.();
    }

    return {
      project,
      history: createUndoHistory(project.design),
      saveStatus: 'saved',
      remoteChangeCount: 0,
      isDeletedRemotely: false,
      highlightedIssueGroup: null,
      isPropertiesOpen: false,
      actions: {
        commitDesign,
        setPendingEdit(commitEdit) {
          pendingEdit = commitEdit;
        },
        commitPendingEdit,
        updateDesign(editDesign) {
          commitPendingEdit();
          commitDesign(editDesign(get().project.design));
        },
        undoEdit() {
          commitPendingEdit();
          applyHistory(undoStep(get().history));
        },
        redoEdit() {
          commitPendingEdit();
          applyHistory(redoStep(get().history));
        },
        runCheck: () => applyChanges({ lastCheck: createLastCheck(get().project.design) }),
        updateMetadata(changes) {
          commitPendingEdit();
          applyChanges(changes);
        },
        retrySave: () => applyChanges({}),
        highlightIssueGroup: (highlightedIssueGroup) => set({ highlightedIssueGroup }),
        setPropertiesOpen(isPropertiesOpen) {
          commitPendingEdit();
          set({ isPropertiesOpen });
        },
        startObserving: autosaver.startObserving,
      },
    };
  });
}
