import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState, type ComponentRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { Field, type FieldProps } from './field';
import { MAX_FONT_SCALE } from './text';
import {
  createThemedStyles,
  FONT_FAMILIES,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
  useColors,
} from './theme';

export type TextInputHandle = ComponentRef<typeof TextInput>;

type InputProps = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  ref?: Ref<TextInputHandle>;
  /** The accessibility label. */
  label: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onBlur?: () => void;
  style?: StyleProp<ViewStyle>;
};

/** A text input without a visible label. */
export function Input({
  label,
  leading,
  trailing,
  isInvalid = false,
  onBlur,
  style,
  ...props
}: InputProps & { isInvalid?: boolean }): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet avoids the keyboard only for its own input component, which has the same props.
  const isInSheet = useBottomSheetInternal(true) !== null;
  const NativeInput = isInSheet ? (BottomSheetTextInput as unknown as typeof TextInput) : TextInput;
  return (
    <View style={[styles.box, style]}>
      {leading}
      <NativeInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={styles.input}
      />
      {trailing}
      <View style={[styles.outline, isFocused && styles.focused, isInvalid && styles.invalid]} />
    </View>
  );
}

export type TextFieldProps = InputProps & FieldProps;

export function TextField({ hint, error, style, ...props }: TextFieldProps): ReactElement {
  return (
    <Field label={props.label} hint={hint} error={error} style={style}>
      <Input {...props} isInvalid={error !== undefined} />
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.fill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 15,
  },
  outline: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADII.control,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.fail },
}));
