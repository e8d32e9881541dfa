import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useDesignerActions } from './designer-context';
import { listSelectionActions } from './selection-actions';
import type { EditTarget } from '../../editor/hit-test';
import { useProjectState } from '../../project/project-context';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createThemedStyles, RADII, SPACING, type ColorName } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useBackHandler } from '../../ui/use-back-handler';

const DRAG_HINTS: Partial<Record<EditTarget['type'], string>> = {
  vertex: 'Drag to move',
  stair: 'Drag to slide',
};

/** Up to this scale, labels wrap to fit one row of actions; above it, single words would break. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.15;

function getActionColor(isChecked = false, isDestructive = false): ColorName {
  if (isDestructive) return 'fail';
  return isChecked ? 'accent' : 'text';
}

type SelectionBarProps = { selection: EditTarget; isCompact: boolean };

export function SelectionBar({ selection, isCompact }: SelectionBarProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const design = useProjectState((state) => state.project.design);
  const designerActions = useDesignerActions();
  useBackHandler(() => designerActions.selectTarget(null));
  const dragHint = DRAG_HINTS[selection.type];
  return (
    <Card
      variant="floating"
      role="toolbar"
      aria-label="Selection actions"
      style={[styles.bar, fontScale > MAX_SINGLE_ROW_FONT_SCALE && styles.wrapping]}
    >
      {dragHint && (
        <Text variant="caption" color="textMuted" style={styles.hint}>
          {dragHint}
        </Text>
      )}
      {listSelectionActions(design, selection, designerActions).map(
        ({ label, icon, isChecked, isDestructive, onPress }) => {
          const color = getActionColor(isChecked, isDestructive);
          return (
            <Touchable
              key={label}
              label={label}
              role={isChecked === undefined ? 'button' : 'switch'}
              aria-checked={isChecked}
              onPress={onPress}
              style={[
                styles.action,
                isCompact ? styles.stacked : styles.inline,
                isChecked && styles.checked,
              ]}
            >
              <Icon icon={isChecked ? Check : icon} color={color} />
              <Text
                variant={isCompact ? 'caption' : 'label'}
                weight="medium"
                color={color}
                align="center"
              >
                {label}
              </Text>
            </Touchable>
          );
        },
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    alignSelf: 'center',
    maxWidth: '100%',
    padding: SPACING.xs,
  },
  wrapping: { flexWrap: 'wrap' },
  hint: { alignSelf: 'center', paddingHorizontal: SPACING.md },
  action: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  inline: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.md },
  stacked: {
    justifyContent: 'flex-start',
    minWidth: 56,
    gap: 2,
    paddingVertical: 6,
    paddingHorizontal: 5,
  },
  checked: { backgroundColor: colors.accentFill },
}));
