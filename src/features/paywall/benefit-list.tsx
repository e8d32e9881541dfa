import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FEATURE_DESCRIPTIONS } from '../../project/premium/feature-descriptions';
import { GATED_FEATURES, type GatedFeature } from '../../project/premium/gates';
import { IconTile } from '../../ui/icon-tile';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

const ICON_TILE_SIZE = 36;

type BenefitListProps = { firstFeature?: GatedFeature; isUnlocked?: boolean };

export function BenefitList({
  firstFeature = GATED_FEATURES[0],
  isUnlocked = false,
}: BenefitListProps): ReactElement {
  const features = [firstFeature, ...GATED_FEATURES.filter((feature) => feature !== firstFeature)];
  return (
    <View style={styles.list}>
      {features.map((feature) => {
        const { icon, name, benefit } = FEATURE_DESCRIPTIONS[feature];
        return (
          <View key={feature} accessible style={styles.row}>
            <IconTile
              icon={isUnlocked ? Check : icon}
              tone={isUnlocked ? 'pass' : 'accent'}
              size={ICON_TILE_SIZE}
            />
            <View style={styles.text}>
              <Text variant="label">{name}</Text>
              <Text variant="caption" color="textMuted">
                {benefit}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  // The basis gives two columns on a tablet in portrait, and one elsewhere.
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 280,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: { flex: 1 },
});
