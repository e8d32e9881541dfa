import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeroIllustration } from '../../project/illustration/hero-illustration';
import { LawnBackdrop } from '../../project/illustration/lawn-backdrop';
import { Icon } from '../../ui/icon';
import { useIsTabletLayout } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADII, SPACING } from '../../ui/theme';

const HIGHLIGHTS = [
  { icon: PencilRuler, title: 'Draw it', message: 'Any shape, framed as you drag' },
  { icon: ShieldCheck, title: 'Check it', message: 'Find weak points before you dig' },
  { icon: ClipboardList, title: 'Build it', message: 'Lists and plans for the job site' },
];

export function SignInArtwork(): ReactElement {
  const isTablet = useIsTabletLayout();
  return (
    <View style={styles.panel}>
      <LawnBackdrop />
      <HeroIllustration style={[styles.hero, isTablet && styles.tabletHero]} />
      {isTablet && (
        <View style={styles.highlights}>
          {HIGHLIGHTS.map(({ icon, title, message }) => (
            <View key={title} style={styles.highlight}>
              <Icon icon={icon} color="beam" size={24} />
              <Text variant="subheading" style={styles.highlightTitle}>
                {title}
              </Text>
              <Text color="textMuted" align="center">
                {message}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, overflow: 'hidden', borderRadius: RADII.sheet },
  hero: { flexGrow: 1, margin: SPACING.lg },
  tabletHero: { margin: SPACING.xxxl },
  highlights: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    gap: SPACING.xxl,
    margin: SPACING.xxxl,
    marginTop: 0,
  },
  highlight: { flex: 1, maxWidth: 160, alignItems: 'center', gap: SPACING.xs },
  highlightTitle: { marginTop: SPACING.xs },
});
