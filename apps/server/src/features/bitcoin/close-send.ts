import type { ErrorCode } from '@wallet/api';
import { convertRoundingDown, DOLLAR_REFUND_WINDOW_MINUTES } from '@wallet/domain';
import { addMinutes } from 'date-fns/addMinutes';
import type { NotNull } from 'kysely';
import { v7 as generateUuidV7 } from 'uuid';
import type { DbTransaction } from '../../database/create-database.ts';
import { getSystemAccount } from '../../ledger/accounts.ts';
import { lockWalletAndTreasury } from '../../ledger/post-entries.ts';
import { recordConversion } from '../../ledger/record-conversion.ts';
import { releaseReservation, settleReservation } from '../../ledger/reservations.ts';
import { requireTransaction, updateRailDetails } from '../../ledger/transactions.ts';
import { countConversion, lockConversionLimits } from '../conversions/index.ts';
import { returnUnusedLimit } from './external-sends.ts';

interface ClosedSend {
  transactionId: string;
  /** When the node sent the payment. Null if it never did. */
  dispatchedAt: Date | null;
  /** When the payment ended at the node. Defaults to `closedAt`. */
  resolvedAt?: Date;
  closedAt: Date;
}

interface DollarSend {
  walletId: string;
  reservedCents: number;
  escrowSats: number;
  centsPerBtc: number;
  createdAt: Date;
}

/** Takes the locks that closing a payment from dollars needs, in order. Returns undefined for any other payment. */
async function lockDollarSend(dbTransaction: DbTransaction, transactionId: string): Promise<DollarSend | undefined> {
  const send = await dbTransaction
    .selectFrom('reservations')
    .innerJoin('transactions', 'transactions.id', 'reservations.transactionId')
    .select(['reservations.walletId', 'reservations.amount as reservedCents', 'escrowAmount as escrowSats'])
    .select(['centsPerBtc', 'createdAt'])
    .where('transactionId', '=', transactionId)
    .where('escrowAmount', 'is not', null)
    .$narrowType<{ escrowSats: NotNull; centsPerBtc: NotNull }>()
    .executeTakeFirst();
  if (send) {
    await lockConversionLimits(dbTransaction, send.walletId, send.createdAt);
    await lockWalletAndTreasury(dbTransaction, send.walletId);
  }
  return send;
}

/**
 * Decides the currency of what a closed payment from dollars did not spend. Within the refund window it stays in dollars.
 * Later it is converted at the locked rate: a recipient who can hold a payment must not also choose between currencies.
 * That includes an unused fee, because a payer who owns a routing node can move any amount as a fee.
 */
async function returnRemainder(
  dbTransaction: DbTransaction,
  { walletId, reservedCents, escrowSats, centsPerBtc, createdAt }: DollarSend,
  { transactionId, dispatchedAt, closedAt, resolvedAt = closedAt }: ClosedSend,
  spent: { usdCents: number; btcSats: number },
): Promise<void> {
  const amount = reservedCents - spent.usdCents;
  const returnedSats = Math.min(escrowSats - spent.btcSats, convertRoundingDown(amount, 'USD', centsPerBtc));
  const isLate = dispatchedAt !== null && resolvedAt > addMinutes(dispatchedAt, DOLLAR_REFUND_WINDOW_MINUTES);
  if (!isLate || returnedSats === 0) {
    const reversal = { walletId, direction: 'usdToBtc', inputAmount: -amount, outputAmount: -returnedSats } as const;
    return countConversion(dbTransaction, reversal, createdAt);
  }
  await recordConversion(dbTransaction, {
    id: generateUuidV7(),
    walletId,
    currency: 'USD',
    amount,
    outputAmount: returnedSats,
    centsPerBtc,
    createdAt: closedAt,
  });
  const explanation = { returnedSats, unconvertedReason: 'returned_as_bitcoin' } as const;
  await updateRailDetails(dbTransaction, transactionId, explanation, closedAt);
}

/** Completes a payment to an outside wallet, and returns its unused fee to the wallet and to the daily limits. */
export async function settleSend(
  dbTransaction: DbTransaction,
  settlement: ClosedSend & { amountSats: number; feeSats: number },
): Promise<void> {
  const { transactionId, amountSats, feeSats, closedAt } = settlement;
  const dollarSend = await lockDollarSend(dbTransaction, transactionId);
  const wasOpen = await settleReservation(dbTransaction, {
    transactionId,
    clearingAccount: getSystemAccount('node', 'BTC'),
    amount: amountSats,
    feeAmount: feeSats,
    settledAt: closedAt,
  });
  if (!wasOpen) {
    return;
  }
  const btcSats = amountSats + feeSats;
  if (dollarSend) {
    const { amount, feeAmount } = await requireTransaction(dbTransaction, transactionId);
    await returnRemainder(dbTransaction, dollarSend, settlement, { usdCents: amount + feeAmount, btcSats });
  }
  await returnUnusedLimit(dbTransaction, transactionId, btcSats);
}

/** Returns the amount and fee of a payment that has definitely failed, and what it used of the daily limits. */
export async function releaseSend(
  dbTransaction: DbTransaction,
  release: ClosedSend & { failureReason: ErrorCode },
): Promise<void> {
  const { transactionId, failureReason, closedAt: releasedAt } = release;
  const dollarSend = await lockDollarSend(dbTransaction, transactionId);
  if (!(await releaseReservation(dbTransaction, { transactionId, status: 'failed', failureReason, releasedAt }))) {
    return;
  }
  if (dollarSend) {
    await returnRemainder(dbTransaction, dollarSend, release, { usdCents: 0, btcSats: 0 });
  }
  await returnUnusedLimit(dbTransaction, transactionId, 0);
}
