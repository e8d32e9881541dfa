import CircleX from 'lucide-react-native/icons/circle-x';
import Pointer from 'lucide-react-native/icons/pointer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignerState } from './designer-context';
import { DragReadout } from './drag-readout';
import { SelectionBar } from './selection-bar';
import type { DesignerSettings } from './use-designer-settings';
import { describeIssueGroup } from '../../engine/checks/describe-report';
import type { IssueGroup } from '../../engine/checks/issue';
import { useProject, useProjectActions, useProjectState } from '../../project/project-context';
import { switchProjectTab } from '../../project/project-tabs';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

function HighlightCard({ issueGroup }: { issueGroup: IssueGroup }): ReactElement {
  const { id, design, units } = useProject();
  const { highlightIssueGroup } = useProjectActions();
  const { severity } = issueGroup;
  return (
    <Card variant="floating" style={[styles.card, styles.closableCard]}>
      <Icon icon={severity === 'fail' ? CircleX : TriangleAlert} color={severity} />
      <Text variant="label" style={styles.text}>
        {describeIssueGroup(issueGroup, design.properties, units).title}
      </Text>
      <Button variant="plain" label="Details" onPress={() => switchProjectTab(id, 'check')} />
      <IconButton icon={X} label="Clear highlight" onPress={() => highlightIssueGroup(null)} />
    </Card>
  );
}

function FirstUseHint({ onDismiss }: { onDismiss: () => void }): ReactElement {
  return (
    <Card variant="floating" style={styles.card}>
      <Icon icon={Pointer} color="accent" />
      <View style={styles.text}>
        <Text variant="label">Drag a corner or an edge</Text>
        <Text variant="caption" color="textMuted">
          Tap an edge to type its length or add stairs. Pinch to zoom.
        </Text>
      </View>
      <Button variant="plain" label="Got it" onPress={onDismiss} />
    </Card>
  );
}

type ContextCardProps = { settings: DesignerSettings; isCompact: boolean; fallback?: ReactNode };

/** Shows the first that applies: the drag, the selection, the highlighted issue, or the hint. */
export function ContextCard({ settings, isCompact, fallback }: ContextCardProps): ReactNode {
  const selection = useDesignerState((state) => state.selection);
  const issueGroup = useProjectState((state) => state.highlightedIssueGroup);
  const isDragging = useDesignerState((state) => state.gesture.type === 'dragging');
  if (isDragging) return <DragReadout />;
  if (selection) return <SelectionBar selection={selection} isCompact={isCompact} />;
  if (issueGroup) return <HighlightCard issueGroup={issueGroup} />;
  if (!settings.isHintVisible) return fallback;
  return <FirstUseHint onDismiss={() => settings.updateSettings({ isHintVisible: false })} />;
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 520,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  closableCard: { paddingRight: SPACING.xs },
  text: { flex: 1, paddingVertical: SPACING.xs },
});
