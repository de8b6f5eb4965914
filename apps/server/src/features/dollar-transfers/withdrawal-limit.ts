import type { Transaction, WalletSelector, WithdrawalLimit } from '@wallet/api';
import {
  BUSINESS_DAILY_WITHDRAWAL_LIMIT_CENTS,
  DAILY_WITHDRAWAL_LIMIT_CENTS,
  getStartOfLocalDay,
} from '@wallet/domain';
import type { Session } from '../../auth/sessions.ts';
import { selectWallet } from '../../auth/wallet-access.ts';
import type { Context } from '../../context.ts';
import type { Database, DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { addUsage, getLimitStatus, type UsageCounter } from '../../ledger/limit-usage.ts';

type Withdrawal = Pick<Transaction, 'id' | 'walletId' | 'amount'>;

/** Decides which daily limit a withdrawal from `walletId` counts against: a verified business's, or else its user's. */
async function selectDailyLimit(
  database: Database,
  walletId: string,
  now: Date,
): Promise<{ counter: UsageCounter; limitCents: number }> {
  const { userId, ownerId, verifiedAt } = await database
    .selectFrom('wallets')
    .leftJoin('businesses', 'businesses.walletId', 'wallets.id')
    .select(['userId', 'ownerId', 'verifiedAt'])
    .where('wallets.id', '=', walletId)
    .executeTakeFirstOrThrow();
  return {
    counter: { key: `withdrawal:${verifiedAt ? ownerId : userId}`, periodStart: getStartOfLocalDay(now) },
    limitCents: verifiedAt ? BUSINESS_DAILY_WITHDRAWAL_LIMIT_CENTS : DAILY_WITHDRAWAL_LIMIT_CENTS,
  };
}

export async function getWithdrawalLimit(
  { database, clock }: Context,
  session: Session,
  selector: WalletSelector,
): Promise<WithdrawalLimit> {
  const walletId = await selectWallet(database, session, selector);
  const { counter, limitCents } = await selectDailyLimit(database, walletId, clock.getNow());
  return getLimitStatus(database, counter, limitCents);
}

/** Counts `withdrawal` against its limit for the day of `now`, under a row lock. Throws if it exceeds the limit. */
export async function consumeWithdrawalLimit(
  dbTransaction: DbTransaction,
  withdrawal: Withdrawal,
  now: Date,
): Promise<void> {
  const { id, walletId, amount } = withdrawal;
  const { counter, limitCents } = await selectDailyLimit(dbTransaction, walletId, now);
  // The correction of an ATM report can raise the usage above the limit.
  const remainingCents = Math.max(0, limitCents - (await addUsage(dbTransaction, counter, amount)));
  if (amount > remainingCents) {
    throw new ApiError('withdrawal_limit_exceeded', `usdCents=${amount} exceeds remainingCents=${remainingCents}`, {
      remainingCents,
    });
  }
  await dbTransaction
    .insertInto('withdrawals')
    .values({ transactionId: id, limitKey: counter.key, periodStart: counter.periodStart })
    .execute();
}

/** Returns `unpaidCents` to the limit and day that the withdrawal counted against. */
export async function restoreWithdrawalLimit(
  dbTransaction: DbTransaction,
  transactionId: string,
  unpaidCents: number,
): Promise<void> {
  const counter = await dbTransaction
    .selectFrom('withdrawals')
    .select(['limitKey as key', 'periodStart'])
    .where('transactionId', '=', transactionId)
    .executeTakeFirstOrThrow();
  await addUsage(dbTransaction, counter, -unpaidCents);
}

/** Counts a withdrawal from an earlier day against today's limit instead. Throws if it exceeds that limit. */
export async function moveWithdrawalToToday(
  dbTransaction: DbTransaction,
  withdrawal: Withdrawal & { createdAt: Date },
  now: Date,
): Promise<void> {
  if (withdrawal.createdAt < getStartOfLocalDay(now)) {
    await restoreWithdrawalLimit(dbTransaction, withdrawal.id, withdrawal.amount);
    await dbTransaction.deleteFrom('withdrawals').where('transactionId', '=', withdrawal.id).execute();
    await consumeWithdrawalLimit(dbTransaction, withdrawal, now);
  }
}
