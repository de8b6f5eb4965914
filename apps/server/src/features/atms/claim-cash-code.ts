import type { AtmClaim, AtmClaimRequest } from '@wallet/api';
import { sql } from 'kysely';
import { findPause } from '../../auth/pauses.ts';
import type { Context } from '../../context.ts';
import { isSameDigest } from '../../crypto/secrets.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { enforceRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { assertWalletNotFrozen } from '../../ledger/wallet-freezes.ts';
import { moveWithdrawalToToday } from '../dollar-transfers/index.ts';
import { type CashCodeRow, computeCodeHash, lockClaim, toClaim } from './cash-codes.ts';

const PHONE_LIMIT: RateLimit = { name: 'wrongCashCodeByPhone', maxRequestCount: 5, windowSeconds: 15 * 60 };
const MACHINE_LIMIT: RateLimit = { name: 'wrongCashCodeByAtm', maxRequestCount: 30, windowSeconds: 15 * 60 };

/** Throws if the machine's report arrived before the claim, which means that the machine has stopped serving it. */
async function assertClaimNotVoid(dbTransaction: DbTransaction, atmId: string, claimId: string): Promise<void> {
  const report = await dbTransaction
    .selectFrom('refusedAtmReports')
    .select('claimId')
    .where('atmId', '=', atmId)
    .where('claimId', '=', claimId)
    .executeTakeFirst();
  if (report) {
    throw new ApiError('transaction_void', `claimId=${claimId} was reported before it was claimed`);
  }
}

/** Checks what can have changed since a withdrawal code was created: a freeze, and the day of its limit. */
async function authorizeDispensing(dbTransaction: DbTransaction, cashCodeId: string, now: Date): Promise<void> {
  const withdrawal = await dbTransaction
    .selectFrom('transactions')
    .select(['id', 'walletId', 'amount', 'createdAt'])
    .where('id', '=', cashCodeId)
    .executeTakeFirstOrThrow();
  await assertWalletNotFrozen(dbTransaction, withdrawal.walletId);
  await moveWithdrawalToToday(dbTransaction, withdrawal, now);
}

/** Returns the claimed code, or undefined for a wrong one. */
async function evaluateClaim(
  context: Context,
  dbTransaction: DbTransaction,
  atmId: string,
  { id: claimId, phone, code }: AtmClaimRequest,
): Promise<CashCodeRow | undefined> {
  const user = await dbTransaction.selectFrom('users').select('id').where('phone', '=', phone).executeTakeFirst();
  // An unknown phone takes the path of a wrong code, so the response does not reveal who has a wallet.
  const codeHash = computeCodeHash(context.config.hashKey, { userId: user?.id ?? '', atmId, code });

  const previousClaim = await lockClaim(dbTransaction, atmId, claimId);
  if (previousClaim) {
    if (!isSameDigest(codeHash, previousClaim.codeHash)) {
      throw new ApiError('idempotency_conflict', `claimId=${claimId} was used with another phone or code`);
    }
    return previousClaim;
  }
  await assertClaimNotVoid(dbTransaction, atmId, claimId);
  if (await findPause(dbTransaction, 'atm')) {
    // A machine repeats a claim after a 5xx, such as `feature_paused`, and could then dispense with nobody present.
    throw new ApiError('atms_paused', 'feature=atm is paused');
  }

  // Each attempt is counted before it is evaluated, so concurrent guesses cannot pass a limit together.
  const transactionContext = { ...context, database: dbTransaction };
  await sql`savepoint before_counting`.execute(dbTransaction);
  await enforceRateLimit(transactionContext, MACHINE_LIMIT, atmId);
  // A code can be guessed only at its own machine, so attempts elsewhere must not block its owner.
  await enforceRateLimit(transactionContext, PHONE_LIMIT, `${phone}:${atmId}`);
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
  const claimedCode = await dbTransaction
    .updateTable('cashCodes')
    .set({ status: 'claimed', encryptedCode: null, claimId, claimedAt: now })
    .where('id', '=', activeCode.id)
    .where('status', '=', 'active')
    .returningAll()
    .executeTakeFirst();
  if (claimedCode?.type === 'withdraw') {
    await authorizeDispensing(dbTransaction, claimedCode.id, now);
  }
  return claimedCode;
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
