import { millisecondsInDay } from 'date-fns/constants';

import { createTestSubscription } from '../../../test/fake-billing-service';
import { EntitlementHarness } from '../../../test/fixtures/entitlement-harness';
import type { StoreSubscription } from '../../services/billing-service';

const START_TIME = Date.UTC(2027, 0, 10);

function getTimestamp(dayIndex: number): number {
  return START_TIME + dayIndex * millisecondsInDay;
}

async function advanceToDay(dayIndex: number) {
  await jest.advanceTimersByTimeAsync(getTimestamp(dayIndex) - Date.now());
}

/** Launches the app with a subscription that by default expires on day 30. */
async function launchAsSubscriber(overrides: Partial<StoreSubscription> = {}) {
  const subscription = createTestSubscription({ expiresAt: getTimestamp(30), ...overrides });
  const harness = new EntitlementHarness({ subscription });
  return { harness, billing: harness.billing, controller: await harness.launchApp() };
}

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
afterEach(() => jest.useRealTimers());

describe('with a reachable store', () => {
  test('a renewal transaction extends expiresAt', async () => {
    const { billing, controller } = await launchAsSubscriber();
    billing.deliverTransaction(createTestSubscription({ expiresAt: getTimestamp(60) }));
    await jest.advanceTimersByTimeAsync(0);

    expect(controller.entitlement).toMatchObject({ isPremium: true, expiresAt: getTimestamp(60) });
  });

  test('the approval of a pending purchase grants premium', async () => {
    const { billing, controller } = await launchAsSubscriber({ status: 'pending' });
    billing.deliverTransaction(createTestSubscription());
    await jest.advanceTimersByTimeAsync(0);

    expect(controller.entitlement.isPremium).toBe(true);
  });

  test('a declined pending purchase leaves the status free, not expired', async () => {
    const { harness, billing, controller } = await launchAsSubscriber({ status: 'pending' });
    billing.subscription = null;
    await harness.enterForeground();

    expect(controller.entitlement).toMatchObject({ status: 'free', productId: null });
  });

  test('a billing grace period keeps premium after the original expiresAt', async () => {
    const { billing, controller } = await launchAsSubscriber();
    billing.subscription = createTestSubscription({
      status: 'grace_period',
      expiresAt: getTimestamp(46),
    });
    await advanceToDay(45);

    expect(controller.entitlement).toMatchObject({ isPremium: true, status: 'grace_period' });
  });

  test('a suspended subscription grants nothing', async () => {
    const { controller } = await launchAsSubscriber({ status: 'suspended' });

    expect(controller.entitlement).toMatchObject({ isPremium: false, status: 'suspended' });
  });

  test('a canceled subscription stays premium until expiresAt while the app runs', async () => {
    const { controller } = await launchAsSubscriber({
      status: 'canceled',
      expiresAt: getTimestamp(29.5),
    });

    await advanceToDay(29.25);
    expect(controller.entitlement.isPremium).toBe(true);
    await advanceToDay(29.5);
    expect(controller.entitlement).toMatchObject({ isPremium: false, status: 'expired' });
  });

  test('a refund ends premium on foreground, before expiresAt', async () => {
    const { harness, billing, controller } = await launchAsSubscriber();
    billing.subscription = null;
    await harness.enterForeground();

    expect(controller.entitlement).toMatchObject({ isPremium: false, status: 'expired' });
  });

  test('outstanding transactions are finished at launch', async () => {
    const harness = new EntitlementHarness();
    harness.billing.unfinishedTransactionCount = 1;
    await harness.launchApp();

    expect(harness.billing.unfinishedTransactionCount).toBe(0);
  });

  test('outstanding transactions are finished on foreground', async () => {
    const { harness, billing } = await launchAsSubscriber();
    billing.unfinishedTransactionCount = 1;
    await harness.enterForeground();

    expect(billing.unfinishedTransactionCount).toBe(0);
  });

  test('a subscription that renewed while the app was closed is never reported as free', async () => {
    const { harness, billing } = await launchAsSubscriber();
    harness.closeApp();
    await advanceToDay(35);
    billing.subscription = createTestSubscription({ expiresAt: getTimestamp(60) });
    billing.latenciesMs.fetchSubscription = 2000;

    const controller = await harness.launchApp();
    const premiumValues = new Set<boolean>();
    controller.entitlement$.subscribe(({ isPremium }) => premiumValues.add(isPremium));
    await advanceToDay(36);

    expect([...premiumValues]).toEqual([true]);
  });
});

describe('with an unreachable store', () => {
  test('the cached entitlement holds until expiresAt', async () => {
    const { harness, billing } = await launchAsSubscriber();
    billing.isOffline = true;
    const controller = await harness.launchApp();

    await advanceToDay(29.75);
    expect(controller.entitlement.isPremium).toBe(true);
    await advanceToDay(30);
    expect(controller.entitlement).toMatchObject({ isPremium: false, status: 'expired' });
  });

  test('an entitlement without an expiry date holds for 7 days after the last query', async () => {
    const { billing, controller } = await launchAsSubscriber({ expiresAt: null });
    await advanceToDay(3);
    billing.isOffline = true;

    await advanceToDay(9.75);
    expect(controller.entitlement.isPremium).toBe(true);
    await advanceToDay(10);
    expect(controller.entitlement.isPremium).toBe(false);
  });

  test('a cached refund is not undone by a launch', async () => {
    const { harness, billing } = await launchAsSubscriber();
    billing.subscription = null;
    await harness.enterForeground();
    billing.isOffline = true;

    expect((await harness.launchApp()).entitlement.isPremium).toBe(false);
  });

  test('a past expiresAt applies when the query times out after 15 seconds', async () => {
    const { harness, billing } = await launchAsSubscriber();
    harness.closeApp();
    await advanceToDay(35);
    billing.latenciesMs.fetchSubscription = millisecondsInDay;
    const controller = await harness.launchApp();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(controller.entitlement.isPremium).toBe(false);
  });

  test.each(['{', 'null', '{"isPremium":true}'])(
    'the invalid cache %s grants nothing',
    async (text) => {
      const harness = new EntitlementHarness({ isOffline: true });
      await harness.secureStorage.set('entitlement', text);

      expect((await harness.launchApp()).entitlement.isPremium).toBe(false);
    },
  );

  test('a failed cache read does not erase the cache', async () => {
    const { harness, billing } = await launchAsSubscriber();
    billing.isOffline = true;
    jest.spyOn(harness.secureStorage, 'get').mockRejectedValueOnce(new Error('Keychain is locked'));
    await harness.launchApp();

    expect((await harness.launchApp()).entitlement.isPremium).toBe(true);
  });
});
