import type { Observable } from 'rxjs';

export const MONTHLY_PRODUCT_ID = 'deck_premium_monthly';
export const YEARLY_PRODUCT_ID = 'deck_premium_yearly';
export const PRODUCT_IDS = [YEARLY_PRODUCT_ID, MONTHLY_PRODUCT_ID] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];

export type Price = {
  /** Formatted by the store for the user's storefront. */
  displayText: string;
  amount: number;
  currencyCode: string;
};

export type Prices = Record<ProductId, Price>;

/** The statuses that grant access until the subscription expires. */
export const ENTITLED_STATUSES = ['renewing', 'canceled', 'grace_period'] as const;

export type EntitledStatus = (typeof ENTITLED_STATUSES)[number];

export type StoreSubscription = {
  productId: ProductId;
  /** 'pending' awaits payment or approval. 'suspended' is paused, or on hold after a failed charge. */
  status: EntitledStatus | 'pending' | 'suspended';
  /** Epoch milliseconds, grace period included. Null on Google Play, which reports no date. */
  expiresAt: number | null;
};

export type PurchaseFailure = 'user_canceled' | 'already_owned' | 'payment_failed';

/** The device's app store. Every method rejects when the store is unavailable. */
export type BillingService = {
  /** Emits for each transaction, including a renewal and an approved pending purchase. */
  transaction$: Observable<unknown>;
  fetchPrices: () => Promise<Prices>;
  /** Resolves to null without a subscription, which includes an expired or refunded one. */
  fetchSubscription: () => Promise<StoreSubscription | null>;
  /** Acknowledges every paid transaction. Google refunds an unacknowledged one after 3 days. */
  finishTransactions: () => Promise<void>;
  purchaseSubscription: (productId: ProductId) => Promise<StoreSubscription | PurchaseFailure>;
  /** Can prompt for the store's password, so only a user action may call it. */
  restorePurchases: () => Promise<'completed' | 'user_canceled'>;
  openSubscriptionSettings: (productId: ProductId) => Promise<void>;
};

export function isEntitledStatus(status: StoreSubscription['status']): status is EntitledStatus {
  return ENTITLED_STATUSES.some((entitledStatus) => entitledStatus === status);
}
