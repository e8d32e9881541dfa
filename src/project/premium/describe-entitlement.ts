import { format } from 'date-fns/format';

import type { Entitlement } from './entitlement';
import { FREE_PROJECT_LIMIT } from './gates';
import {
  MONTHLY_PRODUCT_ID,
  YEARLY_PRODUCT_ID,
  type ProductId,
} from '../../services/billing-service';

export const PLAN_LABELS: Record<ProductId, { name: string; period: string }> = {
  [MONTHLY_PRODUCT_ID]: { name: 'Monthly', period: 'month' },
  [YEARLY_PRODUCT_ID]: { name: 'Yearly', period: 'year' },
};

type EntitlementDescription = { title: string; message: string };

export function describeEntitlement(entitlement: Entitlement): EntitlementDescription {
  const { productId, status, expiresAt, isExpiryEstimated } = entitlement;
  const title = productId === null ? 'Free plan' : `Premium ${PLAN_LABELS[productId].name}`;
  const date = expiresAt === null || isExpiryEstimated ? null : format(expiresAt, 'MMM d, yyyy');

  switch (status) {
    case 'free':
      return {
        title,
        message: `${FREE_PROJECT_LIMIT} decks, with the structural check and the material list.`,
      };
    case 'renewing':
      return { title, message: date ? `Renews on ${date}.` : 'Renews automatically.' };
    case 'canceled':
      return {
        title,
        message: `Won’t renew. Yours until ${date ?? 'the end of the period you paid for'}.`,
      };
    case 'grace_period':
      return {
        title,
        message: 'Your last payment failed. Update your payment method to keep Premium.',
      };
    case 'pending':
      return {
        title: 'Purchase pending',
        message: 'Premium unlocks as soon as the payment is approved. You can keep designing.',
      };
    case 'suspended':
      return {
        title: 'Premium is on hold',
        message: 'Resume your subscription or update your payment method in the store.',
      };
    case 'expired':
      return {
        title: date ? `Premium ended on ${date}` : 'Premium has ended',
        message: 'You can still open and edit all your decks.',
      };
  }
}
