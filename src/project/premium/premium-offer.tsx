import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { FEATURE_DESCRIPTIONS } from './feature-descriptions';
import type { GatedFeature } from './gates';
import { openPaywall } from './open-paywall';
import { PremiumBadge } from './premium-badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon-tile';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

type PremiumOfferProps = {
  feature: GatedFeature;
  title: string;
  message: string;
  /** A preview of what the user would get. It must contain no gated value. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** The card that a screen shows in place of gated content. */
export function PremiumOffer({
  feature,
  title,
  message,
  children,
  style,
}: PremiumOfferProps): ReactElement {
  const { icon, unlockLabel } = FEATURE_DESCRIPTIONS[feature];
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.header}>
        <IconTile icon={icon} tone="accent" />
        <PremiumBadge />
      </View>
      <View style={styles.text}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </View>
      {children}
      <Button icon={LockOpen} label={unlockLabel} onPress={() => openPaywall(feature)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.xl },
  header: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
  text: { gap: SPACING.xs },
});
