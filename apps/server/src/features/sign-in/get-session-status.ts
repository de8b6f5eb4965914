import type { SessionStatus } from '@wallet/api';
import type { Session } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import { hasKycDraft } from '../kyc/index.ts';

async function getNextStep({ database }: Context, session: Session): Promise<SessionStatus['nextStep']> {
  switch (session.role) {
    case 'newUser':
      return (await hasKycDraft(database, session)) ? 'setPin' : 'identity';
    case 'lockedUser':
      return 'unlock';
    case 'user':
      return 'home';
  }
}

export async function getSessionStatus(context: Context, session: Session): Promise<SessionStatus> {
  return { userId: session.userId, role: 'user', nextStep: await getNextStep(context, session) };
}
