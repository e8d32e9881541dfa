import type { RxStorage } from 'rxdb';

/** What the project database needs from the platform. Hermes has no Web Crypto. */
export type StorageService = {
  rxStorage: RxStorage<unknown, unknown>;
  createUuid: () => string;
  /** Returns the hexadecimal SHA-256 digest of `text`. */
  hashText: (text: string) => Promise<string>;
};
