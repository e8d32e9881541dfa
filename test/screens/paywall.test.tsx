import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderApp } from './render-app';
import { pressButton, selectOption } from './user-actions';
import {
  createTestSubscription,
  FakeBillingService,
  type FakeBillingOptions,
} from '../fake-billing-service';

async function openPaywall(options?: FakeBillingOptions) {
  const billing = new FakeBillingService(options);
  await renderApp({ path: '/paywall', services: { billing } });
  return billing;
}

test('the yearly plan is preselected and shows the saving', async () => {
  await openPaywall();
  expect(
    await screen.findByRole('radio', { name: 'Yearly, $59.99 per year, Save 49%' }),
  ).toBeChecked();
});

test('the renewal terms state the price of the selected plan', async () => {
  await openPaywall();
  await screen.findByText('$9.99');
  await selectOption('Plan', 'Monthly, $9.99 per month');
  expect(screen.getByText(/^Renews automatically at \$9\.99 a month\./)).toBeOnTheScreen();
});

test('Subscribe requests the selected plan', async () => {
  const billing = await openPaywall();
  await screen.findByText('$9.99');
  await selectOption('Plan', 'Monthly, $9.99 per month');
  await pressButton('Subscribe');
  await screen.findByText('Welcome to Premium');
  expect(billing.requestedProductIds).toEqual(['deck_premium_monthly']);
});

test('a second press during a purchase sends no second request', async () => {
  const billing = await openPaywall();
  const purchaseSubscription = jest
    .spyOn(billing, 'purchaseSubscription')
    .mockReturnValue(new Promise(() => {}));
  await pressButton('Subscribe');
  await pressButton('Waiting for the store');
  expect(purchaseSubscription).toHaveBeenCalledTimes(1);
});

test('a canceled purchase shows no error', async () => {
  const billing = await openPaywall({ purchaseResult: 'user_canceled' });
  await pressButton('Subscribe');
  await screen.findByRole('button', { name: 'Subscribe' });
  expect(billing.requestedProductIds).toHaveLength(1);
  expect(screen.queryByText(/try again/)).toBeNull();
});

test('a failed payment shows an error', async () => {
  await openPaywall({ purchaseResult: 'payment_failed' });
  await pressButton('Subscribe');
  expect(await screen.findByText('The purchase didn’t go through')).toBeOnTheScreen();
});

test('a pending purchase shows the success state after its approval', async () => {
  const billing = await openPaywall({ purchaseResult: 'pending' });
  await pressButton('Subscribe');
  await screen.findByText('Purchase pending');
  await act(async () => billing.deliverTransaction(createTestSubscription()));
  expect(await screen.findByText('Welcome to Premium')).toBeOnTheScreen();
});

test('an offline purchase shows "Store unavailable, try again"', async () => {
  const billing = await openPaywall();
  await screen.findByText('$59.99');
  billing.isOffline = true;
  await pressButton('Subscribe');
  expect(await screen.findByText('Store unavailable, try again')).toBeOnTheScreen();
});

test('Try again reloads the prices', async () => {
  const billing = await openPaywall({ isOffline: true });
  await screen.findByText('Store unavailable, try again');
  billing.isOffline = false;
  await pressButton('Try again');
  expect(await screen.findByText('$59.99')).toBeOnTheScreen();
});

test('Restore purchases confirms a restored subscription', async () => {
  await openPaywall({ restorableSubscription: createTestSubscription() });
  await pressButton('Restore purchases');
  expect(await screen.findByText('Premium restored')).toBeOnTheScreen();
});

test('Restore purchases without a subscription shows "Nothing to restore"', async () => {
  await openPaywall();
  await pressButton('Restore purchases');
  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});

test.each([
  { status: 'renewing', title: 'You’re already subscribed' },
  { status: 'pending', title: 'Purchase pending' },
  { status: 'suspended', title: 'Premium is on hold' },
] as const)('no plan is offered while a subscription is $status', async ({ status, title }) => {
  await openPaywall({ subscription: createTestSubscription({ status }) });
  await screen.findByText(title);
  expect(screen.queryAllByRole('radio')).toEqual([]);
});

test.each([
  { name: 'Terms of Use', url: 'https://example.com/terms' },
  { name: 'Privacy Policy', url: 'https://example.com/privacy' },
])('$name opens the configured URL', async ({ name, url }) => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  await openPaywall();
  await fireEvent.press(await screen.findByRole('link', { name }));
  expect(Linking.openURL).toHaveBeenLastCalledWith(url);
});

test('an unknown feature parameter shows the general headline', async () => {
  await renderApp({ path: '/paywall?feature=constructor' });
  expect(await screen.findByText('From sketch to build day')).toBeOnTheScreen();
});
