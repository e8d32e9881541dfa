import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { GestureResponderEvent, StyleProp, ViewStyle } from 'react-native';

import { Icon } from './icon';
import { createThemedStyles, RADII } from './theme';
import { Touchable } from './touchable';

type IconButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress: (event: GestureResponderEvent) => void;
  variant?: 'plain' | 'filled';
  /** When defined, the button is a switch with this state. */
  isChecked?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  variant = 'plain',
  isChecked,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-checked={isChecked}
      style={[styles.button, variant === 'filled' && styles.filled, style]}
    >
      <Icon icon={icon} size={22} color={isChecked ? 'accent' : 'text'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  filled: { backgroundColor: colors.fill },
}));
