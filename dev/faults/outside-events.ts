import { startInterval } from '@wallet/server/jobs/start-interval.ts';
import { getMarketCentsPerBtc } from '../fakes/market-price.ts';
import { sendRequestOnce } from './client.ts';
import type { Simulation } from './simulation.ts';

const EVENT_INTERVAL_MS = 1000;
/** The workers scan the chain in real time, and should see most confirmation counts. */
const BLOCK_INTERVAL_MS = 2000;

/** Sends the treasury's price and the machines' heartbeats. */
export async function sendFeeds(simulation: Simulation): Promise<void> {
  const { context, record, atms } = simulation;
  const centsPerBtc = getMarketCentsPerBtc(context.clock.getNow());
  record.prices.add(centsPerBtc);
  await sendRequestOnce(simulation, {
    token: context.config.treasuryApiKey,
    send: (api) => api.setStandingPrice({ usdPerBtc: centsPerBtc / 100 }),
  });
  for (const { credential } of atms) {
    await sendRequestOnce(simulation, {
      token: credential,
      send: (api) => api.sendAtmHeartbeat({ cashAvailable: true }),
    });
  }
}

/** Lets outside recipients accept or reject about `percent` of the Lightning payments that they hold. */
export async function resolveHeldPayments({ context, random }: Simulation, percent: number): Promise<void> {
  const { lnd } = context.fakes;
  const payments = lnd.listHeldPayments().filter(() => random.pickBoolean(percent));
  await Promise.all(
    payments.map(({ paymentHash }) => lnd.resolveHeldPayment(paymentHash, random.pickItem(['succeed', 'reject']))),
  );
}

/** Stands in for the operator who reviews a wallet after a reversed deposit. */
async function unfreezeWallets({ context }: Simulation): Promise<void> {
  await context.database.deleteFrom('walletFreezes').execute();
}

/** Starts what happens without a user's request. Returns the function that stops it. */
export function startOutsideEvents(simulation: Simulation): () => Promise<void> {
  const { fakes, logger } = simulation.context;
  const stopFunctions = [
    startInterval(() => sendFeeds(simulation), EVENT_INTERVAL_MS, logger),
    startInterval(() => resolveHeldPayments(simulation, 10), EVENT_INTERVAL_MS, logger),
    startInterval(() => unfreezeWallets(simulation), EVENT_INTERVAL_MS, logger),
    startInterval(() => fakes.lnd.mineBlocks(1, { isEmpty: simulation.chain.isCongested }), BLOCK_INTERVAL_MS, logger),
  ];
  return async () => {
    await Promise.all(stopFunctions.map((stopInterval) => stopInterval()));
  };
}
