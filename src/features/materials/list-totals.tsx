import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ListTotal } from '../../engine/materials/list-section';
import { useHasLargeText } from '../../ui/layout';
import { Statistic } from '../../ui/statistic';
import { SPACING } from '../../ui/theme';

type ListTotalsProps = { totals: ListTotal[]; style: StyleProp<ViewStyle> };

export function ListTotals({ totals, style }: ListTotalsProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.totals, hasLargeText && styles.largeTextTotals, style]}>
      {totals.map(({ label, value, unit }) => (
        <Statistic key={label} label={label} value={value} unit={unit || undefined} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  largeTextTotals: { columnGap: SPACING.xl },
});
