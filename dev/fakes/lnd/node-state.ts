import type { Clock } from '@wallet/server/clock.ts';
import type { PaymentMessage } from '@wallet/server/gateways/lnd/protos.ts';
import type { FakeDependencies } from '../fake-dependencies.ts';
import { createMapLoader, type PersistentMap } from './persistent-map.ts';

export interface IssuedInvoice {
  paymentHash: string;
  paymentRequest: string;
  /** 0 if the payer chooses the amount. */
  amountMsat: number;
  expiresAtMs: number;
  state: 'OPEN' | 'SETTLED' | 'CANCELED';
  htlcs: { amtMsat: number; state: 'SETTLED' | 'CANCELED' }[];
}

/** `fail` finds no route, and `reject` reaches a recipient who rejects the payment. */
export const PAYMENT_OUTCOMES = ['succeed', 'fail', 'reject', 'hold'] as const;

export interface OutsideInvoice {
  preimage: string;
  outcome: (typeof PAYMENT_OUTCOMES)[number];
  feeMsat: number;
}

export type SentPayment = Pick<
  PaymentMessage,
  | 'paymentHash'
  | 'status'
  | 'valueMsat'
  | 'failureReason'
  | 'paymentPreimage'
  | 'feeMsat'
  | 'paymentIndex'
  | 'creationTimeNs'
> & {
  /** Only a held payment records its HTLC, when it is resolved. */
  htlcs?: { resolveTimeNs: string }[];
};

export interface Output {
  address: string;
  amountSats: number;
}

export interface Block {
  height: number;
  hash: string;
}

export interface FakeTransaction {
  txid: string;
  /** Outpoints, as `txid:index`. */
  inputs: string[];
  outputs: Output[];
  seenAtSeconds: number;
  block: Block | null;
  /** An orphaned block in which the node's wallet still lists the transaction, as that of LND 0.21 does. */
  orphanedBlock?: Block | null;
}

export interface NodeState {
  clock: Clock;
  counters: PersistentMap<number>;
  issuedInvoices: PersistentMap<IssuedInvoice>;
  outsideInvoices: PersistentMap<OutsideInvoice>;
  payments: PersistentMap<SentPayment>;
  ownAddresses: PersistentMap<true>;
  transactions: PersistentMap<FakeTransaction>;
  leases: PersistentMap<{ outpoint: string; lockId: string }>;
}

export function getChannelBalanceMsat({ counters }: NodeState): number {
  return counters.get('channelBalanceMsat') ?? 0;
}

/** The balance can become negative, because the fake does not model channel liquidity. */
export function addChannelBalance(state: NodeState, changeMsat: number): Promise<void> {
  return state.counters.set('channelBalanceMsat', getChannelBalanceMsat(state) + changeMsat);
}

export async function loadNodeState({ database, stateStore, clock }: FakeDependencies): Promise<NodeState> {
  const loadMap = await createMapLoader(stateStore.isPersistent ? database : null);
  return {
    clock,
    counters: await loadMap('counters'),
    issuedInvoices: await loadMap('issuedInvoices'),
    outsideInvoices: await loadMap('outsideInvoices'),
    payments: await loadMap('payments'),
    ownAddresses: await loadMap('ownAddresses'),
    transactions: await loadMap('transactions'),
    leases: await loadMap('leases'),
  };
}
