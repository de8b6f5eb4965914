import type { PinChange } from '@wallet/api';
import type { Session } from '../../auth/sessions.ts';
import { verifyAuthorization } from '../../auth/verify-authorization.ts';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { hashNewPin, storeNewPin } from './new-pin.ts';

/** Replaces the PIN and revokes the other sessions. */
export async function changePin(context: Context, session: Session, request: PinChange): Promise<void> {
  await verifyAuthorization(context, session, { pin: request.currentPin });
  if (request.newPin === request.currentPin) {
    throw new ApiError('same_pin', 'newPin equals currentPin', { field: 'newPin' });
  }
  const newPin = await hashNewPin(context, session, request.newPin);

  await context.database
    .transaction()
    .execute((dbTransaction) => storeNewPin(dbTransaction, session, newPin, context.clock.getNow()));
}
