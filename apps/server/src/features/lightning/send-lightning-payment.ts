import type { PaymentRequest, Transaction } from '@wallet/api';
import type { LightningInvoiceDestination } from '@wallet/domain';
import type { Context } from '../../context.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import { insertPendingPayment, runPaymentAttempt } from '../../jobs/pending-payments.ts';
import { executePaymentOnce, type IdempotentOperation } from '../../ledger/idempotency.ts';
import { reserveFunds } from '../../ledger/reservations.ts';
import { requireTransaction } from '../../ledger/transactions.ts';
import {
  buildSendRow,
  consumePricingQuote,
  getQuotedPricing,
  reserveExternalSend,
  selectAmounts,
  type SendRow,
  type TransferOperation,
} from '../bitcoin/index.ts';
import { getReceiveCurrency, lockInvoice } from '../invoices/index.ts';
import { assertInvoiceOpen, inspectInvoice, type PayableInvoice } from './inspect-invoice.ts';
import { claimPaymentHash } from './lightning-payments.ts';
import { OUTGOING_PAYMENT_PROCESSOR } from './process-outgoing-payment.ts';
import { OWN_INVOICE_PROCESSOR } from './process-own-invoice-payment.ts';

interface LightningOrder {
  invoice: PayableInvoice;
  send: SendRow;
  /** For a `send` in sats with no `feeAmount`. Not reserved for an invoice of this ledger, which is paid with no fee. */
  feeLimitSats?: number;
  /** Runs just before the reservation and commits with it. */
  prepareReservation?: (dbTransaction: DbTransaction) => Promise<void>;
}

/** Reserves the amount and the fee limit, then pays the invoice. A payment that takes longer is returned as pending. */
export async function executeLightningPayment(
  context: Context,
  operation: IdempotentOperation<PaymentRequest>,
  order: LightningOrder,
): Promise<Transaction> {
  const { feeLimitSats, prepareReservation } = order;
  const { paymentRequest, paymentHash, amountMsat, expiresAt, ownInvoice } = order.invoice;
  const send = { ...order.send, externalRef: paymentHash };
  const processor = ownInvoice ? OWN_INVOICE_PROCESSOR : OUTGOING_PAYMENT_PROCESSOR;

  await executePaymentOnce(context, operation, async (dbTransaction) => {
    if (ownInvoice) {
      assertInvoiceOpen(await lockInvoice(dbTransaction, ownInvoice.id), context.clock.getNow());
    }
    await claimPaymentHash(dbTransaction, {
      transactionId: send.id,
      paymentHash,
      paymentRequest,
      hasFixedAmount: amountMsat !== null,
      expiresAt,
    });
    await prepareReservation?.(dbTransaction);
    const transaction = ownInvoice
      ? await reserveFunds(dbTransaction, send)
      : await reserveExternalSend(dbTransaction, { feeAmount: feeLimitSats, ...send });
    await insertPendingPayment(dbTransaction, processor, send.id, send.createdAt);
    return transaction;
  });

  // Most payments end within a second, so the request runs the first attempt and responds with its result.
  await runPaymentAttempt(context, [processor], send.id);
  return requireTransaction(context.database, send.id);
}

export async function sendLightningPayment(
  context: Context,
  operation: TransferOperation,
  destination: LightningInvoiceDestination,
): Promise<Transaction> {
  const { walletId, request } = operation;
  const invoice = await inspectInvoice(context, walletId, destination);
  const { amountMsat, ownInvoice } = invoice;
  const pricing = await getQuotedPricing(context, operation, await getReceiveCurrency(context.database, ownInvoice));
  const send = await buildSendRow(context, operation, destination, {
    ...selectAmounts(pricing, amountMsat, request.amount),
    pricing,
    feeAmount: ownInvoice ? 0 : (request.maxFeeAmount ?? 0),
  });
  return executeLightningPayment(context, operation, {
    invoice,
    send,
    prepareReservation: (dbTransaction) => consumePricingQuote(context, dbTransaction, pricing, send),
  });
}
