import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';

import { NOTHING_TO_RESTORE_TEXT, STORE_UNAVAILABLE_TEXT } from './billing-messages';
import { describeEntitlement } from './describe-entitlement';
import type { Entitlement } from './entitlement';
import { ManageSubscriptionButton } from './manage-subscription-button';
import { openPaywall } from './open-paywall';
import { useEntitlement, useEntitlementController } from './use-entitlement';
import { Button } from '../../ui/button';
import { StatusCard } from '../../ui/status-card';
import { SPACING, type Tone } from '../../ui/theme';
import { useAsyncAction } from '../../ui/use-async-action';

const STATUS_ICONS: Record<Entitlement['status'], { icon: LucideIcon; tone: Tone }> = {
  free: { icon: Sparkles, tone: 'accent' },
  renewing: { icon: BadgeCheck, tone: 'pass' },
  canceled: { icon: BadgeCheck, tone: 'pass' },
  grace_period: { icon: CreditCard, tone: 'warn' },
  pending: { icon: Clock, tone: 'warn' },
  suspended: { icon: CreditCard, tone: 'warn' },
  expired: { icon: CalendarX, tone: 'neutral' },
};

/** The subscription card of the Account screen. */
export function SubscriptionSection(): ReactElement {
  const controller = useEntitlementController();
  const entitlement = useEntitlement();
  const { productId, status } = entitlement;

  const { runAction: restorePurchases, isRunning: isRestoring } = useAsyncAction(
    async () => {
      const outcome = await controller.restorePurchases();
      if (outcome === 'restored') toast.success('Premium restored');
      if (outcome === 'nothing_to_restore') {
        toast.info(NOTHING_TO_RESTORE_TEXT.title, { description: NOTHING_TO_RESTORE_TEXT.message });
      }
    },
    () => toast.error(STORE_UNAVAILABLE_TEXT.title),
  );

  return (
    <StatusCard {...STATUS_ICONS[status]} {...describeEntitlement(entitlement)}>
      <View style={styles.actions}>
        {productId === null || status === 'expired' ? (
          <Button
            variant="tonal"
            label={status === 'expired' ? 'Renew Premium' : 'See Premium plans'}
            onPress={() => openPaywall()}
            style={styles.action}
          />
        ) : (
          <ManageSubscriptionButton productId={productId} style={styles.action} />
        )}
        <Button
          variant="secondary"
          label="Restore purchases"
          isBusy={isRestoring}
          onPress={restorePurchases}
          style={styles.action}
        />
      </View>
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
