import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { extractCode } from './extract-code';
import { SIGN_IN_CODE_LENGTH } from '../../protocol/auth-schema';
import { Field } from '../../ui/field';
import { Text } from '../../ui/text';
import { createThemedStyles, RADII, SPACING } from '../../ui/theme';

const LABEL = `${SIGN_IN_CODE_LENGTH}-digit code`;

/** iOS delivers no touches, and so no Paste menu, to a view whose opacity is 0.01 or less. */
const MIN_TOUCHABLE_OPACITY = 0.015;

type CodeInputProps = { code: string; error?: string; onChange: (code: string) => void };

/** One cell per digit, under a single invisible input that receives typing, paste and autofill. */
export function CodeInput({ code, error, onChange }: CodeInputProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={LABEL} error={error}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                isFocused && index === code.length && styles.activeCell,
                error !== undefined && styles.invalidCell,
              ]}
            >
              <Text variant="title" weight="semibold">
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={LABEL}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          value={code}
          onChangeText={(text) => onChange(extractCode(code, text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cells: { flexDirection: 'row', gap: SPACING.sm },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 60,
    borderWidth: 2,
    borderColor: colors.fill,
    borderRadius: RADII.control,
    backgroundColor: colors.fill,
  },
  activeCell: { borderColor: colors.accent },
  invalidCell: { borderColor: colors.fail },
  input: { position: 'absolute', inset: 0, color: 'transparent', opacity: MIN_TOUCHABLE_OPACITY },
}));
