import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Field } from './field';
import { createThemedStyles, RADII, SPACING } from './theme';
import { Touchable } from './touchable';

export type OptionGridProps<Value extends string | number> = {
  label: string;
  values: readonly Value[];
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
};

type LayoutProps<Value> = {
  columnCount: number;
  renderOption: (value: Value) => ReactNode;
  optionStyle: StyleProp<ViewStyle>;
};

/** A labeled radio group of tiles that show their option. */
export function OptionGrid<Value extends string | number>({
  label,
  values,
  labels,
  value: selectedValue,
  onChange,
  columnCount,
  renderOption,
  optionStyle,
}: OptionGridProps<Value> & LayoutProps<Value>): ReactElement {
  const styles = useStyles();
  // Rounded down to 0.1%, so that a rounding error cannot wrap the last column.
  const cellWidthPercent = Math.floor(1000 / columnCount) / 10;
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {values.map((value) => (
          <View key={value} style={[styles.cell, { width: `${cellWidthPercent}%` }]}>
            <Touchable
              role="radio"
              label={labels[value]}
              aria-checked={value === selectedValue}
              onPress={() => onChange(value)}
              style={[styles.option, optionStyle, value === selectedValue && styles.selected]}
            >
              {renderOption(value)}
            </Touchable>
          </View>
        ))}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
  option: {
    flexGrow: 1,
    borderWidth: 2,
    borderColor: colors.fill,
    borderRadius: RADII.control,
    backgroundColor: colors.fill,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentFill },
}));
