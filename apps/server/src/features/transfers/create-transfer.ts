import type { Transaction, TransferRequest } from '@wallet/api';
import { authorizePayment } from '../../auth/authorize-payment.ts';
import { assertNotPaused } from '../../auth/pauses.ts';
import type { Session } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import { replayOnError } from '../../ledger/idempotency.ts';
import type { TransferOperation } from '../bitcoin/index.ts';
import { findLightningCharge, payCharge, requireDollarCharge } from '../charges/index.ts';
import { sendLightningPayment } from '../lightning/index.ts';
import { sendOnchainPayment } from '../onchain/index.ts';
import { DESTINATION_RAILS } from './destination-rails.ts';
import { requireDestination } from './require-destination.ts';
import { sendInternalPayment } from './send-internal-payment.ts';

async function dispatchTransfer(context: Context, operation: TransferOperation): Promise<Transaction> {
  const destination = await requireDestination(context, operation.request.destination);
  await assertNotPaused(context.database, DESTINATION_RAILS[destination.type]);
  switch (destination.type) {
    case 'internalInvoice':
      return payCharge(context, operation, await requireDollarCharge(context, operation.walletId, destination));
    case 'lightningInvoice': {
      const charge = await findLightningCharge(context, operation.walletId, destination);
      return charge ? payCharge(context, operation, charge) : sendLightningPayment(context, operation, destination);
    }
    case 'onchain':
      return sendOnchainPayment(context, operation, destination);
    case 'phone':
    case 'username':
      return sendInternalPayment(context, operation, destination);
  }
}

/** Sends money on the rail that the destination selects. */
export async function createTransfer(
  context: Context,
  session: Session,
  request: TransferRequest,
): Promise<Transaction> {
  const walletId = await authorizePayment(context, session, request, null);
  const operation = { name: 'transfer', callerId: session.userId, walletId, request };
  return replayOnError(context, operation, () => dispatchTransfer(context, operation));
}
