import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeroIllustration } from '../../project/illustration/hero-illustration';
import { LawnBackdrop } from '../../project/illustration/lawn-backdrop';
import { SYNC_DESCRIPTIONS } from '../../session/sync-descriptions';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

export function GuestCard(): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.artwork}>
        <LawnBackdrop />
        <HeroIllustration style={styles.hero} />
      </View>
      <View style={styles.body}>
        <View>
          <Text variant="subheading">Your decks are only on this device</Text>
          <Text color="textMuted">{SYNC_DESCRIPTIONS.off.message}</Text>
        </View>
        <Button label="Sign in" onPress={() => router.navigate('/sign-in')} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  artwork: { aspectRatio: 2 },
  hero: { flex: 1, margin: SPACING.lg },
  body: { gap: SPACING.lg, padding: SPACING.lg },
});
