import type { PhoneChange } from '@wallet/api';
import type { Session } from '../../auth/sessions.ts';
import { verifyAuthorization } from '../../auth/verify-authorization.ts';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { consumeSignInCode } from '../sign-in/index.ts';
import { assignPhone, getUser } from '../users/index.ts';

export async function assertNewPhone(context: Context, session: Session, phone: string): Promise<void> {
  if ((await getUser(context, session)).phone === phone) {
    throw new ApiError('same_phone', `userId=${session.userId} already has this phone`, { field: 'phone' });
  }
}

/** Moves the account to a new number. Only someone with that number's code learns whether it is in use. */
export async function changePhone(
  context: Context,
  session: Session,
  { phone, code, authorization }: PhoneChange,
): Promise<void> {
  await assertNewPhone(context, session, phone);
  await verifyAuthorization(context, session, authorization);
  await consumeSignInCode(context, phone, code);

  await context.database.transaction().execute(async (dbTransaction) => {
    await assignPhone(dbTransaction, session.userId, phone);
    // These sessions have proved nothing but possession of the former number.
    await dbTransaction
      .deleteFrom('sessions')
      .where('userId', '=', session.userId)
      .where('lastUnlockedAt', 'is', null)
      .execute();
  });
}
