import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PropertyBinding } from './use-property';
import type { InputRange } from '../../engine/design/limits';
import { Field } from '../../ui/field';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { createThemedStyles, RADII } from '../../ui/theme';

type StepperProps = PropertyBinding<number> & { label: string; hint: string; range: InputRange };

export function Stepper({ label, hint, range, value, onChange }: StepperProps): ReactElement {
  const styles = useStyles();
  const noun = label.toLowerCase();
  return (
    <Field label={label} hint={hint}>
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          label={`Fewer ${noun}`}
          isDisabled={value <= range.min}
          onPress={() => onChange(value - 1)}
        />
        <Text variant="label" aria-live="polite">
          {value}
        </Text>
        <IconButton
          icon={Plus}
          label={`More ${noun}`}
          isDisabled={value >= range.max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: RADII.control,
    backgroundColor: colors.fill,
  },
}));
