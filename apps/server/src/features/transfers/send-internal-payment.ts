import type { Transaction } from '@wallet/api';
import { getBalance, type InternalDestination } from '@wallet/domain';
import type { Context } from '../../context.ts';
import { batchWrites } from '../../database/batch-writes.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { checkRateLimit, enforceRateLimit } from '../../http/rate-limit.ts';
import { getWalletAccount, getWalletBalances } from '../../ledger/accounts.ts';
import { assertTransactionIdUnused, executeEachOnce, getPaymentResult } from '../../ledger/idempotency.ts';
import { requireAmount } from '../../ledger/payment-amount.ts';
import { assertBalanceCovers } from '../../ledger/post-entries.ts';
import { recordTransfers, type Transfer } from '../../ledger/record-transfer.ts';
import type { TransferOperation } from '../bitcoin/index.ts';
import { convertReceipt } from '../conversions/index.ts';
import { findFreshCentsPerBtc } from '../rates/index.ts';
import { getParty, type WalletParty } from '../wallets/index.ts';
import { LOOKUP_LIMIT } from './look-up-recipient.ts';
import { getRecipient } from './parties.ts';

interface InternalPayment extends TransferOperation {
  sender: WalletParty;
  recipient: WalletParty;
  amount: number;
}

function isConverted({ request, recipient }: InternalPayment): boolean {
  return request.currency === 'BTC' && recipient.receiveAs === 'USD';
}

async function recordPayments(
  context: Context,
  dbTransaction: DbTransaction,
  payments: InternalPayment[],
): Promise<Transaction[]> {
  const now = context.clock.getNow();
  const hasBitcoinPayment = payments.some(({ request }) => request.currency === 'BTC');
  const centsPerBtc = hasBitcoinPayment ? await findFreshCentsPerBtc(dbTransaction, now) : null;

  const transfers: Transfer[] = [];
  for (const payment of payments) {
    const { request, sender, recipient, amount } = payment;
    transfers.push({
      id: request.id,
      sender,
      recipient,
      amount,
      currency: request.currency,
      note: request.note ?? '',
      conversion: isConverted(payment)
        ? await convertReceipt(context, dbTransaction, recipient.walletId, amount, now)
        : undefined,
      // History shows the dollar value that sats had when they moved.
      centsPerBtc: request.currency === 'BTC' ? centsPerBtc : null,
      createdAt: now,
    });
  }
  return recordTransfers(dbTransaction, transfers);
}

const { executeInBatch, executeUnbatched } = batchWrites(
  (context, dbTransaction, payments: readonly InternalPayment[]) =>
    executeEachOnce(context, dbTransaction, payments, (newPayments) =>
      recordPayments(context, dbTransaction, newPayments),
    ),
);

async function executeTransfer(
  context: Context,
  operation: TransferOperation,
  destination: InternalDestination,
): Promise<Transaction> {
  const { walletId, request } = operation;
  const amount = requireAmount(request.amount);
  // The batch checks the id and the balance again, but a failure there rolls back all its payments.
  const [sender, recipient, balances] = await Promise.all([
    getParty(context.database, walletId),
    getRecipient(context.database, walletId, destination),
    getWalletBalances(context.database, walletId),
    assertTransactionIdUnused(context.database, request.id),
  ]);
  assertBalanceCovers(getWalletAccount(walletId, request.currency), getBalance(balances, request.currency), -amount);

  const payment = { ...operation, sender, recipient, amount };
  // A conversion locks the treasury, and depends on the inventory that earlier payments leave.
  const executePayment = isConverted(payment) ? executeUnbatched : executeInBatch;
  return getPaymentResult(context, request.id, executePayment(context, payment));
}

/** Pays another wallet of this ledger by username or phone number, with no fee. */
export async function sendInternalPayment(
  context: Context,
  operation: TransferOperation,
  destination: InternalDestination,
): Promise<Transaction> {
  if (destination.type === 'username') {
    return executeTransfer(context, operation, destination);
  }
  // The response reveals whether a phone number is registered, so an unknown number counts as a lookup.
  await checkRateLimit(context, LOOKUP_LIMIT, operation.callerId);
  try {
    return await executeTransfer(context, operation, destination);
  } catch (error) {
    if (error instanceof ApiError && error.code === 'recipient_not_found') {
      await enforceRateLimit(context, LOOKUP_LIMIT, operation.callerId);
    }
    throw error;
  }
}
