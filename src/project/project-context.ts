import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { ProjectActions, ProjectState, ProjectStore } from './project-store';
import type { Project } from '../protocol/project-schema';

export const ProjectStoreContext = createContext<ProjectStore | null>(null);

/** Returns the store itself, for event handlers that need the latest state without a render. */
export function useProjectStore(): ProjectStore {
  const store = use(ProjectStoreContext);
  if (!store) throw new Error('useProjectStore requires a ProjectStoreContext provider');
  return store;
}

export function useProjectState<Selection>(
  selector: (state: ProjectState) => Selection,
): Selection {
  return useStore(useProjectStore(), selector);
}

export function useProject(): Project {
  return useProjectState((state) => state.project);
}

export function useProjectActions(): ProjectActions {
  return useProjectState((state) => state.actions);
}
