import { addDays } from 'date-fns/addDays';

import type { BillingService, StoreSubscription } from '../../src/services/billing-service';
import {
  createTestSubscription,
  FakeBillingService,
  type FakeBillingOptions,
} from '../../test/fake-billing-service';

const PRESET_KEY = 'fake-billing/preset';
const SUBSCRIPTION_KEY = 'fake-billing/subscription';
const SLOW_LATENCY_MS = 10_000;

function createSubscriberPreset(
  status: StoreSubscription['status'],
  remainingDayCount: number,
): FakeBillingOptions {
  const expiresAt = addDays(Date.now(), remainingDayCount).getTime();
  return { subscription: createTestSubscription({ status, expiresAt }) };
}

const PRESETS: Record<string, FakeBillingOptions> = {
  free: {},
  premium: { isPremium: true },
  canceled: createSubscriberPreset('canceled', 20),
  grace: createSubscriberPreset('grace_period', 12),
  suspended: createSubscriberPreset('suspended', -3),
  expired: createSubscriberPreset('canceled', -10),
  restorable: { restorableSubscription: createTestSubscription() },
  pending: { purchaseResult: 'pending' },
  declined: { purchaseResult: 'payment_failed' },
  offline: { isOffline: true },
  slow: { latenciesMs: { fetchPrices: SLOW_LATENCY_MS, purchaseSubscription: SLOW_LATENCY_MS } },
};

/**
 * Returns a fake store in the state that `billing=<key of PRESETS>` selects. The preset and any
 * purchase persist across reloads until the parameter names another preset.
 */
export function createBrowserBillingService(params: URLSearchParams): BillingService {
  const storedPresetName = localStorage.getItem(PRESET_KEY);
  const presetName = params.get('billing') ?? storedPresetName;
  if (presetName !== null && presetName !== storedPresetName) {
    localStorage.setItem(PRESET_KEY, presetName);
    localStorage.removeItem(SUBSCRIPTION_KEY);
  }

  const billing = new FakeBillingService(PRESETS[presetName ?? 'free']);
  const storedSubscription = localStorage.getItem(SUBSCRIPTION_KEY);
  if (storedSubscription !== null) billing.subscription = JSON.parse(storedSubscription);
  billing.transaction$.subscribe(() =>
    localStorage.setItem(SUBSCRIPTION_KEY, JSON.stringify(billing.subscription)),
  );
  return billing;
}
