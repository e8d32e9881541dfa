import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { createThemedStyles, MIN_TOUCH_SIZE, SPACING } from './theme';

type ListRowProps = {
  label: string;
  value?: string;
  hasDivider?: boolean;
  /** A control or badge after `value`. */
  children?: ReactNode;
};

/** A label and its value, below a divider. */
export function ListRow({ label, value, hasDivider = true, children }: ListRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible={!children} style={[styles.row, hasDivider && styles.divider]}>
      <Text color="textMuted" style={styles.label}>
        {label}
      </Text>
      <Text weight="medium" align="right" style={styles.value}>
        {value}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.sm,
  },
  divider: { borderTopWidth: 1, borderColor: colors.border },
  label: { maxWidth: '55%' },
  value: { flex: 1 },
}));
