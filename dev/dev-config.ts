import type { ServerConfig } from '@wallet/server/config/server-config.ts';
import { computeHash } from '@wallet/server/crypto/secrets.ts';

/** The keys are public constants, so that development data stays readable after a restart. */
export const DEV_CONFIG: ServerConfig = {
  pinPepper: computeHash('development PIN pepper'),
  encryptionKey: computeHash('development encryption key'),
  hashKey: computeHash('development hash key'),
  treasuryApiKey: 'development-treasury-key',
  hourlyNetConversionLimitCents: 100_000_000,
  requestsPerMinutePerCaller: 1_000_000,
  requestsPerMinutePerIp: 1_000_000,
  hourlySignInLimitPerIp: 1_000_000,
  hourlyLnurlLimitPerIp: 1_000_000,
  lightningAddressUrl: new URL('http://127.0.0.1:4000'),
  supportContact: { phone: '+12025550100', email: 'support@example.com' },
  recordRetentionYears: 15,
  trustedProxies: [],
  tls: null,
};
