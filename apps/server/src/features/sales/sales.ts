import type { Page, Sale, SaleDetail, SalesQuery } from '@wallet/api';
import type { ChargeRail } from '@wallet/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Session } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { buildPage, DEFAULT_PAGE_SIZE } from '../../http/build-page.ts';
import { requireTransaction, toTransaction } from '../../ledger/transactions.ts';
import { buildScopeCondition, resolveSalesScope } from './sales-scope.ts';

/** A sale with the wallets and the rate of its refunds. The response schema omits them. */
export type SaleRecord = Sale & {
  walletId: string;
  payerWalletId: string | null;
  centsPerBtc: number | null;
  isKeptAsDollars: boolean;
};

/** Sums `column` over the pending and completed refunds of the selected sale. */
function sumRefunds(column: 'refunds.usd_cents' | 'payments.amount'): RawBuilder<number> {
  return sql<number>`(
    select coalesce(sum(${sql.ref(column)}), 0)::bigint from refunds join transactions as payments using (id)
    where refunds.sale_id = sales.id and payments.status in ('pending', 'completed')
  )`;
}

/** Returns the newest `rowCount` sales that match `condition`. */
async function querySales(database: Database, condition: RawBuilder<boolean>, rowCount: number): Promise<SaleRecord[]> {
  const matches = database
    .selectFrom('sales')
    .selectAll()
    .where(condition)
    .orderBy('paidAt', 'desc')
    .orderBy('id', 'desc')
    .limit(rowCount);
  const rows = await database
    .selectFrom(matches.as('sales'))
    .innerJoin('charges', 'charges.id', 'sales.id')
    .innerJoin('transactions', 'transactions.id', 'sales.transactionId')
    .leftJoin('terminals', 'terminals.id', 'sales.terminalId')
    .selectAll('sales')
    .select(['usdCents', 'cashierName', 'settlementCurrency', 'charges.centsPerBtc', 'terminals.name as terminalName'])
    .select(['walletId', 'rail', 'note', 'counterparty'])
    .select([sumRefunds('refunds.usd_cents').as('refundedCents'), sumRefunds('payments.amount').as('refundedAmount')])
    .orderBy('sales.paidAt', 'desc')
    .orderBy('sales.id', 'desc')
    .$narrowType<{ rail: ChargeRail }>()
    .execute();

  return rows.map(({ counterparty, refundedCents, refundedAmount, settlementCurrency, ...sale }) => {
    // An in-app payer gets sats back only if the business kept them, so that such a refund needs no conversion.
    const isRefundedInSats = sale.payerWalletId === null || settlementCurrency === 'BTC';
    return {
      ...sale,
      isKeptAsDollars: settlementCurrency === 'USD',
      customerName: counterparty || null,
      refundRail: sale.payerWalletId ? 'internal' : 'lightning',
      refundableCents: sale.usdCents - refundedCents,
      refundableSats: isRefundedInSats && sale.paidSats !== null ? sale.paidSats - refundedAmount : null,
      paidAt: sale.paidAt.toISOString(),
    };
  });
}

export async function listSales(context: Context, session: Session, query: SalesQuery): Promise<Page<Sale>> {
  const scope = await resolveSalesScope(context, session, query);
  const isInScope = buildScopeCondition(scope, { table: 'sales', timeColumn: 'paid_at' });
  const condition = query.cursor
    ? sql<boolean>`${isInScope} and (paid_at, id) < (
        select paid_at, id from sales where id = ${query.cursor} and business_id = ${scope.businessId}
      )`
    : isInScope;
  return buildPage(await querySales(context.database, condition, DEFAULT_PAGE_SIZE + 1), DEFAULT_PAGE_SIZE);
}

/** Returns a sale of the business that the session's user owns. */
export async function requireOwnSale(database: Database, { userId }: Session, saleId: string): Promise<SaleRecord> {
  const condition = sql<boolean>`id = ${saleId} and business_id = (select id from businesses where owner_user_id = ${userId})`;
  const [sale] = await querySales(database, condition, 1);
  if (!sale) {
    throw new ApiError('not_found', `userId=${userId} has no saleId=${saleId}`);
  }
  return sale;
}

export async function getSale({ database }: Context, session: Session, saleId: string): Promise<SaleDetail> {
  const sale = await requireOwnSale(database, session, saleId);
  const refundRows = await database
    .selectFrom('refunds')
    .innerJoin('transactions', 'transactions.id', 'refunds.id')
    .selectAll('transactions')
    .select('usdCents')
    .where('saleId', '=', saleId)
    .orderBy('sequenceNumber', 'desc')
    .execute();
  return {
    ...sale,
    transaction: await requireTransaction(database, sale.transactionId),
    refunds: refundRows.map((row) => ({ id: row.id, saleId, usdCents: row.usdCents, transaction: toTransaction(row) })),
  };
}
