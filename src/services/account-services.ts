import type { AppleSignInService } from './apple-sign-in-service';
import type { AuthService } from './auth-service';
import type { KeyValueStore } from './key-value-store';
import type { NetworkService } from './network-service';
import type { StorageService } from './storage-service';
import type { SyncService } from './sync-service';
import type { Units } from '../engine/units/units';

export type BackendServices = { auth: AuthService; sync: SyncService };

export type AccountServices = BackendServices & {
  storage: StorageService;
  /** Encrypted. On iOS its values can outlive the installation. */
  secureStorage: KeyValueStore;
  /** Not encrypted, and removed with the app. */
  preferences: KeyValueStore;
  appleSignIn: AppleSignInService;
  network: NetworkService;
  /** The unit system of the device's region. */
  localeUnits: Units;
};
