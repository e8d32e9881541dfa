import { router } from 'expo-router';

/** The route segments below /project/[id]. */
export type ProjectTab = 'plan' | '3d' | 'check' | 'materials' | 'export';

/** Opens a project from outside it. Unlike `push`, `navigate` opens one screen on a double tap. */
export function openProject(projectId: string): void {
  router.navigate(`/project/${projectId}/plan`);
}

/** Switches the tab of the open project. Back then leaves the project from any tab. */
export function switchProjectTab(projectId: string, tab: ProjectTab): void {
  router.replace(`/project/${projectId}/${tab}`);
}

export function closeProject(): void {
  router.dismissTo('/');
}
