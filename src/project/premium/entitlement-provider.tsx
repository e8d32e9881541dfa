import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { merge, Observable } from 'rxjs';

import { loadEntitlementController, type EntitlementController } from './entitlement-controller';
import { EntitlementContext } from './use-entitlement';
import { useServices } from '../../services/services';

const foreground$ = new Observable<void>((subscriber) => {
  const listener = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') subscriber.next();
  });
  return () => listener.remove();
});

/** Renders `children` once the cache is read, so that a subscriber never sees the free state. */
export function EntitlementProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [controller, setController] = useState<EntitlementController | null>(null);

  useEffect(() => {
    void loadEntitlementController(services).then(setController);
  }, [services]);

  useEffect(() => {
    const subscription = controller?.startRefreshing(
      merge(foreground$, services.network.reconnect$),
    );
    return () => subscription?.unsubscribe();
  }, [controller, services]);

  return controller && <EntitlementContext value={controller}>{children}</EntitlementContext>;
}
