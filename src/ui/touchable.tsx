import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from './theme';

type TouchableProps = Omit<PressableProps, 'style' | 'disabled'> & {
  /** The accessibility label. */
  label: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a role, a label, the minimum size, pressed and disabled states. */
export function Touchable({
  label,
  isDisabled = false,
  style,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      {...props}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.35 },
});
