import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import type { ChainTransaction } from '../../gateways/lnd/chain.ts';
import { getSystemAccount } from '../../ledger/accounts.ts';
import { buildPostings, postEntries } from '../../ledger/post-entries.ts';
import { updateRailDetails } from '../../ledger/transactions.ts';
import { settleSend } from '../bitcoin/index.ts';
import type { ChainSnapshot } from './chain-snapshot.ts';
import { getReportedConfirmationCount, hasRequiredConfirmations } from './confirmations.ts';
import { failWithdrawal, selectWithdrawals, transitionWithdrawal, type Withdrawal } from './withdrawals.ts';

const NODE_ACCOUNT = getSystemAccount('node', 'BTC');

/** Posts miner fees that no user paid. A negative `subsidySats` is a user's fee that miners did not receive. */
async function recordSubsidy(
  dbTransaction: DbTransaction,
  operationId: string,
  subsidySats: number,
  createdAt: Date,
): Promise<void> {
  if (subsidySats !== 0) {
    const postings = buildPostings(getSystemAccount('fees', 'BTC'), NODE_ACCOUNT, subsidySats);
    await postEntries(dbTransaction, [{ operationId, kind: 'feeSubsidy', createdAt, postings }]);
  }
}

/** Settles a withdrawal whose transaction has confirmed. Returns false if its status has changed since it was read. */
export async function settleWithdrawal(
  dbTransaction: DbTransaction,
  withdrawal: Withdrawal,
  closedAt: Date,
): Promise<boolean> {
  const { transactionId, amount: amountSats, feeAmount: feeSats, minerFeeSats, signedAt: dispatchedAt } = withdrawal;
  const wasOpen = await transitionWithdrawal(dbTransaction, withdrawal, { status: 'confirmed' });
  if (wasOpen) {
    await settleSend(dbTransaction, { transactionId, amountSats, feeSats, dispatchedAt, closedAt });
    await recordSubsidy(dbTransaction, transactionId, minerFeeSats - feeSats, closedAt);
  }
  return wasOpen;
}

async function recordConfirmations(
  { database, clock }: Context,
  withdrawal: Withdrawal,
  transaction: ChainTransaction,
): Promise<void> {
  const { transactionId } = withdrawal;
  const confirmationCount = getReportedConfirmationCount(transaction);
  if (confirmationCount === withdrawal.confirmationCount) {
    return;
  }
  await database.transaction().execute(async (dbTransaction) => {
    const now = clock.getNow();
    if (withdrawal.status === 'signed' && hasRequiredConfirmations(transaction)) {
      await settleWithdrawal(dbTransaction, withdrawal, now);
    }
    await updateRailDetails(dbTransaction, transactionId, { confirmationCount }, now);
  });
}

/** Settles withdrawals that have confirmed, and refunds those with an input that a confirmed transaction has spent. */
export async function trackWithdrawals(context: Context, snapshot: ChainSnapshot): Promise<void> {
  const txids = snapshot.transactions.map(({ txid }) => txid);
  const withdrawals = await selectWithdrawals(context.database)
    .where((builder) => builder('onchainWithdrawals.status', '=', 'signed').or('txid', '=', sql<string>`any(${txids})`))
    .execute();
  for (const withdrawal of withdrawals) {
    const transaction = snapshot.findTransaction(withdrawal.txid);
    if (withdrawal.status === 'signed' && snapshot.listConflicts(withdrawal).some(hasRequiredConfirmations)) {
      await failWithdrawal(context, withdrawal, 'bitcoin_payment_failed');
    } else if (transaction) {
      await recordConfirmations(context, withdrawal, transaction);
    }
  }
}

/** Posts the fee of each confirmed child transaction of a fee bump, once. Such a transaction pays only the node. */
export async function recordFeeBumps({ database, clock }: Context, snapshot: ChainSnapshot): Promise<void> {
  const sweeps = snapshot.transactions.filter(
    (transaction) =>
      transaction.feeSats > 0 &&
      hasRequiredConfirmations(transaction) &&
      transaction.outputs.every((output) => output.isOwnAddress),
  );
  for (const { txid, feeSats, inputs } of sweeps) {
    // The parent can lack `bumpedAt`, if the node's response to the bump was lost or the worker died.
    const parent = await selectWithdrawals(database).where('changeOutpoint', 'in', inputs).executeTakeFirst();
    if (!parent) {
      continue;
    }
    await database.transaction().execute(async (dbTransaction) => {
      const { numInsertedOrUpdatedRows } = await dbTransaction
        .insertInto('feeBumps')
        .values({ txid, feeSats })
        .onConflict((conflict) => conflict.doNothing())
        .executeTakeFirstOrThrow();
      if (numInsertedOrUpdatedRows) {
        await recordSubsidy(dbTransaction, parent.transactionId, feeSats, clock.getNow());
      }
    });
  }
}
