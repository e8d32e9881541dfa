import { createContext, use } from 'react';
import { useStore } from 'zustand';

import {
  selectPreviewDesign,
  type DesignerActions,
  type DesignerState,
  type DesignerStore,
} from './designer-store';
import type { DeckDesign } from '../../engine/design/deck-design';
import { useProjectState } from '../../project/project-context';

export const DesignerStoreContext = createContext<DesignerStore | null>(null);

export function useDesignerStore(): DesignerStore {
  const store = use(DesignerStoreContext);
  if (!store) throw new Error('useDesignerStore requires a DesignerStoreContext provider');
  return store;
}

export function useDesignerState<Value>(selector: (state: DesignerState) => Value): Value {
  return useStore(useDesignerStore(), selector);
}

export function useDesignerActions(): DesignerActions {
  return useDesignerState((state) => state.actions);
}

/** Returns the design with the edit in progress. Its caller renders on every step of a drag. */
export function useDisplayedDesign(): DeckDesign {
  const design = useProjectState((state) => state.project.design);
  return useDesignerState(selectPreviewDesign) ?? design;
}
