import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type ButtonVariant } from './button';
import { Text } from './text';
import { BACKDROP_COLOR, createThemedStyles, RADII, SHADOWS, SPACING } from './theme';
import { useFocusedInputScroll } from './use-focused-input-scroll';
import { WindowModal } from './window-modal';

type DialogProps = {
  title: string;
  message?: string;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  cancelLabel?: string;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
};

/** The question before a form with typed text closes. */
export const DISCARD_DIALOG_PROPS = {
  title: 'Discard your changes?',
  message: 'What you typed hasn’t been saved.',
  confirmLabel: 'Discard',
  confirmVariant: 'destructive',
  cancelLabel: 'Keep editing',
} as const;

/** A dialog that covers its parent, for use inside a `WindowModal`. */
export function DialogOverlay({
  title,
  message,
  confirmLabel,
  confirmVariant,
  cancelLabel = 'Cancel',
  isBusy,
  onConfirm,
  onCancel,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const scrollProps = useFocusedInputScroll();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      onAccessibilityEscape={onCancel}
      style={styles.backdrop}
    >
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
  );
}

/** A modal question with two answers. It is visible while it is mounted. */
export function Dialog({ onShow, ...props }: DialogProps & { onShow?: () => void }): ReactElement {
  return (
    <WindowModal label={props.title} onRequestClose={props.onCancel} onShow={onShow}>
      <DialogOverlay {...props} />
    </WindowModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: BACKDROP_COLOR },
  viewport: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  dialog: {
    width: '100%',
    maxWidth: 420,
    gap: SPACING.xl,
    padding: SPACING.xxl,
    borderWidth: 1,
    borderRadius: RADII.sheet,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  text: { gap: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACING.md },
  action: { flexGrow: 1, minWidth: 104 },
}));
