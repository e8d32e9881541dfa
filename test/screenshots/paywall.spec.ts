import { expect, test } from '../browser/fixtures';

type PaywallState = { name: string; billing: string; buttonName?: string; expectedText: string };

const STATES: PaywallState[] = [
  { name: 'loading', billing: 'slow', expectedText: 'Loading prices' },
  { name: 'offers', billing: 'free', expectedText: 'Save 49%' },
  {
    name: 'purchasing',
    billing: 'slow',
    buttonName: 'Subscribe',
    expectedText: 'Waiting for the store',
  },
  {
    name: 'pending',
    billing: 'pending',
    buttonName: 'Subscribe',
    expectedText: 'Purchase pending',
  },
  { name: 'success', billing: 'free', buttonName: 'Subscribe', expectedText: 'Welcome to Premium' },
  {
    name: 'declined',
    billing: 'declined',
    buttonName: 'Subscribe',
    expectedText: 'didn’t go through',
  },
  { name: 'store-unavailable', billing: 'offline', expectedText: 'Store unavailable, try again' },
  {
    name: 'nothing-to-restore',
    billing: 'free',
    buttonName: 'Restore purchases',
    expectedText: 'Nothing to restore',
  },
  { name: 'already-subscribed', billing: 'premium', expectedText: 'already subscribed' },
  { name: 'suspended', billing: 'suspended', expectedText: 'Premium is on hold' },
];

for (const { name, billing, buttonName, expectedText } of STATES) {
  test(`paywall-${name}`, async ({ app, page }) => {
    await app.open({ path: '/paywall', params: { billing } });
    if (buttonName) await app.pressButton(buttonName);
    await expect(page.getByText(expectedText)).toBeVisible();
    await app.capture(`paywall-${name}`);
  });
}
