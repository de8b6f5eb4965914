import { once } from 'node:events';
import type { Context } from '@wallet/server/context.ts';
import { createLogger } from '@wallet/server/create-logger.ts';
import { createDatabase } from '@wallet/server/database/create-database.ts';
import { createHttpsBankGateway } from '@wallet/server/gateways/bank/https-bank-gateway.ts';
import type { HttpsClientConfig } from '@wallet/server/gateways/https-json-client.ts';
import type { LndSettings } from '@wallet/server/gateways/lnd/connection.ts';
import { createLndGateway } from '@wallet/server/gateways/lnd/index.ts';
import { createExpoPushGateway } from '@wallet/server/gateways/push/expo-push-gateway.ts';
import { createHttpsTaxGateway } from '@wallet/server/gateways/tax/https-tax-gateway.ts';
import { QUERY_TIMEOUT_MS } from '@wallet/server/production-context.ts';
import { destination } from 'pino';
import { DEV_CONFIG } from '../dev-config.ts';
import { createFakeSmsGateway } from '../fakes/sms-gateway.ts';

interface ChildSettings {
  databaseUrl: string;
  logLevel: string;
  logFile?: string;
  isLogBuffered?: boolean;
  lnd: LndSettings;
  bank: HttpsClientConfig;
  push: HttpsClientConfig;
  tax: HttpsClientConfig;
}

export interface ParentMessage {
  /** The time until the next message. Without it, the child uses the system's clock. */
  nowMs?: number;
  /** Only in the first message. */
  settings?: ChildSettings;
}

/** Connects the production adapters to the fakes of the parent process. */
export async function createChildContext(): Promise<Context> {
  // A child must not outlive a parent that was killed, even while the child was loading its modules.
  process.once('disconnect', () => process.exit(1));
  if (!process.connected) {
    process.exit(1);
  }

  let nowMs: number | undefined;
  process.on('message', (message: ParentMessage) => (nowMs = message.nowMs));
  const [{ settings }] = (await once(process, 'message')) as [Required<ParentMessage>];

  const clock = { getNow: () => new Date(nowMs ?? Date.now()) };
  const logger = createLogger(
    settings.logLevel,
    destination({ dest: settings.logFile, sync: !settings.isLogBuffered }),
  );
  return {
    config: DEV_CONFIG,
    database: createDatabase(settings.databaseUrl, logger, QUERY_TIMEOUT_MS),
    databaseUrl: settings.databaseUrl,
    gateways: {
      bank: createHttpsBankGateway(settings.bank),
      lnd: createLndGateway(settings.lnd),
      push: createExpoPushGateway(settings.push),
      sms: createFakeSmsGateway(clock, logger),
      tax: createHttpsTaxGateway(settings.tax),
    },
    clock,
    logger,
  };
}
