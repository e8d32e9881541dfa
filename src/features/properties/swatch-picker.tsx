import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { OptionGrid, type OptionGridProps } from '../../ui/option-grid';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

const TWO_COLUMN_MAX_FONT_SCALE = 1.2;

type SwatchPickerProps<Value extends string> = OptionGridProps<Value> & {
  colors: Record<Value, string>;
};

export function SwatchPicker<Value extends string>({
  colors,
  ...props
}: SwatchPickerProps<Value>): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <OptionGrid
      {...props}
      columnCount={fontScale > TWO_COLUMN_MAX_FONT_SCALE ? 1 : 2}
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
