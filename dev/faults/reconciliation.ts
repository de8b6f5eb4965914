import { runReconciliation } from '@wallet/server/features/reconciliation/index.ts';
import { incrementCount } from './record.ts';
import type { Simulation } from './simulation.ts';

/** Runs the server's own reconciliation, and describes each source that does not match. */
export async function reconcileLedger({ context, record }: Simulation): Promise<string[]> {
  const logger = context.logger.child({}, { level: process.env.LOG_LEVEL ?? 'silent' });
  const { sources } = await runReconciliation({ ...context, logger });
  sources.forEach(({ source, status }) => incrementCount(record.reconciliationCounts, `${source} ${status}`));
  return sources
    .filter(({ status }) => status !== 'matched')
    .map((result) => `reconciliation has result=${JSON.stringify(result)}`);
}
