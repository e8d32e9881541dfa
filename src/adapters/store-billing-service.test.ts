import { ErrorCode } from 'expo-iap';
import { Linking, Platform } from 'react-native';

import { createStoreBillingService } from './store-billing-service';
import {
  createAppleProduct,
  createApplePurchase,
  createAppleSubscription,
  createGoogleProduct,
  createGooglePurchase,
  createNativeError,
  EXPIRES_AT,
  iapNativeModule as native,
  resetIapNativeModule,
} from '../../test/fixtures/iap-native-module';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'com.example.deck' } } }));

const MONTHLY = 'deck_premium_monthly';
const YEARLY = 'deck_premium_yearly';

const isIos = Platform.OS === 'ios';
const createProduct = isIos ? createAppleProduct : createGoogleProduct;
const createPurchase = isIos ? createApplePurchase : createGooglePurchase;
const billing = createStoreBillingService();

/** Makes requestPurchase resolve without a purchase and emit an event afterwards. */
function emitAfterRequest(eventName: 'purchase-updated' | 'purchase-error', payload: unknown) {
  native.requestPurchase.mockImplementation(async () => {
    setTimeout(() => native.emitter.emit(eventName, payload));
    return [];
  });
}

beforeEach(() =>
  resetIapNativeModule([createProduct(MONTHLY, 8.99), createProduct(YEARLY, 54.99)]),
);

test('fetchPrices returns the recurring price of each product', async () => {
  expect(await billing.fetchPrices()).toEqual({
    [MONTHLY]: { displayText: '€8.99', amount: 8.99, currencyCode: 'EUR' },
    [YEARLY]: { displayText: '€54.99', amount: 54.99, currencyCode: 'EUR' },
  });
});

test('fetchPrices rejects when the store omits a product', async () => {
  native.fetchProducts.mockResolvedValue([createProduct(MONTHLY, 8.99)]);
  await expect(billing.fetchPrices()).rejects.toThrow('no subscription deck_premium_yearly');
});

test('fetchSubscription reconnects after a failed connection', async () => {
  native.initConnection.mockRejectedValueOnce(createNativeError(ErrorCode.InitConnection));
  await expect(billing.fetchSubscription()).rejects.toMatchObject({ code: 'init-connection' });
  expect(await billing.fetchSubscription()).toBeNull();
});

test('fetchSubscription rejects when initConnection returns false', async () => {
  native.initConnection.mockResolvedValue(false);
  await expect(billing.fetchSubscription()).rejects.toThrow('initConnection returned false');
});

test('transaction$ emits for a transaction outside a purchase request', () => {
  const listener = jest.fn();
  billing.transaction$.subscribe(listener);
  native.emitter.emit('purchase-updated', createPurchase());
  expect(listener).toHaveBeenCalledTimes(1);
});

describe('purchaseSubscription', () => {
  const expectedSubscription = {
    productId: YEARLY,
    status: 'renewing',
    expiresAt: isIos ? EXPIRES_AT : null,
  };

  test('resolves to the subscription of a purchase event', async () => {
    emitAfterRequest('purchase-updated', createPurchase());
    expect(await billing.purchaseSubscription(YEARLY)).toEqual(expectedSubscription);
  });

  test('resolves to the subscription that the request returns without an event', async () => {
    native.requestPurchase.mockResolvedValue(isIos ? createPurchase() : [createPurchase()]);
    expect(await billing.purchaseSubscription(YEARLY)).toEqual(expectedSubscription);
  });

  test('removes its listeners', async () => {
    emitAfterRequest('purchase-updated', createPurchase());
    await billing.purchaseSubscription(YEARLY);
    expect(native.emitter.eventNames()).toEqual([]);
  });

  test('handles a failure that arrives only as an event', async () => {
    emitAfterRequest('purchase-error', { code: ErrorCode.UserCancelled });
    expect(await billing.purchaseSubscription(YEARLY)).toBe('user_canceled');
  });

  test('handles a failure that arrives as an event and as a rejection', async () => {
    native.requestPurchase.mockImplementation(async () => {
      native.emitter.emit('purchase-error', { code: ErrorCode.UserCancelled });
      throw createNativeError(ErrorCode.UserCancelled);
    });
    expect(await billing.purchaseSubscription(YEARLY)).toBe('user_canceled');
  });

  test.each([
    [ErrorCode.UserCancelled, 'user_canceled'],
    [ErrorCode.AlreadyOwned, 'already_owned'],
    [ErrorCode.PurchaseError, 'payment_failed'],
    [ErrorCode.DeferredPayment, { productId: YEARLY, status: 'pending', expiresAt: null }],
    [ErrorCode.Pending, { productId: YEARLY, status: 'pending', expiresAt: null }],
  ])('maps the error code %s to %j', async (code, expected) => {
    native.requestPurchase.mockRejectedValue(createNativeError(code));
    expect(await billing.purchaseSubscription(YEARLY)).toEqual(expected);
  });

  test.each([
    ErrorCode.NetworkError,
    ErrorCode.ServiceError,
    ErrorCode.ServiceDisconnected,
    ErrorCode.ServiceTimeout,
    ErrorCode.BillingUnavailable,
    ErrorCode.IapNotAvailable,
    ErrorCode.NotPrepared,
    ErrorCode.SkuNotFound,
    ErrorCode.ItemUnavailable,
    ErrorCode.DeveloperError,
  ])('rejects for the error code %s', async (code) => {
    native.requestPurchase.mockRejectedValue(createNativeError(code));
    await expect(billing.purchaseSubscription(YEARLY)).rejects.toMatchObject({ code });
  });
});

function defineAppStoreTests() {
  test('purchaseSubscription requests the product as a subscription', async () => {
    native.requestPurchase.mockResolvedValue(createApplePurchase());
    await billing.purchaseSubscription(YEARLY);
    expect(native.requestPurchase).toHaveBeenCalledWith({
      type: 'subs',
      request: { apple: { sku: YEARLY } },
    });
  });

  test.each([
    { willAutoRenew: true, status: 'renewing' },
    { willAutoRenew: false, status: 'canceled' },
  ])(
    'fetchSubscription maps willAutoRenew $willAutoRenew to $status',
    async ({ willAutoRenew, status }) => {
      native.getActiveSubscriptions.mockResolvedValue([
        createAppleSubscription({ renewalInfoIOS: { willAutoRenew } }),
      ]);
      expect(await billing.fetchSubscription()).toEqual({
        productId: YEARLY,
        status,
        expiresAt: EXPIRES_AT,
      });
    },
  );

  test('fetchSubscription reports the grace period although isActive is false', async () => {
    const renewalInfoIOS = {
      willAutoRenew: true,
      gracePeriodExpirationDate: Date.UTC(2028, 0, 26),
    };
    native.getActiveSubscriptions.mockResolvedValue([
      createAppleSubscription({ isActive: false, renewalInfoIOS }),
    ]);
    expect(await billing.fetchSubscription()).toMatchObject({
      status: 'grace_period',
      expiresAt: Date.UTC(2028, 0, 26),
    });
  });

  test('finishTransactions finishes an unfinished transaction as not consumable', async () => {
    const purchase = createApplePurchase();
    native.getPendingTransactionsIOS.mockResolvedValue([purchase]);
    await billing.finishTransactions();
    expect(native.finishTransaction.mock.calls).toEqual([[purchase, false]]);
  });

  test('restorePurchases synchronizes with the App Store', async () => {
    expect(await billing.restorePurchases()).toBe('completed');
    expect(native.syncIOS).toHaveBeenCalledTimes(1);
  });

  test('restorePurchases maps the error code user-cancelled to user_canceled', async () => {
    native.syncIOS.mockRejectedValue(createNativeError(ErrorCode.UserCancelled));
    expect(await billing.restorePurchases()).toBe('user_canceled');
  });

  test('restorePurchases rejects when the synchronization is incomplete', async () => {
    native.syncIOS.mockResolvedValue(false);
    await expect(billing.restorePurchases()).rejects.toMatchObject({ code: 'sync-error' });
  });

  test('openSubscriptionSettings opens the subscriptions page', async () => {
    await billing.openSubscriptionSettings(YEARLY);
    expect(Linking.openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
  });
}

function defineGooglePlayTests() {
  test('purchaseSubscription passes the offer token of the base plan', async () => {
    native.requestPurchase.mockResolvedValue([createGooglePurchase()]);
    await billing.purchaseSubscription(YEARLY);
    const subscriptionOffers = [{ sku: YEARLY, offerToken: 'deck_premium_yearly-base' }];
    expect(native.requestPurchase).toHaveBeenCalledWith(
      expect.objectContaining({ type: 'subs', skus: [YEARLY], subscriptionOffers }),
    );
  });

  test.each([
    [{ isAutoRenewing: true }, 'renewing'],
    [{ isAutoRenewing: false }, 'canceled'],
    [{ purchaseState: 'pending' }, 'pending'],
    [{ isSuspendedAndroid: true }, 'suspended'],
  ] as const)('fetchSubscription maps %j to %s', async (overrides, status) => {
    native.getAvailableItems.mockResolvedValue([createGooglePurchase(overrides)]);
    expect(await billing.fetchSubscription()).toEqual({
      productId: YEARLY,
      status,
      expiresAt: null,
    });
  });

  test('fetchSubscription prefers an entitled subscription to a suspended one', async () => {
    native.getAvailableItems.mockResolvedValue([
      createGooglePurchase({ productId: MONTHLY, isSuspendedAndroid: true }),
      createGooglePurchase(),
    ]);
    expect(await billing.fetchSubscription()).toMatchObject({ productId: YEARLY });
  });

  test('fetchSubscription ignores an unknown productId', async () => {
    native.getAvailableItems.mockResolvedValue([createGooglePurchase({ productId: 'unknown' })]);
    expect(await billing.fetchSubscription()).toBeNull();
  });

  test('finishTransactions acknowledges only paid, unacknowledged purchases', async () => {
    native.getAvailableItems.mockResolvedValue([
      createGooglePurchase({ purchaseToken: 'pending', purchaseState: 'pending' }),
      createGooglePurchase({ purchaseToken: 'acknowledged', isAcknowledgedAndroid: true }),
      createGooglePurchase({ purchaseToken: 'unacknowledged' }),
    ]);
    await billing.finishTransactions();
    expect(native.acknowledgePurchaseAndroid.mock.calls).toEqual([['unacknowledged']]);
  });

  test('openSubscriptionSettings passes the product and the package name', async () => {
    await billing.openSubscriptionSettings(YEARLY);
    expect(native.deepLinkToSubscriptionsAndroid).toHaveBeenCalledWith({
      skuAndroid: YEARLY,
      packageNameAndroid: 'com.example.deck',
    });
  });
}

if (isIos) describe('App Store', defineAppStoreTests);
else describe('Google Play', defineGooglePlayTests);
