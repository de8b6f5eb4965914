import { computeHash, generateToken } from '../crypto/secrets.ts';
import type { Database } from '../database/create-database.ts';
import { ApiError } from '../http/api-error.ts';

/** The period is outside the Base64url alphabet, so no session token has this prefix. */
export const ATM_CREDENTIAL_PREFIX = 'atm.';

async function storeCredentialHash(database: Database, atmId: string, credentialHash: Buffer | null): Promise<void> {
  await database
    .updateTable('atms')
    .set({ credentialHash })
    .where('id', '=', atmId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `atmId=${atmId} does not exist`));
}

/** Returns a new credential for the machine, which replaces its previous one. Only the hash is stored. */
export async function issueAtmCredential(database: Database, atmId: string): Promise<string> {
  const credential = ATM_CREDENTIAL_PREFIX + generateToken();
  await storeCredentialHash(database, atmId, computeHash(credential));
  return credential;
}

/** Denies the machine's next request and hides it from users, until a new credential is issued. */
export function revokeAtmCredential(database: Database, atmId: string): Promise<void> {
  return storeCredentialHash(database, atmId, null);
}

/** Returns the id of the machine that has `credential`. Throws `invalid_session` if it is unknown or revoked. */
export async function authenticateAtm(database: Database, credential: string): Promise<string> {
  const { id } = await database
    .selectFrom('atms')
    .select('id')
    .where('credentialHash', '=', computeHash(credential))
    .executeTakeFirstOrThrow(() => new ApiError('invalid_session', 'the ATM credential is unknown or revoked'));
  return id;
}
