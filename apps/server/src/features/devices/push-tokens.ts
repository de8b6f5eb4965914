import type { PushRegistration } from '@wallet/api';
import type { Session } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';

/** Stores the session's push token. A token identifies one phone, so any earlier session on that phone loses it. */
export async function registerPushToken(
  { database }: Context,
  session: Session,
  { pushToken: token, language }: PushRegistration,
): Promise<void> {
  await database.deleteFrom('pushTokens').where('token', '=', token).where('sessionId', '<>', session.id).execute();
  await database
    .insertInto('pushTokens')
    .values({ token, language, sessionId: session.id, userId: session.userId })
    .onConflict((conflict) => conflict.column('sessionId').doUpdateSet({ token, language }))
    .execute();
}

export async function removePushToken({ database }: Context, session: Session): Promise<void> {
  await database.deleteFrom('pushTokens').where('sessionId', '=', session.id).execute();
}
