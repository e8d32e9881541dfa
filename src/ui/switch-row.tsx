import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { Text } from './text';
import { SPACING, useColors } from './theme';
import { Touchable } from './touchable';

const THUMB_COLOR = '#ffffff';

type SwitchRowProps = {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** A labeled switch. The whole row is the touch target and the accessibility element. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text weight="medium">{label}</Text>
        {hint !== undefined && (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        )}
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          thumbColor={THUMB_COLOR}
          trackColor={{ false: colors.textMuted, true: colors.accent }}
          {...{ activeThumbColor: THUMB_COLOR }}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flexGrow: 1, flexShrink: 1 },
  indicator: { pointerEvents: 'none' },
});
