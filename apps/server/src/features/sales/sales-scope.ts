import type { SalesFilter } from '@wallet/api';
import { getLocalDate, getStartOfLocalDate, MAX_SALES_RANGE_DAYS } from '@wallet/domain';
import { addHours } from 'date-fns/addHours';
import { type RawBuilder, sql } from 'kysely';
import type { Session } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { requireSeller } from '../businesses/index.ts';

export const HOURS_PER_DAY = 24;

/** The sales that a request covers: those of one business from `start` up to, but excluding, `end`. */
export interface SalesScope extends SalesFilter {
  businessId: string;
  fromDate: string;
  toDate: string;
  start: Date;
  end: Date;
}

/** Applies the defaults of `filter`. A cashier always gets today's sales of its terminal. */
export async function resolveSalesScope(
  { database, clock }: Context,
  session: Session,
  filter: SalesFilter,
): Promise<SalesScope> {
  const { business, terminal } = await requireSeller(database, session);
  const allowedFilter: SalesFilter = terminal ? { terminalId: terminal.id } : filter;
  const { terminalId, cashierId, toDate = getLocalDate(clock.getNow()), fromDate = toDate } = allowedFilter;

  const start = getStartOfLocalDate(fromDate);
  const end = addHours(getStartOfLocalDate(toDate), HOURS_PER_DAY);
  if (end <= start || end > addHours(start, MAX_SALES_RANGE_DAYS * HOURS_PER_DAY)) {
    throw new ApiError('invalid_date_range', `fromDate=${fromDate} to toDate=${toDate} is reversed or too long`);
  }
  return { businessId: business.id, terminalId, cashierId, fromDate, toDate, start, end };
}

/** Builds the SQL condition of `scope`, for a query that has the business and time in `table`. */
export function buildScopeCondition(
  { businessId, start, end, terminalId, cashierId }: SalesScope,
  { table, timeColumn, sellerTable = table }: { table: string; timeColumn: string; sellerTable?: string },
): RawBuilder<boolean> {
  const time = sql.id(table, timeColumn);
  const conditions = [
    sql`${sql.id(table, 'business_id')} = ${businessId}`,
    sql`${time} >= ${start}`,
    sql`${time} < ${end}`,
  ];
  if (terminalId) {
    conditions.push(sql`${sql.id(sellerTable, 'terminal_id')} = ${terminalId}`);
  }
  if (cashierId) {
    conditions.push(sql`${sql.id(sellerTable, 'cashier_id')} = ${cashierId}`);
  }
  return sql<boolean>`${sql.join(conditions, sql` and `)}`;
}
