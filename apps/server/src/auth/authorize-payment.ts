import type { ErrorCode, PaymentRequest } from '@wallet/api';
import type { DollarTransferType, PausableFeature } from '@wallet/domain';
import type { Context } from '../context.ts';
import { ApiError } from '../http/api-error.ts';
import { collectWalletDebts } from '../ledger/collect-wallet-debts.ts';
import { isIdUsed } from '../ledger/idempotency.ts';
import { assertWalletNotFrozen } from '../ledger/wallet-freezes.ts';
import { assertNotPaused } from './pauses.ts';
import { assertPaymentsNotBlocked } from './payment-block.ts';
import type { Session } from './sessions.ts';
import { verifyAuthorization } from './verify-authorization.ts';
import { selectApprovedWallet } from './wallet-access.ts';

/** Restrictions that can begin between a request and its repeat. */
const RESTRICTION_CODES: ErrorCode[] = [
  'account_locked',
  'pin_reset_required',
  'wallet_frozen',
  'payments_blocked',
  'feature_paused',
];

/**
 * The check that precedes every debit: KYC status, wallet ownership, lockout, PIN, freezes, the block after a
 * recovery, and a pause of `feature`. It then collects the wallet's debts, which rank before the payment.
 * Returns the wallet's id.
 * `feature` is null if the destination selects the rail. The caller then checks its pause inside `replayOnError`.
 * The caller must debit through `executeOnce` with `request.id`: a repeat passes a restriction, to get its result.
 */
export async function authorizePayment(
  context: Context,
  session: Session,
  request: PaymentRequest & { type?: DollarTransferType },
  feature: PausableFeature | null,
): Promise<string> {
  const walletId = await selectApprovedWallet(context.database, session, request);
  try {
    await verifyAuthorization(context, session, request.authorization);
    await assertWalletNotFrozen(context.database, walletId);
    if (request.type !== 'deposit') {
      assertPaymentsNotBlocked(session, context.clock.getNow());
    }
    if (feature) {
      await assertNotPaused(context.database, feature);
    }
  } catch (error) {
    const isRestricted = error instanceof ApiError && RESTRICTION_CODES.includes(error.code);
    if (!isRestricted || !(await isIdUsed(context.database, request.id, session.userId))) {
      throw error;
    }
  }
  await collectWalletDebts(context, walletId);
  return walletId;
}
