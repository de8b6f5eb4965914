import type { SessionStatus } from '@wallet/api';
import { requireSession, type Session } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import { hasKycDraft } from '../kyc/index.ts';

async function getNextStep({ database }: Context, session: Session): Promise<SessionStatus['nextStep']> {
  if (!session.hasPin) {
    return (await hasKycDraft(database, session)) ? 'setPin' : 'identity';
  }
  return session.role === 'user' ? 'home' : 'unlock';
}

export async function getSessionStatus(context: Context, session: Session): Promise<SessionStatus> {
  const role = session.role === 'cashier' ? 'cashier' : 'user';
  return { userId: session.userId, role, nextStep: await getNextStep(context, session) };
}

/** `getSessionStatus` for a session whose role may have changed during this request. */
export async function reloadSessionStatus(context: Context, { token }: Session): Promise<SessionStatus> {
  return getSessionStatus(context, await requireSession(context, token));
}
