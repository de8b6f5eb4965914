import type { Transaction } from '@wallet/api';
import type { InternalDestination } from '@wallet/domain';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { checkRateLimit, enforceRateLimit } from '../../http/rate-limit.ts';
import { executePaymentOnce } from '../../ledger/idempotency.ts';
import { requireAmount } from '../../ledger/payment-amount.ts';
import { recordTransfer } from '../../ledger/record-transfer.ts';
import type { TransferOperation } from '../bitcoin/index.ts';
import { convertReceipt } from '../conversions/index.ts';
import { findFreshCentsPerBtc } from '../rates/index.ts';
import { getParty } from '../wallets/index.ts';
import { LOOKUP_LIMIT } from './look-up-recipient.ts';
import { getRecipient } from './parties.ts';

function executeTransfer(
  context: Context,
  operation: TransferOperation,
  destination: InternalDestination,
): Promise<Transaction> {
  const { walletId, request } = operation;
  return executePaymentOnce(context, operation, async (dbTransaction) => {
    const now = context.clock.getNow();
    const amount = requireAmount(request.amount);
    const recipient = await getRecipient(dbTransaction, walletId, destination);
    const isConverted = request.currency === 'BTC' && recipient.receiveAs === 'USD';
    return recordTransfer(dbTransaction, {
      id: request.id,
      amount,
      sender: await getParty(dbTransaction, walletId),
      recipient,
      conversion: isConverted
        ? await convertReceipt(context, dbTransaction, recipient.walletId, amount, now)
        : undefined,
      currency: request.currency,
      note: request.note ?? '',
      // History shows the dollar value that sats had when they moved.
      centsPerBtc: request.currency === 'BTC' ? await findFreshCentsPerBtc(dbTransaction, now) : null,
      createdAt: now,
    });
  });
}

/** Pays another wallet of this ledger by username or phone number, with no fee. */
export async function sendInternalPayment(
  context: Context,
  operation: TransferOperation,
  destination: InternalDestination,
): Promise<Transaction> {
  if (destination.type === 'username') {
    return executeTransfer(context, operation, destination);
  }
  // The response reveals whether a phone number is registered, so an unknown number counts as a lookup.
  await checkRateLimit(context, LOOKUP_LIMIT, operation.callerId);
  try {
    return await executeTransfer(context, operation, destination);
  } catch (error) {
    if (error instanceof ApiError && error.code === 'recipient_not_found') {
      await enforceRateLimit(context, LOOKUP_LIMIT, operation.callerId);
    }
    throw error;
  }
}
