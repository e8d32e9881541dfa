import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../../ui/layout';
import { OptionGrid, type OptionGridProps } from '../../ui/option-grid';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

type SwatchPickerProps<Value extends string> = OptionGridProps<Value> & {
  colors: Record<Value, string>;
};

export function SwatchPicker<Value extends string>({
  colors,
  ...props
}: SwatchPickerProps<Value>): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <OptionGrid
      {...props}
      columnCount={hasLargeText ? 1 : 2}
      optionStyle={styles.option}
      renderOption={(value) => (
        <>
          <View style={[styles.swatch, { backgroundColor: colors[value] }]} />
          <Text weight="medium" style={styles.label}>
            {props.labels[value]}
          </Text>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.xs,
  },
  swatch: { width: 22, height: 22, borderRadius: 6 },
  label: { flex: 1 },
});
