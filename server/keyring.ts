import { createHmac, hkdfSync } from 'node:crypto';

import { compactDecrypt, CompactEncrypt, errors } from 'jose';

const KEY_LENGTH_BYTES = 32;

export type Keyring = {
  /** Returns an HMAC. An unkeyed hash of a six-digit code could be reversed by enumeration. */
  hashText(text: string): string;
  encryptText(plaintext: string): Promise<string>;
  /** Returns null when `ciphertext` was encrypted under a different secret. */
  decryptText(ciphertext: string): Promise<string | null>;
};

function deriveKey(secret: string, purpose: string): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', secret, '', purpose, KEY_LENGTH_BYTES));
}

export function createKeyring(secret: string): Keyring {
  const hashKey = deriveKey(secret, 'hash');
  const encryptionKey = deriveKey(secret, 'encryption');

  return {
    hashText: (text) => createHmac('sha256', hashKey).update(text).digest('hex'),

    encryptText: (plaintext) =>
      new CompactEncrypt(Buffer.from(plaintext))
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .encrypt(encryptionKey),

    async decryptText(ciphertext) {
      try {
        const { plaintext } = await compactDecrypt(ciphertext, encryptionKey);
        return Buffer.from(plaintext).toString();
      } catch (error) {
        if (error instanceof errors.JWEDecryptionFailed) return null;
        throw error;
      }
    },
  };
}
