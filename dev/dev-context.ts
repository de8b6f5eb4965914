import type { Clock } from '@wallet/server/clock.ts';
import type { ServerConfig } from '@wallet/server/config/server-config.ts';
import type { Context } from '@wallet/server/context.ts';
import { createDatabase } from '@wallet/server/database/create-database.ts';
import type { Logger } from 'pino';
import { createStateStore, NULL_STATE_STORE, type StateStore } from './database/state-store.ts';
import { type FakeBank, startFakeBank } from './fakes/bank/start-fake-bank.ts';
import { type FakeLnd, startFakeLnd } from './fakes/lnd/start-fake-lnd.ts';
import { type FakeLnurlService, startFakeLnurlService } from './fakes/lnurl/start-fake-lnurl-service.ts';
import { type FakePushService, startFakePushService } from './fakes/push-service.ts';
import { createFakeKycReviewer, createFakeRecoveryReviewer, type FakeReviewer } from './fakes/reviewers.ts';
import { createSimulatedClock, type SimulatedClock } from './fakes/simulated-clock.ts';
import { createFakeSmsGateway, type FakeSmsGateway } from './fakes/sms-gateway.ts';
import { type FakeTaxAuthority, startFakeTaxAuthority } from './fakes/tax/start-fake-tax-authority.ts';
import { createFakeTreasuryFeed, type FakeTreasuryFeed } from './fakes/treasury-feed.ts';

/** The server's context, together with the controls of the fakes behind it. */
export interface DevContext extends Context {
  clock: SimulatedClock;
  stateStore: StateStore;
  fakes: {
    bank: FakeBank;
    lnd: FakeLnd;
    lnurl: FakeLnurlService;
    push: FakePushService;
    sms: FakeSmsGateway;
    tax: FakeTaxAuthority;
    treasuryFeed: FakeTreasuryFeed;
    kycReviewer: FakeReviewer;
    recoveryReviewer: FakeReviewer;
  };
  close: () => Promise<void>;
}

interface DevContextOptions {
  databaseUrl: string;
  config: ServerConfig;
  baseClock: Clock;
  logger: Logger;
  /** The address at which a phone reaches this machine. */
  lanAddress?: string;
  /** With false, the fakes keep their state only in memory. */
  isPersistent?: boolean;
}

/** Connects to a migrated database and constructs the fakes. It starts no timer. */
export async function createDevContext({
  databaseUrl,
  config,
  baseClock,
  logger,
  lanAddress,
  isPersistent = true,
}: DevContextOptions): Promise<DevContext> {
  const database = createDatabase(databaseUrl, logger);
  const stateStore = isPersistent ? await createStateStore(database) : NULL_STATE_STORE;
  const clock = await createSimulatedClock(baseClock, stateStore);
  const sms = createFakeSmsGateway(clock, logger);
  const lnd = await startFakeLnd({ clock, database, stateStore });
  const lnurl = await startFakeLnurlService(lnd, lanAddress);
  const bank = await startFakeBank({ stateStore, clock });
  const tax = await startFakeTaxAuthority({ stateStore, clock });
  const push = await startFakePushService(clock);
  const gateways = { bank: bank.gateway, lnd: lnd.gateway, push: push.gateway, sms, tax: tax.gateway };
  const context = { config, database, databaseUrl, gateways, clock, logger };

  return {
    ...context,
    stateStore,
    fakes: {
      bank,
      lnd,
      lnurl,
      push,
      sms,
      tax,
      treasuryFeed: await createFakeTreasuryFeed(context, stateStore),
      kycReviewer: createFakeKycReviewer(context),
      recoveryReviewer: createFakeRecoveryReviewer(context),
    },
    async close() {
      await Promise.all([bank.stop(), lnd.stop(), lnurl.stop(), push.stop(), tax.stop()]);
      await database.destroy();
    },
  };
}
