import type { NewSession, VerifyCodeRequest } from '@wallet/api';
import { createSession, requireSession } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import { enqueueNotification } from '../notifications/index.ts';
import { startCashierSession } from '../terminals/index.ts';
import { findOrCreateUser } from '../users/index.ts';
import { reloadSessionStatus } from './get-session-status.ts';
import { enforceIpLimit } from './rate-limits.ts';
import { consumeSignInCode } from './sign-in-codes.ts';

/** Exchanges a one-time code for a session, which shows and moves no money until it passes the PIN. */
export async function verifySignInCode(
  context: Context,
  { phone, code, deviceName }: VerifyCodeRequest,
  ipAddress: string,
): Promise<NewSession> {
  await enforceIpLimit(context, 'codeCheckByIp', ipAddress);
  await consumeSignInCode(context, phone, code);

  const now = context.clock.getNow();
  const token = await context.database.transaction().execute(async (dbTransaction) => {
    const userId = await findOrCreateUser(dbTransaction, phone, now);
    await enqueueNotification(dbTransaction, userId, 'newSignIn');
    return createSession(dbTransaction, userId, now, deviceName);
  });
  const session = await requireSession(context, token);
  await startCashierSession(context, session);
  return { ...(await reloadSessionStatus(context, session)), token };
}
