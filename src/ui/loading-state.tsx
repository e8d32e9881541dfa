import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Text } from './text';
import { createThemedStyles, SPACING, useColors } from './theme';

/** Fills its parent with a spinner and `label`. */
export function LoadingState({ label }: { label: string }): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View aria-busy style={styles.container}>
      <ActivityIndicator color={colors.accent} size="large" />
      <Text color="textMuted">{label}</Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    backgroundColor: colors.background,
  },
}));
