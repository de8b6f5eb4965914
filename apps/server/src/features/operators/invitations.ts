import { randomUUID } from 'node:crypto';
import type { Invitation, OperatorRequest } from '@wallet/api/console';
import { addHours } from 'date-fns/addHours';
import { revokeOperatorSessions } from '../../auth/operator-sessions.ts';
import type { Context } from '../../context.ts';
import { computeHash, generateToken } from '../../crypto/secrets.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { type Actor, COMMAND_ACTOR, executeAudited } from '../audit/index.ts';
import { loadOperator } from './operators.ts';

const ACTIVATION_LIFETIME_HOURS = 24;

type InvitationContext = Pick<Context, 'database' | 'clock'>;

/** Replaces the operator's credentials and sessions with a new activation token. Only its hash is stored. */
export async function issueInvitation(
  dbTransaction: DbTransaction,
  id: string,
  sponsorId: string | null,
  now: Date,
): Promise<Invitation> {
  const activationToken = generateToken();
  const expiresAt = addHours(now, ACTIVATION_LIFETIME_HOURS);
  await dbTransaction
    .updateTable('operators')
    .set({
      status: 'invited',
      sponsorId,
      passwordHash: null,
      encryptedTotpSecret: null,
      lockedUntil: null,
      activationTokenHash: computeHash(activationToken),
      activationExpiresAt: expiresAt,
    })
    .where('id', '=', id)
    .execute();
  await revokeOperatorSessions(dbTransaction, id);
  return { operator: await loadOperator(dbTransaction, id, now), activationToken, expiresAt: expiresAt.toISOString() };
}

export function inviteOperator(
  context: InvitationContext,
  actor: Actor,
  request: OperatorRequest,
  sponsorId: string | null,
): Promise<Invitation> {
  const id = randomUUID();
  const now = context.clock.getNow();
  const event = { action: 'operator.invite', targetId: id, details: request } as const;
  return executeAudited(context, actor, event, async (dbTransaction) => {
    await dbTransaction
      .insertInto('operators')
      .values({ ...request, id, status: 'invited', createdAt: now })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new ApiError('operator_email_taken', 'the email is in use', { field: 'email' }));
    return issueInvitation(dbTransaction, id, sponsorId, now);
  });
}

/** Invites an administrator who has no sponsor. If an administrator has that email, resets that account instead. */
export async function createAdministrator(
  context: InvitationContext,
  request: Omit<OperatorRequest, 'role'>,
): Promise<Invitation> {
  const administrator = await context.database
    .selectFrom('operators')
    .select('id')
    .where('email', '=', request.email)
    .where('role', '=', 'administrator')
    .executeTakeFirst();
  if (!administrator) {
    return inviteOperator(context, COMMAND_ACTOR, { ...request, role: 'administrator' }, null);
  }
  const event = { action: 'operator.reset', targetId: administrator.id } as const;
  return executeAudited(context, COMMAND_ACTOR, event, (dbTransaction) =>
    issueInvitation(dbTransaction, administrator.id, null, context.clock.getNow()),
  );
}
