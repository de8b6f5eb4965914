import type { Transaction } from '@wallet/api';
import { convertRoundingUp } from '@wallet/domain';
import type { Context } from '../../context.ts';
import { executePaymentOnce } from '../../ledger/idempotency.ts';
import { requireFixedAmount } from '../../ledger/payment-amount.ts';
import type { SendRow, TransferOperation } from '../bitcoin/index.ts';
import { consumePaymentQuote, requirePaymentQuote } from '../conversions/index.ts';
import { lockInvoice, payInvoiceInLedger } from '../invoices/index.ts';
import { assertInvoiceOpen, executeLightningPayment } from '../lightning/index.ts';
import type { PayableCharge } from './payable-charge.ts';

/** Builds the payer's row: in sats at `centsPerBtc`, or in dollars if that is null. */
function buildChargeSendRow(
  { clock }: Context,
  { walletId, request }: TransferOperation,
  { invoice, charge: { usdCents }, business }: PayableCharge,
  centsPerBtc: number | null,
): SendRow {
  const amount = centsPerBtc === null ? usdCents : convertRoundingUp(usdCents, 'USD', centsPerBtc);
  return {
    id: request.id,
    walletId,
    type: 'send',
    currency: request.currency,
    amount: requireFixedAmount(amount, request.amount),
    rail: invoice.rail,
    counterparty: business.displayName,
    counterpartyWalletId: business.walletId,
    counterpartyUsername: business.username,
    note: request.note || invoice.note,
    centsPerBtc,
    createdAt: clock.getNow(),
  };
}

/** A dollar charge locks no rate, so a payer of sats converts at a quote, and the business receives dollars. */
async function payDollarCharge(
  context: Context,
  operation: TransferOperation,
  payable: PayableCharge,
): Promise<Transaction> {
  const { walletId, request } = operation;
  const { usdCents } = payable.charge;
  const quote = request.currency === 'BTC' ? await requirePaymentQuote(context, walletId, request) : null;
  const send = {
    ...buildChargeSendRow(context, operation, payable, quote?.centsPerBtc ?? null),
    ...(quote && { counterAmount: usdCents, escrowAmount: usdCents }),
  };
  return executePaymentOnce(context, operation, async (dbTransaction) => {
    // The row lock lets one of any number of concurrent payers find the charge open.
    const invoice = await lockInvoice(dbTransaction, payable.invoice.id);
    assertInvoiceOpen(invoice, context.clock.getNow());
    if (quote) {
      await consumePaymentQuote(context, dbTransaction, quote.id, send);
    }
    return payInvoiceInLedger(context, dbTransaction, invoice, send);
  });
}

/** Pays a business's charge from another wallet of this ledger, once and with no fee. */
export function payCharge(
  context: Context,
  operation: TransferOperation,
  payable: PayableCharge,
): Promise<Transaction> {
  if (!payable.lightningInvoice) {
    return payDollarCharge(context, operation, payable);
  }
  const centsPerBtc = operation.request.currency === 'BTC' ? payable.charge.centsPerBtc : null;
  const send = buildChargeSendRow(context, operation, payable, centsPerBtc);
  return executeLightningPayment(context, operation, { invoice: payable.lightningInvoice, send });
}
