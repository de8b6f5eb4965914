import type { Transaction } from '@wallet/api';
import { convertRoundingUp, getStartOfLocalDay } from '@wallet/domain';
import type { Database, DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { addUsage, getLimitStatus, type LimitStatus, type UsageCounter } from '../../ledger/limit-usage.ts';
import { reserveFunds } from '../../ledger/reservations.ts';
import { findRate } from '../rates/index.ts';
import type { SendRow } from './send-row.ts';

/** The most that one wallet sends to outside wallets in one local calendar day, on both rails together. */
const DAILY_SEND_LIMIT_CENTS = 1_000_000;

function getDailyCounter({ walletId, createdAt }: { walletId: string; createdAt: Date }): UsageCounter {
  return { key: `bitcoinSend:${walletId}`, periodStart: getStartOfLocalDay(createdAt) };
}

/** Reserves the amount and fee of a payment to an outside wallet, and counts it towards the daily limit. */
export async function reserveExternalSend(dbTransaction: DbTransaction, send: SendRow): Promise<Transaction> {
  const transaction = await reserveFunds(dbTransaction, send);

  // A stale price is accurate enough for a limit, so an outage of the treasury's feed does not stop payments.
  const rate = await findRate(dbTransaction, send.createdAt);
  if (!rate) {
    throw new ApiError('rate_unavailable', 'the daily send limit needs a price, and the treasury has posted none');
  }
  // The fee counts, because a payer who owns a routing node could withdraw through fees.
  const totalAmount = transaction.amount + transaction.feeAmount;
  const usedCents = send.currency === 'USD' ? totalAmount : convertRoundingUp(totalAmount, 'BTC', rate.centsPerBtc);
  const remainingCents = DAILY_SEND_LIMIT_CENTS - (await addUsage(dbTransaction, getDailyCounter(send), usedCents));
  if (usedCents > remainingCents) {
    throw new ApiError('send_limit_exceeded', `usedCents=${usedCents} exceeds remainingCents=${remainingCents}`, {
      remainingCents,
    });
  }
  await dbTransaction.insertInto('externalSends').values({ transactionId: send.id, usedCents }).execute();
  return transaction;
}

/** Returns to the daily limit the share of a closed payment that was not spent. An in-app payment used none. */
export async function returnUnusedLimit(
  dbTransaction: DbTransaction,
  transactionId: string,
  spentSats: number,
): Promise<void> {
  const externalSend = await dbTransaction
    .selectFrom('externalSends')
    .innerJoin('transactions', 'transactions.id', 'externalSends.transactionId')
    .innerJoin('reservations', 'reservations.transactionId', 'externalSends.transactionId')
    .select(['reservations.walletId', 'reservations.amount', 'escrowAmount', 'createdAt', 'usedCents'])
    .where('externalSends.transactionId', '=', transactionId)
    .executeTakeFirst();
  if (externalSend) {
    const reservedSats = externalSend.escrowAmount ?? externalSend.amount;
    const unusedCents = (BigInt(externalSend.usedCents) * BigInt(reservedSats - spentSats)) / BigInt(reservedSats);
    await addUsage(dbTransaction, getDailyCounter(externalSend), -Number(unusedCents));
  }
}

export function getSendLimit(database: Database, walletId: string, now: Date): Promise<LimitStatus> {
  return getLimitStatus(database, getDailyCounter({ walletId, createdAt: now }), DAILY_SEND_LIMIT_CENTS);
}
