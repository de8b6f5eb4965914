import { Registry } from 'prom-client';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createBankCustomer } from '../test/dollar-transfers.ts';
import { createIndebtedUser } from '../test/overdue-payments.ts';
import { advanceTime, testApiUrl, testContext } from '../test/test-server.ts';
import { createMonitoringServer } from './create-monitoring-server.ts';
import { createServer } from './create-server.ts';
import { createDatabase } from './database/create-database.ts';
import { runReconciliation } from './features/reconciliation/index.ts';

async function startMonitoring(context = testContext) {
  const shutdownController = new AbortController();
  const metricsRegistry = new Registry();
  const server = await createMonitoringServer(context, { metricsRegistry, shutdownSignal: shutdownController.signal });
  onTestFinished(() => server.close());
  return {
    metricsRegistry,
    shutdownController,
    getStatus: async (url) => (await server.inject(url)).statusCode,
    readLines: async () => (await server.inject('/metrics')).body.split('\n'),
  };
}

it('does not serve metrics on the API’s port', async () => {
  expect((await fetch(`${testApiUrl}/metrics`)).status).toBe(404);
});

it('counts requests by route pattern and status', async () => {
  const { metricsRegistry, readLines } = await startMonitoring();
  const api = await createServer(testContext, { metricsRegistry });
  onTestFinished(() => api.close());

  await Promise.all([api.inject('/transactions/1'), api.inject('/transactions/2')]);

  expect(await readLines()).toContain(
    'wallet_http_request_duration_seconds_count{method="GET",route="/transactions/:id",status_code="401"} 2',
  );
});

it.each(['wallet_rate_age_seconds 360', 'wallet_rate_stale 1'])('reports %s after 6 minutes', async (expected) => {
  const { readLines } = await startMonitoring();
  await testContext.fakes.treasuryFeed.setMode({ type: 'stopped' });

  await advanceTime({ minutes: 6 });

  expect(await readLines()).toContain(expected);
});

it('reports how long a payment has been pending', async () => {
  const { readLines } = await startMonitoring();
  await (await createBankCustomer()).requestTransfer('withdraw', 1000);

  await advanceTime({ seconds: 90 });

  expect(await readLines()).toEqual(
    expect.arrayContaining([
      'wallet_oldest_pending_payment_age_seconds{rail="bank"} 90',
      'wallet_oldest_pending_payment_age_seconds{rail="lightning"} 0',
      'wallet_payment_attempt_delay_seconds 90',
    ]),
  );
});

it('reports sats that are missing at the node', async () => {
  const { readLines } = await startMonitoring();
  await testContext.fakes.lnd.changeChannelBalance(-700);

  await runReconciliation(testContext);

  expect(await readLines()).toContain('wallet_reconciliation_difference{source="node",currency="BTC"} -700');
});

it('reports what users owe', async () => {
  const { readLines } = await startMonitoring();

  await createIndebtedUser();

  expect(await readLines()).toContain('wallet_user_debt{currency="USD"} 5000');
});

it('reports a pause', async () => {
  const { readLines } = await startMonitoring();

  await testContext.database
    .insertInto('pauses')
    .values({ feature: 'tax', reason: { en: 'Maintenance', es: 'Mantenimiento' }, pausedAt: new Date() })
    .execute();

  expect(await readLines()).toContain('wallet_feature_paused{feature="tax"} 1');
});

it.each([
  { url: '/health/ready', expected: 503 },
  { url: '/health', expected: 503 },
  { url: '/health/live', expected: 200 },
])('responds $expected at $url during a shutdown', async ({ url, expected }) => {
  const { shutdownController, getStatus } = await startMonitoring();

  shutdownController.abort();

  expect(await getStatus(url)).toBe(expected);
});

describe('while the database is unreachable', () => {
  function startWithoutDatabase() {
    const database = createDatabase(`postgresql:///wallet?host=${import.meta.dirname}`, testContext.logger);
    onTestFinished(() => database.destroy());
    return startMonitoring({ ...testContext, database });
  }

  it.each([
    { url: '/health/ready', expected: 503 },
    { url: '/health/live', expected: 200 },
  ])('responds $expected at $url', async ({ url, expected }) => {
    expect(await (await startWithoutDatabase()).getStatus(url)).toBe(expected);
  });

  it('still serves metrics', async () => {
    expect(await (await startWithoutDatabase()).readLines()).toContain('wallet_database_up 0');
  });
});
