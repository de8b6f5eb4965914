import type { KycStatus } from '@wallet/domain';
import { addHours } from 'date-fns/addHours';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../context.ts';
import { computeHash, computeHmac, generateToken } from '../crypto/secrets.ts';
import { batchReads, matchRowsToKeys } from '../database/batching.ts';
import type { Database } from '../database/create-database.ts';
import { preparedSql } from '../database/prepared-statements.ts';
import { ApiError } from '../http/api-error.ts';

const SESSION_LIFETIME_HOURS = 30 * 24;

/**
 * `newUser`: the account has no PIN yet. `lockedUser`: the session has passed only the sign-in code.
 * `user`: the session has also passed the PIN. `cashier`: the session works for a business and has no wallet access.
 */
export const SESSION_ROLES = ['newUser', 'lockedUser', 'user', 'cashier'] as const;
export type SessionRole = (typeof SESSION_ROLES)[number];

export interface Session {
  id: string;
  role: SessionRole;
  token: string;
  userId: string;
  personalWalletId: string;
  /** The terminal that a cashier has opened. `requireSeller` checks that it is still active. */
  terminalId: string | null;
  kycStatus: KycStatus;
  paymentsBlockedUntil: Date | null;
  hasPin: boolean;
  pinVerifier: Buffer | null;
  biometricTokenHash: Buffer | null;
}

/** Creates a session that has not passed the PIN, and returns its token. Only the token's hash is stored. */
export async function createSession(
  database: Database,
  userId: string,
  now: Date,
  deviceName?: string,
): Promise<string> {
  const token = generateToken();
  await database
    .insertInto('sessions')
    .values({
      userId,
      deviceName,
      tokenHash: computeHash(token),
      createdAt: now,
      expiresAt: addHours(now, SESSION_LIFETIME_HOURS),
    })
    .execute();
  return token;
}

type SessionRow = Omit<Session, 'role' | 'token'> & { keyIndex: number; expiresAt: Date; isCashier: boolean };

const findSessionRow = batchReads(async (database, tokenHashes: readonly Buffer[]) => {
  const { rows } = await preparedSql<SessionRow>`
    select ordinality - 1 as key_index, sessions.id, sessions.user_id, expires_at, pin_verifier, biometric_token_hash,
      is_cashier, terminal_id, kyc_status, payments_blocked_until, pin_hash is not null as has_pin,
      wallets.id as personal_wallet_id
    from unnest(${tokenHashes}::bytea[]) with ordinality as keys (token_hash)
    join sessions using (token_hash)
    join users on users.id = sessions.user_id
    join wallets on wallets.owner_id = sessions.user_id
    where deletion_requested_at is null
  `.execute(database);
  return matchRowsToKeys(rows, tokenHashes);
});

/** Returns the session of `token`. Throws `invalid_session` if it is unknown, revoked or expired. */
export async function requireSession({ database, clock }: Context, token: string): Promise<Session> {
  const row = await findSessionRow(database, computeHash(token));
  if (!row || row.expiresAt <= clock.getNow()) {
    throw new ApiError('invalid_session', 'the bearer token is unknown, revoked or expired');
  }
  const { keyIndex, expiresAt, isCashier, ...session } = row;
  const roleBeforePin = session.hasPin ? 'lockedUser' : 'newUser';
  const walletRole = session.hasPin && session.pinVerifier ? 'user' : roleBeforePin;
  return { ...session, token, role: isCashier ? 'cashier' : walletRole };
}

/** Enters or leaves the role `cashier`. Others can handle a phone at a counter, so the wallet needs the PIN again. */
export async function setCashierMode(
  database: Database,
  session: Session,
  mode: { isCashier: boolean; terminalId: string | null },
): Promise<void> {
  await database
    .updateTable('sessions')
    .set({ ...mode, pinVerifier: null })
    .where('id', '=', session.id)
    .execute();
  // A phone at a shop's counter must not announce its owner's personal payments.
  await database.deleteFrom('pushTokens').where('sessionId', '=', session.id).execute();
}

/** The key is the session token, which the database lacks, so a dump of verifiers cannot be used to test PINs. */
export function computePinVerifier(sessionToken: string, pin: string): Buffer {
  return computeHmac(sessionToken, pin);
}

/** Grants `session` the role `user`. Later PIN checks use the verifier instead of Argon2id. */
export async function storePinVerifier(database: Database, session: Session, pin: string, now: Date): Promise<void> {
  await database
    .updateTable('sessions')
    .set({ pinVerifier: computePinVerifier(session.token, pin), lastUnlockedAt: now })
    .where('id', '=', session.id)
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('invalid_session', `sessionId=${session.id} was revoked`));
}

export async function revokeSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

/** Selects the ids of the user's sessions, and of sessions on other numbers that are recovering this account. */
export function selectAccountSessionIds(userId: string): RawBuilder<string> {
  return sql`(
    select id from sessions where user_id = ${userId}
    union select session_id from recoveries where user_id = ${userId}
  )`;
}

export async function revokeOtherSessions(database: Database, session: Session): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('id', 'in', selectAccountSessionIds(session.userId))
    .where('id', '<>', session.id)
    .execute();
}

export async function revokeUserSessions(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('sessions').where('userId', '=', userId).execute();
}

export async function deleteExpiredSessions({ database, clock }: Context): Promise<void> {
  await database.deleteFrom('sessions').where('expiresAt', '<=', clock.getNow()).execute();
}
