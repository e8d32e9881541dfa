export type KeyValueStore = {
  /** A key consists of letters, digits, `.`, `-` and `_`. */
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
  delete: (key: string) => Promise<void>;
};
