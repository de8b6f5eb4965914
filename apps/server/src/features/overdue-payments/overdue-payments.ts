import type { Page } from '@wallet/api';
import { EXTERNAL_RAILS, type ExternalRail, type OverduePayment, type PageQuery } from '@wallet/api/console';
import { subMinutes } from 'date-fns/subMinutes';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../context.ts';
import { buildCursorCondition } from '../../database/build-cursor-condition.ts';
import type { Database } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { buildPage, DEFAULT_PAGE_SIZE } from '../../http/build-page.ts';
import { toTransaction } from '../../ledger/transactions.ts';
import { RAIL_RULES } from './rails.ts';
import { listResolutions } from './resolutions.ts';

/** A tax payment's history row does not name its rail. */
const RAIL = sql<ExternalRail>`case transactions.type when 'tax' then 'tax' else transactions.rail end`;

/** A pending on-chain deposit reserves nothing, and only the chain can decide it. */
const IS_EXTERNAL_PAYMENT = sql<boolean>`${RAIL} <> 'internal' and transactions.type not in ('receive', 'charge')`;

/** It is null for an unclaimed cash code, which expires by itself. */
const WAITING_SINCE = sql`case transactions.rail
  when 'atm' then (select claimed_at from cash_codes where cash_codes.id = transactions.id)
  else transactions.created_at
end`;

function buildOverdueCondition(now: Date): RawBuilder<boolean> {
  const railConditions = EXTERNAL_RAILS.map(
    (rail) => sql`when ${rail} then ${WAITING_SINCE} <= ${subMinutes(now, RAIL_RULES[rail].overdueMinutes)}`,
  );
  return sql`transactions.status = 'pending' and case ${RAIL} ${sql.join(railConditions, sql` `)} end`;
}

async function loadClaims(database: Database, transactionIds: string[]): Promise<Map<string, OverduePayment['claim']>> {
  const rows = await database
    .selectFrom('cashCodes')
    .innerJoin('atms', 'atms.id', 'cashCodes.atmId')
    .select(['cashCodes.id as transactionId', 'claimId as id', 'atmId', 'name as atmName', 'claimedAt'])
    .select((builder) =>
      builder
        .selectFrom('refusedAtmReports as reports')
        .select('reports.usdCents')
        .whereRef('reports.atmId', '=', 'cashCodes.atmId')
        .whereRef('reports.claimId', '=', 'cashCodes.claimId')
        .orderBy('receivedAt', 'desc')
        .limit(1)
        .as('refusedCents'),
    )
    .where('cashCodes.id', '=', sql<string>`any(${transactionIds})`)
    .execute();
  return new Map(
    rows.map(({ transactionId, id, claimedAt, ...claim }) => [
      transactionId,
      id && claimedAt ? { ...claim, id, claimedAt: claimedAt.toISOString() } : null,
    ]),
  );
}

async function queryPayments(
  database: Database,
  condition: RawBuilder<boolean>,
  rowCount: number,
): Promise<OverduePayment[]> {
  const rows = await database
    .selectFrom('transactions')
    .innerJoin('wallets', 'wallets.id', 'transactions.walletId')
    .innerJoin('users', 'users.id', 'wallets.userId')
    .selectAll('transactions')
    .select(['userId', 'fullName', RAIL.as('externalRail')])
    .where(IS_EXTERNAL_PAYMENT)
    .where(condition)
    .orderBy('transactions.createdAt')
    .orderBy('transactions.id')
    .limit(rowCount)
    .execute();
  const transactionIds = rows.map((row) => row.id);
  const claims = await loadClaims(database, transactionIds);
  const resolutions = await listResolutions(database, 'transactionId', transactionIds);
  const currentResolutions = resolutions.filter(
    ({ status, refusedReportId }) => status !== 'rejected' && !refusedReportId,
  );
  return rows.map((row) => ({
    id: row.id,
    rail: row.externalRail,
    transaction: toTransaction(row),
    userId: row.userId,
    fullName: row.fullName,
    claim: claims.get(row.id) ?? null,
    resolution: currentResolutions.find(({ transactionId }) => transactionId === row.id) ?? null,
  }));
}

export async function listOverduePayments(
  { database, clock }: Context,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
): Promise<Page<OverduePayment>> {
  const isAfterCursor = buildCursorCondition('transactions', 'createdAt', cursor);
  const condition = sql<boolean>`${buildOverdueCondition(clock.getNow())} and ${isAfterCursor}`;
  return buildPage(await queryPayments(database, condition, limit + 1), limit);
}

/** Returns an external payment in any status. */
export async function getExternalPayment(database: Database, id: string): Promise<OverduePayment> {
  const [payment] = await queryPayments(database, sql`transactions.id = ${id}`, 1);
  if (!payment) {
    throw new ApiError('not_found', `transactionId=${id} is not an external payment`);
  }
  return payment;
}

export async function requireOverduePayment({ database, clock }: Context, id: string): Promise<OverduePayment> {
  const condition = sql<boolean>`transactions.id = ${id} and ${buildOverdueCondition(clock.getNow())}`;
  const [payment] = await queryPayments(database, condition, 1);
  if (!payment) {
    throw new ApiError('payment_not_overdue', `transactionId=${id} is not an overdue payment`);
  }
  return payment;
}
