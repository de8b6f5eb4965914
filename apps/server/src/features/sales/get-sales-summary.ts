import type { Sale, SalesFilter, SalesSummary, SalesTotals } from '@wallet/api';
import { COUNTRY } from '@wallet/domain';
import { sql } from 'kysely';
import type { Session } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/create-database.ts';
import { buildScopeCondition, HOURS_PER_DAY, resolveSalesScope, type SalesScope } from './sales-scope.ts';

type Subtotal = Omit<SalesTotals, 'netCents'> &
  Pick<Sale, 'terminalId' | 'terminalName' | 'cashierId' | 'cashierName'> & { localHour: number };

/** Returns one row for each terminal, cashier and local hour of the day, the most recently active first. */
async function querySubtotals(database: Database, scope: SalesScope): Promise<Subtotal[]> {
  const { rows } = await sql<Subtotal>`
    with activity as (
      select hour_start as occurred_at, terminal_id, cashier_id, cashier_name, sale_count, gross_cents, 0 as refunded_cents
      from hourly_sales
      where ${buildScopeCondition(scope, { table: 'hourly_sales', timeColumn: 'hour_start' })}
      union all
      select refunds.created_at, terminal_id, cashier_id, cashier_name, 0, 0, refunds.usd_cents
      from refunds join transactions using (id) join charges on charges.id = refunds.sale_id
      where ${buildScopeCondition(scope, { table: 'refunds', timeColumn: 'created_at', sellerTable: 'charges' })}
        and transactions.status in ('pending', 'completed')
    )
    select terminal_id, terminals.name as terminal_name, cashier_id, cashier_name,
      extract(hour from (occurred_at at time zone 'UTC') + make_interval(hours => ${COUNTRY.utcOffsetHours}))::integer as local_hour,
      sum(sale_count)::bigint as sale_count,
      sum(gross_cents)::bigint as gross_cents,
      sum(refunded_cents)::bigint as refunded_cents
    from activity left join terminals on terminals.id = terminal_id
    group by terminal_id, terminal_name, cashier_id, cashier_name, local_hour
    order by max(occurred_at) desc
  `.execute(database);
  return rows;
}

function sumSubtotals(subtotals: Subtotal[]): SalesTotals {
  const totals = { saleCount: 0, grossCents: 0, refundedCents: 0 };
  for (const subtotal of subtotals) {
    totals.saleCount += subtotal.saleCount;
    totals.grossCents += subtotal.grossCents;
    totals.refundedCents += subtotal.refundedCents;
  }
  return { ...totals, netCents: totals.grossCents - totals.refundedCents };
}

function compareByGross(first: SalesTotals, second: SalesTotals): number {
  return second.grossCents - first.grossCents;
}

/** Totals the sales and refunds that match `filter`. Its cost depends on the range, not on the number of sales. */
export async function getSalesSummary(context: Context, session: Session, filter: SalesFilter): Promise<SalesSummary> {
  const scope = await resolveSalesScope(context, session, filter);
  const subtotals = await querySubtotals(context.database, scope);

  const subtotalsByHour = Map.groupBy(subtotals, (subtotal) => subtotal.localHour);
  const terminals = [...Map.groupBy(subtotals, (subtotal) => subtotal.terminalId)].map(([terminalId, group]) => ({
    terminalId,
    terminalName: group[0]?.terminalName ?? null,
    ...sumSubtotals(group),
  }));
  const cashiers = [...Map.groupBy(subtotals, (subtotal) => subtotal.cashierId)].map(([cashierId, group]) => ({
    cashierId,
    cashierName: group[0]?.cashierName ?? null,
    ...sumSubtotals(group),
  }));
  return {
    ...sumSubtotals(subtotals),
    fromDate: scope.fromDate,
    toDate: scope.toDate,
    hourlyGrossCents: Array.from(
      { length: HOURS_PER_DAY },
      (_, hour) => sumSubtotals(subtotalsByHour.get(hour) ?? []).grossCents,
    ),
    terminals: terminals.sort(compareByGross),
    cashiers: cashiers.sort(compareByGross),
  };
}
