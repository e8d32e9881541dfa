import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SignInArtwork } from './sign-in-artwork';
import { IconButton } from '../../ui/icon-button';
import { useIsShortLayout } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, SPACING } from '../../ui/theme';
import { useBackHandler } from '../../ui/use-back-handler';
import { useFocusedInputScroll } from '../../ui/use-focused-input-scroll';

const FORM_MAX_WIDTH = 400;

type SignInLayoutProps = {
  title: string;
  message: string;
  onBack?: () => void;
  children: ReactNode;
};

function BackButton({ onBack }: { onBack: () => void }): ReactElement {
  const styles = useStyles();
  useBackHandler(onBack);
  return <IconButton icon={ChevronLeft} label="Back" onPress={onBack} style={styles.backButton} />;
}

/** The artwork is beside the form in landscape. In portrait it is above, and yields to the keyboard. */
export function SignInLayout({
  title,
  message,
  onBack,
  children,
}: SignInLayoutProps): ReactElement {
  const styles = useStyles();
  const scrollProps = useFocusedInputScroll();
  const { width, height } = useWindowDimensions();
  const isShortLayout = useIsShortLayout();
  const isLandscape = width > height;

  const artwork = (
    <View
      style={
        isLandscape
          ? [styles.sideArtwork, isShortLayout && styles.narrowArtwork]
          : styles.topArtwork
      }
    >
      <SignInArtwork />
      {onBack && <BackButton onBack={onBack} />}
    </View>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView style={styles.columns}>
        {isLandscape && artwork}
        <ScrollView
          {...scrollProps}
          style={styles.scrollView}
          contentContainerStyle={styles.scrollContent}
        >
          {!isLandscape && artwork}
          <View style={[styles.form, isShortLayout && styles.shortForm]}>
            <View style={styles.heading}>
              <Text variant="display" role="heading">
                {title}
              </Text>
              <Text color="textMuted">{message}</Text>
            </View>
            {children}
          </View>
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  columns: { flex: 1, flexDirection: 'row' },
  sideArtwork: { flex: 1.15, margin: SPACING.lg, marginRight: 0 },
  topArtwork: { flexGrow: 8, minHeight: 96 },
  scrollView: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: SPACING.xxl, padding: SPACING.lg },
  form: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    width: '100%',
    maxWidth: FORM_MAX_WIDTH,
    paddingHorizontal: SPACING.sm,
  },
  // A wider and denser form keeps Skip in view on a phone in landscape.
  narrowArtwork: { flex: 0.7 },
  shortForm: { gap: SPACING.sm },
  heading: { gap: SPACING.sm, marginBottom: SPACING.xs },
  backButton: {
    position: 'absolute',
    top: SPACING.md,
    left: SPACING.md,
    backgroundColor: colors.surface,
  },
}));
