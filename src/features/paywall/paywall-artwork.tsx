import { memo, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { CheckSampleCard, CutListSampleCard, PlanSampleCard } from './sample-cards';
import { HeroIllustration } from '../../project/illustration/hero-illustration';
import { createThemedStyles, SPACING } from '../../ui/theme';

/** Limits the scene's height relative to `width`, which keeps the cards close to the deck. */
const MAX_HEIGHT_RATIO = 0.8;

type PaywallArtworkProps = { width: number; style?: StyleProp<ViewStyle> };

/** A panel with a deck that is surrounded by samples of the premium features. */
export const PaywallArtwork = memo(function PaywallArtwork({
  width,
  style,
}: PaywallArtworkProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.panel, { width }, style]}>
      <View style={[styles.scene, { maxHeight: width * MAX_HEIGHT_RATIO }]}>
        <HeroIllustration style={styles.deck} />
        <View style={styles.checkCard}>
          <CheckSampleCard />
        </View>
        <View style={styles.cutListCard}>
          <CutListSampleCard />
        </View>
        <View style={styles.planCard}>
          <PlanSampleCard />
        </View>
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.sky,
  },
  scene: { flexGrow: 1, width: '100%', maxWidth: 760, minHeight: 120 },
  deck: { position: 'absolute', left: '4%', top: '4%', width: '92%', height: '82%' },
  checkCard: { position: 'absolute', left: 0, top: 0, width: '32%', height: '28%' },
  cutListCard: { position: 'absolute', left: '1%', bottom: 0, width: '32%', height: '38%' },
  planCard: { position: 'absolute', right: 0, bottom: 0, width: '32%', height: '50%' },
}));
