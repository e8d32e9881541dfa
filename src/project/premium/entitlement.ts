import { millisecondsInWeek } from 'date-fns/constants';
import { z } from 'zod';

import {
  ENTITLED_STATUSES,
  isEntitledStatus,
  PRODUCT_IDS,
  type StoreSubscription,
} from '../../services/billing-service';

/** The lifetime of an entitlement whose store reports no expiry date. Each query renews it. */
const ESTIMATED_LIFETIME_MS = millisecondsInWeek;

export const entitlementSchema = z.object({
  isPremium: z.boolean(),
  source: z.enum(['store', 'none']),
  /** The account that was signed in at the purchase. Access follows the store account instead. */
  userId: z.string().nullable(),
  /** Stays set after the subscription ends. */
  productId: z.enum(PRODUCT_IDS).nullable(),
  status: z.enum([...ENTITLED_STATUSES, 'pending', 'suspended', 'expired', 'free']),
  /** Epoch milliseconds. */
  expiresAt: z.number().nullable(),
  /** True when expiresAt is a cache lifetime and not a date to show. */
  isExpiryEstimated: z.boolean(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = {
  isPremium: false,
  source: 'none',
  userId: null,
  productId: null,
  status: 'free',
  expiresAt: null,
  isExpiryEstimated: false,
};

/** Ends a premium entitlement whose expiresAt is not after `now`. */
export function applyExpiry(entitlement: Entitlement, now: number): Entitlement {
  const { isPremium, expiresAt } = entitlement;
  const hasExpired = isPremium && (expiresAt === null || expiresAt <= now);
  return hasExpired ? { ...entitlement, isPremium: false, status: 'expired' } : entitlement;
}

function revokeEntitlement(entitlement: Entitlement, now: number): Entitlement {
  if (entitlement.status === 'free' || entitlement.status === 'pending') return FREE_ENTITLEMENT;

  // A future expiresAt means a refund, whose date the store does not report.
  const isRefunded = entitlement.expiresAt !== null && entitlement.expiresAt > now;
  const expiresAt = isRefunded ? null : entitlement.expiresAt;
  return { ...entitlement, isPremium: false, status: 'expired', expiresAt };
}

/** Returns the entitlement after a successful store query that returned `subscription`. */
export function applySubscription(
  entitlement: Entitlement,
  subscription: StoreSubscription | null,
  now: number,
): Entitlement {
  if (subscription === null) return revokeEntitlement(entitlement, now);

  const updatedEntitlement: Entitlement = {
    isPremium: isEntitledStatus(subscription.status),
    source: 'store',
    userId: entitlement.userId,
    productId: subscription.productId,
    status: subscription.status,
    expiresAt: subscription.expiresAt ?? now + ESTIMATED_LIFETIME_MS,
    isExpiryEstimated: subscription.expiresAt === null,
  };
  return applyExpiry(updatedEntitlement, now);
}
