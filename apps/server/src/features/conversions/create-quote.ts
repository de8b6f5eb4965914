import type { FixedOutputQuoteRequest, Quote, QuoteRequest } from '@wallet/api';
import { convertRoundingDown, convertRoundingUp, getInputCurrency, getOtherCurrency } from '@wallet/domain';
import { assertNotPaused } from '../../auth/pauses.ts';
import type { Session } from '../../auth/sessions.ts';
import { selectApprovedWallet } from '../../auth/wallet-access.ts';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { getFreshCentsPerBtc } from '../rates/index.ts';
import { checkConversionCapacity } from './conversion-limits.ts';
import { issueQuote } from './quotes.ts';

/** Locks the current rate for one conversion. It reserves nothing; the conversion checks balance, limits and inventory. */
export async function createQuote(
  context: Context,
  session: Session,
  request: QuoteRequest | FixedOutputQuoteRequest,
): Promise<Quote> {
  const { database, clock } = context;
  const { direction } = request;
  const walletId = await selectApprovedWallet(database, session, request);
  // Before the rate, so that users get the operator's reason even if the rate is stale too.
  await assertNotPaused(database, 'conversion');

  const centsPerBtc = await getFreshCentsPerBtc(database, clock.getNow());
  const inputCurrency = getInputCurrency(direction);
  const outputCurrency = getOtherCurrency(inputCurrency);
  const [inputAmount, outputAmount] =
    'inputAmount' in request
      ? [request.inputAmount, convertRoundingDown(request.inputAmount, inputCurrency, centsPerBtc)]
      : [convertRoundingUp(request.outputAmount, outputCurrency, centsPerBtc), request.outputAmount];
  if (outputAmount === 0) {
    throw new ApiError(
      'conversion_too_small',
      `inputAmount=${inputAmount} converts to zero at centsPerBtc=${centsPerBtc}`,
    );
  }
  const terms = { walletId, direction, inputAmount, outputAmount, centsPerBtc };
  await checkConversionCapacity(context, database, terms);
  return issueQuote(context, terms);
}
