import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EditError, EditResult } from '../../editor/edit-result';
import {
  IDLE_GESTURE,
  reduceGesture,
  type GestureEvent,
  type GestureState,
} from '../../editor/gesture-reducer';
import type { EditTarget } from '../../editor/hit-test';
import type { DeckDesign } from '../../engine/design/deck-design';
import type { ProjectStore } from '../../project/project-store';

export type DesignerActions = {
  selectTarget: (target: EditTarget | null) => void;
  dispatchGesture: (event: GestureEvent) => void;
  /** Commits `result` and selects `selection` if it is given, or reports the error of `result`. */
  applyEdit: (result: EditResult, selection?: EditTarget) => void;
  /** Opens the length entry of the selection, or updates the design that it previews. */
  previewLength: (draftDesign: DeckDesign) => void;
  closeLengthEntry: () => void;
  /** Follows the project's design until the returned function is called. */
  startObserving: () => () => void;
};

/** The state of an edit in progress. None of it is saved. */
export type DesignerState = {
  selection: EditTarget | null;
  gesture: GestureState;
  /** The valid design that the open length entry previews; null while it is closed. */
  draftDesign: DeckDesign | null;
  actions: DesignerActions;
};

export type DesignerStore = StoreApi<DesignerState>;

type DesignerFeedback = { onSnap: () => void; onError: (error: EditError) => void };

/** Returns the valid, uncommitted design to display, or null to display the project's design. */
export function selectPreviewDesign({ gesture, draftDesign }: DesignerState): DeckDesign | null {
  return gesture.type === 'dragging' && gesture.preview.error === null
    ? gesture.preview.design
    : draftDesign;
}

/** Returns the target whose length is being typed, or null. */
export function selectLengthTarget({ draftDesign, selection }: DesignerState): EditTarget | null {
  return draftDesign ? selection : null;
}

function haveSameTargets(a: DeckDesign, b: DeckDesign): boolean {
  return (
    a.vertices.length === b.vertices.length &&
    a.properties.stairs.length === b.properties.stairs.length
  );
}

export function createDesignerStore(
  projectStore: ProjectStore,
  feedback: DesignerFeedback,
): DesignerStore {
  return createStore<DesignerState>((set, get) => {
    function applyEdit({ design, error }: EditResult, selection?: EditTarget): void {
      if (error) {
        feedback.onError(error);
        return;
      }
      projectStore.getState().actions.commitDesign(design);
      if (selection) set({ selection });
    }

    function dispatchGesture(event: GestureEvent): void {
      const { state: gesture, effect } = reduceGesture(get().gesture, event);
      if (gesture === get().gesture) return;
      set(gesture.type === 'dragging' ? { gesture, selection: gesture.press.target } : { gesture });
      if (effect?.type === 'snap') feedback.onSnap();
      if (effect?.type === 'finish') applyEdit(effect.result);
    }

    // An edit in progress is based on the previous design, and would overwrite an undo or a sync.
    function startObserving(): () => void {
      return projectStore.subscribe(({ project: { design }, isPropertiesOpen }, previous) => {
        if (design === previous.project.design && isPropertiesOpen === previous.isPropertiesOpen) {
          return;
        }
        const isSelectionKept =
          !isPropertiesOpen && haveSameTargets(design, previous.project.design);
        set({
          gesture: IDLE_GESTURE,
          draftDesign: null,
          selection: isSelectionKept ? get().selection : null,
        });
      });
    }

    return {
      selection: null,
      gesture: IDLE_GESTURE,
      draftDesign: null,
      actions: {
        selectTarget: (selection) => set({ selection, draftDesign: null }),
        dispatchGesture,
        applyEdit,
        previewLength: (draftDesign) => set({ draftDesign }),
        closeLengthEntry: () => set({ draftDesign: null }),
        startObserving,
      },
    };
  });
}
