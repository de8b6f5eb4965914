import type { Currency } from '@wallet/domain';
import type { NetworkTransfer } from '@wallet/server/gateways/bank/bank-gateway.ts';
import type { Output } from '../../fakes/lnd/node-state.ts';
import { isAcknowledged, type OperationRecord, type Payment } from '../record.ts';
import type { Wallet } from '../wallets.ts';
import { getCentsRoundingDown } from './conversion.ts';
import type { HistoryRow, LedgerSnapshot } from './ledger-snapshot.ts';

/** What the checks of all operations read and add to. */
export interface AuditState {
  ledger: LedgerSnapshot;
  prices: Set<number>;
  chainOutputsByAddress: Map<string, Output[]>;
  bankTransfersById: Map<string, NetworkTransfer>;
  taxStatusesById: Map<string, string>;
  refundedCentsBySaleId: Map<string, number>;
  balanceChangesByAccountId: Map<string, number>;
  violations: string[];
}

export interface Receipt {
  currency: Currency;
  amount: number;
  /** The server may credit these sats as dollars, at any price that the treasury has sent. */
  isConvertible?: boolean;
}

/** Compares one operation with the ledger, and adds its effects to the expected balances. */
export class OperationAudit {
  readonly state: AuditState;
  readonly #operation: OperationRecord;

  constructor(state: AuditState, operation: OperationRecord) {
    this.state = state;
    this.#operation = operation;
  }

  addViolation(message: string): void {
    this.state.violations.push(`${this.#operation.note} (${this.#operation.kind}): ${message}`);
  }

  changeBalance(wallet: Wallet, currency: Currency, change: number): void {
    const changes = this.state.balanceChangesByAccountId;
    const accountId = `${wallet.id}:available:${currency}`;
    changes.set(accountId, (changes.get(accountId) ?? 0) + change);
  }

  findRow({ id }: Payment): HistoryRow | undefined {
    return this.state.ledger.rowsById.get(id);
  }

  /** Expects a history row if and only if `payment` was acknowledged, and no change to a final status. */
  expectReportedOutcome(payment: Payment): void {
    const status = this.findRow(payment)?.status ?? 'absent';
    const reportedStatus = payment.transaction?.status ?? 'absent';
    const isConsistent = reportedStatus === 'pending' ? status !== 'absent' : status === reportedStatus;
    if (!isConsistent || payment.outcome === 'unknown') {
      this.addViolation(
        `id=${payment.id} has outcome=${payment.outcome} and reportedStatus=${reportedStatus}, but status=${status}`,
      );
    }
  }

  /**
   * Expects exactly one of `payments`, which compete, to have completed if `isExecuted`, and otherwise none.
   * Returns the payment that has to pay for the execution.
   */
  expectCompletion<Item extends Payment>(payments: Item[], isExecuted: boolean): Item | undefined {
    const statuses = payments.map((payment) => this.findRow(payment)?.status ?? 'absent');
    const completedPayments = payments.filter((_, index) => statuses[index] === 'completed');
    if (completedPayments.length !== Number(isExecuted)) {
      const ids = payments.map(({ id }) => id);
      this.addViolation(`isExecuted=${isExecuted}, but ids=${ids.join()} have statuses=${statuses.join()}`);
    }
    return isExecuted ? (completedPayments[0] ?? payments.find(isAcknowledged)) : undefined;
  }

  /** Expects `wallet` to have received `receipts` and nothing else under `note`. Returns their history rows. */
  expectReceipts(wallet: Wallet, receipts: Receipt[], note = this.#operation.note): HistoryRow[] {
    const rows = (this.state.ledger.receiptsByNote.get(note) ?? []).filter((row) => row.walletId === wallet.id);
    const credits = receipts.map((receipt) => this.#applyConversion(receipt, rows));
    credits.forEach(({ currency, amount }) => this.changeBalance(wallet, currency, amount));

    const [actual, expected] = [formatReceipts(rows), formatReceipts(credits)];
    if (actual !== expected) {
      this.addViolation(`walletId=${wallet.id} has receipts=[${actual}], expected [${expected}]`);
    }
    return rows;
  }

  /** The time of a credit decides whether and at which price it converts, so only that choice comes from `rows`. */
  #applyConversion(receipt: Receipt, rows: HistoryRow[]): Receipt {
    const centsPerBtc = rows.find((row) => row.counterAmount === receipt.amount)?.centsPerBtc;
    return receipt.isConvertible && centsPerBtc && this.state.prices.has(centsPerBtc)
      ? { currency: 'USD', amount: getCentsRoundingDown(receipt.amount, centsPerBtc) }
      : receipt;
  }
}

function formatReceipts(receipts: Receipt[]): string {
  return receipts
    .map(({ currency, amount }) => `${amount} ${currency === 'USD' ? 'cents' : 'sats'}`)
    .sort()
    .join(', ');
}
