import type { Authorization } from '@wallet/api';
import { type Session, storePinVerifier } from '../../auth/sessions.ts';
import { verifyAuthorization } from '../../auth/verify-authorization.ts';
import type { Context } from '../../context.ts';

/** Completes a known user's sign-in with the PIN. */
export async function unlockSession(context: Context, session: Session, pin: string): Promise<void> {
  await verifyAuthorization(context, session, { pin });
  await storePinVerifier(context.database, session, pin, context.clock.getNow());
}

/** Checks the PIN or biometric token for the phone's app lock, so that the phone stores no PIN verifier. */
export async function unlockApp(context: Context, session: Session, authorization: Authorization): Promise<void> {
  await verifyAuthorization(context, session, authorization);
  await context.database
    .updateTable('sessions')
    .set({ lastUnlockedAt: context.clock.getNow() })
    .where('id', '=', session.id)
    .execute();
}
