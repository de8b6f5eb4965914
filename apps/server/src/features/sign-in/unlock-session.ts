import { type Session, storePinVerifier } from '../../auth/sessions.ts';
import { verifyAuthorization } from '../../auth/verify-authorization.ts';
import type { Context } from '../../context.ts';

/** Completes a known user's sign-in with the PIN. */
export async function unlockSession(context: Context, session: Session, pin: string): Promise<void> {
  await verifyAuthorization(context, session, { pin });
  await storePinVerifier(context.database, session, pin);
}
