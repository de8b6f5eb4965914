import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Returns the nonce, the ciphertext and the authentication tag, concatenated. */
export function encryptData(key: Buffer, plaintext: Buffer | string): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, key, nonce, { authTagLength: TAG_BYTES });
  return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
}

/** Reverses `encryptData`. Throws if `key` differs or `encryptedData` was modified. */
export function decryptData(key: Buffer, encryptedData: Buffer): Buffer {
  const decipher = createDecipheriv(ALGORITHM, key, encryptedData.subarray(0, NONCE_BYTES), {
    authTagLength: TAG_BYTES,
  });
  decipher.setAuthTag(encryptedData.subarray(-TAG_BYTES));
  return Buffer.concat([decipher.update(encryptedData.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]);
}
