import type { TaxForm, TaxPayment, TaxPaymentRequest, Transaction } from '@wallet/api';
import { toCentsPerBtc } from '@wallet/domain';
import { v7 as generateUuidV7 } from 'uuid';
import { authorizePayment } from '../../auth/authorize-payment.ts';
import type { Session } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { insertPendingPayment, runPaymentAttempt } from '../../jobs/pending-payments.ts';
import { executePaymentOnce, replayOnError } from '../../ledger/idempotency.ts';
import { reserveFunds } from '../../ledger/reservations.ts';
import { type BusinessRow, requireBusiness } from '../businesses/index.ts';
import { convertAtQuote } from '../conversions/index.ts';
import { lookUpTaxForm } from './look-up-tax-form.ts';
import { TAX_PAYMENT_PROCESSOR } from './process-tax-payment.ts';
import { getTaxPayment } from './tax-payments.ts';

/** A unique index lets one of any number of concurrent payments claim a form. */
async function claimForm(
  dbTransaction: DbTransaction,
  id: string,
  business: BusinessRow,
  form: TaxForm,
): Promise<void> {
  const { taxIdHash, encryptedTaxId } = business;
  await dbTransaction
    .insertInto('taxPayments')
    .values({ ...form, id, businessId: business.id, taxIdHash, encryptedTaxId, status: 'pending' })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('tax_payment_pending', 'the form has a concurrent payment'));
}

/** Sells the sats of the request's quote, and returns its rate in cents per BTC. */
async function convertBitcoin(
  context: Context,
  dbTransaction: DbTransaction,
  walletId: string,
  { id, quoteId, amountDueCents }: TaxPaymentRequest,
): Promise<number | null> {
  if (!quoteId) {
    throw new ApiError('invalid_request', 'field=quoteId is required for currency=BTC', { field: 'quoteId' });
  }
  const conversion = { id: generateUuidV7(), walletId, quoteId, direction: 'btcToUsd' } as const;
  const { amount, outputAmount, rateUsdPerBtc } = await convertAtQuote(context, dbTransaction, conversion);
  if ((outputAmount ?? 0) < amountDueCents) {
    throw new ApiError('quote_not_found', `quoteId=${quoteId} does not cover amountDueCents=${amountDueCents}`);
  }
  await dbTransaction.updateTable('taxPayments').set({ convertedSats: amount }).where('id', '=', id).execute();
  return rateUsdPerBtc && toCentsPerBtc(rateUsdPerBtc);
}

/** Reserves the amount due. The conversion of a payment from bitcoin commits together with the reservation. */
async function reserveTaxPayment(
  context: Context,
  dbTransaction: DbTransaction,
  walletId: string,
  request: TaxPaymentRequest,
): Promise<Transaction> {
  const { id, formNumber, period } = request;
  const createdAt = context.clock.getNow();
  const centsPerBtc =
    request.currency === 'BTC' ? await convertBitcoin(context, dbTransaction, walletId, request) : null;
  const transaction = await reserveFunds(dbTransaction, {
    id,
    walletId,
    type: 'tax',
    currency: 'USD',
    amount: request.amountDueCents,
    rail: 'internal',
    note: `${formNumber} · ${period}`,
    centsPerBtc,
    createdAt,
  });
  await insertPendingPayment(dbTransaction, TAX_PAYMENT_PROCESSOR, id, createdAt);
  return transaction;
}

/** Pays a form from the business wallet. If the authority gives no final result at once, the payment is pending. */
export async function createTaxPayment(
  context: Context,
  session: Session,
  request: TaxPaymentRequest,
): Promise<TaxPayment> {
  const { id, amountDueCents } = request;
  const business = await requireBusiness(context.database, session);
  await authorizePayment(context, session, { ...request, walletId: business.walletId }, 'tax');

  const operation = { name: 'taxPayment', callerId: session.userId, request };
  await replayOnError(context, operation, async () => {
    const form = await lookUpTaxForm(context, business, request);
    if (form.amountDueCents !== amountDueCents) {
      throw new ApiError('tax_amount_changed', `amountDueCents=${amountDueCents} is now ${form.amountDueCents}`);
    }
    return executePaymentOnce(context, operation, async (dbTransaction) => {
      await claimForm(dbTransaction, id, business, form);
      return reserveTaxPayment(context, dbTransaction, business.walletId, request);
    });
  });

  await runPaymentAttempt(context, [TAX_PAYMENT_PROCESSOR], id);
  return getTaxPayment(context, session, id);
}
