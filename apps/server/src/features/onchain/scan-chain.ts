import type { Context } from '../../context.ts';
import { processEach } from '../../jobs/process-each.ts';
import { createChainSnapshot } from './chain-snapshot.ts';
import { failDroppedDeposits, reverseOrphanedDeposits } from './close-lost-deposits.ts';
import { recordDeposits } from './record-deposits.ts';
import { recordFeeBumps, trackWithdrawals } from './track-withdrawals.ts';
import { releaseFailedInputs } from './withdrawals.ts';

/** The deepest reorganization that a scan detects. */
export const RESCAN_BLOCK_COUNT = 12;

/** Brings deposits and withdrawals up to date with the chain, however long ago the last scan was. */
export async function scanChain(context: Context): Promise<void> {
  const { database, gateways } = context;
  const cursor = await database.selectFrom('chainCursor').select('blockHeight').executeTakeFirstOrThrow();
  const rescanHeight = Math.max(0, cursor.blockHeight - RESCAN_BLOCK_COUNT);
  const { blockHeight } = await gateways.lnd.requireSyncedNode();
  // This comes first because, after a reorganization, LND can fail to list its transactions.
  await reverseOrphanedDeposits(context, rescanHeight);

  // Read before the snapshot, so that a deposit that a concurrent scan records later does not appear to be dropped.
  const pendingDeposits = await database
    .selectFrom('onchainDeposits')
    .selectAll()
    .where('status', '=', 'pending')
    .execute();
  // An immature coinbase deposit can be below `rescanHeight`.
  const startHeight = pendingDeposits.reduce(
    (height, deposit) => Math.min(height, deposit.blockHeight ?? height),
    rescanHeight,
  );
  const snapshot = createChainSnapshot(await gateways.lnd.listChainTransactions(startHeight));

  await failDroppedDeposits(context, snapshot, pendingDeposits);
  await processEach([recordDeposits, trackWithdrawals, recordFeeBumps, releaseFailedInputs], (runStep) =>
    runStep(context, snapshot),
  );
  await database.updateTable('chainCursor').set({ blockHeight }).where('blockHeight', '<>', blockHeight).execute();
}
