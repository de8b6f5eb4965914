import { randomUUID } from 'node:crypto';
import type { FixedOutputQuoteRequest, Quote, QuoteRequest } from '@wallet/api';
import {
  convertRoundingDown,
  convertRoundingUp,
  getInputCurrency,
  getOtherCurrency,
  QUOTE_LIFETIME_SECONDS,
  toUsdPerBtc,
} from '@wallet/domain';
import { addSeconds } from 'date-fns';
import type { Session } from '../../auth/sessions.ts';
import { selectApprovedWallet } from '../../auth/wallet-access.ts';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { getFreshCentsPerBtc } from '../rates/index.ts';
import { checkConversionCapacity } from './conversion-limits.ts';
import { replaceQuote } from './quotes.ts';

/** Locks the current rate for one conversion. It reserves nothing; the conversion checks balance, limits and inventory. */
export async function createQuote(
  context: Context,
  session: Session,
  request: QuoteRequest | FixedOutputQuoteRequest,
): Promise<Quote> {
  const { database, clock } = context;
  const { direction } = request;
  const walletId = await selectApprovedWallet(database, session, request);

  const now = clock.getNow();
  const centsPerBtc = await getFreshCentsPerBtc(database, now);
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
  const amounts = { direction, inputAmount, outputAmount };
  await checkConversionCapacity(context, database, { ...amounts, walletId });

  const id = randomUUID();
  const expiresAt = addSeconds(now, QUOTE_LIFETIME_SECONDS);
  await replaceQuote(database, { ...amounts, id, walletId, centsPerBtc, status: 'open', expiresAt });
  return { ...amounts, id, rate: toUsdPerBtc(centsPerBtc), expiresAt: expiresAt.toISOString() };
}
