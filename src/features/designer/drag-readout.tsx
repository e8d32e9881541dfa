import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDesignerState } from './designer-context';
import { formatDragLengths } from './format-drag-lengths';
import { getEditErrorMessage } from '../../editor/edit-result';
import { useProjectState } from '../../project/project-context';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

/** Repeats the lengths that a drag changes, whose dimensions can be off screen or under the hand. */
export function DragReadout(): ReactElement | null {
  const gesture = useDesignerState((state) => state.gesture);
  const units = useProjectState((state) => state.project.units);
  if (gesture.type !== 'dragging') return null;
  const { design, error } = gesture.preview;
  return (
    <Card variant="floating" style={styles.card}>
      <Text variant="subheading" color={error ? 'fail' : 'text'} align="center">
        {error
          ? getEditErrorMessage(error, units)
          : formatDragLengths(design, gesture.press.target, units)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', minWidth: 220, padding: SPACING.lg },
});
