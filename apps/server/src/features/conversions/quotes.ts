import type { Context } from '../../context.ts';
import type { Database, DbTransaction } from '../../database/create-database.ts';
import type { Tables } from '../../database/tables/index.ts';
import { ApiError } from '../../http/api-error.ts';

export type QuoteRow = Tables['quotes'];

/** Stores `quote` as its wallet's only quote. */
export async function replaceQuote(database: Database, quote: QuoteRow): Promise<void> {
  await database
    .insertInto('quotes')
    .values(quote)
    .onConflict((conflict) => conflict.column('walletId').doUpdateSet(quote))
    .execute();
}

/** Marks an open quote as used and returns it. Throws if it is replaced, used or expired. */
export async function consumeQuote(
  dbTransaction: DbTransaction,
  walletId: string,
  quoteId: string,
  now: Date,
): Promise<QuoteRow> {
  const quote = await dbTransaction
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
