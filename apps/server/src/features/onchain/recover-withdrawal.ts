import { differenceInHours } from 'date-fns/differenceInHours';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/create-database.ts';
import type { ChainTransaction } from '../../gateways/lnd/chain.ts';
import { createChainSnapshot } from './chain-snapshot.ts';
import { trackWithdrawals } from './track-withdrawals.ts';
import { recordSignedTransaction, selectWithdrawals, type Withdrawal } from './withdrawals.ts';

/** Twice the average rate of blocks, and a margin of one day. */
const MAX_BLOCKS_PER_HOUR = 12;
const MARGIN_BLOCK_COUNT = 144;

/** Returns the node's own transaction that pays the address and amount of `withdrawal` and belongs to no other. */
async function findUnrecordedPayout(
  database: Database,
  transactions: ChainTransaction[],
  { address, amount }: Withdrawal,
): Promise<ChainTransaction | undefined> {
  const payouts = transactions.filter(
    ({ feeSats, outputs }) =>
      feeSats > 0 && outputs.some((output) => output.address === address && output.amountSats === amount),
  );
  for (const payout of payouts) {
    if (!(await selectWithdrawals(database).where('txid', '=', payout.txid).executeTakeFirst())) {
      return payout;
    }
  }
  return undefined;
}

/**
 * A restored database can list a withdrawal as unsigned although the node has broadcast it. This records that
 * transaction, if there is one, so that the withdrawal is neither paid again nor refunded.
 */
export async function recoverWithdrawal(context: Context, withdrawal: Withdrawal): Promise<void> {
  const { lnd } = context.gateways;
  const { blockHeight } = await lnd.requireSyncedNode();
  const blockCount =
    differenceInHours(context.clock.getNow(), withdrawal.createdAt) * MAX_BLOCKS_PER_HOUR + MARGIN_BLOCK_COUNT;
  const startHeight = Math.max(0, blockHeight - blockCount);
  const transactions = await lnd.listChainTransactions(startHeight);
  const payout = await findUnrecordedPayout(context.database, transactions, withdrawal);
  if (payout) {
    const { txid, inputs, feeSats: minerFeeSats } = payout;
    await recordSignedTransaction(context, withdrawal, { txid, inputs, minerFeeSats, signedHeight: startHeight });
    // The transaction can be older than the blocks that `scanChain` reads.
    await trackWithdrawals(context, createChainSnapshot([payout]));
  }
}

/** Runs `recoverWithdrawal` for every unsigned withdrawal. */
export async function recoverWithdrawals(context: Context): Promise<void> {
  const withdrawals = await selectWithdrawals(context.database)
    .where('onchainWithdrawals.status', '=', 'unsigned')
    .execute();
  for (const withdrawal of withdrawals) {
    await recoverWithdrawal(context, withdrawal);
  }
}
