import { nativeSha256, promiseWait, type RxStorage } from 'rxdb';
import { getRxStorageDexie } from 'rxdb/plugins/storage-dexie';

import type { KeyValueStore } from '../../src/services/key-value-store';
import type { StorageService } from '../../src/services/storage-service';

const SLOW_QUERY_DELAY_MS = 30_000;

export function createLocalStorageStore(prefix: string): KeyValueStore {
  return {
    get: async (key) => localStorage.getItem(`${prefix}/${key}`),
    set: async (key, value) => localStorage.setItem(`${prefix}/${key}`, value),
    delete: async (key) => localStorage.removeItem(`${prefix}/${key}`),
  };
}

/**
 * IndexedDB storage. `fault` makes it fail to open (`unavailable`), refuse changes to stored
 * projects (`read-only`) or delay the project list (`slow`).
 */
export function createBrowserStorage(fault: string | null): StorageService {
  const indexedDb: RxStorage<unknown, unknown> = getRxStorageDexie();

  const rxStorage: RxStorage<unknown, unknown> = {
    name: indexedDb.name,
    rxdbVersion: indexedDb.rxdbVersion,

    async createStorageInstance(params) {
      if (fault === 'unavailable') throw new Error('storage=unavailable rejects every open');

      const instance = await indexedDb.createStorageInstance(params);
      if (params.collectionName !== 'projects') return instance;

      if (fault === 'slow') {
        const runQuery = instance.query.bind(instance);
        instance.query = (query) => promiseWait(SLOW_QUERY_DELAY_MS).then(() => runQuery(query));
      }
      if (fault === 'read-only') {
        const writeRows = instance.bulkWrite.bind(instance);
        instance.bulkWrite = async (rows, context) => {
          if (rows.some((row) => row.previous)) {
            throw new Error('storage=read-only rejects updates');
          }
          return writeRows(rows, context);
        };
      }
      return instance;
    },
  };
  return { rxStorage, createUuid: () => crypto.randomUUID(), hashText: nativeSha256 };
}
