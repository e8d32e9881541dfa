import { describeEntitlement } from './describe-entitlement';
import { applySubscription, FREE_ENTITLEMENT } from './entitlement';
import type { StoreSubscription } from '../../services/billing-service';

const NOW = new Date(2027, 2, 1, 12).getTime();
const MARCH_15 = new Date(2027, 2, 15, 12).getTime();
const APRIL_1 = new Date(2027, 3, 1, 12).getTime();

function createEntitlement(status: StoreSubscription['status'], expiresAt: number | null) {
  return applySubscription(
    FREE_ENTITLEMENT,
    { productId: 'deck_premium_monthly', status, expiresAt },
    NOW,
  );
}

test('a renewing subscription shows its plan and renewal date', () => {
  expect(describeEntitlement(createEntitlement('renewing', MARCH_15))).toEqual({
    title: 'Premium Monthly',
    message: 'Renews on Mar 15, 2027.',
  });
});

test('an estimated expiry is not shown as a renewal date', () => {
  expect(describeEntitlement(createEntitlement('renewing', null)).message).toBe(
    'Renews automatically.',
  );
});

test('a canceled subscription shows its last day', () => {
  expect(describeEntitlement(createEntitlement('canceled', MARCH_15)).message).toBe(
    'Won’t renew. Yours until Mar 15, 2027.',
  );
});

test('an expired subscription shows its expiry date', () => {
  const entitlement = applySubscription(createEntitlement('canceled', MARCH_15), null, APRIL_1);
  expect(describeEntitlement(entitlement).title).toBe('Premium ended on Mar 15, 2027');
});

test('a refunded subscription does not show its former expiry date', () => {
  const entitlement = applySubscription(createEntitlement('renewing', MARCH_15), null, NOW);
  expect(describeEntitlement(entitlement).title).toBe('Premium has ended');
});
