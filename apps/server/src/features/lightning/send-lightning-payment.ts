import type { Transaction } from '@wallet/api';
import type { LightningInvoiceDestination } from '@wallet/domain';
import type { Context } from '../../context.ts';
import { insertPendingPayment, runPaymentAttempt } from '../../jobs/pending-payments.ts';
import { executePaymentOnce } from '../../ledger/idempotency.ts';
import { reserveFunds } from '../../ledger/reservations.ts';
import { requireTransaction } from '../../ledger/transactions.ts';
import {
  assertBitcoinBalance,
  buildSendRow,
  reserveExternalSend,
  selectAmountSats,
  type TransferOperation,
} from '../bitcoin/index.ts';
import { lockInvoice } from '../invoices/index.ts';
import { assertInvoiceOpen, inspectInvoice } from './inspect-invoice.ts';
import { claimPaymentHash } from './lightning-payments.ts';
import { OUTGOING_PAYMENT_PROCESSOR } from './process-outgoing-payment.ts';
import { OWN_INVOICE_PROCESSOR } from './process-own-invoice-payment.ts';

/** Reserves the amount and the fee limit, then pays the invoice. A payment that takes longer is returned as pending. */
export async function sendLightningPayment(
  context: Context,
  operation: TransferOperation,
  destination: LightningInvoiceDestination,
): Promise<Transaction> {
  const { walletId, request } = operation;
  assertBitcoinBalance(request.currency);
  const { paymentHash, amountMsat, ownInvoice } = await inspectInvoice(context, walletId, destination);
  const amount = selectAmountSats(amountMsat, request.amount);
  const send = { ...(await buildSendRow(context, operation, destination, amount)), externalRef: paymentHash };
  const processor = ownInvoice ? OWN_INVOICE_PROCESSOR : OUTGOING_PAYMENT_PROCESSOR;

  await executePaymentOnce(context, operation, async (dbTransaction) => {
    if (ownInvoice) {
      assertInvoiceOpen(await lockInvoice(dbTransaction, ownInvoice.id), context.clock.getNow());
    }
    await claimPaymentHash(dbTransaction, {
      transactionId: send.id,
      paymentHash,
      paymentRequest: destination.paymentRequest,
      hasFixedAmount: amountMsat !== null,
      expiresAt: destination.expiresAt,
    });
    const transaction = ownInvoice
      ? await reserveFunds(dbTransaction, send)
      : await reserveExternalSend(dbTransaction, { ...send, feeAmount: request.maxFeeAmount ?? 0 });
    await insertPendingPayment(dbTransaction, processor, send.id, send.createdAt);
    return transaction;
  });

  // Most payments end within a second, so the request runs the first attempt and responds with its result.
  await runPaymentAttempt(context, [processor], send.id);
  return requireTransaction(context.database, send.id);
}
