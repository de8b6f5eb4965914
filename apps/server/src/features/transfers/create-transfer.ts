import type { Transaction, TransferRequest } from '@wallet/api';
import { authorizePayment } from '../../auth/authorize-payment.ts';
import type { Session } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import { requireAmount } from '../../ledger/payment-amount.ts';
import { executePaymentOnce } from '../../ledger/idempotency.ts';
import { recordTransfer } from '../../ledger/record-transfer.ts';
import { findFreshCentsPerBtc } from '../rates/index.ts';
import { getRecipient, getSender, parseInternalDestination } from './parties.ts';

/** Pays another wallet of this ledger by username or phone number, with no fee. */
export async function createTransfer(
  context: Context,
  session: Session,
  request: TransferRequest,
): Promise<Transaction> {
  const walletId = await authorizePayment(context, session, request);
  const destination = parseInternalDestination(request.destination);

  return executePaymentOnce(context, { name: 'transfer', callerId: session.userId, request }, async (dbTransaction) => {
    const now = context.clock.getNow();
    return recordTransfer(dbTransaction, {
      id: request.id,
      sender: await getSender(dbTransaction, walletId),
      recipient: await getRecipient(dbTransaction, walletId, destination),
      currency: request.currency,
      amount: requireAmount(request.amount),
      note: request.note ?? '',
      // History shows the dollar value that sats had when they moved.
      centsPerBtc: request.currency === 'BTC' ? await findFreshCentsPerBtc(dbTransaction, now) : null,
      createdAt: now,
    });
  });
}
