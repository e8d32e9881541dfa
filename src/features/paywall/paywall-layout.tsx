import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PaywallArtwork } from './paywall-artwork';
import { IconButton } from '../../ui/icon-button';
import { useIsShortLayout, useIsWideLayout } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, RADII, SHADOWS, SPACING } from '../../ui/theme';

const CONTENT_MAX_WIDTH = 480;
const SPACIOUS_LAYOUT_MIN_SIZE = 700;
/** The artwork's largest height, as a fraction of the width of its panel. */
const ARTWORK_MAX_HEIGHT_RATIO = 0.85;

type PaywallLayoutProps = {
  badge: ReactNode;
  title: string;
  message?: string;
  onClose: () => void;
  children: ReactNode;
};

/** Places the artwork beside the content in landscape and above it in portrait. */
export function PaywallLayout({
  badge,
  title,
  message,
  onClose,
  children,
}: PaywallLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isWideLayout = useIsWideLayout();
  const isShortLayout = useIsShortLayout();
  const isSideBySide = width > height && (isWideLayout || isShortLayout);
  const isSpacious = Math.min(width, height) >= SPACIOUS_LAYOUT_MIN_SIZE;

  const artworkPanel = (
    <View
      style={[
        styles.artworkPanel,
        isSideBySide && styles.sideArtworkPanel,
        { paddingTop: insets.top + SPACING.sm, paddingLeft: insets.left + SPACING.md },
      ]}
    >
      <PaywallArtwork maxHeight={(isSideBySide ? width / 2 : width) * ARTWORK_MAX_HEIGHT_RATIO} />
    </View>
  );

  return (
    <View style={styles.screen}>
      {isSideBySide && artworkPanel}
      <ScrollView
        style={styles.scrollView}
        contentContainerStyle={[
          styles.scrollContent,
          { paddingBottom: insets.bottom, paddingRight: insets.right },
          isSideBySide && { paddingTop: insets.top },
        ]}
        alwaysBounceVertical={false}
      >
        {!isSideBySide && artworkPanel}
        <View style={[styles.content, isSpacious && styles.spaciousContent]}>
          <View aria-live="polite" style={styles.header}>
            {badge}
            <Text role="heading" variant={isSpacious ? 'display' : 'title'}>
              {title}
            </Text>
            {message !== undefined && <Text color="textMuted">{message}</Text>}
          </View>
          {children}
        </View>
      </ScrollView>
      <IconButton
        icon={X}
        label="Close"
        onPress={onClose}
        style={[
          styles.closeButton,
          { top: insets.top + SPACING.md, right: insets.right + SPACING.md },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.surface },
  artworkPanel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingRight: SPACING.md,
    paddingBottom: SPACING.sm,
    backgroundColor: colors.sky,
  },
  sideArtworkPanel: { flexBasis: 0, flexGrow: 1.1 },
  scrollView: { flex: 1 },
  scrollContent: { flexGrow: 1, justifyContent: 'center' },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.lg,
  },
  spaciousContent: { gap: SPACING.xxl, paddingTop: SPACING.xxxl, paddingBottom: SPACING.xxl },
  header: { alignItems: 'flex-start', gap: SPACING.sm },
  closeButton: {
    position: 'absolute',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceRaised,
    boxShadow: SHADOWS.raised,
  },
}));
