import type { Context } from '../../context.ts';
import type { ClosePayment, RailInspection } from '../../jobs/rail-inspection.ts';
import { createChainSnapshot } from './chain-snapshot.ts';
import { hasRequiredConfirmations } from './confirmations.ts';
import { settleWithdrawal } from './track-withdrawals.ts';
import { getWithdrawal, releaseWithdrawal } from './withdrawals.ts';

/** A signed transaction can confirm at any later time, until a confirmed one has spent one of its inputs. */
export async function inspectWithdrawal(
  { database, gateways }: Context,
  transactionId: string,
): Promise<RailInspection> {
  await gateways.lnd.requireSyncedNode();
  const withdrawal = await getWithdrawal(database, transactionId);
  const release: ClosePayment = (dbTransaction, closedAt) =>
    releaseWithdrawal(dbTransaction, withdrawal, 'canceled_by_support', closedAt);
  if (withdrawal.status === 'unsigned') {
    return { state: 'notSent', release };
  }
  if (withdrawal.status !== 'signed') {
    return { state: withdrawal.status === 'confirmed' ? 'paid' : 'failed' };
  }

  const snapshot = createChainSnapshot(await gateways.lnd.listChainTransactions(withdrawal.signedHeight ?? 0));
  const transaction = snapshot.findTransaction(withdrawal.txid);
  if (snapshot.listConflicts(withdrawal).some(hasRequiredConfirmations)) {
    return { state: 'failed', release };
  }
  if (transaction && hasRequiredConfirmations(transaction)) {
    return {
      state: 'paid',
      settle: (dbTransaction, closedAt) => settleWithdrawal(dbTransaction, withdrawal, closedAt),
    };
  }
  return { state: 'inProgress' };
}
