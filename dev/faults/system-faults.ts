import { once } from 'node:events';
import { findOwnOutput } from '../fakes/lnd/coins.ts';
import { DEFAULT_CONDITIONS } from '../fakes/lnd/wallet-methods.ts';
import { jumpClock } from './clock.ts';
import type { Rail, RailCondition } from './rail-network.ts';
import { incrementCount } from './record.ts';
import type { Simulation } from './simulation.ts';

/** They pass a lease, the lifetime of an invoice, that of a cash code, the signing timeout and a day. */
const JUMP_MINUTES = [3, 20, 40, 180, 1440];
/** Enough to make a fast withdrawal overdue, so that its fee is bumped. */
const CONGESTED_BLOCK_COUNT = 5;
const MAX_KILL_DELAY_OPERATION_COUNT = 40;

/** Starts a fault and ends it after `operationCount` operations. */
type InjectFault = (simulation: Simulation, operationCount: number) => Promise<void>;

function buildRailFault(rail: Rail, condition: RailCondition): InjectFault {
  return ({ network, scheduler, faultQueues }, operationCount) =>
    faultQueues[rail](async () => {
      await network.setCondition(rail, condition);
      await scheduler.waitForOperations(operationCount);
      await network.setCondition(rail, 'normal');
    });
}

/** Raises the fee rate and keeps transactions out of blocks. */
function congestChain({ context, chain, scheduler, faultQueues }: Simulation, operationCount: number): Promise<void> {
  const { conditions } = context.fakes.lnd;
  return faultQueues.chain(async () => {
    chain.isCongested = true;
    conditions.baseSatsPerKw = 2 * DEFAULT_CONDITIONS.baseSatsPerKw;
    await context.fakes.lnd.mineBlocks(CONGESTED_BLOCK_COUNT, { isEmpty: true });
    await scheduler.waitForOperations(2 * operationCount);
    chain.isCongested = false;
    conditions.baseSatsPerKw = DEFAULT_CONDITIONS.baseSatsPerKw;
  });
}

/** Orphans the newest blocks. The senders of some deposits that become unconfirmed spend their coins elsewhere. */
async function reorganizeChain({ context, random }: Simulation): Promise<void> {
  const { lnd } = context.fakes;
  await lnd.reorganizeBlocks(random.pickInteger(1, 5), { keepsTransactions: random.pickBoolean(25) });
  for (const { txid, inputs } of lnd.listUnconfirmedTransactions()) {
    if (!inputs.some((input) => findOwnOutput(lnd.state, input)) && random.pickBoolean(25)) {
      await lnd.replaceTransaction(txid, []);
    }
  }
}

/** The second termination reaches the processes while they recover from the first. */
async function terminateConnections({ cluster, scheduler }: Simulation, operationCount: number): Promise<void> {
  await cluster.terminateConnections();
  await scheduler.waitForOperations(operationCount);
  await cluster.terminateConnections();
}

export const SYSTEM_FAULTS: Record<string, InjectFault> = {
  slowNode: buildRailFault('node', 'slow'),
  lossyNode: buildRailFault('node', 'lossy'),
  offlineNode: buildRailFault('node', 'offline'),
  slowBank: buildRailFault('bank', 'slow'),
  lossyBank: buildRailFault('bank', 'lossy'),
  offlineBank: buildRailFault('bank', 'offline'),
  slowTaxAuthority: buildRailFault('tax', 'slow'),
  lossyTaxAuthority: buildRailFault('tax', 'lossy'),
  offlineTaxAuthority: buildRailFault('tax', 'offline'),
  chainCongestion: congestChain,
  chainReorganization: reorganizeChain,
  terminatedConnections: terminateConnections,
  clockJump: (simulation) => jumpClock(simulation, simulation.random.pickItem(JUMP_MINUTES)),
};

/** Kills a process, if possible while a rail has executed an order that the ledger has not booked. */
export function killProcess({ cluster, network, scheduler, faultQueues, random, record }: Simulation): Promise<void> {
  return faultQueues.processes(async () => {
    // A server makes the first attempt of a bitcoin or tax payment, and a worker that of a bank transfer.
    const rail = random.pickItem(['node', 'node', 'tax', 'bank', 'bank']);
    const listenerController = new AbortController();
    await Promise.race([
      once(network.orders, rail, { signal: listenerController.signal }),
      scheduler.waitForOperations(MAX_KILL_DELAY_OPERATION_COUNT),
    ]);
    listenerController.abort();
    await cluster.killProcess(rail === 'bank' ? 'worker' : 'server', random.pickItem([0, 1]));
    incrementCount(record.faultCounts, 'processKill');
  });
}
