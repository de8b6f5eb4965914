import type { TransferPreview, TransferRequest } from '@wallet/api';
import { getConversionDirection } from '@wallet/domain';
import type { Context } from '../../context.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import type { NewReservation } from '../../ledger/reservations.ts';
import { checkInventory, consumeConversionLimits } from './conversion-limits.ts';
import { consumeQuote, issueQuote, type QuoteRow, type QuoteTerms, requireOpenQuote } from './quotes.ts';

export type PreviewQuote = Pick<TransferPreview, 'quoteId' | 'rateUsdPerBtc' | 'quoteExpiresAt'>;

/** Locks the rate of a payment's preview. */
export async function issuePaymentQuote(context: Context, terms: QuoteTerms): Promise<PreviewQuote> {
  const { id, rate, expiresAt } = await issueQuote(context, terms);
  return { quoteId: id, rateUsdPerBtc: rate, quoteExpiresAt: expiresAt };
}

/** Returns the open quote of a transfer that converts. */
export async function requirePaymentQuote(
  { database, clock }: Context,
  walletId: string,
  { currency, quoteId }: TransferRequest,
): Promise<QuoteRow> {
  if (!quoteId) {
    const message = `field=quoteId is required to pay this destination with currency=${currency}`;
    throw new ApiError('invalid_request', message, { field: 'quoteId' });
  }
  const quote = await requireOpenQuote(database, walletId, quoteId, clock.getNow());
  if (quote.direction !== getConversionDirection(currency)) {
    throw new ApiError('quote_not_found', `quoteId=${quoteId} does not sell currency=${currency}`);
  }
  return quote;
}

/** Consumes the quote of `payment`, and the conversion limits if it has an escrow. Call it just before the reservation. */
export async function consumePaymentQuote(
  context: Context,
  dbTransaction: DbTransaction,
  quoteId: string,
  { walletId, amount, feeAmount = 0, escrowAmount, createdAt }: NewReservation,
): Promise<void> {
  const { direction, inputAmount } = await consumeQuote(dbTransaction, walletId, quoteId, context.clock.getNow());
  const totalAmount = amount + feeAmount;
  if (totalAmount > inputAmount) {
    throw new ApiError('quote_not_found', `quoteId=${quoteId} does not cover totalAmount=${totalAmount}`);
  }
  if (escrowAmount) {
    const conversion = { walletId, direction, inputAmount: totalAmount, outputAmount: escrowAmount };
    await consumeConversionLimits(context, dbTransaction, conversion, createdAt);
    await checkInventory(dbTransaction, conversion);
  }
}
