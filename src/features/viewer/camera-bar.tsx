import Maximize from 'lucide-react-native/icons/maximize';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { CameraCommand } from '../../scene/camera/camera-controller';
import type { CameraPreset } from '../../scene/camera/fit-pose';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import type { SegmentOption } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { createThemedStyles, RADII, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const PRESET_OPTIONS: SegmentOption<CameraPreset>[] = [
  { value: 'corner', label: 'Corner' },
  { value: 'front', label: 'Front' },
  { value: 'side', label: 'Side' },
  { value: 'top', label: 'Top' },
];

/** A narrower window omits the fit button. A preset or a double tap also fits the deck. */
const FIT_BUTTON_MIN_WINDOW_WIDTH = 360;

type CameraBarProps = {
  preset: CameraPreset | null;
  isCompact: boolean;
  onCommand: (command: CameraCommand) => void;
};

/** Unlike in a segmented control, a press on the selected preset applies it again. */
export function CameraBar({ preset, isCompact, onCommand }: CameraBarProps): ReactElement {
  const styles = useStyles();
  const hasFitButton = useWindowDimensions().width >= FIT_BUTTON_MIN_WINDOW_WIDTH;
  return (
    <Card variant="floating" style={styles.bar}>
      <View role="radiogroup" aria-label="Camera" style={styles.presets}>
        {PRESET_OPTIONS.map(({ value, label }) => (
          <Touchable
            key={value}
            role="radio"
            label={label}
            aria-checked={value === preset}
            onPress={() => onCommand({ type: 'preset', preset: value })}
            style={[
              styles.preset,
              isCompact && styles.compactPreset,
              value === preset && styles.selectedPreset,
            ]}
          >
            <Text variant="label" color={value === preset ? 'accent' : 'text'}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
      {hasFitButton && (
        <IconButton
          icon={Maximize}
          label="Fit deck in view"
          onPress={() => onCommand({ type: 'fit' })}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', flexShrink: 1, padding: SPACING.xs },
  presets: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap' },
  preset: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
  },
  compactPreset: { paddingHorizontal: SPACING.sm },
  selectedPreset: { backgroundColor: colors.accentFill },
}));
