import type { Refund, RefundRequest, Transaction } from '@wallet/api';
import type { LightningInvoiceDestination } from '@wallet/domain';
import { v7 as generateUuidV7 } from 'uuid';
import { authorizePayment } from '../../auth/authorize-payment.ts';
import type { Session } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { executePaymentOnce, type IdempotentOperation, replayOnError } from '../../ledger/idempotency.ts';
import { recordTransfer } from '../../ledger/record-transfer.ts';
import { convertAtQuote } from '../conversions/index.ts';
import { executeLightningPayment, inspectInvoice } from '../lightning/index.ts';
import { requireOwnSale, type SaleRecord } from '../sales/index.ts';
import { getParty } from '../wallets/index.ts';
import {
  applyRefundRate,
  assertRefundable,
  getRefundAmounts,
  type RefundAmounts,
  selectRefundDestination,
  selectRefundRate,
} from './refund-terms.ts';

interface RefundOperation extends IdempotentOperation<RefundRequest> {
  session: Session;
  sale: SaleRecord;
}

/** Counts the refund against its sale. The row lock keeps concurrent refunds from exceeding the sale together. */
async function claimRefund(
  dbTransaction: DbTransaction,
  { session, sale, request: { id, saleId } }: RefundOperation,
  amounts: RefundAmounts,
  createdAt: Date,
): Promise<void> {
  const { businessId } = await dbTransaction
    .selectFrom('sales')
    .select('businessId')
    .where('id', '=', saleId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  assertRefundable(applyRefundRate(await requireOwnSale(dbTransaction, session, saleId), sale.centsPerBtc), amounts);
  await dbTransaction
    .insertInto('refunds')
    .values({ id, saleId, businessId, usdCents: amounts.usdCents, createdAt })
    .execute();
}

function sendInAppRefund(context: Context, operation: RefundOperation, payerWalletId: string): Promise<Transaction> {
  const { sale, request } = operation;
  const amounts = getRefundAmounts(sale, request.usdCents, null);
  const { currency, amount } = amounts;
  return executePaymentOnce(context, operation, async (dbTransaction) => {
    const createdAt = context.clock.getNow();
    await claimRefund(dbTransaction, operation, amounts, createdAt);
    const transfer = {
      id: request.id,
      sender: await getParty(dbTransaction, sale.walletId),
      recipient: await getParty(dbTransaction, payerWalletId),
      currency,
      amount,
      note: sale.note,
      centsPerBtc: currency === 'BTC' ? sale.centsPerBtc : null,
      createdAt,
    };
    return recordTransfer(dbTransaction, transfer, { senderType: 'refund', recipientType: 'refundIn' });
  });
}

async function sendLightningRefund(
  context: Context,
  operation: RefundOperation,
  destination: LightningInvoiceDestination,
): Promise<Transaction> {
  const { sale, request } = operation;
  const { walletId, note, centsPerBtc } = sale;
  const { id, quoteId, usdCents } = request;
  const invoice = await inspectInvoice(context, walletId, destination);
  const amounts = getRefundAmounts(sale, usdCents, invoice.amountMsat);
  if (amounts.usdCents !== usdCents) {
    throw new ApiError('invoice_amount_mismatch', `usdCents=${usdCents} differs from invoiceCents=${amounts.usdCents}`);
  }

  const { currency, amount } = amounts;
  const createdAt = context.clock.getNow();
  return executeLightningPayment(context, operation, {
    invoice,
    send: { id, walletId, type: 'refund', rail: 'lightning', currency, amount, note, centsPerBtc, createdAt },
    feeLimitSats: request.maxFeeAmount ?? 0,
    async prepareReservation(dbTransaction) {
      await claimRefund(dbTransaction, operation, amounts, createdAt);
      if (quoteId) {
        await convertAtQuote(context, dbTransaction, {
          id: generateUuidV7(),
          walletId,
          quoteId,
          direction: 'usdToBtc',
        });
      }
    },
  });
}

/** Refunds all or part of a sale from the business wallet. */
export async function createRefund(context: Context, session: Session, request: RefundRequest): Promise<Refund> {
  const { id, saleId, usdCents } = request;
  const sale = await requireOwnSale(context.database, session, saleId);
  await authorizePayment(context, session, { ...request, walletId: sale.walletId }, sale.refundRail);

  const operation = { name: 'refund', callerId: session.userId, request, session, sale };
  const transaction = await replayOnError(context, operation, async () => {
    const destination = await selectRefundDestination(context, sale, request.destination);
    if (destination.type === 'wallet') {
      return sendInAppRefund(context, operation, destination.walletId);
    }
    const valuedSale = applyRefundRate(sale, await selectRefundRate(context, sale, request.quoteId));
    return sendLightningRefund(context, { ...operation, sale: valuedSale }, destination);
  });
  return { id, saleId, usdCents, transaction };
}
