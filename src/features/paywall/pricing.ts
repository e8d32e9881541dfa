import { monthsInYear } from 'date-fns/constants';

import {
  MONTHLY_PRODUCT_ID,
  YEARLY_PRODUCT_ID,
  type Price,
  type Prices,
} from '../../services/billing-service';

/** Absorbs floating-point error, so that an exact 20% is not rounded down to 19%. */
const PERCENT_TOLERANCE = 1e-9;

/** Rounds down, so that the saving is never overstated. Returns null below 1%. */
export function getYearlySavingPercent(prices: Prices): number | null {
  const monthlyTotal = prices[MONTHLY_PRODUCT_ID].amount * monthsInYear;
  const savingPercent = Math.floor(
    100 * (1 - prices[YEARLY_PRODUCT_ID].amount / monthlyTotal) + PERCENT_TOLERANCE,
  );
  return savingPercent >= 1 ? savingPercent : null;
}

/** `locale` defaults to the device's. */
export function formatMonthlyEquivalent(yearlyPrice: Price, locale?: string): string {
  const formatter = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency: yearlyPrice.currencyCode,
  });
  return formatter.format(yearlyPrice.amount / monthsInYear);
}
