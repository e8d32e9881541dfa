import { useEffect, useState } from 'react';

import { applyStoreTimeout } from '../../project/premium/store-timeout';
import type { Prices } from '../../services/billing-service';
import { useServices } from '../../services/services';

type PricesQuery = {
  /** Null while loading and after a failure. */
  prices: Prices | null;
  hasFailed: boolean;
  reloadPrices: () => void;
};

export function usePrices(): PricesQuery {
  const { billing } = useServices();
  const [result, setResult] = useState<Prices | 'loading' | 'failed'>('loading');

  useEffect(() => {
    if (result !== 'loading') return;
    applyStoreTimeout(billing.fetchPrices()).then(setResult, () => setResult('failed'));
  }, [billing, result]);

  return {
    prices: typeof result === 'string' ? null : result,
    hasFailed: result === 'failed',
    reloadPrices: () => setResult('loading'),
  };
}
