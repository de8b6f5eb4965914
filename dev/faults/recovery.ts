import { setTimeout as waitFor } from 'node:timers/promises';
import { auditLedger, type AuditResult } from './audit/audit-ledger.ts';
import type { RailTotals } from './audit/rail-totals.ts';
import { advanceClock, jumpClock, MAX_CLOCK_SPEED } from './clock.ts';
import { resolveHeldPayments } from './outside-events.ts';
import type { Simulation } from './simulation.ts';

const POLL_INTERVAL_MS = 500;
/** Only a run that fails waits this long. */
const RECOVERY_TIMEOUT_MS = 90_000;
/** Longer than a rate limit's window, a lease, and the lifetime of a cash code. */
const JUMP_MINUTES = 61;

async function hasPendingTransaction({ context }: Simulation): Promise<boolean> {
  const query = context.database.selectFrom('transactions').select('id').where('status', '=', 'pending').limit(1);
  return (await query.executeTakeFirst()) !== undefined;
}

/**
 * Ends every fault and makes every outcome knowable, then waits until the audit passes or the timeout ends.
 * It restarts no process, so a worker that a fault has stalled leaves its payments pending.
 */
export async function recoverAndAuditLedger(
  simulation: Simulation,
  openingDifferences: RailTotals,
): Promise<AuditResult> {
  const { context, scheduler, network, cluster, signal } = simulation;
  await Promise.all([scheduler.drainTasks(), jumpClock(simulation, JUMP_MINUTES)]);
  network.flushMessages();
  await context.fakes.lnd.mineBlocks(2);
  // The drained tasks have created more cash codes and leases.
  await jumpClock(simulation, JUMP_MINUTES);
  await cluster.waitUntilReady();

  const deadlineMs = performance.now() + RECOVERY_TIMEOUT_MS;
  while (performance.now() < deadlineMs) {
    await resolveHeldPayments(simulation, 100);
    await waitFor(POLL_INTERVAL_MS, null, { signal });
    await advanceClock(simulation, (MAX_CLOCK_SPEED * POLL_INTERVAL_MS) / 1000);
    const result = (await hasPendingTransaction(simulation)) ? null : await auditLedger(simulation, openingDifferences);
    if (result?.violations.length === 0) {
      return result;
    }
  }
  return auditLedger(simulation, openingDifferences);
}
