import { EventEmitter, setMaxListeners } from 'node:events';
import { setTimeout as waitFor } from 'node:timers/promises';
import type { DevContext } from '../dev-context.ts';
import type { Random } from './random.ts';

/** The calls that move money or make an invoice unpayable. */
const ORDER_CALL_NAMES = [
  'SendPaymentV2',
  'CancelInvoice',
  'PublishTransaction',
  'BumpFee',
  'POST /transfers',
  'POST /payments',
];
const SHORT_DELAYS_MS = [0, 0, 20, 200];
/** Longer than the adapters' timeouts for an order. */
const LONG_DELAY_MS = 8000;

export type Rail = 'node' | 'bank' | 'tax';
/** A `lossy` rail drops requests and responses alike, so a failed call may or may not have been executed. */
export type RailCondition = 'normal' | 'slow' | 'lossy' | 'offline';

export interface RailNetwork {
  setCondition: (rail: Rail, condition: RailCondition) => Promise<void>;
  /** Ends the delay of every message in transit. */
  flushMessages: () => void;
  /** Emits a rail's name when it has executed an order and has not responded yet. */
  orders: EventEmitter<Record<Rail, []>>;
}

/** Replaces the transports of the fake node, bank and tax authority. */
export function createRailNetwork({ lnd, bank, tax }: DevContext['fakes'], random: Random): RailNetwork {
  const httpsServers = { bank: bank.server, tax: tax.server };
  const conditions: Record<Rail, RailCondition> = { node: 'normal', bank: 'normal', tax: 'normal' };
  const orders: RailNetwork['orders'] = new EventEmitter();
  // The first response to each kind of order is lost, so that even the shortest run has that fault.
  const callNamesToDrop = new Set(ORDER_CALL_NAMES);
  let flushController = new AbortController();

  async function transmitMessage(rail: Rail, name: string, direction: 'request' | 'response'): Promise<boolean> {
    const isOrder = ORDER_CALL_NAMES.includes(name);
    if (isOrder && direction === 'response') {
      orders.emit(rail);
      if (callNamesToDrop.delete(name)) {
        return false;
      }
    }
    if (conditions[rail] === 'slow') {
      const { signal } = flushController;
      const delayMs = random.pickBoolean(isOrder ? 25 : 1) ? LONG_DELAY_MS : random.pickItem(SHORT_DELAYS_MS);
      setMaxListeners(0, signal);
      return waitFor(delayMs, true, { signal }).catch(() => true);
    }
    // A payment makes several other calls before its order, and most payments should get that far.
    return conditions[rail] !== 'lossy' || random.pickBoolean(isOrder ? 55 : 95);
  }
  lnd.transport.transmitMessage = (name, direction) => transmitMessage('node', name, direction);
  bank.server.transport.transmitMessage = (name, direction) => transmitMessage('bank', name, direction);
  tax.server.transport.transmitMessage = (name, direction) => transmitMessage('tax', name, direction);

  return {
    orders,
    async setCondition(rail, condition) {
      conditions[rail] = condition;
      if (rail === 'node') {
        await lnd.setOnline(condition !== 'offline');
      } else {
        httpsServers[rail].isAvailable = condition !== 'offline';
      }
    },
    flushMessages() {
      flushController.abort();
      flushController = new AbortController();
    },
  };
}
