import type { PinChange } from '@wallet/api';
import { revokeOtherSessions, type Session, storePinVerifier } from '../../auth/sessions.ts';
import { verifyAuthorization } from '../../auth/verify-authorization.ts';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { hashNewPin } from './hash-new-pin.ts';

/** Replaces the PIN and revokes the other sessions, whose verifiers would still accept the old one. */
export async function changePin(context: Context, session: Session, { currentPin, newPin }: PinChange): Promise<void> {
  await verifyAuthorization(context, session, { pin: currentPin });
  if (newPin === currentPin) {
    throw new ApiError('same_pin', 'newPin equals currentPin', { field: 'newPin' });
  }
  const pinHash = await hashNewPin(context, session, newPin);

  await context.database.transaction().execute(async (dbTransaction) => {
    await dbTransaction
      .updateTable('users')
      .set({ pinHash, unlockFailureCount: 0, unlockLockedUntil: null })
      .where('id', '=', session.userId)
      .execute();
    await storePinVerifier(dbTransaction, session, newPin, context.clock.getNow());
    await revokeOtherSessions(dbTransaction, session);
  });
}
