import type { Transaction } from '@wallet/api';
import type { OperationAudit, Receipt } from './audit/operation-audit.ts';
import type { Wallet } from './wallets.ts';

/** A request with a client-generated id, and what the server has told the client about it. */
export interface Payment {
  id: string;
  outcome: 'acknowledged' | 'rejected' | 'voided' | 'unknown';
  /** The transaction in the acknowledgment. */
  transaction?: Pick<Transaction, 'status' | 'amount'>;
}

/** States the effects that an operation must have had after recovery. Returns whether the operation succeeded. */
export type AuditCheck = (audit: OperationAudit) => boolean;

export interface OperationRecord {
  kind: string;
  /** Unique to the operation. The server copies it to the recipient's history row, whose id no client knows. */
  note: string;
  payments: Payment[];
  /** Absent if the operation ended before it could move money. */
  check?: AuditCheck;
}

interface Sale {
  id: string;
  note: string;
  business: Wallet;
  usdCents: number;
}

interface InAppSale extends Sale {
  payer: Wallet;
  /** What the business has received. Refunds are in the same currency. */
  proceeds: Receipt;
}

/** What the simulated clients did and were told. The server never sees it. */
export interface SimulationRecord {
  operations: OperationRecord[];
  unrefundedInAppSales: InAppSale[];
  outsideSales: Sale[];
  /** Every price that the treasury has sent, in cents per BTC. */
  prices: Set<number>;
  /** The cash that the machines have counted, less the cash that they have dispensed. */
  atmCashCents: number;
  /** Those that a response shows by itself. */
  violations: string[];
  faultCounts: Record<string, number>;
  errorCounts: Record<string, number>;
  /** By source and status. */
  reconciliationCounts: Record<string, number>;
}

export function createRecord(): SimulationRecord {
  return {
    operations: [],
    unrefundedInAppSales: [],
    outsideSales: [],
    prices: new Set(),
    atmCashCents: 0,
    violations: [],
    faultCounts: {},
    errorCounts: {},
    reconciliationCounts: {},
  };
}

export function incrementCount(counts: Record<string, number>, name: string): void {
  counts[name] = (counts[name] ?? 0) + 1;
}

export function isAcknowledged({ outcome }: Payment): boolean {
  return outcome === 'acknowledged';
}
