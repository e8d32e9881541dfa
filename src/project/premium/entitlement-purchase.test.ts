import { createTestSubscription } from '../../../test/fake-billing-service';
import { EntitlementHarness } from '../../../test/fixtures/entitlement-harness';
import { MONTHLY_PRODUCT_ID, YEARLY_PRODUCT_ID } from '../../services/billing-service';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10) }));
afterEach(() => jest.useRealTimers());

describe('purchaseSubscription', () => {
  test('grants the purchased product without a signed-in user', async () => {
    const controller = await new EntitlementHarness().launchApp();

    expect(await controller.purchaseSubscription(MONTHLY_PRODUCT_ID, null)).toBe('purchased');
    expect(controller.entitlement).toEqual({
      isPremium: true,
      source: 'store',
      userId: null,
      productId: 'deck_premium_monthly',
      status: 'renewing',
      expiresAt: new Date(2027, 1, 10).getTime(),
      isExpiryEstimated: false,
    });
  });

  test('records the userId of a signed-in buyer', async () => {
    const harness = new EntitlementHarness();
    const controller = await harness.launchApp();
    await controller.purchaseSubscription(MONTHLY_PRODUCT_ID, 'user-1');
    await harness.enterForeground();

    expect(controller.entitlement.userId).toBe('user-1');
  });

  test('finishes the transaction', async () => {
    const harness = new EntitlementHarness();
    const controller = await harness.launchApp();
    await controller.purchaseSubscription(MONTHLY_PRODUCT_ID, null);

    expect(harness.billing.unfinishedTransactionCount).toBe(0);
  });

  test('grants a paid purchase when finishTransactions fails', async () => {
    const harness = new EntitlementHarness();
    jest.spyOn(harness.billing, 'finishTransactions').mockRejectedValue(new Error('service-error'));
    const controller = await harness.launchApp();

    expect(await controller.purchaseSubscription(MONTHLY_PRODUCT_ID, null)).toBe('purchased');
  });

  test('grants a paid purchase when the cache write fails', async () => {
    const harness = new EntitlementHarness();
    jest.spyOn(harness.secureStorage, 'set').mockRejectedValue(new Error('Keychain is locked'));
    const controller = await harness.launchApp();

    expect(await controller.purchaseSubscription(MONTHLY_PRODUCT_ID, null)).toBe('purchased');
  });

  test('is not overwritten by an empty query that started during the payment', async () => {
    const harness = new EntitlementHarness({ latenciesMs: { purchaseSubscription: 1000 } });
    const controller = await harness.launchApp();
    void controller.purchaseSubscription(MONTHLY_PRODUCT_ID, null);
    await jest.advanceTimersByTimeAsync(500);

    harness.billing.latenciesMs.fetchSubscription = 5000;
    await harness.enterForeground();
    harness.billing.latenciesMs.fetchSubscription = 0;
    await jest.advanceTimersByTimeAsync(6000);

    expect(controller.entitlement.isPremium).toBe(true);
  });

  test.each(['user_canceled', 'payment_failed', 'pending'] as const)(
    'grants nothing for the result %s',
    async (purchaseResult) => {
      const controller = await new EntitlementHarness({ purchaseResult }).launchApp();

      expect(await controller.purchaseSubscription(MONTHLY_PRODUCT_ID, null)).toBe(purchaseResult);
      expect(controller.entitlement.isPremium).toBe(false);
    },
  );

  test('grants nothing for a transaction that has already expired', async () => {
    const harness = new EntitlementHarness();
    const expiredSubscription = createTestSubscription({ expiresAt: Date.now() - 1 });
    jest.spyOn(harness.billing, 'purchaseSubscription').mockResolvedValue(expiredSubscription);
    const controller = await harness.launchApp();

    expect(await controller.purchaseSubscription(YEARLY_PRODUCT_ID, null)).toBe('payment_failed');
  });

  test('grants the existing subscription when the store reports already_owned', async () => {
    const harness = new EntitlementHarness();
    jest.spyOn(harness.billing, 'purchaseSubscription').mockImplementation(async () => {
      harness.billing.subscription = createTestSubscription();
      return 'already_owned';
    });
    const controller = await harness.launchApp();

    expect(await controller.purchaseSubscription(YEARLY_PRODUCT_ID, null)).toBe('already_owned');
    expect(controller.entitlement.isPremium).toBe(true);
  });

  test.each([
    { status: 'renewing', expected: 'already_owned' },
    { status: 'canceled', expected: 'already_owned' },
    { status: 'grace_period', expected: 'already_owned' },
    { status: 'pending', expected: 'pending' },
    { status: 'suspended', expected: 'suspended' },
  ] as const)(
    'does not request a second plan while the first is $status',
    async ({ status, expected }) => {
      const harness = new EntitlementHarness();
      const controller = await harness.launchApp();
      // Another device subscribes after the launch, so the controller does not know of it yet.
      harness.billing.subscription = createTestSubscription({
        productId: YEARLY_PRODUCT_ID,
        status,
      });

      expect(await controller.purchaseSubscription(MONTHLY_PRODUCT_ID, null)).toBe(expected);
      expect(harness.billing.requestedProductIds).toEqual([]);
    },
  );

  test('rejects without a purchase request when the store is unavailable', async () => {
    const harness = new EntitlementHarness({ isOffline: true });
    const controller = await harness.launchApp();

    await expect(controller.purchaseSubscription(MONTHLY_PRODUCT_ID, null)).rejects.toThrow(
      'isOffline',
    );
    expect(harness.billing.requestedProductIds).toEqual([]);
  });
});

describe('restorePurchases', () => {
  test('grants a subscription of the store account', async () => {
    const controller = await new EntitlementHarness({
      restorableSubscription: createTestSubscription(),
    }).launchApp();

    expect(await controller.restorePurchases()).toBe('restored');
    expect(controller.entitlement.isPremium).toBe(true);
  });

  test('returns nothing_to_restore without a subscription', async () => {
    const controller = await new EntitlementHarness().launchApp();

    expect(await controller.restorePurchases()).toBe('nothing_to_restore');
  });

  test('returns user_canceled when the password prompt is dismissed', async () => {
    const harness = new EntitlementHarness();
    jest.spyOn(harness.billing, 'restorePurchases').mockResolvedValue('user_canceled');
    const controller = await harness.launchApp();

    expect(await controller.restorePurchases()).toBe('user_canceled');
  });

  test('rejects when the store is unavailable', async () => {
    const controller = await new EntitlementHarness({ isOffline: true }).launchApp();

    await expect(controller.restorePurchases()).rejects.toThrow('isOffline');
  });
});
