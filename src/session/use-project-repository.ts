import { useSessionState } from './session-context';
import type { ProjectRepository } from '../storage/project-repository';

/** Returns the current account's repository, or the guest's. It changes with the account. */
export function useProjectRepository(): ProjectRepository {
  return useSessionState((state) => state.workspace.repository);
}
