import { randomUUID } from 'node:crypto';
import type { Quote } from '@wallet/api';
import { QUOTE_LIFETIME_SECONDS, toUsdPerBtc } from '@wallet/domain';
import { addSeconds } from 'date-fns/addSeconds';
import type { Context } from '../../context.ts';
import type { Database, DbTransaction } from '../../database/create-database.ts';
import type { Tables } from '../../database/tables/index.ts';
import { ApiError } from '../../http/api-error.ts';
import type { ConversionAmounts } from './conversion-limits.ts';

export type QuoteRow = Tables['quotes'];
export type QuoteTerms = ConversionAmounts & { centsPerBtc: number };

/** Stores `terms` as their wallet's only quote. */
export async function issueQuote({ database, clock }: Context, terms: QuoteTerms): Promise<Quote> {
  const id = randomUUID();
  const expiresAt = addSeconds(clock.getNow(), QUOTE_LIFETIME_SECONDS);
  const quote: QuoteRow = { ...terms, id, status: 'open', expiresAt };
  await database
    .insertInto('quotes')
    .values(quote)
    .onConflict((conflict) => conflict.column('walletId').doUpdateSet(quote))
    .execute();
  const { direction, inputAmount, outputAmount, centsPerBtc } = terms;
  return {
    id,
    direction,
    inputAmount,
    outputAmount,
    rate: toUsdPerBtc(centsPerBtc),
    expiresAt: expiresAt.toISOString(),
  };
}

/** Returns a quote, locked if `database` is a transaction. Throws if it is replaced, used or expired. */
export async function requireOpenQuote(
  database: Database,
  walletId: string,
  quoteId: string,
  now: Date,
): Promise<QuoteRow> {
  const quote = await database
    .selectFrom('quotes')
    .selectAll()
    .where('walletId', '=', walletId)
    .forUpdate()
    .executeTakeFirst();
  if (quote?.id !== quoteId) {
    throw new ApiError('quote_not_found', `quoteId=${quoteId} is not the current quote of walletId=${walletId}`);
  }
  if (quote.status === 'used') {
    throw new ApiError('quote_already_used', `quoteId=${quoteId} has status=used`);
  }
  if (quote.expiresAt <= now) {
    throw new ApiError('quote_expired', `quoteId=${quoteId} has expiresAt=${quote.expiresAt.toISOString()}`);
  }
  return quote;
}

/** Marks an open quote as used and returns it. */
export async function consumeQuote(
  dbTransaction: DbTransaction,
  walletId: string,
  quoteId: string,
  now: Date,
): Promise<QuoteRow> {
  const quote = await requireOpenQuote(dbTransaction, walletId, quoteId, now);
  await dbTransaction.updateTable('quotes').set({ status: 'used' }).where('walletId', '=', walletId).execute();
  return quote;
}

export async function expireQuotes({ database, clock }: Context): Promise<void> {
  await database
    .updateTable('quotes')
    .set({ status: 'expired' })
    .where('status', '=', 'open')
    .where('expiresAt', '<=', clock.getNow())
    .execute();
}
