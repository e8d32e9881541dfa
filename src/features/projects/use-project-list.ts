import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useProjectRepository } from '../../session/use-project-repository';
import type { ProjectList, ProjectRepository } from '../../storage/project-repository';

/**
 * Returns the projects of the current account, or null while they load. Updates pause while the
 * screen is covered, so that an edit in the Designer does not render the grid.
 */
export function useProjectList(): ProjectList | null {
  const repository = useProjectRepository();
  const [snapshot, setSnapshot] = useState<{ repository: ProjectRepository; list: ProjectList }>();

  useFocusEffect(
    useCallback(() => {
      const subscription = repository.projectList$.subscribe((list) =>
        setSnapshot({ repository, list }),
      );
      return () => subscription.unsubscribe();
    }, [repository]),
  );

  return snapshot?.repository === repository ? snapshot.list : null;
}
