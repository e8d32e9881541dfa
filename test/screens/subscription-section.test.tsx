import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { renderApp } from './render-app';
import { pressButton } from './user-actions';
import { createMemoryKeyValueStore } from '../../dev/memory-key-value-store';
import { applySubscription, FREE_ENTITLEMENT } from '../../src/project/premium/entitlement';
import { writeCachedEntitlement } from '../../src/project/premium/entitlement-cache';
import {
  createTestSubscription,
  FakeBillingService,
  type FakeBillingOptions,
} from '../fake-billing-service';

async function openAccount(options?: FakeBillingOptions) {
  const billing = new FakeBillingService(options);
  await renderApp({ path: '/account', services: { billing } });
  return billing;
}

async function enterForeground() {
  await act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      listener('active');
    }
  });
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

test('See Premium plans opens the Paywall', async () => {
  await openAccount();
  await pressButton('See Premium plans');
  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
});

test('a cached subscription is shown while the store does not respond', async () => {
  const billing = new FakeBillingService();
  const query = Promise.withResolvers<null>();
  jest.spyOn(billing, 'fetchSubscription').mockReturnValue(query.promise);
  const secureStorage = createMemoryKeyValueStore();
  await writeCachedEntitlement(
    secureStorage,
    applySubscription(FREE_ENTITLEMENT, createTestSubscription(), Date.now()),
  );
  await renderApp({ path: '/account', services: { billing, secureStorage } });
  expect(await screen.findByText('Premium Yearly')).toBeOnTheScreen();
  // Clears the query's timeout, which would outlive the test.
  await act(async () => query.resolve(null));
});

test('entering the foreground queries the store', async () => {
  const billing = await openAccount({ isPremium: true });
  await screen.findByText('Premium Yearly');
  billing.subscription = null;
  await enterForeground();
  expect(await screen.findByText('Premium has ended')).toBeOnTheScreen();
});

test('Manage subscription opens the store page of the product', async () => {
  const billing = await openAccount({ isPremium: true });
  const openSubscriptionSettings = jest.spyOn(billing, 'openSubscriptionSettings');
  await pressButton('Manage subscription');
  expect(openSubscriptionSettings).toHaveBeenCalledWith('deck_premium_yearly');
});

test('an expired subscription offers a renewal', async () => {
  await openAccount({ subscription: createTestSubscription({ expiresAt: Date.now() - 1 }) });
  expect(await screen.findByRole('button', { name: 'Renew Premium' })).toBeOnTheScreen();
});

test.each([
  { options: { restorableSubscription: createTestSubscription() }, expected: 'Premium restored' },
  { options: {}, expected: 'Nothing to restore' },
  { options: { isOffline: true }, expected: 'Store unavailable, try again' },
])('Restore purchases reports "$expected"', async ({ options, expected }) => {
  await openAccount(options);
  await pressButton('Restore purchases');
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
