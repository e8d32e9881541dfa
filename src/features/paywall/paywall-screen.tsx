import { useLocalSearchParams } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BenefitList } from './benefit-list';
import { PaywallButton } from './paywall-button';
import { PaywallLayout } from './paywall-layout';
import { PurchaseForm } from './purchase-form';
import { useCheckout } from './use-checkout';
import { describeEntitlement } from '../../project/premium/describe-entitlement';
import { FEATURE_DESCRIPTIONS } from '../../project/premium/feature-descriptions';
import { GATED_FEATURES } from '../../project/premium/gates';
import { ManageSubscriptionButton } from '../../project/premium/manage-subscription-button';
import { PremiumBadge } from '../../project/premium/premium-badge';
import { useEntitlement } from '../../project/premium/use-entitlement';
import { Badge } from '../../ui/badge';
import { SPACING } from '../../ui/theme';
import { useCloseScreen } from '../../ui/use-close-screen';

export function PaywallScreen(): ReactElement {
  const params = useLocalSearchParams();
  const feature = GATED_FEATURES.find((name) => name === params.feature);
  const closePaywall = useCloseScreen();
  const checkout = useCheckout();
  const entitlement = useEntitlement();
  const [wasInitiallyPremium] = useState(entitlement.isPremium);
  const manageButton = entitlement.productId && (
    <ManageSubscriptionButton productId={entitlement.productId} />
  );

  if (entitlement.isPremium && !checkout.isBusy) {
    const isAlreadySubscribed = wasInitiallyPremium || checkout.status === 'already_owned';
    const successTitle = checkout.status === 'restored' ? 'Premium restored' : 'Welcome to Premium';
    const { title: planTitle, message } = describeEntitlement(entitlement);
    return (
      <PaywallLayout
        badge={<Badge tone="pass" icon={BadgeCheck} label={planTitle} />}
        title={isAlreadySubscribed ? 'You’re already subscribed' : successTitle}
        message={message}
        benefits={<BenefitList firstFeature={feature} isUnlocked />}
        onClose={closePaywall}
      >
        <View style={styles.actions}>
          <PaywallButton label="Continue" onPress={closePaywall} />
          {isAlreadySubscribed && manageButton}
        </View>
      </PaywallLayout>
    );
  }

  // The App Store reports a pending purchase only as the outcome of its request, never in a query.
  const status = checkout.status === 'pending' ? 'pending' : entitlement.status;
  if (status === 'pending' || status === 'suspended') {
    return (
      <PaywallLayout
        badge={
          <Badge
            tone="warn"
            icon={Clock}
            label={status === 'pending' ? 'Waiting for approval' : 'Action needed'}
          />
        }
        {...describeEntitlement({ ...entitlement, status })}
        benefits={<BenefitList firstFeature={feature} />}
        onClose={closePaywall}
      >
        <View style={styles.actions}>
          <PaywallButton label="Keep designing" onPress={closePaywall} />
          {status === 'suspended' && manageButton}
        </View>
      </PaywallLayout>
    );
  }

  return (
    <PaywallLayout
      badge={<PremiumBadge />}
      title={feature ? FEATURE_DESCRIPTIONS[feature].headline : 'From sketch to build day'}
      benefits={<BenefitList firstFeature={feature} />}
      onClose={closePaywall}
    >
      <PurchaseForm checkout={checkout} />
    </PaywallLayout>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.sm, paddingVertical: SPACING.lg } });
