import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { createThemedStyles, RADII, SHADOWS, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

type SnapshotButtonProps = { isCompact: boolean; isBusy: boolean; onPress: () => void };

/** Matches the height of the camera bar. */
const BUTTON_SIZE = 54;

export function SnapshotButton({ isCompact, isBusy, onPress }: SnapshotButtonProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  if (!isCompact) {
    return (
      <Button
        icon={Camera}
        label="Snapshot"
        isBusy={isBusy}
        onPress={onPress}
        style={styles.button}
      />
    );
  }
  return (
    <Touchable
      label="Snapshot"
      aria-busy={isBusy}
      onPress={onPress}
      style={[styles.button, styles.iconButton]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.onAccent} />
      ) : (
        <Icon icon={Camera} color="onAccent" size={24} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: BUTTON_SIZE,
    marginLeft: 'auto',
    borderRadius: RADII.card,
    boxShadow: SHADOWS.floating,
  },
  iconButton: {
    width: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));
