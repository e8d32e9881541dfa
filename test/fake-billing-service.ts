import { addMonths } from 'date-fns/addMonths';
import { Subject } from 'rxjs';

import {
  isEntitledStatus,
  MONTHLY_PRODUCT_ID,
  YEARLY_PRODUCT_ID,
  type BillingService,
  type Prices,
  type ProductId,
  type PurchaseFailure,
  type StoreSubscription,
} from '../src/services/billing-service';

const PERIOD_MONTH_COUNTS = { [MONTHLY_PRODUCT_ID]: 1, [YEARLY_PRODUCT_ID]: 12 };

/** Returns a renewing subscription whose period starts now. */
export function createTestSubscription(
  overrides: Partial<StoreSubscription> = {},
): StoreSubscription {
  const { productId = YEARLY_PRODUCT_ID } = overrides;
  const expiresAt = addMonths(Date.now(), PERIOD_MONTH_COUNTS[productId]).getTime();
  return { productId, status: 'renewing', expiresAt, ...overrides };
}

type RequestName = Exclude<keyof BillingService, 'transaction$'>;

export type FakeBillingOptions = { isPremium?: boolean } & Partial<
  Pick<
    FakeBillingService,
    'subscription' | 'restorableSubscription' | 'purchaseResult' | 'isOffline' | 'latenciesMs'
  >
>;

/** An in-memory app store. A test changes its public fields to simulate the store's events. */
export class FakeBillingService implements BillingService {
  readonly transaction$ = new Subject<void>();
  subscription: StoreSubscription | null = null;
  /** A subscription that the device learns of only through restorePurchases. */
  restorableSubscription: StoreSubscription | null = null;
  purchaseResult: 'renewing' | 'pending' | PurchaseFailure = 'renewing';
  isOffline = false;
  latenciesMs: Partial<Record<RequestName, number>> = {};
  unfinishedTransactionCount = 0;
  /** The argument of each purchaseSubscription call. */
  readonly requestedProductIds: ProductId[] = [];

  constructor({ isPremium = false, ...fields }: FakeBillingOptions = {}) {
    if (isPremium) this.subscription = createTestSubscription();
    Object.assign(this, fields);
  }

  /** Simulates a purchase, a renewal or the approval of a pending purchase. */
  deliverTransaction(subscription: StoreSubscription): void {
    this.subscription = subscription;
    if (isEntitledStatus(subscription.status)) this.unfinishedTransactionCount += 1;
    this.transaction$.next();
  }

  async fetchPrices(): Promise<Prices> {
    await this.simulateRequest('fetchPrices');
    return {
      [MONTHLY_PRODUCT_ID]: { displayText: '$9.99', amount: 9.99, currencyCode: 'USD' },
      [YEARLY_PRODUCT_ID]: { displayText: '$59.99', amount: 59.99, currencyCode: 'USD' },
    };
  }

  async fetchSubscription(): Promise<StoreSubscription | null> {
    const { subscription } = this;
    await this.simulateRequest('fetchSubscription');
    return subscription;
  }

  async finishTransactions(): Promise<void> {
    await this.simulateRequest('finishTransactions');
    this.unfinishedTransactionCount = 0;
  }

  async purchaseSubscription(productId: ProductId): Promise<StoreSubscription | PurchaseFailure> {
    this.requestedProductIds.push(productId);
    await this.simulateRequest('purchaseSubscription');
    const result = this.purchaseResult;
    if (result !== 'renewing' && result !== 'pending') return result;

    const subscription = createTestSubscription({ productId, status: result });
    this.deliverTransaction(subscription);
    return subscription;
  }

  async restorePurchases(): Promise<'completed' | 'user_canceled'> {
    await this.simulateRequest('restorePurchases');
    this.subscription ??= this.restorableSubscription;
    return 'completed';
  }

  async openSubscriptionSettings(_productId: ProductId): Promise<void> {
    await this.simulateRequest('openSubscriptionSettings');
  }

  private async simulateRequest(name: RequestName): Promise<void> {
    const latencyMs = this.latenciesMs[name];
    if (latencyMs) await new Promise((resolve) => setTimeout(resolve, latencyMs));
    if (this.isOffline) throw new Error(`${name} failed because isOffline is true`);
  }
}
