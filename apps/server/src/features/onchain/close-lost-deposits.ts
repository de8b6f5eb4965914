import { addDays } from 'date-fns';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/create-database.ts';
import type { Tables } from '../../database/tables/index.ts';
import type { ChainTransaction } from '../../gateways/lnd/chain.ts';
import { getSystemAccount } from '../../ledger/accounts.ts';
import { abandonDeposit } from '../../ledger/record-deposit.ts';
import { reverseDeposit } from '../../ledger/reverse-deposit.ts';
import { updateRailDetails } from '../../ledger/transactions.ts';
import { lockInvoice, updateInvoice } from '../invoices/index.ts';
import type { ChainSnapshot } from './chain-snapshot.ts';

type Deposit = Tables['onchainDeposits'];

/** Bitcoin Core's default. LND can list an evicted or replaced transaction indefinitely. */
const MEMPOOL_EXPIRY_DAYS = 14;

/** Lists the deposits that can still be lost: the pending ones, and those credited at or above `minHeight`. */
export function listWatchedDeposits(database: Database, minHeight: number): Promise<Deposit[]> {
  return database
    .selectFrom('onchainDeposits')
    .selectAll()
    .where((builder) =>
      builder('status', '=', 'pending').or(builder('status', '=', 'credited').and('blockHeight', '>=', minHeight)),
    )
    .execute();
}

/** Reports whether `transaction` is unconfirmed and either replaced or too old to be in a mempool. */
export function isDropped(snapshot: ChainSnapshot, transaction: ChainTransaction, now: Date): boolean {
  const { confirmationCount, seenAt } = transaction;
  const isReplaced = snapshot
    .listConflicts(transaction)
    .some((other) => other.confirmationCount > 0 || other.seenAt > seenAt);
  return confirmationCount === 0 && (isReplaced || addDays(seenAt, MEMPOOL_EXPIRY_DAYS) <= now);
}

function closeDeposit(
  { database, clock, logger }: Context,
  deposit: Deposit,
  status: 'dropped' | 'reversed',
): Promise<void> {
  const { transactionId, txid } = deposit;
  return database.transaction().execute(async (dbTransaction) => {
    const invoice = await lockInvoice(dbTransaction, deposit.invoiceId);
    const { numUpdatedRows } = await dbTransaction
      .updateTable('onchainDeposits')
      .set({ status, blockHash: null, blockHeight: null })
      .where('transactionId', '=', transactionId)
      .where('status', '=', deposit.status)
      .where('blockHash', 'is not distinct from', deposit.blockHash)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) {
      return;
    }

    const now = clock.getNow();
    await updateRailDetails(dbTransaction, transactionId, { confirmationCount: 0 }, now);
    if (status === 'dropped') {
      await abandonDeposit(dbTransaction, {
        transactionId,
        status: 'failed',
        failureReason: 'deposit_dropped',
        abandonedAt: now,
      });
      return;
    }
    const clearingAccount = getSystemAccount('node', 'BTC');
    await reverseDeposit(dbTransaction, {
      transactionId,
      clearingAccount,
      failureReason: 'deposit_reversed',
      reversedAt: now,
    });
    if (invoice.transactionId === transactionId) {
      await updateInvoice(dbTransaction, invoice.id, { status: 'open' });
    }
    logger.error({ alert: 'depositReversed', transactionId, txid }, 'a credited deposit lost its confirmations');
  });
}

/** Reverses credited deposits that lost their block, and fails pending ones that were dropped. Both can be credited later. */
export async function closeLostDeposits(context: Context, snapshot: ChainSnapshot, deposits: Deposit[]): Promise<void> {
  for (const deposit of deposits) {
    const transaction = snapshot.findTransaction(deposit.txid);
    if (deposit.status === 'credited' && !transaction?.blockHash) {
      await closeDeposit(context, deposit, 'reversed');
    } else if (!transaction || isDropped(snapshot, transaction, context.clock.getNow())) {
      await closeDeposit(context, deposit, 'dropped');
    }
  }
}
