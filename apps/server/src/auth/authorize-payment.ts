import type { ErrorCode, PaymentRequest } from '@wallet/api';
import type { DollarTransferType } from '@wallet/domain';
import type { Context } from '../context.ts';
import { ApiError } from '../http/api-error.ts';
import { isIdUsed } from '../ledger/idempotency.ts';
import { assertWalletNotFrozen } from '../ledger/wallet-freezes.ts';
import { assertPaymentsNotBlocked } from './payment-block.ts';
import type { Session } from './sessions.ts';
import { verifyAuthorization } from './verify-authorization.ts';
import { selectApprovedWallet } from './wallet-access.ts';

/** Restrictions that can begin between a request and its repeat. */
const RESTRICTION_CODES: ErrorCode[] = ['account_locked', 'pin_reset_required', 'wallet_frozen', 'payments_blocked'];

/**
 * The check that precedes every debit: KYC status, wallet ownership, lockout, PIN, freezes and the block after a
 * recovery. Returns the wallet's id.
 * The caller must debit through `executeOnce` with `request.id`: a repeat passes a restriction, to get its result.
 */
export async function authorizePayment(
  context: Context,
  session: Session,
  request: PaymentRequest & { type?: DollarTransferType },
): Promise<string> {
  const walletId = await selectApprovedWallet(context.database, session, request);
  try {
    await verifyAuthorization(context, session, request.authorization);
    await assertWalletNotFrozen(context.database, walletId);
    if (request.type !== 'deposit') {
      assertPaymentsNotBlocked(session, context.clock.getNow());
    }
  } catch (error) {
    const isRestricted = error instanceof ApiError && RESTRICTION_CODES.includes(error.code);
    if (!isRestricted || !(await isIdUsed(context.database, request.id, session.userId))) {
      throw error;
    }
  }
  return walletId;
}
