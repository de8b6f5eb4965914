import type { ConversionRequest, Transaction } from '@wallet/api';
import { getInputCurrency } from '@wallet/domain';
import { authorizePayment } from '../../auth/authorize-payment.ts';
import type { Session } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import { executePaymentOnce } from '../../ledger/idempotency.ts';
import { recordConversion } from '../../ledger/record-conversion.ts';
import { consumeConversionLimits } from './conversion-limits.ts';
import { consumeQuote } from './quotes.ts';

/** Converts at a locked quote, with no fee. */
export async function createConversion(
  context: Context,
  session: Session,
  request: ConversionRequest,
): Promise<Transaction> {
  const walletId = await authorizePayment(context, session, request);

  return executePaymentOnce(
    context,
    { name: 'conversion', callerId: session.userId, request },
    async (dbTransaction) => {
      const now = context.clock.getNow();
      const quote = await consumeQuote(dbTransaction, walletId, request.quoteId, now);
      await consumeConversionLimits(context, dbTransaction, quote);
      return recordConversion(dbTransaction, {
        id: request.id,
        walletId,
        currency: getInputCurrency(quote.direction),
        amount: quote.inputAmount,
        outputAmount: quote.outputAmount,
        centsPerBtc: quote.centsPerBtc,
        createdAt: now,
      });
    },
  );
}
