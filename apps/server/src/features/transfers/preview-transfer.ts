import type { TransferPreview, TransferPreviewRequest } from '@wallet/api';
import { getBalance } from '@wallet/domain';
import { assertNotPaused } from '../../auth/pauses.ts';
import type { Session } from '../../auth/sessions.ts';
import { selectApprovedWallet } from '../../auth/wallet-access.ts';
import type { Context } from '../../context.ts';
import { getWalletBalances } from '../../ledger/accounts.ts';
import { getSendAllAmount, requireAmount } from '../../ledger/payment-amount.ts';
import { findLightningCharge, previewChargePayment, requireDollarCharge } from '../charges/index.ts';
import { previewLightningPayment } from '../lightning/index.ts';
import { previewOnchainPayment } from '../onchain/index.ts';
import { DESTINATION_RAILS } from './destination-rails.ts';
import { lookUpRecipient } from './look-up-recipient.ts';
import { requireDestination } from './require-destination.ts';

/** Returns what Review shows. It moves and reserves nothing. If the payment converts, it replaces the wallet's quote. */
export async function previewTransfer(
  context: Context,
  session: Session,
  request: TransferPreviewRequest,
): Promise<TransferPreview> {
  const walletId = await selectApprovedWallet(context.database, session, request);
  const destination = await requireDestination(context, request.destination);
  await assertNotPaused(context.database, DESTINATION_RAILS[destination.type]);
  if (destination.type === 'internalInvoice') {
    return previewChargePayment(context, walletId, request, await requireDollarCharge(context, walletId, destination));
  }
  if (destination.type === 'lightningInvoice') {
    const charge = await findLightningCharge(context, walletId, destination);
    return charge
      ? previewChargePayment(context, walletId, request, charge)
      : previewLightningPayment(context, walletId, request, destination);
  }
  if (destination.type === 'onchain') {
    return previewOnchainPayment(context, walletId, request, destination);
  }

  const amount = request.sendAll
    ? getSendAllAmount(getBalance(await getWalletBalances(context.database, walletId), request.currency), 0)
    : requireAmount(request.amount);
  return { rail: 'internal', amount, feeAmount: 0, recipient: await lookUpRecipient(context, session, request) };
}
