import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { TextField, type TextFieldProps, type TextInputHandle } from './text-field';
import { createThemedStyles, RADII, SPACING } from './theme';
import { Touchable } from './touchable';
import { formatExactLength } from '../engine/units/format';
import { parseLength } from '../engine/units/parse-length';
import type { Units } from '../engine/units/units';

const FEET_KEY = { symbol: 'ft', name: 'feet' };
const INCHES_KEY = { symbol: 'in', name: 'inches' };

/** Returns the units that can follow `text`: none unless it ends in a number, and feet only first. */
function listUnitKeys(text: string): (typeof FEET_KEY)[] {
  if (!/[\d¼-¾⅐-⅞]\s*$/.test(text)) return [];
  return /[a-z'’′]/i.test(text) ? [INCHES_KEY] : [FEET_KEY, INCHES_KEY];
}

type LengthFieldProps = Omit<TextFieldProps, 'trailing'> & {
  units: Units;
  value: string;
  onChangeText: (text: string) => void;
};

/**
 * A controlled text field for a length. It shows the parsed value, and in imperial units has keys
 * that insert "ft" and "in". Validate its text with `createLengthSchema`.
 */
export function LengthField({
  ref,
  units,
  value,
  onChangeText,
  hint,
  onBlur,
  ...props
}: LengthFieldProps): ReactElement {
  const styles = useStyles();
  const inputRef = useRef<TextInputHandle>(null);
  useImperativeHandle(ref, () => inputRef.current!, []);
  // With selectTextOnFocus, Android selects the text again when the unit keys resize the input, and
  // the second typed digit would replace the first.
  const [isEdited, setIsEdited] = useState(false);

  // A unit key focuses the input after the render that disables selectTextOnFocus.
  useEffect(() => {
    if (isEdited) inputRef.current?.focus();
  }, [isEdited]);

  function changeText(text: string): void {
    setIsEdited(true);
    onChangeText(text);
  }

  const lengthMm = parseLength(value, units);
  const parsedText = lengthMm === null ? value : formatExactLength(lengthMm, units);

  const unitKeys = listUnitKeys(value).map(({ symbol, name }) => (
    <Touchable
      key={symbol}
      label={`Insert ${name}`}
      onPress={() => changeText(`${value.trimEnd()} ${symbol} `)}
      style={styles.keyTarget}
    >
      <View style={styles.key}>
        <Text variant="label" color="accent">
          {symbol}
        </Text>
      </View>
    </Touchable>
  ));

  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      keyboardType="numbers-and-punctuation"
      returnKeyType="done"
      selectTextOnFocus={!isEdited}
      {...props}
      ref={inputRef}
      value={value}
      onChangeText={changeText}
      onBlur={() => {
        setIsEdited(false);
        onBlur?.();
      }}
      hint={parsedText === value ? hint : `= ${parsedText}`}
      trailing={units === 'imperial' && unitKeys}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  keyTarget: { paddingVertical: SPACING.xs, paddingRight: SPACING.xs },
  key: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control - SPACING.xs,
    backgroundColor: colors.surface,
  },
}));
