import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { take } from 'rxjs';

import { MissingProjectScreen } from './missing-project-screen';
import { ProjectStoreContext } from '../../project/project-context';
import { createProjectStore, type ProjectStore } from '../../project/project-store';
import { useProjectRepository } from '../../session/use-project-repository';
import { LoadingState } from '../../ui/loading-state';

type ProjectLoaderProps = { projectId: string; children: ReactNode };

/** Reads a project and provides its store to `children`. */
export function ProjectLoader({ projectId, children }: ProjectLoaderProps): ReactElement {
  const repository = useProjectRepository();
  const [store, setStore] = useState<ProjectStore | 'loading' | 'missing'>('loading');

  useEffect(() => {
    const subscription = repository
      .observeProject(projectId)
      .pipe(take(1))
      .subscribe((project) =>
        setStore(project ? createProjectStore(repository, project) : 'missing'),
      );
    return () => subscription.unsubscribe();
  }, [repository, projectId]);

  useEffect(() => {
    if (typeof store === 'object') return store.getState().actions.startObserving();
  }, [store]);

  if (store === 'loading') return <LoadingState label="Opening your deck…" />;
  if (store === 'missing') {
    return (
      <MissingProjectScreen
        title="Deck not found"
        message="It was deleted, or it belongs to another account."
      />
    );
  }
  return <ProjectStoreContext value={store}>{children}</ProjectStoreContext>;
}
