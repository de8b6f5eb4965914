import type { TransferRequest } from '@wallet/api';
import { convertRoundingDown, convertRoundingUp, type Currency } from '@wallet/domain';
import type { Context } from '../../context.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import type { NewReservation } from '../../ledger/reservations.ts';
import {
  checkConversionCapacity,
  consumePaymentQuote,
  type ConversionAmounts,
  issuePaymentQuote,
  type PreviewQuote,
  requirePaymentQuote,
} from '../conversions/index.ts';
import { getFreshCentsPerBtc } from '../rates/index.ts';

interface DollarPricing {
  currency: 'USD';
  centsPerBtc: number;
  /** USD for a wallet of this ledger that receives dollars. It gets the payer's, so nothing is converted or rounded twice. */
  recipientCurrency: Currency;
}

/** The balance that pays a bitcoin destination, and its price for sats. */
export type Pricing = { currency: 'BTC' } | DollarPricing;
export type QuotedPricing = { currency: 'BTC' } | (DollarPricing & { quoteId: string });

/** Converts `amountSats` to the currency of the paying balance. */
export function convertFromSatsRoundingUp(pricing: Pricing, amountSats: number): number {
  return pricing.currency === 'BTC' ? amountSats : convertRoundingUp(amountSats, 'BTC', pricing.centsPerBtc);
}

/** Converts `amount` of the paying balance to sats. */
export function convertToSatsRoundingDown(pricing: Pricing, amount: number): number {
  return pricing.currency === 'BTC' ? amount : convertRoundingDown(amount, 'USD', pricing.centsPerBtc);
}

export async function getCurrentPricing(
  { database, clock }: Context,
  currency: Currency,
  recipientCurrency: Currency,
): Promise<Pricing> {
  return currency === 'BTC'
    ? { currency }
    : { currency, recipientCurrency, centsPerBtc: await getFreshCentsPerBtc(database, clock.getNow()) };
}

function buildPurchase(walletId: string, pricing: DollarPricing, usdCents: number): ConversionAmounts {
  return {
    walletId,
    direction: 'usdToBtc',
    inputAmount: usdCents,
    outputAmount: convertToSatsRoundingDown(pricing, usdCents),
  };
}

/**
 * Locks the rate of a payment from dollars that debits up to `maxTotalAmount`, if the limits allow `minTotalAmount`.
 * The two differ when the payer can choose a fee. A payment from bitcoin needs no quote.
 */
export async function quotePricing(
  context: Context,
  walletId: string,
  pricing: Pricing,
  minTotalAmount: number,
  maxTotalAmount: number = minTotalAmount,
): Promise<PreviewQuote> {
  if (pricing.currency === 'BTC') {
    return {};
  }
  if (pricing.recipientCurrency === 'BTC') {
    await checkConversionCapacity(context, context.database, buildPurchase(walletId, pricing, minTotalAmount));
  }
  const conversion = buildPurchase(walletId, pricing, maxTotalAmount);
  return issuePaymentQuote(context, { ...conversion, centsPerBtc: pricing.centsPerBtc });
}

export async function getQuotedPricing(
  context: Context,
  { walletId, request }: { walletId: string; request: TransferRequest },
  recipientCurrency: Currency,
): Promise<QuotedPricing> {
  const { currency } = request;
  if (currency === 'BTC') {
    return { currency };
  }
  const { id, centsPerBtc } = await requirePaymentQuote(context, walletId, request);
  return { currency, recipientCurrency, centsPerBtc, quoteId: id };
}

/** Consumes the quote of a payment from dollars, in the database transaction that then reserves `send`. */
export async function consumePricingQuote(
  context: Context,
  dbTransaction: DbTransaction,
  pricing: QuotedPricing,
  send: NewReservation,
): Promise<void> {
  if (pricing.currency === 'USD') {
    await consumePaymentQuote(context, dbTransaction, pricing.quoteId, send);
  }
}
