import type { Transaction } from '@wallet/api';
import { DOLLAR_TRANSACTION_TYPES, type DollarRail, type DollarTransferType } from '@wallet/domain';
import type { DbTransaction } from '../../database/create-database.ts';
import { getSystemAccount } from '../../ledger/accounts.ts';
import { abandonDeposit, completeDeposit, recordPendingDeposit } from '../../ledger/record-deposit.ts';
import { type Release, releaseReservation, reserveFunds, settleReservation } from '../../ledger/reservations.ts';
import { consumeWithdrawalLimit, restoreWithdrawalLimit } from './withdrawal-limit.ts';

// Each function locks the wallet's accounts before the limit's counter. One order prevents deadlocks.

interface DollarTransfer {
  /** The id of its transaction. */
  id: string;
  type: DollarTransferType;
  usdCents: number;
}

/** Adds the pending history row. A withdrawal also reserves its amount and counts against the daily limit. */
export async function startDollarTransfer(
  dbTransaction: DbTransaction,
  { id, type, usdCents }: DollarTransfer,
  details: { rail: DollarRail; walletId: string; counterparty: string; createdAt: Date },
): Promise<Transaction> {
  const transactionType = DOLLAR_TRANSACTION_TYPES[details.rail][type];
  const row = { ...details, id, type: transactionType, currency: 'USD' as const, amount: usdCents };
  if (type === 'deposit') {
    return recordPendingDeposit(dbTransaction, row);
  }
  const withdrawal = await reserveFunds(dbTransaction, row);
  await consumeWithdrawalLimit(dbTransaction, withdrawal, details.createdAt);
  return withdrawal;
}

interface Completion {
  rail: DollarRail;
  /** What the rail moved. The rest of a withdrawal returns to the balance and to the daily limit. */
  movedCents: number;
  externalRef?: string;
  completedAt: Date;
}

/** Credits a deposit or settles a withdrawal that its rail has confirmed. A repeat changes nothing and returns false. */
export async function completeDollarTransfer(
  dbTransaction: DbTransaction,
  { id, type, usdCents }: DollarTransfer,
  { rail, movedCents, externalRef, completedAt }: Completion,
): Promise<boolean> {
  const result = { transactionId: id, clearingAccount: getSystemAccount(rail, 'USD'), amount: movedCents, externalRef };
  if (type === 'deposit') {
    return completeDeposit(dbTransaction, { ...result, completedAt });
  }
  const isSettled = await settleReservation(dbTransaction, { ...result, feeAmount: 0, settledAt: completedAt });
  if (isSettled && movedCents < usdCents) {
    await restoreWithdrawalLimit(dbTransaction, id, usdCents - movedCents);
  }
  return isSettled;
}

/** Ends a transfer that is known to have moved nothing. A repeat changes nothing and returns false. */
export async function abandonDollarTransfer(
  dbTransaction: DbTransaction,
  { id, type, usdCents }: DollarTransfer,
  { abandonedAt, ...outcome }: Pick<Release, 'status' | 'failureReason'> & { abandonedAt: Date },
): Promise<boolean> {
  if (type === 'deposit') {
    return abandonDeposit(dbTransaction, { ...outcome, transactionId: id, abandonedAt });
  }
  const isReleased = await releaseReservation(dbTransaction, {
    ...outcome,
    transactionId: id,
    releasedAt: abandonedAt,
  });
  if (isReleased) {
    await restoreWithdrawalLimit(dbTransaction, id, usdCents);
  }
  return isReleased;
}
