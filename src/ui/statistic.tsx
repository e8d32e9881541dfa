import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Text, type TextVariant } from './text';
import type { ColorName } from './theme';

type StatisticProps = {
  label: string;
  value: string;
  unit?: string;
  variant?: TextVariant;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
};

/** A large value below a small label. */
export function Statistic({
  label,
  value,
  unit,
  variant = 'title',
  color,
  style,
}: StatisticProps): ReactElement {
  return (
    <View accessible style={style}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant={variant} color={color}>
        {value}
        {unit !== undefined && (
          <Text color="textMuted" style={{ letterSpacing: 0 }}>{` ${unit}`}</Text>
        )}
      </Text>
    </View>
  );
}
