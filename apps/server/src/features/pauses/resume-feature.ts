import type { ReconciliationSource, ResumeRequest } from '@wallet/api/console';
import type { PausableFeature } from '@wallet/domain';
import { findPause } from '../../auth/pauses.ts';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { type Actor, recordAuditEvent } from '../audit/index.ts';
import { recoverDispatches } from '../lightning/index.ts';
import { recoverWithdrawals } from '../onchain/index.ts';
import { findLatestReconciliation } from '../reconciliation/index.ts';

const RAIL_SOURCES: Partial<Record<PausableFeature, ReconciliationSource>> = {
  lightning: 'node',
  onchain: 'node',
  bank: 'bank',
  atm: 'atm',
};

/** These rails do not deduplicate by id, and the worker looks for payments sent after the backup only during the pause. */
const PAYMENT_RECOVERIES: Partial<Record<PausableFeature, (context: Context) => Promise<void>>> = {
  lightning: recoverDispatches,
  onchain: recoverWithdrawals,
};

/** An acknowledgement covers differences and other unreachable sources, but never the rail's own source being unreachable. */
async function assertReconciled(
  database: Database,
  feature: PausableFeature,
  restorePosition: number,
  { acknowledgement }: ResumeRequest,
): Promise<void> {
  const reconciliation = await findLatestReconciliation(database);
  const ownResult = reconciliation?.sources.find(({ source }) => source === RAIL_SOURCES[feature]);
  if (!reconciliation || reconciliation.position < restorePosition || ownResult?.status === 'unreachable') {
    throw new ApiError('reconciliation_required', `feature=${feature} has not been reconciled since the restore`);
  }
  const { id, status } = reconciliation;
  if (status !== 'matched' && acknowledgement?.reconciliationId !== id) {
    throw new ApiError('difference_not_acknowledged', `reconciliationId=${id} has status=${status}`);
  }
}

/** Ends the pause of `feature`. A repeat changes nothing. */
export async function resumeFeature(
  context: Context,
  actor: Actor,
  feature: PausableFeature,
  request: ResumeRequest,
): Promise<void> {
  const { database, clock } = context;
  if ((await findPause(database, feature))?.restorePosition) {
    await PAYMENT_RECOVERIES[feature]?.(context);
  }
  await database.transaction().execute(async (dbTransaction) => {
    const pause = await dbTransaction
      .deleteFrom('pauses')
      .where('feature', '=', feature)
      .returningAll()
      .executeTakeFirst();
    if (!pause) {
      return;
    }
    if (pause.restorePosition !== null) {
      await assertReconciled(dbTransaction, feature, pause.restorePosition, request);
    }
    await recordAuditEvent(dbTransaction, actor, {
      action: 'feature.resume',
      targetId: feature,
      details: request.acknowledgement,
      createdAt: clock.getNow(),
    });
  });
}
