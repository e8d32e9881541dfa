import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SegmentedControl, type SegmentedControlProps } from './segmented-control';
import { Text } from './text';
import { SPACING } from './theme';
import { useAnnouncement } from './use-announcement';

export type FieldProps = {
  label: string;
  /** Shown below the control while there is no error. */
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
};

/** A control with a label above it and a hint or an error below it. */
export function Field({
  label,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error);
  const message = error ?? hint;
  return (
    <View style={[styles.field, style]}>
      <Text variant="caption" weight="medium">
        {label}
      </Text>
      {children}
      {message !== undefined && (
        <Text
          variant="caption"
          color={error ? 'fail' : 'textMuted'}
          role={error ? 'alert' : undefined}
          aria-live="polite"
        >
          {message}
        </Text>
      )}
    </View>
  );
}

export function SegmentedField<Value>({
  hint,
  error,
  style,
  ...props
}: FieldProps & SegmentedControlProps<Value>): ReactElement {
  return (
    <Field label={props.label} hint={hint} error={error} style={style}>
      <SegmentedControl {...props} />
    </Field>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
