import { runReconciliation } from '@wallet/server/features/reconciliation/index.ts';
import { incrementCount } from './record.ts';
import type { Simulation } from './simulation.ts';

/** Runs the server's own reconciliation, and describes each source that does not match. */
export async function reconcileLedger({ context, record }: Simulation): Promise<string[]> {
  const logger = context.logger.child({}, { level: process.env.LOG_LEVEL ?? 'silent' });
  const { sources } = await runReconciliation({ ...context, logger });
  sources.forEach(({ source, status }) => incrementCount(record.reconciliationCounts, `${source} ${status}`));
  const describeResult = (result: object): string => `reconciliation has result=${JSON.stringify(result)}`;
  // A source can be unreachable during a fault, but a difference would alert an operator.
  record.violations.push(...sources.filter(({ status }) => status === 'different').map(describeResult));
  return sources.filter(({ status }) => status !== 'matched').map(describeResult);
}
