import type { PausableFeature } from '@wallet/domain';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import { COMMAND_ACTOR, executeAudited } from '../audit/index.ts';
import { getNextPosition } from '../reconciliation/index.ts';

const OUTGOING_RAILS: PausableFeature[] = ['lightning', 'onchain', 'bank', 'atm', 'tax'];
const RESTORE_REASON = {
  en: 'We’re checking our records after maintenance. Try again later.',
  es: 'Estamos revisando nuestros registros tras un mantenimiento. Inténtalo más tarde.',
};

/** Loading a dump creates the tables anew, so these change. A physical copy keeps them. */
const OBJECT_IDS = sql<string>`
  (select oid from pg_database where datname = current_database()) || ':' || 'database_identity'::regclass::oid`;
/** Changes with a point-in-time recovery, and with the promotion of a standby. */
const TIMELINE = sql<string>`left(pg_walfile_name(pg_current_wal_lsn()), 8)`;

/** A machine can have served these codes after the backup. As claims, they wait for operators instead of expiring. */
async function claimActiveCashCodes(dbTransaction: DbTransaction, claimedAt: Date): Promise<void> {
  await dbTransaction
    .updateTable('cashCodes')
    .set({ status: 'claimed', encryptedCode: null, claimId: sql`gen_random_uuid()`, claimedAt })
    .where('status', '=', 'active')
    .execute();
}

/** Pauses the outgoing rails until a reconciliation, because a restored ledger can lack payments that have left. */
export function pauseAfterRestore(context: Pick<Context, 'database' | 'clock'>): Promise<void> {
  const event = { action: 'feature.pauseAfterRestore', targetId: null } as const;
  return executeAudited(context, COMMAND_ACTOR, event, async (dbTransaction) => {
    const restorePosition = await getNextPosition(dbTransaction);
    const pause = { reason: RESTORE_REASON, pausedAt: context.clock.getNow(), restorePosition };
    await dbTransaction
      .insertInto('pauses')
      .values(OUTGOING_RAILS.map((feature) => ({ ...pause, feature })))
      .onConflict((conflict) => conflict.column('feature').doUpdateSet({ restorePosition }))
      .execute();
    await claimActiveCashCodes(dbTransaction, pause.pausedAt);
    await dbTransaction.updateTable('databaseIdentity').set({ objectIds: OBJECT_IDS, timeline: TIMELINE }).execute();
  });
}

/**
 * Calls `pauseAfterRestore` if the database is another copy than the one that a server last ran on. A timeline that
 * changes while a worker runs is a failover and pauses nothing; one that has changed by `isStartup` is a restore.
 */
export async function detectRestore(context: Context, { isStartup }: { isStartup: boolean }): Promise<void> {
  const { database, logger } = context;
  const { objectIds, timeline, currentObjectIds, currentTimeline } = await database
    .selectFrom('databaseIdentity')
    .select(['objectIds', 'timeline', OBJECT_IDS.as('currentObjectIds'), TIMELINE.as('currentTimeline')])
    .executeTakeFirstOrThrow();
  if (objectIds === currentObjectIds && timeline === currentTimeline) {
    return;
  }

  const isFailover = objectIds === currentObjectIds && !isStartup;
  if (objectIds === null || isFailover) {
    await database
      .updateTable('databaseIdentity')
      .set({ objectIds: currentObjectIds, timeline: currentTimeline })
      .execute();
  } else {
    await pauseAfterRestore(context);
    logger.error({ alert: 'databaseRestored' }, 'the outgoing rails are paused until a reconciliation');
  }
}
