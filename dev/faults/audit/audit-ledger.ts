import { CURRENCIES, getBalance } from '@wallet/domain';
import { reconcileLedger } from '../reconciliation.ts';
import { isAcknowledged, type OperationRecord } from '../record.ts';
import type { Simulation } from '../simulation.ts';
import { OPENING_BALANCES } from '../wallets.ts';
import { type LedgerSnapshot, readLedger } from './ledger-snapshot.ts';
import { checkLog } from './logs.ts';
import { type AuditState, OperationAudit } from './operation-audit.ts';
import { getRailDifferences, type RailTotals } from './rail-totals.ts';

/** `failed`: accepted, but it ended in another way than its kind intends. `notStarted`: a preparatory request failed. */
type Outcome = 'succeeded' | 'failed' | 'rejected' | 'voided' | 'notStarted';

export interface AuditResult {
  violations: string[];
  /** By kind of operation. */
  outcomeCounts: Record<string, Record<Outcome, number>>;
}

function createAuditState({ context: { fakes }, record }: Simulation, ledger: LedgerSnapshot): AuditState {
  const chainOutputs = fakes.lnd.state.transactions.listValues().flatMap((transaction) => transaction.outputs);
  return {
    ledger,
    prices: record.prices,
    chainOutputsByAddress: Map.groupBy(chainOutputs, (output) => output.address),
    bankTransfersById: new Map(fakes.bank.state.transfers.map((transfer) => [transfer.id, transfer])),
    taxStatusesById: new Map(fakes.tax.state.payments.map(({ order, result }) => [order.id, result.status])),
    refundedCentsBySaleId: new Map(),
    balanceChangesByAccountId: new Map(),
    violations: [],
  };
}

function auditOperation(state: AuditState, operation: OperationRecord): Outcome {
  const { payments, check } = operation;
  if (!check) {
    return 'notStarted';
  }
  const audit = new OperationAudit(state, operation);
  payments.forEach((payment) => audit.expectReportedOutcome(payment));
  if (check(audit)) {
    return 'succeeded';
  }
  if (payments.length === 0 || payments.some(isAcknowledged)) {
    return 'failed';
  }
  return payments.some(({ outcome }) => outcome === 'voided') ? 'voided' : 'rejected';
}

function* checkAccounts({ accountsById }: LedgerSnapshot): Generator<string> {
  for (const { id, kind, balance, postingTotal } of accountsById.values()) {
    if (balance !== null && (balance < 0 || balance !== postingTotal)) {
      yield `accountId=${id} has balance=${balance} and postingTotal=${postingTotal}`;
    }
    if ((kind === 'reserved' || kind === 'escrow') && postingTotal !== 0) {
      yield `accountId=${id} still holds postingTotal=${postingTotal}`;
    }
  }
}

function* checkWallets({ wallets }: Simulation, { ledger, balanceChangesByAccountId }: AuditState): Generator<string> {
  for (const wallet of wallets) {
    for (const currency of CURRENCIES) {
      const accountId = `${wallet.id}:available:${currency}`;
      const account = ledger.accountsById.get(accountId);
      const netBalance = account && account.postingTotal - account.owedAmount;
      const expectedBalance = getBalance(OPENING_BALANCES, currency) + (balanceChangesByAccountId.get(accountId) ?? 0);
      if (netBalance !== expectedBalance) {
        yield `accountId=${accountId} has netBalance=${netBalance}, expected ${expectedBalance}`;
      }
    }
  }
}

function* checkRails(differences: RailTotals, openingDifferences: RailTotals): Generator<string> {
  for (const [accountId, currentDifference] of Object.entries(differences)) {
    const difference = currentDifference - (openingDifferences[accountId] ?? 0);
    if (difference !== 0) {
      yield `the total of the rail differs from accountId=${accountId} by difference=${difference}`;
    }
  }
}

/** Compares the ledger with the record and the fakes. `openingDifferences` is what the rails held beyond the ledger. */
export async function auditLedger(simulation: Simulation, openingDifferences: RailTotals): Promise<AuditResult> {
  const { operations, errorCounts } = simulation.record;
  const ledger = await readLedger(simulation.context.database);
  const state = createAuditState(simulation, ledger);

  const outcomeCounts: AuditResult['outcomeCounts'] = {};
  for (const operation of operations) {
    const counts = (outcomeCounts[operation.kind] ??= {
      succeeded: 0,
      failed: 0,
      rejected: 0,
      voided: 0,
      notStarted: 0,
    });
    counts[auditOperation(state, operation)] += 1;
  }

  const violations = [
    ...(errorCounts.internal_error ? [`${errorCounts.internal_error} responses had code=internal_error`] : []),
    ...checkRails(getRailDifferences(simulation, ledger), openingDifferences),
    ...checkAccounts(ledger),
    ...checkWallets(simulation, state),
    ...state.violations,
    ...ledger.defects,
    ...simulation.record.violations,
    ...(await checkLog(simulation.cluster.logFile)),
  ];
  // Reconciliation books what the workers have missed, so it must not run before they have passed without it.
  return { violations: violations.length > 0 ? violations : await reconcileLedger(simulation), outcomeCounts };
}
