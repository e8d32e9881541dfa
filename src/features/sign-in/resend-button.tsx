import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';

import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE } from '../../ui/theme';
import { useAsyncAction } from '../../ui/use-async-action';

const RESEND_DELAY_SECONDS = 30;
const MS_PER_SECOND = 1000;

type ResendButtonProps = { onResend: () => Promise<void>; onError: (error: unknown) => void };

/** Shows a countdown in place of the button after each code. */
export function ResendButton({ onResend, onError }: ResendButtonProps): ReactElement {
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  const isCountingDown = remainingSeconds > 0;

  useEffect(() => {
    if (!isCountingDown) return;
    // Timers pause while the user is in the mail app, so each tick reads the clock.
    const startTimeMs = Date.now();
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - startTimeMs) / MS_PER_SECOND);
      setRemainingSeconds(RESEND_DELAY_SECONDS - elapsedSeconds);
    }, MS_PER_SECOND);
    return () => clearInterval(timer);
  }, [isCountingDown]);

  const { runAction: resendCode, isRunning } = useAsyncAction(async () => {
    await onResend();
    setRemainingSeconds(RESEND_DELAY_SECONDS);
    toast.success('New code sent');
  }, onError);

  if (!isCountingDown) {
    return <Button variant="plain" label="Resend code" isBusy={isRunning} onPress={resendCode} />;
  }
  return (
    <View style={styles.countdown}>
      <Text color="textMuted" align="center" style={styles.countdownText}>
        {`Resend code in 0:${String(remainingSeconds).padStart(2, '0')}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  countdownText: { fontVariant: ['tabular-nums'] },
});
