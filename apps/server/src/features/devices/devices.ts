import type { Device, Page } from '@wallet/api';
import { selectAccountSessionIds, type Session } from '../../auth/sessions.ts';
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

export async function revokeDevice({ database }: Context, { userId }: Session, deviceId: string): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('id', '=', deviceId)
    .where('id', 'in', selectAccountSessionIds(userId))
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `userId=${userId} has no deviceId=${deviceId}`));
}
