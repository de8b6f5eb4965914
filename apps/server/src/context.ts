import type { Logger } from 'pino';
import type { Clock } from './clock.ts';
import type { ServerConfig } from './config/server-config.ts';
import type { Database } from './database/create-database.ts';
import type { BankGateway } from './gateways/bank/bank-gateway.ts';
import type { LndGateway } from './gateways/lnd/index.ts';
import type { PushGateway } from './gateways/push/push-gateway.ts';
import type { SmsGateway } from './gateways/sms/sms-gateway.ts';
import type { TaxGateway } from './gateways/tax/tax-gateway.ts';

interface Gateways {
  bank: BankGateway;
  lnd: LndGateway;
  push: PushGateway;
  sms: SmsGateway;
  tax: TaxGateway;
}

/** Every dependency of the use cases. An entry point constructs it. */
export interface Context {
  config: ServerConfig;
  database: Database;
  /** For connections outside the pool of `database`, such as one that listens for notifications. */
  databaseUrl: string;
  gateways: Gateways;
  clock: Clock;
  logger: Logger;
}
