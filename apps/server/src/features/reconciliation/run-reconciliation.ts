import type { Comparison, Reconciliation, ReconciliationSource, SourceResult } from '@wallet/api/console';
import type { Context } from '../../context.ts';
import { type Actor, recordAuditEvent } from '../audit/index.ts';
import { compareAtms } from './compare-atms.ts';
import { compareBank } from './compare-bank.ts';
import { compareNode } from './compare-node.ts';
import { getReconciliation } from './reconciliations.ts';
import { getNextPosition, SOURCE_CURRENCIES } from './sources.ts';

async function reconcileSource(
  context: Context,
  source: ReconciliationSource,
  compareSource: (context: Context) => Promise<Comparison>,
): Promise<SourceResult> {
  const { logger } = context;
  const currency = SOURCE_CURRENCIES[source];
  try {
    const comparison = await compareSource(context);
    const { differenceAmount, differenceCount } = comparison;
    if (differenceCount > 0) {
      const details = { source, differenceAmount, differenceCount };
      logger.error({ alert: 'reconciliationDifference', ...details }, `source=${source} differs from the ledger`);
    }
    return { source, currency, status: differenceCount > 0 ? 'different' : 'matched', ...comparison };
  } catch (error) {
    logger.warn({ err: error, source }, `source=${source} could not be reconciled`);
    return { source, currency, status: 'unreachable', error: (error as Error).message };
  }
}

/** Compares the ledger with every source and stores the result. A scheduled run has no `operator`. Concurrent runs are safe. */
export async function runReconciliation(context: Context, operator?: Actor): Promise<Reconciliation> {
  const { database, clock } = context;
  const position = await getNextPosition(database);
  const startedAt = clock.getNow();
  const sources = await Promise.all([
    reconcileSource(context, 'node', compareNode),
    reconcileSource(context, 'bank', compareBank),
    reconcileSource(context, 'atm', compareAtms),
  ]);

  const finishedAt = clock.getNow();
  return database.transaction().execute(async (dbTransaction) => {
    const { id } = await dbTransaction
      .insertInto('reconciliations')
      .values({ position, operatorId: operator?.operatorId, sources: JSON.stringify(sources), startedAt, finishedAt })
      .returning('id')
      .executeTakeFirstOrThrow();
    if (operator) {
      await recordAuditEvent(dbTransaction, operator, {
        action: 'reconciliation.run',
        targetId: id,
        createdAt: finishedAt,
      });
    }
    return getReconciliation(dbTransaction, id);
  });
}
