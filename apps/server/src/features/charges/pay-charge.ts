import type { Transaction } from '@wallet/api';
import type { Context } from '../../context.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { executePaymentOnce } from '../../ledger/idempotency.ts';
import type { SendRow, TransferOperation } from '../bitcoin/index.ts';
import { checkInventory, consumeConversionLimits } from '../conversions/index.ts';
import { lockInvoice, payInLedger } from '../invoices/index.ts';
import { assertInvoiceOpen, executeLightningPayment } from '../lightning/index.ts';
import { type ChargeRow, getSettlementAmount } from '../sales/index.ts';
import { type PayableCharge, selectPaymentOption } from './payable-charge.ts';

async function settleDollarCharge(
  dbTransaction: DbTransaction,
  invoiceId: string,
  send: SendRow,
): Promise<Transaction> {
  // The row lock lets one of any number of concurrent payers find the charge open.
  const invoice = await lockInvoice(dbTransaction, invoiceId);
  assertInvoiceOpen(invoice, send.createdAt);
  return payInLedger(dbTransaction, invoice, send);
}

/** Dollars paid to a business that keeps bitcoin are the payer's conversion, which the charge did not provide for. */
async function approvePayerConversion(
  context: Context,
  dbTransaction: DbTransaction,
  charge: ChargeRow,
  send: SendRow,
): Promise<void> {
  if (send.currency !== 'USD' || charge.settlementCurrency !== 'BTC') {
    return;
  }
  const outputAmount = getSettlementAmount(charge, send);
  if (outputAmount === 0) {
    throw new ApiError('conversion_too_small', `usdCents=${send.amount} converts to zero sats`);
  }
  const conversion = {
    walletId: send.walletId,
    direction: 'usdToBtc',
    inputAmount: send.amount,
    outputAmount,
  } as const;
  await consumeConversionLimits(context, dbTransaction, conversion);
  await checkInventory(dbTransaction, conversion);
}

/** Pays a business's charge from another wallet of this ledger, once and with no fee. */
export function payCharge(
  context: Context,
  operation: TransferOperation,
  payable: PayableCharge,
): Promise<Transaction> {
  const { walletId, request } = operation;
  const { invoice, charge, business, lightning } = payable;
  const send: SendRow = {
    ...selectPaymentOption(payable, request),
    id: request.id,
    walletId,
    type: 'send',
    rail: invoice.rail,
    counterparty: business.displayName,
    counterpartyWalletId: business.walletId,
    counterpartyUsername: business.username,
    note: request.note || invoice.note,
    centsPerBtc: request.currency === 'BTC' ? charge.centsPerBtc : null,
    createdAt: context.clock.getNow(),
  };

  if (!lightning) {
    return executePaymentOnce(context, operation, (dbTransaction) =>
      settleDollarCharge(dbTransaction, invoice.id, send),
    );
  }
  return executeLightningPayment(context, operation, {
    ...lightning,
    send,
    feeLimitSats: 0,
    prepareReservation: (dbTransaction) => approvePayerConversion(context, dbTransaction, charge, send),
  });
}
