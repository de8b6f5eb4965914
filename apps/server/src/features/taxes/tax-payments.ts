import type { Page, TaxPayment, TaxPaymentQuery } from '@wallet/api';
import type { Session } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { buildPage, DEFAULT_PAGE_SIZE } from '../../http/build-page.ts';
import { toTransaction } from '../../ledger/transactions.ts';

/** Returns the newest payments of the user's business: one more than a page, or only the one with `id`. */
async function queryTaxPayments(
  database: Database,
  { userId }: Session,
  { id, cursor }: TaxPaymentQuery & { id?: string },
): Promise<TaxPayment[]> {
  const businessId = database.selectFrom('businesses').select('id').where('ownerUserId', '=', userId);
  let query = database
    .selectFrom('taxPayments')
    .innerJoin('transactions', 'transactions.id', 'taxPayments.id')
    .selectAll('transactions')
    .select(['businessId', 'formNumber', 'period', 'taxpayerName', 'amountDueCents', 'convertedSats'])
    .select('taxPayments.status as paymentStatus')
    .where('businessId', '=', businessId)
    .orderBy('taxPayments.sequenceNumber', 'desc')
    .limit(DEFAULT_PAGE_SIZE + 1);
  if (id) {
    query = query.where('taxPayments.id', '=', id);
  }
  if (cursor) {
    const cursorSequenceNumber = database
      .selectFrom('taxPayments')
      .select('sequenceNumber')
      .where('id', '=', cursor)
      .where('businessId', '=', businessId);
    query = query.where('taxPayments.sequenceNumber', '<', cursorSequenceNumber);
  }
  return (await query.execute()).map((row) => ({
    id: row.id,
    businessId: row.businessId,
    transactionId: row.id,
    formNumber: row.formNumber,
    period: row.period,
    taxpayerName: row.taxpayerName,
    amountDueCents: row.amountDueCents,
    status: row.paymentStatus,
    reference: row.externalRef,
    convertedSats: row.convertedSats,
    transaction: toTransaction(row),
  }));
}

export async function listTaxPayments(
  { database }: Context,
  session: Session,
  query: TaxPaymentQuery,
): Promise<Page<TaxPayment>> {
  return buildPage(await queryTaxPayments(database, session, query), DEFAULT_PAGE_SIZE);
}

export async function getTaxPayment({ database }: Context, session: Session, id: string): Promise<TaxPayment> {
  const [payment] = await queryTaxPayments(database, session, { id });
  if (!payment) {
    throw new ApiError('not_found', `userId=${session.userId} has no taxPaymentId=${id}`);
  }
  return payment;
}
