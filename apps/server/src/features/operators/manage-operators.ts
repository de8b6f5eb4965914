import type { AuditAction, Invitation, Operator, RoleChange } from '@wallet/api/console';
import { type OperatorSession, revokeOperatorSessions } from '../../auth/operator-sessions.ts';
import { assertConfirmed } from '../../auth/second-operator.ts';
import type { Context } from '../../context.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { executeAudited } from '../audit/index.ts';
import { issueInvitation } from './invitations.ts';
import { loadOperator, type OperatorRow } from './operators.ts';

/**
 * Runs `applyChange` on another operator's locked row. The caller's row is locked too and must still be an active
 * administrator's, so two administrators cannot remove each other and one always remains.
 */
function changeOperator<Result>(
  context: Context,
  administrator: OperatorSession,
  event: { action: AuditAction; targetId: string; details?: RoleChange },
  applyChange: (dbTransaction: DbTransaction, target: OperatorRow) => Promise<Result>,
): Promise<Result> {
  assertConfirmed(administrator);
  const { operatorId } = administrator;
  const { targetId } = event;
  return executeAudited(context, administrator, event, async (dbTransaction) => {
    if (targetId === operatorId) {
      throw new ApiError('own_operator_account', `operatorId=${operatorId} is the caller`);
    }
    const rows = await dbTransaction
      .selectFrom('operators')
      .selectAll()
      .where('id', 'in', [operatorId, targetId])
      .orderBy('id')
      .forUpdate()
      .execute();
    if (!rows.some(({ id, role, status }) => id === operatorId && role === 'administrator' && status === 'active')) {
      throw new ApiError('invalid_session', `operatorId=${operatorId} is no longer an active administrator`);
    }
    const target = rows.find(({ id }) => id === targetId);
    if (!target) {
      throw new ApiError('not_found', `operatorId=${targetId} does not exist`);
    }
    return applyChange(dbTransaction, target);
  });
}

export function changeOperatorRole(
  context: Context,
  administrator: OperatorSession,
  id: string,
  { role }: RoleChange,
): Promise<Operator> {
  const event = { action: 'operator.changeRole', targetId: id, details: { role } } as const;
  return changeOperator(context, administrator, event, async (dbTransaction) => {
    await dbTransaction.updateTable('operators').set({ role }).where('id', '=', id).execute();
    await revokeOperatorSessions(dbTransaction, id);
    return loadOperator(dbTransaction, id, context.clock.getNow());
  });
}

/** Erases the operator's credentials, sessions and open invitation. */
export function deactivateOperator(context: Context, administrator: OperatorSession, id: string): Promise<Operator> {
  const event = { action: 'operator.deactivate', targetId: id } as const;
  return changeOperator(context, administrator, event, async (dbTransaction) => {
    await dbTransaction
      .updateTable('operators')
      .set({ status: 'deactivated', passwordHash: null, encryptedTotpSecret: null, activationTokenHash: null })
      .where('id', '=', id)
      .execute();
    await revokeOperatorSessions(dbTransaction, id);
    return loadOperator(dbTransaction, id, context.clock.getNow());
  });
}

export function resetOperator(context: Context, administrator: OperatorSession, id: string): Promise<Invitation> {
  return changeOperator(context, administrator, { action: 'operator.reset', targetId: id }, (dbTransaction) =>
    issueInvitation(dbTransaction, id, administrator.operatorId, context.clock.getNow()),
  );
}

/** Records that an administrator other than the sponsor has checked who holds the account. */
export function confirmOperator(context: Context, administrator: OperatorSession, id: string): Promise<Operator> {
  const event = { action: 'operator.confirm', targetId: id } as const;
  return changeOperator(context, administrator, event, async (dbTransaction, { status, sponsorId }) => {
    if (status !== 'active') {
      throw new ApiError('operator_not_active', `operatorId=${id} has status=${status}`);
    }
    if (sponsorId === administrator.operatorId) {
      throw new ApiError('second_administrator_required', `sponsorId=${sponsorId} is the caller`);
    }
    await dbTransaction.updateTable('operators').set({ sponsorId: null }).where('id', '=', id).execute();
    return loadOperator(dbTransaction, id, context.clock.getNow());
  });
}
