import type { RefundPreview, Sale } from '@wallet/api';
import {
  convertMsatToSatsRoundingUp,
  convertRoundingUp,
  getRefundCents,
  getRefundSats,
  type LightningInvoiceDestination,
} from '@wallet/domain';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { getFreshCentsPerBtc } from '../rates/index.ts';
import type { SaleRecord } from '../sales/index.ts';
import { requireDestination } from '../transfers/index.ts';

/** `usdCents` is the part of the sale that is refunded, and `amount` is what the customer receives for it. */
export type RefundAmounts = Pick<RefundPreview, 'usdCents' | 'currency' | 'amount'>;

function buildExcessError({ id, refundableCents }: Sale): ApiError {
  return new ApiError('refund_exceeds_sale', `saleId=${id} has refundableCents=${refundableCents}`, {
    remainingCents: refundableCents,
  });
}

export function assertRefundable(sale: Sale, { usdCents, amount }: RefundAmounts): void {
  if (usdCents > sale.refundableCents || amount > (sale.refundableSats ?? sale.refundableCents)) {
    throw buildExcessError(sale);
  }
}

/** Returns the rate for an outside payer's refund: the sale's own if it was kept as sats, and otherwise today's. */
export async function selectRefundRate(
  { database, clock }: Context,
  sale: SaleRecord,
  quoteId?: string,
): Promise<number | null> {
  if (!sale.isKeptAsDollars) {
    return sale.centsPerBtc;
  }
  const quote = await database
    .selectFrom('quotes')
    .select(['id', 'centsPerBtc'])
    .where('walletId', '=', sale.walletId)
    .executeTakeFirst();
  return quote && quote.id === quoteId ? quote.centsPerBtc : getFreshCentsPerBtc(database, clock.getNow());
}

/** Makes a sale that was kept as dollars refundable by what those dollars buy, so a refund never costs more than it. */
export function applyRefundRate(sale: SaleRecord, centsPerBtc: number | null): SaleRecord {
  if (!sale.isKeptAsDollars || sale.refundableSats === null || centsPerBtc === null) {
    return sale;
  }
  return { ...sale, centsPerBtc, refundableSats: convertRoundingUp(sale.refundableCents, 'USD', centsPerBtc) };
}

/** Values a refund in proportion to what is refundable. `invoiceMsat`, the amount that the customer's invoice fixes, overrides `usdCents`. */
export function getRefundAmounts(sale: Sale, usdCents: number, invoiceMsat: bigint | null): RefundAmounts {
  const { refundableCents, refundableSats } = sale;
  if (refundableSats === 0 || refundableCents === 0) {
    throw buildExcessError(sale);
  }
  let amounts: RefundAmounts;
  if (refundableSats === null) {
    amounts = { usdCents, currency: 'USD', amount: usdCents };
  } else if (invoiceMsat === null) {
    amounts = { usdCents, currency: 'BTC', amount: getRefundSats({ refundableCents, refundableSats }, usdCents) };
  } else {
    const amount = convertMsatToSatsRoundingUp(invoiceMsat);
    amounts = { usdCents: getRefundCents({ refundableCents, refundableSats }, amount), currency: 'BTC', amount };
  }
  assertRefundable(sale, amounts);
  if (amounts.amount === 0) {
    throw new ApiError('amount_not_positive', `usdCents=${usdCents} of saleId=${sale.id} is less than one sat`);
  }
  return amounts;
}

/** Returns the invoice of an outside payer, or the wallet of an in-app payer, whose refund can go nowhere else. */
export async function selectRefundDestination(
  context: Context,
  sale: SaleRecord,
  text: string | undefined,
): Promise<LightningInvoiceDestination | { type: 'wallet'; walletId: string }> {
  if (sale.payerWalletId) {
    if (text !== undefined) {
      throw new ApiError('refund_invoice_not_allowed', `saleId=${sale.id} has an in-app payer`);
    }
    return { type: 'wallet', walletId: sale.payerWalletId };
  }
  const destination = text ? await requireDestination(context, text) : null;
  if (destination?.type !== 'lightningInvoice') {
    throw new ApiError('refund_invoice_required', `saleId=${sale.id} has an outside payer`, { field: 'destination' });
  }
  return destination;
}
