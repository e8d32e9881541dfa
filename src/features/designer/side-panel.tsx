import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CheckCard } from './check-card';
import { DeckStatistics } from './deck-statistics';
import { StructureSummary } from './structure-summary';
import { SIDE_PANEL_WIDTH } from '../../ui/layout';
import { createThemedStyles, SPACING } from '../../ui/theme';

/** `header` stays in view while the rest scrolls. */
export function SidePanel({ header }: { header?: ReactNode }): ReactElement {
  const styles = useStyles();
  const { right, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.panel, { width: SIDE_PANEL_WIDTH + right, paddingRight: right }]}>
      {header && <View style={styles.header}>{header}</View>}
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: SPACING.xl + bottom }]}>
        <DeckStatistics />
        <CheckCard />
        <StructureSummary />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { borderLeftWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  header: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.xs },
  content: { gap: SPACING.lg, padding: SPACING.xl },
}));
