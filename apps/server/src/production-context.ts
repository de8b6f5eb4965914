import { systemClock } from './clock.ts';
import type { Environment } from './config/environment.ts';
import type { Context } from './context.ts';
import { createLogger } from './create-logger.ts';
import { createDatabase } from './database/create-database.ts';
import { createHttpsBankGateway } from './gateways/bank/https-bank-gateway.ts';
import { createLndGatewayFromEnvironment } from './gateways/lnd/index.ts';
import { createExpoPushGateway } from './gateways/push/expo-push-gateway.ts';
import { createSmtpSmsGateway } from './gateways/sms/smtp-sms-gateway.ts';
import { createHttpsTaxGateway } from './gateways/tax/https-tax-gateway.ts';

/** TCP keepalive does not detect a query that is written after the database's host has died. */
export const QUERY_TIMEOUT_MS = 30_000;

/** Constructs the real adapters. It opens no connection. */
export function createProductionContext(environment: Environment): Context {
  const logger = createLogger(environment.LOG_LEVEL);
  const { TLS_CERT_FILE: cert, TLS_KEY_FILE: key } = environment;
  return {
    config: {
      pinPepper: environment.PIN_PEPPER,
      encryptionKey: environment.ENCRYPTION_KEY,
      hashKey: environment.HASH_KEY,
      treasuryApiKey: environment.TREASURY_API_KEY,
      hourlyNetConversionLimitCents: environment.HOURLY_NET_CONVERSION_LIMIT_CENTS,
      requestsPerMinutePerCaller: environment.REQUESTS_PER_MINUTE_PER_CALLER,
      requestsPerMinutePerIp: environment.REQUESTS_PER_MINUTE_PER_IP,
      hourlySignInLimitPerIp: environment.HOURLY_SIGN_IN_LIMIT_PER_IP,
      hourlyLnurlLimitPerIp: environment.HOURLY_LNURL_LIMIT_PER_IP,
      lightningAddressUrl: new URL(`https://${environment.LIGHTNING_ADDRESS_DOMAIN}`),
      supportContact: { phone: environment.SUPPORT_PHONE, email: environment.SUPPORT_EMAIL },
      recordRetentionYears: environment.RECORD_RETENTION_YEARS,
      trustedProxies: environment.TLS_PROXY_ADDRESSES,
      tls: cert && key ? { cert, key } : null,
    },
    database: createDatabase(environment.DATABASE_URL, logger, QUERY_TIMEOUT_MS),
    databaseUrl: environment.DATABASE_URL,
    gateways: {
      bank: createHttpsBankGateway({
        baseUrl: environment.BANK_API_URL,
        apiKey: environment.BANK_API_KEY,
        certificateAuthority: environment.BANK_CA_FILE,
      }),
      lnd: createLndGatewayFromEnvironment(environment),
      push: createExpoPushGateway({ baseUrl: environment.PUSH_API_URL, apiKey: environment.PUSH_ACCESS_TOKEN }),
      sms: createSmtpSmsGateway({
        host: environment.SMTP_HOST,
        port: environment.SMTP_PORT,
        user: environment.SMTP_USER,
        password: environment.SMTP_PASSWORD,
        certificateAuthority: environment.SMTP_CA_FILE,
        fromAddress: environment.SMS_FROM_ADDRESS,
        addressTemplate: environment.SMS_ADDRESS_TEMPLATE,
      }),
      tax: createHttpsTaxGateway({
        baseUrl: environment.TAX_API_URL,
        apiKey: environment.TAX_API_KEY,
        certificateAuthority: environment.TAX_CA_FILE,
      }),
    },
    clock: systemClock,
    logger,
  };
}

export async function closeContext({ gateways, database }: Context): Promise<void> {
  gateways.lnd.close();
  await Promise.all([gateways.bank.close(), gateways.push.close(), gateways.tax.close(), database.destroy()]);
}
