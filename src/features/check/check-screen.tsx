import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { CheckPanel } from './check-panel';
import type { IssueGroup } from '../../engine/checks/issue';
import { PlanPreview } from '../../project/plan-canvas/plan-preview';
import { useProjectActions, useProjectState } from '../../project/project-context';
import { switchProjectTab } from '../../project/project-tabs';
import { useIsTabletLayout, useIsWideLayout } from '../../ui/layout';
import { createThemedStyles } from '../../ui/theme';

const PANEL_WIDTH = 430;

export function CheckScreen(): ReactElement {
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const hasPlan = useIsTabletLayout() || isWideLayout;
  const projectId = useProjectState((state) => state.project.id);
  const isPropertiesOpen = useProjectState((state) => state.isPropertiesOpen);
  const { highlightIssueGroup } = useProjectActions();

  function showOnPlan(group: IssueGroup): void {
    highlightIssueGroup(group);
    if (!hasPlan) switchProjectTab(projectId, 'plan');
  }

  return (
    <View style={[styles.fill, isWideLayout && styles.row]}>
      {(hasPlan || isPropertiesOpen) && (
        <View style={styles.fill}>
          <PlanPreview />
        </View>
      )}
      {!isPropertiesOpen && (
        <SafeAreaView
          edges={isWideLayout ? ['right', 'bottom'] : ['left', 'right']}
          style={[styles.panel, isWideLayout ? styles.sidePanel : styles.bottomPanel]}
        >
          <CheckPanel onHighlight={showOnPlan} />
        </SafeAreaView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  panel: { borderColor: colors.border, backgroundColor: colors.surface },
  sidePanel: { width: PANEL_WIDTH, borderLeftWidth: 1 },
  // The negative margin hides the border where the panel adjoins the toolbar's own border.
  bottomPanel: { flex: 1.3, marginTop: -1, borderTopWidth: 1 },
}));
