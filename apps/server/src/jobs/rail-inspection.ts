import type { RailState } from '@wallet/api/console';
import type { DbTransaction } from '../database/create-database.ts';
import { LEASE_SECONDS } from './pending-payments.ts';

/** A request starts within one lease of its attempt. The second lease is the margin for its deadline and clock skew. */
export const MAX_TRANSIT_SECONDS = 2 * LEASE_SECONDS;

/** What the operators supply when the rail cannot. */
export interface Evidence {
  usdCents: number | null;
  preimage: string | null;
}

/** Ends a payment. Returns false, and changes nothing, if it has ended or advanced since the inspection. */
export type ClosePayment = (dbTransaction: DbTransaction, closedAt: Date, evidence: Evidence) => Promise<boolean>;

/** The state of a pending payment at its rail, with a function for each manual action that this state permits. */
export interface RailInspection {
  state: RailState;
  settle?: ClosePayment;
  release?: ClosePayment;
  /** What `settle` books, if the rail can have moved another amount than was ordered. */
  movedCents?: number;
  /** Throws unless `evidence` suffices for `settle`. */
  assertEvidence?: (evidence: Evidence) => void;
  /** Set if the worker resubmits until a release is proposed. The release then waits for `MAX_TRANSIT_SECONDS`. */
  canBeInTransit?: boolean;
}

/** Interprets the record that the bank or the tax authority has under the id of an order. */
export function inspectOrderRecord(
  record: { status: 'pending' | 'completed' | 'failed'; hasSameDestination: boolean } | null,
  { settle, release }: Record<'settle' | 'release', ClosePayment>,
): RailInspection {
  if (!record) {
    return { state: 'notSent', release, canBeInTransit: true };
  }
  switch (record.status) {
    case 'pending':
      return { state: 'inProgress' };
    case 'failed':
      return { state: 'failed', release };
    case 'completed':
      return record.hasSameDestination ? { state: 'paid', settle } : { state: 'unknown', settle, release };
  }
}
