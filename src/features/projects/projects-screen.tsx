import { Redirect } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { toast } from 'sonner-native';

import { NewProjectSheet } from './new-project/new-project-sheet';
import { ProjectActions } from './project-actions';
import { ProjectGrid } from './project-grid';
import { ProjectNotices } from './project-notices';
import { ProjectsHeader } from './projects-header';
import { searchProjects } from './search-projects';
import { useProjectList } from './use-project-list';
import { HeroIllustration } from '../../project/illustration/hero-illustration';
import { useProjectLimitGate } from '../../project/premium/use-project-limit-gate';
import type { Project } from '../../protocol/project-schema';
import { useIsSignInRequired } from '../../session/use-is-sign-in-required';
import { useProjectRepository } from '../../session/use-project-repository';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconTile } from '../../ui/icon-tile';
import { useIsShortLayout, usePagePadding } from '../../ui/layout';
import { LoadingState } from '../../ui/loading-state';
import type { MenuAnchor } from '../../ui/menu';
import { createThemedStyles } from '../../ui/theme';
import { useAsyncAction } from '../../ui/use-async-action';
import { WRITE_FAILURE_HINT } from '../../ui/write-failure-hint';

const EMPTY_LIST = { projects: [], unreadableCount: 0 };

export function ProjectsScreen(): ReactElement {
  return useIsSignInRequired() ? <Redirect href="/sign-in" /> : <ProjectBrowser />;
}

function ProjectBrowser(): ReactElement {
  const styles = useStyles();
  const pagePadding = usePagePadding();
  const isShortLayout = useIsShortLayout();
  const repository = useProjectRepository();
  const projectList = useProjectList();
  const { projects, unreadableCount } = projectList ?? EMPTY_LIST;
  const { runWhenUnlocked } = useProjectLimitGate(projects.length);

  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matchingProjects = useMemo(
    () => searchProjects(projects, deferredQuery),
    [projects, deferredQuery],
  );

  const [isCreating, setIsCreating] = useState(false);
  const startNewProject = (): void => runWhenUnlocked(() => setIsCreating(true));

  const [menu, setMenu] = useState<{ projectId: string; anchor: MenuAnchor } | null>(null);
  const menuProject = projects.find((project) => project.id === menu?.projectId);
  const openMenu = useCallback((project: Project, anchor: MenuAnchor) => {
    Keyboard.dismiss();
    setMenu({ projectId: project.id, anchor });
  }, []);

  const { runAction: duplicateProject } = useAsyncAction(repository.duplicateProject, () =>
    toast.error('Couldn’t duplicate the deck', { description: WRITE_FAILURE_HINT }),
  );

  function renderContent(): ReactElement {
    if (!projectList) return <LoadingState label="Opening your decks…" />;
    const notices = (
      <ProjectNotices projectCount={projects.length} unreadableCount={unreadableCount} />
    );
    if (projects.length === 0) {
      return (
        <>
          <View style={pagePadding}>{notices}</View>
          <EmptyState
            illustration={!isShortLayout && <HeroIllustration style={styles.illustration} />}
            title="No decks yet"
            message="Pick a shape and a size. You get the framing, a structural check and a shopping list."
          >
            <Button icon={Plus} label="New project" onPress={startNewProject} />
          </EmptyState>
        </>
      );
    }
    if (matchingProjects.length === 0) {
      return (
        <EmptyState
          illustration={<IconTile icon={SearchX} tone="neutral" size={72} />}
          title="No matching decks"
          message="No deck has that name. Check the spelling or try fewer words."
        >
          <Button variant="secondary" label="Show all decks" onPress={() => setQuery('')} />
        </EmptyState>
      );
    }
    return <ProjectGrid projects={matchingProjects} header={notices} onOpenMenu={openMenu} />;
  }

  return (
    <View style={styles.screen}>
      <View aria-hidden={isCreating || menuProject !== undefined} style={styles.screen}>
        <ProjectsHeader
          projectCount={projects.length}
          query={query}
          onChangeQuery={setQuery}
          onNewProject={startNewProject}
        />
        {renderContent()}
      </View>
      {menu && menuProject && (
        <ProjectActions
          project={menuProject}
          anchor={menu.anchor}
          onDuplicate={() => runWhenUnlocked(() => duplicateProject(menuProject.id))}
          onClose={() => setMenu(null)}
        />
      )}
      {isCreating && <NewProjectSheet onClose={() => setIsCreating(false)} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  illustration: { width: '100%', maxWidth: 460, height: 240 },
}));
