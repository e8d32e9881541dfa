import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PaywallArtwork } from './paywall-artwork';
import { IconButton } from '../../ui/icon-button';
import { useIsShortLayout, useIsWideLayout } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, SHADOWS, SPACING } from '../../ui/theme';

const SPACIOUS_LAYOUT_MIN_SIZE = 700;

type ArtworkPosition = 'top' | 'side' | 'none';

function useArtworkPosition(): ArtworkPosition {
  const { width, height } = useWindowDimensions();
  const isWideLayout = useIsWideLayout();
  const isShortLayout = useIsShortLayout();
  if (isShortLayout) return 'none';
  return isWideLayout && width > height ? 'side' : 'top';
}

type PaywallLayoutProps = {
  badge: ReactNode;
  title: string;
  message?: string;
  benefits: ReactNode;
  onClose: () => void;
  /** The actions. */
  children: ReactNode;
};

export function PaywallLayout({
  badge,
  title,
  message,
  benefits,
  onClose,
  children,
}: PaywallLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const artworkPosition = useArtworkPosition();
  const hasColumns = artworkPosition === 'none';
  const isSpacious = Math.min(width, height) >= SPACIOUS_LAYOUT_MIN_SIZE;

  return (
    <View style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      {artworkPosition === 'side' && <PaywallArtwork width={width / 2} />}
      <View style={styles.pane}>
        <View style={[{ height: insets.top }, artworkPosition === 'top' && styles.skyInset]} />
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.scrollContent, { paddingBottom: insets.bottom }]}
        >
          {artworkPosition === 'top' && <PaywallArtwork width={width} style={styles.topArtwork} />}
          <View
            style={[
              styles.content,
              isSpacious && styles.spaciousContent,
              hasColumns && styles.columns,
            ]}
          >
            <View
              style={[
                styles.summary,
                isSpacious && styles.spaciousSummary,
                hasColumns && styles.column,
              ]}
            >
              <View aria-live="polite" style={styles.header}>
                {badge}
                <Text role="heading" variant={isSpacious ? 'display' : 'title'}>
                  {title}
                </Text>
                {message !== undefined && <Text color="textMuted">{message}</Text>}
              </View>
              {benefits}
            </View>
            <View style={hasColumns && [styles.column, styles.belowCloseButton]}>{children}</View>
          </View>
        </ScrollView>
        <IconButton
          icon={X}
          label="Close"
          onPress={onClose}
          style={[styles.closeButton, { top: insets.top + SPACING.md }]}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.surface },
  pane: { flex: 1 },
  skyInset: { backgroundColor: colors.sky },
  topArtwork: { flexGrow: 1 },
  scrollContent: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  content: {
    width: '100%',
    maxWidth: 740,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.lg,
  },
  spaciousContent: {
    gap: SPACING.xxl,
    paddingHorizontal: SPACING.xxxl + SPACING.xxl,
    paddingTop: SPACING.xxxl,
    paddingBottom: SPACING.xxl,
  },
  summary: { gap: SPACING.lg },
  spaciousSummary: { gap: SPACING.xxl },
  header: { alignItems: 'flex-start', gap: SPACING.sm },
  columns: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', maxWidth: 800 },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  belowCloseButton: { paddingTop: SPACING.xxxl },
  closeButton: {
    position: 'absolute',
    right: SPACING.md,
    backgroundColor: colors.surfaceRaised,
    boxShadow: SHADOWS.raised,
  },
}));
