import type { Page, Transaction } from '@wallet/api';
import type { Freeze, PageQuery, UserDetails, UserWallet } from '@wallet/api/console';
import type { Currency } from '@wallet/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/create-database.ts';
import { buildPage, DEFAULT_PAGE_SIZE } from '../../http/build-page.ts';
import { getWalletBalances } from '../../ledger/accounts.ts';
import { toTransaction } from '../../ledger/transactions.ts';
import { type Actor, recordRead } from '../audit/index.ts';
import { getKycCase, selectLatestKycCaseId } from '../kyc/index.ts';
import { queryHistory } from '../transactions/index.ts';
import { getUserSummary, getWalletUserId } from './user-summary.ts';

const MAX_LISTED_SESSION_COUNT = 50;

function selectOwedAmount(currency: Currency): RawBuilder<number> {
  return sql`(select coalesce(sum(amount), 0)::bigint from receivables where wallet_id = wallets.id and currency = ${currency})`;
}

async function listFreezes(database: Database, walletId: string): Promise<Freeze[]> {
  const rows = await database
    .selectFrom('walletFreezes')
    .leftJoin('operators', 'operators.id', 'walletFreezes.operatorId')
    .select(['operationId as id', 'reason', 'fullName as operatorName', 'walletFreezes.createdAt'])
    .where('walletId', '=', walletId)
    .orderBy('walletFreezes.createdAt')
    .execute();
  return rows.map((row) => ({
    ...row,
    source: row.operatorName ? 'operator' : 'reversal',
    createdAt: row.createdAt.toISOString(),
  }));
}

async function listWallets(database: Database, userId: string): Promise<UserWallet[]> {
  const wallets = await database
    .selectFrom('wallets')
    .select(['id', 'ownerType', 'username', 'displayName'])
    .select([selectOwedAmount('USD').as('owedCents'), selectOwedAmount('BTC').as('owedSats')])
    .where('userId', '=', userId)
    .orderBy('ownerType', 'desc')
    .execute();
  return Array.fromAsync(wallets, async (wallet) => ({
    ...wallet,
    ...(await getWalletBalances(database, wallet.id)),
    freezes: await listFreezes(database, wallet.id),
  }));
}

async function listSessions(database: Database, userId: string, now: Date): Promise<UserDetails['sessions']> {
  const rows = await database
    .selectFrom('sessions')
    .select(['id', 'deviceName', 'lastUnlockedAt', 'createdAt'])
    .where('userId', '=', userId)
    .where('expiresAt', '>', now)
    .orderBy('lastUnlockedAt', (order) => order.desc().nullsLast())
    .limit(MAX_LISTED_SESSION_COUNT)
    .execute();
  return rows.map((row) => ({
    ...row,
    lastUnlockedAt: row.lastUnlockedAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  }));
}

export async function viewUser(context: Context, actor: Actor, userId: string): Promise<UserDetails> {
  const { database, clock } = context;
  const now = clock.getNow();
  const summary = await getUserSummary(database, userId);
  await recordRead(context, actor, { action: 'user.view', targetId: userId });

  const { paymentsBlockedUntil, legalName, verifiedAt, kycCaseId } = await database
    .selectFrom('users')
    .leftJoin('businesses', 'businesses.ownerUserId', 'users.id')
    .select(['paymentsBlockedUntil', 'legalName', 'verifiedAt', selectLatestKycCaseId('users.id').as('kycCaseId')])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
  const kycCase = kycCaseId ? await getKycCase(context, kycCaseId) : null;
  return {
    ...summary,
    kycCaseId,
    nationalId: kycCase?.nationalId ?? null,
    birthDate: kycCase?.birthDate ?? null,
    paymentsBlockedUntil:
      paymentsBlockedUntil && paymentsBlockedUntil > now ? paymentsBlockedUntil.toISOString() : null,
    business: legalName ? { legalName, isVerified: verifiedAt !== null } : null,
    wallets: await listWallets(database, userId),
    sessions: await listSessions(database, userId, now),
  };
}

export async function viewHistory(
  context: Context,
  actor: Actor,
  walletId: string,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
): Promise<Page<Transaction>> {
  const userId = await getWalletUserId(context.database, walletId);
  await recordRead(context, actor, { action: 'user.viewHistory', targetId: userId, details: { walletId } });
  const rows = await queryHistory(context.database, walletId, { cursor }, limit + 1);
  return buildPage(rows.map(toTransaction), limit);
}
