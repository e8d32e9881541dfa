import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from './text';
import { createThemedStyles, SPACING } from './theme';

type EmptyStateProps = {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The actions. */
  children?: ReactNode;
};

/** Fills its parent with a centered message, for empty and error states. */
export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      {illustration}
      <View style={styles.text}>
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </View>
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.xxl,
    paddingBottom: 2 * SPACING.xxxl,
  },
  text: { width: '100%', maxWidth: 380, gap: SPACING.sm },
}));
