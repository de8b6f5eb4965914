import type { AuthorizationRequest, Device, Page } from '@wallet/api';
import { selectAccountSessionIds, type Session } from '../../auth/sessions.ts';
import { verifyAuthorization } from '../../auth/verify-authorization.ts';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';

/** Lists the user's sessions: the current one, then the others, newest first. */
export async function listDevices({ database, clock }: Context, session: Session): Promise<Page<Device>> {
  const rows = await database
    .selectFrom('sessions')
    .select(['id', 'deviceName', 'createdAt', 'lastUnlockedAt'])
    .where('id', 'in', selectAccountSessionIds(session.userId))
    .where('expiresAt', '>', clock.getNow())
    .orderBy((builder) => builder('id', '=', session.id), 'desc')
    .orderBy('createdAt', 'desc')
    .execute();
  const items = rows.map((row) => ({
    id: row.id,
    name: row.deviceName,
    isCurrent: row.id === session.id,
    signedInAt: row.createdAt.toISOString(),
    lastUnlockedAt: row.lastUnlockedAt?.toISOString() ?? null,
  }));
  return { items, nextCursor: null };
}

/** Needs an authorization, so that the holder of a stolen phone cannot end its owner's sessions or recovery. */
export async function revokeDevice(
  context: Context,
  session: Session,
  { deviceId, authorization }: AuthorizationRequest & { deviceId: string },
): Promise<void> {
  const { userId } = session;
  await verifyAuthorization(context, session, authorization);
  await context.database
    .deleteFrom('sessions')
    .where('id', '=', deviceId)
    .where('id', 'in', selectAccountSessionIds(userId))
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `userId=${userId} has no deviceId=${deviceId}`));
}
