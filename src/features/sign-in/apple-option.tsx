import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, useColorScheme, View } from 'react-native';

import { requestAppleSession } from './request-apple-session';
import type { Session } from '../../protocol/auth-schema';
import { useServices } from '../../services/services';
import { useDefaultUnits } from '../../session/use-default-units';
import { Text } from '../../ui/text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII, SPACING, useColors } from '../../ui/theme';
import { useAsyncAction } from '../../ui/use-async-action';

type AppleOptionProps = {
  onSession: (session: Session) => Promise<void>;
  onError: (error: unknown) => void;
};

/** A divider and Apple's button, on the devices that offer Sign in with Apple. */
export function AppleOption({ onSession, onError }: AppleOptionProps): ReactElement | null {
  const colors = useColors();
  const styles = useStyles();
  const services = useServices();
  const defaultUnits = useDefaultUnits();
  const isDark = useColorScheme() === 'dark';
  const [isAvailable, setIsAvailable] = useState(false);
  const { appleSignIn } = services;

  useEffect(() => {
    void appleSignIn.isAvailable().then(setIsAvailable);
  }, [appleSignIn]);

  const { runAction: signInWithApple, isRunning } = useAsyncAction(async () => {
    const session = await requestAppleSession(services, defaultUnits);
    if (session) await onSession(session);
  }, onError);

  if (!isAvailable) return null;
  return (
    <>
      <View style={styles.divider}>
        <View style={styles.line} />
        <Text variant="caption" color="textMuted">
          or
        </Text>
        <View style={styles.line} />
      </View>
      {isRunning ? (
        <ActivityIndicator
          aria-label="Signing in"
          color={colors.textMuted}
          style={styles.spinner}
        />
      ) : (
        <appleSignIn.Button
          isOnDarkBackground={isDark}
          height={MIN_TOUCH_SIZE}
          cornerRadius={RADII.control}
          onPress={signInWithApple}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divider: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
  spinner: { height: MIN_TOUCH_SIZE },
}));
