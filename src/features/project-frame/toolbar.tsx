import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Redo2 from 'lucide-react-native/icons/redo-2';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useProjectTabs } from './use-project-tabs';
import type { SaveStatus } from '../../project/autosaver';
import { useProjectActions, useProjectState } from '../../project/project-context';
import { closeProject } from '../../project/project-tabs';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import {
  useHasLargeText,
  useIsShortLayout,
  useIsTabletLayout,
  useIsWideLayout,
} from '../../ui/layout';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { createThemedStyles, SPACING } from '../../ui/theme';

const SAVE_STATUS_LABELS: Record<SaveStatus, string> = {
  saved: 'Saved',
  saving: 'Saving…',
  failed: 'Not saved',
};

function BackButton(): ReactElement {
  const { commitPendingEdit } = useProjectActions();

  function leaveProject(): void {
    commitPendingEdit();
    closeProject();
  }

  return <IconButton icon={ChevronLeft} label="Back to Projects" onPress={leaveProject} />;
}

function ProjectTitle(): ReactElement {
  const styles = useStyles();
  const name = useProjectState((state) => state.project.name);
  const saveStatus = useProjectState((state) => state.saveStatus);
  return (
    <View style={styles.title}>
      <Text variant="subheading" role="heading" numberOfLines={1}>
        {name}
      </Text>
      <Text
        variant="caption"
        color={saveStatus === 'failed' ? 'fail' : 'textMuted'}
        numberOfLines={1}
      >
        {SAVE_STATUS_LABELS[saveStatus]}
      </Text>
    </View>
  );
}

function HistoryButtons(): ReactElement {
  const { undoEdit, redoEdit } = useProjectActions();
  const canUndo = useProjectState((state) => state.history.past.length > 0);
  const canRedo = useProjectState((state) => state.history.future.length > 0);
  return (
    <>
      <IconButton icon={Undo2} label="Undo" isDisabled={!canUndo} onPress={undoEdit} />
      <IconButton icon={Redo2} label="Redo" isDisabled={!canRedo} onPress={redoEdit} />
    </>
  );
}

function PropertiesButton(): ReactElement {
  const styles = useStyles();
  const { setPropertiesOpen } = useProjectActions();
  const isOpen = useProjectState((state) => state.isPropertiesOpen);
  const hasLargeText = useHasLargeText();
  const hasLabel = useIsTabletLayout() && !hasLargeText;
  const props = {
    icon: SlidersHorizontal,
    label: 'Properties',
    onPress: () => setPropertiesOpen(!isOpen),
  };
  return hasLabel ? (
    <Button {...props} variant={isOpen ? 'tonal' : 'secondary'} style={styles.propertiesButton} />
  ) : (
    <IconButton {...props} variant={isOpen ? 'filled' : 'plain'} />
  );
}

export function Toolbar(): ReactElement {
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const isShortLayout = useIsShortLayout();
  const tabs = useProjectTabs();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.toolbar}>
      <View style={[styles.row, isWideLayout && styles.wideRow, isShortLayout && styles.shortRow]}>
        <View style={styles.leading}>
          <BackButton />
          <ProjectTitle />
        </View>
        {isWideLayout && (
          <SegmentedControl
            role="tab"
            label="Views"
            {...tabs}
            hasContentWidth
            style={styles.tabs}
          />
        )}
        <View style={[styles.trailing, isWideLayout && styles.wideTrailing]}>
          <HistoryButtons />
          <PropertiesButton />
        </View>
      </View>
    </SafeAreaView>
  );
}

/** Both sides of the tabs grow from this width, which keeps the tabs centered. */
const SIDE_BASIS = 228;

const useStyles = createThemedStyles((colors) => ({
  toolbar: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  wideRow: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  shortRow: { paddingVertical: SPACING.xs },
  leading: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: SIDE_BASIS,
    minWidth: 120,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1, paddingRight: SPACING.sm },
  tabs: { maxWidth: '60%' },
  trailing: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  wideTrailing: { flexGrow: 1, minWidth: SIDE_BASIS },
  propertiesButton: { marginLeft: SPACING.xs },
}));
