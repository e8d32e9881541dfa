import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AccountActions } from './account-actions';
import { GuestCard } from './guest-card';
import { ProfileCard } from './profile-card';
import { SyncCard } from './sync-card';
import { UnitsCard } from './units-card';
import { LegalLinkRow } from '../../project/legal-link-row';
import { SubscriptionSection } from '../../project/premium/subscription-section';
import { useSessionState } from '../../session/session-context';
import { IconButton } from '../../ui/icon-button';
import { useIsTabletLayout, usePagePadding } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

const COLUMN_MAX_WIDTH = 600;

export function AccountScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const padding = usePagePadding();
  const topMargin = useIsTabletLayout() ? SPACING.xxxl : SPACING.lg;
  const user = useSessionState((state) => state.settings.user);

  return (
    <>
      <View style={[padding, { paddingTop: insets.top + topMargin }]}>
        <View style={[styles.column, styles.header]}>
          <IconButton
            icon={ChevronLeft}
            label="Back to Projects"
            variant="filled"
            onPress={() => router.dismissTo('/')}
          />
          <Text variant="display" role="heading">
            Account
          </Text>
        </View>
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[padding, { paddingBottom: insets.bottom + SPACING.lg }]}
      >
        <View style={styles.column}>
          {user ? <ProfileCard user={user} /> : <GuestCard />}
          {user && <SyncCard />}
          <SubscriptionSection />
          <UnitsCard />
          {user && <AccountActions />}
          <LegalLinkRow />
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', gap: SPACING.md, width: '100%', maxWidth: COLUMN_MAX_WIDTH },
  header: { flexDirection: 'row', alignItems: 'center', paddingBottom: SPACING.lg },
});
