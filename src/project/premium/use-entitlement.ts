import { createContext, use, useCallback, useSyncExternalStore } from 'react';

import type { Entitlement } from './entitlement';
import type { EntitlementController } from './entitlement-controller';

export const EntitlementContext = createContext<EntitlementController | null>(null);

export function useEntitlementController(): EntitlementController {
  const controller = use(EntitlementContext);
  if (!controller) {
    throw new Error('useEntitlementController requires an EntitlementProvider ancestor');
  }
  return controller;
}

export function useEntitlement(): Entitlement {
  const controller = useEntitlementController();
  const subscribeToChanges = useCallback(
    (onChange: () => void) => {
      const subscription = controller.entitlement$.subscribe(onChange);
      return () => subscription.unsubscribe();
    },
    [controller],
  );
  return useSyncExternalStore(subscribeToChanges, () => controller.entitlement);
}
