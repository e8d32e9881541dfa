import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type ButtonVariant } from './button';
import { Text } from './text';
import { BACKDROP_COLOR, createThemedStyles, RADII, SHADOWS, SPACING } from './theme';
import { useFocusedInputScroll } from './use-focused-input-scroll';

type DialogProps = {
  title: string;
  message?: string;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  cancelLabel?: string;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Called once the dialog is on screen, which is when an input in it can take the focus. */
  onShow?: () => void;
  children?: ReactNode;
};

/** A modal question with two answers. It is visible while it is mounted. */
export function Dialog({
  title,
  message,
  confirmLabel,
  confirmVariant,
  cancelLabel = 'Cancel',
  isBusy,
  onConfirm,
  onCancel,
  onShow,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const scrollProps = useFocusedInputScroll();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onCancel}
      onShow={onShow}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView {...scrollProps} contentContainerStyle={styles.viewport}>
          <View style={[styles.dialog, { marginTop: insets.top, marginBottom: insets.bottom }]}>
            <View style={styles.text}>
              <Text variant="heading" role="heading">
                {title}
              </Text>
              {message !== undefined && <Text color="textMuted">{message}</Text>}
            </View>
            {children}
            <View style={styles.actions}>
              <Button
                variant="secondary"
                label={cancelLabel}
                onPress={onCancel}
                style={styles.action}
              />
              <Button
                variant={confirmVariant}
                label={confirmLabel}
                isBusy={isBusy}
                onPress={onConfirm}
                style={styles.action}
              />
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: BACKDROP_COLOR },
  viewport: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  dialog: {
    width: '100%',
    maxWidth: 420,
    gap: SPACING.xl,
    padding: SPACING.xxl,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  text: { gap: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACING.md },
  action: { flexGrow: 1, minWidth: 104 },
}));
