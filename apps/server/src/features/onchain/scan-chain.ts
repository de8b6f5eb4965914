import type { Context } from '../../context.ts';
import { processEach } from '../../jobs/process-each.ts';
import { createChainSnapshot } from './chain-snapshot.ts';
import { failDroppedDeposits, reverseOrphanedDeposits } from './close-lost-deposits.ts';
import { recordDeposits } from './record-deposits.ts';
import { recordFeeBumps, trackWithdrawals } from './track-withdrawals.ts';
import { releaseFailedInputs } from './withdrawals.ts';

/** The deepest reorganization that a scan detects. */
export const RESCAN_BLOCK_COUNT = 12;
/** The key of the cursor from which the first scan of a node starts. It sorts before every public key. */
const INITIAL_CURSOR_KEY = '';

/** Brings deposits and withdrawals up to date with the chain, however long ago the last scan was. */
export async function scanChain(context: Context): Promise<void> {
  const { database, gateways } = context;
  const { blockHeight, publicKey: nodePublicKey } = await gateways.lnd.requireSyncedNode();
  const cursor = await database
    .selectFrom('chainCursor')
    .select('blockHeight')
    .where('nodePublicKey', 'in', [nodePublicKey, INITIAL_CURSOR_KEY])
    .orderBy('nodePublicKey', 'desc')
    .executeTakeFirstOrThrow();
  const rescanHeight = Math.max(0, cursor.blockHeight - RESCAN_BLOCK_COUNT);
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
  if (blockHeight !== cursor.blockHeight) {
    await database
      .insertInto('chainCursor')
      .values({ nodePublicKey, blockHeight })
      .onConflict((conflict) => conflict.column('nodePublicKey').doUpdateSet({ blockHeight }))
      .execute();
  }
}
