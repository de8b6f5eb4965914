import type { ConsoleSession, PasswordChange } from '@wallet/api/console';
import type { OperatorSession } from '../../auth/operator-sessions.ts';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { enforceRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { executeAudited, recordAuditEvent } from '../audit/index.ts';
import { hashPassword, verifyPassword } from './credentials.ts';
import { loadOperator } from './operators.ts';

const PASSWORD_CHANGE_LIMIT: RateLimit = { name: 'passwordChange', maxRequestCount: 5, windowSeconds: 15 * 60 };

export async function describeSession({ database, clock }: Context, session: OperatorSession): Promise<ConsoleSession> {
  const operator = await loadOperator(database, session.operatorId, clock.getNow());
  return { operator, expiresAt: session.expiresAt.toISOString() };
}

export async function signOut({ database, clock }: Context, session: OperatorSession): Promise<void> {
  const event = { action: 'session.signOut', targetId: session.operatorId, createdAt: clock.getNow() } as const;
  await database.transaction().execute(async (dbTransaction) => {
    // The event locks the operator before the session, in the same order as a deactivation.
    await recordAuditEvent(dbTransaction, session, event);
    await dbTransaction.deleteFrom('operatorSessions').where('id', '=', session.sessionId).execute();
  });
}

/** Replaces the operator's password and revokes the operator's other sessions. */
export async function changePassword(
  context: Context,
  session: OperatorSession,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const { config, database } = context;
  const { operatorId, sessionId } = session;
  await enforceRateLimit(context, PASSWORD_CHANGE_LIMIT, operatorId);
  const buildPasswordError = (): ApiError =>
    new ApiError('wrong_password', `operatorId=${operatorId} has another password`, { field: 'currentPassword' });

  const { passwordHash } = await database
    .selectFrom('operators')
    .select('passwordHash')
    .where('id', '=', operatorId)
    .executeTakeFirstOrThrow();
  if (!passwordHash || !(await verifyPassword(config, passwordHash, currentPassword))) {
    throw buildPasswordError();
  }
  const newPasswordHash = await hashPassword(config, newPassword);

  const event = { action: 'operator.changePassword', targetId: operatorId } as const;
  await executeAudited(context, session, event, async (dbTransaction) => {
    await dbTransaction
      .updateTable('operators')
      .set({ passwordHash: newPasswordHash })
      .where('id', '=', operatorId)
      .where('passwordHash', '=', passwordHash)
      .returning('id')
      .executeTakeFirstOrThrow(buildPasswordError);
    await dbTransaction
      .deleteFrom('operatorSessions')
      .where('operatorId', '=', operatorId)
      .where('id', '<>', sessionId)
      .execute();
  });
}
