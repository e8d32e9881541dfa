import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { Observable } from 'rxjs';

import { SessionContext } from './session-context';
import { openSession, type SessionController } from './session-controller';
import type { AccountServices } from '../services/account-services';
import { useServices } from '../services/services';

type SessionProviderProps = {
  renderLoading: () => ReactNode;
  renderStorageError: (retry: () => void) => ReactNode;
  children: ReactNode;
};

type LaunchState = SessionController | 'loading' | 'storage_error';

/** Keeps a session open for the duration of a subscription. */
function observeLaunch(services: AccountServices): Observable<LaunchState> {
  return new Observable((subscriber) => {
    openSession(services).then(
      (session) => {
        // Leaving the foreground syncs too, so that the last edit does not wait for the next launch.
        const appStateListener = AppState.addEventListener('change', session.requestSync);
        session.store.subscribe(({ hasStorageError }) => {
          if (hasStorageError) subscriber.next('storage_error');
        });
        subscriber.next(session);
        subscriber.add(() => {
          appStateListener.remove();
          void session.close();
        });
      },
      () => subscriber.next('storage_error'),
    );
  });
}

export function SessionProvider(props: SessionProviderProps): ReactNode {
  const { renderLoading, renderStorageError, children } = props;
  const services = useServices();
  const [launchState, setLaunchState] = useState<LaunchState>('loading');
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const subscription = observeLaunch(services).subscribe(setLaunchState);
    return () => subscription.unsubscribe();
  }, [services, retryCount]);

  function retryLaunch(): void {
    setLaunchState('loading');
    setRetryCount(retryCount + 1);
  }

  if (launchState === 'loading') return renderLoading();
  if (launchState === 'storage_error') return renderStorageError(retryLaunch);
  return <SessionContext value={launchState}>{children}</SessionContext>;
}
