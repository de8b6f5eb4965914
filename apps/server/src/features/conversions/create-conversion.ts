import type { ConversionRequest, Transaction } from '@wallet/api';
import { type ConversionDirection, getInputCurrency } from '@wallet/domain';
import { authorizePayment } from '../../auth/authorize-payment.ts';
import type { Session } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { executePaymentOnce } from '../../ledger/idempotency.ts';
import { recordConversion } from '../../ledger/record-conversion.ts';
import { consumeConversionLimits } from './conversion-limits.ts';
import { consumeQuote } from './quotes.ts';

interface QuotedConversion {
  /** The id of its history row. */
  id: string;
  walletId: string;
  quoteId: string;
  /** If present, the quote must have this direction. */
  direction?: ConversionDirection;
}

/** Consumes the quote and converts within `dbTransaction`, so a payment can commit together with its conversion. */
export async function convertAtQuote(
  context: Context,
  dbTransaction: DbTransaction,
  { id, walletId, quoteId, direction }: QuotedConversion,
): Promise<Transaction> {
  const now = context.clock.getNow();
  const quote = await consumeQuote(dbTransaction, walletId, quoteId, now);
  if (direction && quote.direction !== direction) {
    throw new ApiError('quote_not_found', `quoteId=${quoteId} does not have direction=${direction}`);
  }
  await consumeConversionLimits(context, dbTransaction, quote, now);
  return recordConversion(dbTransaction, {
    id,
    walletId,
    currency: getInputCurrency(quote.direction),
    amount: quote.inputAmount,
    outputAmount: quote.outputAmount,
    centsPerBtc: quote.centsPerBtc,
    createdAt: now,
  });
}

/** Converts at a locked quote, with no fee. */
export async function createConversion(
  context: Context,
  session: Session,
  request: ConversionRequest,
): Promise<Transaction> {
  const { id, quoteId } = request;
  const walletId = await authorizePayment(context, session, request, 'conversion');
  return executePaymentOnce(context, { name: 'conversion', callerId: session.userId, request }, (dbTransaction) =>
    convertAtQuote(context, dbTransaction, { id, walletId, quoteId }),
  );
}
