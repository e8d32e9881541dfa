import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Info from 'lucide-react-native/icons/info';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PaywallButton } from './paywall-button';
import { PlanPicker } from './plan-picker';
import type { Checkout, CheckoutStatus } from './use-checkout';
import { usePrices } from './use-prices';
import { LegalLinkRow } from '../../project/legal-link-row';
import {
  NOTHING_TO_RESTORE_TEXT,
  STORE_UNAVAILABLE_TEXT,
} from '../../project/premium/billing-messages';
import { PLAN_LABELS } from '../../project/premium/describe-entitlement';
import { YEARLY_PRODUCT_ID, type Prices, type ProductId } from '../../services/billing-service';
import { Banner } from '../../ui/banner';
import { Text } from '../../ui/text';
import { TextLink } from '../../ui/text-link';
import { SPACING } from '../../ui/theme';

/** 'user_canceled' has no notice: closing the payment sheet is not an error. */
const NOTICES: Partial<Record<CheckoutStatus, ComponentProps<typeof Banner>>> = {
  store_unavailable: { tone: 'warn', icon: CloudOff, ...STORE_UNAVAILABLE_TEXT },
  nothing_to_restore: { tone: 'neutral', icon: Info, ...NOTHING_TO_RESTORE_TEXT },
  payment_failed: {
    tone: 'fail',
    icon: CreditCard,
    title: 'The purchase didn’t go through',
    message: 'Check your payment method and try again.',
  },
  already_owned: {
    tone: 'neutral',
    icon: Info,
    title: 'You already own this plan',
    message: 'Tap Restore purchases to unlock it here.',
  },
};

function getButtonLabel(status: CheckoutStatus, hasPrices: boolean): string {
  if (status === 'purchasing') return 'Waiting for the store';
  if (status === 'restoring') return 'Restoring';
  return hasPrices ? 'Subscribe' : 'Loading prices';
}

function formatRenewalTerms(productId: ProductId, prices: Prices | null): string {
  const { period } = PLAN_LABELS[productId];
  const rate = prices ? `at ${prices[productId].displayText} a ${period}` : `every ${period}`;
  return `Renews automatically ${rate}. Cancel in your store account at least 24 hours before renewal.`;
}

export function PurchaseForm({ checkout }: { checkout: Checkout }): ReactElement {
  const { prices, hasFailed, reloadPrices } = usePrices();
  const [productId, setProductId] = useState<ProductId>(YEARLY_PRODUCT_ID);
  const notice = NOTICES[checkout.status] ?? (hasFailed ? NOTICES.store_unavailable : undefined);

  function retryLoading(): void {
    checkout.resetStatus();
    reloadPrices();
  }

  return (
    <View>
      <View style={styles.form}>
        {!hasFailed && (
          <PlanPicker
            prices={prices}
            value={productId}
            isDisabled={checkout.isBusy}
            onChange={setProductId}
          />
        )}
        {notice && <Banner {...notice} />}
        {hasFailed ? (
          <PaywallButton
            icon={RotateCw}
            label="Try again"
            isBusy={checkout.isBusy}
            onPress={retryLoading}
          />
        ) : (
          <>
            <PaywallButton
              label={getButtonLabel(checkout.status, prices !== null)}
              isBusy={checkout.isBusy || prices === null}
              onPress={() => checkout.purchaseSubscription(productId)}
            />
            <Text variant="caption" color="textMuted" align="center" style={styles.terms}>
              {formatRenewalTerms(productId, prices)}
            </Text>
          </>
        )}
      </View>
      <LegalLinkRow>
        <TextLink
          role="button"
          label="Restore purchases"
          isDisabled={checkout.isBusy}
          onPress={checkout.restorePurchases}
        />
      </LegalLinkRow>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
  terms: { alignSelf: 'center', maxWidth: 400 },
});
