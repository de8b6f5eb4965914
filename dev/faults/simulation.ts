import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createLogger } from '@wallet/server/create-logger.ts';
import { migrateDatabase } from '@wallet/server/database/migrate-database.ts';
import pLimit, { type LimitFunction } from 'p-limit';
import { createTemporaryDatabase, dropDatabase } from '../database/manage-databases.ts';
import { DEV_CONFIG } from '../dev-config.ts';
import { createDevContext, type DevContext } from '../dev-context.ts';
import { installAtm } from '../fakes/atm-machines.ts';
import { createFixedClock } from '../fakes/simulated-clock.ts';
import { fundTreasury } from '../sample-data/funds.ts';
import { Cluster } from './cluster.ts';
import { createRailNetwork, type Rail, type RailNetwork } from './rail-network.ts';
import { createRandom, type Random } from './random.ts';
import { createRecord, type OperationRecord, type SimulationRecord } from './record.ts';
import { createScheduler, type Scheduler } from './scheduler.ts';
import { createWallets, type Wallet } from './wallets.ts';

/** One minute before midnight in El Salvador, so that the daily limits reset in the shortest run. */
const START_TIME = new Date('2027-01-05T23:59:00-06:00');

export interface Simulation {
  context: DevContext;
  cluster: Cluster;
  network: RailNetwork;
  scheduler: Scheduler;
  /** Faults of the same target run one at a time. */
  faultQueues: Record<Rail | 'chain' | 'processes', LimitFunction>;
  chain: { isCongested: boolean };
  wallets: Wallet[];
  atms: { id: string; credential: string }[];
  record: SimulationRecord;
  random: Random;
  /** Aborts at an interruption, a timeout or an unexpected error. */
  signal: AbortSignal;
}

/** The simulation as one operation sees it, with a random generator of its own. */
export type Operation = Simulation & Pick<OperationRecord, 'note' | 'payments'>;

/** Creates the database, the fakes, the processes and the users. Disposing of `resources` removes them all. */
export async function startSimulation(
  seed: number,
  abortController: AbortController,
  resources: AsyncDisposableStack,
): Promise<Simulation> {
  const logger = createLogger('error');
  const databaseUrl = resources.adopt(await createTemporaryDatabase(), dropDatabase);
  await migrateDatabase(databaseUrl, logger);
  const baseClock = createFixedClock(START_TIME);
  const context = await createDevContext({ databaseUrl, config: DEV_CONFIG, baseClock, logger, isPersistent: false });
  resources.defer(context.close);

  const random = createRandom(seed);
  const network = createRailNetwork(context.fakes, random.forkGenerator());
  const scheduler = createScheduler((error) => abortController.abort(error));
  const logDirectory = await mkdtemp(path.join(tmpdir(), 'wallet-faults-'));
  resources.defer(() => rm(logDirectory, { recursive: true }));
  const logFile = path.join(logDirectory, 'processes.log');
  if (process.env.LOG_LEVEL) {
    resources.defer(async () => console.log(await readFile(logFile, 'utf8')));
  }
  const cluster = new Cluster(context, logFile, abortController);
  resources.defer(async () => {
    abortController.abort();
    await cluster.stop();
    await scheduler.drainTasks();
    network.flushMessages();
  });

  await fundTreasury(context);
  const wallets = await createWallets(context, () => cluster.getServerUrl(0));
  await cluster.waitUntilReady();
  return {
    context,
    cluster,
    network,
    scheduler,
    faultQueues: { node: pLimit(1), bank: pLimit(1), tax: pLimit(1), chain: pLimit(1), processes: pLimit(1) },
    chain: { isCongested: false },
    wallets,
    atms: [await installAtm(context, { name: 'ATM 1' }), await installAtm(context, { name: 'ATM 2' })],
    record: createRecord(),
    random,
    signal: abortController.signal,
  };
}
