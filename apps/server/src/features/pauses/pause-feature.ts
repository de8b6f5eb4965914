import type { PauseDetail, PauseRequest } from '@wallet/api/console';
import type { PausableFeature } from '@wallet/domain';
import type { PauseRow } from '../../auth/pauses.ts';
import type { Context } from '../../context.ts';
import { type Actor, executeAudited } from '../audit/index.ts';

export function toPauseDetail({ feature, reason, pausedAt, restorePosition }: PauseRow): PauseDetail {
  return { feature, reason, pausedAt: pausedAt.toISOString(), isAfterRestore: restorePosition !== null };
}

/** Pauses `feature`. If it is paused already, only its reason changes. */
export async function pauseFeature(
  context: Context,
  actor: Actor,
  feature: PausableFeature,
  { reason: { es, en = es } }: PauseRequest,
): Promise<PauseDetail> {
  const reason = { es, en };
  const event = { action: 'feature.pause', targetId: feature, details: { reasonEs: es, reasonEn: en } } as const;
  const pause = await executeAudited(context, actor, event, (dbTransaction) =>
    dbTransaction
      .insertInto('pauses')
      .values({ feature, reason, pausedAt: context.clock.getNow() })
      .onConflict((conflict) => conflict.column('feature').doUpdateSet({ reason }))
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
  return toPauseDetail(pause);
}
