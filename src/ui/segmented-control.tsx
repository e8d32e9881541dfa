import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { createThemedStyles, RADII, SHADOWS, SPACING } from './theme';
import { Touchable } from './touchable';

export type SegmentOption<Value> = { value: Value; label: string; icon?: LucideIcon };

export type SegmentedControlProps<Value> = {
  /** The accessibility label of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** 'tab' switches between views; 'radio' selects a value. */
  role?: 'radio' | 'tab';
  isDisabled?: boolean;
  /** Set it beside other views in a row: Yoga, unlike CSS, gives growing segments the whole row. */
  hasContentWidth?: boolean;
  style?: StyleProp<ViewStyle>;
};

const TRACK_INSET = 3;

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
  isDisabled,
  hasContentWidth = false,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isTabList = role === 'tab';
  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textMuted';
        return (
          <Touchable
            key={option.label}
            role={role}
            label={option.label}
            {...(isTabList ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            isDisabled={isDisabled && !isSelected}
            onPress={() => {
              if (!isSelected) onChange(option.value);
            }}
            style={[styles.target, !hasContentWidth && styles.growingTarget]}
          >
            <View style={[styles.segment, isTabList && styles.tab, isSelected && styles.selected]}>
              {option.icon && <Icon icon={option.icon} color={color} size={18} />}
              <Text variant="label" color={color} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: TRACK_INSET,
    borderRadius: RADII.control,
    backgroundColor: colors.fill,
  },
  target: { paddingVertical: TRACK_INSET },
  growingTarget: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control - TRACK_INSET,
  },
  tab: { paddingHorizontal: SPACING.md },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: SHADOWS.raised },
}));
