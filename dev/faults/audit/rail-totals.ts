import { listCoins, sumAmounts } from '../../fakes/lnd/coins.ts';
import { getReceivedMsat } from '../../fakes/lnd/incoming-payments.ts';
import type { NodeState, SentPayment } from '../../fakes/lnd/node-state.ts';
import type { Simulation } from '../simulation.ts';
import type { LedgerSnapshot } from './ledger-snapshot.ts';

/** An amount for each rail, by the id of its clearing account. */
export type RailTotals = Record<string, number>;

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns what a Lightning payment has cost the node, rounded up, or 0 unless it has succeeded. */
export function getSpentSats(payment: SentPayment | undefined): number {
  return payment?.status === 'SUCCEEDED'
    ? Math.ceil(Number(payment.valueMsat) / 1000) + Math.ceil(Number(payment.feeMsat) / 1000)
    : 0;
}

/** The ledger counts whole sats, and rounds each Lightning payment in the node's favor. */
function getNodeSats(state: NodeState): number {
  const receivedSats = state.issuedInvoices.listValues().map((invoice) => Math.floor(getReceivedMsat(invoice) / 1000));
  const spentSats = state.payments.listValues().map(getSpentSats);
  return sumAmounts(listCoins(state)) + sumValues(receivedSats) - sumValues(spentSats);
}

/** Returns the net amount that has entered the system through each rail, according to that rail. */
function getRailTotals({ context: { fakes }, record }: Simulation): RailTotals {
  const transfers = fakes.bank.state.transfers.filter(({ status }) => status === 'completed');
  const taxPayments = fakes.tax.state.payments.filter(({ result }) => result.status === 'completed');
  return {
    'node:BTC': getNodeSats(fakes.lnd.state),
    'bank:USD': sumValues(transfers.map(({ type, usdCents }) => (type === 'deposit' ? usdCents : -usdCents))),
    'tax:USD': -sumValues(taxPayments.map(({ order }) => order.amountCents)),
    'atm:USD': record.atmCashCents,
  };
}

/** Returns how much more each rail holds than its clearing account states. Money that enters debits that account. */
export function getRailDifferences(simulation: Simulation, { accountsById }: LedgerSnapshot): RailTotals {
  return Object.fromEntries(
    Object.entries(getRailTotals(simulation)).map(([accountId, total]) => [
      accountId,
      total + (accountsById.get(accountId)?.postingTotal ?? 0),
    ]),
  );
}
