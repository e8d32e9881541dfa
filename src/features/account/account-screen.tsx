import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AccountActions } from './account-actions';
import { ProfileCard } from './profile-card';
import { SyncCard } from './sync-card';
import { UnitsCard } from './units-card';
import { LegalLinkRow } from '../../project/legal-link-row';
import { SubscriptionSection } from '../../project/premium/subscription-section';
import { useSessionState } from '../../session/session-context';
import { IconButton } from '../../ui/icon-button';
import { useIsWideLayout, usePagePadding, usePageTopPadding } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useCloseScreen } from '../../ui/use-close-screen';

function AccountCards(): ReactElement {
  const isWide = useIsWideLayout();
  const user = useSessionState((state) => state.settings.user);
  const columnStyle = [styles.stack, isWide && styles.column];
  return (
    <View style={[styles.stack, isWide && styles.columns]}>
      <View style={columnStyle}>
        <ProfileCard user={user} />
      </View>
      <View style={columnStyle}>
        <SyncCard />
        <SubscriptionSection />
        <UnitsCard />
        {user && <AccountActions />}
      </View>
    </View>
  );
}

export function AccountScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const padding = usePagePadding();
  const paddingTop = usePageTopPadding();
  const closeScreen = useCloseScreen();

  return (
    <>
      <View style={[styles.header, padding, { paddingTop }]}>
        <IconButton
          icon={ChevronLeft}
          label="Back to Projects"
          variant="filled"
          onPress={closeScreen}
        />
        <Text variant="display" role="heading">
          Account
        </Text>
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.stack,
          padding,
          { paddingBottom: insets.bottom + SPACING.lg },
        ]}
      >
        <AccountCards />
        <LegalLinkRow />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingBottom: SPACING.xl,
  },
  stack: { gap: SPACING.lg },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
