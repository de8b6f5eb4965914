import type { AtmClaim, AtmClaimRequest } from '@wallet/api';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { isSameDigest } from '../../crypto/secrets.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { enforceRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { type CashCodeRow, computeCodeHash, lockClaimedCode, toClaim } from './cash-codes.ts';

const PHONE_LIMIT: RateLimit = { name: 'wrongCashCodeByPhone', maxRequestCount: 5, windowSeconds: 15 * 60 };
const MACHINE_LIMIT: RateLimit = { name: 'wrongCashCodeByAtm', maxRequestCount: 30, windowSeconds: 15 * 60 };

/** Returns the claimed code, or undefined for a wrong one. */
async function evaluateClaim(
  context: Context,
  dbTransaction: DbTransaction,
  atmId: string,
  { id: claimId, phone, code }: AtmClaimRequest,
): Promise<CashCodeRow | undefined> {
  // The row lock serializes a machine's claims, so a repeat waits for the original instead of counting as wrong.
  await dbTransaction.selectFrom('atms').select('id').where('id', '=', atmId).forNoKeyUpdate().execute();
  const user = await dbTransaction.selectFrom('users').select('id').where('phone', '=', phone).executeTakeFirst();
  // An unknown phone takes the path of a wrong code, so the response does not reveal who has a wallet.
  const codeHash = computeCodeHash(context.config.hashKey, { userId: user?.id ?? '', atmId, code });

  const previousClaim = await lockClaimedCode(dbTransaction, atmId, claimId);
  if (previousClaim) {
    if (!isSameDigest(codeHash, previousClaim.codeHash)) {
      throw new ApiError('idempotency_conflict', `claimId=${claimId} was used with another phone or code`);
    }
    return previousClaim;
  }

  // Each attempt is counted before it is evaluated, so concurrent guesses cannot pass a limit together.
  const transactionContext = { ...context, database: dbTransaction };
  await sql`savepoint before_counting`.execute(dbTransaction);
  await enforceRateLimit(transactionContext, MACHINE_LIMIT, atmId);
  await enforceRateLimit(transactionContext, PHONE_LIMIT, phone);
  const now = context.clock.getNow();
  const activeCode = await dbTransaction
    .selectFrom('cashCodes')
    .select('id')
    .where('codeHash', '=', codeHash)
    .where('status', '=', 'active')
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (!activeCode) {
    return undefined;
  }
  await sql`rollback to savepoint before_counting`.execute(dbTransaction);

  // The status condition lets exactly one of a concurrent claim, cancellation and expiry change the code.
  return dbTransaction
    .updateTable('cashCodes')
    .set({ status: 'claimed', encryptedCode: null, claimId, claimedAt: now })
    .where('id', '=', activeCode.id)
    .where('status', '=', 'active')
    .returningAll()
    .executeTakeFirst();
}

/** Gives a machine the exclusive right to serve a code. A claimed code can neither be canceled nor expire. */
export async function claimCashCode(context: Context, atmId: string, request: AtmClaimRequest): Promise<AtmClaim> {
  // The error is thrown after the commit, because a rollback would discard the count of wrong codes.
  const cashCode = await context.database
    .transaction()
    .execute((dbTransaction) => evaluateClaim(context, dbTransaction, atmId, request));
  if (!cashCode) {
    throw new ApiError('wrong_cash_code', `claimId=${request.id} matches no active code at atmId=${atmId}`);
  }
  return toClaim(request.id, cashCode);
}
