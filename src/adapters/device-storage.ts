import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import { Storage } from 'expo-sqlite/kv-store';
import { getSQLiteBasicsExpoSQLiteAsync } from 'rxdb/plugins/storage-sqlite';

import type { KeyValueStore } from '../services/key-value-store';
import type { StorageService } from '../services/storage-service';
import { createSqliteStorage } from '../storage/sqlite-storage';

/** A restored backup cannot decrypt these values on another device, as is always so on Android. */
const SECURE_STORE_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

export const deviceStorage: StorageService = {
  rxStorage: createSqliteStorage(getSQLiteBasicsExpoSQLiteAsync(openDatabaseAsync)),
  createUuid: randomUUID,
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};

export const deviceSecureStorage: KeyValueStore = {
  get: (key) => SecureStore.getItemAsync(key, SECURE_STORE_OPTIONS),
  set: (key, value) => SecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
  delete: (key) => SecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
};

export const devicePreferences: KeyValueStore = {
  get: (key) => Storage.getItem(key),
  set: (key, value) => Storage.setItem(key, value),
  delete: (key) => Storage.removeItem(key),
};
