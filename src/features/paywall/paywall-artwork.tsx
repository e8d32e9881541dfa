import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckSampleCard, CutListSampleCard, PlanSampleCard } from './sample-cards';
import { HeroIllustration } from '../../project/illustration/hero-illustration';

/** A deck surrounded by samples of the premium features. It scales to its parent. */
export const PaywallArtwork = memo(function PaywallArtwork({
  maxHeight,
}: {
  maxHeight: number;
}): ReactElement {
  return (
    <View aria-hidden style={[styles.artwork, { maxHeight }]}>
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
  );
});

const styles = StyleSheet.create({
  artwork: { flexGrow: 1, width: '100%', maxWidth: 760, minHeight: 150 },
  deck: { position: 'absolute', left: '4%', top: '4%', width: '92%', height: '82%' },
  checkCard: { position: 'absolute', left: 0, top: 0, width: '32%', height: '28%' },
  cutListCard: { position: 'absolute', left: '1%', bottom: 0, width: '32%', height: '38%' },
  planCard: { position: 'absolute', right: 0, bottom: 0, width: '32%', height: '50%' },
});
