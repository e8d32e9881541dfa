import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowWarning } from './row-warning';
import type { MaterialRow } from '../../engine/materials/material-sections';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

export function MaterialColumnHeadings(): ReactElement {
  return (
    <View aria-hidden style={styles.row}>
      <Text variant="caption" color="textMuted" style={styles.size}>
        Size
      </Text>
      <Text variant="caption" color="textMuted" align="right" style={styles.quantity}>
        Quantity
      </Text>
      <Text variant="caption" color="textMuted" style={styles.unit}>
        Unit
      </Text>
    </View>
  );
}

export function MaterialTableRow({ row }: { row: MaterialRow }): ReactElement {
  return (
    <View accessible style={styles.row}>
      <View style={styles.item}>
        <Text variant="label">{row.item}</Text>
        <Text variant="caption" color="textMuted">
          {row.note}
        </Text>
        {row.warning !== null && <RowWarning message={row.warning} />}
      </View>
      <Text style={styles.size}>{row.size}</Text>
      <Text variant="subheading" align="right" style={styles.quantity}>
        {row.quantity}
      </Text>
      <Text color="textMuted" style={styles.unit}>
        {row.unit}
      </Text>
    </View>
  );
}

export function MaterialStackedRow({ row }: { row: MaterialRow }): ReactElement {
  return (
    <View accessible style={styles.row}>
      <View style={styles.item}>
        <Text variant="label">{row.item}</Text>
        <Text variant="subheading" weight="regular">
          {row.size}
        </Text>
        <Text variant="caption" color="textMuted">
          {row.note}
        </Text>
        {row.warning !== null && <RowWarning message={row.warning} />}
      </View>
      <View>
        <Text variant="heading" align="right">
          {row.quantity}
        </Text>
        <Text variant="caption" color="textMuted" align="right">
          {row.unit}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  item: { flex: 1, paddingRight: SPACING.md },
  size: { width: 220 },
  quantity: { width: 96 },
  unit: { width: 104, paddingLeft: SPACING.xxl },
});
