import { useState } from 'react';

import type { PurchaseOutcome, RestoreOutcome } from '../../project/premium/entitlement-controller';
import { useEntitlementController } from '../../project/premium/use-entitlement';
import type { ProductId } from '../../services/billing-service';
import { useSessionState } from '../../session/session-context';
import { useAsyncAction } from '../../ui/use-async-action';

type RequestStatus = 'purchasing' | 'restoring';
type RequestOutcome = PurchaseOutcome | RestoreOutcome;

export type CheckoutStatus = 'idle' | RequestStatus | RequestOutcome | 'store_unavailable';

export type Checkout = {
  /** The running request, or the outcome of the last one. */
  status: CheckoutStatus;
  isBusy: boolean;
  purchaseSubscription: (productId: ProductId) => void;
  restorePurchases: () => void;
  resetStatus: () => void;
};

/** Runs one purchase or restore at a time. */
export function useCheckout(): Checkout {
  const controller = useEntitlementController();
  const userId = useSessionState((state) => state.settings.user?.id ?? null);
  const [status, setStatus] = useState<CheckoutStatus>('idle');

  const { runAction: runRequest, isRunning } = useAsyncAction(
    async (requestStatus: RequestStatus, sendRequest: () => Promise<RequestOutcome>) => {
      setStatus(requestStatus);
      setStatus(await sendRequest());
    },
    () => setStatus('store_unavailable'),
  );

  return {
    status,
    isBusy: isRunning,
    purchaseSubscription: (productId) =>
      runRequest('purchasing', () => controller.purchaseSubscription(productId, userId)),
    restorePurchases: () => runRequest('restoring', () => controller.restorePurchases()),
    resetStatus: () => setStatus('idle'),
  };
}
