import { getLocales } from 'expo-localization';
import { addNetworkStateListener } from 'expo-network';
import { Observable } from 'rxjs';

import { deviceAppleSignIn } from './device-apple-sign-in';
import { devicePreferences, deviceSecureStorage, deviceStorage } from './device-storage';
import { createHttpBackendServices } from './http-backend-services';
import type { AccountServices } from '../services/account-services';

const reconnect$ = new Observable<void>((subscriber) => {
  const listener = addNetworkStateListener(({ isConnected }) => {
    if (isConnected) subscriber.next();
  });
  return () => listener.remove();
});

export function createDeviceAccountServices(serverUrl: string): AccountServices {
  return {
    ...createHttpBackendServices(serverUrl),
    storage: deviceStorage,
    secureStorage: deviceSecureStorage,
    preferences: devicePreferences,
    appleSignIn: deviceAppleSignIn,
    network: { reconnect$ },
    localeUnits: getLocales()[0].measurementSystem === 'us' ? 'imperial' : 'metric',
  };
}
