import { formatMonthlyEquivalent, getYearlySavingPercent } from './pricing';
import type { Price } from '../../services/billing-service';

function createPrice(amount: number, currencyCode = 'USD'): Price {
  return { displayText: `${amount} ${currencyCode}`, amount, currencyCode };
}

test.each([
  { monthlyAmount: 9.99, yearlyAmount: 59.99, expected: 49 },
  { monthlyAmount: 10, yearlyAmount: 96, expected: 20 },
  { monthlyAmount: 1500, yearlyAmount: 9000, expected: 50 },
  { monthlyAmount: 5, yearlyAmount: 59.99, expected: null },
  { monthlyAmount: 5, yearlyAmount: 70, expected: null },
  { monthlyAmount: 0, yearlyAmount: 0, expected: null },
])(
  'getYearlySavingPercent returns $expected for $monthlyAmount monthly and $yearlyAmount yearly',
  ({ monthlyAmount, yearlyAmount, expected }) => {
    const prices = {
      deck_premium_monthly: createPrice(monthlyAmount),
      deck_premium_yearly: createPrice(yearlyAmount),
    };
    expect(getYearlySavingPercent(prices)).toBe(expected);
  },
);

test.each([
  { amount: 59.99, currencyCode: 'USD', locale: 'en-US', expected: '$5.00' },
  { amount: 69.99, currencyCode: 'EUR', locale: 'de-DE', expected: '5,83\u00a0€' },
  { amount: 9000, currencyCode: 'JPY', locale: 'en-US', expected: '¥750' },
])(
  'formatMonthlyEquivalent returns $expected for $amount $currencyCode in $locale',
  ({ amount, currencyCode, locale, expected }) => {
    expect(formatMonthlyEquivalent(createPrice(amount, currencyCode), locale)).toBe(expected);
  },
);
