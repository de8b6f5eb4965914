import type { Activation, ActivationRequest, NewConsoleSession } from '@wallet/api/console';
import type { Context } from '../../context.ts';
import { encryptData } from '../../crypto/encryption.ts';
import { computeHash } from '../../crypto/secrets.ts';
import type { Database } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { executeAudited } from '../audit/index.ts';
import { findTotpStep, generateTotpSecret, hashPassword } from './credentials.ts';
import type { OperatorRow } from './operators.ts';
import { enforceIpLimit, startSession } from './sign-in.ts';

function buildTokenError(): ApiError {
  return new ApiError('invalid_activation_token', 'the activation token is unknown, used or expired');
}

function requireInvitedOperator(database: Database, activationToken: string, now: Date): Promise<OperatorRow> {
  return database
    .selectFrom('operators')
    .selectAll()
    .where('activationTokenHash', '=', computeHash(activationToken))
    .where('activationExpiresAt', '>', now)
    .executeTakeFirstOrThrow(buildTokenError);
}

/** Describes the invitation and generates a TOTP secret, which only `completeActivation` stores. */
export async function startActivation(
  context: Context,
  activationToken: string,
  ipAddress: string,
): Promise<Activation> {
  const { database, clock } = context;
  await enforceIpLimit(context, ipAddress);
  const { email, fullName, role } = await requireInvitedOperator(database, activationToken, clock.getNow());
  return { email, fullName, role, ...generateTotpSecret(email) };
}

/** Consumes the activation token, stores the credentials that the operator chose and signs the operator in. */
export async function completeActivation(
  context: Context,
  { activationToken, password, totpSecret, totpCode }: ActivationRequest,
  ipAddress: string,
): Promise<NewConsoleSession> {
  const { config, database, clock } = context;
  const now = clock.getNow();
  await enforceIpLimit(context, ipAddress);
  const { id: operatorId, activationTokenHash } = await requireInvitedOperator(database, activationToken, now);
  const totpStep = findTotpStep(totpSecret, totpCode, now);
  if (totpStep === null) {
    throw new ApiError('invalid_totp_code', 'totpCode does not match totpSecret', { field: 'totpCode' });
  }
  const credentials = {
    passwordHash: await hashPassword(config, password),
    encryptedTotpSecret: encryptData(config.encryptionKey, totpSecret),
  };

  const event = { action: 'operator.activate', targetId: operatorId } as const;
  return executeAudited(context, { operatorId, ipAddress }, event, async (dbTransaction) => {
    await dbTransaction
      .updateTable('operators')
      .set({ ...credentials, status: 'active', activationTokenHash: null, activationExpiresAt: null })
      .where('activationTokenHash', '=', activationTokenHash)
      .returning('id')
      .executeTakeFirstOrThrow(buildTokenError);
    return startSession(dbTransaction, operatorId, totpStep, now);
  });
}
