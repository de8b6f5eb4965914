import type { Clock } from '@wallet/server/clock.ts';
import type { Database } from '@wallet/server/database/create-database.ts';
import type { PaymentMessage } from '@wallet/server/gateways/lnd/protos.ts';
import { sql } from 'kysely';
import limitConcurrency from 'p-limit';
import type { FakeDependencies } from '../fake-dependencies.ts';

export interface IssuedInvoice {
  paymentHash: string;
  paymentRequest: string;
  /** 0 if the payer chooses the amount. */
  amountMsat: number;
  expiresAtMs: number;
  state: 'OPEN' | 'SETTLED' | 'CANCELED';
  htlcs: { amtMsat: number; state: 'SETTLED' | 'CANCELED' }[];
}

/** `fail` finds no route, and `reject` reaches a recipient who refuses the payment. */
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

interface PersistentMap<Value> {
  get: (key: string) => Value | undefined;
  listValues: () => Value[];
  /** Takes effect at once. The promise resolves when the change is stored. */
  set: (key: string, value: Value) => Promise<void>;
  delete: (key: string) => Promise<void>;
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

type LoadMap = <Value>(mapName: string) => Promise<PersistentMap<Value>>;

function createMemoryMap<Value>(): Promise<PersistentMap<Value>> {
  const values = new Map<string, Value>();
  return Promise.resolve({
    get: (key) => values.get(key),
    listValues: () => [...values.values()],
    set: (key, value) => Promise.resolve(void values.set(key, value)),
    delete: (key) => Promise.resolve(void values.delete(key)),
  });
}

/** The maps are in the ledger's own database, so the two stay consistent across restarts and resets. */
async function createMapLoader(database: Database): Promise<LoadMap> {
  await sql`
    create table if not exists dev.lnd_records (map_name text, key text, value jsonb not null, primary key (map_name, key))
  `.execute(database);
  const runInOrder = limitConcurrency(1);

  async function loadMap<Value>(mapName: string): Promise<PersistentMap<Value>> {
    const query = sql<{
      key: string;
      value: Value;
    }>`select key, value from dev.lnd_records where map_name = ${mapName}`;
    const values = new Map((await query.execute(database)).rows.map(({ key, value }) => [key, value]));
    return {
      get: (key) => values.get(key),
      listValues: () => [...values.values()],
      async set(key, value) {
        values.set(key, value);
        const upsert = sql`
          insert into dev.lnd_records values (${mapName}, ${key}, ${JSON.stringify(value)})
          on conflict (map_name, key) do update set value = excluded.value`;
        await runInOrder(() => upsert.execute(database));
      },
      async delete(key) {
        values.delete(key);
        const deletion = sql`delete from dev.lnd_records where map_name = ${mapName} and key = ${key}`;
        await runInOrder(() => deletion.execute(database));
      },
    };
  }
  return loadMap;
}

export function getChannelBalanceMsat({ counters }: NodeState): number {
  return counters.get('channelBalanceMsat') ?? 0;
}

/** The balance can become negative, because the fake does not model channel liquidity. */
export function addChannelBalance(state: NodeState, changeMsat: number): Promise<void> {
  return state.counters.set('channelBalanceMsat', getChannelBalanceMsat(state) + changeMsat);
}

export async function loadNodeState({ database, stateStore, clock }: FakeDependencies): Promise<NodeState> {
  const loadMap: LoadMap = stateStore.isPersistent ? await createMapLoader(database) : createMemoryMap;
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
