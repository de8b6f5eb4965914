import { decryptData, encryptData } from '@wallet/server/crypto/encryption.ts';
import { computeHash } from '@wallet/server/crypto/secrets.ts';
import pLimit from 'p-limit';
import type { StateStore } from './state-store.ts';

/** Lists that a fake changes in place, with the function that stores them. */
export type EncryptedState<Records> = Records & { saveChanges: () => Promise<void> };

/** The state of a fake shares the product's database, in which no account number or national ID may be readable. */
export async function loadEncryptedState<Records extends object>(
  stateStore: StateStore,
  key: string,
  initialRecords: Records,
): Promise<EncryptedState<Records>> {
  const encryptionKey = computeHash(`fake ${key} state key`);
  const storedState = await stateStore.loadState(key, '');
  const records = storedState
    ? (JSON.parse(decryptData(encryptionKey, Buffer.from(storedState, 'base64')).toString()) as Records)
    : initialRecords;
  const runSerially = pLimit(1);

  async function writeState(): Promise<void> {
    if (stateStore.isPersistent) {
      await stateStore.saveState(key, encryptData(encryptionKey, JSON.stringify(records)).toString('base64'));
    }
  }
  return { ...records, saveChanges: () => runSerially(writeState) };
}
