import { createApiClient } from '@wallet/api';
import { createTemporaryDatabase, dropDatabase } from '@wallet/dev/database/manage-databases.ts';
import { DEV_CONFIG } from '@wallet/dev/dev-config.ts';
import { createDevContext } from '@wallet/dev/dev-context.ts';
import { createFixedClock } from '@wallet/dev/fakes/simulated-clock.ts';
import { createSampleUser } from '@wallet/dev/sample-data/create-sample-user.ts';
import { fundTreasury } from '@wallet/dev/sample-data/funds.ts';
import { afterAll, afterEach, beforeEach, expect, inject } from 'vitest';
import { createLogger } from '../src/create-logger.ts';
import { createServer } from '../src/create-server.ts';
import { verifyLedger } from '../src/ledger/verify-ledger.ts';

// Importing this module gives a test file its own database and server. The clock moves only when a test advances it.
// Each test starts with the default configuration and a rate of 50,000 USD/BTC, and must leave the ledger consistent.

const testDatabaseUrl = await createTemporaryDatabase(inject('templateUrl'));

export const testContext = await createDevContext({
  databaseUrl: testDatabaseUrl,
  config: { ...DEV_CONFIG },
  baseClock: createFixedClock(new Date('2027-01-05T15:00:00Z')),
  logger: createLogger(process.env.LOG_LEVEL ?? 'silent', {
    write: (line) => process.env.LOG_LEVEL && console.log(line),
  }),
});
await fundTreasury(testContext);

const server = await createServer(testContext);
export const testApiUrl = await server.listen({ host: '127.0.0.1', port: 0 });

beforeEach(async () => {
  Object.assign(testContext.config, DEV_CONFIG);
  await setRate(50_000);
});

afterEach(async () => {
  expect(await verifyLedger(testContext.database)).toEqual([]);
});

afterAll(async () => {
  await server.close();
  await testContext.close();
  await dropDatabase(testDatabaseUrl);
});

export function setRate(usdPerBtc) {
  return testContext.fakes.treasuryFeed.setMode({ type: 'fixed', centsPerBtc: Math.round(usdPerBtc * 100) });
}

export function advanceTime({ days = 0, hours = 0, minutes = 0, seconds = 0 }) {
  return testContext.clock.advanceTime(((days * 24 + hours) * 60 + minutes) * 60 + seconds);
}

export function createTestClient(token, language = 'en') {
  return createApiClient({ baseUrl: testApiUrl, token, language });
}

export const publicApi = createTestClient();
export const treasuryApi = createTestClient(DEV_CONFIG.treasuryApiKey);

export async function createTestUser(options) {
  const user = await createSampleUser(testContext, options);
  return { ...user, api: createTestClient(user.token) };
}
