import Constants from 'expo-constants';
import * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import { defer, filter, firstValueFrom, merge, mergeMap, Observable } from 'rxjs';

import { getNativeErrorCode } from './native-error';
import {
  convertAppleSubscription,
  convertPurchase,
  getBaseOffer,
  hasPremiumProductId,
  type StoreOffer,
} from './store-billing-mapping';
import {
  isEntitledStatus,
  MONTHLY_PRODUCT_ID,
  PRODUCT_IDS,
  YEARLY_PRODUCT_ID,
  type BillingService,
  type Prices,
  type ProductId,
  type PurchaseFailure,
  type StoreSubscription,
} from '../services/billing-service';

const transaction$ = new Observable<Iap.Purchase>((subscriber) => {
  const listener = Iap.purchaseUpdatedListener((purchase) => subscriber.next(purchase));
  return () => listener.remove();
});

const purchaseError$ = new Observable<never>((subscriber) => {
  const listener = Iap.purchaseErrorListener((error) => subscriber.error(error));
  return () => listener.remove();
});

/** Precedes every request, since Google Play can disconnect at any time. It is idempotent. */
async function connectToStore(): Promise<void> {
  if (!(await Iap.initConnection())) throw new Error('initConnection returned false');
}

async function fetchOffer(productId: ProductId): Promise<StoreOffer> {
  const products = await Iap.fetchProducts({ skus: [productId], type: 'subs' });
  const product = products?.[0];
  if (product?.type !== 'subs') throw new Error(`The store has no subscription ${productId}`);
  return getBaseOffer(product);
}

async function fetchPrices(): Promise<Prices> {
  await connectToStore();
  const [monthlyOffer, yearlyOffer] = await Promise.all([
    fetchOffer(MONTHLY_PRODUCT_ID),
    fetchOffer(YEARLY_PRODUCT_ID),
  ]);
  return { [MONTHLY_PRODUCT_ID]: monthlyOffer.price, [YEARLY_PRODUCT_ID]: yearlyOffer.price };
}

async function listSubscriptions(): Promise<StoreSubscription[]> {
  if (Platform.OS === 'ios') {
    // getAvailablePurchases omits an App Store subscription during its billing grace period.
    const subscriptions = await Iap.getActiveSubscriptions([...PRODUCT_IDS]);
    return subscriptions.filter(hasPremiumProductId).map(convertAppleSubscription);
  }
  const purchases = await Iap.getAvailablePurchases({ includeSuspendedAndroid: true });
  return purchases.filter(hasPremiumProductId).map(convertPurchase);
}

async function fetchSubscription(): Promise<StoreSubscription | null> {
  await connectToStore();
  const subscriptions = await listSubscriptions();
  return subscriptions.find(({ status }) => isEntitledStatus(status)) ?? subscriptions[0] ?? null;
}

async function listUnfinishedPurchases(): Promise<Iap.Purchase[]> {
  if (Platform.OS === 'ios') return Iap.getPendingTransactionsIOS();
  const purchases: Iap.PurchaseAndroid[] = await Iap.getAvailablePurchases();
  return purchases.filter(
    (purchase) => purchase.purchaseState === 'purchased' && !purchase.isAcknowledgedAndroid,
  );
}

async function finishTransactions(): Promise<void> {
  await connectToStore();
  const purchases = await listUnfinishedPurchases();
  await Promise.all(
    purchases
      .filter(hasPremiumProductId)
      .map((purchase) => Iap.finishTransaction({ purchase, isConsumable: false })),
  );
}

/**
 * Opens the store's payment sheet and waits for its transaction. The listeners deliver the outcome,
 * except for an App Store transaction that was delivered before: only the request returns that one.
 */
async function requestTransaction(productId: ProductId): Promise<StoreSubscription> {
  const { offerToken } = await fetchOffer(productId);
  const subscriptionOffers = offerToken === null ? [] : [{ sku: productId, offerToken }];
  const response$ = defer(() =>
    Iap.requestPurchase({
      type: 'subs',
      request: { apple: { sku: productId }, google: { skus: [productId], subscriptionOffers } },
    }),
  ).pipe(mergeMap((response) => [response ?? []].flat()));

  const purchase = await firstValueFrom(
    merge(transaction$, purchaseError$, response$).pipe(
      filter(hasPremiumProductId),
      filter((candidate) => candidate.productId === productId),
    ),
  );
  return convertPurchase(purchase);
}

async function purchaseSubscription(
  productId: ProductId,
): Promise<StoreSubscription | PurchaseFailure> {
  await connectToStore();
  try {
    return await requestTransaction(productId);
  } catch (error) {
    switch (getNativeErrorCode(error)) {
      case Iap.ErrorCode.UserCancelled:
        return 'user_canceled';
      case Iap.ErrorCode.AlreadyOwned:
        return 'already_owned';
      case Iap.ErrorCode.PurchaseError:
        return 'payment_failed';
      case Iap.ErrorCode.DeferredPayment:
      case Iap.ErrorCode.Pending:
        return { productId, status: 'pending', expiresAt: null };
      default:
        throw error;
    }
  }
}

async function restorePurchases(): Promise<'completed' | 'user_canceled'> {
  await connectToStore();
  try {
    await Iap.restorePurchases();
    return 'completed';
  } catch (error) {
    if (getNativeErrorCode(error) === Iap.ErrorCode.UserCancelled) return 'user_canceled';
    throw error;
  }
}

function openSubscriptionSettings(productId: ProductId): Promise<void> {
  return Iap.deepLinkToSubscriptions({
    skuAndroid: productId,
    packageNameAndroid: Constants.expoConfig?.android?.package,
  });
}

/** Returns the billing service of the App Store or Google Play. */
export function createStoreBillingService(): BillingService {
  return {
    transaction$,
    fetchPrices,
    fetchSubscription,
    finishTransactions,
    purchaseSubscription,
    restorePurchases,
    openSubscriptionSettings,
  };
}
