import { randomUUID } from 'node:crypto';
import { selectAccountSessionIds } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import { isUniqueViolation } from '../../database/errors.ts';
import { ApiError } from '../../http/api-error.ts';
import { collectReceivable } from '../../ledger/collect-receivable.ts';
import { freezeWallet, removeFreeze } from '../../ledger/wallet-freezes.ts';
import { type Actor, executeAudited } from '../audit/index.ts';
import { getUserSummary, getWalletUserId } from './user-summary.ts';

export async function addOperatorFreeze(
  context: Context,
  actor: Actor,
  walletId: string,
  reason: string,
): Promise<void> {
  const userId = await getWalletUserId(context.database, walletId);
  const event = { action: 'wallet.freeze', targetId: userId, details: { walletId, reason } } as const;
  const freeze = {
    walletId,
    operationId: randomUUID(),
    operatorId: actor.operatorId,
    reason,
    createdAt: context.clock.getNow(),
  };
  try {
    await executeAudited(context, actor, event, (dbTransaction) => freezeWallet(dbTransaction, freeze));
  } catch (error) {
    if (isUniqueViolation(error, 'wallet_freezes_by_operator')) {
      throw new ApiError('wallet_already_frozen', `walletId=${walletId} has an operator's freeze`);
    }
    throw error;
  }
}

/** Removes one freeze, whether an operator or a reversal caused it. The debt of that reversal is collected first. */
export async function unfreezeWallet(
  context: Context,
  actor: Actor,
  details: Record<'walletId' | 'freezeId' | 'reason', string>,
): Promise<void> {
  const { walletId, freezeId } = details;
  const event = {
    action: 'wallet.unfreeze',
    targetId: await getWalletUserId(context.database, walletId),
    details,
  } as const;
  await executeAudited(context, actor, event, async (dbTransaction) => {
    await collectReceivable(dbTransaction, { transactionId: freezeId, walletId }, context.clock.getNow());
    if (!(await removeFreeze(dbTransaction, walletId, freezeId))) {
      throw new ApiError('not_found', `walletId=${walletId} has no freezeId=${freezeId}`);
    }
  });
}

/** Signs the user out everywhere. That also ends each recovery of the account that is in progress. */
export async function revokeAccountSessions(
  context: Context,
  actor: Actor,
  userId: string,
  reason: string,
): Promise<void> {
  const { id } = await getUserSummary(context.database, userId);
  const event = { action: 'user.revokeSessions', targetId: id, details: { reason } } as const;
  await executeAudited(context, actor, event, (dbTransaction) =>
    dbTransaction.deleteFrom('sessions').where('id', 'in', selectAccountSessionIds(id)).execute(),
  );
}
