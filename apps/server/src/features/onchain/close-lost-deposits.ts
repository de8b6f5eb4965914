import { addDays } from 'date-fns/addDays';
import type { Context } from '../../context.ts';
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

/** Reverses the deposits credited at or above `minHeight` whose block was orphaned. They can be credited again. */
export async function reverseOrphanedDeposits(context: Context, minHeight: number): Promise<void> {
  const deposits = await context.database
    .selectFrom('onchainDeposits')
    .selectAll()
    .where('status', '=', 'credited')
    .where('blockHeight', '>=', minHeight)
    .execute();
  const blockHashes = await context.gateways.lnd.verifyBlocks(deposits);
  for (const deposit of deposits.filter((_deposit, index) => blockHashes[index] === null)) {
    await closeDeposit(context, deposit, 'reversed');
  }
}

/** Fails those of `pendingDeposits` that were replaced or evicted. They are still credited if they confirm. */
export async function failDroppedDeposits(
  context: Context,
  snapshot: ChainSnapshot,
  pendingDeposits: Deposit[],
): Promise<void> {
  for (const deposit of pendingDeposits) {
    const transaction = snapshot.findTransaction(deposit.txid);
    if (!transaction || isDropped(snapshot, transaction, context.clock.getNow())) {
      await closeDeposit(context, deposit, 'dropped');
    }
  }
}
