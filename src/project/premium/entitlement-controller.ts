import { Mutex } from 'async-mutex';
import { millisecondsInDay } from 'date-fns/constants';
import {
  BehaviorSubject,
  merge,
  NEVER,
  startWith,
  switchMap,
  timer,
  type Observable,
  type Subscription,
} from 'rxjs';

import { applyExpiry, applySubscription, type Entitlement } from './entitlement';
import { readCachedEntitlement, writeCachedEntitlement } from './entitlement-cache';
import { applyStoreTimeout } from './store-timeout';
import type { ProductId, PurchaseFailure } from '../../services/billing-service';
import type { Services } from '../../services/services';

type EntitlementServices = Pick<Services, 'billing' | 'secureStorage'>;

export type PurchaseOutcome = 'purchased' | 'pending' | 'suspended' | PurchaseFailure;
export type RestoreOutcome = 'restored' | 'nothing_to_restore' | 'user_canceled';

/** Emits when a premium entitlement expires, or after a day: a 32-bit timer overflows at 25 days. */
function createExpiryTimer({ isPremium, expiresAt }: Entitlement): Observable<unknown> {
  if (!isPremium || expiresAt === null) return NEVER;
  return timer(Math.min(expiresAt - Date.now(), millisecondsInDay));
}

/** Keeps the entitlement equal to the store's state, or to the cache while the store is unavailable. */
export class EntitlementController {
  readonly entitlement$: BehaviorSubject<Entitlement>;
  /** Orders updates, so that a query that started before a purchase cannot overwrite its result. */
  private readonly mutex = new Mutex();

  constructor(
    private readonly services: EntitlementServices,
    cachedEntitlement: Entitlement,
  ) {
    // A past expiresAt applies only after the first query: the subscription has usually renewed.
    this.entitlement$ = new BehaviorSubject(cachedEntitlement);
  }

  get entitlement(): Entitlement {
    return this.entitlement$.value;
  }

  /** Queries the store now, on each transaction, at expiry and whenever `trigger$` emits. */
  startRefreshing(trigger$: Observable<unknown>): Subscription {
    const expiry$ = this.entitlement$.pipe(switchMap(createExpiryTimer));
    return merge(
      this.services.billing.transaction$,
      expiry$,
      trigger$.pipe(startWith(null)),
    ).subscribe(() => {
      // The next refresh retries either request if it fails.
      void Promise.allSettled([this.services.billing.finishTransactions(), this.queryStore()]);
    });
  }

  /** Rejects when the store is unavailable. */
  async purchaseSubscription(
    productId: ProductId,
    userId: string | null,
  ): Promise<PurchaseOutcome> {
    // Google Play bills a second product in parallel with an active, pending or suspended one.
    const { isPremium, status } = await this.queryStore();
    if (isPremium) return 'already_owned';
    if (status === 'pending' || status === 'suspended') return status;

    const result = await this.services.billing.purchaseSubscription(productId);
    if (result === 'already_owned') await this.queryStore();
    if (typeof result === 'string') return result;

    const entitlement = await this.mutex.runExclusive(() =>
      this.saveEntitlement(applySubscription({ ...this.entitlement, userId }, result, Date.now())),
    );
    if (entitlement.isPremium) return 'purchased';
    return entitlement.status === 'pending' ? 'pending' : 'payment_failed';
  }

  /** Rejects when the store is unavailable. */
  async restorePurchases(): Promise<RestoreOutcome> {
    const result = await this.services.billing.restorePurchases();
    if (result === 'user_canceled') return result;

    const { isPremium } = await this.queryStore();
    return isPremium ? 'restored' : 'nothing_to_restore';
  }

  /** Applies the store's state. If the query fails, applies the cached expiresAt and rejects. */
  private queryStore(): Promise<Entitlement> {
    return this.mutex.runExclusive(async () => {
      try {
        const subscription = await applyStoreTimeout(this.services.billing.fetchSubscription());
        return await this.saveEntitlement(
          applySubscription(this.entitlement, subscription, Date.now()),
        );
      } catch (error) {
        const entitlement = applyExpiry(this.entitlement, Date.now());
        // An unchanged value restarts the expiry timer, but must not replace an unread cache.
        if (entitlement === this.entitlement) this.entitlement$.next(entitlement);
        else await this.saveEntitlement(entitlement);
        throw error;
      }
    });
  }

  private async saveEntitlement(entitlement: Entitlement): Promise<Entitlement> {
    this.entitlement$.next(entitlement);
    await writeCachedEntitlement(this.services.secureStorage, entitlement);
    return entitlement;
  }
}

/** Reads the cache only, and does not wait for the store. */
export async function loadEntitlementController(
  services: EntitlementServices,
): Promise<EntitlementController> {
  return new EntitlementController(services, await readCachedEntitlement(services.secureStorage));
}
