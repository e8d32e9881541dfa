import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../ui/button';
import { useIsTabletLayout } from '../../ui/layout';
import { Text } from '../../ui/text';
import { BACKDROP_COLOR, createThemedStyles, RADII, SPACING } from '../../ui/theme';
import { useFocusedInputScroll } from '../../ui/use-focused-input-scroll';
import { WindowModal } from '../../ui/window-modal';

type FormModalProps = {
  title: string;
  onCancel: () => void;
  onSave: () => void;
  /** A `DialogOverlay` above the form. */
  dialog: ReactElement | null;
  children: ReactNode;
};

const CARD_WIDTH = 520;

/** A scrolling form whose actions stay above the keyboard. It fills a phone, and floats on a tablet. */
export function FormModal({
  title,
  onCancel,
  onSave,
  dialog,
  children,
}: FormModalProps): ReactElement {
  const styles = useStyles();
  const scrollProps = useFocusedInputScroll();
  const isTablet = useIsTabletLayout();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const formStyle = isTablet
    ? [styles.card, { marginTop: top + SPACING.xl, marginBottom: bottom + SPACING.xl }]
    : [
        styles.page,
        { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
      ];
  return (
    <WindowModal label={title} onRequestClose={onCancel}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View aria-hidden={dialog !== null} style={formStyle}>
          <View style={styles.header}>
            <Text variant="heading" role="heading" style={styles.title}>
              {title}
            </Text>
            <Button variant="plain" label="Cancel" onPress={onCancel} />
            <Button label="Save" onPress={onSave} />
          </View>
          <ScrollView {...scrollProps} contentContainerStyle={styles.fields}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      {dialog}
    </WindowModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'center', backgroundColor: BACKDROP_COLOR },
  page: { flex: 1, backgroundColor: colors.surface },
  card: {
    flexShrink: 1,
    alignSelf: 'center',
    width: CARD_WIDTH,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADII.sheet,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  title: { flexGrow: 1 },
  fields: { gap: SPACING.md, padding: SPACING.xl },
}));
