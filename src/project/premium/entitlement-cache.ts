import { entitlementSchema, FREE_ENTITLEMENT, type Entitlement } from './entitlement';
import type { KeyValueStore } from '../../services/key-value-store';

const CACHE_KEY = 'entitlement';

/** A missing, unreadable or invalid cache yields FREE_ENTITLEMENT until the store responds. */
export async function readCachedEntitlement(secureStorage: KeyValueStore): Promise<Entitlement> {
  try {
    const text = await secureStorage.get(CACHE_KEY);
    return text === null ? FREE_ENTITLEMENT : entitlementSchema.parse(JSON.parse(text));
  } catch {
    return FREE_ENTITLEMENT;
  }
}

export async function writeCachedEntitlement(
  secureStorage: KeyValueStore,
  entitlement: Entitlement,
): Promise<void> {
  try {
    await secureStorage.set(CACHE_KEY, JSON.stringify(entitlement));
  } catch {
    // A failed write must not fail a paid purchase. The next store query writes again.
  }
}
